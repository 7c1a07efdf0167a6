import { LIMITS, type ReceiptState } from '@capazo/core/entities';
import { isInFlight, isUnread } from '@capazo/core/sync';

import { isRefusal } from '@/services/api/http';
import type { AccountApi } from '@/services/api/types';
import { AppError, errorCodeOf, type AppErrorCode } from '@/services/errors';

import type { RootState } from '../reducer';
import { selectScanQueue } from '../selectors/outbox';
import { uploadChanged } from '../slices/status';
import { allowanceChanged } from '../slices/sync';
import { outboxKey, scanOf, Transaction } from '../transaction';
import type { AppThunk } from '../types';
import type { AccountLink } from './accountLink';
import { scanFinished } from './events';
import { exchangeRecords } from './exchange';

/** A scan needs the day's allowance. A photo for a finished receipt needs that receipt sent. */
function isSendable(state: RootState, id: string): boolean {
  const receipt = state.receipts[id];
  return !receipt || isUnread(receipt)
    ? state.sync.scansLeft > 0
    : !state.outbox[outboxKey({ kind: 'receipts', id })];
}

/** Shows how far a scan has got. This is no edit, so it is neither stamped nor sent. */
function showState(change: Transaction, id: string, state: ReceiptState): void {
  const receipt = change.get('receipts', id);
  if (receipt && isInFlight(receipt) && receipt.state !== state) {
    change.set('receipts', id, { ...receipt, state });
  }
}

/** Marks every scan that is not being sent right now as having had to wait. */
export const holdScans = (): AppThunk => (dispatch, getState) => {
  const change = new Transaction(getState());
  for (const scan of selectScanQueue(getState())) {
    if (scan.id === getState().status.upload?.receiptId) continue;
    if (!scan.waited) change.amend(scan, { waited: true });
    showState(change, scan.id, 'queued');
  }
  dispatch(change.action());
};

/** Ends a scan that no pull has ended. A refused one stays in the outbox for the user to see. */
const endScan =
  (id: string, failure: AppErrorCode | null): AppThunk =>
  (dispatch, getState) => {
    const change = new Transaction(getState());
    const [scan, before] = [change.item(scanOf(id)), change.get('receipts', id)];
    if (!scan) return;
    if (failure && failure !== 'extraction_failed') change.amend(scan, { refusal: failure });
    else change.dequeue(scan);
    const hasFailed = failure && before && isInFlight(before);
    const receipt = hasFailed && { ...before, state: 'failed' as const, rejectReason: failure };
    if (receipt) change.set('receipts', id, receipt);
    dispatch(change.action());
    if (receipt) dispatch(scanFinished({ receipt, waited: scan.waited }));
  };

const upload =
  (api: AccountApi, id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { platform: { photoFiles } }) => {
    const onProgress = (fraction: number | null) => {
      const step = fraction === 1 ? 'reading' : 'uploading';
      dispatch(uploadChanged({ receiptId: id, progress: { step, fraction } }));
    };
    onProgress(null);
    const change = new Transaction(getState());
    showState(change, id, 'processing');
    dispatch(change.action());

    // A scan's files are named after it, so they are found even if the row naming them is damaged.
    const { originals, pictures } = getState().photos[id] ?? {
      originals: (await photoFiles.names()).filter((name) => name.includes(id)).sort(),
      pictures: [],
    };
    const names = originals.length > 0 ? originals : pictures.slice(0, LIMITS.photosPerReceipt);
    if (names.length === 0) throw new AppError('photo_missing');
    const files = await Promise.all(names.map((name) => photoFiles.open(name)));
    await api.uploadScan({ id, files, imageHash: await photoFiles.hash(files), onProgress });
    onProgress(1);
  };

const sendScan =
  (link: AccountLink, id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    let failure: AppErrorCode | null = null;
    try {
      await dispatch(upload(link.api, id));
    } catch (error) {
      failure = errorCodeOf(error);
      if (error instanceof AppError && failure === 'daily_limit') {
        const resetAt = error.details.resetAt ?? getState().sync.resetAt;
        dispatch(allowanceChanged({ scansLeft: 0, resetAt }));
        return;
      }
      if (isRefusal(error) || failure === 'photo_missing') return dispatch(endScan(id, failure));
      if (failure !== 'extraction_failed') throw error;
    }
    // The server has filed the result. The pull brings it with its store and products.
    await dispatch(exchangeRecords(link));
    const receipt = getState().receipts[id];
    if (failure || !receipt || !isInFlight(receipt)) dispatch(endScan(id, failure));
  };

/** Uploads the queued scans one by one, in the order they were taken. */
export const sendScans =
  (link: AccountLink): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    link.scans(async () => {
      const tried = new Set<string>();
      const next = () =>
        selectScanQueue(getState()).find(({ id }) => !tried.has(id) && isSendable(getState(), id));
      try {
        for (let scan = next(); scan; scan = next()) {
          tried.add(scan.id);
          await dispatch(sendScan(link, scan.id));
        }
      } finally {
        dispatch(uploadChanged(null));
        dispatch(holdScans());
      }
    });
