import { DAY_MS, type Day, type WallClock } from '@capazo/core/time';

import { datesIn, isClockRow, timeIn } from './date-forms';
import type { Entry } from './entries';
import { best } from './lists';
import { countOf } from './page';
import { mentions, phrases, wordsOf } from './phrases';
import { leastConfidence, printOf, slice, SURE, type Print } from './print';

/** A date on a receipt, with the time beside it. */
export interface Stamp {
  day: Day;
  time?: string;
  entry: Entry;
  confidence: number;
}

export const DATE_LIKE = /\d[/.-]\w\w[a-z]?[/.-]|[/.-]\d\d\D?20\d\d|\d[A-Z\d]{3}20\d\d/i;
const DATE_WORD = /date|fecha|data|datum/i;
/** What introduces the dates of cards, points statements and deadlines. */
const DECOYS = phrases(`expiry, expires, exp, effective, valid, until, up to, total up to, refund,
  before, use by, return by, by the, onwards, ends, closes, from, saldo, acumulado, hasta, válido,
  válida, caduca, caducidad, antes del, límite, a partir, fins, canjear, devoluciones, jusqu'au`);
/** A year whose last digits have faded, which a second look may take for the short year 20. */
const FADED_YEAR = /\d[/.-]\d\d[/.-]20[^\s\d,]/;
const LONG_YEAR = /[/.-]20\w\w/;
/** A digit read with less confidence is as likely wrong as right. */
const GUESSED = 0.5;
const MOST_WORDS_BESIDE = 5;
const LEAST_RUNNER_UP = 0.05;
const SURE_SPACE = 0.75;
/** In minutes, between a till and its card terminal. */
const CLOCKS_DIFFER_BY = 5;
const MOST_STAMPS = 20;
/** Where a time stands from its date, in rows. */
const NEARBY = [1, -1, 2];

/** Closes the spaces inside numbers that the recogniser was unsure of. */
function withoutStraySpaces({ text, places }: Print): Print {
  const kept = (_: unknown, at: number) =>
    !/^[\d/.:] [\d/.:]$/.test(text.slice(at - 1, at + 2)) ||
    (places[at]?.glyph?.confidence ?? 1) >= SURE_SPACE;
  return { text: text.split('').filter(kept).join(''), places: places.filter(kept) };
}

function stampIn(print: Print, entry: Entry, monthFirst: boolean): Stamp | undefined {
  const date = datesIn(print.text, monthFirst).find(
    ({ start }) => !mentions(wordsOf(print.text.slice(0, start)), DECOYS),
  );
  if (!date) return undefined;
  const { day, time, start, end } = date;
  return { day, time, entry, confidence: leastConfidence(slice(print, start, end)) };
}

/** Where what looks like a date and time is none, one of its characters was misread. */
function stampByRunnerUp(print: Print, entry: Entry, monthFirst: boolean): Stamp | undefined {
  if (!DATE_LIKE.test(print.text) || !timeIn(print.text)) return undefined;
  const stamps = print.places.flatMap(({ glyph }, at) =>
    (glyph?.runnersUp ?? [])
      .filter(({ char, confidence }) => /[\w/.]/.test(char) && confidence >= LEAST_RUNNER_UP)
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
  const rows = entries.map(({ print }) => print.text);
  // The top row of a screenshot is the phone's own clock.
  const nearby = NEARBY.map((step) => stamp.entry.index + step).flatMap(
    (at) => (at && rows[at]) || [],
  );
  const times = [...nearby, ...rows.filter(isClockRow)]
    // Opening hours come in pairs.
    .filter((row) => countOf(/(?<![:\d])\d\d?:\d\d/g, row) < 2)
    .map(timeIn);
  return { ...stamp, time: times.find(Boolean) };
}

/** A date with no time is not the purchase's if it stands in a sentence or a product's name. */
function isIncidental({ print, index, amount }: Entry, entries: readonly Entry[]): boolean {
  if (countOf(/\p{L}{2,}/gu, print.text) > MOST_WORDS_BESIDE) return true;
  if (DATE_WORD.test(print.text)) return false;
  return !!amount?.sound || mentions(wordsOf(entries[index - 1]?.print.text ?? ''), DECOYS);
}

const minutesOf = (time = '') => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A stamp's own time, unless more stamps agree on quite another, which shows it to be misread. */
function agreedTime(chosen: Stamp, timed: readonly Stamp[]): string | undefined {
  const backing = ({ time }: Stamp) =>
    timed.filter((other) => Math.abs(minutesOf(other.time) - minutesOf(time)) <= CLOCKS_DIFFER_BY)
      .length;
  return best([chosen, ...timed], backing)?.time;
}

/**
 * What each look at a row made of its date. One that is both doubtful and yet to come is misread,
 * though time zones put a till up to a day ahead.
 */
function stampsOn(entry: Entry, monthFirst: boolean): Stamp[] {
  const faded = FADED_YEAR.test(entry.print.text);
  return [entry.print, ...(entry.row.others ?? []).map(printOf)]
    .filter(({ text }) => !faded || LONG_YEAR.test(text))
    .flatMap(
      (print) =>
        stampIn(withoutStraySpaces(print), entry, monthFirst) ??
        stampIn(print, entry, monthFirst) ??
        stampByRunnerUp(print, entry, monthFirst) ??
        [],
    )
    .filter(({ day, confidence }) => confidence >= SURE || Date.parse(day) < Date.now() + DAY_MS);
}

/** When the purchase was made. A receipt often says so twice, and each stamp backs the other. */
export function stampOf(entries: readonly Entry[], monthFirst = false): Stamp | undefined {
  const stamps = entries
    .flatMap((entry) => stampsOn(entry, monthFirst))
    .filter((stamp) => stamp.time ?? !isIncidental(stamp.entry, entries));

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
  if (contested && sameDay.every(({ confidence }) => confidence < GUESSED)) return undefined;
  return (
    chosen && {
      ...chosen,
      time: agreedTime(chosen, timed),
      confidence: contested ? 0 : chosen.confidence,
    }
  );
}

export const wallClockOf = ({ day, time }: Stamp): WallClock => (time ? `${day}T${time}` : day);
