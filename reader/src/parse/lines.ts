import type { Unit } from '@capazo/core/entities';
import type { Mills, Minor } from '@capazo/core/money';

import type { Ledger, Posting } from '../reconcile';
import { applyDiscount } from './discounts';
import { couldName } from './entries';
import type { Item } from './items';
import type { Layout } from './layout';
import { best, take } from './lists';
import { nameOf } from './names';
import { likeness, wordsOf, type Words } from './phrases';
import { concat, leftOf, meanConfidence, pitchOf, SURE } from './print';
import { pricingOf } from './quantities';
import { is } from './roles';

/** A line of the receipt, before its name is mended and categorised. */
export interface Draft {
  item: Item;
  name: string;
  words: Words;
  /** Links a product and its offer. */
  code?: string;
  quantity: number;
  unit: Unit;
  unitPrice: Mills;
  /** Before any discount. Negative for a refund. */
  amount: Minor;
  discount: Minor;
  reduced: boolean;
  uncertain: boolean;
}

const SURE_NAME = 0.85;
/** The sum chose a reading this much less likely than the first. */
const SURPRISING_COST = 2.5;
const SAME_NAME = 0.8;

function draftOf({ item, value, cost }: Posting, layout: Layout, balanced: boolean): Draft {
  const { name: title, agrees, ...pricing } = pricingOf(item, layout, value);
  const print = [...item.runUp, title, ...item.runOn].reduce((start, rest) => concat(start, rest));
  const { name, code } = nameOf(print, layout);
  const doubts = [
    !name,
    meanConfidence(print) < SURE_NAME,
    item.entry.row.doubtful,
    agrees === false && !item.amount.negative && (!balanced || pricing.quantity !== 1),
    balanced ? cost >= SURPRISING_COST : item.amount.confidence < SURE,
  ];
  return {
    item,
    name,
    words: wordsOf(name),
    code,
    ...pricing,
    amount: value,
    discount: 0,
    reduced: item.reduced || /reduced$/i.test(name),
    uncertain: doubts.some(Boolean),
  };
}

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

/** Some tills repeat a saving in the footer, and only there say what it was for. */
const repeatsOf = ({ amount: value }: Draft, footer: readonly Item[], layout: Layout): Draft[] =>
  footer
    .filter((item) => item.amount.value === value && !item.plain && item.section !== 'list')
    .map((item) => draftOf({ item, effect: 'takes', value, cost: 0 }, layout, true));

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

/** Enters a row that takes from the bill: a void, a refund or a saving. */
function deduct(row: Draft, lines: Draft[], layout: Layout, footer: readonly Item[]): void {
  const cancelled = cancelledBy(row, lines);
  if (cancelled) return cancel(cancelled, row, lines);
  if (isRefund(row, lines)) {
    lines.push({ ...row, quantity: -row.quantity, amount: -row.amount });
    return;
  }
  const wordings = [row, ...repeatsOf(row, footer, layout)];
  if (!wordings.some((offer) => applyDiscount(offer, lines, layout))) {
    lines.push(asBasketDiscount(row, row.amount));
  }
}

/** Enters a row that adds to the bill: a product, or a voided product's saving taken back. */
function add(row: Draft, lines: Draft[]): void {
  const last = lines.at(-1);
  const takenBack = is(row.item, 'discount') && last?.amount === 0 && last.discount === row.amount;
  if (takenBack) lines.pop();
  else lines.push(row);
}

const asBasketDiscount = (row: Draft, discount: Minor): Draft => ({
  ...row,
  quantity: 1,
  unit: 'each',
  unitPrice: 0,
  amount: 0,
  discount,
});

/** Names above a product whose own amounts could not be read, for the user to fill in. */
function unpricedAbove({ item }: Posting, layout: Layout): Draft[] {
  const inLine = (left: number) => Math.abs(left - leftOf(item.title)) < 2.5 * pitchOf(item.title);
  return item.unused
    .filter((row) => couldName(row) && !row.role && inLine(leftOf(row.print)))
    .filter((row) => meanConfidence(row.print) >= SURE_NAME)
    .map((entry) => {
      const bare = { ...item, entry, title: entry.print, runUp: [], runOn: [], measure: undefined };
      const draft = draftOf({ item: bare, effect: 'adds', value: 0, cost: 0 }, layout, false);
      return { ...draft, uncertain: true };
    });
}

export function linesOf({ postings, footer, balanced, total }: Ledger, layout: Layout): Draft[] {
  const mismatched = total !== undefined && !balanced;
  const lines: Draft[] = [];
  for (const posting of postings) {
    const { effect, value, item } = posting;
    if (
      effect === 'none' ||
      (value === 0 && (effect === 'takes' || item.plain || item.section !== 'list'))
    )
      continue;
    const draft = draftOf(posting, layout, balanced);
    if (mismatched && lines.length > 0 && effect === 'adds')
      lines.push(...unpricedAbove(posting, layout));
    if (effect === 'takes') deduct(draft, lines, layout, footer);
    else add(draft, lines);
  }
  // With no total, the photo may have cut off the rest of the last product, or its saving.
  const last = lines.at(-1);
  if (last && !total) last.uncertain = true;
  // The lines do not add up, and nothing says which is at fault.
  const allInDoubt = mismatched && !lines.some((line) => line.uncertain);
  return allInDoubt ? lines.map((line) => ({ ...line, uncertain: true })) : lines;
}
