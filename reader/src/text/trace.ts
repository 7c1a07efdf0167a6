/** Turns the detector's map into strips. It marks only the core of each line of print. */
import { greatest, pairs, sum } from 'd3-array';

import { slopeBetween, turn } from '../picture/geometry';
import type { Page } from '../picture/raster';
import type { PrintMap } from './detect';
import { fitToInk } from './fit';
import type { Print, Strip } from './strip';

const ON = 0.3 * 255;
const SURE = 0.5 * 255;
const LEAST_PIXELS = 8;
/** Print is this many times as high as its core. */
const HEIGHT_PER_CORE = 1.7;
/** A spine has a point for about this many heights of its length. */
const SPINE_SPACING = 2.5;

/** A connected group of marked pixels, by their indices in the map. A map can have a million. */
type Core = Int32Array;

function findCores({ pixels, width }: PrintMap): Core[] {
  const unseen = pixels.slice();
  const cores: Core[] = [];
  const members: number[] = [];
  const visit = (at: number) => {
    if (at < 0 || at >= unseen.length || (unseen[at] ?? 0) < ON) return;
    unseen[at] = 0;
    members.push(at);
  };
  for (let seed = 0; seed < unseen.length; seed++) {
    if ((unseen[seed] ?? 0) < SURE) continue;
    members.length = 0;
    visit(seed);
    for (const at of members) {
      if (at % width > 0) visit(at - 1);
      if (at % width < width - 1) visit(at + 1);
      visit(at - width);
      visit(at + width);
    }
    if (members.length >= LEAST_PIXELS) cores.push(new Int32Array(members));
  }
  return cores;
}

/** The direction of a core's long axis, and how many times longer than thick it is. */
function axisOf(core: Core, width: number): { angle: number; elongation: number } {
  let [sumX, sumY, xx, yy, xy] = [0, 0, 0, 0, 0];
  for (const at of core) {
    const x = at % width;
    const y = (at - x) / width;
    sumX += x;
    sumY += y;
    xx += x * x;
    yy += y * y;
    xy += x * y;
  }
  xx -= (sumX * sumX) / core.length;
  yy -= (sumY * sumY) / core.length;
  xy -= (sumX * sumY) / core.length;
  const spread = Math.hypot(xx - yy, 2 * xy);
  return {
    angle: Math.atan2(2 * xy, xx - yy) / 2,
    elongation: Math.sqrt((xx + yy + spread) / Math.max(xx + yy - spread, Number.EPSILON)),
  };
}

const LONGEST_VOTE = 20;
const ALIKE_ANGLE = 0.2;

/** The direction in which most of the print runs, within a quarter turn of level. */
function commonTilt(cores: Core[], map: PrintMap): number {
  const votes = cores
    .map((core) => axisOf(core, map.width))
    .map(({ angle, elongation }) => ({ angle, weight: Math.min(elongation, LONGEST_VOTE) - 1 }));
  const partyOf = (angle: number) =>
    votes.filter((vote) => Math.abs(Math.sin(vote.angle - angle)) < ALIKE_ANGLE);
  const leader = greatest(votes, ({ angle }) => sum(partyOf(angle), ({ weight }) => weight));
  const party = partyOf(leader?.angle ?? 0);
  // Doubling the angles makes opposite directions agree.
  const x = sum(party, ({ angle, weight }) => weight * Math.cos(2 * angle));
  const y = sum(party, ({ angle, weight }) => weight * Math.sin(2 * angle));
  return Math.atan2(y, x) / 2;
}

const STEEPEST = 0.7;
/** A core shorter than this, in heights, shows no direction of its own. */
const SHORTEST_SLOPED = 1.5;

function toStrip(core: Core, { width, left, top, step }: PrintMap, tilt: number): Strip {
  const onPage = (column: number, row: number) =>
    turn({ x: left + (column + 0.5) * step, y: top + (row + 0.5) * step }, -tilt);
  const [origin, cos, sin] = [onPage(0, 0).x, Math.cos(tilt), Math.sin(tilt)];
  const xOf = (at: number) => origin + step * ((at % width) * cos + Math.floor(at / width) * sin);
  let [first, last] = [Infinity, -Infinity];
  for (const at of core) {
    const x = xOf(at);
    if (x < first) first = x;
    if (x > last) last = x;
  }
  const length = last - first + step;
  const thickness = (core.length * step ** 2) / length;
  const height = thickness * HEIGHT_PER_CORE;
  const count =
    length < SHORTEST_SLOPED * height
      ? 1
      : Math.max(2, Math.round(length / height / SPINE_SPACING));
  const pieces = Array.from({ length: count }, () => ({ columns: 0, rows: 0, size: 0 }));
  for (const at of core) {
    const piece = pieces[Math.floor(((xOf(at) - first + step / 2) / length) * count)];
    if (!piece) continue;
    piece.columns += at % width;
    piece.rows += Math.floor(at / width);
    piece.size++;
  }
  const margin = (height - thickness + step) / 2;
  return {
    spine: pieces.flatMap(({ columns, rows, size }) =>
      size > 0 ? onPage(columns / size, rows / size) : [],
    ),
    left: first - margin,
    right: last + margin,
    height,
    contrast: 1,
  };
}

/** Levels the page by the print on a map of it, and gives the strips as they then lie. */
export function traceStrips(tilted: Page, map: PrintMap): Print {
  const cores = findCores(map);
  const tilt = commonTilt(cores, map);
  const page = { ...tilted, angle: tilted.angle + tilt };
  const strips = cores
    .map((core) => toStrip(core, map, tilt))
    .filter(({ spine }) => pairs(spine, slopeBetween).every((slope) => Math.abs(slope) < STEEPEST))
    .map((strip) => fitToInk(page, strip));
  return { page, strips };
}
