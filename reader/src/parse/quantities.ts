import { LIMITS, type Unit } from '@capazo/core/entities';
import { costOf, minorToMills, roundHalfAway, type Mills, type Minor } from '@capazo/core/money';

import type { Item } from './items';
import type { Layout } from './layout';
import { asPrinted, fitOf, measureOf, type Fit, type Measure } from './measures';
import { leastConfidence, leftOf, pitchOf, slice, strip, trim, type Print } from './print';

/** How a product's amount comes about. */
export interface Pricing {
  /** Its title without the figures. */
  name: Print;
  quantity: number;
  unit: Unit;
  unitPrice: Mills;
  /** Whether the printed quantity and unit price come to the amount, where both are printed. */
  agrees?: boolean;
}

const COUNT = /^-?(\d{1,3}(?:[.,]\d{2,3})?) ?(?:kg\s?)?(?:[x×](?=\s|\p{Lu})|X\s|uds?\.?\s)?/u;
/** Only a quantity is written like this at the start of a name. */
const PLAIN_COUNT = /^\d{1,2} ?[x×X]\s(?!\d)|^\d[.,]\d{3}\s/;
const LONG_CODE = /^(?=(?:[A-Z]?\d){6})\w+\s/;
const MISREAD_ONE = /^[^\s\d]\s|^[Il|!](?=\p{Lu})/u;
const COUNT_LAST = /\s(?:(\d)8|(\d\d?)|[Il])\s?[A-D]?$/;
const PRICE_COLUMN = /\t\D{0,2}\d+[.,]\d\d\D{0,2}$/;
const SURE_DIGIT = 0.9;

/** Splits the quantity from the start of a title. `expected` is what the unit price implies. */
function leadingCount(title: Print, item: Item, layout: Layout, expected?: number) {
  const [match = '', digits = ''] = COUNT.exec(title.text) ?? [];
  const count = Number(digits.replace(',', '.'));
  const after = (length: number, quantity?: number) => ({
    name: trim(slice(title, length)),
    quantity,
  });
  if (PLAIN_COUNT.test(title.text)) return after(match.length, count);
  const standsApart = /\s/.test(title.text.slice(match.length - 1, match.length + 1));
  if (layout.quantityColumn !== 'before') {
    return after(count === expected && standsApart ? match.length : 0);
  }

  // A row that starts to the right of the other quantities has lost its own.
  const margin = layout.quantityMargin(item.entry.index);
  const indent = margin === undefined ? undefined : (leftOf(title) - margin) / pitchOf(title);
  if (indent !== undefined && indent > 1.4 && !/^\d+\t/.test(title.text)) return after(0);
  if (!match) {
    const misread = indent !== undefined && Math.abs(indent) < 1 && title.places[0]?.glyph;
    return after(misread ? (MISREAD_ONE.exec(title.text)?.[0].length ?? 0) : 0);
  }
  if (count === expected || /[.,]/.test(digits)) return after(match.length, count);

  const implied = String(expected ?? (layout.pricesMultiples ? 1 : ''));
  if (implied && digits.startsWith(implied)) return after(implied.length);
  const sure = standsApart && leastConfidence(slice(title, 0, match.length)) >= SURE_DIGIT;
  return after(match.length, sure || !layout.pricesMultiples ? count : undefined);
}

function trailingCount(title: Print) {
  const [match, touchingLetter, digits] = COUNT_LAST.exec(title.text) ?? [];
  const quantity = match ? Number(touchingLetter ?? digits ?? 1) : undefined;
  return { name: strip(title, COUNT_LAST), quantity };
}

/** The figures that end a title, if they are its quantity and price rather than a pack size. */
function inlineMeasure(title: Print, layout: Layout, amount: Minor) {
  const found = measureOf(title);
  if (!found) return undefined;
  const perUnit = /\/\s*(kg|l)\W*$/i.test(title.text);
  const onlyPrice = layout.quantityColumn === 'before' && !perUnit;
  const measure = onlyPrice ? { factors: found.factors.slice(-1), explicit: false } : found;
  const fit = fitOf(measure, amount);
  const column = title.text.search(PRICE_COLUMN);
  if (fit) {
    const counted = title.text.startsWith(String(fit.quantity));
    const believable = !fit.divided || fit.quantity === 1 || counted || column >= 0;
    if (
      believable &&
      (fit.quantity !== 1 || /[.,]\d\d\W*$|\d\s+1$/.test(title.text) || !fit.divided)
    ) {
      return { measure, fit, start: fit.start };
    }
  }
  if (!perUnit && column < 0) return undefined;
  const factors = measure.factors.slice(-2).filter(({ start }) => {
    return perUnit || /\t\D{0,2}$/.test(title.text.slice(0, start));
  });
  return { measure: { ...measure, factors }, fit: undefined, start: factors[0]?.start ?? column };
}

function figuresOf(item: Item, layout: Layout, amount: Minor) {
  const title = strip(item.title, layout.lead ?? LONG_CODE);
  if (item.measure) return { title, measure: item.measure, fit: fitOf(item.measure, amount) };
  const inline = inlineMeasure(title, layout, amount);
  if (!inline) return { title };
  return { ...inline, title: strip(slice(title, 0, inline.start), /\s+[^\s\d]?$/) };
}

const impliedCount = (fit?: Fit) => fit && (Number.isInteger(fit.quantity) ? fit.quantity : 1);

/** Works out a product's name, quantity and unit price, supposing that it cost `amount`. */
export function pricingOf(item: Item, layout: Layout, amount: Minor): Pricing {
  const figures: { title: Print; measure?: Measure; fit?: Fit } = figuresOf(item, layout, amount);
  const { title, measure, fit } = figures;
  const countedTwice = fit?.divided || layout.quantityColumn === 'before';
  const { name, quantity: counted } =
    layout.quantityColumn === 'after' && (item.measure || !fit || fit.divided)
      ? trailingCount(title)
      : leadingCount(title, item, layout, countedTwice ? impliedCount(fit) : undefined);

  const printed = measure && !fit ? asPrinted(measure) : {};
  const stated = printed.unitPrice || measure?.explicit || measure?.unit ? printed.quantity : 0;
  const quantity = Math.min(fit?.quantity ?? (stated || counted || 1), LIMITS.quantity);
  const price =
    printed.unitPrice && costOf(quantity, printed.unitPrice) === amount
      ? printed.unitPrice
      : fit?.unitPrice;
  const weighed = !Number.isInteger(quantity);
  return {
    name,
    quantity,
    unit: weighed || item.measure ? (measure?.unit ?? (weighed ? 'kg' : 'each')) : 'each',
    unitPrice: price ?? roundHalfAway(minorToMills(amount) / quantity),
    agrees: price ? true : printed.unitPrice ? false : undefined,
  };
}
