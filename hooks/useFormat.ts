import { useSyncExternalStore } from 'react';

import { i18n } from '@/locales';
import { FORMATS, type Formats } from '@/locales/format';

function watchLanguage(onChange: () => void) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

const currentFormats = () => FORMATS[i18n.language === 'es' ? 'es' : 'en'];

/**
 * Money, numbers, dates and category names in the user's language. Every amount on a screen calls
 * this, so it does without `useTranslation`, which copies the i18n instance each time it mounts.
 */
export const useFormat = (): Formats => useSyncExternalStore(watchLanguage, currentFormats);
