import {
  activeDaysOf,
  countCategories,
  countStoresCompared,
  rankOf,
  streakOf,
  tallyOf,
  type Measure,
} from '@capazo/core/achievements';
import type { Day } from '@capazo/core/time';

import type { RootState } from '../reducer';
import { selectLatestComparison, selectLatestPurchases, selectToday } from '../rewards/selectors';
import { selectCatalogue, selectPurchases, selectUserBadgesById } from '../selectors/records';
import { createStableSelector } from '../selectors/stable';

export const selectActiveDays = createStableSelector([selectPurchases], activeDaysOf);

export const selectStreak = createStableSelector([selectActiveDays, selectToday], streakOf);

export const selectIsActiveOn = (state: RootState, day: Day): boolean =>
  selectActiveDays(state).includes(day);

export const selectUserBadges = createStableSelector([selectUserBadgesById], (badges) =>
  Object.values(badges),
);

export const selectTally = createStableSelector([selectPurchases, selectUserBadges], tallyOf);

export const selectRank = createStableSelector([selectTally], rankOf);

/** The last two go through receipts' lines, so ask only for a badge that is still locked. */
export const MEASURE_SELECTORS: Record<Measure, (state: RootState, today: Day) => number> = {
  receipts: (state) => selectPurchases(state).length,
  longestStreak: (state, today) => selectStreak(state, today).longest,
  categoriesUsed: createStableSelector([selectPurchases], countCategories),
  storesCompared: createStableSelector(
    [selectLatestPurchases, selectCatalogue, selectLatestComparison],
    countStoresCompared,
  ),
};
