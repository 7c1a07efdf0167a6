import { cutPatch } from '../picture/patch';
import type { Page, Raster } from '../picture/raster';
import { eraseFainterThan, stretch } from '../picture/tone';
import type { Tile } from './tiles';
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

export async function detectTile(
  page: Page,
  map: PrintMap,
  { rows, columns }: Tile,
): Promise<void> {
  const tops = Array.from({ length: columns.size }, (_, column) => ({
    x: map.left + (columns.start + column + 0.5) * map.step,
    y: map.top + rows.start * map.step,
  }));
  const patch = cutPatch(page, tops, { x: 0, y: map.step }, rows.size);
  eraseFainterThan(patch, map.faintest);
  stretch(patch);

  const chances = await printChances(patch);
  for (let y = rows.keepFrom; y < rows.keepTo; y++) {
    const from = (y - rows.start) * columns.size - columns.start;
    for (let x = columns.keepFrom; x < columns.keepTo; x++) {
      map.pixels[y * map.width + x] = 255 * (chances[from + x] ?? 0);
    }
  }
}
