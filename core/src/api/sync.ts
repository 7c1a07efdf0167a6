import { z } from 'zod';

import { COLLECTIONS, RECORD_SCHEMAS } from '../sync';
import { instantSchema } from '../time';
import { errorSchema } from './errors';
import { allowanceSchema } from './scans';

export const recordsSchema = z.object({
  users: z.array(RECORD_SCHEMAS.users),
  stores: z.array(RECORD_SCHEMAS.stores),
  products: z.array(RECORD_SCHEMAS.products),
  corrections: z.array(RECORD_SCHEMAS.corrections),
  receipts: z.array(RECORD_SCHEMAS.receipts),
  userBadges: z.array(RECORD_SCHEMAS.userBadges),
  notifications: z.array(RECORD_SCHEMAS.notifications),
});

export const pullReplySchema = recordsSchema.extend(allowanceSchema.shape).extend({
  cursor: z.string(),
  more: z.boolean(),
  /** Records still to come after this page. */
  remaining: z.int(),
  /** The cursor sent was from before a restore, so this page starts from the beginning. */
  restarted: z.boolean(),
  /** Devices correct their stamps by it. */
  serverTime: instantSchema,
});
export type PullReply = z.infer<typeof pullReplySchema>;

export const pushResultSchema = z.object({
  collection: z.enum(COLLECTIONS),
  id: z.string().nullable(),
  /** `superseded`: the server holds a later version, which the next pull brings. */
  status: z.enum(['applied', 'superseded', 'invalid']),
  /** The stamp of the version that the server now holds. */
  updatedAt: instantSchema.optional(),
  error: errorSchema.optional(),
});
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushReplySchema = allowanceSchema.extend({ results: z.array(pushResultSchema) });
export type PushReply = z.infer<typeof pushReplySchema>;
