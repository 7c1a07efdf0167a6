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
import { Chip } from '@/components/ui';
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

  const sizeChip = (price: StorePrice) => {
    if (!takesSize(price)) return null;
    const text = t(price.size ? 'compare.size.change' : 'compare.size.add');
    return (
      <Chip
        icon={price.size ? 'pencil-outline' : 'plus'}
        text={text}
        label={`${text}: ${lookUp(price.storeId).name}`}
        state={!price.size && unranked.length > 0 ? 'missing' : 'plain'}
        onPress={() => setSizing(price)}
      />
    );
  };
  const someSize = prices.find((price) => price.size)?.size;
  const hint = t(`compare.product.comparedBy.${verdict?.cheapest.basis ?? 'nothing'}`, {
    days: RECENT_DAYS,
  });

  return (
    <ChartCard title={t('compare.product.latest')} hint={hint}>
      <PriceList ranking={profile} prices={shown} renderAction={sizeChip} />
      {more}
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
