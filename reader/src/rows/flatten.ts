/** Learns from the slope of the print how the paper is tilted, curled and creased. */
import { extent, pairs } from 'd3-array';

import { blend, clamp, type Point, slopeBetween } from '../picture/geometry';
import { type Strip, usualHeight } from '../text/strip';

/** In heights: how far the slope of a piece of print speaks for the paper, and the grid's mesh. */
const [REACH, FINEST_MESH] = [3, 2];
const MOST_COLUMNS = 24;

interface Sample extends Point {
  slope: number;
  weight: number;
}

const samplesOf = (strip: Strip): Sample[] =>
  pairs(strip.spine, (a, b) => ({
    x: (a.x + b.x) / 2,
    y: (a.y + b.y) / 2,
    slope: slopeBetween(a, b),
    weight: ((b.x - a.x) / strip.height) ** 2,
  }));

/** Near print decides the slope. Far print keeps a little say, for the blanks that have none near. */
function averageSlope(samples: Sample[], x: number, y: number, reach: number): number {
  let [total, weights] = [0, Number.MIN_VALUE];
  for (const sample of samples) {
    const distance = 1 + ((sample.x - x) ** 2 + (sample.y - y) ** 2) / reach ** 2;
    const weight = sample.weight / (distance * distance * distance);
    total += weight * sample.slope;
    weights += weight;
  }
  return total / weights;
}

/** Works a costly function out only at the nodes of a grid, each once, and blends between them. */
function onGrid(mesh: number, valueAt: (x: number, y: number) => number) {
  const known = new Map<number, number>();
  function node(column: number, row: number): number {
    const key = row * 2 ** 16 + column;
    const value = known.get(key) ?? valueAt(column * mesh, row * mesh);
    known.set(key, value);
    return value;
  }

  return (x: number, y: number): number => {
    const [column, row] = [Math.floor(x / mesh), Math.floor(y / mesh)];
    const along = (at: number) => blend(node(column, at), node(column + 1, at), x / mesh - column);
    return blend(along(row), along(row + 1), y / mesh - row);
  };
}

/** Follows a row from a point on it to another x, and gives its y there. */
export type Follow = (from: Point, x: number) => number;

export function followRows(strips: Strip[]): Follow {
  const [samples, height] = [strips.flatMap(samplesOf), usualHeight(strips)];
  if (samples.length === 0) return ({ y }) => y;
  const [left = 0, right = 0] = extent(samples, ({ x }) => x);
  const mesh = Math.max(FINEST_MESH * height, (right - left) / MOST_COLUMNS);
  const slopeAt = onGrid(mesh, (x, y) => averageSlope(samples, x, y, REACH * height));

  return (from, x) => {
    const steps = clamp(Math.ceil(Math.abs(x - from.x) / mesh), 1, MOST_COLUMNS);
    const stride = (x - from.x) / steps;
    let { y } = from;
    for (let step = 0.5; step < steps; step++) y += stride * slopeAt(from.x + step * stride, y);
    return y;
  };
}
