import { blend, clamp, type Point, turn } from './geometry';
import type { Page } from './raster';

/** A piece of a page, from 0 for black to 255 for white. */
export interface Patch {
  pixels: Float32Array;
  width: number;
  height: number;
}

export const WHITE = 255;
/** Samples may lie this many pixels apart before thin strokes start to slip between them. */
const WIDEST_STEP = 1.5;

/**
 * Draws part of a page, turned, scaled or bent. Each column of the result starts at one of `tops`,
 * and moves by `down` with each pixel.
 */
export function cutPatch(page: Page, tops: Point[], down: Point, height: number): Patch {
  const wanted = Math.ceil(Math.log2(Math.hypot(down.x, down.y) / WIDEST_STEP));
  const level = clamp(wanted, 0, page.levels.length - 1);
  const { pixels: source, width: stride, height: rows } = page.levels[level] ?? page.levels[0];
  const scale = 2 ** -level;
  const step = turn(down, page.angle);
  const starts = tops.map((top) => turn(top, page.angle));
  const pixels = new Float32Array(tops.length * height);

  for (let row = 0, to = 0; row < height; row++) {
    for (const start of starts) {
      const x = clamp((start.x + (row + 0.5) * step.x) * scale - 0.5, 0, stride - 1);
      const y = clamp((start.y + (row + 0.5) * step.y) * scale - 0.5, 0, rows - 1);
      const at = (y | 0) * stride + (x | 0);
      const beside = x < stride - 1 ? 1 : 0;
      const below = y < rows - 1 ? at + stride : at;
      const upper = blend(source[at], source[at + beside], x);
      pixels[to++] = blend(upper, blend(source[below], source[below + beside], x), y);
    }
  }
  return { pixels, width: tops.length, height };
}
