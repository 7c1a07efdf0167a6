import { cross, range } from 'd3-array';

import { clamp } from '../picture/geometry';

/** The rows or columns of a map that one run of the detector sees, and those that it fills in. */
interface Span {
  start: number;
  size: number;
  keepFrom: number;
  keepTo: number;
}

export type Tile = Record<'rows' | 'columns', Span>;

/** The sides of what the detector sees are multiples of this. */
const BLOCK = 32;
const OVERLAP = 32;
const LEAST_HEIGHT = 128;
/** A worker keeps the memory that its largest tile needed, about 170 bytes for each pixel. */
const [MOST_PIXELS, MOST_WIDTH] = [150_000, 900];

export const inWholeBlocks = (pixels: number): number =>
  Math.max(1, Math.ceil(pixels / BLOCK)) * BLOCK;

function divide(length: number, count: number): Span[] {
  const size = inWholeBlocks((length + (count - 1) * OVERLAP) / count);
  const startOf = (span: number) => Math.round((span * (length - size)) / Math.max(1, count - 1));
  const seamBefore = (span: number) => Math.round((startOf(span) + startOf(span - 1) + size) / 2);
  return range(count).map((span) => ({
    start: startOf(span),
    size,
    keepFrom: span === 0 ? 0 : seamBefore(span),
    keepTo: span === count - 1 ? length : seamBefore(span + 1),
  }));
}

/** Tiles come in sets of this many whatever the machine, so that every machine reads alike. */
const SET = 4;

/** Cuts a map into overlapping tiles, for workers to share and to bound their memory. */
export function planTiles(width: number, height: number): Tile[] {
  const across = Math.ceil(width / MOST_WIDTH);
  const sets = Math.ceil((width * height) / across / MOST_PIXELS / SET);
  const down =
    height < 2 * LEAST_HEIGHT ? 1 : clamp(Math.floor(height / LEAST_HEIGHT), SET, sets * SET);
  return cross(divide(height, down), divide(width, across), (rows, columns) => ({ rows, columns }));
}
