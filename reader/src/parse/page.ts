import type { Row } from '../rows/types';
import { valuesIn } from './amounts';
import { isNameless } from './measures';
import { wordsOf, type Words } from './phrases';
import { printOf } from './print';

/** All the text of a receipt, ready to be searched for the marks of a shop or a country. */
export interface Page {
  rows: string[];
  text: string;
  words: Words;
  /** What stands above the first product. */
  head: Words;
  headRows: Words[];
  /** Most of its amounts have a decimal comma. */
  commas: boolean;
}

const LONGEST_HEAD = 30;

export const countOf = (pattern: RegExp, text: string): number => text.match(pattern)?.length ?? 0;

export function pageOf(printed: readonly Row[]): Page {
  const rows = printed.map((row) => printOf(row).text);
  const text = rows.join('\n');
  const firstAmount = rows.findIndex((row) => valuesIn(row).length > 0);
  // A row of figures alone has its product's name above it.
  const firstProduct = Math.max(0, firstAmount - Number(isNameless(rows[firstAmount] ?? '')));
  const head = rows.slice(0, firstAmount < 0 ? rows.length : firstProduct).slice(0, LONGEST_HEAD);
  return {
    rows,
    text,
    words: wordsOf(text),
    head: wordsOf(head.join('\n')),
    headRows: head.map(wordsOf),
    commas: countOf(/\d,\d\d\b/g, text) > countOf(/\d\.\d\d\b/g, text),
  };
}
