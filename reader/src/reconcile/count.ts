import type { Entry } from '../parse/entries';
import type { Layout } from '../parse/layout';
import { leastConfidence, SURE } from '../parse/print';
import { pricingOf } from '../parse/quantities';
import { isPlainly } from '../parse/roles';
import type { Posting } from '.';

const ONLY_NUMBER = /^\D*(\d{1,3})\D*$/;

/** How many items the till says that it sold: `Items sold 7`, or `7 BALANCE DUE`. */
export function printedCount(entries: readonly Entry[]): number | undefined {
  return entries
    .filter((entry) => isPlainly(entry, 'count', 'due') && !entry.print.text.includes('%'))
    .map(({ amount, label, print }) => (amount?.sound ? label : print))
    .filter((print) => leastConfidence(print) >= SURE)
    .map(({ text }) => Number(ONLY_NUMBER.exec(text)?.[1]))
    .findLast((count) => count > 0);
}

/** How many items a till would count in these postings. A weighed product is one. */
export const countIn = (postings: readonly Posting[], layout: Layout): number =>
  postings
    .filter(({ effect }) => effect === 'adds')
    .map(({ item, value }) => pricingOf(item, layout, value))
    .reduce((count, { quantity, unit }) => count + (unit === 'each' ? Math.ceil(quantity) : 1), 0);
