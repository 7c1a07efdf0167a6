/** The detector's idea of a line's height depends on the scale it looked at. The ink's does not. */
import { maxIndex, mean, range } from 'd3-array';

import type { Patch } from '../picture/patch';
import type { Page } from '../picture/raster';
import { shadesAt } from '../picture/tone';
import { cropStrip } from './crop';
import type { Strip } from './strip';

const FRAMING = { span: 2.4, margin: 0, density: 14 };
const ROWS = 40;
/** A row of pixels with less than this share of the line's detail lies outside the line. */
const EDGE = 0.3;

/** How much each row of pixels changes along its length. */
function detailByRow({ pixels, width, height }: Patch): number[] {
  return range(height).map((row) => {
    let total = 0;
    for (let at = row * width + 1; at < (row + 1) * width; at++) {
      total += ((pixels[at] ?? 0) - (pixels[at - 1] ?? 0)) ** 2;
    }
    return Math.sqrt(total / width);
  });
}

/** How many rows the line goes on for, given the detail from its middle outwards. */
function reach(detail: number[], peak: number): number {
  const floor = Math.min(...detail);
  const edge = floor + EDGE * (peak - floor);
  const outside = Math.max(
    1,
    detail.findIndex((value) => value <= edge),
  );
  const [inner = 0, outer = 0] = detail.slice(outside - 1);
  return outside - 1 + (inner > edge ? (inner - edge) / (inner - outer) : 0);
}

/** The rows this near the middle of the crop surely cross the line. */
const CORE_ROWS = 4;
const LEAST_ROWS = 3;

/** The top and bottom of the line that runs along the middle of a crop. */
function edgesOf(crop: Patch): [number, number] {
  const detail = detailByRow(crop);
  const core = detail.slice(ROWS / 2 - CORE_ROWS, ROWS / 2 + CORE_ROWS);
  const middle = ROWS / 2 - CORE_ROWS + maxIndex(core);
  const peak = mean(core) ?? 0;
  return [
    middle + 0.5 - reach(detail.slice(0, middle + 1).reverse(), peak),
    middle + 0.5 + reach(detail.slice(middle), peak),
  ];
}

const PALE = 0.9;

/** Compares the shades within a line with the ground just above and below it. */
function toneOf({ pixels, width }: Patch, top: number, bottom: number) {
  const rows = (from: number, to: number) =>
    pixels.subarray(Math.max(0, Math.floor(from)) * width, Math.ceil(to) * width);
  const [dark = 0, pale = 0, light = 0] = shadesAt(rows(top, bottom), 0.03, PALE, 0.97);
  const [above = 0, paleAbove = 0] = shadesAt(rows(top - 2, top), 0.5, PALE);
  const [below = 0, paleBelow = 0] = shadesAt(rows(bottom, bottom + 2), 0.5, PALE);
  const ground = Math.max(above, below);
  // Where a line leaves a shadow it is lighter than its ground too, but so is the paper beside it.
  const inverse =
    light - ground > 2 * (ground - dark) && pale - Math.min(paleAbove, paleBelow) > ground - dark;
  const [darker, lighter] = inverse ? [ground, light] : [dark, ground];
  return { inverse, contrast: (lighter - darker) / Math.max(lighter, 1) };
}

export function fitToInk(page: Page, strip: Strip): Strip {
  const crop = cropStrip(page, strip, FRAMING, ROWS);
  const [top, bottom] = edgesOf(crop);
  const rowHeight = (FRAMING.span * strip.height) / ROWS;
  const shift = ((top + bottom - ROWS) / 2) * rowHeight;
  return {
    ...strip,
    ...toneOf(crop, top, bottom),
    spine: strip.spine.map(({ x, y }) => ({ x, y: y + shift })),
    height: Math.max(bottom - top, LEAST_ROWS) * rowHeight,
  };
}
