import {
  anchorDay,
  PERIOD_UNITS,
  periodAround,
  type Period,
  type PeriodUnit,
  type Span,
} from '@capazo/core/analytics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { selectPurchases, useAppStore } from '@/store';

import { CustomSpanSheet } from './CustomSpanSheet';

export interface PeriodControl {
  period: Period;
  onChange: (period: Period) => void;
}

/** Week, month, year or custom. Custom asks for its days, each time that it is pressed. */
export function PeriodUnits({ period, onChange }: PeriodControl) {
  const { t } = useTranslation();
  const store = useAppStore();
  const today = useToday();
  const [asking, setAsking] = useState(false);

  const chooseUnit = (unit: PeriodUnit) => {
    if (unit === 'custom') return setAsking(true);
    onChange(periodAround(unit, anchorDay(selectPurchases(store.getState()), period, today)));
  };
  const chooseSpan = (span: Span) => {
    setAsking(false);
    onChange({ unit: 'custom', ...span });
  };

  return (
    <>
      <Segments
        label={t('analytics.period')}
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`analytics.units.${value}`) }))}
        value={period.unit}
        onChange={chooseUnit}
      />
      {asking && (
        <CustomSpanSheet span={period} onChoose={chooseSpan} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
