import { atomically, type Database } from '../database/open';
import type { ImageRef } from '../images/layout';

/** Writes the database as it is at one moment, whoever is writing to it. */
export function copyDatabase(db: Database, file: string): void {
  db.prepare('VACUUM INTO ?').run(file);
}

export const imagesIn = (db: Database): ImageRef[] =>
  db.prepare<[], ImageRef>('SELECT user_id AS userId, image_key AS imageKey FROM scans').all();

export function startNewEpoch(db: Database): void {
  db.exec('UPDATE instance SET epoch = lower(hex(randomblob(8)))');
}

const REAPPLY_DELETIONS = `
  REPLACE INTO main.deleted_accounts SELECT * FROM live.deleted_accounts;
  DELETE FROM main.accounts WHERE id IN (SELECT id FROM main.deleted_accounts);`;

/**
 * Devices can send their records again, but not their accounts or photos, so those are kept. Nor
 * may a restore bring back an old password, an ended sign-in or a used reset link.
 */
const KEEP_ACCOUNTS_AND_PHOTOS = `
  INSERT INTO main.accounts SELECT * FROM live.accounts WHERE true
    ON CONFLICT (id) DO UPDATE SET password_hash = excluded.password_hash
    ON CONFLICT DO NOTHING;
  CREATE TEMP TABLE kept AS SELECT id FROM main.accounts INTERSECT SELECT id FROM live.accounts;

  DELETE FROM main.reset_tokens;
  DELETE FROM main.sessions WHERE user_id IN kept;
  INSERT INTO main.sessions SELECT * FROM live.sessions WHERE user_id IN kept;
  INSERT OR IGNORE INTO main.records
    SELECT * FROM live.records WHERE user_id IN kept AND collection = 'users';
  INSERT OR IGNORE INTO main.scans (user_id, id, image_key, image_hash, status)
    SELECT user_id, id, image_key, image_hash, 'unread' FROM live.scans WHERE user_id IN kept;`;

/** Brings into a restored database what must outlive the one that it replaces. */
export function carryOver(restored: Database, liveFile: string): void {
  restored.prepare('ATTACH ? AS live').run(liveFile);
  try {
    // Apart, so that the deletions hold even if the rest of the live database is damaged.
    atomically(restored, () => restored.exec(REAPPLY_DELETIONS));
    atomically(restored, () => restored.exec(KEEP_ACCOUNTS_AND_PHOTOS));
  } finally {
    restored.exec('DETACH live');
  }
}
