import type { PullReply } from '@capazo/core/api';
import type { Receipt } from '@capazo/core/entities';
import {
  COLLECTIONS,
  correctedOffset,
  encodeRecord,
  isEdited,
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

type AnyRecord = RecordOf<Collection>;

/** On a tie the server has already chosen. */
function outranks(local: AnyRecord, incoming: AnyRecord): boolean {
  const isScanned = (record: AnyRecord) => 'lines' in record && !isEdited(record);
  if (isScanned(local) !== isScanned(incoming)) return isScanned(incoming);
  return local.updatedAt > incoming.updatedAt;
}

/** Takes the server's version, unless one that will replace it waits in the outbox. */
function receive(change: Transaction, kind: Collection, incoming: AnyRecord): void {
  const name = { kind, id: incoming.id };
  const local = change.get(kind, incoming.id);
  if (local && change.item(name) && outranks(local, incoming)) {
    change.amend(name, { fallback: encodeRecord(kind, incoming) });
    return;
  }
  change.dequeue(name);
  if (!isEqual(local, incoming)) change.set(kind, incoming.id, incoming);
}

/** Moves a queued scan on by what the server has of it. Gives it back if that is its result. */
function settleScan(change: Transaction, incoming: Receipt, before?: Receipt): FinishedScan[] {
  const { id } = incoming;
  const scan = change.item(scanOf(id));
  if (incoming.imageKey === null) {
    const serverLostPhoto = before?.imageKey && change.get('photos', id);
    if (serverLostPhoto && !scan) change.enqueue(scanOf(id));
    return [];
  }
  if (!scan || isInFlight(incoming)) return [];
  const receipt = change.get('receipts', id) ?? incoming;
  if (incoming.state === 'failed') {
    // A crash of the server fails a read too. Only the answer to an upload is final.
    if (receipt.state === 'failed' && !scan.refusal) {
      change.set('receipts', id, { ...receipt, state: 'queued', rejectReason: null });
    }
    return [];
  }
  change.dequeue(scan);
  return before && isInFlight(before) && !isEdited(receipt)
    ? [{ receipt, waited: scan.waited }]
    : [];
}

function receiveReceipt(change: Transaction, incoming: Receipt): FinishedScan[] {
  const before = change.get('receipts', incoming.id);
  receive(change, 'receipts', incoming);
  const { id, deleted, state, updatedAt } = change.get('receipts', incoming.id) ?? incoming;
  if (deleted) {
    change.releaseReceipt(id);
    return [];
  }
  // Saving a draft from before another device's edit would undo that edit unseen.
  if (state === 'confirmed' && updatedAt !== before?.updatedAt) change.set('drafts', id, null);
  return settleScan(change, incoming, before);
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
