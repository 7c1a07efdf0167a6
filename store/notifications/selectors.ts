import { inboxOf, type Tip } from '@capazo/core/notifications';

import type { RootState } from '../reducer';
import { selectLatestComparison } from '../rewards/selectors';
import { selectNotificationsById, selectPurchases, selectStoresById } from '../selectors/records';
import { createStableSelector } from '../selectors/stable';

export const selectPushPermission = (state: RootState) => state.rewards.permission;

export const selectInbox = createStableSelector(
  [selectNotificationsById, selectPurchases],
  inboxOf,
);

export const selectUnread = createStableSelector([selectInbox], (inbox) =>
  inbox.filter(({ readAt }) => !readAt),
);

export const selectTips = createStableSelector(
  [selectLatestComparison, selectStoresById],
  ({ regulars, currency }, stores) =>
    regulars.flatMap(({ product, verdict }): Tip[] => {
      const store = verdict && stores[verdict.cheapest.storeId];
      if (!store) return [];
      const names = { productName: product.displayName, storeName: store.name };
      return [{ productId: product.id, ...names, saving: verdict.saving, currency }];
    }),
);
