import type { Receipt, UserBadge } from '../entities';
import type { Day } from '../time';
import { earnedBadges } from './badges';
import { rankOf, type PointSource, type Rank } from './rank';
import { activeDaysOf, streakOf, type Streak } from './streak';

type Purchases = readonly Pick<Receipt, 'confirmedOn' | 'createdAt'>[];

/** How many there are of each thing that earns points. */
export const tallyOf = (
  purchases: Purchases,
  userBadges: readonly UserBadge[],
): Record<PointSource, number> => ({
  receipts: purchases.length,
  days: activeDaysOf(purchases).length,
  badges: earnedBadges(userBadges).length,
});

/** Streak and rank are derived, never stored, so devices with the same records agree. */
export const standingOf = (
  purchases: Purchases,
  userBadges: readonly UserBadge[],
  today: Day,
): { streak: Streak; rank: Rank } => ({
  streak: streakOf(activeDaysOf(purchases), today),
  rank: rankOf(tallyOf(purchases, userBadges)),
});
