/** Turns the detector's map into strips. It marks only the core of each line of print. */
import { extent, greatest, groups, mean, pairs, sort, sum } from 'd3-array';

import { type Point, slopeBetween, turn } from '../picture/geometry';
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

/** Each connected group of marked pixels, as places on the page. */
function findCores({ pixels, width, left, top, step }: PrintMap): Point[][] {
  const unseen = Uint8Array.from(pixels);
  const cores: Point[][] = [];
  for (let seed = 0; seed < unseen.length; seed++) {
    if ((unseen[seed] ?? 0) < SURE) continue;
    const members: number[] = [];
    const visit = (at: number) => {
      if ((unseen[at] ?? 0) < ON) return;
      unseen[at] = 0;
      members.push(at);
    };
    visit(seed);
    for (const at of members) {
      if (at % width > 0) visit(at - 1);
      if (at % width < width - 1) visit(at + 1);
      visit(at - width);
      visit(at + width);
    }
    if (members.length < LEAST_PIXELS) continue;
    cores.push(
      members.map((at) => ({
        x: left + ((at % width) + 0.5) * step,
        y: top + (Math.floor(at / width) + 0.5) * step,
      })),
    );
  }
  return cores;
}

const centroid = (points: Point[]): Point => ({
  x: mean(points, ({ x }) => x) ?? 0,
  y: mean(points, ({ y }) => y) ?? 0,
});

/** The direction of a core's long axis, and how many times longer than thick it is. */
function axisOf(core: Point[]): { angle: number; elongation: number } {
  const centre = centroid(core);
  const xx = sum(core, ({ x }) => (x - centre.x) ** 2);
  const yy = sum(core, ({ y }) => (y - centre.y) ** 2);
  const xy = sum(core, ({ x, y }) => (x - centre.x) * (y - centre.y));
  const spread = Math.hypot(xx - yy, 2 * xy);
  return {
    angle: Math.atan2(2 * xy, xx - yy) / 2,
    elongation: Math.sqrt((xx + yy + spread) / Math.max(xx + yy - spread, Number.EPSILON)),
  };
}

const LONGEST_VOTE = 20;
const ALIKE_ANGLE = 0.2;

/** The direction in which most of the print runs, within a quarter turn of level. */
function commonTilt(cores: Point[][]): number {
  const votes = cores
    .map(axisOf)
    .map(({ angle, elongation }) => ({ angle, weight: Math.min(elongation, LONGEST_VOTE) - 1 }));
  const parties = votes.map(({ angle }) =>
    votes.filter((vote) => Math.abs(Math.sin(vote.angle - angle)) < ALIKE_ANGLE),
  );
  const party = greatest(parties, (members) => sum(members, ({ weight }) => weight)) ?? [];
  // Doubling the angles makes opposite directions agree.
  const x = sum(party, ({ angle, weight }) => weight * Math.cos(2 * angle));
  const y = sum(party, ({ angle, weight }) => weight * Math.sin(2 * angle));
  return Math.atan2(y, x) / 2;
}

const STEEPEST = 0.7;
/** A core shorter than this, in heights, shows no direction of its own. */
const SHORTEST_SLOPED = 1.5;

function toStrip(core: Point[], step: number): Strip {
  const [first = 0, last = 0] = extent(core, ({ x }) => x);
  const length = last - first + step;
  const thickness = (core.length * step ** 2) / length;
  const height = thickness * HEIGHT_PER_CORE;
  const pieces =
    length < SHORTEST_SLOPED * height
      ? 1
      : Math.max(2, Math.round(length / height / SPINE_SPACING));
  const spine = groups(core, ({ x }) => Math.floor(((x - first + step / 2) / length) * pieces)).map(
    ([, piece]) => centroid(piece),
  );
  const margin = (height - thickness + step) / 2;
  return {
    spine: sort(spine, ({ x }) => x),
    left: first - margin,
    right: last + margin,
    height,
    contrast: 1,
  };
}

/** Levels the page by the print on a map of it, and gives the strips as they then lie. */
export function traceStrips(tilted: Page, map: PrintMap): Print {
  const cores = findCores(map);
  const tilt = commonTilt(cores);
  const page = { ...tilted, angle: tilted.angle + tilt };
  const strips = cores
    .map((core) => core.map((point) => turn(point, -tilt)))
    .map((core) => toStrip(core, map.step))
    .filter(({ spine }) => pairs(spine, slopeBetween).every((slope) => Math.abs(slope) < STEEPEST))
    .map((strip) => fitToInk(page, strip));
  return { page, strips };
}
