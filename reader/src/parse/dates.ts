import { daySchema, type Day, type WallClock } from '@capazo/core/time';

import type { Entry } from './entries';
import { best } from './lists';
import { mentions, phrases, wordsOf } from './phrases';
import { leastConfidence, printOf, slice, type Print } from './print';

/** A date on a receipt, with the time beside it. */
export interface Stamp {
  day: Day;
  time?: string;
  entry: Entry;
  confidence: number;
}

/** English, Spanish, Catalan, French, German and Italian, as far as they differ. */
const MONTHS = [
  'jan ene gen',
  'feb fev',
  'mar',
  'apr abr avr',
  'may mai mag',
  'jun giu juin',
  'jul lug juil',
  'aug ago aou',
  'sep set',
  'oct okt ott',
  'nov',
  'dec dic des dez',
].map((names) => names.split(' ').map((name) => wordsOf(name).letters));

const YEAR = String.raw`(?<year>20\d\d|(?!20[^\s\d,])\d\d(?=\d\d?:|\D|$))`;
const FORMS = [
  String.raw`(?<!\d)(?<year>20\d\d)[/.-](?<month>\d\d)[/.-](?<day>\d\d)`,
  String.raw`(?<!\d[/.:-]?)(?<day>\d\d?) ?[/.,-] ?(?<month>\d\d?) ?[/.,:-] ?${YEAR}(?![/.-]\d\d?[/.-]|[./]\d(?!\d:))`,
  // A document number can crowd the day.
  String.raw`(?<day>\d\d)/(?<month>\d\d)/(?<year>20\d\d)`,
  String.raw`(?<day>\d\d?)(?:st|nd|rd|th| de)?[\s/.-]*(?<month>[\p{L}0][\p{L}0]\p{L}{1,8})[\s/.,-]*(?:de )?${YEAR}(?!:)`,
  String.raw`(?<month>\p{L}{3,9})\.? ?(?<day>\d\d?)(?:st|nd|rd|th)?(?:, ?| |')${YEAR}(?!:)`,
  String.raw`(?<!\d)(?<day>\d\d)\s(?<month>\d\d)\s(?<year>20\d\d)(?=\s\d\d?:)`,
].map((form) => new RegExp(form, 'giu'));

const TIME_WITH_SECONDS =
  /(?<!\d)(?=.{0,5}:)(\d\d)[:.;/]([0-5]\d)[:.;]\d\d(?![.:]\d)\s?([ap]\.?m\b)?/i;
const TIME = /(?<!\d:?)(\d\d?) ?: ?([0-5]\d)(?: ?[:.] ?\d\d)?(?!\d)\s?([ap]\.?m\b)?/i;
/** Next to a date, or after the word, a time can do with any mark between its parts. */
const SMUDGED_TIME = /^\W*(\d\d) ?[:;.h-] ?([0-5]\d)(?![/-]\d)/i;
const TIME_WORD = /time|hora|heure|zeit/i;
const DATE_WORD = /date|fecha|data|datum/i;
const MOST_WORDS_BESIDE = 5;
const DECOYS = phrases(`expiry, expires, exp, effective, valid, until, up to, total up to, refund,
  before, use by,
  return by, by the, onwards, ends, closes, from, saldo, acumulado, hasta, válido, válida, caduca,
  caducidad, antes del, límite, a partir, fins, canjear, devoluciones, jusqu'au, gültig`);
export const DATE_LIKE = /\d[/.-]\w\w[/.-]|[/.-]\d\d\D?20\d\d|\d[A-Z\d]{3}20\d\d/;
const MAY_HOLD_DATE = /\w ?[/.,-] ?\w ?\w? ?[/.,:-]|2[0O]\d ?\d|\p{L}[ /.,'-]{0,2}\d\d/u;
const LEAST_RUNNER_UP = 0.05;
const SURE_SPACE = 0.75;
const FIRST_YEAR = 2000;
/** In minutes, between a till and its card terminal. */
const CLOCKS_DIFFER_BY = 5;
const MOST_STAMPS = 20;
const NEARBY = [1, -1, 2];

/** Puts back the digits that were read as letters. */
const withDigits = (text: string) =>
  text
    .replace(/(?<=[\d/.:-]|\b)[Oo](?=\d|[/.:-]\d)(?<!\p{L}.)|(?<=\d[/.:-]\d)[Oo]/gu, '0')
    .replace(/(?<=[\d/.:-]|\b)[Il](?=\d|[/.:-]\d)(?<!\p{L}.)|(?<=\d[/.:-]\d)[Il]/gu, '1');

/** Closes the spaces inside numbers that the recogniser was unsure of. */
function withoutStraySpaces({ text, places }: Print): Print {
  const kept = (_: unknown, at: number) =>
    !/^[\d/.:] [\d/.:]$/.test(text.slice(at - 1, at + 2)) ||
    (places[at]?.glyph?.confidence ?? 1) >= SURE_SPACE;
  return { text: text.split('').filter(kept).join(''), places: places.filter(kept) };
}

const pad = (part: number | string) => String(part).padStart(2, '0');

function dayFrom(parts: Record<string, string>, monthFirst: boolean): Day | undefined {
  const { year = '', month = '', day = '' } = parts;
  const fullYear = (Number(year) % FIRST_YEAR) + FIRST_YEAR;
  if (fullYear > new Date().getFullYear() + 1) return undefined;
  const { letters } = wordsOf(month);
  const named = MONTHS.findIndex((names) => names.some((name) => letters.startsWith(name))) + 1;
  const orders = /^\d+$/.test(month) ? [[month, day]] : [[named, day]];
  if (monthFirst && !named) orders.unshift([day, month]);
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

const timeIn = (text: string) =>
  timeFrom(TIME_WITH_SECONDS.exec(text)) ??
  timeFrom(TIME.exec(text)) ??
  timeFrom(SMUDGED_TIME.exec(text.split(TIME_WORD)[1] ?? ''));

function stampIn(print: Print, entry: Entry, monthFirst: boolean): Stamp | undefined {
  const text = withDigits(print.text);
  for (const [at, form] of FORMS.entries()) {
    for (const { groups, index, 0: date } of text.matchAll(form)) {
      const day = groups && dayFrom(groups, monthFirst && at > 0);
      const [before, after] = [text.slice(0, index), text.slice(index + date.length)];
      if (!day || mentions(wordsOf(before), DECOYS)) continue;
      const time = timeIn(after) ?? timeFrom(SMUDGED_TIME.exec(after)) ?? timeIn(before);
      const confidence = leastConfidence(slice(print, index, index + date.length));
      return { day, time, entry, confidence };
    }
  }
  return undefined;
}

/** Where what looks like a date and time is none, one of its characters was misread. */
function stampByRunnerUp(print: Print, entry: Entry, monthFirst: boolean): Stamp | undefined {
  if (!DATE_LIKE.test(print.text) || !TIME.test(print.text)) return undefined;
  const stamps = print.places.flatMap(({ glyph }, at) =>
    (glyph?.runnersUp ?? [])
      .filter(({ char, confidence }) => /[\d/.]/.test(char) && confidence >= LEAST_RUNNER_UP)
      .flatMap(({ char, confidence }) => {
        const text = print.text.slice(0, at) + char + print.text.slice(at + 1);
        const stamp = stampIn({ ...print, text }, entry, monthFirst);
        return stamp ? { ...stamp, confidence } : [];
      }),
  );
  return best(stamps, ({ confidence }) => confidence);
}

function withNearbyTime(stamp: Stamp, entries: readonly Entry[]): Stamp {
  if (stamp.time) return stamp;
  const labelled = ({ print }: Entry) =>
    TIME_WORD.test(print.text) || TIME_WITH_SECONDS.test(print.text);
  const nearby = [
    ...NEARBY.map((step) => entries[stamp.entry.index + step]),
    entries.find(labelled),
  ]
    // The top row of a screenshot is the phone's own clock.
    .map((entry) => (entry && (entry.index > 0 || labelled(entry)) ? entry.print.text : ''))
    // Opening hours come in pairs.
    .filter((text) => (text.match(/(?<![:\d])\d\d?:\d\d/g)?.length ?? 0) < 2)
    .map((text) => timeIn(withDigits(text)));
  return { ...stamp, time: nearby.find(Boolean) };
}

/** A date in a sentence belongs to an advert or to the small print. */
function isInSentence({ print, index }: Entry, entries: readonly Entry[]): boolean {
  const above = entries[index - 1]?.print.text ?? '';
  const words = print.text.match(/\p{L}{2,}/gu)?.length ?? 0;
  return (
    words > MOST_WORDS_BESIDE || (!DATE_WORD.test(print.text) && mentions(wordsOf(above), DECOYS))
  );
}

const minutesOf = (time = '') => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A stamp's own time, unless more stamps agree on quite another, which shows it to be misread. */
function agreedTime(chosen: Stamp, timed: readonly Stamp[]): string | undefined {
  const backing = ({ time }: Stamp) =>
    timed.filter((other) => Math.abs(minutesOf(other.time) - minutesOf(time)) <= CLOCKS_DIFFER_BY)
      .length;
  return best([chosen, ...timed], backing)?.time;
}

/** When the purchase was made. A receipt often says so twice, and each stamp backs the other. */
export function stampOf(entries: readonly Entry[], monthFirst = false): Stamp | undefined {
  const stamps = entries
    .filter(({ print }) => MAY_HOLD_DATE.test(print.text))
    .flatMap((entry) =>
      [entry.print, ...(entry.row.others ?? []).map(printOf)].flatMap(
        (print) =>
          stampIn(withoutStraySpaces(print), entry, monthFirst) ??
          stampIn(print, entry, monthFirst) ??
          stampByRunnerUp(print, entry, monthFirst) ??
          [],
      ),
    )
    .filter((stamp) => stamp.time ?? !isInSentence(stamp.entry, entries));

  const worth = (stamp: Stamp) => stamp.confidence + (stamp.time ? 2 : 0);
  const votes = new Map<Day, number>();
  for (const stamp of stamps) votes.set(stamp.day, (votes.get(stamp.day) ?? 0) + worth(stamp));
  const day = best(votes, ([, sum]) => sum)?.[0];
  const sameDay = stamps
    .filter((stamp) => stamp.day === day)
    .slice(0, MOST_STAMPS)
    .map((stamp) => withNearbyTime(stamp, entries));
  const timed = sameDay.filter((stamp) => stamp.time);

  // The till stamps the head or the very foot. The card terminal's clock comes in between.
  const firstAmount = entries.findIndex((entry) => entry.amount?.sound);
  const chosen =
    timed.find((stamp) => stamp.entry.index < firstAmount) ?? timed.at(-1) ?? sameDay[0];
  const contested = stamps.some((stamp) => stamp.time && stamp.day !== day);
  return (
    chosen && {
      ...chosen,
      time: agreedTime(chosen, timed),
      confidence: contested ? 0 : chosen.confidence,
    }
  );
}

export const wallClockOf = ({ day, time }: Stamp): WallClock => (time ? `${day}T${time}` : day);
