import type { PeriodSummary } from '@capazo/core/analytics';
import { topProducts } from '@capazo/core/compare';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
import { FigureRow } from '@/components/charts/FigureRow';
import { CategoryIcon, Money } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useShowMore } from '@/hooks/useShowMore';
import { selectCatalogue } from '@/store';

const FIRST_ROWS = 5;
const MOST_ROWS = 20;

export function TopProductsCard({ summary: { groceries, currency } }: { summary: PeriodSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalogue = useFocusedSelector(selectCatalogue);
  const top = useMemo(() => topProducts(groceries, catalogue), [groceries, catalogue]);
  const { shown, more } = useShowMore(top.slice(0, MOST_ROWS), FIRST_ROWS);
  if (top.length === 0) return null;
  return (
    <ChartCard title={t('analytics.top.title')} hint={t('analytics.top.hint')}>
      {shown.map(({ product, times, spent }) => (
        <FigureRow
          key={product.id}
          leading={<CategoryIcon category={product.defaultCategoryId} />}
          title={product.displayName}
          caption={t('compare.bought', { count: times })}
          figure={<Money amount={spent} currency={currency} />}
          onPress={() => navigation.navigate('Product', { id: product.id })}
        />
      ))}
      {more}
    </ChartCard>
  );
}
