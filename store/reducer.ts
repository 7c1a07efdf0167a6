import { combineReducers, createAction, type UnknownAction } from '@reduxjs/toolkit';

import { rewardsSlice } from './rewards/slice';
import { deviceSlice } from './slices/device';
import { sessionSlice } from './slices/session';
import { statusSlice } from './slices/status';
import { syncSlice } from './slices/sync';
import { tableReducers } from './slices/tables';

const slices = combineReducers({
  ...tableReducers,
  device: deviceSlice.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
  rewards: rewardsSlice.reducer,
  status: statusSlice.reducer,
});

export type RootState = ReturnType<typeof slices>;
export type StoredState = Omit<RootState, 'status'>;

/** Forgets everything that belongs to the account whose data the device holds. */
export const accountCleared = createAction('store/accountCleared');

/** Takes in what was read from disk after the start: older history, or another tab's work. */
export const storedStateRead = createAction<Partial<StoredState>>('store/storedStateRead');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && accountCleared.match(action)) {
    return slices({ device: state.device, parked: state.parked, status: state.status }, action);
  }
  if (state && storedStateRead.match(action)) {
    return slices({ ...action.payload, status: state.status }, action);
  }
  return slices(state, action);
}
