import {
  timelineOf,
  type PeriodSummary,
  type TimeBucket,
  type Timeline,
} from '@capazo/core/analytics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
import { FigureRow } from '@/components/charts/FigureRow';
import { LineChart } from '@/components/charts/LineChart';
import { IconButton, Money } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { capitalize, type DayStyle } from '@/locales/format';

import { useOpenHistory } from './useOpenHistory';
import { usePeriodTitle } from './usePeriodTitle';

const DAYS_IN_WEEK = 7;
const MONTHS_IN_YEAR = 12;

/** The shortest labels that tell a timeline's points apart. */
function tickStyle({ step, buckets }: Timeline): DayStyle {
  if (step === 'year') return 'year';
  if (step === 'month') return buckets.length > MONTHS_IN_YEAR ? 'monthYearShort' : 'monthShort';
  return step === 'day' && buckets.length === DAYS_IN_WEEK ? 'weekdayShort' : 'short';
}

export function TimelineCard({
  summary: { groceries, period, currency },
}: {
  summary: PeriodSummary;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const titleOf = usePeriodTitle();
  const openHistory = useOpenHistory(period);
  const [asList, setAsList] = useState(false);

  const timeline = timelineOf(groceries, period, useToday());
  const { step, buckets, elapsed, average } = timeline;
  const nameOf = (bucket: TimeBucket) =>
    capitalize(step === 'day' ? format.day(bucket.from, 'long') : titleOf(bucket, step));
  const open = ({ from, to }: TimeBucket) => openHistory({ from, to });
  const points = elapsed.map((bucket, x) => ({
    x,
    y: bucket.amount,
    datum: bucket.receipts > 0 ? bucket : undefined,
  }));

  const toggle = (
    <IconButton
      icon={asList ? 'chart-line' : 'format-list-bulleted'}
      label={t(asList ? 'analytics.time.showChart' : 'analytics.time.showList')}
      onPress={() => setAsList(!asList)}
    />
  );
  return (
    <ChartCard
      title={t('analytics.time.title')}
      hint={t(asList ? 'analytics.rowHint' : 'analytics.touchHint')}
      action={toggle}
    >
      {asList ? (
        buckets
          .filter((bucket) => bucket.receipts > 0)
          .map((bucket) => (
            <FigureRow
              key={bucket.from}
              title={nameOf(bucket)}
              caption={t('analytics.receipts', { count: bucket.receipts })}
              figure={<Money amount={bucket.amount} currency={currency} />}
              onPress={() => open(bucket)}
            />
          ))
      ) : (
        <LineChart
          fromZero
          guide={elapsed.length > 1 ? average : undefined}
          label={t('analytics.time.chart', { period: titleOf(period, period.unit) })}
          series={[{ key: 'groceries', color: colors.accent, points }]}
          xDomain={[0, buckets.length - 1]}
          xTicks={buckets.map(({ from }, at) => ({
            at,
            label: format.day(from, tickStyle(timeline)),
          }))}
          formatY={(amount) => format.roundMoney(amount, currency)}
          read={(bucket) => ({
            value: format.money(bucket?.amount ?? average, currency),
            caption: bucket ? nameOf(bucket) : t(`analytics.time.average.${step}`),
          })}
          onOpen={open}
        />
      )}
    </ChartCard>
  );
}
