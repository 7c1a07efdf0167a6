import { z } from 'zod';

import { categoryKeySchema } from '../categories';
import { currencyField, kindField, LIMITS, lineSchema, moneyField, nameField } from '../entities';
import { wallClockSchema } from '../time';

export const extractedLineSchema = lineSchema
  .pick({
    rawName: true,
    quantity: true,
    unit: true,
    unitPrice: true,
    discount: true,
    lineTotal: true,
    reduced: true,
    uncertain: true,
  })
  .extend({ categoryKey: categoryKeySchema });
export type ExtractedLine = z.infer<typeof extractedLineSchema>;

/** What the reader found. Whatever the paper does not show is null. */
export const extractionSchema = z.object({
  isReceipt: z.boolean(),
  storeName: nameField.nullable(),
  chainKey: nameField.nullable(),
  purchasedAt: wallClockSchema.nullable(),
  currency: currencyField.nullable(),
  total: moneyField.nullable(),
  kind: kindField.nullable(),
  lines: z.array(extractedLineSchema).max(LIMITS.linesPerReceipt),
});
export type Extraction = z.infer<typeof extractionSchema>;

export const NOT_A_RECEIPT: Extraction = {
  isReceipt: false,
  storeName: null,
  chainKey: null,
  purchasedAt: null,
  currency: null,
  total: null,
  kind: null,
  lines: [],
};
