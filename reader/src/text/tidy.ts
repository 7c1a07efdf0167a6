/** Mends the detector's strips: it breaks lines at random, and misses small marks at their ends. */
import { max, min, range, sort } from 'd3-array';

import { yAt } from '../picture/geometry';
import type { Page } from '../picture/raster';
import { shadesAt } from '../picture/tone';
import { cropStrip } from './crop';
import { centreOf, fullContrast, isWordy, type Print, type Strip, usualHeight } from './strip';

/** Print on the back of the paper shows through with up to this share of the full contrast. */
const SHOW_THROUGH = 0.2;
/** Shares of the usual height: a rule of dashes, and a word with no tall letters. */
const [RULE_HEIGHT, SHORT_LETTERS] = [0.42, 0.85];
/** Lengths in heights of the print. */
const [WIDEST_JOIN, WIDEST_STEP, END_REACH, WIDEST_BLANK] = [1.1, 0.35, 3, 1.5];
const MOST_UNLIKE = 1.45;

function continues(strip: Strip, next: Strip): boolean {
  const height = Math.max(strip.height, next.height);
  if (next.left - strip.right > WIDEST_JOIN * height) return false;
  const x = (Math.min(strip.right, next.right) + next.left) / 2;
  return (
    Math.abs(yAt(strip.spine, x) - yAt(next.spine, x)) < WIDEST_STEP * height &&
    height < MOST_UNLIKE * Math.min(strip.height, next.height) &&
    strip.inverse === next.inverse
  );
}

function join(parts: Strip[]): Strip {
  const lines = parts.filter(({ spine }) => spine.length > 1);
  const guides = lines.length > 0 ? lines : parts;
  return {
    spine: sort(
      guides.flatMap(({ spine }) => spine),
      ({ x }) => x,
    ),
    left: min(parts, ({ left }) => left) ?? 0,
    right: max(parts, ({ right }) => right) ?? 0,
    height: max(guides, ({ height }) => height) ?? 0,
    contrast: max(parts, ({ contrast }) => contrast) ?? 0,
    inverse: parts[0]?.inverse,
  };
}

function joinNeighbours(strips: Strip[]): Strip[] {
  const joined: Strip[] = [];
  for (const strip of sort(strips, ({ left }) => left)) {
    const index = joined.findIndex((earlier) => continues(earlier, strip));
    const earlier = joined[index];
    if (earlier) joined[index] = join([earlier, strip]);
    else joined.push(strip);
  }
  return joined;
}

const END_FRAMING = { span: 1.5, margin: 0, density: 12 };
const END_ROWS = 18;
const INK_SHARE = 0.45;

/** What each column of pixels shows, from one end of a strip outwards. */
function lookBeyond(page: Page, strip: Strip, end: number, limit: number) {
  const stretch = { ...strip, left: Math.min(end, limit), right: Math.max(end, limit) };
  const { pixels, width, step } = cropStrip(page, stretch, END_FRAMING, END_ROWS);
  const [paper = 0] = shadesAt(pixels, 0.85);
  const columns = range(width).map((column) => {
    const isInk = (row: number) =>
      (pixels[row * width + column] ?? 0) < paper * (1 - INK_SHARE * strip.contrast);
    if (isInk(1) && isInk(END_ROWS - 2)) return 'edge';
    return range(3, END_ROWS - 2).some(isInk) ? 'ink' : 'paper';
  });
  return { columns: limit < end ? columns.reverse() : columns, step };
}

/** Moves one end of a strip outwards over any whole marks: a minus sign, a comma, a quantity. */
function reachOut(page: Page, strip: Strip, end: number, limit: number): number {
  const { columns, step } = lookBeyond(page, strip, end, limit);
  let reached = 0;
  for (const [index, column] of columns.entries()) {
    if (column === 'edge') break;
    if (column === 'ink') continue;
    if (columns[index - 1] === 'ink') reached = index;
    if ((index - reached) * step > WIDEST_BLANK * strip.height) break;
  }
  return end + Math.sign(limit - end) * reached * step;
}

function extend(page: Page, strip: Strip, all: Strip[]): Strip {
  if (strip.inverse) return strip;
  const { left, right, height, spine } = strip;
  let [from, to] = [left - END_REACH * height, right + END_REACH * height];
  for (const other of all) {
    if (other === strip || other.right < from || other.left > to) continue;
    const isBefore = other.left < left;
    const x = isBefore ? other.right : other.left;
    if (Math.abs(yAt(other.spine, x) - yAt(spine, x)) > (height + other.height) / 2) continue;
    // Marks in a blank between two strips go to the nearer.
    if (isBefore) from = Math.max(from, (x + left) / 2);
    else to = Math.min(to, (x + right) / 2);
  }
  return {
    ...strip,
    left: from < left ? reachOut(page, strip, left, from) : left,
    right: to > right ? reachOut(page, strip, right, to) : right,
  };
}

/** The strips worth reading, whole, from the top of the page down. */
export function tidyStrips({ page, strips }: Print): Strip[] {
  const faintest = SHOW_THROUGH * fullContrast(strips);
  const inked = strips.filter(({ contrast }) => contrast > faintest);
  const usual = usualHeight(inked);
  const joined = joinNeighbours(
    inked
      .filter((strip) => !isWordy(strip) || strip.height > RULE_HEIGHT * usual)
      .map((strip) => ({ ...strip, height: Math.max(strip.height, SHORT_LETTERS * usual) })),
  );
  return sort(
    joined.map((strip) => extend(page, strip, joined)),
    (strip) => centreOf(strip).y,
  );
}
