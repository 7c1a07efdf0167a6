import type { AppThunk } from '../types';
import type { AccountLink } from './accountLink';
import { pull } from './pull';
import { hasRecordsToPush, push } from './push';

/** Sends the changed records and fetches the server's. */
export const exchangeRecords =
  ({ api, records }: AccountLink): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    records(async () => {
      do {
        // With no cursor the device may be offering all it has; a pull first spares most of that.
        if (getState().sync.cursor !== null) await dispatch(push(api));
        await dispatch(pull(api));
      } while (hasRecordsToPush(getState()));
    });
