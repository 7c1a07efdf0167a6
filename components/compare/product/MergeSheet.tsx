import { mergeCandidates, namedLike, totalsByProduct } from '@capazo/core/compare';
import type { Product } from '@capazo/core/entities';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/charts/FigureRow';
import { CategoryIcon, Icon, Sheet, Stack, Text } from '@/components/ui';
import { useShowMore } from '@/hooks/useShowMore';
import { useStoreLookup } from '@/hooks/useStoreLookup';
import { selectCatalogue, selectPurchases, useAppSelector } from '@/store';

import { ProductSearch } from '../ProductSearch';
import { useProductEdits } from '../useProductEdits';

const FIRST_ROWS = 12;

/** Picks another product to count as this one. */
export function MergeSheet({ product, onClose }: { product: Product; onClose: () => void }) {
  const { t } = useTranslation();
  const edits = useProductEdits();
  const lookUp = useStoreLookup();
  const purchases = useAppSelector(selectPurchases);
  const catalogue = useAppSelector(selectCatalogue);
  const candidates = useMemo(
    () => mergeCandidates(product, totalsByProduct(purchases, catalogue)),
    [product, purchases, catalogue],
  );
  const [typed, setTyped] = useState('');
  const matches = namedLike(typed);
  const found = candidates.filter((candidate) => matches(candidate.product));
  const { shown, more } = useShowMore(found, FIRST_ROWS);

  const choose = (other: Product) => {
    onClose();
    edits.merge(other, product);
  };
  return (
    <Sheet title={t('compare.names.merge')} onClose={onClose}>
      <Text variant="small">{t('compare.names.mergeHint', { name: product.displayName })}</Text>
      <ProductSearch typed={typed} onType={setTyped} found={found.length} />
      <Stack gap="gap">
        {shown.map(({ product: other, times, last }) => (
          <FigureRow
            key={other.id}
            leading={<CategoryIcon category={other.defaultCategoryId} />}
            title={other.displayName}
            caption={`${t('compare.bought', { count: times })} · ${lookUp(last.receipt.storeId).name}`}
            figure={<Icon name="plus" color="accent" />}
            onPress={() => choose(other)}
          />
        ))}
        {more}
      </Stack>
    </Sheet>
  );
}
