import { z } from 'zod';

import { instantSchema } from '../time';
import { currencyField, idField, moneyField, nameField, recordFields } from './fields';

/** Its `id` is its `badgeId`, so two devices that earn the same badge agree. */
export const userBadgeSchema = z.object({
  ...recordFields,
  badgeId: idField,
  earnedAt: instantSchema,
});
export type UserBadge = z.infer<typeof userBadgeSchema>;

const notificationOf = <Type extends string, Payload extends z.ZodRawShape>(
  type: Type,
  payload: Payload,
) =>
  z.object({
    ...recordFields,
    type: z.literal(type),
    payload: z.object(payload),
    sentAt: instantSchema,
    readAt: instantSchema.nullable().default(null),
  });

export const notificationSchema = z.discriminatedUnion('type', [
  notificationOf('saving', {
    productId: idField,
    productName: nameField,
    storeName: nameField,
    saving: moneyField,
    currency: currencyField,
  }),
  notificationOf('streak', { streak: z.int().nonnegative() }),
  notificationOf('scanReady', { receiptId: idField, storeName: nameField.nullable() }),
]);
export type Notification = z.infer<typeof notificationSchema>;
