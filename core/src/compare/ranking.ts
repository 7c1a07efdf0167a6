import { millsToMinor, minorToMills, roundHalfAway, sumOf, type Mills, type Minor } from '../money';
import { dayOf, daysBetween, type Day } from '../time';
import { amountIn, chooseYardstick, ownBasis } from './basis';
import { exactPrice, latestQuotes, storePrice, type StorePrice } from './prices';
import { isRefund, type Sighting } from './sightings';

const DAYS_IN_MONTH = 30;

export interface Verdict {
  cheapest: StorePrice;
  /** After discounts. This and the quantity are in the basis of the cheapest price. */
  averagePaid: Mills;
  monthlyQuantity: number;
  /** What always buying at the cheapest store would save in a month. Never negative. */
  saving: Minor;
}

export interface Ranking {
  /** The stores' latest prices that are like for like, the cheapest first. */
  ranked: StorePrice[];
  /** Those that cannot be set against them, as a rule for want of a pack size. */
  unranked: StorePrice[];
  /** Null until two stores are ranked. */
  verdict: Verdict | null;
}

function verdictFor(cheapest: StorePrice, bought: readonly Sighting[], today: Day): Verdict {
  const { basis } = cheapest;
  const quantity = bought.reduce(
    (sum, each) => sum + each.line.quantity * amountIn(basis, each),
    0,
  );
  const averagePaid = minorToMills(sumOf(bought, ({ line }) => line.lineTotal)) / quantity;
  const firstDay = dayOf((bought.at(-1) ?? cheapest).receipt.purchasedAt);
  const monthlyQuantity = quantity / Math.max(1, daysBetween(firstDay, today) / DAYS_IN_MONTH);
  const overpaid = Math.max(0, averagePaid - exactPrice(cheapest, basis));
  return {
    cheapest,
    averagePaid: roundHalfAway(averagePaid),
    monthlyQuantity,
    saving: millsToMinor(overpaid * monthlyQuantity),
  };
}

/** Sets side by side each store's latest price among one product's sightings. */
export function rankStores(sightings: readonly Sighting[], today: Day): Ranking {
  const latest = latestQuotes(sightings);
  const yardstick = chooseYardstick(latest);
  const ranked = latest
    .filter(yardstick.fits)
    .map((quote) => storePrice(quote, yardstick.basis))
    .sort((a, b) => a.price - b.price);
  const unranked = latest
    .filter((quote) => !yardstick.fits(quote))
    .map((quote) => storePrice(quote, ownBasis(quote)));

  const [cheapest, rival] = ranked;
  if (!cheapest || !rival) return { ranked, unranked, verdict: null };
  const bought = sightings.filter((each) => !isRefund(each.line) && yardstick.fits(each));
  return { ranked, unranked, verdict: verdictFor(cheapest, bought, today) };
}

export const pricesOf = ({ ranked, unranked }: Ranking): StorePrice[] => [...ranked, ...unranked];

/** Stores that tie are all cheapest, unless every store ties. */
export const isCheapest = (price: StorePrice, { ranked, verdict }: Ranking): boolean =>
  ranked.includes(price) &&
  price.price === verdict?.cheapest.price &&
  ranked.some((rival) => rival.price > price.price);

/** What a ranking has to tell, from the most to the least. `unlike` prices cannot be ranked. */
export const STANDINGS = ['saving', 'best', 'unlike', 'oneStore', 'noPrice'] as const;
export type Standing = (typeof STANDINGS)[number];

export function standingOf({ ranked, unranked, verdict }: Ranking): Standing {
  if (verdict) return verdict.saving > 0 ? 'saving' : 'best';
  if (unranked.length > 0) return 'unlike';
  return ranked.length > 0 ? 'oneStore' : 'noPrice';
}
