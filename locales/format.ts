import type { Span } from '@capazo/core/analytics';
import { categoryName, type CategoryKey } from '@capazo/core/categories';
import {
  formatDecimal,
  formatMoney,
  formatPercent,
  formatRoundMoney,
  formatUnitPrice,
  type Locale,
  type Mills,
  type Minor,
} from '@capazo/core/money';
import { dayOf, hasTime, type Day, type Instant, type WallClock } from '@capazo/core/time';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

const DATE_LOCALES = { en: enGB, es };

const DAY_PATTERNS = {
  date: { en: 'd', es: 'd' },
  short: { en: 'd MMM', es: 'd MMM' },
  weekday: { en: 'EEE d MMM', es: 'EEE d MMM' },
  medium: { en: 'd MMM yyyy', es: 'd MMM yyyy' },
  long: { en: 'EEEE d MMMM', es: "EEEE, d 'de' MMMM" },
  month: { en: 'MMMM yyyy', es: "MMMM 'de' yyyy" },
  monthName: { en: 'MMMM', es: 'MMMM' },
  monthShort: { en: 'MMM', es: 'MMM' },
  monthYearShort: { en: 'MMM yyyy', es: 'MMM yyyy' },
  year: { en: 'yyyy', es: 'yyyy' },
  weekdayShort: { en: 'EEE', es: 'EEE' },
};
export type DayStyle = keyof typeof DAY_PATTERNS;

/** Noon exists on every day in every zone, so a day shown through it never shifts. */
export const noonOf = (day: Day): Date => new Date(`${dayOf(day)}T12:00:00`);

/** The day that a moment falls on, on this device. */
export const localDay = (moment: Date | Instant | number): Day => format(moment, 'yyyy-MM-dd');

/** Spanish writes months and weekdays in lower case, except at the start of a heading. */
export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

function formatsFor(locale: Locale) {
  const day = (value: WallClock, style: DayStyle = 'medium') =>
    format(noonOf(value), DAY_PATTERNS[style][locale], { locale: DATE_LOCALES[locale] });
  return {
    locale,
    day,
    /** `4 – 10 Jan 2027`: what both ends share is said once. */
    span: ({ from, to }: Span) => {
      if (from === to) return day(to);
      if (isSameMonth(noonOf(from), noonOf(to))) return `${day(from, 'date')} – ${day(to)}`;
      return `${day(from, isSameYear(noonOf(from), noonOf(to)) ? 'short' : 'medium')} – ${day(to)}`;
    },
    wallClock: (printed: WallClock, style?: DayStyle) =>
      hasTime(printed) ? `${day(printed, style)}, ${printed.slice(-5)}` : day(printed, style),
    /** A moment's time of day on this device. */
    time: (moment: Instant) => format(moment, 'HH:mm'),
    money: (amount: Minor, currency: string) => formatMoney(amount, currency, locale),
    unitPrice: (price: Mills, currency: string) => formatUnitPrice(price, currency, locale),
    roundMoney: (amount: Minor, currency: string) => formatRoundMoney(amount, currency, locale),
    percent: (share: number, decimals?: number) => formatPercent(share, locale, decimals),
    decimal: (value: number, decimals?: number) => formatDecimal(value, locale, decimals),
    category: (key: CategoryKey) => categoryName(key, locale),
  };
}

export type Formats = ReturnType<typeof formatsFor>;

export const FORMATS: Record<Locale, Formats> = { en: formatsFor('en'), es: formatsFor('es') };
