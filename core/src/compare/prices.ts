import { minorToMills, roundHalfAway, type Mills } from '../money';
import { dayOf, type Day } from '../time';
import { amountIn, type Basis } from './basis';
import { showsShelfPrice, type Sighting } from './sightings';

/** A shelf price seen at a known store. */
export interface Quote extends Sighting {
  receipt: Sighting['receipt'] & { storeId: string };
}

export interface StorePrice extends Quote {
  storeId: string;
  day: Day;
  basis: Basis;
  /** The printed price, for one of `basis`. */
  price: Mills;
  /** The same after the line's discount, where it had one. */
  offerPrice: Mills | null;
}

export const isQuote = (sighting: Sighting): sighting is Quote =>
  sighting.receipt.storeId !== null && showsShelfPrice(sighting);

/** Each store's latest shelf price, the newest first. */
export function latestQuotes(sightings: readonly Sighting[]): Quote[] {
  const latest = new Map<string, Quote>();
  for (const quote of sightings) {
    if (isQuote(quote) && !latest.has(quote.receipt.storeId))
      latest.set(quote.receipt.storeId, quote);
  }
  return [...latest.values()];
}

/** Not rounded, since it is yet to be multiplied or compared. */
export const exactPrice = (sighting: Sighting, basis: Basis): number =>
  sighting.line.unitPrice / amountIn(basis, sighting);

export function storePrice(quote: Quote, basis: Basis): StorePrice {
  const { receipt, line, size } = quote;
  const paid = minorToMills(line.lineTotal) / line.quantity / amountIn(basis, quote);
  return {
    receipt,
    line,
    size,
    storeId: receipt.storeId,
    day: dayOf(receipt.purchasedAt),
    basis,
    price: roundHalfAway(exactPrice(quote, basis)),
    offerPrice: line.discount > 0 ? roundHalfAway(paid) : null,
  };
}
