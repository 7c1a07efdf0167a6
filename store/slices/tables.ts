import { COLLECTIONS, type Collection, type RecordOf } from '@capazo/core/sync';
import { createAction, type Reducer } from '@reduxjs/toolkit';
import { z } from 'zod';

import { knownCode } from '@/services/errors';

/** One record or scan that the server does not have yet. The latest version is what gets sent. */
export const outboxItemSchema = z.object({
  kind: z.enum([...COLLECTIONS, 'scan']),
  id: z.string(),
  order: z.number(),
  /** Why the server turned it down. Such an item waits for the user. */
  refusal: z.string().transform(knownCode).nullable(),
  /** Of a scan: it could not be sent when it was taken. */
  waited: z.boolean(),
  /** Of a record: the server's version as last known, in wire form, to go back to. */
  fallback: z.unknown(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** The names of a receipt's files: those picked on this device, and those that can be shown. */
export const photosSchema = z.object({
  originals: z.array(z.string()),
  pictures: z.array(z.string()),
});
export type Photos = z.infer<typeof photosSchema>;

/** Unsent work of a user whose sign-in expired, set aside while someone else uses the device. */
export const parkedSchema = z.object({
  userId: z.string(),
  item: outboxItemSchema,
  record: z.unknown(),
  photos: photosSchema.nullable(),
});

export type Rows = { [C in Collection]: RecordOf<C> } & {
  outbox: OutboxItem;
  photos: Photos;
  drafts: { draft: unknown };
  parked: z.infer<typeof parkedSchema>;
};
export type TableName = keyof Rows;
export type Table<Row> = Readonly<Record<string, Row>>;
export type Tables = { [T in TableName]: Table<Rows[T]> };

/** Rows by table and id, with null for one that goes. */
export type Patch = { [T in TableName]?: Record<string, Rows[T] | null> };

/** Changes several tables at once, so a record and its outbox item are never stored apart. */
export const tablesPatched = createAction<Patch>('tables/patched');

export function patched<Row>(table: Table<Row>, rows: Record<string, Row | null>): Table<Row> {
  const next = { ...table };
  for (const [id, row] of Object.entries(rows)) {
    if (row === null) delete next[id];
    else next[id] = row;
  }
  return next;
}

/** A plain reducer: Immer would walk and freeze every line of every receipt. */
const tableReducer =
  <T extends TableName>(name: T): Reducer<Table<Rows[T]>> =>
  (table = {}, action) => {
    const rows: Patch[T] = tablesPatched.match(action) ? action.payload[name] : undefined;
    return rows ? patched<Rows[T]>(table, rows) : table;
  };

export const tableReducers = {
  users: tableReducer('users'),
  stores: tableReducer('stores'),
  products: tableReducer('products'),
  corrections: tableReducer('corrections'),
  receipts: tableReducer('receipts'),
  userBadges: tableReducer('userBadges'),
  notifications: tableReducer('notifications'),
  outbox: tableReducer('outbox'),
  photos: tableReducer('photos'),
  drafts: tableReducer('drafts'),
  parked: tableReducer('parked'),
} satisfies Record<TableName, unknown>;

export const saveDraft = (receiptId: string, draft: unknown) =>
  tablesPatched({ drafts: { [receiptId]: { draft } } });

export const clearDraft = (receiptId: string) => tablesPatched({ drafts: { [receiptId]: null } });
