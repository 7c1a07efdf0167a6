import type { Cell, Glyph, Row } from '../rows/types';

/** Where one character stands, and how it was read. A PDF's characters have no glyph. */
interface Place {
  glyph?: Glyph;
  left: number;
  right: number;
}

/** A stretch of a row that can be searched as text. A tab stands for a gap between columns. */
export interface Print {
  text: string;
  /** One for each character of `text`. */
  places: Place[];
}

/** A row, with the same row as it came out of each second look. */
export type RereadRow = Row & { others?: Row[] };

export const NO_PRINT: Print = { text: '', places: [] };

/** A character read with this much confidence is hardly ever wrong. */
export const SURE = 0.9;
/** In characters. */
const COLUMN_GAP = 1.8;
/** No till prints a longer row, and patterns stay quick on one this short. */
const LONGEST_ROW = 200;

export const slice = (print: Print, from: number, to?: number): Print => ({
  text: print.text.slice(from, to),
  places: print.places.slice(from, to),
});

export const leftOf = (print: Print): number => print.places[0]?.left ?? 0;
export const rightOf = (print: Print): number => print.places.at(-1)?.right ?? 0;

/** The width of one character. */
export const pitchOf = ({ places: [first] }: Print): number =>
  first ? first.right - first.left : 0;

export const trim = (print: Print): Print =>
  slice(print, print.text.length - print.text.trimStart().length, print.text.trimEnd().length);

export function concat(first: Print, second: Print, gap = ' '): Print {
  if (!first.text || !second.text) return first.text ? first : second;
  return {
    text: first.text + gap + second.text,
    places: [...first.places, { left: rightOf(first), right: leftOf(second) }, ...second.places],
  };
}

/** Takes off what a pattern matches at the start or at the end. */
export function strip(print: Print, pattern: RegExp): Print {
  const match = pattern.exec(print.text);
  if (!match) return print;
  return trim(match.index === 0 ? slice(print, match[0].length) : slice(print, 0, match.index));
}

function printOfCell({ text, glyphs, left, right }: Cell): Print {
  const pitch = (right - left) / text.length;
  const places = text.split('').map((_, at) => ({
    glyph: glyphs?.[at],
    left: left + at * pitch,
    right: left + (at + 1) * pitch,
  }));
  const plain = text
    .replace(/[−–—]/g, '-')
    .replace(/\s/g, ' ')
    .replace(/(?<!\p{L})O(?=[.,]\d)|(?<=\d[.,])O(?=[\dO]\b)/gu, '0');
  return trim({ text: plain, places });
}

export function printOf(row: Row): Print {
  let print = NO_PRINT;
  for (const cell of row.cells.slice(0, LONGEST_ROW).map(printOfCell)) {
    const apart = leftOf(cell) - rightOf(print) > COLUMN_GAP * pitchOf(cell);
    print = concat(print, cell, apart ? '\t' : ' ');
  }
  if (print.text.length <= LONGEST_ROW) return print;
  return concat(slice(print, 0, LONGEST_ROW / 2), slice(print, -LONGEST_ROW / 2));
}

const confidences = (print: Print): number[] =>
  print.places.flatMap(({ glyph }) => (glyph && /\w/.test(glyph.char) ? [glyph.confidence] : []));

/** A number is only as sure as its weakest digit. */
export const leastConfidence = (print: Print): number => Math.min(1, ...confidences(print));

export function meanConfidence(print: Print): number {
  const all = confidences(print);
  return all.length > 0 ? all.reduce((sum, one) => sum + one, 0) / all.length : 1;
}
