import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { Disk } from './types';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/**
 * A disk for storage without transactions, such as AsyncStorage on iOS. The order of the writes
 * makes a commit atomic: stopped at any point, the root still refers to a whole set of values.
 */
export const orderedDisk = (storage: KeyValueStorage): Disk => ({
  keys: () => storage.getAllKeys(),

  async read(keys) {
    const found = new Map(await storage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },

  // AsyncStorage throws on an empty list.
  async commit({ add, root, drop }) {
    if (add.length > 0) await storage.multiSet(add);
    await storage.multiSet([[root.key, root.value]]);
    // The commit stands by now. What cannot be removed is swept at the next start.
    await this.remove(drop).catch(() => undefined);
    return true;
  },

  async remove(keys) {
    if (keys.length > 0) await storage.multiRemove(keys);
  },
});
