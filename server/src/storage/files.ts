import { mkdir, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { codeOf } from '../errors';

export const PRIVATE_FILE = 0o600;
export const PRIVATE_FOLDER = 0o700;

export const makeFolder = (folder: string) =>
  mkdir(folder, { recursive: true, mode: PRIVATE_FOLDER });

export const remove = (target: string) =>
  rm(target, { recursive: true, force: true, maxRetries: 3 });

/** The result of a file operation, or undefined where the file does not exist. */
export async function unlessMissing<T>(operation: Promise<T>): Promise<T | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return undefined;
    throw error;
  }
}

/** The paths of a folder's entries in order of name. A missing folder has none. */
export async function pathsIn(folder: string): Promise<string[]> {
  const names = (await unlessMissing(readdir(folder))) ?? [];
  return names.sort().map((name) => path.join(folder, name));
}

/** Waits until a folder's list of entries is on the disk. Windows has no such call. */
export async function flushFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
