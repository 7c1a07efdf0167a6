import { groceriesOf } from '../analytics';
import type { CategoryKey } from '../categories';
import { RECENT_DAYS, type Comparison } from '../compare';
import { productFinder, showsShelfPrice, type Products } from '../compare/sightings';
import type { Product } from '../entities';
import { isBasketDiscount, type Purchase } from '../receipts';
import { dayOf, daysBetween, type WallClock } from '../time';
import { confirmationDay } from './streak';

export function countCategories(purchases: readonly Pick<Purchase, 'lines'>[]): number {
  const used = new Set<CategoryKey>();
  for (const { lines } of purchases) {
    for (const line of lines) if (!isBasketDiscount(line)) used.add(line.categoryId);
  }
  return used.size;
}

const isRecentAt = (later: WallClock, { purchasedAt }: Purchase) =>
  daysBetween(dayOf(purchasedAt), dayOf(later)) <= RECENT_DAYS;

/**
 * The stores that have ever stood beside another in Compare: those there now, and those whose
 * price for a regular product was once recent together with another's. Purchases come newest first.
 */
export function countStoresCompared(
  purchases: readonly Purchase[],
  products: Products,
  { currency, regulars, storeIds }: Comparison,
): number {
  const compared = new Set(storeIds);
  const productOf = productFinder(products);
  const nextPurchase = new Map<Product | null, Purchase | null>(
    regulars.map(({ product }) => [product, null]),
  );
  for (const receipt of groceriesOf(purchases, currency)) {
    if (!receipt.storeId || !isRecentAt(confirmationDay(receipt), receipt)) continue;
    for (const line of receipt.lines) {
      const product = productOf(line);
      const next = nextPurchase.get(product);
      if (next === undefined || !showsShelfPrice({ receipt, line, size: null })) continue;
      nextPurchase.set(product, receipt);
      if (!next?.storeId || next.storeId === receipt.storeId) continue;
      const isNews = !compared.has(next.storeId) || !compared.has(receipt.storeId);
      if (isNews && isRecentAt(next.purchasedAt, receipt)) {
        compared.add(next.storeId).add(receipt.storeId);
      }
    }
  }
  return compared.size;
}
