/**
 * Decides which strips share a row. The slope of the print says roughly where a row goes, but in
 * the blank between a name and its amount a curl can move it by half a row or more. That error
 * changes slowly down the paper, so all links are chosen together, by a beam search for the set
 * whose errors are small and alike and which leaves few strips alone.
 */
import { least, mean, sort } from 'd3-array';

import { yAt } from '../picture/geometry';
import { centreOf, type Strip, usualHeight } from '../text/strip';
import { type Follow, followRows } from './flatten';

/** A possible step along a row. Lengths are in heights of the print. */
interface Link<S> {
  from: S;
  to: S;
  gap: number;
  /** How far below the expected course of the row `to` lies. */
  miss: number;
  y: number;
}

interface Choice<S> {
  link: Link<S>;
  earlier: Choice<S> | undefined;
}

interface Plan<S> {
  cost: number;
  last: Choice<S> | undefined;
}

const BEAM = 24;
const WIDEST_MISS = 1.8;
const LOOK_BACK = 12;
const ALONE_COST = 4;
/** The error in placing a strip, and that in following a row across a blank of one height. */
const NOISE = 0.13;
const DRIFT = 0.035;
/** The drift across a blank is much the same for this many heights down the paper. */
const DRIFT_REACH = 25;

function linksTo<S extends Strip>(to: S, strips: S[], follow: Follow, unit: number): Link<S>[] {
  const inset = (strip: Strip) => Math.min(strip.height, (strip.right - strip.left) / 2);
  const x = to.left + inset(to);
  const y = yAt(to.spine, x);
  return strips.flatMap((from) => {
    const gap = (to.left - from.right) / unit;
    const endX = from.right - inset(from);
    if (gap < -1 || endX >= x) return [];
    const end = { x: endX, y: yAt(from.spine, endX) };
    if (Math.abs(end.y - y) / unit > 3 + gap / 3) return [];
    const miss = (y - follow(end, x)) / unit;
    return Math.abs(miss) > WIDEST_MISS
      ? []
      : [{ from, to, gap: Math.max(gap, 0), miss, y: y / unit }];
  });
}

function costOf<S extends Strip>(link: Link<S>, last: Choice<S> | undefined, unit: number): number {
  const drift = DRIFT * link.gap;
  const sizes = [link.from.height / unit, link.to.height / unit] as const;
  const noise = NOISE * Math.max(1, ...sizes) + 0.15 * Math.abs(sizes[0] - sizes[1]);
  let [expected, explained] = [0, 0];
  for (let choice = last, back = 0; choice && back < LOOK_BACK; choice = choice.earlier, back++) {
    const other = choice.link;
    if (other.from === link.from) return Infinity;
    const shared =
      (Math.min(link.to.left, other.to.left) - Math.max(link.from.right, other.from.right)) / unit;
    if (shared <= 0) continue;
    const covariance =
      DRIFT ** 2 *
      shared *
      Math.sqrt(link.gap * other.gap) *
      Math.exp(-Math.abs(link.y - other.y) / DRIFT_REACH);
    const gain = covariance / ((DRIFT * other.gap) ** 2 + NOISE ** 2);
    if (gain * covariance > explained)
      [expected, explained] = [gain * other.miss, gain * covariance];
  }
  const variance = drift ** 2 + noise ** 2 - explained;
  return (link.miss - expected) ** 2 / variance / 2 + Math.log(variance / NOISE ** 2) / 2;
}

/** Groups strips into rows, each from left to right, in order down the page. */
export function linkRows<S extends Strip>(strips: S[]): { strips: S[]; y: number }[] {
  const follow = followRows(strips);
  const unit = usualHeight(strips);
  const middle = mean(strips, (strip) => centreOf(strip).x) ?? 0;
  const levelOf = (strip: Strip) => follow(centreOf(strip), middle);
  let plans: Plan<S>[] = [{ cost: 0, last: undefined }];
  for (const strip of sort(strips, levelOf)) {
    const links = linksTo(strip, strips, follow, unit);
    const grown = plans.flatMap(({ cost, last }) => [
      { cost: cost + ALONE_COST, last },
      ...links.map((link) => ({
        cost: cost + costOf(link, last, unit),
        last: { link, earlier: last },
      })),
    ]);
    plans = sort(
      grown.filter(({ cost }) => cost < Infinity),
      ({ cost }) => cost,
    ).slice(0, BEAM);
  }
  const next = new Map<S, S>();
  for (let choice = least(plans, ({ cost }) => cost)?.last; choice; choice = choice.earlier)
    next.set(choice.link.from, choice.link.to);
  const followers = new Set(next.values());
  const rows = strips
    .filter((strip) => !followers.has(strip))
    .map((first) => {
      const row = [];
      for (let strip: S | undefined = first; strip; strip = next.get(strip)) row.push(strip);
      return { strips: row, y: levelOf(first) };
    });
  return sort(rows, ({ y }) => y);
}
