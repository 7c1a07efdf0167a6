import path from 'node:path';

import { instantOf } from '@capazo/core/time';
import { millisecondsInHour } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';

import { eraseTraces } from './accounts/deletion';
import type { Context } from './context';
import { RECEIVED_SUFFIX, userFolder } from './images/layout';
import { RETENTION_DAYS } from './limits';
import { refundInterruptedScans, releaseDeletedPhotos } from './scans/ledger';
import { makeFolder, pathsIn, remove } from './storage/files';

/** Develops the uploads that were counted, and drops those that never got as far. */
async function resumeUploads({ folder, scans, images }: Context, userId: string): Promise<void> {
  const entries = await pathsIn(userFolder(folder, userId));
  for (const entry of entries.filter((name) => name.endsWith(RECEIVED_SUFFIX))) {
    const imageKey = path.basename(entry, RECEIVED_SUFFIX);
    const isKnown = scans.ofUser.all(userId).some((scan) => scan.imageKey === imageKey);
    if (isKnown) images.developLater({ userId, imageKey });
    else await remove(entry);
  }
}

/** Puts right what a crash left half done. It runs before any request is taken. */
export async function recover(context: Context): Promise<void> {
  await remove(context.folder.scratch);
  await makeFolder(context.folder.scratch);
  refundInterruptedScans(context);
  for (const userId of context.accounts.ids.all()) await resumeUploads(context, userId);
}

async function removeExpired(context: Context): Promise<void> {
  const now = context.now();
  const cutoff = instantOf(subDays(now, RETENTION_DAYS));
  context.sessions.endExpired.run(now);
  context.resets.removeExpired.run(now);
  context.accounts.clearTombstones.run(cutoff);
  for (const photo of releaseDeletedPhotos(context, cutoff)) await context.images.remove(photo);
  await eraseTraces(context);
}

/** Removes what has expired, now and every hour. Gives the way to stop. */
export async function startHousekeeping(context: Context): Promise<() => Promise<void>> {
  const sweep = () =>
    removeExpired(context).catch((error: unknown) =>
      context.logger.error({ err: error }, 'housekeeping failed'),
    );
  let latest = sweep();
  await latest;
  const timer = setInterval(() => {
    latest = sweep();
  }, millisecondsInHour);
  return () => {
    clearInterval(timer);
    return latest;
  };
}
