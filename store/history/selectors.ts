import { isAwaiting, latestAdded, storesByVisits } from '@capazo/core/history';

import type { RootState } from '../reducer';
import { selectReceipts } from '../selectors/records';
import { createStableSelector } from '../selectors/stable';

const RECENT_RECEIPTS = 5;

export const selectAwaiting = createStableSelector([selectReceipts], (receipts) =>
  receipts.filter(isAwaiting),
);

export const selectRecent = createStableSelector([selectReceipts], (receipts) =>
  latestAdded(
    receipts.filter((receipt) => !isAwaiting(receipt)),
    RECENT_RECEIPTS,
  ),
);

export const selectStore = (state: RootState, storeId: string | null | undefined) =>
  storeId ? state.stores[storeId] : undefined;

export const selectVisitedStoreIds = createStableSelector([selectReceipts], storesByVisits);
