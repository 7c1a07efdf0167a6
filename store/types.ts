import type { Store, UnknownAction, Action, UnsubscribeListener } from '@reduxjs/toolkit';

import type { Platform } from '@/services/platform/types';

import type { Persistence } from './persistence/persistence';
import type { RootState } from './reducer';
import type { AccountLinks } from './sync/accountLink';

/** What every thunk is handed. */
export interface Services {
  platform: Platform;
  persistence: Persistence;
  links: AccountLinks;
}

export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  services: Services,
) => Result;

/** Spelled out, because the dispatch that `ThunkAction` hands a thunk knows nothing of listeners. */
export interface AppDispatch {
  (action: Action<'listenerMiddleware/add'>): UnsubscribeListener;
  <Result>(thunk: AppThunk<Result>): Result;
  <Plain extends UnknownAction>(action: Plain): Plain;
}

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
