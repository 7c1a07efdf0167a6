import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
  Action,
  UnsubscribeListener,
} from '@reduxjs/toolkit';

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

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export type AppDispatch = ((action: Action<'listenerMiddleware/add'>) => UnsubscribeListener) &
  ThunkDispatch<RootState, Services, UnknownAction>;

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
