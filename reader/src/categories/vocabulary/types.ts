import type { CategoryKey } from '@capazo/core/categories';

/**
 * A category's terms, by how much they say. Terms are in lower case without accents, as a rule
 * singular, with white space between them. A hyphen joins the words of a phrase, which leaves out
 * particles such as "and", "of" and "de".
 */
export interface Terms {
  /** What a product is, whatever it is made of: soup, crisps, shampoo. */
  heads?: string;
  /** Makers of one kind of product. */
  brands?: string;
  /** Products that are also ingredients, flavours or scents of others: chicken, lemon. */
  goods?: string;
  /** Words that only lean this way: varieties, cuts, and makers of many things. */
  hints?: string;
}

export type Vocabulary = Partial<Record<CategoryKey, Terms>>;
