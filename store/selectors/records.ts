import type { Catalogue, Receipt } from '@capazo/core/entities';
import { isPurchase } from '@capazo/core/receipts';

import type { RootState } from '../reducer';
import { createStableSelector } from './stable';

/** Deleted receipts are among them. */
export const selectReceiptsById = (state: RootState) => state.receipts;
export const selectStoresById = (state: RootState) => state.stores;
export const selectProductsById = (state: RootState) => state.products;
export const selectCorrectionsById = (state: RootState) => state.corrections;
export const selectUserBadgesById = (state: RootState) => state.userBadges;
export const selectNotificationsById = (state: RootState) => state.notifications;

export function selectReceipt(state: RootState, id: string): Receipt | undefined {
  const receipt = state.receipts[id];
  return receipt?.deleted === false ? receipt : undefined;
}

export const selectDraft = (state: RootState, receiptId: string): unknown =>
  state.drafts[receiptId]?.draft;

export const selectPhotos = (state: RootState, receiptId: string) => state.photos[receiptId];

const descending = (a: string, b: string) => Number(a < b) - Number(a > b);

const newestFirst = (a: Receipt, b: Receipt) =>
  descending(a.purchasedAt ?? a.createdAt, b.purchasedAt ?? b.createdAt) ||
  descending(a.createdAt, b.createdAt) ||
  descending(a.id, b.id);

export const selectReceipts = createStableSelector([selectReceiptsById], (receipts) =>
  Object.values(receipts)
    .filter((receipt) => !receipt.deleted)
    .sort(newestFirst),
);

export const selectPurchases = createStableSelector([selectReceipts], (receipts) =>
  receipts.filter(isPurchase),
);

export const selectCatalogue = createStableSelector(
  [selectStoresById, selectProductsById, selectCorrectionsById],
  (stores, products, corrections): Catalogue => ({
    store: (id) => stores[id],
    product: (id) => products[id],
    correction: (id) => corrections[id],
  }),
);
