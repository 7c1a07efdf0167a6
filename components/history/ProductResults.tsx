import type { ProductTotal } from '@capazo/core/compare';
import { PRODUCT_ORDERS, productsOfHits, type ProductOrder } from '@capazo/core/history';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Inline, OptionSheet, Text } from '@/components/ui';
import { space } from '@/constants/scales';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectCatalogue } from '@/store';

import { ProductRow } from './ProductRow';
import type { ResultsProps } from './ReceiptResults';
import { ResultList } from './ResultList';

const renderRow = ({ item }: { item: ProductTotal }) => <ProductRow total={item} />;

export function ProductResults({ hits, query, controls, empty }: ResultsProps) {
  const { t } = useTranslation();
  const catalogue = useFocusedSelector(selectCatalogue);
  const [order, setOrder] = useState<ProductOrder>('often');
  const [choosing, setChoosing] = useState(false);
  const products = useMemo(() => productsOfHits(hits, catalogue, order), [hits, catalogue, order]);

  const heading = (
    <Inline gap="xxs" justify="space-between" wrap style={styles.heading}>
      <Text variant="heading" role="heading">
        {t('history.products.count', { count: products.length })}
      </Text>
      <Button
        compact
        variant="ghost"
        icon="swap-vertical"
        label={t(`history.products.orders.${order}`)}
        onPress={() => setChoosing(true)}
      />
    </Inline>
  );

  return (
    <>
      <ResultList
        question={query}
        data={products}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            {controls}
            {products.length > 0 && heading}
          </>
        }
        ListEmptyComponent={empty}
      />
      {choosing && (
        <OptionSheet
          title={t('history.products.sort')}
          options={PRODUCT_ORDERS.map((value) => ({
            value,
            label: t(`history.products.orders.${value}`),
          }))}
          value={order}
          onChange={setOrder}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.xxs,
  },
});
