-- Instants are ISO strings in UTC, which sort as they compare.

-- One row. Sync cursors name the epoch, and a restore changes it.
CREATE TABLE instance (epoch TEXT NOT NULL) STRICT;
INSERT INTO instance VALUES (lower(hex(randomblob(8))));

CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  password_hash TEXT NOT NULL
) STRICT;

-- The two hashes let the old password be told "deleted". They are cleared after 30 days, and the
-- random id stays so that no restore, however old its backup, brings the account back.
CREATE TABLE deleted_accounts (
  id TEXT PRIMARY KEY,
  email_digest TEXT,
  password_hash TEXT,
  deleted_at TEXT NOT NULL,
  -- 0 until the images are gone and the database's files hold no trace of the rows.
  erased INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX deleted_accounts_by_email ON deleted_accounts (email_digest);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  token_hash TEXT NOT NULL UNIQUE,
  previous_token_hash TEXT UNIQUE,
  expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE reset_tokens (
  token_hash TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX reset_tokens_by_user ON reset_tokens (user_id);

-- Everything that syncs. A record is always written and sent whole, so it is kept as it is sent.
CREATE TABLE records (
  user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  collection TEXT NOT NULL,
  id TEXT NOT NULL,
  -- Counts up with each write of this user's.
  seq INTEGER NOT NULL,
  updated_at TEXT NOT NULL,
  -- The stamp of the last version that a device wrote. Null where only scanning has written.
  edited_at TEXT,
  body TEXT NOT NULL,
  PRIMARY KEY (user_id, collection, id)
) STRICT;
CREATE UNIQUE INDEX records_by_seq ON records (user_id, seq);
CREATE INDEX receipts_by_total ON records (user_id, body ->> 'total') WHERE collection = 'receipts';
CREATE INDEX deleted_receipts ON records (updated_at)
  WHERE collection = 'receipts' AND body ->> 'deleted';

-- Changes that were stored under another stamp than they were sent with, so that a replay is known.
CREATE TABLE restamped_changes (
  user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  fingerprint TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (user_id, fingerprint)
) STRICT, WITHOUT ROWID;

CREATE TABLE scan_usage (
  user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  date TEXT NOT NULL,
  reset_at TEXT NOT NULL,
  count INTEGER NOT NULL CHECK (count >= 0),
  PRIMARY KEY (user_id, date)
) STRICT;

-- What the server alone knows of an upload. Its id is the receipt's.
CREATE TABLE scans (
  user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id TEXT NOT NULL,
  image_key TEXT NOT NULL,
  image_hash TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('unread', 'reading', 'read')),
  extraction TEXT,
  -- The day whose count this scan is part of. Null once refunded.
  charged_on TEXT,
  -- 1 from being flagged as a duplicate until the user keeps or discards it.
  refundable INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, charged_on) REFERENCES scan_usage
) STRICT;
CREATE INDEX scans_by_hash ON scans (user_id, image_hash);
CREATE INDEX scans_by_day ON scans (user_id, charged_on);
CREATE INDEX scans_being_read ON scans (status) WHERE status = 'reading';
