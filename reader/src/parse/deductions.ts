import type { Minor } from '@capazo/core/money';

import { applyDiscount } from './discounts';
import type { Layout } from './layout';
import type { Draft } from './lines';
import { best, take } from './lists';
import { likeness } from './phrases';
import { is } from './roles';

const SAME_NAME = 0.8;

const asBasketDiscount = (row: Draft, discount: Minor): Draft => ({
  ...row,
  quantity: 1,
  unit: 'each',
  unitPrice: 0,
  amount: 0,
  discount,
});

/** The earlier line that a negative row cancels. */
function cancelledBy(row: Draft, lines: Draft[]): Draft | undefined {
  const { voided, section } = row.item;
  if (!voided && section !== 'list') return undefined;
  const alike = (line: Draft) => likeness(line.words.letters, row.words.letters);
  const candidates = lines.filter(
    (line) =>
      line.amount === row.amount || (line.unitPrice === row.unitPrice && line.amount > row.amount),
  );
  const closest = best(candidates.reverse(), alike);
  return closest && (voided || alike(closest) >= SAME_NAME) ? closest : undefined;
}

/** Takes a voided product off the bill. A saving that the till has not taken back stays on it. */
function cancel(line: Draft, row: Draft, lines: Draft[]): void {
  if (line.amount > row.amount) {
    line.amount -= row.amount;
    line.quantity -= row.quantity;
  } else {
    take(lines, line);
    if (line.discount > 0) lines.push(asBasketDiscount(line, line.discount));
  }
}

/** A saving has no negative quantity, and cannot come before anything was bought. */
function isRefund({ item }: Draft, lines: readonly Draft[]): boolean {
  if ([item, ...item.unused].some((row) => is(row, 'refund'))) return true;
  const negativeQuantity = /^-\d+\s(?!%)/.test(item.entry.label.text);
  return !item.role && (negativeQuantity || lines.every((line) => line.amount < 0));
}

/** Enters a void, a refund or a saving. `repeats` are other wordings of the same row. */
export function deduct(row: Draft, repeats: Draft[], lines: Draft[], layout: Layout): void {
  const cancelled = cancelledBy(row, lines);
  if (cancelled) return cancel(cancelled, row, lines);
  if (isRefund(row, lines)) {
    lines.push({ ...row, quantity: -row.quantity, amount: -row.amount });
    return;
  }
  if (![row, ...repeats].some((offer) => applyDiscount(offer, lines, layout))) {
    lines.push(asBasketDiscount(row, row.amount));
  }
}

/** Enters a row that adds to the bill: a product, or a voided product's saving taken back. */
export function add(row: Draft, lines: Draft[]): void {
  const last = lines.at(-1);
  const takenBack = is(row.item, 'discount') && last?.amount === 0 && last.discount === row.amount;
  if (takenBack) lines.pop();
  else lines.push(row);
}
