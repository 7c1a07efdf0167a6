import { LIMITS } from '@capazo/core/entities';
import { blankReceipt } from '@capazo/core/receipts';

import { AppError, coded, errorCodeOf } from '@/services/errors';

import { selectCurrency } from '../selectors/account';
import { scanOf, Transaction } from '../transaction';
import type { AppThunk } from '../types';
import { makeRoom, newFileName } from './photoFiles';
import { commit } from './records';

export interface ScanFile {
  uri: string;
  mimeType: string;
}

const isPdf = (file: ScanFile) => file.mimeType === 'application/pdf';

/** Of anything else, the server's pictures are fetched once it has been uploaded. */
const isShowable = (file: ScanFile) => file.mimeType.startsWith('image/');

const keepScan =
  (files: readonly ScanFile[]): AppThunk<Promise<string>> =>
  async (dispatch, getState, { platform }) => {
    const id = platform.newId();
    const copies = files.map((file, index) => ({
      ...file,
      name: newFileName(platform, `${id}-${index}`, isPdf(file) ? 'pdf' : 'jpg'),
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
          change.set('photos', id, {
            originals,
            pictures: files.every(isShowable) ? originals : [],
          });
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

/** Keeps the files of one receipt and queues it for reading. Resolves to the receipt's id. */
export const queueScan =
  (files: readonly ScanFile[]): AppThunk<Promise<string>> =>
  async (dispatch) => {
    if (files.length === 0) throw new AppError('photo_missing');
    if (files.length > LIMITS.photosPerReceipt) throw new AppError('too_many_photos');
    try {
      return await dispatch(keepScan(files));
    } catch (error) {
      // This photo may be the only copy, so it comes before those that can be fetched again.
      if (errorCodeOf(error) !== 'storage_full' || !(await dispatch(makeRoom()))) throw error;
      return dispatch(keepScan(files));
    }
  };
