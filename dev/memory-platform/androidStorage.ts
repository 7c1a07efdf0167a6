import type { KeyValueStorage } from '@/services/storage/orderedDisk';

const MB = 2 ** 20;
/** Android's CursorWindow. A larger row can be written, but never read again. */
const ROW_BYTES = 2 * MB;

/** AsyncStorage with Android's limits, and with iOS's lack of transactions. */
export class AndroidStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  capacityBytes = 200 * MB;
  bytesWritten = 0;
  /** Counts down with each key written or removed. At zero the app has been killed. */
  writesLeft = Infinity;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  get bytesUsed(): number {
    return [...this.values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  }

  getAllKeys: KeyValueStorage['getAllKeys'] = () => later(() => [...this.values.keys()]);

  multiGet: KeyValueStorage['multiGet'] = (keys) =>
    later(() =>
      keys.map((key) => {
        const value = this.values.get(key) ?? null;
        if (Buffer.byteLength(value ?? '') > ROW_BYTES) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return [key, value];
      }),
    );

  multiSet: KeyValueStorage['multiSet'] = (pairs) =>
    later(() => {
      let used = this.bytesUsed;
      for (const [key, value] of pairs) {
        const bytes = Buffer.byteLength(value);
        used += bytes;
        if (used > this.capacityBytes) throw new Error('database or disk is full (SQLITE_FULL)');
        this.spendWrite();
        this.values.set(key, value);
        this.bytesWritten += bytes;
      }
    });

  multiRemove: KeyValueStorage['multiRemove'] = (keys) =>
    later(() => {
      for (const key of keys) {
        this.spendWrite();
        this.values.delete(key);
      }
    });

  private spendWrite(): void {
    if (this.writesLeft-- <= 0) throw new Error('The app was killed');
  }
}

export const later = <T>(work: () => T): Promise<T> => Promise.resolve().then(work);
