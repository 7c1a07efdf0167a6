import type { ProductTotal } from '@capazo/core/compare';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStoreOf } from '@/components/receipt/useStoreOf';
import { dotted, shortDay } from '@/components/receipt/wording';
import { CategoryIcon, Inline, Stack, Text, TouchableCard } from '@/components/ui';
import { space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';

/** How often a product was bought, and where and for how much the last time. */
export function ProductRow({ total: { product, times, last } }: { total: ProductTotal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { receipt, line } = last;
  const store = useStoreOf(receipt);

  return (
    <TouchableCard
      testID="product-row"
      label={null}
      onPress={() => navigation.navigate('Product', { id: product.id })}
      style={styles.card}
    >
      <CategoryIcon category={product.defaultCategoryId} />
      <Stack grow gap="xxs">
        <Inline align="flex-start">
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {product.displayName}
          </Text>
          <Text variant="strong" figures>
            {format.unitPrice(line.unitPrice, receipt.currency)}
            {line.unit !== 'each' && <Text variant="caption">/{line.unit}</Text>}
          </Text>
        </Inline>
        <Inline justify="space-between" wrap gap="xxs">
          <Text variant="caption">{t('history.products.times', { count: times })}</Text>
          <Text variant="caption" numberOfLines={1}>
            {dotted(store?.name, shortDay(receipt.purchasedAt, format))}
          </Text>
        </Inline>
      </Stack>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.md,
    marginBottom: space.sm,
  },
  name: { flex: 1 },
});
