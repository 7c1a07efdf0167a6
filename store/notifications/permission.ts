import type { PushGateway } from '@/services/push/gateway';

import { permissionFound } from '../rewards/slice';
import { selectUser } from '../selectors/account';
import { selectScanQueue } from '../selectors/outbox';
import { selectPurchases } from '../selectors/records';
import { updatePreferences } from '../thunks/account';
import type { AppThunk } from '../types';
import { selectPushPermission } from './selectors';

type PermissionThunk = (gateway: PushGateway | undefined) => AppThunk<Promise<void>>;

/** Reads the permission without asking for it. */
export const checkPermission: PermissionThunk = (gateway) => async (dispatch) => {
  dispatch(permissionFound((await gateway?.getPermission()) ?? 'unavailable'));
};

export const askPermission: PermissionThunk = (gateway) => async (dispatch, getState) => {
  if (!gateway) return;
  const permission = await gateway.requestPermission();
  dispatch(permissionFound(permission));
  if (permission !== 'granted') return;
  const pushToken = await gateway.getToken();
  const user = selectUser(getState());
  if (user && user.pushToken !== pushToken) await dispatch(updatePreferences({ pushToken }));
};

/** Asks once there is something to tell of: a streak to keep, or a scan that has to wait. */
export const askPermissionIfUseful: PermissionThunk = (gateway) => async (dispatch, getState) => {
  const state = getState();
  const hasUse =
    selectPurchases(state).length > 0 || selectScanQueue(state).some(({ waited }) => waited);
  const mayAsk = selectUser(state)?.notifyEnabled && selectPushPermission(state) === 'undetermined';
  if (hasUse && mayAsk) await dispatch(askPermission(gateway));
};
