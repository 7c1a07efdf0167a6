import type { Day, Instant } from '@capazo/core/time';

import type { Database } from '../database/open';

/** A scan has the id of its receipt. */
export interface ScanKey {
  userId: string;
  id: string;
}

export interface Upload extends ScanKey {
  imageKey: string;
  imageHash: string;
}

interface Scan extends Upload {
  status: 'unread' | 'reading' | 'read';
  chargedOn: Day | null;
}

export interface Usage {
  userId: string;
  date: Day;
  resetAt: Instant;
  count: number;
}

const SCANS = `
  SELECT user_id AS userId, id, image_key AS imageKey, image_hash AS imageHash, status,
    charged_on AS chargedOn
  FROM scans`;
const THIS_SCAN = 'user_id = :userId AND id = :id';

export const scanQueries = (db: Database) => ({
  find: db.prepare<ScanKey, Scan>(`${SCANS} WHERE ${THIS_SCAN}`),
  ofUser: db.prepare<[userId: string], Scan>(`${SCANS} WHERE user_id = ? ORDER BY rowid`),
  beingRead: db.prepare<[], Scan>(`${SCANS} WHERE status = 'reading'`),

  ofDeletedReceipts: db.prepare<[deletedBefore: Instant], Scan>(`
    ${SCANS} WHERE (user_id, id) IN (
      SELECT user_id, id FROM records INDEXED BY deleted_receipts
      WHERE collection = 'receipts' AND body ->> 'deleted' AND updated_at <= ?)`),

  extraction: db
    .prepare<ScanKey, string | null>(`SELECT extraction FROM scans WHERE ${THIS_SCAN}`)
    .pluck(),

  save: db.prepare<Scan>(`
    REPLACE INTO scans (user_id, id, image_key, image_hash, status, charged_on)
    VALUES (:userId, :id, :imageKey, :imageHash, :status, :chargedOn)`),

  markRead: db.prepare<ScanKey & { extraction: string; refundable: number }>(`
    UPDATE scans SET status = 'read', extraction = :extraction, refundable = :refundable
    WHERE ${THIS_SCAN}`),

  markUnread: db.prepare<ScanKey>(`UPDATE scans SET status = 'unread' WHERE ${THIS_SCAN}`),
  markRefunded: db.prepare<ScanKey>(`UPDATE scans SET charged_on = NULL WHERE ${THIS_SCAN}`),
  closeRefund: db.prepare<ScanKey>(
    `UPDATE scans SET refundable = 0 WHERE ${THIS_SCAN} AND refundable`,
  ),
  remove: db.prepare<ScanKey>(`DELETE FROM scans WHERE ${THIS_SCAN}`),
});

const USAGE = 'SELECT user_id AS userId, date, count, reset_at AS resetAt FROM scan_usage';

export const usageQueries = (db: Database) => ({
  ofUser: db.prepare<[userId: string], Usage>(`${USAGE} WHERE user_id = ? ORDER BY date`),
  latest: db.prepare<[userId: string], Usage>(
    `${USAGE} WHERE user_id = ? ORDER BY date DESC LIMIT 1`,
  ),

  take: db.prepare<Omit<Usage, 'count'>>(`
    INSERT INTO scan_usage (user_id, date, reset_at, count) VALUES (:userId, :date, :resetAt, 1)
    ON CONFLICT DO UPDATE SET count = count + 1`),

  giveBack: db.prepare<ScanKey>(`
    UPDATE scan_usage SET count = count - 1
    WHERE user_id = :userId AND date = (SELECT charged_on FROM scans WHERE ${THIS_SCAN})`),
});
