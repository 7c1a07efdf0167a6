import { CATEGORY_KEYS, type CategoryKey } from '@capazo/core/categories';
import { minorToMills, toMinor, type Mills } from '@capazo/core/money';

import type { Dice } from './dice';
import type { GoodsRow, Grocer, Market } from './markets/types';

const DAYS_A_YEAR = 365;
const DAYS_BETWEEN_PRICE_CHANGES = 75;

/** One product as one grocer sells it. */
export interface ShelfItem {
  tillName: string;
  category: CategoryKey;
  weighed: boolean;
  priceAt: (daysAgo: number) => Mills;
}

/** A grocer's range. An item stands in `popular` once for each point of its popularity. */
export interface Shelves {
  grocer: Grocer;
  popular: ShelfItem[];
  rare: ShelfItem[];
}

const wordsOf = (list = '') => list.split(/\s+/).filter(Boolean);

function shelfPrice(price: number, { endings }: Grocer): Mills {
  let amount = toMinor(price);
  while (!endings.includes(amount % 10)) amount += 1;
  return minorToMills(amount);
}

function shelve(row: GoodsRow, category: CategoryKey, grocer: Grocer, dice: Dice): ShelfItem {
  const [name, short, pack, listPrice] = row;
  const weighed = pack === 'kg';
  const today = listPrice * grocer.dearness * dice.between(0.92, 1.06);
  const yearlyRise = dice.chance(0.12) ? dice.between(0.12, 0.25) : dice.between(-0.01, 0.07);
  const phase = dice.whole(0, DAYS_BETWEEN_PRICE_CHANGES - 1);
  return {
    tillName: grocer.tillName({ name, short, pack: weighed ? '' : pack }).trim(),
    category,
    weighed,
    priceAt(daysAgo) {
      const changes = Math.floor((daysAgo + phase) / DAYS_BETWEEN_PRICE_CHANGES);
      const years = (changes * DAYS_BETWEEN_PRICE_CHANGES) / DAYS_A_YEAR;
      return shelfPrice(today / (1 + yearlyRise) ** years, grocer);
    },
  };
}

export function stockShelves({ goods, rarities }: Market, grocer: Grocer, dice: Dice): Shelves {
  const popular = CATEGORY_KEYS.flatMap((category) =>
    (goods[category] ?? []).flatMap((row) => {
      const [, , , , popularity] = row;
      return Array<ShelfItem>(popularity).fill(shelve(row, category, grocer, dice));
    }),
  );
  const rare = CATEGORY_KEYS.flatMap((category) =>
    wordsOf(rarities.foods[category]).flatMap((food) =>
      wordsOf(rarities.flavours).map((flavour) => {
        const name = rarities.name(flavour, food);
        // Taken from the name, so that every grocer starts from the same price.
        const price = 1 + (name.length % 7) * 0.4;
        return shelve([name, name.toUpperCase(), '', price, 1], category, grocer, dice);
      }),
    ),
  );
  return { grocer, popular, rare };
}
