import type { Day } from '@capazo/core/time';
import { isSameYear } from 'date-fns/isSameYear';

import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { noonOf } from '@/locales/format';

/** Short facts in one caption. */
export const dotted = (...facts: (string | false | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

/** Writes a day with its year only where that is not this one. */
export function useShortDay(): (day: Day) => string {
  const format = useFormat();
  const today = useToday();
  return (day) => format.day(day, isSameYear(noonOf(day), noonOf(today)) ? 'short' : 'medium');
}
