import { useTranslation } from 'react-i18next';

import { FORMATS, type Formats } from '@/locales/format';

/** Money, numbers, dates and category names in the user's language. */
export function useFormat(): Formats {
  return FORMATS[useTranslation().i18n.language === 'es' ? 'es' : 'en'];
}
