import { extent } from 'd3-array';

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const QUARTER_TURN = Math.PI / 2;

export const clamp = (value: number, least: number, most: number): number =>
  value < least ? least : value > most ? most : value;

/** The value between two neighbouring samples, at a position whose fraction says how far along. */
export const blend = (from = 0, to = 0, position: number): number =>
  from + (to - from) * (position - (position | 0));

/** Turns a point clockwise about the origin. */
export function turn({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function boxAround(points: Point[]): Box {
  const [left = 0, right = 0] = extent(points, ({ x }) => x);
  const [top = 0, bottom = 0] = extent(points, ({ y }) => y);
  return { left, top, right, bottom };
}

export const area = (box: Box): number => (box.right - box.left) * (box.bottom - box.top);

export const slopeBetween = (a: Point, b: Point): number => (b.y - a.y) / (b.x - a.x || 1);

/** The y of a left-to-right path at this x. Beyond its ends, the path runs straight on. */
export function yAt(path: Point[], x: number): number {
  let next = 1;
  while (next < path.length - 1 && (path[next]?.x ?? x) < x) next++;
  const from = path[next - 1];
  const to = path[next];
  return from && to ? from.y + (x - from.x) * slopeBetween(from, to) : (from?.y ?? 0);
}
