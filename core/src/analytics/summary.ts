import type { CategoryKey } from '../categories';
import { sumOf, type Minor } from '../money';
import type { Purchase } from '../receipts';
import type { Day } from '../time';
import { earlierSpan, type Period, type Span } from './periods';
import { categorySplit } from './split';
import { addTo, portionsOf, type Portion } from './tally';
import { groceriesOf, purchasesIn } from './window';

/** Stands for the store of receipts that name none, in a chart and in a filter. */
export const NO_STORE = 'none';

export interface SpendingChange {
  against: Span;
  /** Positive where more was spent now. */
  difference: Minor;
  /** The difference as a share of the earlier spending: 0.1 is 10% more. */
  ratio: number;
}

export interface PeriodSummary {
  period: Period;
  currency: string;
  groceryTotal: Minor;
  otherTotal: Minor;
  groceries: Purchase[];
  others: Purchase[];
  /** In another currency, and so in none of the figures. */
  leftOut: Purchase[];
  byCategory: Portion<CategoryKey>[];
  byStore: Portion<string>[];
  /** Of groceries. Null where nothing was spent in the earlier span. */
  change: SpendingChange | null;
}

/** Whose figures they are, and when. */
export interface Viewpoint {
  currency: string;
  today: Day;
}

export const totalOf = (purchases: readonly Purchase[]): Minor =>
  sumOf(purchases, (purchase) => purchase.total);

function breakDown(groceries: readonly Purchase[]) {
  const categories = new Map<CategoryKey, Minor>();
  const stores = new Map<string, Minor>();
  for (const purchase of groceries) {
    addTo(stores, purchase.storeId ?? NO_STORE, purchase.total);
    categorySplit(purchase).forEach((amount, category) => addTo(categories, category, amount));
  }
  return { byCategory: portionsOf(categories), byStore: portionsOf(stores) };
}

export function summarisePeriod(
  purchases: readonly Purchase[],
  period: Period,
  { currency, today }: Viewpoint,
): PeriodSummary {
  const within = purchasesIn(purchases, period);
  const groceries = groceriesOf(within, currency);
  const others = within.filter((each) => each.kind === 'other' && each.currency === currency);
  const groceryTotal = totalOf(groceries);

  const against = earlierSpan(period, today);
  const earlier = totalOf(groceriesOf(purchasesIn(purchases, against), currency));
  const difference = groceryTotal - earlier;

  return {
    period,
    currency,
    groceryTotal,
    otherTotal: totalOf(others),
    groceries,
    others,
    leftOut: within.filter((purchase) => purchase.currency !== currency),
    ...breakDown(groceries),
    change: earlier > 0 ? { against, difference, ratio: difference / earlier } : null,
  };
}

/** What offers, loyalty prices and coupons took off, on single lines and on whole baskets. */
export const discountsOf = (purchases: readonly Purchase[]): Minor =>
  sumOf(purchases, ({ lines }) => sumOf(lines, (line) => line.discount));
