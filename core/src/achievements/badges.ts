import { UNEDITED, type UserBadge } from '../entities';
import type { Locale } from '../money';
import type { Instant } from '../time';

export type Measure = 'receipts' | 'longestStreak' | 'storesCompared' | 'categoriesUsed';

const badge = <Key extends string>(
  key: Key,
  [titleEn, titleEs]: [string, string],
  measure: Measure,
  goal: number,
) => ({ id: key, key, titleEn, titleEs, rule: `${measure} >= ${goal}`, measure, goal });

/** Reference data. A badge's id is its key. */
export const BADGES = [
  badge('first_scan', ['First scan', 'Primer escaneo'], 'receipts', 1),
  badge('streak_7', ['7-day streak', 'Racha de 7 días'], 'longestStreak', 7),
  badge('streak_30', ['30-day streak', 'Racha de 30 días'], 'longestStreak', 30),
  badge('receipts_50', ['50 receipts', '50 tickets'], 'receipts', 50),
  badge('stores_5', ['5 stores compared', '5 tiendas comparadas'], 'storesCompared', 5),
  badge('categories_10', ['Categories explorer', 'Explorador de categorías'], 'categoriesUsed', 10),
] as const;

export type Badge = (typeof BADGES)[number];
export type BadgeKey = Badge['key'];

export const badgeTitle = ({ titleEn, titleEs }: Badge, locale: Locale): string =>
  locale === 'es' ? titleEs : titleEn;

export const awardOf = ({ id }: Badge, userBadges: readonly UserBadge[]): UserBadge | undefined =>
  userBadges.find(({ badgeId }) => badgeId === id);

/** A badge is earned once it is stored, so deleting the receipts behind it takes nothing away. */
export const earnedBadges = (userBadges: readonly UserBadge[]): Badge[] =>
  BADGES.filter((candidate) => awardOf(candidate, userBadges));

/**
 * The badges that are deserved and not stored yet. Only those still locked are measured. They are
 * stamped as unedited, so the first device to report a badge sets its date for all.
 */
export function badgesToAward(
  measure: (what: Measure) => number,
  userBadges: readonly UserBadge[],
  now: Instant,
): UserBadge[] {
  return BADGES.filter((candidate) => !awardOf(candidate, userBadges))
    .filter((locked) => measure(locked.measure) >= locked.goal)
    .map(({ id }) => ({ id, userId: '', badgeId: id, earnedAt: now, updatedAt: UNEDITED }));
}
