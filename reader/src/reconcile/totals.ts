import { sumOf, type Minor } from '@capazo/core/money';
import { distance } from 'fastest-levenshtein';

import { valuesIn } from '../parse/amounts';
import type { Item } from '../parse/items';
import { is, isPlainly } from '../parse/roles';
import { opensList } from '../parse/sections';

/** A figure that may be what was owed. */
export interface Claim {
  value: Minor;
  /** How many items, from the top, should add up to it. */
  end: number;
  cost: number;
  /** Its wording makes it the total even where the lines do not add up to it. */
  stated: boolean;
  item: Item;
}

const WITNESS_WORTH = 1.5;
const MOST_WITNESSES = 2;
/** More than it costs to leave the lines unreconciled: a sum never makes a subtotal the total. */
const SUPERSEDED_COST = 10;
/** No receipt has more rows of totals, payments and tax than this. */
export const LONGEST_TALLY = 60;
/** How many of the last rows of no known wording may be a total whose wording was misread. */
const LAST_UNLABELLED = 3;
const SMALLEST_BANKNOTE: Minor = 500;

const valueOf = (item: Item) => item.amount.value;
const mayRead = (item: Item, value: Minor) =>
  item.amount.readings.some((one) => one.value === value);
const isSaving = (item: Item) => item.amount.negative || is(item, 'discount', 'basket');

/** The `TOTAL` of a tax table has more than one figure. */
const isTotal = (item: Item) =>
  isPlainly(item, 'due', 'total') && valuesIn(item.entry.label.text).length === 0;

function wordingCost(item: Item): number {
  if (is(item, 'due')) return 0;
  if (is(item, 'total')) return (isTotal(item) ? 0.5 : 2) + (item.section === 'foot' ? 2 : 0);
  if (is(item, 'subtotal')) return 3;
  return is(item, 'tender') ? 3.5 : 5;
}

/** A row of a tax table gives a base and its tax, and sometimes their sum as well. */
function grossOf({ entry }: Item): Minor {
  const figures = valuesIn(entry.print.text);
  return figures.length === 2 ? sumOf(figures, (figure) => figure) : Math.max(0, ...figures);
}

/** The other ways in which a receipt says its total: repeats, tender less change, the tax table. */
function witnessesOf(item: Item, tally: readonly Item[]): Minor[] {
  const others = tally.filter((other) => other !== item);
  const tenders = others.filter((other) => is(other, 'tender')).map(valueOf);
  const change = others.find((other) => is(other, 'change'))?.amount.value ?? 0;
  const taxRows = others.filter(
    (other) => is(other, 'taxTable', 'tax') && other.entry.print.text.includes('%'),
  );
  const [first = 0, second = 0] = tenders;
  return [
    ...others.filter((other) => is(other, 'due', 'total')).map(valueOf),
    ...tenders.map((tender) => tender - change),
    ...(second && second !== first ? [first + second - change] : []),
    sumOf(taxRows, grossOf),
  ].filter((value) => value > 0);
}

/** Whether a later row, whatever it is called, is this figure with the rows between applied. */
function isCarriedOn(value: Minor, after: readonly Item[]): boolean {
  let running = value;
  for (const item of after) {
    if (running !== value && valueOf(item) === running) return true;
    if (is(item, 'tender', 'change') && !item.amount.negative) break;
    if (!is(item, 'savings', 'total', 'subtotal'))
      running += valueOf(item) * (isSaving(item) ? -1 : 1);
  }
  return false;
}

/** Whether the bill goes on after this row: with savings, charges or products, to a new total. */
function isSuperseded(item: Item, value: Minor, after: readonly Item[]): boolean {
  const paid = after.findIndex((next) => is(next, 'tender', 'change') && !next.amount.negative);
  const rest = paid < 0 ? after : after.slice(0, paid);
  const later = rest.find(
    (next) => isTotal(next) && next.amount.sound && !mayRead(next, value) && valueOf(next) > 0,
  );
  if (!item.role && rest.some((next) => is(next, 'due', 'total'))) return true;
  if (!later) return !is(item, 'due') && isCarriedOn(value, after);
  if (!isTotal(item)) return true;

  const between = rest.slice(0, rest.indexOf(later));
  if (valueOf(later) > value) return between.length > 0;
  return is(later, 'due') || between.some((one) => isSaving(one) || is(one, 'savings'));
}

/** A payment stands in for the total only where that is missing or looks misread. */
function contradictionCost(value: Minor, before: readonly Item[]): number {
  const total = before.findLast((item) => isTotal(item) && item.section !== 'foot');
  if (!total?.amount.sound || mayRead(total, value)) return 0;
  return distance(String(value), String(valueOf(total))) <= 1 ? 2 : 6 * total.amount.confidence;
}

/** What it costs that other rows speak against this figure being the last word. */
function doubtAbout(item: Item, value: Minor, items: readonly Item[]): number {
  const at = items.indexOf(item);
  if (!is(item, 'tender') && item.section !== 'foot') {
    return isSuperseded(item, value, items.slice(at + 1)) ? SUPERSEDED_COST : 0;
  }
  const before = items.slice(0, at);
  // After a part payment, a till prints what is left to pay.
  const resumed = is(item, 'due') && before.filter(isTotal).every((one) => valueOf(one) <= value);
  return resumed ? 0 : contradictionCost(value, before);
}

/** Change belongs to the payment just before it. */
function changeFrom(tender: Item, tally: readonly Item[]): Minor {
  const next = tally.slice(tally.indexOf(tender) + 1).find((item) => is(item, 'tender', 'change'));
  return next && is(next, 'change') ? valueOf(next) : 0;
}

/** Where a total heads the receipt, its products run to the tax table or the payment. */
function endOf(item: Item, items: readonly Item[]): number {
  const at = items.indexOf(item);
  const first = items.findIndex((one) => opensList(one) && one.section !== 'head');
  if (!item.plain || at > first) return at;
  const end = items.findIndex((one, index) => index > first && one.section === 'foot');
  return end < 0 ? items.length : end;
}

function claimsBy(
  item: Item,
  items: readonly Item[],
  tally: readonly Item[],
  subtotalMayStand: boolean,
) {
  const witnesses = witnessesOf(item, tally);
  const paying = is(item, 'tender');
  const change = paying ? changeFrom(item, tally) : 0;
  // Two prices can come to a third by chance, but hardly three to a fourth.
  const needsWitness = item.role
    ? is(item, 'subtotal') && !subtotalMayStand
    : items.indexOf(item) < 3;

  return item.amount.readings.flatMap<Claim>((reading) => {
    const value = reading.value - change;
    const support = Math.min(witnesses.filter((one) => one === value).length, MOST_WITNESSES);
    if ((needsWitness && support === 0) || (paying && value <= 0)) return [];
    const banknote = paying && change === 0 && value % SMALLEST_BANKNOTE === 0;
    const vouched = (item.plain && !banknote) || (item.role !== undefined && support > 0);
    const doubt = doubtAbout(item, value, items);
    return {
      value: item.amount.negative && !paying ? 0 - value : value,
      end: endOf(item, items),
      cost: wordingCost(item) + reading.cost + doubt - WITNESS_WORTH * support,
      stated: vouched && value > 0,
      item,
    };
  });
}

/** Every figure that could be the total, with how unlikely that is before any lines are added. */
export function claimsOf(items: readonly Item[], subtotalMayStand: boolean): Claim[] {
  const tally = items.filter((item) => item.role && !is(item, 'discount')).slice(-LONGEST_TALLY);
  const unlabelled = items.filter((item) => !item.role && !item.amount.negative);
  return [
    ...tally.filter((item) => is(item, 'due', 'total', 'tender')),
    ...tally.filter((item) => is(item, 'subtotal') && item.section !== 'foot'),
    ...unlabelled.filter((item) => item.section !== 'foot').slice(-LAST_UNLABELLED),
    ...unlabelled.filter((item) => item.section === 'foot').slice(0, LAST_UNLABELLED),
  ].flatMap((item) => claimsBy(item, items, tally, subtotalMayStand));
}
