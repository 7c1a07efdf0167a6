import { likeness, wordsOf } from '../parse/phrases';
import { leastConfidence, meanConfidence, printOf, SURE, type RereadRow } from '../parse/print';

/** A row, ready to be compared with the rows of another photo. */
export interface Strip {
  row: RereadRow;
  letters: string;
  confidence: number;
  /** Every character was read with confidence. */
  clear: boolean;
}

/** The rows that two photos both show. */
export interface Overlap {
  /** Positions in the upper and in the lower photo, from the top. */
  pairs: [upper: number, lower: number][];
  score: number;
}

const SAME_ROW = 0.7;
const ALIKE_WORTH = 0.4;
const SHORTEST_ROW = 4;
/** What it costs that a legible row inside the overlap shows in only one photo. */
const UNMATCHED_COST = 0.7;
/** The row at a photo's edge may be cut through, and then matches nothing. */
const CUT_ROW_COST = 0.2;
/** No photo can show more rows legibly. */
const LONGEST_OVERLAP = 200;
const LEAST_SCORE = 0.5;
const MOST_OVERLAPS = 10;

export function stripOf(row: RereadRow): Strip {
  const print = printOf(row);
  return {
    row,
    letters: wordsOf(print.text).letters,
    confidence: meanConfidence(print),
    clear: leastConfidence(print) >= SURE,
  };
}

/** 1 for the same print. Rows that are only alike may be two products, and so prove little. */
function sameness(first: Strip, second: Strip): number {
  const [a, b] = [first.letters, second.letters];
  const [shorter, longer] = [Math.min(a.length, b.length), Math.max(a.length, b.length)];
  if (shorter < SHORTEST_ROW || shorter < SAME_ROW * longer) return -Infinity;
  if (a === b) return 1;
  if (likeness(a, b) < SAME_ROW) return -Infinity;
  return first.clear && second.clear
    ? -ALIKE_WORTH
    : ALIKE_WORTH * Number(a.slice(-3) === b.slice(-3));
}

const unmatchedCost = ({ letters, confidence }: Strip, atEdge: boolean) =>
  letters.length < SHORTEST_ROW ? 0 : (atEdge ? CUT_ROW_COST : UNMATCHED_COST) * confidence ** 4;

interface Trail {
  score: number;
  last?: { pair: [number, number]; before: Trail };
}

const less = (trail: Trail, cost: number): Trail => ({ ...trail, score: trail.score - cost });

function pairsOf(trail: Trail): Overlap['pairs'] {
  const pairs: Overlap['pairs'] = [];
  for (let step = trail.last; step; step = step.before.last) pairs.unshift(step.pair);
  return pairs;
}

/**
 * The ways in which the foot of one photo can be the head of another, best first. There are
 * several where the seam falls among repeats of one product.
 */
export function overlapsOf(upper: readonly Strip[], whole: readonly Strip[]): Overlap[] {
  const lower = whole.slice(0, LONGEST_OVERLAP);
  const start: Trail = { score: 0 };
  let skipped = start;
  // The best alignment of the upper rows so far with the lower rows up to each one.
  let trails = lower.map((strip, at) => (skipped = less(skipped, unmatchedCost(strip, at === 0))));
  const contained: Trail[] = [];

  upper.forEach((above, row) => {
    if (row < upper.length - LONGEST_OVERLAP) return;
    const previous = trails;
    let left = start;
    trails = lower.map((below, at) => {
      const before = previous[at - 1] ?? start;
      const score = before.score + sameness(above, below);
      const skipAbove = less(previous[at] ?? start, unmatchedCost(above, row === upper.length - 1));
      const skipBelow = less(left, unmatchedCost(below, at === 0));
      const skip = skipAbove.score >= skipBelow.score ? skipAbove : skipBelow;
      return (left = score >= skip.score ? { score, last: { pair: [row, at], before } } : skip);
    });
    contained.push(left);
  });

  const seen = new Set<number>();
  const shiftOf = ({ last }: Trail) => (last ? last.pair[0] - last.pair[1] : 0);
  return [...trails, ...contained]
    .filter(({ score }) => score >= LEAST_SCORE)
    .sort((a, b) => b.score - a.score)
    .filter((trail) => !seen.has(shiftOf(trail)) && seen.add(shiftOf(trail)))
    .slice(0, MOST_OVERLAPS)
    .map((trail) => ({ pairs: pairsOf(trail), score: trail.score }));
}

const legibility = (strips: readonly Strip[]) =>
  strips.reduce((sum, { letters, confidence }) => sum + letters.length * confidence ** 4, 0);

/** One row from two photos: the clearer, with the other as a second look at its figures. */
function merge(first: Strip, second: Strip, firstAtEdge: boolean, secondAtEdge: boolean): Strip {
  const firstWins =
    firstAtEdge === secondAtEdge ? first.confidence >= second.confidence : secondAtEdge;
  const [kept, other] = firstWins ? [first, second] : [second, first];
  return { ...kept, row: { ...kept.row, others: [...(kept.row.others ?? []), other.row] } };
}

/** Joins two photos, taking each row that both show from the one that shows it better. */
export function splice(
  upper: readonly Strip[],
  lower: readonly Strip[],
  { pairs }: Overlap,
): Strip[] {
  if (pairs.length === 0) return [...upper, ...lower];
  const joined: Strip[] = [];
  let [above, below] = [0, 0];
  const takeUnmatched = (upperEnd: number, lowerEnd: number) => {
    const [first, second] = [upper.slice(above, upperEnd), lower.slice(below, lowerEnd)];
    joined.push(...(legibility(first) >= legibility(second) ? first : second));
  };
  for (const [row, at] of pairs) {
    takeUnmatched(row, at);
    const [first, second] = [upper[row], lower[at]];
    if (first && second) joined.push(merge(first, second, row === upper.length - 1, at === 0));
    [above, below] = [row + 1, at + 1];
  }
  takeUnmatched(upper.length, lower.length);
  return joined;
}
