import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { addDays, daysBetween, type Day } from '../time';

/** Both ends are included. */
export interface Span {
  from: Day;
  to: Day;
}

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

export const PERIOD_UNITS = ['week', 'month', 'year', 'custom'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period extends Span {
  unit: PeriodUnit;
}

const onCalendar = (day: Day, move: (date: Date) => Date): Day =>
  lightFormat(move(parseISO(day)), 'yyyy-MM-dd');

const monthsOn = (day: Day, months: number) => onCalendar(day, (date) => addMonths(date, months));

const STARTS: Record<CalendarUnit, (date: Date) => Date> = {
  day: (date) => date,
  week: startOfISOWeek,
  month: startOfMonth,
  year: startOfYear,
};

const STEPS: Record<CalendarUnit, (day: Day, steps: number) => Day> = {
  day: addDays,
  week: (day, steps) => addDays(day, steps * 7),
  month: monthsOn,
  year: (day, steps) => monthsOn(day, steps * 12),
};

export const daysIn = (span: Span): number => daysBetween(span.from, span.to) + 1;

export const isWithin = (day: Day, span: Span): boolean => span.from <= day && day <= span.to;

/** The day of a span that is nearest to `day`. */
export function clampDay(day: Day, span: Span): Day {
  if (day < span.from) return span.from;
  return day > span.to ? span.to : day;
}

/** The day, week (from Monday), month or year that a day falls in. */
export function spanAround(unit: CalendarUnit, day: Day): Span {
  const from = onCalendar(day, STARTS[unit]);
  return { from, to: addDays(STEPS[unit](from, 1), -1) };
}

export const periodAround = (unit: Exclude<PeriodUnit, 'custom'>, day: Day): Period => ({
  unit,
  ...spanAround(unit, day),
});

const stepDay = (period: Period, day: Day, steps: number): Day =>
  period.unit === 'custom' ? addDays(day, steps * daysIn(period)) : STEPS[period.unit](day, steps);

/** A later period or, with negative steps, an earlier one. A custom one moves by its own length. */
export function shiftPeriod(period: Period, steps: number): Period {
  const from = stepDay(period, period.from, steps);
  if (period.unit !== 'custom') return periodAround(period.unit, from);
  return { ...period, from, to: stepDay(period, period.to, steps) };
}

/** A period of the same kind that holds `day`. A custom one keeps its length and ends there. */
export function movePeriodTo(period: Period, day: Day): Period {
  if (period.unit !== 'custom') return periodAround(period.unit, day);
  return { ...period, from: addDays(day, 1 - daysIn(period)), to: day };
}

/** What a period is measured against: the one before, cut at the point that this one has reached. */
export function earlierSpan(period: Period, today: Day): Span {
  const { from, to } = shiftPeriod(period, -1);
  const underWay = isWithin(today, period) && today < period.to;
  return { from, to: underWay ? stepDay(period, today, -1) : to };
}
