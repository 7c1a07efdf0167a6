import type { Instant } from '@capazo/core/time';

import type { Database } from '../database/open';

export const resetQueries = (db: Database) => ({
  insert: db.prepare<{ tokenHash: string; userId: string; expiresAt: Instant }>(`
    INSERT INTO reset_tokens (token_hash, user_id, expires_at)
    VALUES (:tokenHash, :userId, :expiresAt)`),

  owner: db
    .prepare<[tokenHash: string, now: Instant], string>(
      'SELECT user_id FROM reset_tokens WHERE token_hash = ? AND expires_at > ?',
    )
    .pluck(),

  countLive: db
    .prepare<[userId: string, now: Instant], number>(
      'SELECT count(*) FROM reset_tokens WHERE user_id = ? AND expires_at > ?',
    )
    .pluck(),

  remove: db.prepare<[tokenHash: string]>('DELETE FROM reset_tokens WHERE token_hash = ?'),
  removeAll: db.prepare<[userId: string]>('DELETE FROM reset_tokens WHERE user_id = ?'),
  removeExpired: db.prepare<[now: Instant]>('DELETE FROM reset_tokens WHERE expires_at <= ?'),
});
