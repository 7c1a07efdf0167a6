import type { Line, Product } from '../entities';
import type { Minor } from '../money';
import type { Purchase } from '../receipts';
import { isRefund, productFinder, type Products } from './sightings';

export interface ProductTotal {
  product: Product;
  /** On how many receipts: three tins in one basket are one time. */
  times: number;
  /** After its lines' own discounts and refunds. */
  spent: Minor;
  /** Its newest line that is no refund, if it has any such. */
  last: { receipt: Purchase; line: Line };
}

export function totalsByProduct(
  purchases: readonly Purchase[],
  products: Products,
): ProductTotal[] {
  const productOf = productFinder(products);
  const tallies = new Map<Product, ProductTotal & { counted: Purchase | null }>();
  for (const receipt of purchases) {
    for (const line of receipt.lines) {
      const product = productOf(line);
      if (!product) continue;
      let tally = tallies.get(product);
      if (!tally) {
        tally = { product, times: 0, spent: 0, last: { receipt, line }, counted: null };
        tallies.set(product, tally);
      }
      tally.spent += line.lineTotal;
      if (tally.counted === receipt || isRefund(line)) continue;
      if (tally.times === 0) tally.last = { receipt, line };
      tally.counted = receipt;
      tally.times += 1;
    }
  }
  return [...tallies.values()];
}

/** The products that most was spent on, the most first. */
export const topProducts = (purchases: readonly Purchase[], products: Products): ProductTotal[] =>
  totalsByProduct(purchases, products)
    .filter((total) => total.spent > 0)
    .sort((a, b) => b.spent - a.spent);
