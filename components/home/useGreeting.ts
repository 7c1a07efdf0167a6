import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useToday, watchClock } from '@/hooks/useToday';
import { capitalize } from '@/locales/format';

/** Below this width, the header's three buttons leave room for one short word. */
const ROOMY = 385;

/** The evening starts two hours later in Spanish, hence four parts. */
function partOfDay() {
  const hour = new Date().getHours();
  if (hour < 5 || hour >= 20) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function useGreeting(): { title: string; eyebrow: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const part = useSyncExternalStore(watchClock, partOfDay);
  const { width, fontScale } = useWindowDimensions();
  const isRoomy = width / fontScale >= ROOMY;
  return {
    title: t(`home.greeting.${isRoomy ? part : 'short'}`),
    eyebrow: capitalize(format.day(today, isRoomy ? 'long' : 'weekday')),
  };
}
