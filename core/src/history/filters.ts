import { z } from 'zod';

import { categorySplit, NO_STORE } from '../analytics';
import { categoryKeySchema } from '../categories';
import { idField, kindField, stateField, type Receipt } from '../entities';
import { dayOf, daySchema } from '../time';

const ifValid = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);

/** Filters can come from a typed address, so one that makes no sense is dropped. */
export const filtersSchema = z
  .object({
    storeId: ifValid(idField),
    kind: ifValid(kindField),
    state: ifValid(stateField),
    categoryId: ifValid(categoryKeySchema),
    from: ifValid(daySchema),
    to: ifValid(daySchema),
  })
  .partial();
export type Filters = z.infer<typeof filtersSchema>;

export const hasFilters = (filters: Filters): boolean => Object.values(filters).some(Boolean);

function isInDates({ purchasedAt }: Receipt, { from, to }: Filters): boolean {
  if (!from && !to) return true;
  if (purchasedAt === null) return false;
  return (!from || from <= purchasedAt) && (!to || dayOf(purchasedAt) <= to);
}

export const passesFilters = (receipt: Receipt, filters: Filters): boolean =>
  (!filters.storeId || filters.storeId === (receipt.storeId ?? NO_STORE)) &&
  (!filters.kind || filters.kind === receipt.kind) &&
  (!filters.state || filters.state === receipt.state) &&
  isInDates(receipt, filters) &&
  (!filters.categoryId || categorySplit(receipt).has(filters.categoryId));

/** The stores that receipts name, the most visited first. */
export function storesByVisits(receipts: readonly Receipt[]): string[] {
  const visits = new Map<string, number>();
  for (const { storeId } of receipts) {
    if (storeId) visits.set(storeId, (visits.get(storeId) ?? 0) + 1);
  }
  return [...visits].sort((a, b) => b[1] - a[1]).map(([storeId]) => storeId);
}
