import {
  lacksSize,
  pricesOf,
  REGULAR_TIMES,
  standingOf,
  type ProductProfile,
} from '@capazo/core/compare';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useStoreLookup } from '@/hooks/useStoreLookup';

import { usePriceWords } from '../usePriceWords';

/** The saving with the figures that it comes from, or what stands in the way of one. */
export function Advice({ profile }: { profile: ProductProfile }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lookUp = useStoreLookup();
  const { verdict, currency, times } = profile;
  const words = usePriceWords(currency);

  if (standingOf(profile) === 'unlike') {
    return (
      <Notice
        tone="warning"
        icon="scale"
        title={t(
          pricesOf(profile).some(lacksSize) ? 'compare.size.prompt' : 'compare.groups.unlike.title',
        )}
        message={t('compare.groups.unlike.hint')}
      />
    );
  }
  if (!verdict || times < REGULAR_TIMES) return null;

  const { cheapest, saving } = verdict;
  const figures = {
    saving: format.money(saving, currency),
    store: lookUp(cheapest.storeId).name,
    price: words.price(cheapest.price, cheapest.basis),
    average: words.price(verdict.averagePaid, cheapest.basis),
    quantity: words.quantity(verdict.monthlyQuantity, cheapest.basis),
  };
  return (
    <Notice
      tone="success"
      icon={saving > 0 ? 'piggy-bank-outline' : undefined}
      title={t(saving > 0 ? 'compare.product.save' : 'compare.product.noSaving', figures)}
      message={t('compare.product.working', figures)}
    />
  );
}
