import { z } from 'zod';

import { idField, unitPriceField, type Receipt } from '../entities';
import { isPurchase } from '../receipts';
import { wallClockSchema } from '../time';

export const pricePointSchema = z.object({
  id: z.string(),
  productId: idField,
  /** Null where the receipt names no store. */
  storeId: idField.nullable(),
  unitPrice: unitPriceField,
  observedAt: wallClockSchema,
  receiptId: idField,
});
export type PricePoint = z.infer<typeof pricePointSchema>;

/** One for each product line of each confirmed receipt. Being derived, they go with their receipt. */
export const pricePointsOf = (receipts: readonly Receipt[]): PricePoint[] =>
  receipts.filter(isPurchase).flatMap(({ id: receiptId, storeId, purchasedAt, lines }) =>
    lines.flatMap(({ id, productId, unitPrice }) =>
      productId === null
        ? []
        : {
            id: `${receiptId}:${id}`,
            productId,
            storeId,
            unitPrice,
            observedAt: purchasedAt,
            receiptId,
          },
    ),
  );
