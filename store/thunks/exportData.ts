import { formatISO } from 'date-fns/formatISO';

import type { AppThunk } from '../types';
import { requireConnection, withAccount } from './connection';
import { syncNow } from './outbox';

/** Sends unsent changes, then offers the account's archive, part by part if it is very large. */
export const exportData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { platform: { archives, now } }) => {
    await dispatch(requireConnection());
    await dispatch(syncNow());
    archives.clear();
    const stem = `capazo-${formatISO(now(), { representation: 'date' })}`;
    for (let part = 1, last = 1; part <= last; part++) {
      const receive = (zip: Response, parts: number) => {
        last = parts;
        return archives.receive(parts > 1 ? `${stem}-${part}.zip` : `${stem}.zip`, zip);
      };
      const offer = await dispatch(withAccount(({ api }) => api.exportPart(part, receive)));
      await offer();
    }
  };
