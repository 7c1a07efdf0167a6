import { createStore, delMany, getMany, keys, promisifyRequest } from 'idb-keyval';

import type { Disk } from './types';

const database = createStore('capazo-state', 'values');
const tabs = new BroadcastChannel('capazo-state');

export const disk = {
  keys: () => keys<string>(database),

  async read(wanted) {
    const values = await getMany<string | undefined>(wanted, database);
    return values.map((value) => value ?? null);
  },

  commit: ({ add, root, drop }) =>
    database('readwrite', async (store) => {
      const stored = store.get(root.key);
      const isCurrent = () => (stored.result ?? null) === root.expected;
      stored.onsuccess = () => {
        if (!isCurrent()) return;
        for (const key of drop) store.delete(key);
        for (const [key, value] of add) store.put(value, key);
        store.put(root.value, root.key);
      };
      await promisifyRequest(store.transaction);
      if (isCurrent()) tabs.postMessage(null);
      return isCurrent();
    }),

  remove: (unwanted) => delMany([...unwanted], database),

  watch(listener) {
    tabs.addEventListener('message', listener);
    return () => tabs.removeEventListener('message', listener);
  },
} satisfies Disk;
