import { activeDaysOf, streakOf } from '@capazo/core/achievements';
import type { Day } from '@capazo/core/time';

import type { RootState } from '../reducer';
import { selectPurchases } from '../selectors/records';
import { createStableSelector } from '../selectors/stable';

export const selectActiveDays = createStableSelector([selectPurchases], activeDaysOf);

export const selectStreak = createStableSelector(
  [selectActiveDays, (_state: RootState, today: Day) => today],
  streakOf,
);
