import type { PullReply } from '@capazo/core/api';
import type { Receipt } from '@capazo/core/entities';
import {
  COLLECTIONS,
  correctedOffset,
  encodeRecord,
  isInFlight,
  type Collection,
  type RecordOf,
} from '@capazo/core/sync';
import isEqual from 'fast-deep-equal';

import type { AccountApi } from '@/services/api/types';

import { allowanceChanged, historyCompleted, pagePulled } from '../slices/sync';
import { scanOf, Transaction } from '../transaction';
import type { AppThunk } from '../types';
import { scanFinished, type FinishedScan } from './events';
import { resendEverything } from './resend';

/** The server's version wins unless a later one waits here. On a tie the server has chosen. */
function receive(change: Transaction, kind: Collection, incoming: RecordOf<Collection>): void {
  const name = { kind, id: incoming.id };
  const local = change.get(kind, incoming.id);
  if (local && change.item(name) && local.updatedAt > incoming.updatedAt) {
    change.amend(name, { fallback: encodeRecord(kind, incoming) });
    return;
  }
  change.dequeue(name);
  if (!isEqual(local, incoming)) change.set(kind, incoming.id, incoming);
}

/** Receives a receipt, and brings its scan, photos and draft into line with it. */
function receiveReceipt(change: Transaction, incoming: Receipt): FinishedScan[] {
  const { id } = incoming;
  const [before, scan] = [change.get('receipts', id), change.item(scanOf(id))];
  receive(change, 'receipts', incoming);
  const receipt = change.get('receipts', id) ?? incoming;
  if (receipt.deleted) {
    change.releaseReceipt(id);
    return [];
  }
  if (receipt.state === 'confirmed' && receipt.updatedAt !== before?.updatedAt) {
    change.set('drafts', id, null);
  }

  const serverLostPhoto = incoming.imageKey === null && before?.imageKey;
  if (serverLostPhoto && !scan && change.get('photos', id)) change.enqueue(scanOf(id));
  if (!scan || incoming.imageKey === null || isInFlight(incoming)) return [];
  change.dequeue(scanOf(id));
  const isNews = before && isInFlight(before) && receipt.state !== 'confirmed';
  return isNews ? [{ receipt, waited: scan.waited }] : [];
}

const applyPage =
  (page: PullReply): AppThunk<FinishedScan[]> =>
  (dispatch, getState) => {
    if (page.restarted) dispatch(resendEverything(getState()));
    const change = new Transaction(getState());
    for (const kind of COLLECTIONS) {
      if (kind !== 'receipts') for (const record of page[kind]) receive(change, kind, record);
    }
    const finished = page.receipts.flatMap((receipt) => receiveReceipt(change, receipt));
    dispatch(change.action());
    dispatch(allowanceChanged({ scansLeft: page.scansLeft, resetAt: page.resetAt }));
    return finished;
  };

/** Fetches what changed on the server. Each page is stored with its cursor, so a pull resumes. */
export const pull =
  (api: AccountApi): AppThunk<Promise<void>> =>
  async (dispatch, getState, { platform }) => {
    let page: PullReply;
    do {
      const sentAt = platform.now();
      page = await api.pull(getState().sync.cursor);
      const exchange = { sentAt, answeredAt: platform.now(), serverTime: page.serverTime };
      const finished = dispatch(applyPage(page));
      dispatch(
        pagePulled({
          cursor: page.cursor,
          clockOffset: correctedOffset(getState().sync.clockOffset, exchange),
          received: countOf(page),
          remaining: page.remaining,
        }),
      );
      for (const scan of finished) dispatch(scanFinished(scan));
    } while (page.more);
    dispatch(historyCompleted());
  };

const countOf = (page: PullReply) => COLLECTIONS.reduce((sum, kind) => sum + page[kind].length, 0);
