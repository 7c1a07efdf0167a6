import type { LocalClock } from '@capazo/core/notifications';
import { instantOf } from '@capazo/core/time';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { AppThunk } from '../types';

/** The device's own clock and zone, which are what the system delivers notifications by. */
export const readClock =
  (): AppThunk<LocalClock> =>
  (_dispatch, _getState, { platform }) => {
    const now = platform.now();
    return {
      now: instantOf(now),
      today: formatISO(now, { representation: 'date' }),
      instantAt: (localTime) => instantOf(parseISO(localTime)),
    };
  };
