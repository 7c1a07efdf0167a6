import type { Row } from '../rows/types';
import { valuesIn } from './amounts';
import { wordsOf, type Words } from './phrases';
import { printOf } from './print';

/** All the text of a receipt, ready to be searched for the marks of a shop or a country. */
export interface Page {
  rows: string[];
  text: string;
  words: Words;
  /** What stands above the first amount. */
  head: Words;
  headRows: Words[];
}

const LONGEST_HEAD = 30;

export function pageOf(printed: readonly Row[]): Page {
  const rows = printed.map((row) => printOf(row).text);
  const text = rows.join('\n');
  const firstAmount = rows.findIndex((row) => valuesIn(row).length > 0);
  const head = rows.slice(0, firstAmount < 0 ? rows.length : firstAmount).slice(0, LONGEST_HEAD);
  return {
    rows,
    text,
    words: wordsOf(text),
    head: wordsOf(head.join('\n')),
    headRows: head.map(wordsOf),
  };
}
