import { categorySplit } from '../analytics';
import type { Line, Receipt } from '../entities';
import { sumOf, type Minor } from '../money';
import { isBasketDiscount, isPurchase, sumOfLines } from '../receipts';
import { passesFilters, type Filters } from './filters';
import type { Search } from './search';

/** A receipt that passed the filters and the search. */
export interface Hit {
  receipt: Receipt;
  /** Its total or, under a category filter, that category's part of it. */
  amount: Minor | null;
  /** The lines that were asked for. Null where the whole receipt was. */
  lines: readonly Line[] | null;
}

export function findHits(receipts: readonly Receipt[], filters: Filters, search: Search): Hit[] {
  const { categoryId } = filters;
  const isInCategory = (line: Line) => line.categoryId === categoryId && !isBasketDiscount(line);
  const hits: Hit[] = [];
  for (const receipt of receipts) {
    if (!passesFilters(receipt, filters)) continue;
    const found = search(receipt);
    if (!found) continue;
    const lines = categoryId ? found.filter(isInCategory) : found;
    if (lines.length === 0 && found !== receipt.lines) continue;
    hits.push({
      receipt,
      amount: categoryId ? (categorySplit(receipt).get(categoryId) ?? 0) : receipt.total,
      lines: lines === receipt.lines ? null : lines,
    });
  }
  return hits;
}

/** Nothing is converted, so only confirmed receipts in the user's currency are added up. */
export const isCounted = ({ receipt }: Hit, currency: string): boolean =>
  isPurchase(receipt) && receipt.currency === currency;

export const totalOfHits = (hits: readonly Hit[], currency: string): Minor =>
  sumOf(hits, (hit) => (isCounted(hit, currency) ? (hit.amount ?? 0) : 0));

/** What was paid for the things that a search found, rather than for the baskets they were in. */
export const totalOfMatches = (hits: readonly Hit[], currency: string): Minor =>
  sumOf(
    hits.filter((hit) => isCounted(hit, currency)),
    ({ lines, amount }) => (lines ? sumOfLines(lines) : (amount ?? 0)),
  );

/** The purchases that their currency keeps out of the totals. */
export const leftOutOf = (hits: readonly Hit[], currency: string): Receipt[] =>
  hits
    .filter(({ receipt }) => receipt.currency !== currency && isPurchase(receipt))
    .map(({ receipt }) => receipt);
