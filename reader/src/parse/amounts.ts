import type { Minor } from '@capazo/core/money';

import { best, median, shareOf } from './lists';
import { leastConfidence, rightOf, slice, trim, type Print } from './print';
import { ranked, spellingsOf, type Reading } from './readings';

/** The sum of money that ends a row. */
export interface Amount {
  /** The likeliest of its readings, which are all without their sign. */
  value: Minor;
  readings: Reading[];
  negative: boolean;
  /** It was read with its point and two decimals. */
  sound: boolean;
  confidence: number;
  /** It stands to the left of the other amounts. */
  astray: boolean;
  /** A gap sets it apart from its label. */
  apart: boolean;
  /** What the row says before it. */
  label: Print;
}

/** How one receipt prints its amounts. */
export interface AmountStyle {
  /** Where they end, if they line up. */
  column?: number;
  /** A currency sign leads them, and so can be taken for a digit. */
  signed: boolean;
}

interface Span {
  start: number;
  end: number;
}

/** A third decimal is a tax letter taken for a digit. Dates, rates and sizes are not amounts. */
const SOUND =
  /(?<!\d[.,:/]?)(?:\d{1,3}(?:[.,]\d{3}){1,2}|[\dO]{1,6} ?|(?<![\p{L}.,]))[.,] ?[\dO]{2}\d?(?![\d%]|[.,/:-]\d| %|\s*[€eE]?\s*\/\s*\p{L}| ?[kK][gG])/gu;
const SMUDGED =
  /(?<=^|\s)-?\S?(?:\d\s*[.,]\s*\d\s*\d|\w{0,3}[.,:;'-]{1,2} ?\w{1,3}|(?:\d{1,3} ?)?\d\d)(?=\s?[^\d\s%]{0,2}$)/;
const SIGNS_BEFORE =
  /(?:(?<![-=])-\s?)?(?:(?:[£€$]|GBP|EUR|\bRM|(?<![\p{L}\d])[fECL](?!\s))\s*-?)?$/u;
const TOTAL_WORD = /^[\W\d]*(sub\W?)?(t[o0][ti]al|summe)|pagar|balance|\btot\b/i;
const DASH_IN_TEXT = /\S - $/;
const MINUS_AFTER = /^\s?€?\s?-(?![-\d])/;
/** A currency, a tax class and some dirt. */
const LONGEST_TAIL = 8;
const COLUMN_WIDTH = 0.06;
/** An amount that ends beyond this is set to the right, even with no gap before it. */
const MARGIN = 0.9;
const COLUMN_REACH = 0.1;
export const LARGEST_AMOUNT: Minor = 99_999_999;

/** The shapes of a spelt amount, each with the cost of the damage that it supposes. */
const SHAPES: [shape: RegExp, cost: number][] = [
  [/^x*(\d+|\d{1,3}(?:\.\d{3})+)\.(\d\d)x*$/, 0],
  [/^()\.(\d\d)x*$/, 0],
  [/^x*(\d*)\.(\d\d)\d$/, 0.8],
  [/^x*(\d+)[.x]{1,2}(\d\d)x*$/, 1.5],
  [/^x*(\d{0,3})(\d\d)x*$/, 2],
  [/^x+()\.(\d\d)x*$/, 3.5],
  [/^x*(\d+)\.(\d)$/, 2.5],
];

/** What a till may have printed here, in minor units. */
export function moneyReadings(print: Print, mayHideSign: boolean): Reading[] {
  const signAsDigitCost = 3 * (print.places[0]?.glyph?.confidence ?? Infinity) - 1.5;
  const readings: Reading[] = [];
  for (const spelling of spellingsOf(print)) {
    for (const [shape, damage] of SHAPES) {
      const [, whole, cents] = shape.exec(spelling.value) ?? [];
      if (whole === undefined || cents === undefined) continue;
      const digits = whole.replaceAll('.', '') + cents.padEnd(2, '0');
      const cost = spelling.cost + damage;
      readings.push({ value: Number(digits), cost });
      if (mayHideSign && whole.length > 1 && /^\d/.test(spelling.value)) {
        readings.push({ value: Number(digits.slice(1)), cost: cost + signAsDigitCost + damage });
      }
      break;
    }
  }
  return ranked(
    readings.filter(({ value, cost }) => value <= LARGEST_AMOUNT && Number.isFinite(cost)),
  );
}

const spanOf = (match: RegExpExecArray): Span => ({
  start: match.index,
  end: match.index + match[0].length,
});

const soundSpans = (text: string): Span[] =>
  [...text.matchAll(SOUND)].filter(([number]) => /\d/.test(number)).map(spanOf);

/** Every well-formed amount of a row, as first read. */
export const valuesIn = (text: string): Minor[] =>
  soundSpans(text)
    .map(({ start, end }) => text.slice(start, end).replaceAll('O', '0'))
    .filter((number) => !/\d{3}$/.test(number))
    .map((number) => Number(number.replace(/\D/g, '')));

const endsRow = (print: Print, { end }: Span) =>
  print.text.slice(end).replace(/\s/g, '').length <= LONGEST_TAIL;

const edgeOf = (print: Print, { end }: Span) => rightOf(slice(print, end - 1, end));

/** Where each well-formed amount of a row ends, and what stands before it. */
const sightingsIn = (print: Print) =>
  soundSpans(print.text).map((span, at, spans) => ({
    edge: edgeOf(print, span),
    before: print.text.slice(0, span.start),
    last: at === spans.length - 1,
  }));

/** The amounts down to the first total. Tax tables and card slips have columns of their own. */
function listedAmounts(prints: readonly Print[]) {
  const rows = prints.map(sightingsIn).filter((row) => row.length > 0);
  const totals = rows.map(([first]) => TOTAL_WORD.test(first?.before ?? ''));
  const end = totals.indexOf(true, totals.indexOf(false));
  return rows.slice(0, end < 0 ? undefined : end + 1).flat();
}

export function amountStyleOf(prints: readonly Print[]): AmountStyle {
  const amounts = listedAmounts(prints);
  const apart = amounts.filter(({ before, edge }) => /\t.{0,4}$/.test(before) || edge > MARGIN);
  const around = (centre: number) =>
    apart.filter(({ edge }) => Math.abs(edge - centre) < COLUMN_WIDTH);
  // Unit prices have a column too, but further left.
  const weightOf = (centre: number) =>
    around(centre).reduce((sum, { last }) => sum + (last ? 1 : 0.5), 0) * centre;
  const centres = new Set(apart.map(({ edge }) => Number(edge.toFixed(2))));
  const edges = around(best(centres, weightOf) ?? 0).map(({ edge }) => edge);
  const linedUp =
    amounts.some(({ before }) => before.includes('\t')) &&
    edges.length >= amounts.filter(({ last }) => last).length / 2;
  return {
    column: linedUp ? median(edges) : undefined,
    signed: shareOf(amounts, ({ before }) => /[£$]\s?-?$|\s-?[fECL]$/.test(before)) > 0.05,
  };
}

function amountAt(print: Print, span: Span, style: AmountStyle, sound: boolean) {
  const before = print.text.slice(0, span.start);
  const signs = SIGNS_BEFORE.exec(before)?.[0] ?? '';
  const digits = slice(print, span.start, span.end);
  const readings = moneyReadings(digits, style.signed && !/[^\s-]/.test(signs));
  if (!readings[0]) return undefined;
  const label = slice(print, 0, span.start - signs.length);
  const leadingMinus =
    /^-/.test(digits.text) || (signs.includes('-') && !DASH_IN_TEXT.test(before));
  return {
    value: readings[0].value,
    readings,
    negative: leadingMinus || MINUS_AFTER.test(print.text.slice(span.end)),
    sound,
    confidence: sound ? leastConfidence(digits) : 0,
    astray: style.column !== undefined && edgeOf(print, span) < style.column - COLUMN_REACH,
    apart: /(^|\t)\s*$/.test(label.text),
    label: trim(label),
  };
}

/** Finds the amount of a row: the one in the amounts' column, or else the last. */
export function amountOf(print: Print, style: AmountStyle): Amount | undefined {
  const spans = soundSpans(print.text);
  const inColumn = (span: Span) =>
    style.column !== undefined && Math.abs(edgeOf(print, span) - style.column) < COLUMN_WIDTH;
  const span = spans.findLast(inColumn) ?? spans.findLast((one) => endsRow(print, one));
  const found = span && amountAt(print, span, style, true);
  if (found && !found.astray) return found;
  const amidText = !span && spans[0] && amountAt(print, spans[0], style, true);
  const sound = amidText ? { ...amidText, astray: true, apart: false } : found;

  const smudge = SMUDGED.exec(print.text);
  if (!smudge || !/\d/.test(smudge[0]) || smudge.index < (span?.end ?? 0)) return sound;
  const recognised = print.places[smudge.index]?.glyph !== undefined;
  return (recognised && amountAt(print, spanOf(smudge), style, false)) || sound;
}
