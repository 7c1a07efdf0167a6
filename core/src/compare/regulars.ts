import { groups } from 'd3-array';

import { groceriesOf, purchasesIn, type Span, type Viewpoint } from '../analytics';
import type { Product } from '../entities';
import { sumOf, type Minor } from '../money';
import type { Purchase } from '../receipts';
import { addDays, type Day } from '../time';
import { isCheapest, pricesOf, rankStores, type Ranking } from './ranking';
import { sightingsByProduct, type Products, type Sighting } from './sightings';
import { totalsByProduct, type ProductTotal } from './totals';

/** A product is regular once it is on this many receipts. */
export const REGULAR_TIMES = 3;
export const RECENT_DAYS = 90;

/** It runs to tomorrow, which a till in another time zone may have reached already. */
export const recentSpan = (today: Day): Span => ({
  from: addDays(today, -RECENT_DAYS),
  to: addDays(today, 1),
});

export type Regular = ProductTotal & Ranking;

export interface Comparison {
  currency: string;
  /** The largest saving first, then the most often bought. */
  regulars: Regular[];
  /** The sum of the monthly savings. */
  saving: Minor;
  /** The stores whose price for some regular product stands beside another store's. */
  storeIds: ReadonlySet<string>;
  /** Recent groceries in another currency, whose prices are not compared. */
  leftOut: Purchase[];
  /** What it was made from: every product bought, regular or not, and its recent lines. */
  totals: ProductTotal[];
  recent: ReadonlyMap<Product, Sighting[]>;
}

const savingOf = (regular: Regular): Minor => regular.verdict?.saving ?? 0;

const UNPRICED: Ranking = { ranked: [], unranked: [], verdict: null };

export function compareRegulars(
  purchases: readonly Purchase[],
  products: Products,
  { currency, today }: Viewpoint,
): Comparison {
  const groceries = groceriesOf(purchases, currency);
  const recent = sightingsByProduct(purchasesIn(groceries, recentSpan(today)), products);
  const totals = totalsByProduct(groceries, products);
  const regulars = totals
    .filter((total) => total.times >= REGULAR_TIMES)
    .map((total): Regular => {
      const sightings = recent.get(total.product);
      return { ...total, ...(sightings ? rankStores(sightings, today) : UNPRICED) };
    })
    .sort((a, b) => savingOf(b) - savingOf(a) || b.times - a.times);
  const rivals = regulars.map(pricesOf).filter((prices) => prices.length > 1);
  return {
    currency,
    regulars,
    saving: sumOf(regulars, savingOf),
    storeIds: new Set(rivals.flat().map((price) => price.storeId)),
    leftOut: purchasesIn(purchases, recentSpan(today)).filter(
      (purchase) => purchase.kind === 'grocery' && purchase.currency !== currency,
    ),
    totals,
    recent,
  };
}

/** For how many regular products each store is the cheapest, the most first. */
export function cheapestStores({ regulars }: Comparison): { storeId: string; wins: number }[] {
  const best = regulars.flatMap((each) => each.ranked.filter((price) => isCheapest(price, each)));
  return groups(best, (price) => price.storeId)
    .map(([storeId, prices]) => ({ storeId, wins: prices.length }))
    .sort((a, b) => b.wins - a.wins);
}

/** What the receipts still lack, or null once some regular product has prices at two stores. */
export function missingForComparison({ regulars, storeIds }: Comparison) {
  if (storeIds.size > 0) return null;
  if (regulars.length === 0) return 'regulars';
  return regulars.some(({ ranked }) => ranked.length > 0) ? 'stores' : 'recent';
}
