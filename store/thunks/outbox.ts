import { isUnread } from '@capazo/core/sync';

import { exchangeRecords } from '../sync/exchange';
import { fallbackOf } from '../sync/push';
import { holdScans, sendScans } from '../sync/scans';
import { scanOf } from '../transaction';
import type { AppThunk } from '../types';
import { withAccount } from './connection';
import { downloadPictures } from './pictures';
import { deleteReceipt } from './receipts';
import { commit } from './records';

type Done = AppThunk<Promise<void>>;

/** Sends everything that can be sent and fetches what is new. */
export const syncNow = (): Done => (dispatch) =>
  dispatch(
    withAccount(async (link) => {
      try {
        // Records first: the pull tells how many scans are left, and which have already arrived.
        await dispatch(exchangeRecords(link));
      } catch (error) {
        dispatch(holdScans());
        throw error;
      }
      await dispatch(sendScans(link));
    }),
  );

/** Has a failed scan read again. One taken on another device is fetched first. */
export const retryScan =
  (id: string): Done =>
  async (dispatch, getState) => {
    if (!getState().photos[id]) await dispatch(downloadPictures(id));
    await dispatch(
      commit((change) => {
        const receipt = change.get('receipts', id);
        if (receipt?.state !== 'failed' || receipt.deleted) return;
        change.set('receipts', id, { ...receipt, state: 'queued', rejectReason: null });
        change.enqueue(scanOf(id));
      }),
    );
  };

export const retryFailedItem =
  (key: string): Done =>
  async (dispatch, getState) => {
    const item = getState().outbox[key];
    if (!item?.refusal) return;
    const isFailedScan = item.kind === 'scan' && getState().receipts[item.id]?.state === 'failed';
    await dispatch(
      isFailedScan ? retryScan(item.id) : commit((change) => change.amend(item, { refusal: null })),
    );
  };

/** Gives up on a refused item: an unread scan is deleted, an edit goes back to the server's. */
export const dropFailedItem =
  (key: string): Done =>
  async (dispatch, getState) => {
    const item = getState().outbox[key];
    if (!item?.refusal) return;
    const { kind, id } = item;
    const receipt = getState().receipts[id];
    if (kind === 'scan' && receipt && isUnread(receipt)) return dispatch(deleteReceipt(id));
    await dispatch(
      commit((change) => {
        change.dequeue(item);
        if (kind === 'scan') return;
        change.set(kind, id, fallbackOf(kind, item.fallback));
        if (kind === 'receipts' && !item.fallback) change.releaseReceipt(id);
      }),
    );
  };
