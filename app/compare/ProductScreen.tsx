import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/art/Illustration';
import { Advice } from '@/components/compare/product/Advice';
import { LatestPrices } from '@/components/compare/product/LatestPrices';
import { PriceHistoryCard } from '@/components/compare/product/PriceHistoryCard';
import { ProductHeading } from '@/components/compare/product/ProductHeading';
import { Purchases } from '@/components/compare/product/Purchases';
import { TillNames } from '@/components/compare/product/TillNames';
import { useProductProfile } from '@/components/compare/product/useProductProfile';
import { EmptyState, Loading, Screen } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectPurchasesStatus } from '@/store/analytics/selectors';

import type { StackScreen } from '../navigation/routes';

function ProductDetails({ id }: { id: string }) {
  const { t } = useTranslation();
  const profile = useProductProfile(id);
  if (!profile) {
    return (
      <EmptyState
        plain
        art={<Illustration icon="magnify" />}
        title={t('compare.product.gone.title')}
        hint={t('compare.product.gone.hint')}
      />
    );
  }
  return (
    <>
      <ProductHeading profile={profile} />
      <Advice profile={profile} />
      <LatestPrices profile={profile} />
      <PriceHistoryCard profile={profile} />
      <Purchases sightings={profile.sightings} />
      <TillNames profile={profile} />
    </>
  );
}

export function ProductScreen({ route }: StackScreen<'Product'>) {
  const { t } = useTranslation();
  const status = useFocusedSelector(selectPurchasesStatus);
  return (
    <Screen title={t('compare.product.title')}>
      {status === 'loading' ? <Loading /> : <ProductDetails id={route.params.id} />}
    </Screen>
  );
}
