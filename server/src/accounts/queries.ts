import type { Instant } from '@capazo/core/time';

import type { Database } from '../database/open';

interface Account {
  id: string;
  email: string;
  passwordHash: string;
}
type Credential = Omit<Account, 'email'>;

const ACCOUNTS = 'SELECT id, email, password_hash AS passwordHash FROM accounts';

export const accountQueries = (db: Database) => ({
  insert: db.prepare<Account>(
    'INSERT INTO accounts (id, email, password_hash) VALUES (:id, :email, :passwordHash)',
  ),
  byId: db.prepare<[id: string], Account>(`${ACCOUNTS} WHERE id = ?`),
  byEmail: db.prepare<[email: string], Account>(`${ACCOUNTS} WHERE email = ?`),
  ids: db.prepare<[], string>('SELECT id FROM accounts').pluck(),
  setPassword: db.prepare<Credential>(
    'UPDATE accounts SET password_hash = :passwordHash WHERE id = :id',
  ),
  remove: db.prepare<[id: string]>('DELETE FROM accounts WHERE id = ?'),

  insertTombstone: db.prepare<Credential & { emailDigest: string; now: Instant }>(`
    INSERT INTO deleted_accounts (id, email_digest, password_hash, deleted_at)
    VALUES (:id, :emailDigest, :passwordHash, :now)`),

  wasDeleted: db.prepare<[id: string]>('SELECT 1 FROM deleted_accounts WHERE id = ?'),

  deletedByEmail: db.prepare<[emailDigest: string], Credential>(`
    SELECT id, password_hash AS passwordHash FROM deleted_accounts
    WHERE email_digest = ? ORDER BY deleted_at DESC, rowid DESC`),

  notErased: db.prepare<[], string>('SELECT id FROM deleted_accounts WHERE NOT erased').pluck(),
  markErased: db.prepare<[id: string]>('UPDATE deleted_accounts SET erased = 1 WHERE id = ?'),

  clearTombstones: db.prepare<[deletedBefore: Instant]>(`
    UPDATE deleted_accounts SET email_digest = NULL, password_hash = NULL
    WHERE deleted_at <= ? AND email_digest IS NOT NULL`),
});
