import type { CategoryKey } from '@capazo/core/categories';
import type { Product } from '@capazo/core/entities';
import {
  markDifferent,
  mergeProducts,
  separateTillName,
  setProductCategory,
} from '@capazo/core/products';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useAppDispatch } from '@/store';
import { editProduct, unmerge, type ProductEdit } from '@/store/compare/edits';

/** The edits that take one tap. Each says in a toast what it did, or why it could not. */
export function useProductEdits() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { errorText } = useMessages();

  const apply = (product: Product, edit: ProductEdit, done: string, undo?: () => void) => {
    dispatch(editProduct(product.id, edit)).then(
      () => showToast(done, { action: undo && { label: t('common.undo'), onPress: undo } }),
      (error: unknown) => showErrorToast(errorText(error)),
    );
  };
  const undoMerge = (source: Product) => apply(source, unmerge, t('compare.done.unmerged'));

  return {
    undoMerge,
    merge: (source: Product, target: Product) =>
      apply(
        source,
        (product, now) => mergeProducts(product, target, now),
        t('compare.done.merged'),
        () => undoMerge(source),
      ),
    keepApart: (source: Product, target: Product) =>
      apply(
        source,
        (product, now) => markDifferent(product, target, now),
        t('compare.done.keptApart'),
      ),
    separate: (from: Product, name: string) =>
      apply(
        from,
        (product, now, library) => separateTillName(product, name, library, now),
        t('compare.done.separated', { name }),
      ),
    setCategory: (of: Product, category: CategoryKey) =>
      apply(
        of,
        (product, now, library) => setProductCategory(product, category, library, now),
        t('compare.done.recategorised'),
      ),
  };
}
