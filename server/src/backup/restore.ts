import { existsSync } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { closing, openDatabase, type Database } from '../database/open';
import { codeOf, SetupError } from '../errors';
import {
  dataFolderAt,
  lockDataFolder,
  prepareDataFolder,
  type DataFolder,
} from '../storage/data-folder';
import { flushFolder, makeFolder, remove } from '../storage/files';
import { carryOver, copyDatabase, imagesIn, startNewEpoch } from './queries';
import { copyImage, isComplete, snapshotsIn } from './snapshots';

const isDamage = (error: unknown) => /^SQLITE_(CORRUPT|NOTADB)/.test(codeOf(error) ?? '');

async function findSnapshot(source: string): Promise<DataFolder> {
  const snapshot = [...(await snapshotsIn(source)), source]
    .filter(isComplete)
    .map(dataFolderAt)
    .findLast(({ database, secret }) => existsSync(database) && existsSync(secret));
  if (!snapshot) throw new SetupError(`There is no Capazo backup in ${source}.`);
  return snapshot;
}

/** Copying reads every row, so a damaged backup is found out before anything is replaced. */
function stage(snapshot: DataFolder, file: string): void {
  const damaged = new SetupError(`The backup ${snapshot.root} is damaged. Nothing was changed.`);
  try {
    closing(new Sqlite(snapshot.database, { readonly: true }), (db) => {
      if (db.pragma('user_version', { simple: true }) === 0) throw damaged;
      copyDatabase(db, file);
    });
  } catch (error) {
    throw isDamage(error) ? damaged : error;
  }
}

/** False where the live database is too damaged to read, which is no reason not to restore. */
function mergeLive(restored: Database, live: DataFolder): boolean {
  if (!existsSync(live.database)) return true;
  try {
    openDatabase(live.database).close();
    carryOver(restored, live.database);
    return true;
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
}

/** The database is swapped last, in one step, so a restore cut short can simply be run again. */
async function replaceData(snapshot: DataFolder, live: DataFolder): Promise<boolean> {
  const staged = path.join(live.scratch, 'restored.sqlite');
  stage(snapshot, staged);
  const { merged, images } = closing(openDatabase(staged), (restored) => {
    const merged = mergeLive(restored, live);
    startNewEpoch(restored);
    restored.exec('VACUUM');
    return { merged, images: imagesIn(restored) };
  });
  for (const image of images) await copyImage(image, snapshot, live);
  await copyFile(snapshot.secret, live.secret);
  for (const journal of ['-wal', '-shm']) await remove(live.database + journal);
  await rename(staged, live.database);
  await flushFolder(live.root);
  return merged;
}

export async function restoreBackup(source: string, dataRoot: string) {
  const snapshot = await findSnapshot(source);
  const live = await prepareDataFolder(dataRoot);
  const unlock = lockDataFolder(live);
  try {
    await remove(live.scratch);
    await makeFolder(live.scratch);
    return { snapshot: snapshot.root, liveWasDamaged: !(await replaceData(snapshot, live)) };
  } finally {
    await remove(live.scratch);
    unlock();
  }
}
