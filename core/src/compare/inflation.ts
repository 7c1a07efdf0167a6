import { group, groups, sum } from 'd3-array';

import { groceriesOf, purchasesIn } from '../analytics';
import type { Product } from '../entities';
import { sumOf, type Minor } from '../money';
import type { Purchase } from '../receipts';
import { addDays, dayOf, daysBetween, type Day } from '../time';
import { couldBeSamePack } from './basis';
import { quotesByStore, type Quote } from './prices';
import { sightingsByProduct, type Products } from './sightings';

const YEAR_DAYS = 365;
/** Prices closer together than this show a passing offer rather than a trend. */
const LEAST_DAYS_APART = 28;
/** A rate that rests on fewer products says more about them than about prices. */
export const LEAST_PRODUCTS = 3;

/** How one pack's printed price moved at one store. */
export interface PriceMove {
  product: Product;
  first: Quote;
  last: Quote;
  /** 0.1 is a rise of 10%. */
  change: number;
  spent: Minor;
}

export interface Inflation {
  productCount: number;
  /** The moves' mean, weighted by spending. Null where the products are too few. */
  rate: number | null;
  /** Each risen product's steepest rise, the steepest first. */
  risers: PriceMove[];
}

const packOf = ({ line, size }: Quote) => `${line.unit} ${size?.amount} ${size?.unit}`;

function moveOf(product: Product, quotes: readonly Quote[]): PriceMove | [] {
  const [last] = quotes;
  const alike = quotes.filter((quote) => last && couldBeSamePack(quote, last));
  const first = alike.at(-1);
  if (!first || !last) return [];
  const days = daysBetween(dayOf(first.receipt.purchasedAt), dayOf(last.receipt.purchasedAt));
  if (days < LEAST_DAYS_APART) return [];
  const change = last.line.unitPrice / first.line.unitPrice - 1;
  return { product, first, last, change, spent: sumOf(alike, ({ line }) => line.lineTotal) };
}

/** How prices moved in the year up to a day: the same pack of a product at the same store. */
export function inflationOf(
  purchases: readonly Purchase[],
  products: Products,
  { currency, until }: { currency: string; until: Day },
): Inflation {
  const span = { from: addDays(until, 1 - YEAR_DAYS), to: until };
  const bought = sightingsByProduct(groceriesOf(purchasesIn(purchases, span), currency), products);
  const moves = [...bought].flatMap(([product, sightings]) =>
    quotesByStore(sightings)
      .flatMap((quotes) => [...group(quotes, packOf).values()])
      .flatMap((quotes) => moveOf(product, quotes)),
  );
  moves.sort((a, b) => b.change - a.change);

  const steepest = groups(moves, (move) => move.product.id).flatMap(([, [move]]) => move ?? []);
  const mean = sum(moves, (move) => move.change * move.spent) / sum(moves, (move) => move.spent);
  return {
    productCount: steepest.length,
    rate: steepest.length >= LEAST_PRODUCTS ? mean : null,
    risers: steepest.filter((move) => move.change > 0),
  };
}
