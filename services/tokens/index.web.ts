import { createStore, del, get, set } from 'idb-keyval';

import type { Secrets } from './types';

const database = createStore('capazo-tokens', 'tokens');

export const secrets = {
  get: async (key) => (await get<string>(key, database)) ?? null,
  set: (key, value) => set(key, value, database),
  remove: (key) => del(key, database),
} satisfies Secrets;
