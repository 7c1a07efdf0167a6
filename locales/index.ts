import { LOCALES, type Locale } from '@capazo/core/money';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each in its own language, so that someone who reads only that one can find it. */
export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', es: 'Español' };

/** The first of the device's languages that Capazo speaks; failing that, Spanish in Spain. */
export function deviceLocale(): Locale {
  const wishes = getLocales();
  const spoken = wishes.flatMap((wish) => LOCALES.filter((locale) => locale === wish.languageCode));
  return spoken[0] ?? (wishes[0].regionCode === 'ES' ? 'es' : 'en');
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: deviceLocale(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws strings as text, never as markup.
  interpolation: { escapeValue: false },
});
