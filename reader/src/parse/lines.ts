import type { Unit } from '@capazo/core/entities';
import type { Mills, Minor } from '@capazo/core/money';

import type { Ledger, Posting } from '../reconcile';
import { add, deduct } from './deductions';
import { couldName } from './entries';
import type { Item } from './items';
import type { Layout } from './layout';
import { nameOf } from './names';
import { wordsOf, type Words } from './phrases';
import { concat, leftOf, meanConfidence, pitchOf, SURE } from './print';
import { pricingOf } from './quantities';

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

/** Some tills repeat a saving in the footer, and only there say what it was for. */
const repeatsOf = ({ amount: value }: Draft, footer: readonly Item[], layout: Layout): Draft[] =>
  footer
    .filter((item) => item.amount.value === value && !item.plain && item.section !== 'list')
    .map((item) => draftOf({ item, effect: 'takes', value, cost: 0 }, layout, true));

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

/** A free product is a line. Any other zero is not. */
const counts = ({ effect, value, item }: Posting) =>
  value > 0 ? effect !== 'none' : effect === 'adds' && !item.plain && item.section === 'list';

export function linesOf({ postings, footer, balanced, total }: Ledger, layout: Layout): Draft[] {
  const mismatched = total !== undefined && !balanced;
  const lines: Draft[] = [];
  for (const posting of postings.filter(counts)) {
    const draft = draftOf(posting, layout, balanced);
    if (posting.effect === 'takes') {
      deduct(draft, repeatsOf(draft, footer, layout), lines, layout);
    } else {
      if (mismatched && lines.length > 0) lines.push(...unpricedAbove(posting, layout));
      add(draft, lines);
    }
  }

  // With no total, the photo may have cut off the rest of the last product, or its saving.
  const last = lines.at(-1);
  if (last && !total) last.uncertain = true;
  // The lines do not add up, and nothing says which is at fault.
  const allInDoubt = mismatched && !lines.some((line) => line.uncertain);
  return allInDoubt ? lines.map((line) => ({ ...line, uncertain: true })) : lines;
}
