import type { Minor } from '@capazo/core/money';

import type { Item } from '../parse/items';
import type { Layout } from '../parse/layout';
import { pricingOf } from '../parse/quantities';
import { ranked, type Reading } from '../parse/readings';
import { EFFECTS, effectsOf, type Effect } from './effects';

/** One way to understand an item. */
export interface Option {
  effect: Effect;
  /** A reading that the recogniser offered. */
  value: Minor;
  /** How unlikely it is, on the scale of a reading's cost. */
  cost: number;
}

const SIGNS: Record<Effect, number> = { adds: 1, takes: -1, none: 0 };
const DISAGREEMENT_COST = 4;
/** Above this, a price is the less likely the higher it is. */
const ORDINARY_PRICE: Minor = 600;

export const changeOf = ({ effect, value }: Option): Minor => SIGNS[effect] * value;

/** A product's readings, weighed by how usual the price is and by its quantity and unit price. */
function productReadings(item: Item, layout: Layout): Reading[] {
  const { readings } = item.amount;
  if (readings.length === 1) return readings;
  return ranked(
    readings.map(({ value, cost }) => {
      const rarity = Math.log(Math.max(1, value / ORDINARY_PRICE));
      const disagrees = pricingOf(item, layout, value).agrees !== true;
      return { value, cost: cost + rarity + (disagrees ? DISAGREEMENT_COST : 0) };
    }),
  );
}

/** The ways to understand each item, the likeliest first. */
export function optionsOf(items: readonly Item[], layout: Layout): Option[][] {
  const effects = effectsOf(items, layout);
  return items.map((item, at) =>
    EFFECTS.flatMap<Option>((effect) => {
      const cost = effects[at]?.[effect];
      if (cost === undefined) return [];
      if (effect === 'none') return { effect, value: item.amount.value, cost };
      const readings = effect === 'adds' ? productReadings(item, layout) : item.amount.readings;
      return readings.map((one) => ({ effect, value: one.value, cost: cost + one.cost }));
    }).sort((a, b) => a.cost - b.cost),
  );
}
