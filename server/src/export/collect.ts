import { setImmediate as breathe } from 'node:timers/promises';

import type { Collection, RecordOf, Records } from '@capazo/core/sync';

import type { Tables } from '../context';
import { fromBody } from '../sync/records';

const BATCH = 100;

export type UserRecords = Omit<Records, 'users'>;

/** Reads in batches, so that other people's requests are answered meanwhile. */
async function readAll<C extends Collection>({ records }: Tables, userId: string, collection: C) {
  const all: RecordOf<C>[] = [];
  for (;;) {
    const bodies = records.page.all({ userId, collection, id: all.at(-1)?.id ?? '', count: BATCH });
    all.push(...bodies.map((body) => fromBody(collection, body)));
    if (bodies.length < BATCH) return all;
    await breathe();
  }
}

/** Every record of a user's, with receipts in the order of their purchase. */
export async function collectRecords(tables: Tables, userId: string): Promise<UserRecords> {
  // Receipts come first, so that the stores and products that they name are all there.
  const receipts = await readAll(tables, userId, 'receipts');
  const timeOf = (receipt: RecordOf<'receipts'>) => receipt.purchasedAt ?? receipt.createdAt;
  return {
    receipts: receipts.sort((a, b) => timeOf(a).localeCompare(timeOf(b))),
    stores: await readAll(tables, userId, 'stores'),
    products: await readAll(tables, userId, 'products'),
    corrections: await readAll(tables, userId, 'corrections'),
    userBadges: await readAll(tables, userId, 'userBadges'),
    notifications: await readAll(tables, userId, 'notifications'),
  };
}
