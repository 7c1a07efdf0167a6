import { roundHalfAway, sumOf, type Minor } from '../money';
import type { Purchase } from '../receipts';
import { addDays, dayOf, type Day } from '../time';
import { clampDay, daysIn, spanAround, type CalendarUnit, type Span } from './periods';
import { totalOf } from './summary';
import { purchasesIn } from './window';

export interface TimeBucket extends Span {
  amount: Minor;
  receipts: number;
}

export interface Timeline {
  step: CalendarUnit;
  /** They cover the span with no gap; the first and last are cut to it. */
  buckets: TimeBucket[];
  /** The buckets up to today, or up to the last receipt if that is dated later. */
  elapsed: TimeBucket[];
  /** Of the elapsed buckets. */
  average: Minor;
}

/** The finest step that keeps a span to a few dozen points. */
const STEPS: readonly { step: CalendarUnit; mostDays: number }[] = [
  { step: 'day', mostDays: 45 },
  { step: 'week', mostDays: 200 },
  { step: 'month', mostDays: 1100 },
];

/** Spending over a span, from the purchases within it. */
export function timelineOf(purchases: readonly Purchase[], span: Span, today: Day): Timeline {
  const step = STEPS.find(({ mostDays }) => daysIn(span) <= mostDays)?.step ?? 'year';
  const buckets: TimeBucket[] = [];
  let from = span.from;
  while (from <= span.to) {
    const to = clampDay(spanAround(step, from).to, span);
    const within = purchasesIn(purchases, { from, to });
    buckets.push({ from, to, amount: totalOf(within), receipts: within.length });
    from = addDays(to, 1);
  }

  const newest = dayOf(purchases[0]?.purchasedAt ?? today);
  const elapsed = buckets.filter((bucket) => bucket.from <= today || bucket.from <= newest);
  const spent = sumOf(elapsed, (bucket) => bucket.amount);
  return { step, buckets, elapsed, average: roundHalfAway(spent / Math.max(1, elapsed.length)) };
}
