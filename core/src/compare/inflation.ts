import { groups, sum } from 'd3-array';

import { groceriesOf, purchasesIn } from '../analytics';
import type { Product } from '../entities';
import type { Minor } from '../money';
import type { Purchase } from '../receipts';
import { addDays, dayOf, daysBetween, type Day } from '../time';
import { couldBeSamePack } from './basis';
import { isQuote, type Quote } from './prices';
import { isSameSize, sightingsByProduct, type Products, type Sighting } from './sightings';

const YEAR_DAYS = 365;
/** Prices closer together than this show a passing offer rather than a trend. */
const LEAST_DAYS_APART = 28;
/** A rate that rests on fewer products says more about them than about prices. */
export const LEAST_PRODUCTS = 3;

/** The purchases of one pack at one store. */
interface Run {
  first: Quote;
  last: Quote;
  spent: Minor;
}

export interface PriceMove extends Run {
  product: Product;
  /** Of the printed price: 0.1 is a rise of 10%. */
  change: number;
}

export interface Inflation {
  productCount: number;
  /** The moves' mean, weighted by spending. Null where the products are too few. */
  rate: number | null;
  /** Each risen product's steepest rise, the steepest first. */
  risers: PriceMove[];
}

const isSameShelf = (a: Quote, b: Quote): boolean =>
  a.receipt.storeId === b.receipt.storeId &&
  a.line.unit === b.line.unit &&
  (a.size && b.size ? isSameSize(a.size, b.size) : a.size === b.size);

const spansEnough = ({ first, last }: Run): boolean =>
  first !== last &&
  daysBetween(dayOf(first.receipt.purchasedAt), dayOf(last.receipt.purchasedAt)) >=
    LEAST_DAYS_APART;

function movesOf(product: Product, sightings: readonly Sighting[]): PriceMove[] {
  const runs: Run[] = [];
  for (const quote of sightings.filter(isQuote)) {
    const run = runs.find(({ last }) => isSameShelf(last, quote));
    if (!run) runs.push({ first: quote, last: quote, spent: quote.line.lineTotal });
    else if (couldBeSamePack(quote, run.last)) {
      run.first = quote;
      run.spent += quote.line.lineTotal;
    }
  }
  return runs.filter(spansEnough).map((run) => ({
    ...run,
    product,
    change: run.last.line.unitPrice / run.first.line.unitPrice - 1,
  }));
}

/** How prices moved in the year up to a day: the same pack of a product at the same store. */
export function inflationOf(
  purchases: readonly Purchase[],
  products: Products,
  { currency, until }: { currency: string; until: Day },
): Inflation {
  const span = { from: addDays(until, 1 - YEAR_DAYS), to: until };
  const bought = sightingsByProduct(groceriesOf(purchasesIn(purchases, span), currency), products);
  const moves = [...bought].flatMap(([product, sightings]) => movesOf(product, sightings));
  moves.sort((a, b) => b.change - a.change);

  const steepest = groups(moves, (move) => move.product.id).flatMap(([, [move]]) => move ?? []);
  const mean = sum(moves, (move) => move.change * move.spent) / sum(moves, (move) => move.spent);
  return {
    productCount: steepest.length,
    rate: steepest.length >= LEAST_PRODUCTS ? mean : null,
    risers: steepest.filter((move) => move.change > 0),
  };
}
