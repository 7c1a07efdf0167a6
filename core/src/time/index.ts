import { z } from 'zod';

/** A calendar day, `2026-03-14`. Days are strings so that no time zone can move them. */
export type Day = string;

/** What a till printed, with no zone: `2026-03-14T18:05`, or the day alone. */
export type WallClock = string;

/** A moment in UTC with milliseconds, `2026-03-14T17:05:00.000Z`. Instants sort as strings. */
export type Instant = string;

export const daySchema = z.iso.date();

export const wallClockSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d(T([01]\d|2[0-3]):[0-5]\d)?$/, 'Expected 2026-03-14T18:05 or 2026-03-14')
  .refine((printed) => daySchema.safeParse(dayOf(printed)).success, 'No such day');

export const instantOf = (time: number | Date): Instant => new Date(time).toISOString();

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => instantOf(Date.parse(text)));

export const dayOf = (printed: WallClock): Day => printed.slice(0, 10);

/** `2026-03`. */
export const monthOf = (printed: WallClock): string => printed.slice(0, 7);

export const hasTime = (printed: WallClock): boolean => printed.length > 10;

export const DAY_MS = 86_400_000;

export const addDays = (day: Day, days: number): Day =>
  dayOf(instantOf(Date.parse(day) + days * DAY_MS));

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;
