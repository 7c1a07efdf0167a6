import type { Catalogue, Line, Product, Size } from '../entities';
import { canonicalProductId } from '../products';
import type { Purchase } from '../receipts';

export type Products = Pick<Catalogue, 'product'>;

/** One line on which a product was bought. */
export interface Sighting {
  receipt: Purchase;
  line: Line;
  /** What one of the line's quantity holds: a pack, or 1 kg of loose goods. Null if unknown. */
  size: Size | null;
}

/** Finds the product that a line counts towards, following each product's merges only once. */
export function productFinder(products: Products): (line: Line) => Product | null {
  const found = new Map<string, Product | null>();
  return ({ productId }) => {
    if (productId === null) return null;
    const known = found.get(productId);
    if (known !== undefined) return known;
    const product = products.product(canonicalProductId(productId, products)) ?? null;
    found.set(productId, product);
    return product;
  };
}

export const suppliedSize = (product: Product | undefined, receipt: Purchase): Size | undefined =>
  product?.sizes.find((size) => size.storeId === receipt.storeId);

function sizeOf(line: Line, receipt: Purchase, product: Product, products: Products): Size | null {
  if (line.unit !== 'each') return { amount: 1, unit: line.unit };
  const size = line.size ?? suppliedSize(product, receipt);
  if (size || line.productId === null || line.productId === product.id) return size ?? null;
  return suppliedSize(products.product(line.productId), receipt) ?? null;
}

/** The lines of each product, or of `only` one, newest first. */
export function sightingsByProduct(
  purchases: readonly Purchase[],
  products: Products,
  only?: Product,
): Map<Product, Sighting[]> {
  const productOf = productFinder(products);
  const sightings = new Map<Product, Sighting[]>();
  for (const receipt of purchases) {
    for (const line of receipt.lines) {
      const product = productOf(line);
      if (!product || (only && product !== only)) continue;
      const sighting = { receipt, line, size: sizeOf(line, receipt, product, products) };
      const later = sightings.get(product);
      if (later) later.push(sighting);
      else sightings.set(product, [sighting]);
    }
  }
  return sightings;
}

export const isRefund = (line: Line): boolean => line.quantity <= 0 || line.lineTotal < 0;

/** A reduced, refunded or free line says nothing of what the store usually asks. */
export const showsShelfPrice = ({ line }: Sighting): boolean =>
  !line.reduced && line.quantity > 0 && line.unitPrice > 0 && line.lineTotal > 0;

/** Tills round a pack's size differently: 4 pints is 2.27 L at one and 2.272 L at the next. */
const SIZE_TOLERANCE = 0.01;

export const isSameSize = (a: Size, b: Size): boolean =>
  a.unit === b.unit && Math.abs(a.amount / b.amount - 1) <= SIZE_TOLERANCE;
