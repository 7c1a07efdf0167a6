import type { Habits } from '../chains/types';
import type { Entry } from './entries';
import { median, shareOf } from './lists';
import { leftOf } from './print';
import { is, isPlainly } from './roles';

/** The columns of one receipt's product rows. */
export interface Layout extends Habits {
  /** Matches a column before the names that means nothing: a line number, code or tax class. */
  lead?: RegExp;
  /** Where the quantities start around a row, if they come first. Margins drift in a photo. */
  quantityMargin: (index: number) => number | undefined;
}

const COUNT_FIRST = /^(?:\d\d?(?:[.,]\d{2,3})?(?:\s|[x×]\s)|(?:1|\d[.,]00)\p{L}{3})/u;
const COUNT_LAST = /\s(?:\d\d?|[Il])\s?[A-D]?$/;
const LINE_NUMBER = /^\d{1,3}\s/;
const CODE = /^(?:\S\s)?\d{4,14}\s/;
const QUANTITY_HEADING = /^\W*(qt[yv]|cant|u[dn]|quant)/i;
const MOST_ROWS = 0.6;
/** Enough to bear out what the chain is known to do. */
const SOME_ROWS = 0.25;
const NEIGHBOURS = 5;

/** The rows that surely name products. */
function productRows(entries: readonly Entry[]): Entry[] {
  const rows: Entry[] = [];
  for (const entry of entries) {
    if (rows.length > 0 && entry.amount && isPlainly(entry, 'due', 'total', 'tender')) break;
    const next = entries[entry.index + 1];
    const amount = entry.amount ?? (next?.nameless ? next.amount : undefined);
    if (amount && !amount.negative && !entry.role && !entry.nameless) rows.push(entry);
  }
  return rows;
}

function leadOf(names: string[]): RegExp | undefined {
  const numbers = names.map((name) => Number(LINE_NUMBER.exec(name)?.[0]));
  const steps = numbers.slice(1).map((number, at) => number - (numbers[at] ?? NaN));
  const rising = shareOf(steps, (step) => step === 1 || step === 2) > 0.7;
  const countFollows = names.every((name) => /^\d+\s\d/.test(name));
  if (rising && (names.length >= 4 || countFollows)) return LINE_NUMBER;
  if (shareOf(names, (name) => CODE.test(name)) >= MOST_ROWS) return CODE;

  // `M` is an own brand, not a tax class.
  const letter = names.map((name) => /^[A-LN-Z] /.exec(name)?.[0]).find(Boolean);
  const shared = letter && shareOf(names, (name) => name.startsWith(letter)) >= MOST_ROWS;
  return shared && names.length >= 4 ? /^\S\s/ : undefined;
}

function quantityColumnOf(names: string[], habits: Habits, heading = '') {
  const fills = (
    side: Habits['quantityColumn'],
    count: RegExp,
    one: RegExp,
    announced: boolean,
  ) => {
    const share = shareOf(names, (name) => count.test(name));
    if (announced || habits.quantityColumn === side) return share >= SOME_ROWS;
    // Many names start or end with a number, but hardly any with 1.
    const ones = shareOf(names, (name) => one.test(name));
    return ones >= SOME_ROWS || (share >= MOST_ROWS && (ones > 0 || names.length > 1));
  };
  const oneFirst = /^1(?:[.,]0+)?(?:\s|[x×]\s|\p{L}{3})|^\d\d?\t/u;
  if (fills('before', COUNT_FIRST, oneFirst, QUANTITY_HEADING.test(heading))) return 'before';
  const last =
    habits.quantityColumn === 'after' ? COUNT_LAST : /(?<![.,]\d\d\s?x?)\t\d\d?\s?[A-D]?$/;
  const unspaced =
    names.every((name) => / (x ?)?\d$/.test(name)) && names.some((name) => /\D1$/.test(name));
  return (unspaced && names.length > 1) || fills('after', last, /\t1\s?[A-D]?$/, false)
    ? 'after'
    : undefined;
}

export function layoutOf(entries: readonly Entry[], habits: Habits = {}): Layout {
  const rows = productRows(entries);
  const names = rows.map(({ label }) => label.text);
  const lead = leadOf(names);
  const heading = entries.find((entry) => is(entry, 'columns'))?.print.text;
  const counted = lead ? [] : rows.filter(({ label }) => /^\d(?![\d.,])/.test(label.text));
  return {
    ...habits,
    wrapsNames:
      habits.wrapsNames === 'mixed case'
        ? shareOf(names, (name) => /\p{Ll}{2}/u.test(name)) >= MOST_ROWS
        : habits.wrapsNames,
    lead,
    quantityColumn: quantityColumnOf(
      lead ? names.map((name) => name.replace(lead, '')) : names,
      habits,
      heading,
    ),
    quantityMargin(index) {
      const after = counted.findLastIndex((row) => row.index < index) + 1;
      const from = Math.max(0, Math.min(after - (NEIGHBOURS >> 1), counted.length - NEIGHBOURS));
      return median(counted.slice(from, from + NEIGHBOURS).map(({ label }) => leftOf(label)));
    },
  };
}
