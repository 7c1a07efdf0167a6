import { randomBytes } from 'node:crypto';
import { chmodSync, existsSync } from 'node:fs';
import { access, chmod, constants, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { codeOf, SetupError } from '../errors';
import { makeFolder, pathsIn, PRIVATE_FILE, PRIVATE_FOLDER, unlessMissing } from './files';

const SECRET_BYTES = 32;

/** Where everything is kept. A backup has the same layout. */
export const dataFolderAt = (root: string) => ({
  root,
  database: path.join(root, 'capazo.sqlite'),
  secret: path.join(root, 'secret.key'),
  lock: path.join(root, 'server.lock'),
  images: path.join(root, 'images'),
  /** Files still being written. Emptied at each start. */
  scratch: path.join(root, 'capazo.tmp'),
});
export type DataFolder = ReturnType<typeof dataFolderAt>;

/** Creates the folder, private to its owner, unless it is already in use. */
export async function prepareDataFolder(root: string): Promise<DataFolder> {
  try {
    await makeFolder(root);
    if ((await pathsIn(root)).length === 0) await chmod(root, PRIVATE_FOLDER);
    await access(root, constants.W_OK);
  } catch (error) {
    throw new SetupError(
      `Cannot keep data in ${root} (${codeOf(error)}). Set CAPAZO_DATA to a folder of your own.`,
    );
  }
  return dataFolderAt(root);
}

/** For commands that must not start an empty database in a mistyped place. */
export function existingDataFolder(root: string): DataFolder {
  const folder = dataFolderAt(root);
  if (existsSync(folder.database)) return folder;
  throw new SetupError(
    `There is no Capazo database in ${root}. Set CAPAZO_DATA to the data folder.`,
  );
}

/** The signing secret, made at first start. */
export async function loadSecret(folder: DataFolder): Promise<Buffer> {
  const stored = await unlessMissing(readFile(folder.secret));
  if (stored && stored.length >= SECRET_BYTES) return stored;
  const secret = randomBytes(SECRET_BYTES);
  await writeFile(folder.secret, secret, { mode: PRIVATE_FILE, flush: true });
  return secret;
}

/**
 * Claims the folder for this process, and gives the way to let it go. It is SQLite's file lock,
 * which the system releases however the process ends, so a crash leaves nothing stale.
 */
export function lockDataFolder(folder: DataFolder): () => void {
  const lock = new Sqlite(folder.lock, { timeout: 0 });
  try {
    chmodSync(folder.lock, PRIVATE_FILE);
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return () => lock.close();
  } catch (error) {
    lock.close();
    if (codeOf(error) !== 'SQLITE_BUSY') throw error;
    throw new SetupError(`A Capazo server is already running on ${folder.root}. Stop it first.`);
  }
}
