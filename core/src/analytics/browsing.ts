import { z } from 'zod';

import type { Purchase } from '../receipts';
import { dayOf, type Day } from '../time';
import { clampDay, isWithin, type Span } from './periods';
import type { Viewpoint } from './summary';
import { purchasesIn } from './window';

/** The days that a period may reach. Beyond them, a year has been mistyped. */
export const BROWSABLE: Span = { from: '1970-01-01', to: '2099-12-31' };

const browsableDay = z.iso
  .date({ error: 'empty', abort: true })
  .refine((day) => isWithin(day, BROWSABLE), { error: 'year_unlikely', abort: true });

export const customSpanSchema = z
  .object({ from: browsableDay, to: browsableDay })
  .refine(({ from, to }) => from <= to, { error: 'ends_before_start', path: ['to'] });

/** The last day with spending to show: in the user's currency if any is, and past if any is. */
export function latestSpendingDay(
  purchases: readonly Purchase[],
  { currency, today }: Viewpoint,
): Day | null {
  const reachable = purchasesIn(purchases, BROWSABLE);
  const own = reachable.filter((purchase) => purchase.currency === currency);
  const candidates = own.length > 0 ? own : reachable;
  const latest = candidates.find((each) => dayOf(each.purchasedAt) <= today) ?? candidates[0];
  return latest ? dayOf(latest.purchasedAt) : null;
}

/** The day to keep in view when the user changes from a span to a week, month or year. */
export function anchorDay(purchases: readonly Purchase[], span: Span, today: Day): Day {
  if (isWithin(today, span)) return today;
  const [latest] = purchasesIn(purchases, span);
  return latest ? dayOf(latest.purchasedAt) : clampDay(today, span);
}

/** From the first receipt to today, or to the last receipt if that is dated later. */
export function wholeHistory(purchases: readonly Purchase[], today: Day): Span {
  const dayOfPurchase = (index: number) => dayOf(purchases.at(index)?.purchasedAt ?? today);
  return {
    from: clampDay(dayOfPurchase(-1), { ...BROWSABLE, to: today }),
    to: clampDay(dayOfPurchase(0), { ...BROWSABLE, from: today }),
  };
}
