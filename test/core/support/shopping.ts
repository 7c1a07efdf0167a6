import { isPurchase, lineTotalOf } from '@capazo/core/receipts';
import { toMills, toMinor } from '@capazo/core/money';

import { fileSales } from '../../../dev/demo/history';

/** A line as a till prints it. Its price and discount are in pounds. */
export function item(rawName, price, { discount = 0, ...rest } = {}) {
  const line = {
    rawName,
    quantity: 1,
    unit: 'each',
    unitPrice: toMills(price),
    discount: toMinor(discount),
    categoryKey: 'dairy',
    reduced: false,
    uncertain: false,
    ...rest,
  };
  return { ...line, lineTotal: lineTotalOf(line) };
}

export const coupon = (discount) => item('COUPON', 0, { discount, categoryKey: 'other' });

export const visit = (store, day, lines, { currency = 'GBP', kind = 'grocery' } = {}) => ({
  id: crypto.randomUUID(),
  market: { currency },
  shop: { name: store, chainKey: store?.toLowerCase() ?? null },
  purchasedAt: day.includes('T') ? day : `${day}T09:00`,
  kind,
  lines,
});

/** The records that these visits leave, once scanned and saved. */
export const recordsOf = fileSales;

/** Records as the store hands them over: purchases newest first, and a later product over an earlier. */
export function libraryOf({ receipts, products }) {
  const byId = new Map(products.map((product) => [product.id, product]));
  return {
    purchases: receipts
      .filter(isPurchase)
      .sort((a, b) => b.purchasedAt.localeCompare(a.purchasedAt)),
    catalogue: { product: (id) => byId.get(id) },
  };
}
