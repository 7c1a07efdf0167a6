import { clampDay, type PeriodSummary } from '@capazo/core/analytics';
import { inflationOf, LEAST_PRODUCTS, type PriceMove } from '@capazo/core/compare';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
import { FigureRow } from '@/components/charts/FigureRow';
import { usePriceWords } from '@/components/compare/usePriceWords';
import { CategoryIcon, Divider, IconBox, Inline, Stack, Tag, Text } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useFormat } from '@/hooks/useFormat';
import { useShowMore } from '@/hooks/useShowMore';
import { useStoreLookup } from '@/hooks/useStoreLookup';
import { useToday } from '@/hooks/useToday';
import { selectCatalogue, selectPurchases } from '@/store';

const FIRST_RISERS = 3;
const MOST_RISERS = 10;

function Riser({ move, currency }: { move: PriceMove; currency: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { product, first, last, change } = move;
  const words = usePriceWords(currency);
  const prices = { before: words.printed(first.line), after: words.printed(last.line) };
  const store = useStoreLookup()(last.receipt.storeId).name;
  return (
    <FigureRow
      leading={<CategoryIcon category={product.defaultCategoryId} />}
      title={product.displayName}
      caption={t('analytics.inflation.move', { store, ...prices })}
      figure={<Tag tone="warning" label={`+${useFormat().percent(change, 1)}`} />}
      onPress={() => navigation.navigate('Product', { id: product.id })}
    />
  );
}

function Rate({ rate, productCount }: { rate: number; productCount: number }) {
  const { t } = useTranslation();
  const percent = useFormat().percent(rate, 1);
  const trend = rate > 0 ? 'trending-up' : 'trending-down';
  return (
    <Stack gap="sm">
      <Inline gap="gap">
        <IconBox
          icon={rate === 0 ? 'trending-neutral' : trend}
          tone={rate > 0 ? 'warning' : 'success'}
        />
        <Text variant="title" figures>
          {rate > 0 ? `+${percent}` : percent}
        </Text>
      </Inline>
      <Text variant="small">{t('analytics.inflation.basis', { products: productCount })}</Text>
    </Stack>
  );
}

export function InflationCard({ summary: { period, currency } }: { summary: PeriodSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const purchases = useFocusedSelector(selectPurchases);
  const catalogue = useFocusedSelector(selectCatalogue);
  const until = clampDay(useToday(), period);
  const { rate, productCount, risers } = useMemo(
    () => inflationOf(purchases, catalogue, { currency, until }),
    [purchases, catalogue, currency, until],
  );
  const { shown, more } = useShowMore(risers.slice(0, MOST_RISERS), FIRST_RISERS);

  const card = {
    title: t('analytics.inflation.title'),
    hint: t('analytics.inflation.hint', { day: format.day(until) }),
  };
  if (rate === null) {
    const tooFew = t('analytics.inflation.tooFew', {
      least: LEAST_PRODUCTS,
      products: productCount,
    });
    return (
      <ChartCard {...card}>
        <Inline gap="gap" align="flex-start">
          <IconBox icon="timer-sand" />
          <Stack grow>
            <Text variant="small">{tooFew}</Text>
          </Stack>
        </Inline>
      </ChartCard>
    );
  }
  return (
    <ChartCard {...card}>
      <Rate rate={rate} productCount={productCount} />
      {shown.length > 0 && (
        <>
          <Divider />
          <Text variant="label">{t('analytics.inflation.risers')}</Text>
        </>
      )}
      {shown.map((move) => (
        <Riser key={move.product.id} move={move} currency={currency} />
      ))}
      {more}
    </ChartCard>
  );
}
