/** Lays phrases out as rows of cells. */
import { max, mean, median, min, pairs } from 'd3-array';

import { clamp } from '../picture/geometry';
import {
  FIGURE,
  fullContrast,
  hasFigure,
  type Letter,
  type Phrase,
  textOf,
  usualHeight,
} from '../text/strip';
import { isUnsure } from './doubt';
import { type Line, linkLines } from './link';
import type { Cell, Row } from './types';

/** In heights: half the width of a letter, and the distance between letters that parts two cells. */
const [HALF_LETTER, CELL_GAP] = [0.3, 1.8];
const FAINT = 0.42;
const [LEAST_CONFIDENCE, LEAST_CONFIDENCE_IF_FAINT] = [0.4, 0.9];

/** Leaves out what is barely legible and holds no figure: show-through, logos, the table's grain. */
function withoutClutter(phrases: Phrase[]): Phrase[] {
  const faint = FAINT * fullContrast(phrases);
  return phrases.filter((phrase) => {
    const { letters, contrast } = phrase;
    const needed = contrast < faint ? LEAST_CONFIDENCE_IF_FAINT : LEAST_CONFIDENCE;
    return (mean(letters, ({ confidence }) => confidence) ?? 0) > needed || hasFigure(phrase);
  });
}

function splitAtGaps(phrase: Phrase): Phrase[] {
  const parts: Letter[][] = [[]];
  phrase.letters.forEach((letter, index, all) => {
    const gap = (all[index + 1]?.x ?? 0) - (all[index - 1]?.x ?? 0);
    if (letter.char === ' ' && gap > CELL_GAP * phrase.height) parts.push([]);
    else parts.at(-1)?.push(letter);
  });
  const half = HALF_LETTER * phrase.height;
  return parts.map((letters, index) => ({
    ...phrase,
    letters,
    left: index === 0 ? phrase.left : (letters[0]?.x ?? 0) - half,
    right: index === parts.length - 1 ? phrase.right : (letters.at(-1)?.x ?? 0) + half,
  }));
}

export const readingOf = ({ letters }: Phrase): Pick<Cell, 'text' | 'glyphs'> => ({
  text: textOf(letters),
  glyphs: letters.map(({ x, ...glyph }) => glyph),
});

export const holdsFigure = ({ cells }: Row): boolean => cells.some(({ text }) => FIGURE.test(text));

export interface Layout {
  rows: Row[];
  /** Where each cell lies on the page. */
  places: Map<Cell, Phrase>;
}

export function layOut(lines: Line[]): Layout {
  const print = lines.flatMap(({ phrases }) => phrases);
  const words = print.filter(({ letters }) => letters.length > 3);
  const left = min(words, (phrase) => phrase.left) ?? 0;
  const right = max(words, (phrase) => phrase.right) ?? 1;
  const across = (x: number) => clamp((x - left) / (right - left), 0, 1);
  const advances = pairs(lines, (above, line) => line.y - above.y);
  const [usualAdvance, height] = [median(advances) || 1, usualHeight(print)];

  const places = new Map<Cell, Phrase>();
  function toCell(part: Phrase): Cell {
    const cell = { ...readingOf(part), left: across(part.left), right: across(part.right) };
    places.set(cell, part);
    return cell;
  }
  const rows = lines.map((line, index) => {
    const parts = line.phrases.flatMap(splitAtGaps);
    return {
      cells: parts.map(toCell),
      advance: (advances[index - 1] ?? usualAdvance) / usualAdvance,
      height: usualHeight(line.phrases) / height,
      doubtful: line.doubtful || parts.some(isUnsure),
    };
  });
  return { rows, places };
}

export const assembleRows = (phrases: Phrase[]): Layout =>
  layOut(linkLines(withoutClutter(phrases)));
