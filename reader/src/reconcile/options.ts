import { sumOf, type Minor } from '@capazo/core/money';

import type { Item } from '../parse/items';
import type { Layout } from '../parse/layout';
import { isLegible } from '../parse/names';
import { pricingOf } from '../parse/quantities';
import { ranked, type Reading } from '../parse/readings';
import { is, isPlainly } from '../parse/roles';

/** What an amount does to the bill. */
type Effect = 'adds' | 'takes' | 'none';

/** One way to understand an item. */
export interface Option {
  effect: Effect;
  /** A reading that the recogniser offered. */
  value: Minor;
  /** How unlikely it is, on the scale of a reading's cost. */
  cost: number;
}

/** The effects that an item may have, each with its cost. */
type Effects = Partial<Record<Effect, number>>;

const SIGNS: Record<Effect, number> = { adds: 1, takes: -1, none: 0 };
const OFFER_WORDS = /\d\s*(for|f|por)\s*\W?\d|\d ?%.*\boff\b|\b\dx\d\b/i;
const DISAGREEMENT_COST = 4;
/** Above this, a price is the less likely the higher it is. */
const ORDINARY_PRICE: Minor = 600;

const hasOfferWords = ({ entry }: Item) => OFFER_WORDS.test(entry.label.text);

export const changeOf = ({ effect, value }: Option): Minor => SIGNS[effect] * value;

/** `repeats`: it equals a saving among the products, or all the other savings together. */
function effectsOfNegative(item: Item, repeats: boolean): Effects {
  if (isPlainly(item, 'due', 'total', 'subtotal', 'change')) return { none: 0 };
  if (is(item, 'tender', 'tax') && item.section !== 'list') return { none: 0, takes: 1 };
  if (repeats) return { takes: 0, none: 1 };
  // Some tills note, beside the column, savings that the prices already include.
  if (item.amount.astray) return { takes: 0, none: 2 };
  const isOffer = item.role || item.voided || item.section === 'offers' || hasOfferWords(item);
  // A speck can pass for a minus.
  return isOffer ? { takes: 0 } : { takes: 0, adds: 2.5 };
}

function effectsOfPlain(item: Item, outside: number): Effects {
  if (is(item, 'discount', 'basket', 'refund', 'void')) return { takes: 0, none: 0.5, adds: 2 };
  if (is(item, 'charge', 'reduced', 'department')) return { adds: 0, none: 0.5 };
  if (is(item, 'tax')) return { none: 0, adds: 0.5 };
  if (is(item, 'tender', 'change') && item.section === 'list' && outside === 0)
    return { adds: 0, none: 0.5, takes: 1 };
  if (is(item, 'tender')) return { none: 0, takes: 2, adds: 2 };
  return item.section === 'list' ? { none: 0, adds: 3 } : { none: 0 };
}

/** `outside`: how many items it stands above the first clear product or below the last. */
function effectsOfPositive(item: Item, outside: number): Effects {
  const { amount, section, title } = item;
  if (item.plain) return effectsOfPlain(item, outside);
  if (item.voided) return { takes: 0, adds: 1, none: 1 };
  if (section === 'offers') return { takes: 0, adds: 1, none: 2 };
  if (is(item, 'discount', 'basket', 'refund')) {
    return section === 'list' ? { adds: 0, takes: 0.3, none: 1 } : { takes: 0, none: 0.5, adds: 1 };
  }
  if (item.role && !is(item, 'charge')) {
    return outside === 0 ? { adds: 0, none: 1 } : { none: 0, adds: 0.5 };
  }
  if (section === 'tally') {
    return amount.astray || !title.text ? { none: 0, adds: 1 } : { adds: 0, takes: 1, none: 0.5 };
  }
  const doubts = [amount.astray, !amount.sound, !title.text || !isLegible(title)].filter(Boolean);
  if (!amount.sound || !title.text) {
    const strangeness = outside + doubts.length - 1;
    return strangeness > 0 ? { none: 0, adds: strangeness } : { adds: 0, none: 2 };
  }
  if (doubts.length > 0) return { adds: 0, none: amount.astray ? 0.7 : 2 };
  return hasOfferWords(item) ? { adds: 0, takes: 1.5 } : { adds: 0 };
}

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
  const isListed = (item: Item) => item.section === 'list' && !item.role && item.amount.sound;
  const [first, last] = [items.findIndex(isListed), items.findLastIndex(isListed)];
  const savings = items.filter(
    (item) => item.amount.negative && item.section !== 'foot' && !is(item, 'savings', 'tender'),
  );
  const saved = sumOf(savings, (item) => item.amount.value);
  const listed = new Set(
    savings.flatMap((item) => (item.section === 'list' ? item.amount.value : [])),
  );
  const effectsOf = (item: Item, at: number): Effects => {
    const { negative, value } = item.amount;
    if (item.section === 'head' || item.section === 'foot') {
      return { none: 0, [negative ? 'takes' : 'adds']: is(item, 'tax', 'taxTable') ? 1 : 2 };
    }
    if (is(item, 'savings') && (item.plain || item.section !== 'list')) {
      return saved > 0 || !negative ? { none: 0, takes: 0.5 } : { takes: 0, none: 0.5 };
    }
    return negative
      ? effectsOfNegative(
          item,
          saved === 2 * value || (item.section !== 'list' && listed.has(value)),
        )
      : effectsOfPositive(
          item,
          first < 0 ? Number(item.plain) : Math.max(0, first - at, at - last),
        );
  };

  return items.map((item, at) =>
    (Object.entries(effectsOf(item, at)) as [Effect, number][])
      .flatMap<Option>(([effect, cost]) => {
        if (effect === 'none') return { effect, value: item.amount.value, cost };
        const readings = effect === 'adds' ? productReadings(item, layout) : item.amount.readings;
        return readings.map((reading) => ({
          effect,
          value: reading.value,
          cost: cost + reading.cost,
        }));
      })
      .sort((a, b) => a.cost - b.cost),
  );
}
