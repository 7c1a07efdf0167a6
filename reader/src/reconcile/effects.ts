import { sumOf } from '@capazo/core/money';
import { MISMATCH_TOLERANCE } from '@capazo/core/receipts';

import type { Habits } from '../chains/types';
import type { Item } from '../parse/items';
import { isLegible } from '../parse/names';
import { is, isPlainly, isVoucher } from '../parse/roles';

/** What an amount does to the bill. */
export const EFFECTS = ['adds', 'takes', 'none'] as const;
export type Effect = (typeof EFFECTS)[number];

/** The effects that an item may have, each with how unlikely it is. */
type Effects = Partial<Record<Effect, number>>;

// On the scale of a reading's cost.
const USUAL = 0;
const COMMON = 0.5;
const POSSIBLE = 1;
const UNLIKELY = 2;
const RARE = 3.2;

const OFFER_WORDS = /\d\s*(for|f|por)\s*\W?\d|\d ?%.*\boff\b|\b\dx\d\b/i;

const hasOfferWords = ({ entry }: Item) => OFFER_WORDS.test(entry.label.text);

/** `repeats`: it equals a saving among the products, or all the other savings together. */
function ofNegative(item: Item, repeats: boolean): Effects {
  if (isPlainly(item, 'due', 'total', 'subtotal', 'change')) return { none: USUAL };
  if (is(item, 'tender', 'tax') && item.section !== 'list') return { none: USUAL, takes: POSSIBLE };
  if (repeats) return { takes: USUAL, none: POSSIBLE };
  // Some tills note, beside the column, savings that the prices already include.
  if (item.amount.astray) return { takes: USUAL, none: POSSIBLE };
  const isOffer = item.role || item.voided || item.section === 'offers' || hasOfferWords(item);
  // A speck can pass for a minus.
  return isOffer ? { takes: USUAL } : { takes: USUAL, adds: UNLIKELY };
}

/** A row of known wording. Among the products it may still be one, such as `CARD` or `TOTAL 0%`. */
function ofPlain(item: Item, amidProducts: boolean): Effects {
  if (is(item, 'discount', 'basket', 'refund', 'void')) {
    return { takes: USUAL, none: COMMON, adds: UNLIKELY };
  }
  if (is(item, 'charge', 'reduced', 'department')) return { adds: USUAL, none: COMMON };
  if (is(item, 'tax')) return { none: USUAL, adds: COMMON };
  if (is(item, 'tender', 'change') && amidProducts) {
    return { adds: USUAL, none: COMMON, takes: POSSIBLE };
  }
  if (item.section !== 'list' || is(item, 'due')) return { none: USUAL };
  if (is(item, 'tender')) return { none: USUAL, adds: UNLIKELY };
  return { none: USUAL, adds: amidProducts ? POSSIBLE : RARE };
}

/** A row with a word of known wording among others. */
function ofSuggestive(item: Item, amidProducts: boolean): Effects {
  if (!is(item, 'discount', 'basket', 'refund')) {
    return amidProducts ? { adds: USUAL, none: POSSIBLE } : { none: USUAL, adds: COMMON };
  }
  return item.section === 'list'
    ? { adds: USUAL, takes: COMMON, none: POSSIBLE }
    : { takes: USUAL, none: COMMON, adds: POSSIBLE };
}

/** `outside`: how many items it stands above the first clear product or below the last. */
function ofPositive(item: Item, outside: number): Effects {
  const { amount, section, title } = item;
  const amidProducts = outside === 0 && section === 'list';
  if (item.plain) return ofPlain(item, amidProducts);
  if (item.voided) return { takes: USUAL, adds: POSSIBLE, none: POSSIBLE };
  if (section === 'offers') return { takes: USUAL, adds: POSSIBLE, none: UNLIKELY };
  if (item.role && !is(item, 'charge')) return ofSuggestive(item, amidProducts);
  if (section === 'tally') {
    return amount.astray || !title.text
      ? { none: USUAL, adds: POSSIBLE }
      : { adds: USUAL, none: COMMON, takes: POSSIBLE };
  }

  const flaws = [amount.astray, !amount.sound, !title.text || !isLegible(title)].filter(Boolean);
  if (!amount.sound || !title.text) {
    const strangeness = (outside + flaws.length - 1) * POSSIBLE;
    return strangeness > 0 ? { none: USUAL, adds: strangeness } : { adds: USUAL, none: UNLIKELY };
  }
  if (flaws.length > 0) return { adds: USUAL, none: amount.astray ? COMMON : UNLIKELY };
  return hasOfferWords(item) ? { adds: USUAL, takes: POSSIBLE } : { adds: USUAL };
}

/** What each item may do to the bill, going by its wording, its sign and where it stands. */
export function effectsOf(items: readonly Item[], { couponsPay }: Habits): Effects[] {
  const isListed = (item: Item) => item.section === 'list' && !item.role && item.amount.sound;
  const [first, last] = [items.findIndex(isListed), items.findLastIndex(isListed)];
  const savings = items.filter(
    (item) => item.amount.negative && item.section !== 'foot' && !is(item, 'savings', 'tender'),
  );
  const saved = sumOf(savings, (item) => item.amount.value);
  const savedAfterList = sumOf(savings, ({ section, amount }) =>
    section === 'list' ? 0 : amount.value,
  );
  const savedInList = new Set(
    savings.filter(({ section }) => section === 'list').map(({ amount }) => amount.value),
  );

  return items.map((item, at) => {
    const {
      section,
      amount: { negative, sound, value },
    } = item;
    // Any two digits above the products could pass for the few cents that a misreading lost.
    if (at < first && !sound && value <= MISMATCH_TOLERANCE) return { none: USUAL };
    const [previous, next] = [items[at - 1], items[at + 1]];
    // An unsigned coupon is a payment, unless the till's next total has it taken off.
    const redeemed = isPlainly(item, 'tender') && isVoucher(item.title) && !negative;
    if (redeemed && !couponsPay && section !== 'foot' && next && is(next, 'due', 'total')) {
      return { none: USUAL, takes: UNLIKELY, adds: UNLIKELY };
    }
    if (section === 'head' || section === 'foot') {
      if (isPlainly(item, 'due', 'total', 'tender', 'change') && !negative) return { none: USUAL };
      const cost = is(item, 'tax', 'taxTable') ? POSSIBLE : UNLIKELY;
      return { none: USUAL, [negative ? 'takes' : 'adds']: cost };
    }
    // Under savings that have their minus, an unsigned row before the payment is part of it.
    const pays = section === 'offers' && !item.role && !negative && previous?.amount.negative;
    if (pays && next && is(next, 'tender')) return { none: USUAL };
    // The sum of the savings counts only where they are not listed one by one.
    if (is(item, 'savings') && (item.plain || section !== 'list')) {
      if (value === saved || value === savedAfterList) return { none: USUAL };
      return negative && saved === 0
        ? { takes: USUAL, none: COMMON }
        : { none: USUAL, takes: saved ? RARE : COMMON };
    }
    // Among the products, only a garbled row next to a saving may be a sum.
    const maySum =
      section !== 'list' || (!item.role && [previous, next].some((one) => one?.amount.negative));
    const repeats =
      (maySum && saved === 2 * value) || (section !== 'list' && savedInList.has(value));
    const outside = first < 0 ? Number(item.plain) : Math.max(0, first - at, at - last);
    return negative ? ofNegative(item, repeats) : ofPositive(item, outside);
  });
}
