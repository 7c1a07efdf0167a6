import { errorCodeOf } from '@/services/errors';

import { addAppListener } from '../hooks';
import type { RootState } from '../reducer';
import { selectWaiting } from '../selectors/outbox';
import { selectReceipts } from '../selectors/records';
import { networkChanged } from '../slices/status';
import { publicApi } from '../thunks/connection';
import { syncNow } from '../thunks/outbox';
import type { AppThunk } from '../types';
import { renewAllowance, serverNow } from './clock';
import { syncWanted } from './events';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const IDLE_POLL_MS = 60_000;
/** While the server is reading a receipt whose answer this device is not waiting on. */
const READING_POLL_MS = 3000;

function pauseAfter(failures: number, state: RootState): number {
  if (state.status.connection === 'offline') return IDLE_POLL_MS;
  if (failures > 0 || state.status.connection === 'unreachable') {
    // Spread out, so that a household's devices do not all return to a server at once.
    const jitter = 1 - Math.random() / 4;
    return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** Math.max(0, failures - 1)) * jitter;
  }
  const isReading = selectReceipts(state).some((receipt) => receipt.state === 'processing');
  return isReading ? READING_POLL_MS : IDLE_POLL_MS;
}

/** Any call can find that out, not only a sync. */
const becameUnreachable = (_action: unknown, { status }: RootState, before: RootState) =>
  status.connection === 'unreachable' && before.status.connection !== 'unreachable';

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
    let isInForeground = true;
    let isStopped = false;

    function plan(): void {
      clearTimeout(timer);
      // Out of sight, only unsent work is worth waking for.
      if (isStopped || (!isInForeground && selectWaiting(getState()).total === 0)) return;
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
        isInForeground = isInFront;
        if (isInFront) run();
        else plan();
      }),
      dispatch(addAppListener({ actionCreator: syncWanted, effect: run })),
      dispatch(addAppListener({ predicate: becameUnreachable, effect: plan })),
    ];
    run();

    return () => {
      isStopped = true;
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  };
