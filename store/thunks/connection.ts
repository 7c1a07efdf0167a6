import { candidateAddresses } from '@/services/api/address';
import { createPublicApi } from '@/services/api/publicApi';
import type { PublicApi } from '@/services/api/types';
import { AppError, errorCodeOf } from '@/services/errors';

import { selectServerAddress } from '../selectors/account';
import { serverChosen } from '../slices/device';
import { serverTried } from '../slices/status';
import type { AccountLink } from '../sync/accountLink';
import type { AppThunk } from '../types';
import { expireSession, wipeDevice } from './endSession';

/** Short enough to count as "at once", long enough for a server on the same machine. */
const OFFLINE_CHECK_MS = 1000;
const ADDRESS_CHECK_MS = 5000;

export const publicApi =
  (): AppThunk<PublicApi & { server: string }> =>
  (dispatch, getState, { platform: { transport } }) => {
    const address = selectServerAddress(getState());
    // The address that the app was built with obeys the same rules as a typed one.
    const [server] = address ? candidateAddresses(address) : [];
    if (!server) throw new AppError('no_server');
    const onReach = (reached: boolean) => dispatch(serverTried(reached));
    return { server, ...createPublicApi({ server, transport, onReach }) };
  };

/**
 * Rejects at once with no connection. The system also reports none when the server is on the
 * same machine and there is no other network, so it gets one quick try.
 */
export const requireConnection = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const isOffline = () => getState().status.connection === 'offline';
  if (!isOffline()) return;
  await dispatch(publicApi())
    .health(OFFLINE_CHECK_MS)
    .catch((cause: unknown) => {
      if (isOffline()) throw new AppError('offline', { cause });
    });
};

/** Does work for the signed-in account, and acts on an answer that ends the sign-in. */
export const withAccount =
  <T>(work: (link: AccountLink) => Promise<T>): AppThunk<Promise<T>> =>
  async (dispatch, getState, { links, persistence }) => {
    await persistence.loaded;
    const link = links.current();
    try {
      return await work(link);
    } catch (error) {
      const code = link.signal.aborted ? null : errorCodeOf(error);
      if (code === 'unauthorized') await dispatch(expireSession());
      if (code === 'account_deleted') await dispatch(wipeDevice({ reason: code, email: null }));
      const isOffline = code === 'unreachable' && getState().status.connection === 'offline';
      throw isOffline ? new AppError('offline', { cause: error }) : error;
    }
  };

const findServer =
  (typed: string): AppThunk<Promise<string>> =>
  async (_dispatch, getState, { platform }) => {
    let somethingAnswered = false;
    const transport: typeof platform.transport = async (url, request) => {
      const response = await platform.transport(url, request);
      somethingAnswered = true;
      return response;
    };
    for (const server of candidateAddresses(typed)) {
      const health = createPublicApi({ server, transport }).health(ADDRESS_CHECK_MS);
      if ((await health.then(() => null, errorCodeOf)) === null) return server;
    }
    if (somethingAnswered) throw new AppError('not_capazo');
    throw new AppError(getState().status.hasNetwork ? 'unreachable' : 'offline');
  };

/**
 * Empty text goes back to the app's own server. A new address ends the sign-in, so tokens never
 * follow it. Unsent work stays, and goes up if the same account signs in there.
 */
export const setServerAddress =
  (typed: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence, platform }) => {
    const server = typed.trim() ? await dispatch(findServer(typed)) : null;
    await persistence.loaded;
    dispatch(serverChosen(server));
    if (server) dispatch(serverTried(true));
    const { account } = getState().session;
    if (account && account.server !== (server ?? platform.defaultServer)) {
      await dispatch(expireSession());
    }
    await persistence.saved();
  };
