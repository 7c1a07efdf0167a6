import type { Receipt } from '@capazo/core/entities';
import { createAction } from '@reduxjs/toolkit';

export interface FinishedScan {
  /** In review, rejected or failed. */
  receipt: Receipt;
  /** It was held up by the connection, the daily limit or a restart. */
  waited: boolean;
}

/** A scan that was taken on this device has its result. */
export const scanFinished = createAction<FinishedScan>('sync/scanFinished');

/** There is something new to send or fetch. */
export const syncWanted = createAction('sync/wanted');
