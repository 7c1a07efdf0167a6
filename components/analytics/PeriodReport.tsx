import { discountsOf, type PeriodSummary } from '@capazo/core/analytics';
import { useTranslation } from 'react-i18next';

import { Inline, Money, Tile } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { GroceryCharts } from './GroceryCharts';
import { OtherCurrencyNote } from './OtherCurrencyNote';
import { PeriodHero } from './PeriodHero';
import { PeriodUnits, type PeriodControl } from './PeriodUnits';
import { QuietPeriod } from './QuietPeriod';
import { ReceiptsCard } from './ReceiptsCard';
import { useOpenHistory } from './useOpenHistory';
import { usePeriodSummary } from './usePeriodSummary';

function Tiles({ summary }: { summary: PeriodSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openHistory = useOpenHistory(summary.period);
  return (
    <Inline gap="gap" align="stretch">
      <Tile
        icon="silverware-fork-knife"
        tone="info"
        label={t('common.otherSpending')}
        value={format.money(summary.otherTotal, summary.currency)}
        onPress={() => openHistory({ kind: 'other' })}
      />
      <Tile
        icon="tag-outline"
        tone="success"
        label={t('analytics.discounts')}
        value={format.money(discountsOf(summary.groceries), summary.currency)}
      />
    </Inline>
  );
}

export function PeriodReport(control: PeriodControl) {
  const { t } = useTranslation();
  const summary = usePeriodSummary(control.period);
  const { groceries, others, leftOut, currency } = summary;
  const isQuiet = groceries.length + others.length === 0;
  return (
    <>
      <PeriodUnits {...control} />
      <PeriodHero {...control} summary={summary} />
      {!isQuiet && <Tiles summary={summary} />}
      <OtherCurrencyNote leftOut={leftOut} currency={currency} offerSwitch={isQuiet} />
      {isQuiet && <QuietPeriod {...control} currency={currency} />}
      {groceries.length > 0 && <GroceryCharts summary={summary} />}
      <ReceiptsCard
        title={t('common.otherSpending')}
        hint={t('analytics.otherHint')}
        total={<Money variant="heading" amount={summary.otherTotal} currency={currency} />}
        receipts={others}
      />
      <ReceiptsCard
        title={t('analytics.leftOut.title')}
        hint={t('analytics.leftOut.hint')}
        receipts={leftOut}
      />
    </>
  );
}
