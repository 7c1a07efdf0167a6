import { errorCodeOf } from '@/services/errors';

import { addAppListener } from '../hooks';
import type { RootState } from '../reducer';
import { selectReceipts } from '../selectors/records';
import { networkChanged } from '../slices/status';
import { publicApi } from '../thunks/connection';
import { syncNow } from '../thunks/outbox';
import type { AppThunk } from '../types';
import { renewAllowance, serverNow } from './clock';
import { syncWanted } from './events';

const FIRST_RETRY_MS = 1000;
const IDLE_POLL_MS = 60_000;
/** While the server is reading a receipt whose answer this device is not waiting on. */
const READING_POLL_MS = 3000;

function pauseAfter(failures: number, state: RootState): number {
  if (state.status.connection === 'offline') return IDLE_POLL_MS;
  if (failures > 0) {
    // Spread out, so that a household's devices do not all return to a server at once.
    const jitter = 1 - Math.random() / 4;
    return Math.min(IDLE_POLL_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * jitter;
  }
  const isReading = selectReceipts(state).some((receipt) => receipt.state === 'processing');
  return isReading ? READING_POLL_MS : IDLE_POLL_MS;
}

/** Signed out there is nothing to sync, but the banner should go when the server is back. */
const attempt =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence }) => {
    await persistence.loaded;
    const { session, status } = getState();
    dispatch(renewAllowance());
    // The user may have made room. If not, the notice simply stays.
    if (status.storageFull) await persistence.saved().catch(() => undefined);
    if (session.account) await dispatch(syncNow());
    else if (status.connection !== 'online') await dispatch(publicApi()).health();
  };

/**
 * Syncs after every change, on reconnecting, on returning to the foreground and on a gentle
 * timer, backing off while it fails. Returns a way to stop.
 */
export const keepInSync =
  (): AppThunk<() => void> =>
  (dispatch, getState, { platform }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;
    let isActive = true;

    function plan(): void {
      clearTimeout(timer);
      if (!isActive) return;
      const untilReset = Date.parse(getState().sync.resetAt) - Date.parse(dispatch(serverNow()));
      const pause = Math.min(
        pauseAfter(failures, getState()),
        Math.max(untilReset, FIRST_RETRY_MS),
      );
      timer = setTimeout(run, pause);
    }

    function run(): void {
      const failed = (error: unknown) => {
        failures++;
        if (errorCodeOf(error) === 'unknown') platform.reportError(error);
      };
      void dispatch(attempt())
        .then(() => (failures = 0), failed)
        .then(plan);
    }

    const stops = [
      platform.network.watchConnected((isConnected) => {
        const isBack = isConnected && getState().status.connection !== 'online';
        dispatch(networkChanged(isConnected));
        if (!isBack) return;
        failures = 0;
        run();
      }),
      platform.network.watchForeground((isInFront) => {
        isActive = isInFront;
        if (isInFront) run();
      }),
    ];
    dispatch(addAppListener({ actionCreator: syncWanted, effect: run }));
    run();

    return () => {
      isActive = false;
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  };
