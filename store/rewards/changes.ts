import type { UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from '../reducer';
import { selectUser } from '../selectors/account';
import {
  selectCatalogue,
  selectNotificationsById,
  selectReceiptsById,
  selectUserBadgesById,
} from '../selectors/records';
import { selectHistoryComplete } from '../selectors/status';
import { tablesPatched, type OutboxItem } from '../slices/tables';

/** These are read after every action, so none of them may sort or scan. */
const INPUTS = [
  selectUser,
  selectReceiptsById,
  selectCatalogue,
  selectUserBadgesById,
  selectNotificationsById,
  selectHistoryComplete,
  (state: RootState) => state.rewards,
];

export const affectsRewards = (_action: UnknownAction, state: RootState, before: RootState) =>
  INPUTS.some((select) => select(state) !== select(before));

const SHOPPING: OutboxItem['kind'][] = ['scan', 'receipts', 'products'];

/** What the user does on this device joins the outbox. What a sync or a restart brings does not. */
export const isOwnDoing = (action: UnknownAction, before: RootState): boolean =>
  tablesPatched.match(action) &&
  Object.entries(action.payload.outbox ?? {}).some(
    ([key, item]) =>
      item && SHOPPING.includes(item.kind) && item.order !== before.outbox[key]?.order,
  );
