import { isWithin, movePeriodTo, periodAround, type Period } from '@capazo/core/analytics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodReport } from '@/components/analytics/PeriodReport';
import { ScanInvitation } from '@/components/analytics/ScanInvitation';
import { Chip, Loading, Screen } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useToday } from '@/hooks/useToday';
import { selectPurchasesStatus } from '@/store/analytics/selectors';

export function AnalyticsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const status = useFocusedSelector(selectPurchasesStatus);
  const [chosen, choose] = useState<Period>();
  const period = chosen ?? periodAround('month', today);

  const backToToday = status === 'some' && !isWithin(today, period) && (
    <Chip
      icon="calendar-today"
      text={t('analytics.today')}
      onPress={() => choose(movePeriodTo(period, today))}
    />
  );
  return (
    <Screen title={t('common.tabs.Analytics')} actions={backToToday}>
      {status === 'loading' && <Loading />}
      {status === 'none' && (
        <ScanInvitation
          icon="chart-donut"
          title={t('analytics.empty.title')}
          hint={t('analytics.empty.hint')}
        />
      )}
      {status === 'some' && <PeriodReport period={period} onChange={choose} />}
    </Screen>
  );
}
