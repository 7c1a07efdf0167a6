import type { ReceiptKind } from '@capazo/core/entities';

import type { Wording } from '../parse/wording';

/** Habits of a till that the engine cannot always work out from one receipt. */
export interface Habits {
  /** The side of the name on which every row has its quantity. */
  quantityColumn?: 'before' | 'after';
  /** Multiples always show their unit price, so any other leading number belongs to the name. */
  pricesMultiples?: boolean;
  /** A row like `3 x 0.83` stands above its product, not under it. */
  measuresAbove?: boolean;
  /** Long names run on over the next rows: all, or only in its layout with lower-case letters. */
  wrapsNames?: boolean | 'mixed case';
  /** A saving on several products is already printed in parts, one under each. */
  spreadsOffers?: boolean;
  /** An unsigned coupon is always a payment, even where a smaller total follows it. */
  couponsPay?: boolean;
  /** Matches a saving that is printed after all the products, not under its own. */
  detachedOffer?: RegExp;
  /** Matches a tax class, code or other flag at the start or end of a name. */
  flag?: RegExp;
  /** The own-brand prefix, and what its font makes the recogniser read instead. */
  prefix?: { printed: string; misread: RegExp };
  /** Matches, at the start or end of a name, the code that a product shares with its offer. */
  offerCode?: RegExp;
}

/** Lists are comma-separated. Case, accents, punctuation, spaces and a few slips are ignored. */
export interface Chain extends Habits {
  key: string;
  name: string;
  country: 'GB' | 'ES';
  /** `grocery` unless given. */
  kind?: ReceiptKind;
  /** What it calls itself at the head of a receipt. A very short name must fill its row. */
  names: string;
  /** Tax numbers, company names and web addresses: one is proof, wherever it stands. */
  proofs?: string;
  /** Slogans, loyalty schemes and wording: it takes two. */
  hints?: string;
  /** Matches the row of an own-brand product, or a row that only its tills print so. */
  ownBrand?: RegExp;
  /** Wording of its own, or general wording that means something else here. */
  wording?: Wording;
}
