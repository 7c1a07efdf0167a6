export * from './hooks';
export type { RootState } from './reducer';
export * from './selectors/account';
export {
  selectAllowance,
  selectFailedItems,
  selectHasUnsentWork,
  selectScanProgress,
  selectWaiting,
  type FailedItem,
} from './selectors/outbox';
export * from './selectors/records';
export * from './selectors/status';
export type { Connection, ScanProgress } from './slices/status';
export { clearDraft, saveDraft } from './slices/tables';
export { scanFinished } from './sync/events';
export * from './thunks/account';
export { setServerAddress } from './thunks/connection';
export { exportData } from './thunks/exportData';
export * from './thunks/outbox';
export { loadPictures } from './thunks/pictures';
export * from './thunks/queueScan';
export * from './thunks/receipts';
export { saveRecords } from './thunks/records';
export type { AppDispatch, AppStore, AppThunk } from './types';
