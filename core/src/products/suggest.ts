import type { Product } from '../entities';

/** Two products that are likely the same. Accepting it merges `source` into `target`. */
export interface MergeSuggestion {
  source: Product;
  target: Product;
  /** From 0 to 1. */
  likeness: number;
}

/** Likely-same pairs that automatic matching was not sure of, the likeliest first. */
export function suggestMerges(products: readonly Product[]): MergeSuggestion[] {
  const standing = products.filter((product) => product.mergedInto === null);
  const byName = new Map(standing.map((product) => [product.normalizedName, product]));
  return standing.flatMap((source) => {
    const target = byName.get(source.normalizedName.split(' ').slice(1).join(' '));
    if (!target || source.distinctFrom.includes(target.id)) return [];
    return target.distinctFrom.includes(source.id) ? [] : [{ source, target, likeness: 0.7 }];
  });
}
