import { decodeRecord, encodeRecord, type Collection, type RecordOf } from '@capazo/core/sync';
import { z } from 'zod';

import type { Codec, Layout, Snapshot } from '@/services/storage/pages';

import type { StoredState } from '../reducer';
import { rewardsSchema } from '../rewards/slice';
import { deviceSchema } from '../slices/device';
import { sessionSchema } from '../slices/session';
import { syncSchema } from '../slices/sync';
import { outboxItemSchema, parkedSchema, photosSchema, type TableName } from '../slices/tables';
import { receiptCodec } from './receiptCodec';

const asItIs = (schema: z.ZodType): Codec => ({
  encode: (row) => row,
  decode: (stored) => schema.parse(stored),
});

const inWireForm = <C extends Collection>(collection: C): Codec<RecordOf<C>> => ({
  encode: (record) => encodeRecord(collection, record),
  decode: (stored) => decodeRecord(collection, stored),
});

const codecs: Record<TableName | 'slices', Codec> = {
  slices: asItIs(z.union([deviceSchema, sessionSchema, syncSchema, rewardsSchema])),
  users: inWireForm('users'),
  stores: inWireForm('stores'),
  products: inWireForm('products'),
  corrections: inWireForm('corrections'),
  receipts: receiptCodec,
  userBadges: inWireForm('userBadges'),
  notifications: inWireForm('notifications'),
  outbox: asItIs(outboxItemSchema),
  photos: asItIs(photosSchema),
  drafts: asItIs(z.object({ draft: z.unknown().optional() })),
  parked: asItIs(parkedSchema),
};

export const LAYOUT: Layout = {
  codecs,
  readLast: ['receipts', 'products'],
  // To change what is stored, append a function that turns a row of the last format into the new.
  migrations: [],
};

/** The state as tables of rows. The small slices are the rows of one more table. */
export function snapshotOf(state: StoredState): Snapshot {
  const { device, session, sync, rewards, ...rest } = state;
  const tables = Object.entries(rest).filter(([name]) => name in codecs);
  return { ...Object.fromEntries(tables), slices: { device, session, sync, rewards } };
}

/** Every row has come through its table's codec, which is what gives it its type. */
export const stateOf = ({ slices, ...tables }: Snapshot): Partial<StoredState> => ({
  ...tables,
  ...slices,
});
