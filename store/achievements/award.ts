import {
  badgesToAward,
  earnedBadges,
  type Badge,
  type Level,
  type Measure,
} from '@capazo/core/achievements';

import { readClock } from '../rewards/clock';
import { levelSeen } from '../rewards/slice';
import { saveRecords } from '../thunks/records';
import type { AppThunk } from '../types';
import { MEASURE_SELECTORS, selectRank, selectUserBadges } from './selectors';

export type Milestone = { badge: Badge } | { level: Level };

/** Stores the badges that the history deserves, and resolves to whatever is new on this device. */
export const awardAchievements =
  (): AppThunk<Promise<Milestone[]>> => async (dispatch, getState) => {
    const { now, today } = dispatch(readClock());
    const measure = (what: Measure) => MEASURE_SELECTORS[what](getState(), today);
    const userBadges = badgesToAward(measure, selectUserBadges(getState()), now);
    if (userBadges.length > 0) await dispatch(saveRecords({ userBadges }));
    const badges = earnedBadges(userBadges).map((badge) => ({ badge }));

    const { level } = selectRank(getState());
    const { highestLevel } = getState().rewards;
    if (level <= highestLevel) return badges;
    dispatch(levelSeen(level));
    // A device's first look at an account only finds out where things stand.
    return highestLevel === 0 ? [] : [...badges, { level }];
  };
