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

const termsOf = (query: string): string[][] =>
  query.split(/\s+/).map(foldWords).filter(Boolean).slice(0, MOST_TERMS).map(formsOf);

const termsIn = (text: string, terms: string[][]): TermBits =>
  terms.reduce(
    (bits, forms, at) => (forms.some((form) => text.includes(form)) ? bits | (1 << at) : bits),
    0,
  );

/** What all the lines with the same names and the same product have in common. */
interface Entry {
  serial: number;
  text: string;
  productId: string | null;
}

/**
 * Gives the lines of a receipt that a query finds: `receipt.lines` itself where the store's name
 * answers the whole query, and null where nothing does.
 */
export type Search = (receipt: Receipt) => readonly Line[] | null;

/** People buy the same things again and again, so a query tries each distinct line only once. */
export class SearchIndex {
  private readonly folded = remembering(searchable);
  private readonly entriesOfProduct = remembering(() => new Map<string, Entry>());
  private readonly entriesOfReceipt = new WeakMap<Receipt, Entry[]>();
  private size = 0;

  private entryOf({ rawName, name, productId }: Line): Entry {
    const names = name === null ? rawName : `${rawName} ${name}`;
    const entries = this.entriesOfProduct(productId ?? '');
    let entry = entries.get(names);
    if (!entry)
      entries.set(names, (entry = { serial: this.size++, text: searchable(names), productId }));
    return entry;
  }

  /** A search adds the receipts it meets. Adding them beforehand makes the first one quicker. */
  add(receipt: Receipt): Entry[] {
    let entries = this.entriesOfReceipt.get(receipt);
    if (!entries) {
      entries = receipt.lines.map((line) => this.entryOf(line));
      this.entriesOfReceipt.set(receipt, entries);
    }
    return entries;
  }

  /** Blind to case and accents. Every term must be in the store's name or in one line's names. */
  search(query: string, catalogue: Catalogue): Search {
    const terms = termsOf(query);
    const everyTerm: TermBits = 2 ** terms.length - 1;
    const inName = (name: string | null | undefined) => termsIn(this.folded(name ?? ''), terms);
    const inStore = remembering(
      (id) => inName(catalogue.store(id)?.name) | inName(catalogue.store(id)?.chainKey),
    );
    const inProduct = remembering((id) =>
      inName(catalogue.product(canonicalProductId(id, catalogue))?.displayName),
    );
    const tried = new Array<TermBits>(this.size);
    const inEntry = ({ serial, text, productId }: Entry) =>
      (tried[serial] ??= termsIn(text, terms) | inProduct(productId ?? ''));

    return (receipt) => {
      const wanted = everyTerm & ~inStore(receipt.storeId ?? '');
      if (wanted === 0) return receipt.lines;
      const entries = this.add(receipt);
      const found = receipt.lines.filter(
        (_line, at) => entries[at] && (inEntry(entries[at]) & wanted) === wanted,
      );
      return found.length > 0 ? found : null;
    };
  }
}
