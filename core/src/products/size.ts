import { sizeField, type Size } from '../entities';

const PINT = 0.568;

const MEASURES: readonly (readonly [spellings: string, one: Size])[] = [
  ['kg kgs kgr k kilo kilos quilo quilos', { amount: 1, unit: 'kg' }],
  ['g gr grs gm gms grm gram grams gramos', { amount: 0.001, unit: 'kg' }],
  ['lb lbs', { amount: 0.4536, unit: 'kg' }],
  ['oz', { amount: 0.02835, unit: 'kg' }],
  ['l lt lts ltr ltrs lit litre litres liter liters litro litros', { amount: 1, unit: 'l' }],
  ['cl', { amount: 0.01, unit: 'l' }],
  ['ml cc', { amount: 0.001, unit: 'l' }],
  ['pt pts pnt pint pints', { amount: PINT, unit: 'l' }],
];

const MEASURE_OF = new Map(
  MEASURES.flatMap(([spellings, one]) => spellings.split(' ').map((unit) => [unit, one] as const)),
);

/** Not every Unicode letter: a phone would compile that class a dozen times as the app starts. */
const LETTERS = 'a-zà-öø-ÿ';
const NUMBER = String.raw`(\d/\d|\d+(?:[.,']\d+)?|(?<![${LETTERS}\d])[.,]\d+)`;
const UNIT = `(${[...MEASURE_OF.keys()].join('|')})`;
const TIMES = String.raw`\s*[x×*]\s*`;
const START = String.raw`(?<![${LETTERS}])`;
/** The W of `6 W/MEAL BAPS` starts a word and is no unit. */
const END = String.raw`(?![${LETTERS}\d%]|(?<= [a-z])/[a-z])\.?`;
const PIECES =
  'pk|pck|pack|pc|pcs|pce|pieces|ct|u|ud|uds|un|und|uni|unid|unidades|unitats|pzas|' +
  'washes|wash|w|lav|lavados|dosis|sobres|sachets|sheets|hojas';

const pattern = (source: string) => new RegExp(`(?:${source})${END}`, 'i');

const COUNT_BY_MEASURE = pattern(
  String.raw`(\d+)(?:\s*(?:${PIECES})\.?)?${TIMES}${NUMBER}\s*${UNIT}`,
);
const MEASURE_BY_COUNT = pattern(String.raw`${NUMBER}\s*${UNIT}\.?${TIMES}(\d+)`);
const CANS = pattern(String.raw`(\d+)${TIMES}(275|330|440|568)m?`);
/** Of these drinks, `6x1,5` can only be litres. */
const DRINKS = /\b(water|agua|aigua|cola|leche|llet)\b/i;
const BOTTLES = pattern(String.raw`(\d+)${TIMES}([0-2][.,]\d\d?)`);
const MEASURE = pattern(String.raw`${NUMBER}\s*${UNIT}`);
/** Spanish tills count the pack first and then measure one of its pieces: `PACK 4 125G`. */
const PACK_OF = pattern(
  String.raw`${START}(?:(?:pack|pk|paq|lote)[\s.-]*(?:de |of )?|p[.-]?)(\d{1,3})(?![.,]\d)`,
);
const COUNTS = [
  pattern(String.raw`(?<!\d[.,]?)(\d+)(?:[\s-]*(?:${PIECES})|'?s)`),
  pattern(
    String.raw`(?<=[${LETTERS}]{3}.*)(\d+)\s*(?:rolls?|rollos?|rotlles?|r|bags|bolsitas|tablets|caplets|capsules|c[aá]psulas)`,
  ),
  pattern(String.raw`(?<![${LETTERS}\d])[x×]\s?(\d+)`),
  pattern(String.raw`(\d+)\s?[x×]\d*`),
];
const DOZENS = pattern(
  String.raw`(?:(1/2|half a|half|media|mitja)|(\d+))?\s*${START}(?:dozen|doz|docenas?|dotzen(?:a|es)|dna|doc)`,
);
const NAMED_COUNTS: readonly (readonly [RegExp, number])[] = [
  [pattern(String.raw`${START}twin\s?(?:pack|pk)|${START}bipack`), 2],
  [pattern(`${START}decena`), 10],
];
/** Lengths, calibres and counts such as `6-7 UD` leave the name but give no size. */
const VAGUE = pattern(
  String.raw`${START}cal(?:ibre)?[. ]*\d+(?:[-/]\d+)?|\d+\s*[-/]\s*\d+\s*(?:${PIECES})|(?:\d+${TIMES})?\d+(?:[.,]\d+)?\s*(?:mm|cm|m|mts?|metres?|metros?)(?!\+)`,
);
const PRICE = pattern(
  String.raw`(?:pmp?\s?)?[£€]\s?\d+(?:[.,]\d+)?|(?:\d+x)?\d+(?:[.,]\d+)?\s?€|(?:pmp?\s?|\b)\d\d?p`,
);

/** The comma of `X6,750G` is no decimal point. */
const COUNT_THEN_GRAMS = /(?<!\d\s?)(x\d+),(\d{3}\s?g)/i;

/** In `12 L` eggs the letter is a grade, and a bin bag's litres are not what is in the pack. */
const EGGS = /\b(eggs?|huevos?|ous?)\b/i;
const EGG_GRADE = /(\d+)\s*([lm])\b/i;
const BIN_BAGS = /\b(bins?\b|refuse|liners?|basura|escombr|brossa)/i;

const numberOf = (printed: string): number => {
  const [top = '', bottom = '1'] = printed.replace(/[,']/, '.').split('/');
  return Number(top) / Number(bottom);
};

function measureOf(printed = '', unit = '', count = 1): Size | null {
  const one = MEASURE_OF.get(unit.toLowerCase());
  if (!one) return null;
  const thousands = one.amount === 0.001 && /^[1-9][.,]\d{3}$/.test(printed);
  return { ...one, amount: numberOf(printed) * (thousands ? 1000 : 1) * one.amount * count };
}

export const piecesOf = (amount: number): Size => ({ amount, unit: 'each' });

/** Cuts sizes out of a name, one after another. */
class Cutter {
  constructor(public rest: string) {}

  cut(size: RegExp): (string | undefined)[] | undefined {
    const found = size.exec(this.rest);
    if (found) this.rest = this.rest.replace(size, ' ');
    return found?.slice(1);
  }
}

function cutMultipack(name: Cutter): Size | null {
  const before = name.cut(COUNT_BY_MEASURE);
  if (before) return measureOf(before[1], before[2], Number(before[0]));
  const after = name.cut(MEASURE_BY_COUNT);
  if (after) return measureOf(after[0], after[1], Number(after[2]));
  const cans = name.cut(CANS);
  if (cans) return measureOf(cans[1], 'ml', Number(cans[0]));
  const bottles = DRINKS.test(name.rest) && name.cut(BOTTLES);
  return bottles ? measureOf(bottles[1], 'l', Number(bottles[0])) : null;
}

function cutCount(name: Cutter): number | null {
  const dozens = name.cut(DOZENS);
  if (dozens) return dozens[0] ? 6 : 12 * Number(dozens[1] ?? 1);
  const [count] = COUNTS.flatMap((form) => name.cut(form) ?? []);
  if (count !== undefined) return Number(count);
  return NAMED_COUNTS.find(([form]) => name.cut(form))?.[1] ?? null;
}

function cutSize(name: Cutter): Size | null {
  name.cut(PRICE);
  const multipack = cutMultipack(name);
  const [amount, unit] = name.cut(MEASURE) ?? [];
  const measure = measureOf(amount, unit);
  // The same size in other units: `2.272L 4 Pints`.
  name.cut(MEASURE);
  name.cut(VAGUE);
  const count = cutCount(name);
  const packOf = Number(name.cut(PACK_OF)?.[0] ?? 0) || null;
  if (multipack) return multipack;

  const pieces = packOf ?? count;
  if (!measure) return pieces === null ? null : piecesOf(pieces);
  // A volume beside a count is that of one bottle, but a weight is that of the whole pack.
  const times = measure.unit === 'l' ? pieces : packOf;
  return { ...measure, amount: measure.amount * (times ?? 1) };
}

/** Splits a till name into how much its pack holds and the rest. */
export function splitSize(tillName: string): { size: Size | null; rest: string } {
  if (!/\d|do[zct]|dna|decena|twin|bipack/i.test(tillName)) return { size: null, rest: tillName };
  const spaced = tillName.replace(COUNT_THEN_GRAMS, ' $1 $2');
  const name = new Cutter(EGGS.test(spaced) ? spaced.replace(EGG_GRADE, '$1u $2') : spaced);
  const [capacity] = (BIN_BAGS.test(tillName) && name.cut(MEASURE)) || [];

  const found = cutSize(name);
  const size = found && sizeField.safeParse({ ...found, amount: Number(found.amount.toFixed(4)) });
  return { size: size?.data ?? null, rest: capacity ? `${name.rest} ${capacity}L` : name.rest };
}
