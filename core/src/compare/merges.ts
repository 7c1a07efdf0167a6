import { sort } from 'd3-array';

import type { Product } from '../entities';
import { canonicalProductId, type MergeSuggestion } from '../products';
import { foldWords } from '../text';
import { latestQuotes } from './prices';
import { REGULAR_TIMES, type Comparison } from './regulars';
import type { Products } from './sightings';
import type { ProductTotal } from './totals';

/** The suggestions that, if accepted, would put a regular product's prices at two stores side by side. */
export function usefulSuggestions(
  suggestions: readonly MergeSuggestion[],
  { totals, recent }: Comparison,
): MergeSuggestion[] {
  const times = new Map(totals.map((total) => [total.product, total.times]));
  return suggestions.filter(({ source, target }) => {
    const [ofSource, ofTarget] = [recent.get(source), recent.get(target)];
    if (!ofSource || !ofTarget) return false;
    const isRegular = (times.get(source) ?? 0) + (times.get(target) ?? 0) >= REGULAR_TIMES;
    return isRegular && latestQuotes([...ofSource, ...ofTarget]).length > 1;
  });
}

/** The products that the user has merged into this one, directly or through another. */
export const mergedInto = (
  product: Product,
  all: readonly Product[],
  products: Products,
): Product[] =>
  all.filter(
    (other) =>
      other.mergedInto !== null &&
      other.id !== product.id &&
      canonicalProductId(other.id, products) === product.id,
  );

/** What a product could be merged with: those that share most words with it, or its category, first. */
export function mergeCandidates(product: Product, totals: readonly ProductTotal[]): ProductTotal[] {
  const words = new Set(product.normalizedName.split(' '));
  return sort(
    totals.filter((other) => other.product.id !== product.id),
    (other) => -other.product.normalizedName.split(' ').filter((word) => words.has(word)).length,
    (other) => other.product.defaultCategoryId !== product.defaultCategoryId,
  );
}

/** Matches the products whose name holds every typed word, whatever its case and accents. */
export function namedLike(typed: string): (product: Product) => boolean {
  const words = foldWords(typed).split(' ').filter(Boolean);
  return ({ displayName, normalizedName }) =>
    words.every((word) => normalizedName.includes(word) || foldWords(displayName).includes(word));
}
