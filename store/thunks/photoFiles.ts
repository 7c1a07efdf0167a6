import { millisecondsInDay } from 'date-fns/constants';

import type { Platform } from '@/services/platform/types';

import { selectReceipts } from '../selectors/records';
import type { Photos, Tables } from '../slices/tables';
import { scanOf, Transaction } from '../transaction';
import type { AppThunk } from '../types';

/** Room for a long receipt several times over. */
const RECEIPTS_TO_EVICT = 30;

/** A name starts with the time it was made, which tells a leftover from a file in the making. */
export const newFileName = (platform: Platform, stem: string, extension: 'jpg' | 'pdf'): string =>
  `${platform.now()}-${stem}.${extension}`;

const namesIn = (photos: Photos | null) =>
  photos ? [...photos.originals, ...photos.pictures] : [];

const usedNames = ({ photos, parked }: Tables) =>
  new Set(
    [...Object.values(photos), ...Object.values(parked).map((work) => work.photos)].flatMap(
      namesIn,
    ),
  );

/** Removes those of the named files that no receipt holds. */
export const removeUnusedFiles =
  (names: string[]): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { platform }) => {
    const used = usedNames(getState());
    const unused = names.filter((name) => !used.has(name));
    if (unused.length > 0) await platform.photoFiles.remove(unused);
  };

/** Removes what a kill left behind. A fresh file may be a scan that another tab is queueing. */
export const sweepFiles =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { platform }) => {
    const before = getState().session.account ? platform.now() - millisecondsInDay : Infinity;
    const isOld = (name: string) => Number.parseInt(name, 10) < before;
    await dispatch(removeUnusedFiles((await platform.photoFiles.names()).filter(isOld)));
  };

/** Removes the files that receipts have let go of since `before`, once that is on disk. */
export const releaseFiles =
  (before: Tables['photos']): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence, platform }) => {
    const { photos } = getState();
    const released = Object.entries(before).flatMap(([id, held]) =>
      photos[id] === held ? [] : namesIn(held),
    );
    if (released.length === 0) return;
    await persistence
      .saved()
      .then(() => dispatch(removeUnusedFiles(released)))
      .catch(platform.reportError);
  };

/** Gives up the oldest photos that the server has too. Resolves to whether there were any. */
export const makeRoom = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const change = new Transaction(getState());
  const spare = selectReceipts(getState())
    .filter(({ id, imageKey }) => imageKey && change.get('photos', id) && !change.item(scanOf(id)))
    .slice(-RECEIPTS_TO_EVICT);
  const names = spare.flatMap(({ id }) => namesIn(change.get('photos', id) ?? null));
  for (const { id } of spare) change.set('photos', id, null);
  dispatch(change.action());
  await dispatch(removeUnusedFiles(names));
  return spare.length > 0;
};
