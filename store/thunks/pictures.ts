import { coded, errorCodeOf } from '@/services/errors';

import { Transaction } from '../transaction';
import type { AppThunk } from '../types';
import { withAccount } from './connection';
import { newFileName, removeUnusedFiles } from './photoFiles';

/** Fetches a receipt's pictures through short-lived links, and keeps them on the device. */
export const downloadPictures =
  (id: string): AppThunk<Promise<void>> =>
  (dispatch, getState, { platform }) =>
    dispatch(
      withAccount(async ({ api }) => {
        const before = getState().photos[id];
        const pictures: string[] = [];
        try {
          for (const link of (await api.imageLinks(id)).urls) {
            const [name, bytes] = [
              newFileName(platform, platform.newId(), 'jpg'),
              await api.image(link),
            ];
            pictures.push(name);
            await platform.photoFiles.write(name, bytes);
          }
          const change = new Transaction(getState());
          // Meanwhile the receipt may have gone, or another view may have fetched them.
          if (
            change.get('receipts', id)?.deleted === false &&
            change.get('photos', id) === before
          ) {
            change.set('photos', id, { originals: before?.originals ?? [], pictures });
          }
          dispatch(change.action());
        } catch (error) {
          throw coded('storage_full', error);
        } finally {
          await dispatch(removeUnusedFiles(pictures));
        }
      }),
    );

/** What an image view can show of a receipt, from the device if it is there. */
export const loadPictures =
  (id: string): AppThunk<Promise<string[]>> =>
  async (dispatch, getState, { platform: { photoFiles } }) => {
    const kept = () =>
      Promise.all((getState().photos[id]?.pictures ?? []).map((name) => photoFiles.uriOf(name)));
    const uris = await kept().catch((error: unknown) => {
      if (errorCodeOf(error) === 'photo_missing') return [];
      throw error;
    });
    if (uris.length > 0 || !getState().receipts[id]?.imageKey) return uris;
    await dispatch(downloadPictures(id));
    return kept();
  };
