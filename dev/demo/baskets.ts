import type { ExtractedLine } from '@capazo/core/extraction';
import { costOf, roundHalfAway, toMills, toQuantity } from '@capazo/core/money';
import { lineTotalOf, sumOfLines } from '@capazo/core/receipts';

import type { Dice } from './dice';
import type { Market, OtherShop } from './markets/types';
import type { ShelfItem, Shelves } from './shelves';

const COUPON = { chance: 0.1, minimumSpend: 3000, worth: 300 };
const LOYALTY_CHANCE = 0.14;

type LineDraft = Pick<ExtractedLine, 'rawName' | 'categoryKey' | 'unitPrice'> &
  Partial<ExtractedLine>;

function lineOf(draft: LineDraft): ExtractedLine {
  const line = { quantity: 1, discount: 0, reduced: false, uncertain: false, ...draft };
  return { unit: 'each', ...line, lineTotal: lineTotalOf(line) };
}

function buy(item: ShelfItem, { grocer }: Shelves, daysAgo: number, dice: Dice): ExtractedLine {
  const unitPrice = item.priceAt(daysAgo);
  const quantity = item.weighed
    ? toQuantity(dice.between(0.4, 1.2))
    : dice.pick([1, 1, 1, 1, 1, 1, 2]);
  const onOffer = grocer.loyalty !== undefined && dice.chance(LOYALTY_CHANCE);
  const saving = onOffer ? costOf(quantity, unitPrice) * dice.between(0.12, 0.3) : 0;
  return lineOf({
    rawName: item.tillName,
    categoryKey: item.category,
    quantity,
    unit: item.weighed ? 'kg' : 'each',
    unitPrice,
    discount: roundHalfAway(saving / 5) * 5,
  });
}

export interface Trip {
  daysAgo: number;
  lines: number;
  /** The share of lines that are rarely bought products. */
  novelty: number;
}

export function groceryBasket(
  market: Market,
  shelves: Shelves,
  trip: Trip,
  dice: Dice,
): ExtractedLine[] {
  const items = new Set<ShelfItem>();
  // A basket bigger than the popular range is filled up with rare products.
  for (let tries = 0; items.size < trip.lines; tries += 1) {
    const rare = tries > trip.lines * 4 || dice.chance(trip.novelty);
    items.add(dice.pick(rare ? shelves.rare : shelves.popular));
  }
  const lines = [...items].map((item) => buy(item, shelves, trip.daysAgo, dice));
  if (sumOfLines(lines) < COUPON.minimumSpend || !dice.chance(COUPON.chance)) return lines;

  const coupon = lineOf({
    rawName: market.wording.coupon,
    categoryKey: 'other',
    unitPrice: 0,
    discount: COUPON.worth,
  });
  return [...lines.slice(0, -1), coupon];
}

export function otherBasket(shop: OtherShop, dice: Dice): ExtractedLine[] {
  const surely = dice.pick(shop.sells);
  return shop.sells
    .filter((item) => item === surely || dice.chance(0.5))
    .map(([rawName, price, unit = 'each']) =>
      lineOf({
        rawName,
        categoryKey: shop.category,
        quantity: unit === 'l' ? dice.whole(2200, 3800) / 100 : dice.whole(1, 2),
        unit,
        unitPrice: toMills(price),
      }),
    );
}
