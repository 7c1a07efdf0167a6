import { UNEDITED } from '@capazo/core/entities';
import {
  COLLECTIONS,
  decodeRecord,
  encodeRecord,
  stampAfter,
  type Collection,
  type RecordOf,
  type Records,
} from '@capazo/core/sync';
import type { Instant } from '@capazo/core/time';

import { AppError, coded } from '@/services/errors';

import { serverNow } from '../sync/clock';
import { syncWanted } from '../sync/events';
import { Transaction } from '../transaction';
import type { AppThunk } from '../types';

/** Who is making a change, and when. */
interface Author {
  userId: string;
  now: Instant;
}

/** Makes one change as the signed-in user, and resolves once it is on disk. */
export const commit =
  (write: (change: Transaction, author: Author) => void): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence }) => {
    if (getState().status.historyLoading) await persistence.loaded;
    const { account } = getState().session;
    if (!account) throw new AppError('unauthorized');
    const change = new Transaction(getState());
    write(change, { userId: account.userId, now: dispatch(serverNow()) });
    dispatch(change.action());
    try {
      await persistence.saved();
    } finally {
      // With a full disk the server is the only safe place for it.
      dispatch(syncWanted());
    }
    // Saving may have shown that another tab has signed out, which cleared this change too.
    if (getState().session.ownerId !== account.userId) throw new AppError('unauthorized');
  };

/** The record as the server would store it. What it would refuse never enters the store. */
function validated<C extends Collection>(kind: C, record: RecordOf<C>): RecordOf<C> {
  try {
    return decodeRecord(kind, encodeRecord(kind, record));
  } catch (error) {
    throw coded('invalid_request', error);
  }
}

export function writeRecords(change: Transaction, records: Partial<Records>, author: Author): void {
  for (const kind of COLLECTIONS) {
    for (const record of records[kind] ?? []) {
      const before = change.get(kind, record.id);
      const isEdit = record.updatedAt !== UNEDITED;
      if (before && !isEdit) continue;
      const updatedAt = isEdit ? stampAfter(before?.updatedAt ?? UNEDITED, author.now) : UNEDITED;
      change.save(kind, validated(kind, { ...record, userId: author.userId, updatedAt }));
    }
  }
}

/**
 * Stamps records, stores them and queues them for the server. One stamped `UNEDITED` is only
 * created: it never replaces a version that exists, here or on the server.
 */
export const saveRecords = (records: Partial<Records>) =>
  commit((change, author) => writeRecords(change, records, author));
