import { LIMITS } from '@capazo/core/entities';
import { instantOf, type Instant } from '@capazo/core/time';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { allowanceChanged } from '../slices/sync';
import type { AppThunk } from '../types';

/** The time by the server's clock, which is what edits from different devices are compared by. */
export const serverNow =
  (): AppThunk<Instant> =>
  (_dispatch, getState, { platform }) =>
    instantOf(platform.now() + getState().sync.clockOffset);

/** Starts a new day of scans once the cached one is over, without needing the server. */
export const renewAllowance = (): AppThunk => (dispatch, getState) => {
  const now = dispatch(serverNow());
  if (now < getState().sync.resetAt) return;
  const resetAt = instantOf(startOfDay(addDays(now, 1)));
  dispatch(allowanceChanged({ scansLeft: LIMITS.scansPerDay, resetAt }));
};
