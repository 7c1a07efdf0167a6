import { LIMITS, type Unit } from '@capazo/core/entities';
import { costOf, minorToMills, toMills, type Mills, type Minor } from '@capazo/core/money';

import { moneyReadings } from './amounts';
import { best } from './lists';
import { slice, type Print } from './print';
import { cheapest, spellingsOf, type Reading } from './readings';

/** A number that may be a quantity or a unit price. Only arithmetic can tell which. */
interface Factor {
  /** Where it starts in its row's text. */
  start: number;
  text: string;
  quantities: Reading[];
  prices: Reading<Mills>[];
}

/** The figures that end a name or fill a row of their own: `3 x 0,83`, `0.415 kg @ £1.37/kg`. */
export interface Measure {
  factors: Factor[];
  unit?: Unit;
  /** A sign or a word says that it is a quantity or a unit price. */
  explicit: boolean;
}

/** A quantity and a unit price that come to an amount. */
export interface Fit {
  quantity: number;
  unitPrice: Mills;
  cost: number;
  /** Where its figures start in the row's text. */
  start: number;
  /** The quantity was not read, but is how many times the price goes into the amount. */
  divided: boolean;
}

const NUMBER =
  /(?:\d+|(?<!\p{L})[OoIl](?=[.,]))(?:(?: ?[.,] ?|[:;])\d(?: \d(?![\d.,])|[\dO]*))?|(?:(?<![\p{L}.])|(?<=\d\s*[xX]))[.,]\d+/gu;
const MEASURE_WORDS =
  /(?<!\p{L})(?:precio(?:\s*unitario)?|preu(?:\s*unitari)?|x?(?:euros?|eur|gbp|chf|usd)|each|ea|at 1 f[o0]r|(?<=\/\s?)k\p{L}{1,2}|kgs?x?|kilos?|lbs?|litr[eo]s?|ltrs?|u[dn]s?x?|unid(?:ad(?:es)?)?|unit(?:at)?s?|stk|pcs|net|per|qty|peso|pvp|pump|pompe?|surtidor)(?!\p{L})/giu;
const WORD = /\p{L}[\p{L}0]0?\p{L}|\p{L}{2}[ ./&]+\p{L}{2}/u;
/** Such as `7UP`, `J2O` or `M&M`, at the start of a row or after its quantity. */
const SHORT_NAME = /^(?:\d+\s)?(?:\d?[A-WYZ]{2}|[A-WYZ][\d&][A-WYZ])(?![\d.,]*[.,]\d)/;
const OPERATOR = /[@×]|(?<![a-fh-mo-z])[x*](?!\p{L})|\/\s*(?:k|l|u)|each|unitari/iu;
const UNIT_PATTERNS: [Unit, RegExp][] = [
  ['kg', /(?<!\p{L})(?:k[gq9]|kilo)/iu],
  // Pounds cannot be compared with kilograms, so they count as pieces.
  ['each', /(?<!\p{L})lbs?\b/iu],
  ['l', /(?<!\p{L})(?:l|lt|ltrs?|litr[eo]s?)(?![\p{L}\d.,])/iu],
];
/** The price printed on a pack is part of its name. */
const PRICE_MARK = /\bPMP? ?£?$/i;
const IN_PENCE = /^ ?p(?:pl)?\b/i;
const IN_GRAMS = /^ ?gr?\s*[@x×].*\/\s*kg/i;
const MOST_FACTORS = 3;
const MOST_PIECES = 99;
const GLUED_COST = 1;
const DIVIDED_COST = 1.5;
const REVERSED_COST = 0.2;
const LEFT_OVER_COST = 0.5;
/** A fit that needs unlikelier readings than this is a coincidence. */
const HIGHEST_FIT_COST = 5;

/** Holds figures, units and signs, but nothing that could name a product. */
export function isNameless(text: string): boolean {
  const rest = text.replace(MEASURE_WORDS, '#');
  return !WORD.test(rest) && !SHORT_NAME.test(rest);
}

/** `after`: the text that follows the number. */
function factorOf(print: Print, start: number, explicit: boolean, after: string): Factor {
  const spellings = spellingsOf(print);
  const spelt = (shape: RegExp, valueOf: (text: string) => number, extra = 0) =>
    spellings
      .filter(({ value }) => shape.test(value))
      .map(({ value, cost }) => ({ value: valueOf(value), cost: cost + extra }));
  const factor = { start, text: print.text, quantities: [], prices: [] };
  if (explicit && IN_PENCE.test(after)) {
    return {
      ...factor,
      prices: spelt(/^[1-9]\d{0,2}(\.\d)?$/, (pence) => toMills(Number(pence) / 100)),
    };
  }
  if (IN_GRAMS.test(after)) {
    return { ...factor, quantities: spelt(/^[1-9]\d{0,3}$/, (grams) => Number(grams) / 1000) };
  }
  const quantities = [
    ...spelt(/^\d{1,3}$|^\d{0,3}\.\d{1,3}$/, Number),
    // A weight that lost its point, and a count that touches the code or name before it.
    ...(explicit ? spelt(/^\d{4}$/, (grams) => Number(grams) / 1000, GLUED_COST) : []),
    ...(explicit ? spelt(/^\d{2,}$/, (digits) => Number(digits.at(-1)), GLUED_COST) : []),
  ];
  const hasPoint = /[.,:;]/.test(print.text);
  const money = hasPoint || (explicit && print.text.length > 2) ? moneyReadings(print, false) : [];
  const hasThirdDecimal = /[.,]\d{3}/.test(print.text);
  const prices = [
    ...spelt(/^\d+\.\d{3}$/, (text) => toMills(Number(text))),
    // A price that touches its count, or a currency sign taken for a digit.
    ...spelt(/^\d{2,}\.\d\d$/, (text) => toMills(Number(text.slice(1))), GLUED_COST),
    ...money.map(({ value, cost }) => ({
      value: minorToMills(value),
      cost: hasPoint && !hasThirdDecimal ? cost : cost + GLUED_COST,
    })),
  ];
  const positive = (readings: Reading[]) => cheapest(readings.filter(({ value }) => value > 0));
  return { ...factor, quantities: positive(quantities), prices: positive(prices) };
}

/** The figures at the end of some print, after its last word. */
export function measureOf(print: Print): Measure | undefined {
  const numbers = [...print.text.matchAll(NUMBER)]
    .filter(
      ({ 0: number, index }) => number !== '0' && !PRICE_MARK.test(print.text.slice(0, index)),
    )
    .slice(-MOST_FACTORS)
    .filter(({ index }) => isNameless(print.text.slice(index)))
    .filter((match) => !/^ ?%/.test(print.text.slice(match.index + match[0].length)));
  if (!numbers[0]) return undefined;
  const text = isNameless(print.text) ? print.text : print.text.slice(numbers[0].index);
  const explicit = OPERATOR.test(text);
  return {
    factors: numbers.map(({ index, 0: number }) =>
      factorOf(
        slice(print, index, index + number.length),
        index,
        explicit,
        print.text.slice(index + number.length),
      ),
    ),
    unit: UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0],
    explicit,
  };
}

/** Scales print a rounded weight but charge for the true one. */
function comesTo(amount: Minor, quantity: number, price: Mills, printed: string): boolean {
  const decimals = /[.,] ?(\d+)/.exec(printed)?.[1]?.length ?? 3;
  const slack = Number.isInteger(quantity) ? 0 : 1 + (decimals < 3 ? costOf(0.01, price) : 0);
  return Math.abs(costOf(quantity, price) - amount) <= slack;
}

function products(counted: Factor, priced: Factor, amount: Minor, last?: Factor): Fit[] {
  const order =
    (counted.start < priced.start ? 0 : REVERSED_COST) +
    (counted === last || priced === last ? 0 : LEFT_OVER_COST);
  return counted.quantities.flatMap((quantity) =>
    priced.prices
      .filter((price) => comesTo(amount, quantity.value, price.value, counted.text))
      .map((price) => ({
        quantity: quantity.value,
        unitPrice: price.value,
        cost:
          quantity.cost +
          price.cost +
          order +
          Number(costOf(quantity.value, price.value) !== amount),
        start: Math.min(counted.start, priced.start),
        divided: false,
      })),
  );
}

const quotients = ({ prices, start }: Factor, amount: Minor): Fit[] =>
  prices
    .map(({ value, cost }) => ({
      quantity: minorToMills(amount) / value,
      unitPrice: value,
      cost: cost + DIVIDED_COST,
      start,
      divided: true,
    }))
    .filter(({ quantity }) => Number.isInteger(quantity) && quantity <= MOST_PIECES);

/** The likeliest quantity and unit price in a measure that come to this amount. */
export function fitOf({ factors, unit }: Measure, amount: Minor): Fit | undefined {
  const last = factors.at(-1);
  const fits = [
    // The last count wins a tie, since an earlier one may be a pack size: `RICE 1KG  1  0,95`.
    ...factors
      .toReversed()
      .flatMap((counted) =>
        factors.flatMap((priced) =>
          counted === priced ? [] : products(counted, priced, amount, last),
        ),
      ),
    ...(last && !(unit && factors.some(isWeight)) ? quotients(last, amount) : []),
  ];
  const possible = fits.filter(
    ({ cost, quantity }) => cost <= HIGHEST_FIT_COST && quantity > 0 && quantity <= LIMITS.quantity,
  );
  return best(possible, ({ cost }) => -cost);
}

const isWeight = ({ text }: Factor) => /[.,] ?\d{3}/.test(text);

/** A measure at its face value, for when no amount bears it out. */
export function asPrinted({ factors, explicit, unit }: Measure): {
  quantity?: number;
  unitPrice?: Mills;
} {
  const [last, previous] = factors.toReversed();
  if (last && (isWeight(last) || !last.prices[0]) && !previous?.text.match(/[.,]/)) {
    return explicit || unit || isWeight(last) ? { quantity: last.quantities[0]?.value } : {};
  }
  const [counted, priced] = last?.prices[0] ? [previous, last] : [last, previous];
  return { quantity: counted?.quantities[0]?.value, unitPrice: priced?.prices[0]?.value };
}
