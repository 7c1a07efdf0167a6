import { compareRegulars } from '@capazo/core/compare';
import { suggestMerges } from '@capazo/core/products';
import type { Day } from '@capazo/core/time';

import type { RootState } from '../reducer';
import { selectCurrency } from '../selectors/account';
import { selectCatalogue, selectProductsById, selectPurchases } from '../selectors/records';
import { createStableSelector } from '../selectors/stable';

/** It reads every line of the history, so call it when its answer is needed, not on each save. */
export const selectComparison = createStableSelector(
  [selectPurchases, selectCatalogue, selectCurrency, (_: RootState, today: Day) => today],
  (purchases, catalogue, currency, today) =>
    compareRegulars(purchases, catalogue, { currency, today }),
);

/** Merged ones are among them. */
export const selectProducts = createStableSelector([selectProductsById], (products) =>
  Object.values(products),
);

export const selectMergeSuggestions = createStableSelector([selectProducts], suggestMerges);
