/** A backup folder holds dated snapshots, each laid out as a data folder. */
import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rename } from 'node:fs/promises';
import path from 'node:path';

import type { Instant } from '@capazo/core/time';

import { developedFolder, receivedFolder, type ImageRef } from '../images/layout';
import type { DataFolder } from '../storage/data-folder';
import { makeFolder, pathsIn, remove, unlessMissing } from '../storage/files';

const SNAPSHOT_NAME = /^capazo-\d{4}-\d\d-\d\dT[\d-]+Z(\.partial)?$/;

/** A snapshot has this name until its last file is written. */
export const draftPath = (snapshot: string): string => `${snapshot}.partial`;
export const isComplete = (snapshot: string): boolean => path.extname(snapshot) !== '.partial';

/** Names sort by age, and have no character that a file system refuses. */
export const snapshotPath = (backups: string, at: Instant): string =>
  path.join(backups, `capazo-${at.replace(/[:.]/g, '-')}`);

/** The snapshots in a folder, oldest first. */
export const snapshotsIn = async (backups: string): Promise<string[]> =>
  (await pathsIn(backups)).filter((entry) => SNAPSHOT_NAME.test(path.basename(entry)));

/** False where there is nothing to copy. The copy appears whole or not at all. */
async function copyWhole(source: string, target: string, scratch: string): Promise<boolean> {
  const files = await pathsIn(source);
  if (files.length === 0) return false;
  const draft = await mkdtemp(scratch + path.sep);
  for (const file of files)
    await unlessMissing(copyFile(file, path.join(draft, path.basename(file))));
  await makeFolder(path.dirname(target));
  await rename(draft, target);
  return true;
}

/** Copies an upload in whichever form it has, even if a running server develops it meanwhile. */
export async function copyImage(image: ImageRef, from: DataFolder, to: DataFolder): Promise<void> {
  if (existsSync(developedFolder(to, image)) || existsSync(receivedFolder(to, image))) return;
  // The developed files appear before the received ones go, so this order cannot miss both.
  await copyWhole(receivedFolder(from, image), receivedFolder(to, image), to.scratch);
  if (await copyWhole(developedFolder(from, image), developedFolder(to, image), to.scratch)) {
    await remove(receivedFolder(to, image));
  }
}
