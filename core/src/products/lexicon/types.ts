/**
 * What a word does in a name. Only nouns keep their order: milk chocolate is not chocolate milk,
 * but a form such as soup is what the product is wherever it stands. A brand is a maker's name, and
 * a label a supermarket's own.
 */
export type Role =
  'noun' | 'form' | 'qualifier' | 'brand' | 'label' | 'pack' | 'filler' | 'unknown';

export interface Word {
  /** The same for every spelling, number and gender of the word. */
  key: string;
  shown: string;
  role: Role;
  /** The till printed less than is shown. */
  expanded?: boolean;
  /** What the till printed, folded, where that could be short for another word. */
  stump?: string;
  /** It ends with a full stop or at the edge of the paper, so it may well have been cut short. */
  cut?: boolean;
  /** Even if unknown it is no packer's name: it follows `with`, or the other language has it. */
  telling?: boolean;
  /** A stump stands for it only where no everyday word fits. */
  rare?: boolean;
  /** It is spelt another way than its key, as a rule in Catalan. */
  variant?: boolean;
}

/** Words with white space between them, spelt as they are shown. An underscore makes two into one. */
type List = string;

/** Entries of the form `left: right`, with a semicolon after each. */
export type Table = string;

/** Less common words. Knowing them keeps them from being overlooked as a packer's name. */
export interface RareWords {
  things: List;
  qualifiers: List;
}

/** The words of one language. */
export interface Vocabulary {
  nouns: List;
  forms: List;
  qualifiers: List;
  /** Words that say nothing about which product it is. */
  fillers: List;
  /** Fillers that say how it is packed or sold, and are not shown. */
  packs: List;
  rare: RareWords;
  /** `word: other spelling, other spelling`. Each is shown as it is spelt. */
  variants: Table;
  /** `in full: short, short` */
  abbreviations: Table;
  /** Gives a word's plurals and genders. */
  inflect: (word: string, role: Role) => string[];
}

/** Everyday products, whose names may carry certain words without naming anything else. */
export interface StapleGroup {
  /**
   * A word that the lexicon lacks is a packer beside produce and commodities, and a flavour beside
   * treats. Beside goods that also come seasoned it is a flavour, unless it is as short as a code.
   */
  kind: 'produce' | 'commodity' | 'seasoned' | 'treat';
  /** Words that any staple of the group may carry. */
  optional: List;
  /**
   * `name, other name: optional words`, where the colon and what follows may be left out.
   * `apple|pear juice` is short for a staple of each, and an optional `%` is any percentage.
   */
  staples: Table;
}

/** Which different wordings of one language mean the same product. */
export interface Equivalences {
  /** `wording: other wording, other wording` */
  synonyms: Table;
  /** `wording: word`, for a word that means more when it is the whole name, spelt just so. */
  alone: Table;
  /** `words: words that go without saying beside any of those` */
  implied: Table;
  /** Words of praise or pack size, which say nothing beside a noun unless a staple needs them. */
  puffery: List;
  /** `drink: plants whose name, alone on a carton, means their milk` */
  plantMilks: Table;
  stapleGroups: readonly StapleGroup[];
}
