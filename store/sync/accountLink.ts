import type { Store } from '@reduxjs/toolkit';

import { createAccountApi } from '@/services/api/accountApi';
import type { AccountApi } from '@/services/api/types';
import { AppError } from '@/services/errors';
import type { Platform } from '@/services/platform/types';
import type { Account } from '@/services/tokens/vault';

import type { RootState } from '../reducer';
import { serverTried } from '../slices/status';

/** Runs one job at a time. All who ask during a run share the one run that follows it. */
type Lane = (job: () => Promise<void>) => Promise<void>;

function createLane(): Lane {
  let last: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  return (job) => {
    const start = () => {
      next = null;
      return job();
    };
    last = next ??= last.then(start, start);
    return next;
  };
}

/** The way to the server for one sign-in. Records and photos travel apart, so neither waits. */
export interface AccountLink {
  api: AccountApi;
  records: Lane;
  scans: Lane;
  /** Aborted when the sign-in ends. Its calls then reject, so no late answer is ever applied. */
  signal: AbortSignal;
}

/** Keeps one link open for whoever is signed in. */
export function createAccountLinks(platform: Platform) {
  let open: { account: Account; link: AccountLink; controller: AbortController } | null = null;

  function close(): void {
    open?.controller.abort();
    open = null;
  }

  function openFor(account: Account, onReach: (reached: boolean) => void): void {
    const controller = new AbortController();
    const { signal } = controller;
    const { transport, secrets } = platform;
    const api = createAccountApi({ ...account, transport, secrets, signal, onReach });
    const link = { api, signal, records: createLane(), scans: createLane() };
    open = { account, controller, link };
  }

  return {
    current(): AccountLink {
      if (!open) throw new AppError('unauthorized');
      return open.link;
    },

    /** Returns a way to stop. */
    follow(store: Store<RootState>): () => void {
      const unsubscribe = store.subscribe(() => {
        const { account } = store.getState().session;
        if (account === (open?.account ?? null)) return;
        close();
        if (account) openFor(account, (reached) => store.dispatch(serverTried(reached)));
      });
      return () => {
        unsubscribe();
        close();
      };
    },
  };
}
export type AccountLinks = ReturnType<typeof createAccountLinks>;
