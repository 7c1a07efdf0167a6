import type { PushResult } from '@capazo/core/api';
import { LIMITS, UNEDITED, userSchema, type Receipt } from '@capazo/core/entities';
import {
  admittedStamp,
  COLLECTIONS,
  stampAfter,
  type Collection,
  type RecordOf,
} from '@capazo/core/sync';
import type { Instant } from '@capazo/core/time';
import { z } from 'zod';

import { refuseIfDeleted } from '../auth/sessions';
import type { Context } from '../context';
import { atomically } from '../database/open';
import { sha256 } from '../digest';
import { ApiError } from '../errors';
import { validated } from '../http/input';
import { settleDuplicate } from '../scans/allowance';
import type { StoredRecord } from './queries';
import { fromBody, SCHEMAS, toBody, userOf, writeRecord } from './records';

type Outcome = Pick<PushResult, 'status' | 'updatedAt' | 'error'>;

/** The stamp that a sent record must be later than, or null where it cannot win. */
type Contest = (stored: StoredRecord) => Instant | null;

const batchSchema = z.record(z.string(), z.unknown());
const listSchema = z.array(z.unknown(), 'Each collection must be a list of records').default([]);
const identifiedSchema = z.object({ id: z.string() });
const userChangeSchema = userSchema.omit({ email: true, createdAt: true, consentAt: true });

/** Last write wins. A change that was taken before gets the same answer and does nothing. */
function offer<C extends Collection>(
  context: Context,
  userId: string,
  collection: C,
  sent: RecordOf<C>,
  stampToBeat: Contest = (stored) => stored.updatedAt,
): Outcome {
  const { records } = context;
  const stored = records.find.get({ userId, collection, id: sent.id });
  // A photo can arrive between a change and its replay.
  const fingerprint = () =>
    sha256(collection, JSON.stringify({ ...sent, imageKey: null, imageHash: null }));

  let updatedAt = admittedStamp(sent.updatedAt, undefined, context.now()) ?? sent.updatedAt;
  if (stored) {
    const rival = stampToBeat(stored);
    const given = records.stampGiven.get(userId, fingerprint());
    if (given || rival === null || sent.updatedAt <= rival) {
      const replay = toBody(collection, { ...sent, updatedAt: given ?? sent.updatedAt });
      const status = replay === stored.body ? 'applied' : 'superseded';
      return { status, updatedAt: stored.updatedAt };
    }
    updatedAt = stampAfter(stored.updatedAt, updatedAt);
  }

  writeRecord(context, userId, collection, { ...sent, updatedAt }, 'device');
  if (updatedAt !== sent.updatedAt) records.noteRestamped.run(userId, fingerprint(), updatedAt);
  return { status: 'applied', updatedAt };
}

const isPlaceholder = (receipt: Receipt) =>
  !receipt.deleted && (receipt.state === 'queued' || receipt.state === 'processing');

/**
 * A person's edit competes only with other edits: it beats what scanning wrote, even when it was
 * made first. A copy that still waits to be read replaces nothing that has been.
 */
const contestOf =
  (sent: Receipt): Contest =>
  (stored) => {
    if (isPlaceholder(sent) && !isPlaceholder(fromBody('receipts', stored.body))) return null;
    const isEdit = (sent.deleted || sent.state === 'confirmed') && sent.updatedAt >= sent.createdAt;
    return isEdit ? (stored.editedAt ?? UNEDITED) : stored.updatedAt;
  };

function offerReceipt(context: Context, userId: string, sent: Receipt): Outcome {
  const { imageKey = null, imageHash = null } =
    context.scans.find.get({ userId, id: sent.id }) ?? {};
  const receipt = { ...sent, userId, imageKey, imageHash };
  const outcome = offer(context, userId, 'receipts', receipt, contestOf(receipt));
  if (outcome.status === 'applied') settleDuplicate(context, receipt);
  return outcome;
}

function offerPreferences(context: Context, userId: string, sent: unknown): Outcome {
  const change = validated(userChangeSchema, sent);
  if (change.id !== userId) throw new ApiError('not_found', 'id: this is not your account.');
  return offer(context, userId, 'users', { ...userOf(context, userId), ...change });
}

function apply(context: Context, userId: string, collection: Collection, sent: unknown): Outcome {
  try {
    switch (collection) {
      case 'users':
        return offerPreferences(context, userId, sent);
      case 'receipts':
        return offerReceipt(context, userId, validated(SCHEMAS.receipts, sent));
      default:
        return offer(context, userId, collection, {
          ...validated(SCHEMAS[collection], sent),
          userId,
        });
    }
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { status: 'invalid', error: { code: error.code, message: error.message } };
  }
}

/** Applies a batch in one transaction. An invalid record fails alone. */
export function pushBatch(context: Context, userId: string, body: unknown): PushResult[] {
  const batch = validated(batchSchema, body);
  const changes = COLLECTIONS.flatMap((collection) =>
    validated(listSchema, batch[collection]).map((sent) => ({ collection, sent })),
  );
  if (changes.length > LIMITS.syncRecords) {
    throw new ApiError(
      'batch_too_large',
      `A batch can hold at most ${LIMITS.syncRecords} records.`,
    );
  }
  return atomically(context.db, () => {
    refuseIfDeleted(context, userId);
    return changes.map(({ collection, sent }) => ({
      collection,
      id: identifiedSchema.safeParse(sent).data?.id ?? null,
      ...apply(context, userId, collection, sent),
    }));
  });
}
