import type { CategoryKey } from '../categories';
import { KEY_LENGTH, UNEDITED, type Catalogue, type Product, type Size } from '../entities';
import { foldWords } from '../text';

export interface ProductIdentity {
  normalizedName: string;
  displayName: string;
  size: Size | null;
}

/** What a till name says about the product and its pack. */
export function identifyProduct(tillName: string): ProductIdentity {
  return { normalizedName: foldWords(tillName), displayName: tillName.trim(), size: null };
}

/** The id derives from the normalized name, so two offline devices agree on it. */
export function newProduct(identity: ProductIdentity, categoryId: CategoryKey): Product {
  return {
    id: `product:${identity.normalizedName}`,
    userId: '',
    updatedAt: UNEDITED,
    normalizedName: identity.normalizedName,
    displayName: identity.displayName,
    defaultCategoryId: categoryId,
    mergedInto: null,
    distinctFrom: [],
    sizes: [],
  };
}

export const correctionId = (tillName: string): string =>
  `till:${foldWords(tillName).replaceAll(' ', '').slice(0, KEY_LENGTH)}`;

/**
 * The product that stands for `id` after the user's merges. Two devices can merge a pair in
 * opposite directions; the lowest id of such a ring then stands for all of it.
 */
export function canonicalProductId(id: string, catalogue: Pick<Catalogue, 'product'>): string {
  const path = [id];
  for (let current = id; ;) {
    const next = catalogue.product(current)?.mergedInto;
    if (!next || !catalogue.product(next)) return current;
    if (path.includes(next)) return path.slice(path.indexOf(next)).sort()[0] ?? next;
    path.push(next);
    current = next;
  }
}
