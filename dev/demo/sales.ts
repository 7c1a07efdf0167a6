import type { ReceiptKind } from '@capazo/core/entities';
import type { ExtractedLine } from '@capazo/core/extraction';
import { addDays, type Day, type WallClock } from '@capazo/core/time';

import { groceryBasket, otherBasket } from './baskets';
import { Dice } from './dice';
import { SPAIN } from './markets/es';
import type { Market, Shop } from './markets/types';
import { UK } from './markets/uk';
import { stockShelves, type Shelves } from './shelves';

export interface HistoryOptions {
  country: 'uk' | 'es';
  /** The day of the newest receipt. */
  today: Day;
  receipts?: number;
  /** How far back the receipts go. */
  days?: number;
  /** Without it, grocery baskets range from a top-up to a weekly shop. */
  linesPerReceipt?: number;
  seed?: number;
}

/** One invented visit to a shop. */
export interface Sale {
  id: string;
  market: Market;
  shop: Shop;
  kind: ReceiptKind;
  purchasedAt: WallClock;
  lines: ExtractedLine[];
}

const STREAK_DAYS = 9;
/** Counted from the newest receipt, so that the latest week has one of each. */
const OTHER_SPENDING = { first: 2, every: 8 };
const ABROAD = 5;
/** A history with this many receipts buys rare products as often as any does. */
const LONG_HISTORY = 1500;
const MOST_NOVELTY = 0.3;

/** How many days ago each visit was, newest first: a running streak on top of a steady habit. */
function visitDays(receipts: number, days: number, dice: Dice): number[] {
  const streak = Math.min(STREAK_DAYS, days, Math.ceil(receipts / 2));
  const steady = receipts - streak;
  return [
    ...Array.from({ length: streak }, (_, day) => day),
    ...Array.from({ length: steady }, (_, visit) =>
      Math.floor(((visit + dice.between(0.4, 1)) * days) / steady),
    ),
  ].sort((a, b) => a - b);
}

function timeOfVisit(daysAgo: number, dice: Dice): string {
  // Today's visit is early, so that it is seldom still to come.
  const parts = [daysAgo === 0 ? 8 : dice.whole(9, 20), dice.whole(0, 59)];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** A shopper's visits, oldest first. The same options always give the same visits. */
export function inventSales(options: HistoryOptions): Sale[] {
  const { country, today, receipts = 150, days = 365, linesPerReceipt, seed = 1 } = options;
  const dice = new Dice(seed);
  const [home, abroad] = country === 'uk' ? [UK, SPAIN] : [SPAIN, UK];
  const novelty = MOST_NOVELTY * Math.min(1, receipts / LONG_HISTORY) ** 2;
  const usualShelves = home.grocers.flatMap((grocer) =>
    Array<Shelves>(grocer.trips).fill(stockShelves(home, grocer, dice)),
  );
  const foreignGrocers = abroad.grocers.filter(
    (foreign) => !home.grocers.some((grocer) => grocer.name === foreign.name),
  );

  const visit = (daysAgo: number, index: number): Omit<Sale, 'id' | 'purchasedAt'> => {
    if (index % OTHER_SPENDING.every === OTHER_SPENDING.first) {
      const shop = dice.pick(home.otherShops);
      return { market: home, shop, kind: 'other', lines: otherBasket(shop, dice) };
    }
    const market = index === ABROAD ? abroad : home;
    const shelves =
      market === home
        ? dice.pick(usualShelves)
        : stockShelves(abroad, dice.pick(foreignGrocers), dice);
    const topUp = market === abroad || dice.chance(daysAgo < STREAK_DAYS ? 0.8 : 0.35);
    const lines = linesPerReceipt ?? (topUp ? dice.whole(3, 7) : dice.whole(13, 23));
    const basket = groceryBasket(market, shelves, { daysAgo, lines, novelty }, dice);
    return { market, shop: shelves.grocer, kind: 'grocery', lines: basket };
  };

  return visitDays(receipts, days, dice)
    .map((daysAgo, index) => ({
      id: dice.uuid(),
      purchasedAt: `${addDays(today, -daysAgo)}T${timeOfVisit(daysAgo, dice)}`,
      ...visit(daysAgo, index),
    }))
    .sort((a, b) => Date.parse(a.purchasedAt) - Date.parse(b.purchasedAt));
}
