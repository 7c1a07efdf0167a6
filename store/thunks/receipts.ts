import { LIMITS } from '@capazo/core/entities';
import {
  blankReceipt,
  confirmReceipt as fileReviewed,
  type ReviewedReceipt,
} from '@capazo/core/receipts';
import { formatISO } from 'date-fns/formatISO';

import { AppError } from '@/services/errors';

import { selectCatalogue } from '../selectors/records';
import { scanOf } from '../transaction';
import type { AppThunk } from '../types';
import { commit, writeRecords } from './records';

/** Saves a receipt as reviewed. An id that is not known yet is a receipt entered by hand. */
export const confirmReceipt =
  (id: string, reviewed: ReviewedReceipt): AppThunk<Promise<void>> =>
  (dispatch, getState, { platform }) =>
    dispatch(
      commit((change, author) => {
        if (reviewed.lines.length > LIMITS.linesPerReceipt) throw new AppError('too_many_lines');
        const { now } = author;
        const today = formatISO(platform.now(), { representation: 'date' });
        const before = change.get('receipts', id) ?? blankReceipt(id, reviewed.currency, now);
        const catalogue = selectCatalogue(getState());
        const { receipt, ...filed } = fileReviewed(before, reviewed, catalogue, { now, today });
        // Saving is the later write, should another device have deleted it during the review.
        writeRecords(change, { ...filed, receipts: [{ ...receipt, deleted: false }] }, author);
        change.set('drafts', id, null);
        if (before.state === 'failed' && change.item(scanOf(id))?.refusal)
          change.dequeue(scanOf(id));
      }),
    );

/** Deletes or discards. A queued scan is sent as deleted too, since its upload may have arrived. */
export const deleteReceipt = (id: string) =>
  commit((change, author) => {
    const receipt = change.get('receipts', id);
    if (!receipt || receipt.deleted) return;
    const deleted = { ...receipt, deleted: true, updatedAt: author.now };
    writeRecords(change, { receipts: [deleted] }, author);
    change.releaseReceipt(id);
  });
