/** Finds the print on a page: a quick look at all of it, then a closer one where the print is. */
import { area, type Box, boxAround, turn, yAt } from '../picture/geometry';
import { createRaster, type Page } from '../picture/raster';
import type { Pool } from '../workers/pool';
import { inWholeBlocks, planBands } from './bands';
import { fullContrast, isWordy, type Print, usualHeight } from './strip';
import { setUpright } from './upright';

/** How hard to look. */
export interface Effort {
  /** The size at which the whole page is first seen. */
  surveyPixels: number;
  /** The height, in pixels, at which the detector is then shown the print. */
  printHeight: number;
  /** Marks with less than this share of the print's contrast are hidden from it. */
  faintest: number;
}

export const QUICK: Effort = { surveyPixels: 200_000, printHeight: 12, faintest: 0.15 };
export const THOROUGH: Effort = { surveyPixels: 1_200_000, printHeight: 17, faintest: 0.05 };

const MOST_PIXELS = 5_000_000;
const LONGEST_SIDE = 24_000;
const MOST_ENLARGEMENT = 3;
const MOST_CLOSE_LOOKS = 3;
const ENOUGH_WORDS = 6;
/** The paper shown around the print that is known, in heights. */
const [SIDE_MARGIN, END_MARGIN] = [5, 10];

async function detect(pool: Pool, page: Page, box: Box, wanted: number, faintest: number) {
  const [across, down] = [box.right - box.left, box.bottom - box.top];
  const step = Math.max(
    wanted,
    1 / MOST_ENLARGEMENT,
    Math.sqrt(area(box) / MOST_PIXELS),
    Math.max(across, down) / LONGEST_SIDE,
  );
  const raster = createRaster(inWholeBlocks(across / step), inWholeBlocks(down / step));
  const map = { ...raster, left: box.left, top: box.top, step, faintest };
  const bands = planBands(map.width, map.height);
  await Promise.all(bands.map((band) => pool.run('detectBand', page, map, band)));
  return pool.run('traceStrips', page, map);
}

function wholeOf({ levels: [{ width, height }], angle }: Page): Box {
  const corners = [0, width].flatMap((x) => [0, height].map((y) => ({ x, y })));
  return boxAround(corners.map((corner) => turn(corner, -angle)));
}

function survey(pool: Pool, page: Page, { surveyPixels }: Effort): Promise<Print> {
  const whole = wholeOf(page);
  return detect(pool, page, whole, Math.max(1, Math.sqrt(area(whole) / surveyPixels)), 0);
}

function surroundings({ page, strips }: Print, height: number): Box {
  const whole = wholeOf(page);
  const box = boxAround(
    strips.flatMap(({ spine, left, right }) => [left, right].map((x) => ({ x, y: yAt(spine, x) }))),
  );
  return {
    left: Math.max(whole.left, box.left - SIDE_MARGIN * height),
    right: Math.min(whole.right, box.right + SIDE_MARGIN * height),
    top: Math.max(whole.top, box.top - END_MARGIN * height),
    bottom: Math.min(whole.bottom, box.bottom + END_MARGIN * height),
  };
}

/** Looks again, as long as the print turns out smaller or more widespread than it had seemed. */
async function lookCloser(pool: Pool, known: Print, effort: Effort, looks: number): Promise<Print> {
  const height = usualHeight(known.strips);
  const box = surroundings(known, height);
  const faintest = effort.faintest * fullContrast(known.strips);
  const found = await detect(pool, known.page, box, height / effort.printHeight, faintest);
  if (found.strips.length === 0) return known;
  const isSmaller = usualHeight(found.strips) < 0.78 * height;
  const isWider = area(surroundings(found, height)) > 1.12 * area(box);
  return (isSmaller || isWider) && looks > 1 ? lookCloser(pool, found, effort, looks - 1) : found;
}

const countWords = ({ strips }: Print) => strips.filter(isWordy).length;

/** Turns a page upright and gives its strips of print, from the top down. */
export async function locatePrint(pool: Pool, page: Page, effort: Effort): Promise<Print> {
  let rough = await survey(pool, page, effort);
  if (countWords(rough) < ENOUGH_WORDS && effort !== THOROUGH)
    rough = await survey(pool, page, THOROUGH);
  if (countWords(rough) === 0) return { page, strips: [] };

  const print = await lookCloser(pool, await setUpright(pool, rough), effort, MOST_CLOSE_LOOKS);
  return { ...print, strips: await pool.run('tidyStrips', print) };
}
