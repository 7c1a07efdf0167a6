import type { CategoryKey } from '@capazo/core/categories';
import type { Unit } from '@capazo/core/entities';

export interface Shop {
  name: string;
  chainKey: string | null;
  /** The rows at the top of its receipts. */
  letterhead: readonly string[];
  /** How it prints a loyalty saving, if it gives any. */
  loyalty?: string;
}

export interface Grocer extends Shop {
  /** How many of every twenty trips go here. */
  trips: number;
  /** Its prices, against those in the list of goods. */
  dearness: number;
  /** The last digits on which its prices end. */
  endings: readonly number[];
  tillName: (names: { name: string; short: string; pack: string }) => string;
}

/** A pack of `kg` is sold loose, by weight. Prices are today's, in whole currency units. */
export type GoodsRow = readonly [
  name: string,
  short: string,
  pack: string,
  price: number,
  popularity: number,
];

export interface OtherShop extends Shop {
  category: CategoryKey;
  sells: readonly (readonly [name: string, price: number, unit?: Unit])[];
}

/** The shops of one country, what they sell, and the words on their receipts. */
export interface Market {
  currency: 'GBP' | 'EUR';
  locale: 'en' | 'es';
  grocers: readonly Grocer[];
  otherShops: readonly OtherShop[];
  goods: Partial<Record<CategoryKey, readonly GoodsRow[]>>;
  /** Each flavour of each of these foods is a product, which gives a long history its variety. */
  rarities: {
    flavours: string;
    foods: Partial<Record<CategoryKey, string>>;
    name: (flavour: string, food: string) => string;
  };
  wording: { coupon: string; total: string; card: string; farewell: string };
}
