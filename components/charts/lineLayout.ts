import { extent, leastIndex, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Spot } from './useChartTouch';

export interface Series<Datum> {
  key: string;
  color: string;
  /** Tells apart lines of one colour. */
  dash?: number[];
  /** From left to right. One with a datum gets a dot, and can be touched. */
  points: (Spot & { datum?: Datum })[];
}

export interface Tick {
  at: number;
  label: string;
}

export interface LineData<Datum> {
  series: readonly Series<Datum>[];
  xDomain: [number, number];
  /** The places worth naming. As many are named as there is room for. */
  xTicks: readonly Tick[];
  /** Values are whole numbers, and so are the ticks that this is given. */
  formatY: (value: number) => string;
  /** For amounts: the axis takes in zero, and the line is shaded down to it. */
  fromZero?: boolean;
  /** A value to rule a dashed line at, such as the average. */
  guide?: number;
}

export const CHART_HEIGHT = 188;
export const TICK_FONT_SIZE = 11;

const LETTER_WIDTH = 0.6 * TICK_FONT_SIZE;
const MARGIN = { top: 10, left: 14, right: 13, bottom: 28 };
const LABEL_GAP = 10;
const GRID_BANDS = 4;
/** Room above and below lines that are not drawn from zero, as a share of the highest value. */
const HEADROOM = 0.04;
/** Among several lines a touch goes more by its place in time than by its height. */
const HEIGHT_WEIGHT = 0.6;

const widthOf = (ticks: readonly Tick[]) =>
  (max(ticks, ({ label }) => label.length) ?? 0) * LETTER_WIDTH;

function valueDomain({ series, fromZero }: LineData<unknown>): [number, number] {
  const [low = 0, high = 0] = extent(series.flatMap(({ points }) => points.map(({ y }) => y)));
  if (fromZero) return [Math.min(0, low), Math.max(1, high)];
  const room = Math.max(1, high * HEADROOM);
  return [Math.max(0, low - room), high + room];
}

/** Keeps labels inside the chart, and drops those that would run into the one before. */
function spaced(ticks: readonly Tick[], width: number): Tick[] {
  const half = widthOf(ticks) / 2;
  const kept: Tick[] = [];
  for (const { at, label } of ticks) {
    const inside = Math.min(Math.max(at, half), width - half);
    const before = kept.at(-1);
    if (!before || inside - before.at >= 2 * half + LABEL_GAP) kept.push({ at: inside, label });
  }
  return kept;
}

/** Where everything in a line chart of this width stands, in points from its top left. */
export function layOutLines<Datum>(data: LineData<Datum>, width: number) {
  const bottom = CHART_HEIGHT - MARGIN.bottom;
  const y = scaleLinear(valueDomain(data), [bottom, MARGIN.top]).nice(GRID_BANDS);
  const values = y.ticks(GRID_BANDS).filter(Number.isInteger);
  const yTicks = values.map((value) => ({ at: y(value), label: data.formatY(value) }));
  const axisWidth = widthOf(yTicks);
  const x = scaleLinear(data.xDomain, [axisWidth + MARGIN.left, width - MARGIN.right]);

  const lines = data.series.map((series) => ({
    ...series,
    points: series.points.map((point) => ({ ...point, x: x(point.x), y: y(point.y) })),
  }));
  const marks = lines.flatMap((line) =>
    line.points.flatMap(({ datum, ...spot }) =>
      datum === undefined ? [] : { ...spot, datum, line },
    ),
  );
  const heightWeight = lines.length > 1 ? HEIGHT_WEIGHT : 0;
  const markAt = (spot: Spot) =>
    leastIndex(marks, (mark) => Math.hypot(mark.x - spot.x, (mark.y - spot.y) * heightWeight)) ??
    -1;

  const xTicks = spaced(
    data.xTicks.map((tick) => ({ ...tick, at: x(tick.at) })),
    width,
  );
  const guide = data.guide === undefined ? undefined : y(data.guide);
  const levels = { top: MARGIN.top, bottom, zero: y(0), guide };
  return { lines, marks, markAt, xTicks, yTicks, axisWidth, ...levels };
}

export type LineLayout<Datum> = ReturnType<typeof layOutLines<Datum>>;
