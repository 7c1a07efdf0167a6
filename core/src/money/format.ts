import { fromMills, fromMinor, type Mills, type Minor } from './amounts';

export const LOCALES = ['en', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

export const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', es: 'es-ES' };

const formats = new Map<string, Intl.NumberFormat>();

/** Building a format costs far more than using one, and lists format thousands of amounts. */
function numberFormat(locale: Locale, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = locale + JSON.stringify(options);
  const format = formats.get(key) ?? new Intl.NumberFormat(LANGUAGE_TAGS[locale], options);
  formats.set(key, format);
  return format;
}

/** Spanish writes pounds as "GBP", and on some phones Hermes ignores `narrowSymbol`. */
const inCurrency = (
  value: number,
  currency: string,
  locale: Locale,
  maximumFractionDigits: number,
) =>
  numberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: Math.min(2, maximumFractionDigits),
    maximumFractionDigits,
  })
    .format(value)
    .replace('GBP', '£');

/** `£1,234.50` or `12.345,50 €`. */
export const formatMoney = (amount: Minor, currency: string, locale: Locale): string =>
  inCurrency(fromMinor(amount), currency, locale, 2);

/** As `formatMoney`, with a third decimal where the price has one. */
export const formatUnitPrice = (price: Mills, currency: string, locale: Locale): string =>
  inCurrency(fromMills(price), currency, locale, 3);

/** A round figure on a chart's axis: `£40`, and `£2.50` only where it has decimals. */
export const formatRoundMoney = (amount: Minor, currency: string, locale: Locale): string =>
  inCurrency(fromMinor(amount), currency, locale, amount % 100 === 0 ? 0 : 2);

/** A share of 0.125 is `12.5%` or `12,5 %`, given one decimal. */
export const formatPercent = (share: number, locale: Locale, decimals = 0): string =>
  numberFormat(locale, { style: 'percent', maximumFractionDigits: decimals }).format(share);

/** A number as it would be typed: no grouping, and from `decimals` to three decimals. */
export const formatDecimal = (value: number, locale: Locale, decimals = 0): string =>
  numberFormat(locale, {
    useGrouping: false,
    minimumFractionDigits: decimals,
    maximumFractionDigits: 3,
  }).format(value);
