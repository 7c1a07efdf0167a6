import type { Instant } from '@capazo/core/time';

import type { Database } from '../database/open';

export interface Session {
  id: string;
  userId: string;
  tokenHash: string;
  expiresAt: Instant;
}

export const sessionQueries = (db: Database) => ({
  insert: db.prepare<Session>(`
    INSERT INTO sessions (id, user_id, token_hash, expires_at)
    VALUES (:id, :userId, :tokenHash, :expiresAt)`),

  exists: db.prepare<[id: string]>('SELECT 1 FROM sessions WHERE id = ?'),

  byToken: db.prepare<{ tokenHash: string; now: Instant }, Session>(`
    SELECT id, user_id AS userId, token_hash AS tokenHash, expires_at AS expiresAt FROM sessions
    WHERE (token_hash = :tokenHash OR previous_token_hash = :tokenHash) AND expires_at > :now`),

  rotate: db.prepare<Omit<Session, 'userId'>>(`
    UPDATE sessions
    SET previous_token_hash = token_hash, token_hash = :tokenHash, expires_at = :expiresAt
    WHERE id = :id AND token_hash != :tokenHash`),

  end: db.prepare<[id: string]>('DELETE FROM sessions WHERE id = ?'),
  endAll: db.prepare<[userId: string]>('DELETE FROM sessions WHERE user_id = ?'),
  endExpired: db.prepare<[now: Instant]>('DELETE FROM sessions WHERE expires_at <= ?'),
});
