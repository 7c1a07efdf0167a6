import type { Product } from '@capazo/core/entities';
import { undoMerge, type ProductLibrary } from '@capazo/core/products';
import type { Records } from '@capazo/core/sync';
import type { Instant } from '@capazo/core/time';

import { selectCatalogue, selectReceipts } from '../selectors/records';
import { commit, writeRecords } from '../thunks/records';
import type { AppThunk } from '../types';

export type ProductEdit = (
  product: Product,
  now: Instant,
  library: ProductLibrary,
) => Partial<Records>;

/** Edits a product as it stands when the edit is made, which may be long after it was drawn. */
export const editProduct =
  (id: string, edit: ProductEdit): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      commit((change, author) => {
        const library = { ...selectCatalogue(getState()), receipts: selectReceipts(getState()) };
        const product = library.product(id);
        if (product) writeRecords(change, edit(product, author.now, library), author);
      }),
    );

/** Two devices may have merged a pair in opposite directions; undoing one then undoes both. */
export const unmerge: ProductEdit = (source, now, library) => {
  const target = source.mergedInto === null ? undefined : library.product(source.mergedInto);
  const merged = target?.mergedInto === source.id ? [source, target] : [source];
  return { products: merged.flatMap((product) => undoMerge(product, now).products ?? []) };
};
