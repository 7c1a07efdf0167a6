import { copyFile, rename } from 'node:fs/promises';

import { instantOf, type Instant } from '@capazo/core/time';
import Sqlite from 'better-sqlite3';
import { subDays } from 'date-fns/subDays';

import { closing } from '../database/open';
import { RETENTION_DAYS } from '../limits';
import { dataFolderAt, type DataFolder } from '../storage/data-folder';
import { makeFolder, remove } from '../storage/files';
import { copyDatabase, imagesIn } from './queries';
import { copyImage, draftPath, snapshotPath, snapshotsIn } from './snapshots';

/** The databases are opened as they are, so a newer release never migrates under a running server. */
async function copyData(live: DataFolder, copy: DataFolder): Promise<void> {
  await makeFolder(copy.scratch);
  closing(new Sqlite(live.database), (db) => copyDatabase(db, copy.database));
  await copyFile(live.secret, copy.secret);
  for (const image of closing(new Sqlite(copy.database), imagesIn)) {
    await copyImage(image, live, copy);
  }
  await remove(copy.scratch);
}

/** Adds a snapshot to a folder of backups, and only then removes the expired ones. */
export async function backUp(live: DataFolder, backups: string, now: Instant) {
  const snapshot = snapshotPath(backups, now);
  const draft = dataFolderAt(draftPath(snapshot));
  try {
    await copyData(live, draft);
    await rename(draft.root, snapshot);
  } finally {
    await remove(draft.root);
  }

  const oldestKept = snapshotPath(backups, instantOf(subDays(now, RETENTION_DAYS)));
  const expired = (await snapshotsIn(backups)).filter((earlier) => earlier < oldestKept);
  for (const earlier of expired) await remove(earlier);
  return { snapshot, expired };
}
