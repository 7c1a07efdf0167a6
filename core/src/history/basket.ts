import type { Line } from '../entities';
import { sumOf, type Minor } from '../money';
import { isBasketDiscount } from '../receipts';

type Lines = readonly Pick<Line, 'quantity' | 'unitPrice' | 'discount'>[];

export const itemCountOf = (lines: Lines): number =>
  lines.filter((line) => !isBasketDiscount(line)).length;

/** What the discounts on single lines and on the whole basket come to. */
export const savingsOf = (lines: Lines): Minor => sumOf(lines, (line) => line.discount);
