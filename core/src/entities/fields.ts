import { z } from 'zod';

import {
  fromMills,
  fromMinor,
  toMills,
  toMinor,
  toQuantity,
  type Mills,
  type Minor,
} from '../money';
import { instantSchema } from '../time';
import { LIMITS } from './limits';

const decimal = z.number().min(-LIMITS.amount).max(LIMITS.amount);

/** Decimal on the wire, whole minor units inside: `parse` brings it in, `encode` sends it out. */
export const moneyField = z.codec(decimal, z.custom<Minor>(Number.isSafeInteger), {
  decode: toMinor,
  encode: fromMinor,
});

export const unitPriceField = z.codec(decimal, z.custom<Mills>(Number.isSafeInteger), {
  decode: toMills,
  encode: fromMills,
});

/** Negative for a refund. */
export const quantityField = z
  .number()
  .min(-LIMITS.quantity)
  .max(LIMITS.quantity)
  .overwrite(toQuantity);

export const UNITS = ['each', 'kg', 'l'] as const;
export const unitField = z.enum(UNITS);
export type Unit = z.infer<typeof unitField>;

/** How much one pack holds, in pieces, kilograms or litres. */
export const sizeField = z.object({ amount: z.number().positive().max(100_000), unit: unitField });
export type Size = z.infer<typeof sizeField>;

export const RECEIPT_KINDS = ['grocery', 'other'] as const;
export const kindField = z.enum(RECEIPT_KINDS);
export type ReceiptKind = z.infer<typeof kindField>;

/** Normalizing expands abbreviations, so a key can be longer than the name it came from. */
export const KEY_LENGTH = 240;

export const idField = z
  .string()
  .min(1)
  .max(KEY_LENGTH + 20);
export const keyField = z.string().max(KEY_LENGTH);
export const nameField = z.string().max(LIMITS.nameLength);
export const currencyField = z.string().regex(/^[A-Z]{3}$/);

/** What every synced record has. The server owns `userId` and ignores the one it is sent. */
export const recordFields = {
  id: idField,
  userId: z.string().default(''),
  updatedAt: instantSchema,
};

/** The stamp of a record that no person has edited, which any edit therefore outdates. */
export const UNEDITED = '1970-01-01T00:00:00.000Z';
