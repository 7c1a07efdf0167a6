import type { Allowance } from '@capazo/core/api';
import { isInFlight, type Collection } from '@capazo/core/sync';

import type { AppErrorCode } from '@/services/errors';

import type { RootState } from '../reducer';
import type { ScanProgress } from '../slices/status';
import type { OutboxItem } from '../slices/tables';
import { outboxKey, scanOf } from '../transaction';
import { selectReceiptsById } from './records';
import { createStableSelector } from './stable';

export interface FailedItem extends Pick<OutboxItem, 'kind' | 'id'> {
  key: string;
  code: AppErrorCode;
}

/** In the order they are to be sent. */
export const selectOutbox = createStableSelector([(state: RootState) => state.outbox], (outbox) =>
  Object.values(outbox).sort((a, b) => a.order - b.order),
);

export const selectScanQueue = createStableSelector([selectOutbox], (outbox) =>
  outbox.filter((item) => item.kind === 'scan' && !item.refusal),
);

const selectRefused = createStableSelector([selectOutbox], (outbox) =>
  outbox.filter((item) => item.refusal),
);

export const selectFailedItems = createStableSelector([selectRefused], (refused) =>
  refused.map(({ kind, id, refusal }): FailedItem => ({
    key: outboxKey({ kind, id }),
    kind,
    id,
    code: refusal ?? 'unknown',
  })),
);

/**
 * Counts as a user would. Stores and products mostly come with a receipt, so alone they are one
 * change. Badges and notifications are the app's doing, and are not counted.
 */
export const selectWaiting = createStableSelector([selectOutbox], (outbox) => {
  const idsOf = (...kinds: (Collection | 'scan')[]) =>
    new Set(
      outbox.filter((item) => !item.refusal && kinds.includes(item.kind)).map(({ id }) => id),
    );
  const scans = idsOf('scan').size;
  const catalogue =
    idsOf('receipts').size === 0 && idsOf('stores', 'products', 'corrections').size > 0;
  const total = idsOf('scan', 'receipts', 'users').size + Number(catalogue);
  return { scans, changes: total - scans, total };
});

export const selectHasUnsentWork = (state: RootState): boolean =>
  selectWaiting(state).total + selectFailedItems(state).length > 0;

/** The server's last count, less the scans that it has not counted yet. */
export const selectAllowance = createStableSelector(
  [(state: RootState) => state.sync, selectScanQueue, selectReceiptsById],
  ({ scansLeft, resetAt }, queue, receipts): Allowance => {
    const uncounted = queue.filter(({ id }) => {
      const receipt = receipts[id];
      return receipt?.state === 'queued' || (receipt?.state === 'processing' && !receipt.imageKey);
    });
    return { scansLeft: Math.max(0, scansLeft - uncounted.length), resetAt };
  },
);

const WAITING: ScanProgress = { step: 'waiting' };
const AT_LIMIT: ScanProgress = { step: 'limit' };
const READING: ScanProgress = { step: 'reading' };

/** Null once the receipt has its result. */
export function selectScanProgress(state: RootState, receiptId: string): ScanProgress | null {
  const receipt = state.receipts[receiptId];
  if (!receipt || !isInFlight(receipt)) return null;
  if (state.status.upload?.receiptId === receiptId) return state.status.upload.progress;
  if (!state.outbox[outboxKey(scanOf(receiptId))]) return READING;
  return state.sync.scansLeft > 0 ? WAITING : AT_LIMIT;
}
