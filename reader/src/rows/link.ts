/**
 * Decides which phrases share a row. The slope of the print says roughly where a row goes, but in
 * the blank between a name and its amount a curl can move it by half a row or more. That error
 * changes slowly down the paper, so all links are chosen together, by a beam search for the set
 * whose errors are small and alike and which leaves few phrases without a neighbour.
 */
import { bisector, groups, mean, sort } from 'd3-array';

import { yAt } from '../picture/geometry';
import { centreOf, hasFigure, lengthOf, type Phrase, usualHeight } from '../text/strip';
import { type Follow, followRows } from './flatten';

/** A possible step along a row. Lengths here and below are in heights of the print. */
interface Link {
  from: Phrase;
  to: Phrase;
  /** The ends of the blank that it crosses. */
  start: number;
  end: number;
  y: number;
  /** How far below the expected course of the row `to` lies. */
  miss: number;
  /** The error in placing its two phrases. */
  noise: number;
}

/** The links chosen so far, the latest first. */
interface Trail {
  link: Link;
  earlier?: Trail;
}

interface Plan {
  cost: number;
  trail?: Trail;
  /** Other trails that led to the same place at nearly the same cost. */
  rivals: (Trail | undefined)[];
}

export interface Line {
  phrases: Phrase[];
  y: number;
  doubtful: boolean;
}

const BEAM = 16;
const WIDEST_MISS = 2.2;
const FURTHEST_LEVEL = 5;
/** How many of the latest links bear on the next, and how many make two plans the same. */
const [MEMORY, IDENTITY] = [10, 4];
/** Costs are in nats. An amount is less likely than other print to have nothing on its left. */
const [ALONE, FIGURE_ALONE, CLOSE_CALL] = [3.5, 5.5, 1.5];
const NOISE = 0.12;
/** The error in following a row across a blank of length 1, and how far down it stays alike. */
const [DRIFT, DRIFT_REACH] = [0.04, 40];

function linkBetween(from: Phrase, to: Phrase, follow: Follow, unit: number): Link[] {
  const inset = (phrase: Phrase) => Math.min(phrase.height, lengthOf(phrase) / 2);
  const [fromX, toX] = [from.right - inset(from), to.left + inset(to)];
  if (fromX >= toX) return [];
  const y = yAt(to.spine, toX);
  const miss = (y - follow({ x: fromX, y: yAt(from.spine, fromX) }, toX)) / unit;
  if (Math.abs(miss) > WIDEST_MISS) return [];
  const size = Math.max(unit, from.height, to.height) + Math.abs(from.height - to.height);
  const [start, end] = [from.right / unit, Math.max(from.right, to.left) / unit];
  return [{ from, to, start, end, y: y / unit, miss, noise: (NOISE * size) / unit }];
}

/** How far the drifts across two blanks go together. */
function covariance(a: Link, b: Link): number {
  const shared = Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));
  const length = Math.sqrt((a.end - a.start) * (b.end - b.start));
  return DRIFT ** 2 * shared * length * Math.exp(-Math.abs(a.y - b.y) / DRIFT_REACH);
}

/** How surprising a link's miss is, given the earlier link that says most about it. */
function costOf(link: Link, earlier: Link[]): number {
  let [expected, explained] = [0, 0];
  for (const other of earlier) {
    const together = covariance(link, other);
    const gain = together / (covariance(other, other) + other.noise ** 2);
    if (gain * together > explained) [expected, explained] = [gain * other.miss, gain * together];
  }
  const variance = covariance(link, link) + link.noise ** 2 - explained;
  return ((link.miss - expected) ** 2 / variance + Math.log(variance / NOISE ** 2)) / 2;
}

function linksOn(trail: Trail | undefined, most = Infinity): Link[] {
  const links: Link[] = [];
  for (let at = trail; at && links.length < most; at = at.earlier) links.push(at.link);
  return links;
}

function branch(plan: Plan, links: Link[], costAlone: number): Plan[] {
  const earlier = linksOn(plan.trail, MEMORY);
  const linked = links
    .filter((link) => earlier.every(({ from }) => from !== link.from))
    .map((link) => ({
      cost: plan.cost + costOf(link, earlier),
      trail: { link, earlier: plan.trail },
      rivals: plan.rivals,
    }));
  return [...linked, { ...plan, cost: plan.cost + costAlone }];
}

/** Of plans that end alike, only the cheapest can win. */
function prune(plans: Plan[]): Plan[] {
  const ending = ({ trail }: Plan) =>
    linksOn(trail, IDENTITY).reduce(
      (hash, link) => hash * Math.E + link.start + link.y + link.miss,
      0,
    );
  return groups(
    plans.sort((a, b) => a.cost - b.cost),
    ending,
  )
    .slice(0, BEAM)
    .flatMap(([, [best, second]]) => {
      if (!best || !second || second.cost - best.cost > CLOSE_CALL) return best ?? [];
      return { ...best, rivals: [...best.rivals, second.trail] };
    });
}

/** Groups phrases into lines, each from left to right, in order down the page. */
export function linkLines(phrases: Phrase[]): Line[] {
  const [follow, unit] = [followRows(phrases), usualHeight(phrases)];
  const middle = mean(phrases, (phrase) => centreOf(phrase).x) ?? 0;
  const placed = sort(
    phrases.map((phrase) => ({ phrase, y: follow(centreOf(phrase), middle) })),
    ({ y }) => y,
  );
  const indexAt = (level: number) => bisector(({ y }: { y: number }) => y).left(placed, level);

  let plans: Plan[] = [{ cost: 0, rivals: [] }];
  for (const { phrase, y } of placed) {
    const links = placed
      .slice(indexAt(y - FURTHEST_LEVEL * unit), indexAt(y + FURTHEST_LEVEL * unit))
      .flatMap((near) => linkBetween(near.phrase, phrase, follow, unit));
    if (links.length === 0) continue;
    const costAlone = hasFigure(phrase) ? FIGURE_ALONE : ALONE;
    plans = prune(plans.flatMap((plan) => branch(plan, links, costAlone)));
  }

  const [best, ...others] = plans;
  const chosen = new Set(linksOn(best?.trail));
  const rivals = others.filter(({ cost }) => cost - (best?.cost ?? 0) < CLOSE_CALL);
  const disputed = new Set(
    [...(best?.rivals ?? []), ...rivals.map(({ trail }) => trail)]
      .flatMap((trail) => linksOn(trail))
      .filter((link) => !chosen.has(link) && hasFigure(link.to))
      .map(({ to }) => to),
  );
  const next = new Map([...chosen].map(({ from, to }) => [from, to]));
  const followers = new Set(next.values());
  const onwards = (phrase?: Phrase): Phrase[] =>
    phrase ? [phrase, ...onwards(next.get(phrase))] : [];
  return placed
    .filter(({ phrase }) => !followers.has(phrase))
    .map(({ phrase, y }) => ({ phrases: onwards(phrase), y }))
    .map((line) => ({ ...line, doubtful: line.phrases.some((phrase) => disputed.has(phrase)) }));
}
