import { z } from 'zod';

import { categoryKeySchema } from '../categories';
import { idField, keyField, nameField, recordFields, sizeField } from './fields';

export const storeSchema = z.object({
  ...recordFields,
  name: nameField.min(1),
  normalizedName: keyField,
  chainKey: nameField.nullable().default(null),
});
export type Store = z.infer<typeof storeSchema>;

export const productSchema = z.object({
  ...recordFields,
  normalizedName: keyField,
  displayName: nameField.min(1),
  defaultCategoryId: categoryKeySchema,
  /** The product that the user merged this one into. */
  mergedInto: idField.nullable().default(null),
  /** Products that the user said are not the same as this one. */
  distinctFrom: z.array(idField).max(1000).default([]),
  /** Pack sizes that the user supplied, for stores whose tills print none. */
  sizes: z
    .array(sizeField.extend({ storeId: idField }))
    .max(1000)
    .default([]),
});
export type Product = z.infer<typeof productSchema>;

/** What the user taught about one till name: its wording, or which product it is. */
export const correctionSchema = z.object({
  ...recordFields,
  tillName: nameField,
  name: nameField.nullable().default(null),
  productId: idField.nullable().default(null),
});
export type Correction = z.infer<typeof correctionSchema>;

/** A user's stores, products and corrections, looked up by id on a device or in the database. */
export interface Catalogue {
  store(id: string): Store | undefined;
  product(id: string): Product | undefined;
  correction(id: string): Correction | undefined;
}
