import path from 'node:path';

import { emailField } from '@capazo/core/accounts';
import { instantOf } from '@capazo/core/time';

import { backUp } from '../backup/backup';
import { restoreBackup } from '../backup/restore';
import { tablesOf } from '../context';
import { closing, openDatabase } from '../database/open';
import { SetupError } from '../errors';
import { publicUrl } from '../http/addresses';
import { issueResetLink, RESET_LINK_MINUTES } from '../reset/links';
import { readSettings } from '../settings';
import { existingDataFolder } from '../storage/data-folder';

export async function backup(dir: string): Promise<void> {
  const live = existingDataFolder(readSettings(process.env).dataFolder);
  const { snapshot, expired } = await backUp(live, path.resolve(dir), instantOf(Date.now()));
  console.log(`Backed up to ${snapshot}`);
  for (const earlier of expired) console.log(`Removed the expired backup ${earlier}`);
}

export async function restore(dir: string): Promise<void> {
  const { dataFolder } = readSettings(process.env);
  const { snapshot, liveWasDamaged } = await restoreBackup(path.resolve(dir), dataFolder);
  console.log(`Restored ${snapshot} into ${dataFolder}`);
  console.log('Start the server again. Each device then sends the changes that it holds.');
  if (liveWasDamaged) {
    console.warn(
      'The database that was replaced was damaged, so accounts deleted and passwords changed since the backup may be as they were before.',
    );
  }
}

export function resetLink(address: string): void {
  const settings = readSettings(process.env);
  const { link } = closing(openDatabase(existingDataFolder(settings.dataFolder).database), (db) => {
    const tables = tablesOf(db);
    const account = tables.accounts.byEmail.get(emailField.safeParse(address).data ?? address);
    if (!account) throw new SetupError(`There is no account with the address ${address}.`);
    return issueResetLink(tables, account.id, publicUrl(settings), instantOf(Date.now()));
  });
  console.log(link);
  console.warn(`The link works once, for ${RESET_LINK_MINUTES} minutes.`);
}
