import type { PeriodSummary } from '@capazo/core/analytics';
import { memo } from 'react';

import { useAfterPaint } from '@/hooks/useAfterPaint';

import { CategoryCard } from './CategoryCard';
import { InflationCard } from './InflationCard';
import { StoreCard } from './StoreCard';
import { TimelineCard } from './TimelineCard';
import { TopProductsCard } from './TopProductsCard';

/** These read every line of a year or more, so they follow a moment after the charts. */
const ProductCards = memo(function ProductCards({ summary }: { summary: PeriodSummary }) {
  return (
    <>
      <TopProductsCard summary={summary} />
      <InflationCard summary={summary} />
    </>
  );
});

export function GroceryCharts({ summary }: { summary: PeriodSummary }) {
  const drawn = useAfterPaint(summary);
  return (
    <>
      <CategoryCard summary={summary} />
      <StoreCard summary={summary} />
      <TimelineCard summary={summary} />
      {drawn && <ProductCards summary={drawn} />}
    </>
  );
}
