import { cutPatch } from '../picture/patch';
import type { Page, Raster } from '../picture/raster';
import { eraseFainterThan, stretch } from '../picture/tone';
import type { Band } from './bands';
import { printChances } from './models';

/** Where print lies in part of a page: 0 where there is none, and 255 along the middle of a line. */
export interface PrintMap extends Raster {
  left: number;
  top: number;
  /** The size of one of its pixels on the page. */
  step: number;
  /** Marks with less contrast than this are left off it. */
  faintest: number;
}

export async function detectBand(page: Page, map: PrintMap, band: Band): Promise<void> {
  const tops = Array.from({ length: map.width }, (_, column) => ({
    x: map.left + (column + 0.5) * map.step,
    y: map.top + band.top * map.step,
  }));
  const patch = cutPatch(page, tops, { x: 0, y: map.step }, band.height);
  eraseFainterThan(patch, map.faintest);
  stretch(patch);

  const chances = await printChances(patch);
  for (let at = band.keepFrom * map.width; at < band.keepTo * map.width; at++) {
    map.pixels[at] = 255 * (chances[at - band.top * map.width] ?? 0);
  }
}
