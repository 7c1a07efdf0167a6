import type { Catalogue, User } from '@capazo/core/entities';
import { decodeRecord, encodeRecord, type Collection, type RecordOf } from '@capazo/core/sync';

import type { Tables } from '../context';
import { accountDeleted } from '../errors';

export const toBody = <C extends Collection>(collection: C, record: RecordOf<C>): string =>
  JSON.stringify(encodeRecord(collection, record));

export const fromBody = <C extends Collection>(collection: C, body: string): RecordOf<C> =>
  decodeRecord(collection, JSON.parse(body));

export function readRecord<C extends Collection>(
  { records }: Tables,
  userId: string,
  collection: C,
  id: string,
): RecordOf<C> | undefined {
  const stored = records.find.get({ userId, collection, id });
  return stored && fromBody(collection, stored.body);
}

/** Stores a record and puts it in the next pull of each of the user's devices. */
export function writeRecord<C extends Collection>(
  { records }: Tables,
  userId: string,
  collection: C,
  record: RecordOf<C>,
  author: 'device' | 'server',
): void {
  const { id, updatedAt } = record;
  const editedAt = author === 'device' ? updatedAt : null;
  records.write.run({
    userId,
    collection,
    id,
    updatedAt,
    editedAt,
    body: toBody(collection, record),
  });
}

export function userOf(tables: Tables, userId: string): User {
  const user = readRecord(tables, userId, 'users', userId);
  if (!user) throw accountDeleted();
  return user;
}

export const catalogueOf = (tables: Tables, userId: string): Catalogue => ({
  store: (id) => readRecord(tables, userId, 'stores', id),
  product: (id) => readRecord(tables, userId, 'products', id),
  correction: (id) => readRecord(tables, userId, 'corrections', id),
});
