import type { Day } from '@capazo/core/time';
import { isThisYear } from 'date-fns/isThisYear';

import { noonOf, type Formats } from '@/locales/format';

/** Short facts in one caption. */
export const dotted = (...facts: (string | false | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

/** A day with its year only where that is not this one. */
export const shortDay = (day: Day, format: Formats): string =>
  format.day(day, isThisYear(noonOf(day)) ? 'short' : 'medium');
