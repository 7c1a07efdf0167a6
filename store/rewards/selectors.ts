import { compareRegulars, recentSpan } from '@capazo/core/compare';
import type { Day } from '@capazo/core/time';

import type { RootState } from '../reducer';
import { selectCurrency } from '../selectors/account';
import { selectCatalogue, selectPurchases } from '../selectors/records';
import { createStableSelector } from '../selectors/stable';

/** Purchases older than Compare's prices only show whether a product is regular. */
const OLDER_PURCHASES_READ = 250;

export const selectToday = (_state: RootState, today: Day) => today;

/** What is compared after every Save, which must not cost more as the history grows. */
export const selectLatestPurchases = createStableSelector(
  [selectPurchases, selectToday],
  (purchases, today) => {
    const { from } = recentSpan(today);
    const firstOlder = purchases.findIndex(({ purchasedAt }) => purchasedAt < from);
    return firstOlder < 0 ? purchases : purchases.slice(0, firstOlder + OLDER_PURCHASES_READ);
  },
);

export const selectLatestComparison = createStableSelector(
  [selectLatestPurchases, selectCatalogue, selectCurrency, selectToday],
  (purchases, catalogue, currency, today) =>
    compareRegulars(purchases, catalogue, { currency, today }),
);
