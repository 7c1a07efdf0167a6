import { clearTokens } from '@/services/tokens/vault';

import { accountCleared } from '../reducer';
import { selectUser } from '../selectors/account';
import { lookChosen } from '../slices/device';
import { sessionEnded, type Session } from '../slices/session';
import type { AppThunk } from '../types';
import { removeUnusedFiles } from './photoFiles';

/** Welcome stays in the language and theme that the user was just seeing. */
const keepLook = (): AppThunk => (dispatch, getState) => {
  const user = selectUser(getState());
  if (user) dispatch(lookChosen({ locale: user.locale, theme: user.theme }));
};

/** Returns to Welcome, keeping the data and the outbox for when the same user signs in again. */
export const expireSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { platform, persistence }) => {
    dispatch(keepLook());
    dispatch(sessionEnded({ reason: 'expired', email: selectUser(getState())?.email ?? null }));
    await Promise.all([clearTokens(platform.secrets), persistence.saved()]);
  };

/** Removes the account's records, outbox, photos, exports and tokens from this device. */
export const wipeDevice =
  (end: Session['end']): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { platform, persistence }) => {
    dispatch(keepLook());
    dispatch(accountCleared());
    dispatch(sessionEnded(end));
    await Promise.all([clearTokens(platform.secrets), persistence.savedWithoutTrace()]);
    await dispatch(removeUnusedFiles(await platform.photoFiles.names()));
    platform.archives.clear();
  };
