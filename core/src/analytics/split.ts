import type { CategoryKey } from '../categories';
import type { Receipt } from '../entities';
import { shareOut, sumOf, type Minor } from '../money';
import { isBasketDiscount, mismatchOf, sumOfLines } from '../receipts';
import { addTo } from './tally';

type Splittable = Pick<Receipt, 'total' | 'lines'>;
type CategorySplit = ReadonlyMap<CategoryKey, Minor>;

function split({ total, lines }: Splittable): CategorySplit {
  const amounts = new Map<CategoryKey, Minor>();
  for (const line of lines) {
    if (!isBasketDiscount(line)) addTo(amounts, line.categoryId, line.lineTotal);
  }
  // Money that no line accounts for was not spent on the lines that are there.
  const unlisted = -(mismatchOf(total, lines) ?? 0);
  if (unlisted > 0 || amounts.size === 0) addTo(amounts, 'other', Math.max(0, unlisted));

  const rest = (total ?? sumOfLines(lines)) - sumOf(amounts.values(), (amount) => amount);
  if (rest === 0) return amounts;

  const listed = [...amounts.values()];
  const onlyRefunds = listed.every((amount) => amount <= 0);
  const weights = listed.map((amount) => (onlyRefunds ? -amount : Math.max(0, amount)));
  const shares = shareOut(rest, weights);
  [...amounts.keys()].forEach((category, index) => addTo(amounts, category, shares[index] ?? 0));
  return amounts;
}

const splits = new WeakMap<Splittable, CategorySplit>();

/**
 * A receipt's total by category, adding up to the penny. Basket discounts and any excess of the
 * lines over the total are shared in proportion; what the lines fall short by goes to `other`.
 */
export function categorySplit(receipt: Splittable): CategorySplit {
  const known = splits.get(receipt) ?? split(receipt);
  splits.set(receipt, known);
  return known;
}
