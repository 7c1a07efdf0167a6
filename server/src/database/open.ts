import { chmodSync, readdirSync, readFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { SetupError } from '../errors';
import { PRIVATE_FILE } from '../storage/files';

export type Database = Sqlite.Database;

const MIGRATIONS = new URL('./migrations/', import.meta.url);

/** Runs `work` as one transaction that takes the write lock first, since commands share the file. */
export const atomically = <T>(db: Database, work: () => T): T => db.transaction(work).immediate();

function migrate(db: Database): void {
  const migrations = readdirSync(MIGRATIONS)
    .filter((name) => name.endsWith('.sql'))
    .sort();
  const applied = Number(db.pragma('user_version', { simple: true }));
  if (applied > migrations.length) {
    throw new SetupError(
      `The database ${db.name} is from a newer release of Capazo. Upgrade Capazo to open it.`,
    );
  }
  if (applied === migrations.length) return;
  atomically(db, () => {
    for (const name of migrations.slice(applied)) {
      db.exec(readFileSync(new URL(name, MIGRATIONS), 'utf8'));
    }
    db.pragma(`user_version = ${migrations.length}`);
  });
}

/** Opens or creates a database and brings it up to date. */
export function openDatabase(file: string): Database {
  const db = new Sqlite(file);
  try {
    // SQLite gives its journal files the permissions of the database.
    chmodSync(file, PRIVATE_FILE);
    migrate(db);
    db.pragma('journal_mode = WAL');
    // A device drops its copy of a change once it is acknowledged, so it must outlive a power cut.
    db.pragma('synchronous = FULL');
    db.pragma('foreign_keys = ON');
    db.pragma('secure_delete = ON');
    return db;
  } catch (error) {
    db.close();
    throw error;
  }
}

/** Does one piece of work on a database, and closes it. */
export function closing<T>(db: Database, work: (db: Database) => T): T {
  try {
    return work(db);
  } finally {
    db.close();
  }
}
