import { summarisePeriod, type Period, type PeriodSummary } from '@capazo/core/analytics';
import { useMemo } from 'react';

import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useToday } from '@/hooks/useToday';
import { selectCurrency, selectPurchases } from '@/store';

export function usePeriodSummary({ unit, from, to }: Period): PeriodSummary {
  const purchases = useFocusedSelector(selectPurchases);
  const currency = useFocusedSelector(selectCurrency);
  const today = useToday();
  return useMemo(
    () => summarisePeriod(purchases, { unit, from, to }, { currency, today }),
    [purchases, unit, from, to, currency, today],
  );
}
