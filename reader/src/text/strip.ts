import { quantile, sort, sum } from 'd3-array';

import { type Point, yAt } from '../picture/geometry';
import type { Page } from '../picture/raster';
import type { Glyph } from '../rows/types';

/** An unbroken stretch of print on an upright page. */
export interface Strip {
  /** Its middle line, from left to right, bending as the paper does. */
  spine: Point[];
  left: number;
  right: number;
  /** About the height of its capitals. */
  height: number;
  /** How far its ink stands out from the paper, from 0 to 1. */
  contrast: number;
  /** It is light print on a dark ground. */
  inverse?: boolean;
}

/** An upright page, with the strips of print on it. */
export interface Print {
  page: Page;
  strips: Strip[];
}

/** A character, with the place of its middle. */
export interface Letter extends Glyph {
  x: number;
}

/** A strip that has been read. */
export interface Phrase extends Strip {
  letters: Letter[];
}

export const textOf = (letters: Glyph[]): string => letters.map(({ char }) => char).join('');

/** Something like an amount of money. */
export const FIGURE = /[.,]\d\d/;

export const hasFigure = ({ letters }: Phrase): boolean => FIGURE.test(textOf(letters));

export const lengthOf = (strip: Strip): number => strip.right - strip.left;

export function centreOf({ spine, left, right }: Strip): Point {
  const x = (left + right) / 2;
  return { x, y: yAt(spine, x) };
}

const lengthInHeights = (strip: Strip) => lengthOf(strip) / strip.height;

const SHORTEST_WORD = 2.5;

/** It is long enough to be a word or more, and not a speck. */
export const isWordy = (strip: Strip): boolean => lengthInHeights(strip) > SHORTEST_WORD;

/** Lets no rule of dashes outweigh the rows of print around it. */
const HEAVIEST = 12;

/** The height of most of the characters: a median in which longer strips count for more. */
export function usualHeight(strips: Strip[]): number {
  const weight = (strip: Strip) => Math.min(lengthInHeights(strip), HEAVIEST);
  let rest = sum(strips, weight) / 2;
  return (
    sort(strips, ({ height }) => height).find((strip) => (rest -= weight(strip)) <= 0)?.height ?? 1
  );
}

/** The contrast of the print where it has not faded. */
export const fullContrast = (strips: Strip[]): number =>
  quantile(strips.filter(isWordy), 0.8, ({ contrast }) => contrast) ?? 0;
