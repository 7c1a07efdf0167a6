import { LIMITS } from '@capazo/core/entities';
import {
  blankReceipt,
  confirmReceipt as fileReviewed,
  type ReviewedReceipt,
} from '@capazo/core/receipts';
import { formatISO } from 'date-fns/formatISO';

import { AppError, coded } from '@/services/errors';

import { selectCurrency } from '../selectors/account';
import { selectCatalogue } from '../selectors/records';
import { scanOf, Transaction } from '../transaction';
import type { AppThunk } from '../types';
import { newFileName } from './photoFiles';
import { commit, writeRecords } from './records';

export interface ScanFile {
  uri: string;
  mimeType: string;
}

const isPdf = (file: ScanFile) => file.mimeType === 'application/pdf';

/** Keeps the files of one receipt and queues it for reading. Resolves to the receipt's id. */
export const queueScan =
  (files: readonly ScanFile[]): AppThunk<Promise<string>> =>
  async (dispatch, getState, { platform }) => {
    if (files.length === 0) throw new AppError('photo_missing');
    if (files.length > LIMITS.photosPerReceipt) throw new AppError('too_many_photos');
    const id = platform.newId();
    const copies = files.map((file) => ({
      ...file,
      name: newFileName(platform, isPdf(file) ? 'pdf' : 'jpg'),
    }));
    const originals = copies.map(({ name }) => name);
    try {
      for (const { uri, name } of copies) {
        await platform.photoFiles.copy(uri, name);
        const { size } = await platform.photoFiles.open(name);
        if (size > LIMITS.fileBytes) throw new AppError('file_too_large');
      }
      await dispatch(
        commit((change, { userId, now }) => {
          change.set('receipts', id, {
            ...blankReceipt(id, selectCurrency(getState()), now),
            userId,
          });
          change.set('photos', id, { originals, pictures: files.some(isPdf) ? [] : originals });
          change.enqueue(scanOf(id));
        }),
      );
      return id;
    } catch (error) {
      // The user is told to try again, so no half-kept scan may stay to be doubled.
      const undo = new Transaction(getState());
      undo.set('receipts', id, null);
      undo.releaseReceipt(id);
      dispatch(undo.action());
      await platform.photoFiles.remove(originals).catch(platform.reportError);
      throw coded('storage_full', error);
    }
  };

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
