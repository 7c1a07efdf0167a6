import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { Platform } from '@/services/platform/types';
import { clearTokens } from '@/services/tokens/vault';

import { Persistence } from './persistence/persistence';
import { rootReducer, type RootState } from './reducer';
import { defaultServerFound } from './slices/status';
import { createAccountLinks } from './sync/accountLink';
import { renewAllowance } from './sync/clock';
import { holdScans } from './sync/scans';
import { releaseFiles, sweepFiles } from './thunks/photoFiles';
import type { AppDispatch, AppStore, AppThunk, Services } from './types';

export interface OpenStore {
  store: AppStore;
  /** Resolves when the first screen can be drawn. If it rejects, nothing stored is touched. */
  ready: Promise<void>;
  close: () => void;
}

/** Picks up after however the last run ended. */
const tidyUp =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { platform, persistence }) => {
    await persistence.loaded;
    dispatch(holdScans());
    // The iOS keychain outlives the app, so a fresh install can find an earlier one's tokens.
    if (!getState().session.account) await clearTokens(platform.secrets);
    // A damaged page may have been all that named a file.
    if (!persistence.hasDamage) await dispatch(sweepFiles());
  };

function createListeners() {
  const listeners = createListenerMiddleware();
  listeners.startListening.withTypes<RootState, AppDispatch>()({
    predicate: (_action, state, previous) => state.photos !== previous.photos,
    effect: (_action, api) => api.dispatch(releaseFiles(api.getOriginalState().photos)),
  });
  return listeners.middleware;
}

/** The store on a given platform. It syncs only when told to: see `keepInSync`. */
export function createAppStore(platform: Platform): OpenStore {
  const persistence = new Persistence(platform);
  const services: Services = { platform, persistence, links: createAccountLinks(platform) };
  // redux-persist types its reducer as needing its own key in the state, which it adds itself.
  const reducer = persistReducer(persistence.config(), rootReducer) as typeof rootReducer;
  const store: AppStore = configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks walk the whole state after every action, which a long history cannot afford.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListeners()),
  });
  const unlink = services.links.follow(store);
  store.dispatch(defaultServerFound(platform.defaultServer));

  const ready = persistence.start(store).then(() => {
    store.dispatch(renewAllowance());
    store.dispatch(tidyUp()).catch(platform.reportError);
  });
  const close = () => {
    unlink();
    persistence.stop();
  };
  return { store, ready, close };
}
