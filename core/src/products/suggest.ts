import type { Product } from '../entities';
import { canonicalProductId } from './identify';
import { addTo } from './lexicon/dictionary';
import { likenessWithExtra, likenessWithSwap } from './likeness';

/** Two products that are likely the same. Accepting it merges `source` into `target`. */
export interface MergeSuggestion {
  source: Product;
  target: Product;
  /** From 0 to 1. */
  likeness: number;
}

/** A product's normalized name with one word left out. */
interface Gap {
  product: Product;
  word: string;
}

const LEAST_LIKENESS = 0.55;
const MOST_PER_PRODUCT = 3;
/** Words are compared with this many neighbours in alphabetical order, not each with each. */
const NEIGHBOURS = 4;
const MOST_WORDS = 8;

const without = (words: readonly string[], at: number) => words.filter((_, index) => index !== at);
const pairId = (a: string, b: string) => (a < b ? `${a}\n${b}` : `${b}\n${a}`);

/** Pairs where one name is the other with up to two more words. */
function longerNames(products: readonly Product[]): MergeSuggestion[] {
  const byName = new Map(products.map((product) => [product.normalizedName, product]));
  const found: MergeSuggestion[] = [];
  const shorten = (source: Product, words: readonly string[], likeness: number): void => {
    if (likeness < LEAST_LIKENESS || words.length === 0 || words.length > MOST_WORDS) return;
    const target = byName.get(words.join(' '));
    if (target) found.push({ source, target, likeness });
    words.forEach((word, at) =>
      shorten(source, without(words, at), likeness * likenessWithExtra(word)),
    );
  };
  for (const product of products) shorten(product, product.normalizedName.split(' '), 1);
  return found;
}

/** Pairs whose names differ in one word, which one of them has cut short or misspelt. */
function misspeltNames(products: readonly Product[]): MergeSuggestion[] {
  const byRest = new Map<string, Gap[]>();
  for (const product of products) {
    const words = product.normalizedName.split(' ').slice(0, MOST_WORDS);
    words.forEach((word, at) => addTo(byRest, without(words, at).join(' '), { product, word }));
  }
  return [...byRest.values()].flatMap((gaps) =>
    gaps
      .sort((a, b) => (a.word < b.word ? -1 : 1))
      .flatMap((a, at) =>
        gaps.slice(at + 1, at + 1 + NEIGHBOURS).flatMap((b) => {
          const likeness = likenessWithSwap(a.word, b.word);
          if (likeness === 0) return [];
          // The word that says less is the one that was misread.
          const misread = likenessWithExtra(a.word) >= likenessWithExtra(b.word);
          const [source, target] = misread ? [a.product, b.product] : [b.product, a.product];
          return { source, target, likeness };
        }),
      ),
  );
}

const inOneCategory = ({ source, target }: MergeSuggestion): boolean =>
  source.defaultCategoryId === target.defaultCategoryId ||
  [source, target].some((product) => product.defaultCategoryId === 'other');

/**
 * Likely-same pairs that automatic matching was not sure of, the likeliest first. Takes all of a
 * user's products: those that were merged lend their names, and their refusals, to what they joined.
 */
export function suggestMerges(products: readonly Product[]): MergeSuggestion[] {
  const byId = new Map(products.map((product) => [product.id, product]));
  const standingId = (id: string) => canonicalProductId(id, { product: (one) => byId.get(one) });
  const standing = (product: Product) => byId.get(standingId(product.id)) ?? product;
  const settled = new Set(
    products.flatMap(({ id, distinctFrom }) =>
      distinctFrom.map((other) => pairId(standingId(id), standingId(other))),
    ),
  );
  const timesOffered = new Map<string, number>();
  const offers = ({ id }: Product) => timesOffered.get(id) ?? 0;

  const candidates = [...longerNames(products), ...misspeltNames(products)]
    .filter(({ source, target }) => source !== target)
    .map((pair) => ({ ...pair, source: standing(pair.source), target: standing(pair.target) }))
    .filter((pair) => pair.source !== pair.target && inOneCategory(pair))
    .sort((a, b) => b.likeness - a.likeness);

  const suggestions: MergeSuggestion[] = [];
  for (const candidate of candidates) {
    const pair = [candidate.source, candidate.target];
    const id = pairId(candidate.source.id, candidate.target.id);
    if (settled.has(id) || pair.some((product) => offers(product) >= MOST_PER_PRODUCT)) continue;
    settled.add(id);
    for (const product of pair) timesOffered.set(product.id, offers(product) + 1);
    suggestions.push(candidate);
  }
  return suggestions;
}
