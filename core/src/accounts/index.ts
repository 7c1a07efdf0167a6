import { z } from 'zod';

import type { User } from '../entities';
import type { Locale } from '../money';

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;

/** The messages of these rules are keys, which forms translate. */
export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'email_invalid')
  .regex(z.regexes.unicodeEmail, 'email_invalid')
  .regex(/^[^,;<>()]+@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u, 'email_invalid');

export const passwordField = z
  .string()
  .normalize('NFC')
  .min(PASSWORD_LENGTH.min, 'password_short')
  .max(PASSWORD_LENGTH.max, 'password_long');

const STERLING_REGIONS = 'GB GG GI IM JE'.split(' ');
const EURO_REGIONS =
  'AD AT BE BG CY DE EA EE ES FI FR GR HR IC IE IT LT LU LV MC MT NL PT SI SK'.split(' ');

/** A new account's currency follows the device's region, else its language. */
export function defaultCurrency(locale: Locale, region?: string | null): User['currency'] {
  if (STERLING_REGIONS.includes(region ?? '')) return 'GBP';
  return EURO_REGIONS.includes(region ?? '') || locale === 'es' ? 'EUR' : 'GBP';
}
