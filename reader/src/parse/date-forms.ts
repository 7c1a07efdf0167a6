import { daySchema, type Day } from '@capazo/core/time';

import { wordsOf } from './phrases';

/** A date found in a row, and where. */
interface FoundDate {
  day: Day;
  /** The time on the same row. */
  time?: string;
  start: number;
  end: number;
}

const FIRST_YEAR = 2000;
/** The commoner languages come first: with `l` taken for `i`, `JUL` also starts the French `juin`. */
const MONTHS = ['en', 'es', 'ca', 'fr', 'de', 'it'].flatMap((language) => {
  const names = new Intl.DateTimeFormat(language, { month: 'long' });
  return Array.from({ length: 12 }, (_, month) => ({
    letters: wordsOf(names.format(new Date(FIRST_YEAR, month, 15))).letters,
    number: month + 1,
  }));
});

const DAY = String.raw`(?<day>\d\d?)`;
const ORDINAL = '(?:st|nd|rd|th)?';
/** A time may touch a short year. A `20` with a smudge after it is a long year that has faded. */
const YEAR = String.raw`(?<year>20\d\d|(?!20[^\s\d,])\d\d(?=\d\d?:|\D|$))`;
/** What follows would make it part of a telephone number, a reference or an amount. */
const END = String.raw`(?![/.-]\d\d?[/.-]|[.,/]\d(?!\d:)|:)`;

const FORMS = [
  // 2024-03-05
  String.raw`(?<!\d)(?<iso>)(?<year>20\d\d)[/.-](?<month>\d\d)[/.-](?<day>\d\d)`,
  // 5/03/24 and 05.03.2024, but not version v1.2.10
  String.raw`(?<!\d[/.:-]?|\bv)${DAY} ?[/.,-] ?(?<month>\d\d?) ?[/.,:-] ?${YEAR}${END}`,
  // 00012305/03/2024, where a document number crowds the day
  String.raw`(?<day>\d\d)/(?<month>\d\d)/(?<year>20\d\d)`,
  // 5MAR2024, 05/mar/24 and 5 de marzo de 2024
  String.raw`${DAY}${ORDINAL}(?: de)?[\s/.-]*(?<month>(?:[\p{L}0]|5(?=E))[\p{L}0][\p{L}018]\p{L}{0,7}?)[\s/.,'-]*(?:de )?${YEAR}${END}`,
  // March 5, 2024
  String.raw`(?<month>\p{L}{3,9})\.? ?${DAY}${ORDINAL}(?:, ?| |')${YEAR}${END}`,
  // 05 03 2024, which only the time after it shows to be a date
  String.raw`(?<day>\d\d)(?=\d{0,2}[\s-])[\s-]?(?<month>\d\d)[\s-]?(?<year>20\d\d)(?=\s?\d\d?:)`,
].map((form) => new RegExp(form, 'giu'));

const HALF = String.raw`[\s.]?([ap]\.?m\b)?`;
const TIME = new RegExp(
  String.raw`(?<!\d:?)(\d\d?) ?: ?([0-5]\d)(?: ?[:.] ?\d\d)?(?!\d)${HALF}`,
  'i',
);
/** One of its two colons may be misread. */
const TIME_WITH_SECONDS = new RegExp(
  String.raw`(?<!\d)(?=.{0,5}:)(\d\d)[:.;/]([0-5]\d)[:.;]\d\d(?![.:]\d)${HALF}`,
  'i',
);
/** Next to a date, or after the word, a time can do with any mark between its parts. */
const SMUDGED_TIME = /^\W*(\d\d) ?[:;.h-] ?([0-5]\d)(?![/-]\d)/i;
const TIME_WORD = /time|hora|heure|zeit/i;

/** The slashed zero of a long year, read as another digit. */
const MISREAD_CENTURY = /(?<=\d[/.-]\d\d[/.-]|\d[A-Z]{3})2[689](?=[012]\d(?:\s|$))/g;

/** Puts back the digits that can only have been misread. */
const withDigits = (text: string) =>
  text
    .replace(MISREAD_CENTURY, '20')
    .replace(/(?<!\p{L})[OoIl](?=[/.:-]?\d)|(?<=\d[/.:-]\d)[OoIl](?!\p{L})/gu, (letter) =>
      /o/i.test(letter) ? '0' : '1',
    );

const pad = (part: number | string) => String(part).padStart(2, '0');

function monthNamed(word: string): number {
  const { letters } = wordsOf(word);
  return MONTHS.find((month) => month.letters.startsWith(letters))?.number ?? 0;
}

function dayFrom(parts: Record<string, string>, monthFirst: boolean): Day | undefined {
  const { year = '', month = '', day = '', iso } = parts;
  const fullYear = (Number(year) % FIRST_YEAR) + FIRST_YEAR;
  if (fullYear > new Date().getFullYear() + 1) return undefined;
  const numeric = /^\d+$/.test(month);
  const orders = [[numeric ? month : monthNamed(month), day]];
  if (monthFirst && numeric && iso === undefined) orders.unshift([day, month]);
  return orders
    .map((order) => [fullYear, ...order].map(pad).join('-'))
    .find((candidate) => daySchema.safeParse(candidate).success);
}

function timeFrom(match: RegExpExecArray | null): string | undefined {
  const [, hour, minute, half] = match ?? [];
  if (!hour || Number(hour) > 23) return undefined;
  const afternoon = half && /p/i.test(half) ? 12 : 0;
  return `${pad(half && Number(hour) <= 12 ? (Number(hour) % 12) + afternoon : hour)}:${minute}`;
}

export function timeIn(row: string): string | undefined {
  const text = withDigits(row);
  return (
    timeFrom(TIME_WITH_SECONDS.exec(text)) ??
    timeFrom(TIME.exec(text)) ??
    timeFrom(SMUDGED_TIME.exec(text.split(TIME_WORD)[1] ?? ''))
  );
}

/** The row gives the time of day as a till's clock does, wherever its date may stand. */
export const isClockRow = (row: string): boolean =>
  TIME_WORD.test(row) || TIME_WITH_SECONDS.test(row);

/** Every real calendar day that a row can be read to hold, the plainest form first. */
export function datesIn(row: string, monthFirst: boolean): FoundDate[] {
  const text = withDigits(row);
  if (!/\d\d/.test(text)) return [];
  return FORMS.flatMap((form) => [...text.matchAll(form)]).flatMap((match) => {
    const day = match.groups && dayFrom(match.groups, monthFirst);
    if (!day) return [];
    const [start, end] = [match.index, match.index + match[0].length];
    const after = text.slice(end);
    const time =
      timeIn(after) ?? timeFrom(SMUDGED_TIME.exec(after)) ?? timeIn(text.slice(0, start));
    return { day, time, start, end };
  });
}
