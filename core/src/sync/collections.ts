import type { z } from 'zod';

import {
  correctionSchema,
  notificationSchema,
  productSchema,
  receiptSchema,
  storeSchema,
  userBadgeSchema,
  userSchema,
} from '../entities';

/** Everything that syncs, with what is referred to before what refers to it. */
export const RECORD_SCHEMAS = {
  users: userSchema,
  stores: storeSchema,
  products: productSchema,
  corrections: correctionSchema,
  receipts: receiptSchema,
  userBadges: userBadgeSchema,
  notifications: notificationSchema,
};

export type Collection = keyof typeof RECORD_SCHEMAS;
export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as [Collection, ...Collection[]];

export type RecordOf<C extends Collection> = z.output<(typeof RECORD_SCHEMAS)[C]>;
export type Records = { [C in Collection]: RecordOf<C>[] };

const SCHEMAS: { [C in Collection]: z.ZodType<RecordOf<C>> } = RECORD_SCHEMAS;

/** A record as it travels. Throws on one that the server would refuse. */
export const encodeRecord = <C extends Collection>(collection: C, record: RecordOf<C>): unknown =>
  SCHEMAS[collection].encode(record);

export const decodeRecord = <C extends Collection>(collection: C, wire: unknown): RecordOf<C> =>
  SCHEMAS[collection].parse(wire);
