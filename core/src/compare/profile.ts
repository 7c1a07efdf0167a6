import { groups } from 'd3-array';

import { isWithin, type Viewpoint } from '../analytics';
import { sumOf } from '../money';
import { canonicalProductId, correctionId } from '../products';
import type { Purchase } from '../receipts';
import { dayOf, type Day } from '../time';
import { chooseYardstick, ownBasis, type Basis } from './basis';
import { isQuote, latestQuotes, storePrice, type StorePrice } from './prices';
import { pricesOf, rankStores, type Ranking } from './ranking';
import { recentSpan } from './regulars';
import { isRefund, sightingsByProduct, type Products, type Sighting } from './sightings';
import type { ProductTotal } from './totals';

export interface PriceHistory {
  basis: Basis;
  /** One for each store, with its prices oldest first. */
  lines: { storeId: string; prices: StorePrice[] }[];
  /** How many prices are in another basis, and so are not among them. */
  leftOut: number;
}

export interface TillName {
  name: string;
  storeIds: string[];
}

/** All that is known of one product. Its figures are in one currency; its lists are complete. */
export interface ProductProfile extends Omit<ProductTotal, 'last'>, Ranking {
  /** The user's own, unless the product was only ever bought in another. */
  currency: string;
  /** The latest price at each store that has none recent enough to rank. */
  stale: StorePrice[];
  history: PriceHistory;
  sightings: Sighting[];
  /** Its own, without those of the products merged into it. */
  tillNames: TillName[];
}

/** Those that pass, or all of them where none does. */
function preferring(sightings: Sighting[], passes: (receipt: Purchase) => boolean): Sighting[] {
  const passing = sightings.filter(({ receipt }) => passes(receipt));
  return passing.length > 0 ? passing : sightings;
}

function historyOf(sightings: readonly Sighting[], { ranked }: Ranking): PriceHistory {
  const basis = ranked[0]?.basis ?? chooseYardstick(latestQuotes(sightings)).basis;
  const fits = ({ line, size }: Sighting) =>
    basis === 'item' ? line.unit === 'each' : size?.unit === basis;
  const quotes = sightings.filter(isQuote);
  const prices = quotes.filter(fits).map((quote) => storePrice(quote, basis));
  const byStore = groups(prices, (price) => price.storeId);
  return {
    basis,
    lines: byStore.map(([storeId, newestFirst]) => ({ storeId, prices: newestFirst.reverse() })),
    leftOut: quotes.length - prices.length,
  };
}

function tillNamesOf(sightings: readonly Sighting[]): TillName[] {
  const printed = groups(sightings, ({ line }) => line.rawName).filter(([name]) => name.trim());
  return groups(printed, ([name]) => correctionId(name)).map(([, spellings]) => {
    const storeIds = spellings.flatMap(([, seen]) =>
      seen.flatMap((one) => one.receipt.storeId ?? []),
    );
    return { name: spellings[0]?.[0] ?? '', storeIds: [...new Set(storeIds)] };
  });
}

function pricingOf(sightings: readonly Sighting[], today: Day) {
  const recent = recentSpan(today);
  const isComparable = ({ receipt }: Sighting) =>
    receipt.kind === 'grocery' && isWithin(dayOf(receipt.purchasedAt), recent);
  const ranking = rankStores(sightings.filter(isComparable), today);
  const priced = new Set(pricesOf(ranking).map((price) => price.storeId));
  const stale = latestQuotes(sightings)
    .filter((quote) => !priced.has(quote.receipt.storeId))
    .map((quote) => storePrice(quote, ownBasis(quote)));
  return { ...ranking, stale, history: historyOf(sightings, ranking) };
}

/** Takes the id of any product, merged or not. Null if there is none. */
export function profileProduct(
  id: string,
  purchases: readonly Purchase[],
  products: Products,
  viewpoint: Viewpoint,
): ProductProfile | null {
  const product = products.product(canonicalProductId(id, products));
  if (!product) return null;
  const sightings = sightingsByProduct(purchases, products, product).get(product) ?? [];

  const [newest] = preferring(sightings, (receipt) => receipt.currency === viewpoint.currency);
  const { currency } = newest?.receipt ?? viewpoint;
  const counted = preferring(
    sightings.filter(({ receipt }) => receipt.currency === currency),
    (receipt) => receipt.kind === 'grocery',
  );
  return {
    product,
    currency,
    times: new Set(counted.flatMap(({ line, receipt }) => (isRefund(line) ? [] : receipt))).size,
    spent: sumOf(counted, ({ line }) => line.lineTotal),
    ...pricingOf(counted, viewpoint.today),
    sightings,
    tillNames: tillNamesOf(sightings.filter(({ line }) => line.productId === product.id)),
  };
}
