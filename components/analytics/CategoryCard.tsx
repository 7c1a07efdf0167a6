import type { PeriodSummary, Portion } from '@capazo/core/analytics';
import type { CategoryKey } from '@capazo/core/categories';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
import { Donut } from '@/components/charts/Donut';
import { Money, Text } from '@/components/ui';
import { CATEGORY_SWATCHES } from '@/constants/swatches';
import { useFormat } from '@/hooks/useFormat';
import { useShowMore } from '@/hooks/useShowMore';

import { CategoryRow } from './CategoryRow';
import { useOpenHistory } from './useOpenHistory';

const FIRST_ROWS = 5;
/** The donut's hole cannot grow with the system's type. The rows beneath it do. */
const FITTED = { maxFontSizeMultiplier: 1.15, align: 'center' } as const;

function Centre({ summary, touched }: { summary: PeriodSummary; touched?: Portion<CategoryKey> }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text {...FITTED} variant="caption" numberOfLines={2}>
        {touched ? format.category(touched.key) : t('analytics.total')}
      </Text>
      <Money
        {...FITTED}
        variant="subtitle"
        amount={touched?.amount ?? summary.groceryTotal}
        currency={summary.currency}
      />
      <Text {...FITTED} variant="caption">
        {touched
          ? format.percent(touched.share, 1)
          : t('analytics.receipts', { count: summary.groceries.length })}
      </Text>
    </>
  );
}

export function CategoryCard({ summary }: { summary: PeriodSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { byCategory, currency } = summary;
  const openHistory = useOpenHistory(summary.period);
  const { shown, more } = useShowMore(byCategory, FIRST_ROWS);
  const total = format.money(summary.groceryTotal, currency);
  return (
    <ChartCard title={t('analytics.categories.title')} hint={t('analytics.touchHint')}>
      <Donut
        slices={byCategory.map((part) => ({ ...part, color: CATEGORY_SWATCHES[part.key].color }))}
        label={t('analytics.categories.chart', { count: byCategory.length, total })}
        renderCentre={(touched) => <Centre summary={summary} touched={touched} />}
        onOpen={({ key }) => openHistory({ categoryId: key })}
      />
      {shown.map((portion, rank) => (
        // Keyed by rank, so that a bar slides to its new length when the period changes.
        <CategoryRow
          key={rank}
          portion={portion}
          currency={currency}
          fullShare={byCategory[0]?.share}
          onPress={() => openHistory({ categoryId: portion.key })}
        />
      ))}
      {more}
    </ChartCard>
  );
}
