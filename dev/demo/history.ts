import type { Catalogue, Product, Receipt, Store } from '@capazo/core/entities';
import {
  applyExtraction,
  blankReceipt,
  confirmReceipt,
  sumOfLines,
  type FiledReceipt,
} from '@capazo/core/receipts';
import type { Records } from '@capazo/core/sync';
import { dayOf, instantOf } from '@capazo/core/time';

import { inventSales, type HistoryOptions, type Sale } from './sales';

export type { HistoryOptions };

export type History = Pick<Records, 'stores' | 'products' | 'receipts'>;

/** Takes each sale through reading and review, as if it had been scanned at the till. */
export function fileSales(sales: readonly Sale[]): History {
  const stores = new Map<string, Store>();
  const products = new Map<string, Product>();
  const catalogue: Catalogue = {
    store: (id) => stores.get(id),
    product: (id) => products.get(id),
    correction: () => undefined,
  };
  const keep = (filed: FiledReceipt): Receipt => {
    for (const store of filed.stores) stores.set(store.id, store);
    for (const product of filed.products) products.set(product.id, product);
    return filed.receipt;
  };

  const receipts = sales.map(({ id, market: { currency }, shop, kind, purchasedAt, lines }) => {
    const now = instantOf(Date.parse(`${purchasedAt}Z`));
    const header = { storeName: shop.name, purchasedAt, total: sumOfLines(lines), currency, kind };
    const extraction = { ...header, isReceipt: true, chainKey: shop.chainKey, lines };
    const read = keep(applyExtraction(blankReceipt(id, currency, now), extraction, catalogue));
    const clock = { now, today: dayOf(purchasedAt) };
    return keep(confirmReceipt(read, { ...header, lines: read.lines }, catalogue, clock));
  });
  return { stores: [...stores.values()], products: [...products.values()], receipts };
}

/** An invented shopper's confirmed receipts, oldest first, with their stores and products. */
export const inventHistory = (options: HistoryOptions): History => fileSales(inventSales(options));
