import type { CategoryKey } from '../categories';
import {
  LIMITS,
  UNEDITED,
  type Catalogue,
  type Correction,
  type Line,
  type Product,
  type Receipt,
  type Size,
} from '../entities';
import { stampAfter, type Records } from '../sync';
import type { Instant } from '../time';
import { canonicalProductId, correctionId, identifyProduct, newProduct } from './identify';

/** What an edit that reaches into the user's receipts needs to see. */
export interface ProductLibrary extends Pick<Catalogue, 'product' | 'correction'> {
  receipts: readonly Receipt[];
}

type Changes = Partial<Records>;

/** The most entries that a product's lists may hold; the oldest give way. */
const LIST_LENGTH = 1000;

const edited = <T extends { updatedAt: Instant }>(
  record: T,
  change: Partial<T>,
  now: Instant,
): T => ({ ...record, ...change, updatedAt: stampAfter(record.updatedAt, now) });

const isLineOf = (product: Product, line: Line, library: ProductLibrary): boolean =>
  line.productId !== null && canonicalProductId(line.productId, library) === product.id;

function editLines(
  library: ProductLibrary,
  applies: (line: Line) => boolean,
  change: Partial<Line>,
  now: Instant,
): Receipt[] {
  return library.receipts
    .filter((receipt) => !receipt.deleted && receipt.lines.some(applies))
    .map((receipt) => {
      const lines = receipt.lines.map((line) => (applies(line) ? { ...line, ...change } : line));
      return edited(receipt, { lines }, now);
    });
}

/** A blank name changes nothing. */
export function renameProduct(product: Product, name: string, now: Instant): Changes {
  const displayName = name.trim().slice(0, LIMITS.nameLength);
  return displayName ? { products: [edited(product, { displayName }, now)] } : {};
}

/** Moves a product to a category, with every line on which it was bought. */
export function setProductCategory(
  product: Product,
  categoryId: CategoryKey,
  library: ProductLibrary,
  now: Instant,
): Changes {
  const moves = (line: Line) => line.categoryId !== categoryId && isLineOf(product, line, library);
  return {
    products: [edited(product, { defaultCategoryId: categoryId }, now)],
    receipts: editLines(library, moves, { categoryId }, now),
  };
}

/** Makes `source` count as `target`. Receipts stay as they are, so the merge can be undone. */
export function mergeProducts(source: Product, target: Product, now: Instant): Changes {
  if (source.id === target.id) return {};
  return { products: [edited(source, { mergedInto: target.id }, now)] };
}

export function undoMerge(source: Product, now: Instant): Changes {
  return { products: [edited(source, { mergedInto: null }, now)] };
}

/** Stops a pair from being suggested as the same product. */
export function markDifferent(product: Product, other: Product, now: Instant): Changes {
  const distinctFrom = [...new Set([...product.distinctFrom, other.id])].slice(-LIST_LENGTH);
  return { products: [edited(product, { distinctFrom }, now)] };
}

/** Records how much a store's pack holds, or with null forgets it. */
export function setPackSize(
  product: Product,
  storeId: string,
  size: Size | null,
  now: Instant,
): Changes {
  const others = product.sizes.filter((known) => known.storeId !== storeId);
  const sizes = size ? [...others, { ...size, storeId }].slice(-LIST_LENGTH) : others;
  return { products: [edited(product, { sizes }, now)] };
}

/** Makes one of a product's till names a product of its own, on past receipts and later ones. */
export function separateTillName(
  product: Product,
  tillName: string,
  library: ProductLibrary,
  now: Instant,
): Changes {
  const tillId = correctionId(tillName);
  // The id and the tidy name that it would derive are, as a rule, those of the product it leaves.
  let id = `product:${tillId}`;
  for (let count = 2; library.product(id); count += 1) id = `product:${tillId}:${count}`;
  const identity = identifyProduct(tillName);
  const sameName = identity.normalizedName === product.normalizedName;
  const displayName = (sameName && tillName.trim()) || identity.displayName;
  const separate = newProduct({ ...identity, displayName }, product.defaultCategoryId);
  const taught: Correction = library.correction(tillId) ?? {
    id: tillId,
    userId: '',
    updatedAt: UNEDITED,
    tillName,
    name: null,
    productId: null,
  };
  const leaves = (line: Line) =>
    isLineOf(product, line, library) && correctionId(line.rawName) === tillId;
  return {
    products: [edited(separate, { id, distinctFrom: [product.id] }, now)],
    corrections: [edited(taught, { productId: id }, now)],
    receipts: editLines(library, leaves, { productId: id }, now),
  };
}
