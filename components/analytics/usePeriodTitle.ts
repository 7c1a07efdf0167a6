import { spanAround, type CalendarUnit, type PeriodUnit, type Span } from '@capazo/core/analytics';

import { useFormat } from '@/hooks/useFormat';

/** Names a whole month or year as such, and any other span by its two ends. */
export function usePeriodTitle(): (span: Span, unit: PeriodUnit | CalendarUnit) => string {
  const format = useFormat();
  return (span, unit) => {
    if (unit !== 'month' && unit !== 'year') return format.span(span);
    const whole = spanAround(unit, span.from);
    const isWhole = whole.from === span.from && whole.to === span.to;
    return isWhole ? format.day(span.from, unit) : format.span(span);
  };
}
