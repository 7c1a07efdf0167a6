import type { Line, Receipt } from '../entities';
import { costOf, sumOf, type Minor } from '../money';

/** Lines may differ from the printed total by this much without a warning. */
export const MISMATCH_TOLERANCE: Minor = 5;

type Priced = Pick<Line, 'quantity' | 'unitPrice' | 'discount'>;
type Totalled = Pick<Line, 'lineTotal'>;

export const lineTotalOf = (line: Priced): Minor =>
  costOf(line.quantity, line.unitPrice) - line.discount;

/** A discount on the whole basket is a line with no price. It is no product. */
export const isBasketDiscount = (line: Priced): boolean =>
  line.unitPrice === 0 && line.discount > 0;

export const lineName = (line: Pick<Line, 'name' | 'rawName'>): string => line.name ?? line.rawName;

export const sumOfLines = (lines: readonly Totalled[]): Minor =>
  sumOf(lines, (line) => line.lineTotal);

/** By how much the lines exceed the total, or null while they agree within the tolerance. */
export function mismatchOf(total: Minor | null, lines: readonly Totalled[]): Minor | null {
  if (total === null) return null;
  const difference = sumOfLines(lines) - total;
  return Math.abs(difference) > MISMATCH_TOLERANCE ? difference : null;
}

/** A receipt that counts towards spending, prices and achievements. */
export type Purchase = Receipt & { purchasedAt: string; total: Minor };

export const isPurchase = (receipt: Receipt): receipt is Purchase =>
  receipt.state === 'confirmed' &&
  !receipt.deleted &&
  receipt.purchasedAt !== null &&
  receipt.total !== null;
