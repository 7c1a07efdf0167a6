import {
  asPrinted,
  pricesOf,
  RECENT_DAYS,
  sizeKeeperId,
  takesSize,
  type ProductProfile,
  type StorePrice,
} from '@capazo/core/compare';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
import { Chip, Inline } from '@/components/ui';
import { useShowMore } from '@/hooks/useShowMore';
import { useStoreLookup } from '@/hooks/useStoreLookup';

import { PriceList } from '../PriceList';
import { SizeSheet } from './SizeSheet';

const FIRST_ROWS = 6;

export function LatestPrices({ profile }: { profile: ProductProfile }) {
  const { t } = useTranslation();
  const lookUp = useStoreLookup();
  const [sizing, setSizing] = useState<StorePrice>();
  const { product, verdict, unranked, stale } = profile;
  const prices = [...pricesOf(profile), ...stale];
  const { shown, more } = useShowMore(prices, FIRST_ROWS);
  if (prices.length === 0) return null;

  const sizeChips = shown
    .filter(takesSize)
    .map((price) => (
      <Chip
        key={price.storeId}
        icon={price.size ? 'pencil-outline' : 'plus'}
        text={t('compare.size.at', { store: lookUp(price.storeId).name })}
        state={!price.size && unranked.length > 0 ? 'missing' : 'plain'}
        onPress={() => setSizing(price)}
      />
    ));
  const someSize = prices.find((price) => price.size)?.size;
  const hint = t(`compare.product.comparedBy.${verdict?.cheapest.basis ?? 'nothing'}`, {
    days: RECENT_DAYS,
  });

  return (
    <ChartCard title={t('compare.product.latest')} hint={hint}>
      <PriceList ranking={profile} prices={shown} />
      {more}
      {sizeChips.length > 0 && (
        <Inline wrap style={{ rowGap: 0 }}>
          {sizeChips}
        </Inline>
      )}
      {sizing && (
        <SizeSheet
          productId={sizeKeeperId(product, sizing)}
          price={sizing}
          likelyUnit={someSize ? asPrinted(someSize).unit : 'g'}
          onClose={() => setSizing(undefined)}
        />
      )}
    </ChartCard>
  );
}
