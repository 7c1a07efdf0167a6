import { isCheapest, pricesOf, type Ranking, type StorePrice } from '@capazo/core/compare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack, Text } from '@/components/ui';

import { PriceRow, type PriceNote } from './PriceRow';

interface PriceListProps {
  ranking: Ranking;
  stale?: readonly StorePrice[];
  /** Stores past this many are only counted. */
  most?: number;
  renderAction?: (price: StorePrice) => ReactNode;
}

export function PriceList({ ranking, stale = [], most = Infinity, renderAction }: PriceListProps) {
  const { t } = useTranslation();
  const prices = [...pricesOf(ranking), ...stale];
  const noteFor = (price: StorePrice): PriceNote | undefined => {
    if (isCheapest(price, ranking)) return 'cheapest';
    if (stale.includes(price)) return 'stale';
    return ranking.verdict && ranking.unranked.includes(price) ? 'notCompared' : undefined;
  };
  return (
    <Stack gap="xxs">
      {prices.slice(0, most).map((price, place) => (
        // Keyed by place, so that a recycled card keeps its rows.
        <PriceRow key={place} price={price} note={noteFor(price)}>
          {renderAction?.(price)}
        </PriceRow>
      ))}
      {prices.length > most && (
        <Text variant="caption" align="center">
          {t('compare.moreStores', { count: prices.length - most })}
        </Text>
      )}
    </Stack>
  );
}
