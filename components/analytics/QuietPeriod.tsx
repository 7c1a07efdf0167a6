import { isWithin, latestSpendingDay, movePeriodTo } from '@capazo/core/analytics';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, IconBox } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { selectPurchases } from '@/store';

import type { PeriodControl } from './PeriodUnits';
import { usePeriodTitle } from './usePeriodTitle';

/** For a period with nothing to count: says so, and leads to the latest that has something. */
export function QuietPeriod({ period, onChange, currency }: PeriodControl & { currency: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const titleOf = usePeriodTitle();
  const today = useToday();
  const day = latestSpendingDay(useFocusedSelector(selectPurchases), { currency, today });
  // All its receipts are then in another currency, which has a note of its own.
  if (!day || isWithin(day, period)) return null;

  const latest = movePeriodTo(period, day);
  return (
    <EmptyState
      art={<IconBox icon="calendar-blank-outline" tone="accent" size={64} />}
      title={t('analytics.quiet.title')}
      hint={t('analytics.quiet.hint', { day: format.day(day) })}
    >
      <Button
        label={t('analytics.quiet.go', { period: titleOf(latest, latest.unit) })}
        onPress={() => onChange(latest)}
      />
    </EmptyState>
  );
}
