/** Tells a running total, after which the bill goes on, from the last one. */
import { sumOf, type Minor } from '@capazo/core/money';

import { valuesIn } from '../parse/amounts';
import type { Item } from '../parse/items';
import { is, isPlainly } from '../parse/roles';

/** No receipt has more rows of totals, payments and tax than this. */
export const LONGEST_TALLY = 60;

export const valueOf = (item: Item) => item.amount.value;
export const mayRead = (item: Item, value: Minor) =>
  item.amount.readings.some((one) => one.value === value);
const isSaving = (item: Item) => item.amount.negative || is(item, 'discount', 'basket');

/** The `TOTAL` of a tax table has more than one figure. */
export const isTotal = (item: Item) =>
  isPlainly(item, 'due', 'total') && valuesIn(item.entry.label.text).length === 0;

const wordingOf = ({ title }: Item) => title.text.replace(/\P{L}/gu, '');
export const isWordedAlike = (a: Item, b: Item) => wordingOf(a) === wordingOf(b);

function untilPaid(after: readonly Item[]): readonly Item[] {
  const paid = after.findIndex((next) => is(next, 'tender', 'change') && !next.amount.negative);
  return paid < 0 ? after : after.slice(0, paid);
}

/** The figure of a later row, whatever it is called, that is this one with the rows between applied. */
export function carriedOn(value: Minor, after: readonly Item[]): Minor | undefined {
  let running = value;
  for (const item of after.slice(0, untilPaid(after).length + 1)) {
    if (running !== value && valueOf(item) === running) return running;
    if (!is(item, 'savings', 'total', 'subtotal'))
      running += valueOf(item) * (isSaving(item) ? -1 : 1);
  }
  return undefined;
}

/** Whether the bill goes on after this row: with savings, charges or products, to a new total. */
export function isSuperseded(item: Item, value: Minor, after: readonly Item[]): boolean {
  const rest = untilPaid(after);
  const later = rest.find(
    (next) => isTotal(next) && next.amount.sound && !mayRead(next, value) && valueOf(next) > 0,
  );
  if (!item.role && rest.some((next) => is(next, 'due', 'total'))) return true;
  // After what is due, a single row is a tip or cash back, which is no part of the bill.
  const mayGoOn = !is(item, 'due') || rest.filter((next) => !next.role).length > 1;
  if (!later) return mayGoOn && carriedOn(value, after) !== undefined;
  if (!isTotal(item)) return true;

  const between = rest.slice(0, rest.indexOf(later));
  if (valueOf(later) > value) return between.length > 0;
  // The same words again, with less to pay and nothing saved, follow a part payment.
  const isFinal = is(later, 'due') && !isWordedAlike(later, item);
  return isFinal || between.some((one) => isSaving(one) || is(one, 'savings'));
}

/** Savings or charges follow it that it does not hold yet, so that the last total is missing. */
export function isLeftOpen(item: Item, items: readonly Item[]): boolean {
  if (!is(item, 'total', 'subtotal') || item.section === 'foot') return false;
  const at = items.indexOf(item);
  const saved = items.slice(0, at).filter(isSaving);
  const rest = untilPaid(items.slice(at + 1)).filter((next) => valueOf(next) > 0);
  // A footer repeats the savings above it, one by one or as their sum.
  const known = [...saved.map(valueOf), sumOf(saved, valueOf)];
  const isNew = (next: Item) =>
    (next.amount.negative || isPlainly(next, 'basket')) &&
    (is(next, 'discount', 'basket', 'savings') || next.section === 'offers') &&
    !known.includes(valueOf(next));
  return rest.some(
    (next) => isNew(next) || (is(item, 'subtotal') && is(next, 'charge', 'discount')),
  );
}
