/** Learns from the slope of the print how the paper is tilted, curled and creased. */
import { extent, pairs, range } from 'd3-array';

import { clamp, type Point, slopeBetween } from '../picture/geometry';
import { type Strip, usualHeight } from '../text/strip';

/** How far the slope of a piece of print speaks for the paper around it, in heights. */
const REACH_ACROSS = 3;
const REACH_DOWN = 3;
const TRACE_STEP = 2;
const MOST_STEPS = 24;

/** Follows a row from a point on it to another x, and gives its y there. */
export type Follow = (from: Point, x: number) => number;

export function followRows(strips: Strip[]): Follow {
  const height = usualHeight(strips);
  const samples = strips.flatMap((strip) =>
    pairs(strip.spine, (a, b) => ({
      x: (a.x + b.x) / 2,
      y: (a.y + b.y) / 2,
      slope: slopeBetween(a, b),
      weight: ((b.x - a.x) / strip.height) ** 2,
    })),
  );
  const [left = 0, right = 0] = extent(samples, ({ x }) => x);
  const cell = Math.max(TRACE_STEP * height, (right - left) / MOST_STEPS);
  const known = new Map<number, number>();

  function slopeAtNode(column: number, row: number): number {
    const key = row * 4096 + column;
    let slope = known.get(key);
    if (slope !== undefined) return slope;
    let [total, weights] = [0, Number.MIN_VALUE];
    for (const sample of samples) {
      const across = (sample.x - column * cell) / (REACH_ACROSS * height);
      const down = (sample.y - row * cell) / (REACH_DOWN * height);
      const nearness = 1 / (1 + across * across + down * down);
      const weight = sample.weight * nearness * nearness * nearness;
      total += weight * sample.slope;
      weights += weight;
    }
    slope = total / weights;
    known.set(key, slope);
    return slope;
  }

  function slopeAt(x: number, y: number): number {
    const [column, row] = [Math.floor(x / cell), Math.floor(y / cell)];
    const [across, down] = [x / cell - column, y / cell - row];
    const along = (at: number) =>
      slopeAtNode(column, at) * (1 - across) + slopeAtNode(column + 1, at) * across;
    return along(row) * (1 - down) + along(row + 1) * down;
  }

  return (from, x) => {
    const steps = clamp(Math.ceil(Math.abs(x - from.x) / cell), 1, MOST_STEPS);
    const stride = (x - from.x) / steps;
    return range(steps).reduce(
      (y, step) => y + stride * slopeAt(from.x + (step + 0.5) * stride, y),
      from.y,
    );
  };
}
