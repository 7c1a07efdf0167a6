import { LIMITS, type Unit } from '@capazo/core/entities';
import {
  costOf,
  minorToMills,
  roundHalfAway,
  toMills,
  type Mills,
  type Minor,
} from '@capazo/core/money';

import { asPumped, FUEL } from './fuel';
import type { Item } from './items';
import type { Layout } from './layout';
import { asPrinted, fitOf, measureOf, type Fit, type Measure } from './measures';
import { leastConfidence, leftOf, pitchOf, slice, strip, SURE, trim, type Print } from './print';

/** How a product's amount comes about. */
interface Pricing {
  /** Its title without the figures. */
  name: Print;
  quantity: number;
  unit: Unit;
  unitPrice: Mills;
  /** Whether the printed quantity and unit price come to the amount, where both are printed. */
  agrees?: boolean;
}

const COUNT =
  /^(?![\d.,]+%)-?(\d{1,3}(?:[.,]\d{2,3})?) ?(?:kg\s?)?(?:[x×](?=\s|\p{Lu})|X\s|QTY\s|uds?\.?\s)?/u;
/** Only a quantity is written like this at the start of a name. */
const PLAIN_COUNT = /^\d{1,2} ?(?:[x×X]|QTY)\s(?!\d)|^\d[.,]\d{3}\s/;
const LEADING_MEASURE = /^\d[\d.,]*\s?(?:kg\s?)?[x×@]\s?[£€]?\d+[.,]\d\d\S*\s(?=.*\p{L}{3})/iu;
const LONG_CODE = /^(?=(?:[A-Z]?\d){6})\w+\s/;
/** No `1` is read as a wide letter. */
const MISREAD_ONE = /^[^\s\dHMNW]\s|^[Il|!](?=\p{Lu})/u;
const COUNT_LAST = /\s(?:x ?)?(?:(\d)8|(\d\d?)|[Il])\s?[A-D]?$/;
const PRICE_COLUMN = /\t\D{0,2}\d+[.,]\d\d\D{0,2}$/;
const PER_UNIT = /\/\s*(kg|l)\W*$/i;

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
    const inColumn = indent !== undefined && Math.abs(indent) < 1;
    const misread = inColumn && !item.plain && title.places[0]?.glyph;
    return after(misread ? (MISREAD_ONE.exec(title.text)?.[0].length ?? 0) : 0);
  }
  if (count === expected || /[.,]/.test(digits)) return after(match.length, count);

  const implied = String(expected ?? (layout.pricesMultiples ? 1 : ''));
  if (implied && digits.startsWith(implied)) return after(implied.length);
  const sure = standsApart && leastConfidence(slice(title, 0, match.length)) >= SURE;
  return after(match.length, sure || !layout.pricesMultiples ? count : undefined);
}

function trailingCount(title: Print) {
  const [match, touchingLetter, digits] = COUNT_LAST.exec(title.text) ?? [];
  const quantity = match ? Number(touchingLetter ?? digits ?? 1) : undefined;
  return { name: strip(title, COUNT_LAST), quantity };
}

/** A title without the measure in it, and what that measure comes to. */
interface Figures {
  title: Print;
  measure?: Measure;
  fit?: Fit;
}

const upTo = (title: Print, end: number) => strip(slice(title, 0, end), /\s+[^\s\dA-WYZ]?$/);

/** Splits off the figures that end a title, if they are its quantity and price and no pack size. */
function inlineFigures(title: Print, layout: Layout, amount: Minor): Figures {
  const found = measureOf(title);
  if (!found) return { title };
  const perUnit = PER_UNIT.test(title.text);
  const onlyPrice = layout.quantityColumn === 'before' && !perUnit;
  const measure = onlyPrice ? { factors: found.factors.slice(-1), explicit: false } : found;
  const column = title.text.search(PRICE_COLUMN);

  // `COLA 0,50` at 1,50 is one bottle, unless the row starts with a 3 or sets the 0,50 apart.
  const fit = fitOf(measure, amount);
  const counted =
    title.text.startsWith(String(fit?.quantity)) ||
    (fit?.quantity === 1 && (layout.quantityColumn !== undefined || found.explicit));
  if (fit && (!fit.divided || counted || column >= 0)) {
    return { title: upTo(title, fit.start), measure, fit };
  }
  if (!perUnit && column < 0) return { title };

  const factors = measure.factors
    .slice(-2)
    .filter(({ start }) => perUnit || /\t\D{0,2}$/.test(title.text.slice(0, start)));
  return { title: upTo(title, factors[0]?.start ?? column), measure: { ...measure, factors } };
}

/** Splits off a quantity and price that start a title, as in `3x 1,24 GAZPACHO`. */
function leadingFigures(title: Print, amount: Minor): Figures | undefined {
  const measure = measureOf(slice(title, 0, LEADING_MEASURE.exec(title.text)?.[0].length ?? 0));
  const fit = measure && fitOf(measure, amount);
  return fit && { title: strip(title, LEADING_MEASURE), measure, fit };
}

function figuresOf(item: Item, layout: Layout, amount: Minor): Figures {
  const title = strip(item.title, layout.lead ?? LONG_CODE);
  const { measure } = item;
  return measure
    ? { title, measure, fit: fitOf(measure, amount) }
    : (leadingFigures(title, amount) ?? inlineFigures(title, layout, amount));
}

/** Splits the quantity column, if there is one, from a title. */
function countOf({ title, fit }: Figures, item: Item, layout: Layout) {
  const stillThere = item.measure !== undefined || !fit || fit.divided;
  if (layout.quantityColumn === 'after' && stillThere) return trailingCount(title);
  // A weighed product counts as one.
  const implied = fit && (Number.isInteger(fit.quantity) ? fit.quantity : 1);
  const leads = layout.quantityColumn === 'before' || fit?.divided;
  return leadingCount(title, item, layout, leads ? implied : undefined);
}

/** Works out a product's name, quantity and unit price, supposing that it cost `amount`. */
export function pricingOf(item: Item, layout: Layout, amount: Minor): Pricing {
  const figures = figuresOf(item, layout, amount);
  const { measure, fit } = figures;
  const { name, quantity: counted } = countOf(figures, item, layout);
  const printed = fit ?? (measure && asPrinted(measure));
  const quantity = Math.min(printed?.quantity || counted || 1, LIMITS.quantity);
  const price = printed?.unitPrice;
  const agrees = price === undefined ? undefined : !!fit || costOf(quantity, price) === amount;
  const unit = Number.isInteger(quantity)
    ? (item.measure?.unit ?? 'each')
    : (measure?.unit ?? 'kg');
  const inWholeCents = Number.isInteger(quantity) && (price ?? 0) % 10 === 0;
  if (agrees && price && !inWholeCents && FUEL.test(name.text)) {
    return { name, ...asPumped(quantity, price / toMills(1)), agrees };
  }
  const unitPrice = agrees && price ? price : roundHalfAway(minorToMills(amount) / quantity);
  return { name, quantity, unit, unitPrice: Math.min(unitPrice, toMills(LIMITS.amount)), agrees };
}
