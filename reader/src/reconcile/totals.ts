import { sumOf, type Minor } from '@capazo/core/money';
import { distance } from 'fastest-levenshtein';

import { valuesIn } from '../parse/amounts';
import type { Item } from '../parse/items';
import { is, isPlainly } from '../parse/roles';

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
const LONGEST_TALLY = 60;
const SMALLEST_BANKNOTE: Minor = 500;

const valueOf = (item: Item) => item.amount.value;
const mayRead = (item: Item, value: Minor) =>
  item.amount.readings.some((one) => one.value === value);
const isTotal = (item: Item) =>
  isPlainly(item, 'due', 'total') && valuesIn(item.entry.label.text).length === 0;

function wordingCost(item: Item): number {
  if (is(item, 'due')) return 0;
  if (is(item, 'total')) return (isTotal(item) ? 0.5 : 2) + (item.section === 'foot' ? 2 : 0);
  if (is(item, 'subtotal')) return 3;
  return is(item, 'tender') ? 3.5 : 5;
}

/** The other ways in which a receipt says its total: repeats, tender less change, the tax table. */
function witnessesOf(item: Item, tally: readonly Item[]): Minor[] {
  const others = tally.filter((other) => other !== item);
  const tenders = others.filter((other) => is(other, 'tender')).map(valueOf);
  const change = others.find((other) => is(other, 'change'))?.amount.value ?? 0;
  const taxRows = others
    .filter((other) => is(other, 'taxTable', 'tax') && other.entry.print.text.includes('%'))
    .map((other) => valuesIn(other.entry.print.text));
  const [first = 0, second = 0] = tenders;
  return [
    ...others.filter((other) => is(other, 'due', 'total')).map(valueOf),
    ...tenders.map((tender) => tender - change),
    ...(second && second !== first ? [first + second - change] : []),
    sumOf(taxRows, (row) => (row.length === 2 ? sumOf(row, (part) => part) : (row.at(-1) ?? 0))),
  ].filter((value) => value > 0);
}

/** Whether the bill goes on after this row: with savings, charges or products, to a new total. */
function isSuperseded(item: Item, value: Minor, after: readonly Item[]): boolean {
  const paid = after.findIndex((next) => is(next, 'tender', 'change') && !next.amount.negative);
  const rest = paid < 0 ? after : after.slice(0, paid);
  if (!item.plain && rest.some(isTotal)) return true;
  const next = rest.findIndex(
    (later) => isTotal(later) && later.amount.sound && !mayRead(later, value) && valueOf(later) > 0,
  );
  const between = next < 0 ? rest : rest.slice(0, next);
  const saved = between.filter((one) => one.amount.negative || is(one, 'discount', 'basket'));
  const later = rest[next];
  if (!later) {
    const tender = after[paid];
    return !!tender && saved.length > 0 && valueOf(tender) === value - sumOf(saved, valueOf);
  }
  if (!isTotal(item)) return true;
  if (valueOf(later) > value) return between.length > 0;
  return saved.length > 0 || between.some((one) => is(one, 'savings') || is(later, 'due'));
}

/** A payment stands in for the total only where that is missing or looks misread. */
function contradictionCost(value: Minor, before: readonly Item[]): number {
  const total = before.findLast((item) => isTotal(item) && item.section !== 'foot');
  if (!total?.amount.sound || mayRead(total, value)) return 0;
  return distance(String(value), String(valueOf(total))) <= 1 ? 2 : 6 * total.amount.confidence;
}

/** Where a total heads the receipt, its products run to the next total, tax table or payment. */
function endOf(at: number, items: readonly Item[]): number {
  const first = items.findIndex((item) => !item.plain && item.section !== 'head');
  if (at > first) return at;
  const end = items.findIndex((item, index) => index > first && item.section === 'foot');
  return end < 0 ? items.length : end;
}

/** Every figure that could be the total, with how unlikely that is before any lines are added. */
export function claimsOf(items: readonly Item[], subtotalMayStand: boolean): Claim[] {
  const tally = items.filter((item) => item.role && !is(item, 'discount')).slice(-LONGEST_TALLY);
  const change = tally.find((item) => is(item, 'change'))?.amount.value ?? 0;
  const lastUnlabelled = items.filter((item) => !item.role && item.section !== 'foot').slice(-3);
  const candidates = [
    ...tally.filter((item) => is(item, 'due', 'total', 'subtotal', 'tender')),
    ...lastUnlabelled.filter((item) => !item.amount.negative),
  ];

  return candidates.flatMap((item) => {
    const at = items.indexOf(item);
    const witnesses = witnessesOf(item, tally);
    const paidNext = at > 1 && items.slice(at + 1, at + 2).some((next) => is(next, 'tender'));
    const paying = is(item, 'tender');
    return item.amount.readings.flatMap((reading) => {
      const value = paying ? reading.value - change : reading.value;
      const support = Math.min(witnesses.filter((one) => one === value).length, MOST_WITNESSES);
      const standsAlone = is(item, 'subtotal') ? subtotalMayStand : item.role !== undefined;
      // A round payment with no change in sight is a banknote.
      const banknote = paying && change === 0 && value % SMALLEST_BANKNOTE === 0;
      if ((!standsAlone && support === 0 && !paidNext) || (paying && value <= 0)) return [];
      const late = paying || item.section === 'foot';
      const doubt = late
        ? contradictionCost(value, is(item, 'due') ? [] : items.slice(0, at))
        : SUPERSEDED_COST * Number(isSuperseded(item, value, items.slice(at + 1)));
      return {
        value: item.amount.negative && !paying ? 0 - value : value,
        end: item.plain ? endOf(at, items) : at,
        cost: wordingCost(item) + reading.cost + doubt - WITNESS_WORTH * support,
        stated: standsAlone && ((item.plain && !banknote) || support > 0) && value > 0,
        item,
      };
    });
  });
}
