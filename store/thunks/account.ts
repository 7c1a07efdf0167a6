import { emailField } from '@capazo/core/accounts';
import type { Login, Registration, SignedIn } from '@capazo/core/api';
import type { Preferences } from '@capazo/core/entities';
import { instantOf } from '@capazo/core/time';

import type { PasswordChange, PublicApi, ResetConfirmation } from '@/services/api/types';
import { errorCodeOf } from '@/services/errors';
import { readTokens, writeTokens } from '@/services/tokens/vault';

import { accountCleared } from '../reducer';
import { selectUser } from '../selectors/account';
import { lookChosen } from '../slices/device';
import { sessionStarted } from '../slices/session';
import { sessionStored } from '../slices/status';
import { historyCompleted } from '../slices/sync';
import { tablesPatched } from '../slices/tables';
import { renewAllowance, serverNow } from '../sync/clock';
import { syncWanted } from '../sync/events';
import type { AppThunk } from '../types';
import { publicApi, requireConnection, withAccount } from './connection';
import { wipeDevice } from './endSession';
import { parkWork, resumeWork } from './parking';
import { saveRecords } from './records';

type Done = AppThunk<Promise<void>>;

const DELETED = { reason: 'account_deleted', email: null } as const;

const startSession =
  (ask: (api: PublicApi) => Promise<SignedIn>, { isNew }: { isNew: boolean }): Done =>
  async (dispatch, getState, { platform, persistence }) => {
    await persistence.loaded;
    await dispatch(requireConnection());
    const api = dispatch(publicApi());
    const { user, ...tokens } = await ask(api);
    const account = { userId: user.id, server: api.server };
    await writeTokens(platform.secrets, account, tokens);

    // Either page may have been damaged, and unsent work must not go with it.
    const ownerId = getState().session.ownerId ?? Object.keys(getState().users)[0];
    if (ownerId !== user.id) {
      if (ownerId) dispatch(parkWork(getState(), ownerId));
      dispatch(accountCleared());
      dispatch(resumeWork(getState(), user.id));
    }
    if (!getState().users[user.id]) dispatch(tablesPatched({ users: { [user.id]: user } }));
    if (isNew) dispatch(historyCompleted());
    dispatch(renewAllowance());
    dispatch(sessionStarted(account));
    await persistence.saved().finally(() => {
      dispatch(sessionStored());
      dispatch(syncWanted());
    });
  };

export const register =
  (registration: Omit<Registration, 'consentAt'>): Done =>
  (dispatch, _getState, { platform }) => {
    const consented = { ...registration, consentAt: instantOf(platform.now()) };
    return dispatch(startSession((api) => api.register(consented), { isNew: true }));
  };

export const signIn =
  (login: Login): Done =>
  async (dispatch, getState) => {
    try {
      await dispatch(startSession((api) => api.login(login), { isNew: false }));
    } catch (error) {
      // A device whose sign-in had expired learns of the deletion only here.
      const isOwner = getState().session.end?.email === emailField.catch('').parse(login.email);
      if (isOwner && errorCodeOf(error) === DELETED.reason) await dispatch(wipeDevice(DELETED));
      throw error;
    }
  };

/** Clears the device, with or without a connection. */
export const signOut =
  (): Done =>
  async (dispatch, getState, { platform, persistence }) => {
    await persistence.loaded;
    const { account } = getState().session;
    const tokens = account && (await readTokens(platform.secrets, account).catch(() => null));
    // If the server never hears of it, the token is gone all the same and expires unused.
    if (tokens)
      dispatch(publicApi())
        .logout(tokens.refreshToken)
        .catch(() => undefined);
    await dispatch(wipeDevice(null));
  };

export const requestReset =
  (email: string): Done =>
  async (dispatch) => {
    await dispatch(requireConnection());
    await dispatch(publicApi()).requestReset(email);
  };

export const confirmReset =
  (reset: ResetConfirmation): Done =>
  async (dispatch) => {
    await dispatch(requireConnection());
    await dispatch(publicApi()).confirmReset(reset);
    // That ended the account's sign-ins, which may include this device's.
    dispatch(syncWanted());
  };

export const changePassword =
  (change: PasswordChange): Done =>
  async (dispatch) => {
    await dispatch(requireConnection());
    await dispatch(withAccount(({ api }) => api.changePassword(change)));
  };

export const deleteAccount = (): Done => async (dispatch) => {
  await dispatch(requireConnection());
  try {
    await dispatch(withAccount(({ api }) => api.deleteAccount()));
    await dispatch(wipeDevice(DELETED));
  } catch (error) {
    // An earlier try went through and its answer was lost. The device is wiped by now.
    if (errorCodeOf(error) !== DELETED.reason) throw error;
  }
};

export const updatePreferences =
  (preferences: Partial<Preferences>): Done =>
  async (dispatch, getState, { persistence }) => {
    await persistence.loaded;
    const user = selectUser(getState());
    if (user) {
      const updatedAt = dispatch(serverNow());
      return dispatch(saveRecords({ users: [{ ...user, ...preferences, updatedAt }] }));
    }
    dispatch(lookChosen({ locale: preferences.locale, theme: preferences.theme }));
    await persistence.saved();
  };
