import { clamp, yAt } from '../picture/geometry';
import { cutPatch, type Patch } from '../picture/patch';
import type { Page } from '../picture/raster';
import type { Strip } from './strip';

/** How a strip is cut out. Lengths are in heights of its print. */
export interface Framing {
  /** How much of the page shows from top to bottom, and beyond each end. */
  span: number;
  margin: number;
  /** How many columns a length of one height gets. */
  density: number;
}

/** A strip straightened out. */
export interface Crop extends Patch {
  /** Where its first column starts on the page, and the width of a column there. */
  left: number;
  step: number;
}

/** The recogniser takes one step for this many columns. */
const STRIDE = 8;
const MOST_STRIDES = 400;

export function cropStrip(page: Page, strip: Strip, framing: Framing, rows: number): Crop {
  const left = strip.left - framing.margin * strip.height;
  const length = strip.right + framing.margin * strip.height - left;
  const strides = Math.round(((length / strip.height) * framing.density) / STRIDE);
  const width = clamp(strides, 2, MOST_STRIDES) * STRIDE;
  const step = length / width;
  const span = framing.span * strip.height;
  const tops = Array.from({ length: width }, (_, column) => {
    const x = left + (column + 0.5) * step;
    return { x, y: yAt(strip.spine, x) - span / 2 };
  });
  return { ...cutPatch(page, tops, { x: 0, y: span / rows }, rows), left, step };
}
