import { totalsByProduct, type ProductTotal } from '../compare';
import type { Catalogue } from '../entities';
import { isPurchase, type Purchase } from '../receipts';
import { foldText } from '../text';
import type { Hit } from './hits';

export const PRODUCT_ORDERS = ['often', 'recent', 'name'] as const;
export type ProductOrder = (typeof PRODUCT_ORDERS)[number];

const ascending = (a: string, b: string) => Number(a > b) - Number(a < b);

const lastBoughtFirst = (a: ProductTotal, b: ProductTotal) =>
  ascending(b.last.receipt.purchasedAt, a.last.receipt.purchasedAt);

const SORTS: Record<ProductOrder, (totals: ProductTotal[]) => ProductTotal[]> = {
  often: (totals) => totals.sort((a, b) => b.times - a.times || lastBoughtFirst(a, b)),
  recent: (totals) => totals.sort(lastBoughtFirst),
  name: (totals) =>
    totals
      .map((total) => ({ total, name: foldText(total.product.displayName) }))
      .sort((a, b) => ascending(a.name, b.name))
      .map(({ total }) => total),
};

function purchaseOf({ receipt, lines }: Hit): Purchase[] {
  if (!isPurchase(receipt)) return [];
  return [lines ? { ...receipt, lines: [...lines] } : receipt];
}

/** Everything that was bought on the lines that were found. */
export const productsOfHits = (
  hits: readonly Hit[],
  catalogue: Catalogue,
  order: ProductOrder,
): ProductTotal[] => SORTS[order](totalsByProduct(hits.flatMap(purchaseOf), catalogue));
