import { range } from 'd3-array';

import { clamp } from '../picture/geometry';

/** The rows of a map that one run of the detector sees, and those of them that it fills in. */
export interface Band {
  top: number;
  height: number;
  keepFrom: number;
  keepTo: number;
}

/** The sides of what the detector sees are multiples of this. */
const BLOCK = 32;
const OVERLAP = 32;
const LEAST_HEIGHT = 128;
const MOST_PIXELS = 300_000;

export const inWholeBlocks = (pixels: number): number =>
  Math.max(1, Math.ceil(pixels / BLOCK)) * BLOCK;

/** Bands come in sets of this many whatever the machine, so that every machine reads alike. */
const SET = 4;

/** Cuts a map into overlapping bands, for workers to share and to bound their memory. */
export function planBands(width: number, height: number): Band[] {
  const sets = Math.ceil((width * height) / MOST_PIXELS / SET);
  const count =
    height < 2 * LEAST_HEIGHT ? 1 : clamp(Math.floor(height / LEAST_HEIGHT), SET, sets * SET);
  const size = inWholeBlocks((height + (count - 1) * OVERLAP) / count);
  const topOf = (band: number) => Math.round((band * (height - size)) / Math.max(1, count - 1));
  const seamAbove = (band: number) => Math.round((topOf(band) + topOf(band - 1) + size) / 2);
  return range(count).map((band) => ({
    top: topOf(band),
    height: size,
    keepFrom: band === 0 ? 0 : seamAbove(band),
    keepTo: band === count - 1 ? height : seamAbove(band + 1),
  }));
}
