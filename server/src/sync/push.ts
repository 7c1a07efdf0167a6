import type { PushResult } from '@capazo/core/api';
import { LIMITS, UNEDITED, userSchema, type Receipt } from '@capazo/core/entities';
import {
  admittedStamp,
  COLLECTIONS,
  decodeRecord,
  isEdited,
  isUnread,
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
import { invalidRequest, validated } from '../http/input';
import { settleDuplicate } from '../scans/allowance';
import type { StoredRecord } from './queries';
import { fromBody, toBody, userOf, writeRecord } from './records';

type Outcome = Pick<PushResult, 'status' | 'updatedAt' | 'error'>;

/** The stamp that a sent record must be later than, or null where it cannot win. */
type Contest = (stored: StoredRecord) => Instant | null;

const batchSchema = z.record(z.string(), z.unknown());
const listSchema = z.array(z.unknown(), 'Each collection must be a list of records').default([]);
const identifiedSchema = z.object({ id: z.string() });
const userChangeSchema = userSchema.omit({ email: true, createdAt: true, consentAt: true });

/** Leaves the image out, since a photo can arrive between a change and its replay. */
const fingerprintOf = (collection: Collection, sent: object) =>
  sha256(collection, JSON.stringify({ ...sent, imageKey: null, imageHash: null }));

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
  const fingerprint = fingerprintOf(collection, sent);
  const given = records.stampGiven.get(userId, fingerprint);
  const rival = stored && stampToBeat(stored);
  const admitted =
    given || rival === null ? null : admittedStamp(sent.updatedAt, rival, context.now());
  if (!admitted) {
    const isHeld =
      stored?.body === toBody(collection, { ...sent, updatedAt: given ?? sent.updatedAt });
    return { status: isHeld ? 'applied' : 'superseded', updatedAt: stored?.updatedAt };
  }

  const updatedAt = stored ? stampAfter(stored.updatedAt, admitted) : admitted;
  writeRecord(context, userId, collection, { ...sent, updatedAt }, 'device');
  if (updatedAt !== sent.updatedAt) records.noteRestamped.run(userId, fingerprint, updatedAt);
  return { status: 'applied', updatedAt };
}

/**
 * A person's edit competes only with other edits: it beats what scanning wrote, even when it was
 * made first. A copy that is still unread replaces nothing that has been read, typed or deleted.
 */
function receiptStampToBeat(sent: Receipt, stored: StoredRecord): Instant | null {
  const storedIsUnread = () => isUnread(fromBody('receipts', stored.body));
  if (isUnread(sent)) return storedIsUnread() ? stored.updatedAt : null;
  // No edit is older than the receipt that it changed. Such a stamp marks a stale copy.
  const isEdit = isEdited(sent) && sent.updatedAt >= sent.createdAt;
  return isEdit || storedIsUnread() ? (stored.editedAt ?? UNEDITED) : stored.updatedAt;
}

function offerReceipt(context: Context, userId: string, sent: Receipt): Outcome {
  const { imageKey = null, imageHash = null } =
    context.scans.find.get({ userId, id: sent.id }) ?? {};
  const receipt = { ...sent, userId, imageKey, imageHash };
  const outcome = offer(context, userId, 'receipts', receipt, (stored) =>
    receiptStampToBeat(receipt, stored),
  );
  if (outcome.status === 'applied') settleDuplicate(context, receipt);
  return outcome;
}

function offerPreferences(context: Context, userId: string, sent: unknown): Outcome {
  const change = userChangeSchema.parse(sent);
  if (change.id !== userId) throw new ApiError('not_found', 'id: this is not your account.');
  return offer(context, userId, 'users', { ...userOf(context, userId), ...change });
}

function apply(context: Context, userId: string, collection: Collection, sent: unknown): Outcome {
  try {
    switch (collection) {
      case 'users':
        return offerPreferences(context, userId, sent);
      case 'receipts':
        return offerReceipt(context, userId, decodeRecord(collection, sent));
      default:
        return offer(context, userId, collection, {
          ...decodeRecord(collection, sent),
          userId,
        });
    }
  } catch (error) {
    const refusal = error instanceof z.ZodError ? invalidRequest(error) : error;
    if (!(refusal instanceof ApiError)) throw error;
    return { status: 'invalid', error: { code: refusal.code, message: refusal.message } };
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
