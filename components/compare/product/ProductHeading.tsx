import type { ProductProfile } from '@capazo/core/compare';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon, Chip, Inline, OptionSheet, Stack, Text } from '@/components/ui';
import { useCategoryOptions } from '@/hooks/useCategoryOptions';
import { useFormat } from '@/hooks/useFormat';

import { useProductEdits } from '../useProductEdits';
import { RenameSheet } from './RenameSheet';

/** A product's name and category, both of which the user can change, and what it has cost. */
export function ProductHeading({
  profile: { product, times, spent, currency },
}: {
  profile: ProductProfile;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const edits = useProductEdits();
  const categories = useCategoryOptions();
  const [sheet, setSheet] = useState<'name' | 'category'>();
  const close = () => setSheet(undefined);
  const category = format.category(product.defaultCategoryId);

  return (
    <Stack gap="sm" align="center">
      <CategoryIcon category={product.defaultCategoryId} size={64} />
      <Stack gap="xxs">
        <Text variant="headline" role="heading" align="center">
          {product.displayName}
        </Text>
        <Text variant="small" color="muted" align="center">
          {t('compare.bought', { count: times })} ·{' '}
          {t('compare.product.spent', { amount: format.money(spent, currency) })}
        </Text>
      </Stack>
      <Inline wrap justify="center" style={{ rowGap: 0 }}>
        <Chip
          text={category}
          label={`${t('compare.product.category')}: ${category}`}
          trailingIcon="chevron-down"
          onPress={() => setSheet('category')}
        />
        <Chip
          icon="pencil-outline"
          text={t('compare.product.rename')}
          onPress={() => setSheet('name')}
        />
      </Inline>
      {sheet === 'name' && <RenameSheet product={product} onClose={close} />}
      {sheet === 'category' && (
        <OptionSheet
          title={t('compare.product.category')}
          options={categories}
          value={product.defaultCategoryId}
          onChange={(chosen) => edits.setCategory(product, chosen)}
          onClose={close}
        />
      )}
    </Stack>
  );
}
