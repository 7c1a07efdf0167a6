import { decodeRecord, encodeRecord, type Collection } from '@capazo/core/sync';

import type { OutboxItem, Tables } from '../slices/tables';
import { outboxKey, Transaction } from '../transaction';

const collectionOf = ({ kind }: OutboxItem): Collection => (kind === 'scan' ? 'receipts' : kind);

/** Sets a user's unsent work aside, where no selector or sync looks. */
export function parkWork(tables: Tables, userId: string) {
  const change = new Transaction(tables);
  for (const [key, item] of Object.entries(tables.outbox)) {
    const record = change.get(collectionOf(item), item.id);
    if (!record) continue;
    change.set('parked', `${userId}/${key}`, {
      userId,
      item,
      record: encodeRecord(collectionOf(item), record),
      photos: item.kind === 'scan' ? (tables.photos[item.id] ?? null) : null,
    });
  }
  return change.action();
}

/** Puts back in the outbox what was set aside for this user. */
export function resumeWork(tables: Tables, userId: string) {
  const change = new Transaction(tables);
  for (const [key, { item, record, photos, ...parked }] of Object.entries(tables.parked)) {
    if (parked.userId !== userId) continue;
    change.set(collectionOf(item), item.id, decodeRecord(collectionOf(item), record));
    change.set('outbox', outboxKey(item), item);
    if (photos) change.set('photos', item.id, photos);
    change.set('parked', key, null);
  }
  return change.action();
}
