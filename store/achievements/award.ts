import {
  badgesToAward,
  earnedBadges,
  rankOf,
  tallyOf,
  type Badge,
  type Level,
  type Measure,
} from '@capazo/core/achievements';

import { readClock } from '../rewards/clock';
import { levelSeen } from '../rewards/slice';
import { selectPurchases } from '../selectors/records';
import { saveRecords } from '../thunks/records';
import type { AppThunk } from '../types';
import { MEASURE_SELECTORS, selectUserBadges } from './selectors';

export type Milestone = { badge: Badge } | { level: Level };

/** Stores the badges that the history deserves, and resolves to whatever is new on this device. */
export const awardAchievements =
  (): AppThunk<Promise<Milestone[]>> => async (dispatch, getState) => {
    const state = getState();
    const { now, today } = dispatch(readClock());
    const held = selectUserBadges(state);
    const measure = (what: Measure) => MEASURE_SELECTORS[what](state, today);
    const awarded = badgesToAward(measure, held, now);
    const { level } = rankOf(tallyOf(selectPurchases(state), [...held, ...awarded]));

    dispatch(levelSeen(level));
    if (awarded.length > 0) await dispatch(saveRecords({ userBadges: awarded }));

    const { highestLevel } = state.rewards;
    // A device's first look at an account only finds out where things stand.
    if (highestLevel === 0) return [];
    const badges = earnedBadges(awarded).map((badge) => ({ badge }));
    return level > highestLevel ? [...badges, { level }] : badges;
  };
