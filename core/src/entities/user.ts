import { z } from 'zod';

import { LOCALES } from '../money';
import { instantSchema } from '../time';
import { idField } from './fields';

export const THEMES = ['system', 'light', 'dark'] as const;
export const USER_CURRENCIES = ['GBP', 'EUR'] as const;

export const localeField = z.enum(LOCALES);
export const userCurrencyField = z.enum(USER_CURRENCIES);

/** The part of an account that its devices may change. */
export const preferencesSchema = z.object({
  locale: localeField,
  theme: z.enum(THEMES),
  currency: userCurrencyField,
  notifyEnabled: z.boolean(),
  notifySavings: z.boolean().default(true),
  notifyStreak: z.boolean().default(true),
  notifyScanReady: z.boolean().default(true),
  pushToken: z.string().max(500).nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const userSchema = preferencesSchema.extend({
  id: idField,
  email: z.string(),
  createdAt: instantSchema,
  consentAt: instantSchema,
  updatedAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
