/** What each confirmed receipt, each day with a confirmation and each badge is worth. */
export const POINTS = { receipts: 10, days: 5, badges: 50 } as const;

export type PointSource = keyof typeof POINTS;

export const LEVELS = [1, 2, 3, 4, 5] as const;
export type Level = (typeof LEVELS)[number];

/** The points at which each level begins. */
export const LEVEL_POINTS: Record<Level, number> = { 1: 0, 2: 100, 3: 300, 4: 700, 5: 1500 };

export interface Rank {
  points: number;
  level: Level;
}

export function rankOf({ receipts, days, badges }: Record<PointSource, number>): Rank {
  const points = receipts * POINTS.receipts + days * POINTS.days + badges * POINTS.badges;
  const reached = LEVELS.filter((level) => LEVEL_POINTS[level] <= points);
  return { points, level: reached.at(-1) ?? 1 };
}

interface NextRank {
  level: Level;
  pointsToGo: number;
  /** How much of the way from the present level is done, from 0 to 1. */
  share: number;
}

/** Null at the top. */
export function nextRankOf({ points, level }: Rank): NextRank | null {
  const next = LEVELS.find((candidate) => candidate > level);
  if (!next) return null;
  const [from, to] = [LEVEL_POINTS[level], LEVEL_POINTS[next]];
  return { level: next, pointsToGo: to - points, share: (points - from) / (to - from) };
}
