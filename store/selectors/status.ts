import type { RootState } from '../reducer';

export const selectConnection = (state: RootState) => state.status.connection;

export const selectStorageFull = (state: RootState) => state.status.storageFull;

/** Older receipts and products are still being read from the device. */
export const selectHistoryLoading = (state: RootState) => state.status.historyLoading;

/** How many records have come so far. Null once this device has had the whole history. */
export const selectFirstSync = ({ session, sync, status }: RootState) =>
  session.account && !sync.hasHistory ? status.pulled : null;

export const selectHistoryComplete = ({ sync, status }: RootState) =>
  sync.hasHistory && !status.historyLoading;
