import { z } from 'zod';

import { categoryKeySchema } from '../categories';
import { daySchema, instantSchema, wallClockSchema } from '../time';
import {
  currencyField,
  idField,
  kindField,
  moneyField,
  nameField,
  quantityField,
  recordFields,
  sizeField,
  unitField,
  unitPriceField,
} from './fields';
import { LIMITS } from './limits';

export const RECEIPT_STATES = [
  'queued',
  'processing',
  'review',
  'confirmed',
  'rejected',
  'failed',
] as const;
export const stateField = z.enum(RECEIPT_STATES);
export type ReceiptState = z.infer<typeof stateField>;

export const lineSchema = z.object({
  id: idField,
  /** Null on a basket discount, which is no product. */
  productId: idField.nullable().default(null),
  /** As the till printed it. */
  rawName: nameField,
  /** The user's own wording, where they gave one. */
  name: nameField.nullable().default(null),
  quantity: quantityField,
  unit: unitField.default('each'),
  unitPrice: unitPriceField,
  discount: moneyField,
  lineTotal: moneyField,
  categoryId: categoryKeySchema,
  size: sizeField.nullable().default(null),
  /** Sold with a clearance sticker. */
  reduced: z.boolean().default(false),
  /** The reader doubts this line, and the user has not looked at it yet. */
  uncertain: z.boolean().default(false),
});
export type Line = z.infer<typeof lineSchema>;

export const receiptSchema = z.object({
  ...recordFields,
  id: z.guid().toLowerCase(),
  storeId: idField.nullable().default(null),
  purchasedAt: wallClockSchema.nullable(),
  total: moneyField.nullable(),
  currency: currencyField,
  kind: kindField,
  state: stateField,
  imageKey: z.string().nullable().default(null),
  imageHash: z.string().nullable().default(null),
  duplicateOfId: idField.nullable().default(null),
  /** `not_a_receipt` when rejected; the error's code when failed. */
  rejectReason: nameField.nullable().default(null),
  /** The local day on which the user first confirmed it. Streaks count these days. */
  confirmedOn: daySchema.nullable().default(null),
  createdAt: instantSchema,
  deleted: z.boolean().default(false),
  lines: z.array(lineSchema).max(LIMITS.linesPerReceipt),
});
export type Receipt = z.infer<typeof receiptSchema>;
