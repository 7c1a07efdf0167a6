import type { Store } from '@reduxjs/toolkit';
import { persistStore, type PersistConfig, type Persistor } from 'redux-persist';

import { coded } from '@/services/errors';
import type { Platform } from '@/services/platform/types';
import { PagedStore } from '@/services/storage/pagedStore';
import type { Snapshot } from '@/services/storage/pages';

import { storedStateRead, type RootState, type StoredState } from '../reducer';
import { historyLoaded, storageTried } from '../slices/status';
import { historyLost } from '../slices/sync';
import { resendEverything } from '../sync/resend';
import { LAYOUT, snapshotOf, stateOf } from './layout';
import { mergeSnapshots } from './merge';

/**
 * The storage engine under redux-persist. It adds what redux-persist lacks: a way to know that
 * a change has reached the disk, a start in two steps, and sharing the disk with other tabs.
 */
export class Persistence {
  private readonly platform: Platform;
  private readonly pages: PagedStore;
  private readonly opened: Promise<void>;
  private attached: { store: Store<RootState>; persistor: Persistor } | undefined;
  private stopWatching: (() => void) | undefined;
  /** The state as redux-persist last handed it over. */
  private wanted: Snapshot = {};
  private lastTurn: Promise<unknown> = Promise.resolve();
  private needsRepair = false;

  /** Settles once the whole store is in memory. Until it resolves, nothing is written. */
  loaded: Promise<void>;

  constructor(platform: Platform) {
    this.platform = platform;
    this.pages = new PagedStore(platform.disk, LAYOUT, (damage) => {
      this.needsRepair = true;
      platform.reportError(damage);
    });
    this.loaded = this.opened = this.pages.readStart().catch(unreadable);
  }

  get hasDamage(): boolean {
    return this.pages.hasDamage;
  }

  config(): PersistConfig<RootState> & { deserialize: false } {
    return {
      key: 'capazo',
      blacklist: ['status'],
      // The engine gets the objects themselves, to tell by identity which rows changed.
      serialize: false,
      deserialize: false,
      // By default a slow start is given up on, and the empty state is saved over the stored one.
      timeout: 0,
      storage: {
        getItem: () => this.opened.then(() => stateOf(this.pages.snapshot())),
        setItem: (_key: string, state: StoredState) => {
          this.wanted = snapshotOf(state);
          // `write` has put a failure on show, and `saved` rejects for whoever waits on it.
          return this.write().catch(() => undefined);
        },
        removeItem: () => this.inTurn(() => this.pages.erase()),
      },
    };
  }

  /** Resolves when the first screen can be drawn. */
  async start(store: Store<RootState>): Promise<void> {
    const ready = new Promise<void>((rehydrated) => {
      this.attached = { store, persistor: persistStore(store, null, rehydrated) };
    }).then(() => this.opened);
    this.loaded = ready.then(async () => {
      if (!this.pages.isFullyRead) await this.readRest();
      this.repair();
      store.dispatch(historyLoaded());
    });
    this.stopWatching = this.platform.disk.watch?.(() => {
      this.inTurn(() => this.readRest()).catch(this.platform.reportError);
    });
    this.inTurn(() => this.pages.sweep()).catch(this.platform.reportError);
    await ready;
  }

  /** Resolves once the present state is on disk. */
  async saved(): Promise<void> {
    await this.loaded;
    void this.attached?.persistor.flush();
    await this.write();
  }

  /** As `saved`, after an account was cleared: leaves none of its data, even on a full disk. */
  async savedWithoutTrace(): Promise<void> {
    try {
      await this.saved();
      await this.inTurn(() => this.pages.dropDamaged());
    } catch {
      await this.inTurn(() => this.pages.erase());
      await this.saved().catch(this.platform.reportError);
    }
  }

  stop(): void {
    this.stopWatching?.();
    void this.attached?.persistor.flush();
    this.attached?.persistor.pause();
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(() => this.loaded).then(work);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private write(): Promise<void> {
    return this.inTurn(async () => {
      try {
        while (!(await this.pages.save(this.wanted))) await this.readRest();
        this.showWritten(true);
      } catch (error) {
        if (this.showWritten(false)) this.platform.reportError(error);
        throw coded('storage_full', error);
      }
    });
  }

  /** Says whether this is news. */
  private showWritten(written: boolean): boolean {
    const store = this.attached?.store;
    if (store?.getState().status.storageFull !== written) return false;
    store.dispatch(storageTried(written));
    return true;
  }

  private async readRest(): Promise<void> {
    if (!this.attached) return;
    const { store, persistor } = this.attached;
    const base = this.pages.snapshot();
    await this.pages.readRest().catch(unreadable);
    const versions = { base, theirs: this.pages.snapshot(), mine: snapshotOf(store.getState()) };
    store.dispatch(storedStateRead(stateOf(mergeSnapshots(versions))));
    this.repair();
    void persistor.flush();
  }

  /** A damaged page held records or outbox items: fetch all again, and offer all that is left. */
  private repair(): void {
    const store = this.attached?.store;
    if (!store || !this.needsRepair) return;
    this.needsRepair = false;
    store.dispatch(resendEverything(store.getState()));
    store.dispatch(historyLost());
  }
}

function unreadable(error: unknown): never {
  throw coded('storage_unreadable', error);
}
