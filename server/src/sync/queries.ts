import type { Collection } from '@capazo/core/sync';
import type { Instant } from '@capazo/core/time';

import type { Database } from '../database/open';

export interface StoredRecord {
  updatedAt: Instant;
  editedAt: Instant | null;
  /** The record as JSON, in its wire form. */
  body: string;
}

interface RecordKey {
  userId: string;
  collection: Collection;
  id: string;
}

interface Change {
  collection: Collection;
  seq: number;
  body: string;
}

export const recordQueries = (db: Database) => ({
  epoch: db.prepare<[], string>('SELECT epoch FROM instance').pluck(),

  find: db.prepare<RecordKey, StoredRecord>(`
    SELECT updated_at AS updatedAt, edited_at AS editedAt, body FROM records
    WHERE user_id = :userId AND collection = :collection AND id = :id`),

  write: db.prepare<RecordKey & StoredRecord>(`
    INSERT INTO records (user_id, collection, id, seq, updated_at, edited_at, body)
    VALUES (
      :userId, :collection, :id,
      (SELECT coalesce(max(seq), 0) + 1 FROM records WHERE user_id = :userId),
      :updatedAt, :editedAt, :body)
    ON CONFLICT (user_id, collection, id) DO UPDATE SET
      seq = excluded.seq,
      updated_at = excluded.updated_at,
      edited_at = coalesce(excluded.edited_at, edited_at),
      body = excluded.body`),

  lastSeq: db
    .prepare<[userId: string], number>('SELECT max(seq) FROM records WHERE user_id = ?')
    .pluck(),

  after: db.prepare<[userId: string, seq: number], Change>(
    'SELECT collection, seq, body FROM records WHERE user_id = ? AND seq > ? ORDER BY seq',
  ),

  countAfter: db
    .prepare<[userId: string, seq: number], number>(
      'SELECT count(*) FROM records WHERE user_id = ? AND seq > ?',
    )
    .pluck(),

  /** The next records of one collection in order of id, after the given one. */
  page: db
    .prepare<RecordKey & { count: number }, string>(
      `SELECT body FROM records WHERE user_id = :userId AND collection = :collection AND id > :id
       ORDER BY id LIMIT :count`,
    )
    .pluck(),

  /** The receipts that a scan could be a duplicate of. `total` is a decimal, as on the wire. */
  lookalikes: db
    .prepare<{ userId: string; total: number | null; imageHash: string | null }, string>(
      `SELECT body FROM records INDEXED BY receipts_by_total
       WHERE user_id = :userId AND collection = 'receipts' AND body ->> 'total' = :total
       UNION ALL
       SELECT body FROM scans CROSS JOIN records USING (user_id, id)
       WHERE user_id = :userId AND collection = 'receipts' AND image_hash = :imageHash`,
    )
    .pluck(),

  stampGiven: db
    .prepare<[userId: string, fingerprint: string], Instant>(
      'SELECT updated_at FROM restamped_changes WHERE user_id = ? AND fingerprint = ?',
    )
    .pluck(),

  noteRestamped: db.prepare<[userId: string, fingerprint: string, updatedAt: Instant]>(
    'INSERT INTO restamped_changes (user_id, fingerprint, updated_at) VALUES (?, ?, ?)',
  ),
});
