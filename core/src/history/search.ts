import type { Catalogue, Line, Receipt } from '../entities';
import { canonicalProductId } from '../products';
import { foldWords } from '../text';

/** Which of a query's terms a text holds, one bit for each. */
type TermBits = number;

const MOST_TERMS = 30;
const SHORTEST_PLURAL = 4;

function remembering<Value>(compute: (key: string) => Value): (key: string) => Value {
  const known = new Map<string, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}

/** `Co-op` is found by `co op` and by `coop`. Every word ends in a space. */
function searchable(text: string): string {
  const joined = text.replace(/[-&./]/g, '');
  return `${foldWords(joined === text ? text : `${text} ${joined}`)} `;
}

/** `eggs` also finds the whole word `egg`, but `peas` does not find `peach`. */
const formsOf = (term: string): string[] =>
  term.length >= SHORTEST_PLURAL && term.endsWith('s')
    ? [term, term.replace(/s$/, ' '), term.replace(/es$/, ' ')]
    : [term];

/**
 * Gives the lines of a receipt that a query finds, out of the given ones. They are returned as
 * they are where the store's name answers the whole query, and null where nothing does.
 */
export type Search = (receipt: Receipt, lines: readonly Line[]) => readonly Line[] | null;

/**
 * Makes searches that are blind to case and accents. Every term must be in the store's name or
 * in one line's names. Names repeat from receipt to receipt, so each is folded only once.
 */
export function createSearcher(): (query: string, catalogue: Catalogue) => Search {
  const folded = remembering(searchable);

  return (query, catalogue) => {
    const terms = query
      .split(/\s+/)
      .map(foldWords)
      .filter(Boolean)
      .slice(0, MOST_TERMS)
      .map(formsOf);
    const everyTerm: TermBits = 2 ** terms.length - 1;

    const inText = remembering((name): TermBits => {
      const text = folded(name);
      return terms.reduce(
        (bits, forms, at) => (forms.some((form) => text.includes(form)) ? bits | (1 << at) : bits),
        0,
      );
    });
    const inProduct = remembering((id) =>
      inText(catalogue.product(canonicalProductId(id, catalogue))?.displayName ?? ''),
    );
    const inLine = ({ rawName, name, productId }: Line) =>
      inText(rawName) | (name ? inText(name) : 0) | (productId ? inProduct(productId) : 0);

    return ({ storeId }, lines) => {
      const store = storeId ? catalogue.store(storeId) : undefined;
      const inStore = inText(store?.name ?? '') | inText(store?.chainKey ?? '');
      if (inStore === everyTerm) return lines;
      const found = lines.filter((line) => (inStore | inLine(line)) === everyTerm);
      return found.length > 0 ? found : null;
    };
  };
}
