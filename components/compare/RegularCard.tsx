import { lacksSize, pricesOf, standingOf, type Regular } from '@capazo/core/compare';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CategoryIcon,
  Icon,
  Inline,
  Money,
  Stack,
  Tag,
  Text,
  TouchableCard,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { PriceList } from './PriceList';

const MOST_STORES = 6;

export const RegularCard = memo(function RegularCard({ regular }: { regular: Regular }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { product, times, verdict, last } = regular;
  const standing = standingOf(regular);
  const prices = pricesOf(regular);
  const facts = [
    t('compare.bought', { count: times }),
    verdict && t(`compare.basis.${verdict.cheapest.basis}`),
    standing === 'noPrice' && t('compare.lastOn', { day: format.day(last.receipt.purchasedAt) }),
  ];
  return (
    <TouchableCard
      large
      label={null}
      onPress={() => navigation.navigate('Product', { id: product.id })}
    >
      <Inline gap="gap">
        <CategoryIcon category={product.defaultCategoryId} />
        <Stack grow>
          <Text variant="strong" numberOfLines={2}>
            {product.displayName}
          </Text>
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        </Stack>
        {verdict?.saving ? (
          <Stack align="flex-end">
            <Money
              variant="heading"
              color="success"
              amount={verdict.saving}
              currency={last.receipt.currency}
            />
            <Text variant="caption" color="success">
              {t('compare.lessAMonth')}
            </Text>
          </Stack>
        ) : (
          <Icon name="chevron-right" color="muted" />
        )}
      </Inline>
      {prices.length > 0 && (
        <PriceList brief ranking={regular} prices={prices.slice(0, MOST_STORES)} />
      )}
      {prices.length > MOST_STORES && (
        <Text variant="caption" align="center">
          {t('compare.moreStores', { count: prices.length - MOST_STORES })}
        </Text>
      )}
      {standing === 'unlike' && prices.some(lacksSize) && (
        <Inline>
          <Tag tone="warning" icon="scale" label={t('compare.size.prompt')} />
        </Inline>
      )}
    </TouchableCard>
  );
});
