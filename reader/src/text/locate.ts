/** Finds the print on a page: a quick look at all of it, then a closer one where the print is. */
import { area, type Box, boxAround, QUARTER_TURN, turn, yAt } from '../picture/geometry';
import { type Page, SPARE_PIXELS } from '../picture/raster';
import type { Pool } from '../workers/pool';
import { inWholeBlocks, planTiles } from './tiles';
import { fullContrast, isWordy, type Print, usualHeight } from './strip';
import { setUpright, type TestedPrint } from './upright';

/** How hard to look. */
export interface Effort {
  /** The sizes at which the whole page is seen, until legible print turns up. */
  surveyPixels: number[];
  /** The height, in pixels, at which the detector is then shown the print. */
  printHeight: number;
  /** Marks with less than this share of the print's contrast are hidden from it. */
  faintest: number;
}

export const QUICK: Effort = {
  surveyPixels: [200_000, 1_200_000, 4_000_000],
  printHeight: 12,
  faintest: 0.15,
};
export const THOROUGH: Effort = { surveyPixels: [1_500_000], printHeight: 17, faintest: 0.05 };

/** A map's sides are then rounded up, and it must still fit. */
const MOST_PIXELS = 0.8 * SPARE_PIXELS;
const LONGEST_SIDE = 24_000;
const MOST_ENLARGEMENT = 3;
const ENOUGH_WORDS = 6;
/** In heights: the paper shown around the known print at each look, and the least to find blank. */
const MARGINS = [5, 20, 100];
const CLEAR_MARGIN = 1.5;
const SMALLEST_SURPRISE = 0.78;

async function detect(pool: Pool, page: Page, box: Box, wanted: number, faintest: number) {
  const [across, down] = [box.right - box.left, box.bottom - box.top];
  const step = Math.max(
    wanted,
    1 / MOST_ENLARGEMENT,
    Math.sqrt(area(box) / MOST_PIXELS),
    Math.max(across, down) / LONGEST_SIDE,
  );
  const [width, height] = [inWholeBlocks(across / step), inWholeBlocks(down / step)];
  const pixels = page.spare.subarray(0, width * height);
  const map = { pixels, width, height, left: box.left, top: box.top, step, faintest };
  const tiles = planTiles(width, height);
  await Promise.all(tiles.map((tile) => pool.run('detectTile', page, map, tile)));
  return pool.run('traceStrips', page, map);
}

function wholeOf({ levels: [{ width, height }], angle }: Page): Box {
  const corners = [0, width].flatMap((x) => [0, height].map((y) => ({ x, y })));
  return boxAround(corners.map((corner) => turn(corner, -angle)));
}

const hasWords = ({ strips }: Print) => strips.filter(isWordy).length >= ENOUGH_WORDS;

/** A till's letters stand in columns, which on a sideways page can pass for illegible lines. */
async function glance(pool: Pool, page: Page, step: number): Promise<TestedPrint> {
  const see = async (frame: Page) =>
    setUpright(pool, await detect(pool, frame, wholeOf(frame), step, 0));
  const asItLies = await see(page);
  if (asItLies.isLegible || !hasWords(asItLies)) return asItLies;
  const turned = await see({ ...page, angle: page.angle + QUARTER_TURN });
  return turned.isLegible ? turned : asItLies;
}

/** Gives the rough places of the print, on a page turned upright. */
async function survey(pool: Pool, page: Page, { surveyPixels }: Effort): Promise<TestedPrint> {
  let print: TestedPrint = { page, strips: [], isLegible: false };
  for (const pixels of surveyPixels) {
    const step = Math.sqrt(area(wholeOf(page)) / pixels);
    print = await glance(pool, page, Math.max(step, 1));
    if (step < 1 || (print.isLegible && hasWords(print))) break;
  }
  return print;
}

/** The print, as it lies on `frame`, with a margin at each side and two above and below. */
function surroundings(frame: Page, { page, strips }: Print, margin: number): Box {
  const whole = wholeOf(frame);
  const box = boxAround(
    strips
      .flatMap(({ spine, left, right }) => [left, right].map((x) => ({ x, y: yAt(spine, x) })))
      .map((end) => turn(end, page.angle - frame.angle)),
  );
  return {
    left: Math.max(whole.left, box.left - margin),
    right: Math.min(whole.right, box.right + margin),
    top: Math.max(whole.top, box.top - 2 * margin),
    bottom: Math.min(whole.bottom, box.bottom + 2 * margin),
  };
}

const runAlike = (a: Print, b: Print) => Math.abs(a.page.angle - b.page.angle) < Math.PI / 4;

/** Looks again for as long as the print turns out sideways, smaller or more widespread. */
async function lookCloser(pool: Pool, rough: Print, effort: Effort): Promise<Print> {
  let known = rough;
  for (const margin of MARGINS) {
    const height = usualHeight(known.strips);
    const box = surroundings(known.page, known, margin * height);
    const faintest = effort.faintest * fullContrast(known.strips);
    const found = await detect(pool, known.page, box, height / effort.printHeight, faintest);
    const words = found.strips.filter(isWordy);
    if (words.length === 0) break;
    const reach = surroundings(known.page, { ...found, strips: words }, CLEAR_MARGIN * height);
    const overflow = Math.max(
      box.left - reach.left,
      box.top - reach.top,
      reach.right - box.right,
      reach.bottom - box.bottom,
    );
    const wasLevel = runAlike(known, found);
    known = found;
    if (wasLevel && overflow <= 0 && usualHeight(found.strips) > SMALLEST_SURPRISE * height) break;
  }
  return known;
}

/** Turns a page upright and gives its strips of print, from the top down. */
export async function locatePrint(pool: Pool, page: Page, effort: Effort): Promise<Print> {
  const rough = await survey(pool, page, effort);
  if (!rough.strips.some(isWordy)) return { page, strips: [] };
  const close = await lookCloser(pool, rough, effort);
  const isUpright = rough.isLegible && runAlike(close, rough);
  const print = isUpright ? close : await setUpright(pool, close);
  return { page: print.page, strips: await pool.run('tidyStrips', print) };
}
