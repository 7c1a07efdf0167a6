import { sumOf, type Minor } from '@capazo/core/money';
import { distance } from 'fastest-levenshtein';

import { namesGrocery } from '../categories';
import { valuesIn } from '../parse/amounts';
import type { Item } from '../parse/items';
import { is } from '../parse/roles';
import { opensList } from '../parse/sections';
import { paymentsIn, type Payment } from './payments';
import {
  carriedOn,
  isLeftOpen,
  isSuperseded,
  isTotal,
  isWordedAlike,
  LONGEST_TALLY,
  mayRead,
  valueOf,
} from './running';

/** A figure that may be what was owed. */
export interface Claim {
  value: Minor;
  /** How many items, from the top, should add up to it. */
  end: number;
  cost: number;
  /** Its wording makes it the total even where the lines do not add up to it. */
  stated: boolean;
  /** Another row gives a different total, and none bears this one out. */
  disputed: boolean;
  item: Item;
}

interface Bill {
  items: readonly Item[];
  /** The items of known wording, savings on products aside. */
  tally: readonly Item[];
  payments: readonly Payment[];
}

const WITNESS_WORTH = 1.5;
const MOST_WITNESSES = 2;
/** More than it costs to leave the lines unreconciled: a sum never makes a subtotal the total. */
const SUPERSEDED_COST = 10;
/** How many of the last rows of no known wording may be a total whose wording was misread. */
const LAST_UNLABELLED = 3;
/** A second tender of the same amount is as a rule the first one's slip. */
const EQUAL_SHARES_COST = 2;
const SMALLEST_BANKNOTE: Minor = 500;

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

const isUnread = ({ role, title }: Item) => !role && !namesGrocery(title.text);

/** The other ways in which a receipt says its total: repeats, tender less change, the tax table. */
function witnessesOf(item: Item, { items, tally, payments }: Bill): Minor[] {
  const at = items.indexOf(item);
  // Where the words of the total are garbled, those of the payment under it may be too.
  const unread = items
    .slice(at + 1, at + 2)
    .filter((next) => at > 1 && [item, next].every(isUnread) && !isWordedAlike(item, next));
  const others = tally.filter((other) => other !== item);
  const taxRows = others.filter(
    (other) => is(other, 'taxTable', 'tax') && other.entry.print.text.includes('%'),
  );
  return [
    ...others.filter((other) => is(other, 'due', 'total')).map(valueOf),
    ...payments.filter(({ tenders }) => !tenders.includes(item)).map(({ value }) => value),
    ...unread.map(valueOf),
    sumOf(taxRows, grossOf),
  ].filter((value) => value > 0);
}

/** A payment stands in for the total only where that is missing or looks misread. */
function contradictionCost(item: Item, value: Minor, before: readonly Item[]): number {
  const total = before.findLast((one) => isTotal(one) && one.section !== 'foot');
  if (!total?.amount.sound || mayRead(total, value)) return 0;
  const since = [...before.slice(before.indexOf(total) + 1), item];
  const outdated = isSuperseded(total, valueOf(total), since);
  if (outdated && carriedOn(valueOf(total), since) === value) return 0;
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
  return resumed ? 0 : contradictionCost(item, value, before);
}

/** Under a total that several tenders paid, any other figure is one's share, or what was left. */
const isShare = ({ item, value }: Claim, { tally, payments }: Bill) =>
  tally.some(
    (total) =>
      isTotal(total) &&
      total.entry.index < item.entry.index &&
      (valueOf(total) > value || is(item, 'tender')) &&
      payments.some((paid) => paid.tenders.length > 1 && paid.value === valueOf(total)),
  );

/** Where a total heads the receipt, its products run to the tax table or the payment. */
function endOf(item: Item, items: readonly Item[]): number {
  const at = items.indexOf(item);
  const first = items.findIndex((one) => opensList(one) && one.section !== 'head');
  if (!item.plain || at > first) return at;
  const end = items.findIndex((one, index) => index > first && one.section === 'foot');
  return end < 0 ? items.length : end;
}

/** The figures that a row stands for. A tender stands for each payment that starts with it. */
function figuresOf(item: Item, { payments }: Bill) {
  const { readings, value: read } = item.amount;
  if (!is(item, 'tender')) return readings.map((one) => ({ ...one, vouched: item.plain }));
  return payments
    .filter(({ tenders }) => tenders[0] === item)
    .flatMap(({ tenders, value: paid }) => {
      if (tenders.length > 1) {
        const repeats = tenders.length - new Set(tenders.map(valueOf)).size;
        return { value: paid, cost: repeats * EQUAL_SHARES_COST, vouched: false };
      }
      return readings.map(({ value, cost }) => {
        const banknote = paid === read && value % SMALLEST_BANKNOTE === 0;
        return { value: value + paid - read, cost, vouched: item.plain && !banknote };
      });
    })
    .filter(({ value }) => value > 0);
}

function claimsBy(item: Item, bill: Bill, subtotalMayStand: boolean): Claim[] {
  const { items } = bill;
  const at = items.indexOf(item);
  const witnesses = witnessesOf(item, bill);
  const needsWitness = item.role
    ? (is(item, 'subtotal') && !subtotalMayStand) || isLeftOpen(item, items)
    : // Two prices can come to a third by chance, but hardly three to a fourth.
      at < 3 || namesGrocery(item.title.text);
  // Some tills print every tender negative, so that the rest must say that it is a refund.
  const isRefund = !is(item, 'tender') || (items.find(isTotal) ?? items[0])?.amount.negative;

  return figuresOf(item, bill).flatMap<Claim>(({ value, cost, vouched }) => {
    const support = Math.min(witnesses.filter((one) => one === value).length, MOST_WITNESSES);
    if (needsWitness && support === 0) return [];
    const doubt = doubtAbout(item, value, items);
    return {
      value: item.amount.negative && isRefund ? 0 - value : value,
      end: endOf(item, items),
      cost: wordingCost(item) + cost + doubt - WITNESS_WORTH * support,
      stated: (vouched || (item.role !== undefined && support > 0)) && value > 0,
      disputed: doubt > 0 && support === 0,
      item,
    };
  });
}

/** Every figure that could be the total, with how unlikely that is before any lines are added. */
export function claimsOf(items: readonly Item[], subtotalMayStand: boolean): Claim[] {
  const tally = items.filter((item) => item.role && !is(item, 'discount')).slice(-LONGEST_TALLY);
  const bill = { items, tally, payments: paymentsIn(items) };
  const unlabelled = items.filter((item) => !item.role && !item.amount.negative);
  const last = unlabelled.filter((item) => item.section !== 'foot').slice(-LAST_UNLABELLED);
  const lastProduct = last.findLastIndex(({ title }) => namesGrocery(title.text));
  return [
    ...tally.filter((item) => is(item, 'due', 'total', 'tender')),
    ...tally.filter((item) => is(item, 'subtotal') && item.section !== 'foot'),
    ...last.slice(Math.max(0, lastProduct)),
    ...unlabelled.filter((item) => item.section === 'foot').slice(0, LAST_UNLABELLED),
  ]
    .flatMap((item) => claimsBy(item, bill, subtotalMayStand))
    .filter((claim) => !isShare(claim, bill));
}
