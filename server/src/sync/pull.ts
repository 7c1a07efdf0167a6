import { LIMITS } from '@capazo/core/entities';
import { COLLECTIONS, type Collection } from '@capazo/core/sync';

import type { Tables } from '../context';
import { ApiError } from '../errors';

/** Well under a batch's limit, so that a phone parses a page without a noticeable pause. */
const PAGE_CHARACTERS = 2 * 2 ** 20;

const CURSOR = /^(?:(?<epoch>\w+)\.)?(?<seq>\d+)$/;

/** Where a pull starts. A cursor that this database did not give out starts it afresh. */
function startOf({ records }: Tables, userId: string, cursor: string) {
  if (cursor === '' || cursor === '0') return { seq: 0, restarted: false };
  const given = CURSOR.exec(cursor)?.groups;
  if (!given) {
    throw new ApiError('invalid_request', 'since: expected the cursor of an earlier reply.');
  }
  const seq = Number(given.seq);
  const known = given.epoch === records.epoch.get() && seq <= (records.lastSeq.get(userId) ?? 0);
  return known ? { seq, restarted: false } : { seq: 0, restarted: true };
}

function changesAfter({ records }: Tables, userId: string, seq: number) {
  const changes = [];
  let size = 0;
  for (const change of records.after.iterate(userId, seq)) {
    size += change.body.length;
    if (changes.length > 0 && size > PAGE_CHARACTERS) break;
    changes.push(change);
    if (changes.length === LIMITS.syncRecords) break;
  }
  return changes;
}

/** The next page of a user's changes as JSON text. Stored records go into it without parsing. */
export function pullPage(tables: Tables, userId: string, cursor: string, extras: object): string {
  const { records } = tables;
  const start = startOf(tables, userId, cursor);
  const changes = changesAfter(tables, userId, start.seq);
  const end = changes.at(-1)?.seq ?? start.seq;
  const remaining = records.countAfter.get(userId, end) ?? 0;

  const listOf = (collection: Collection) => {
    const bodies = changes.filter((it) => it.collection === collection).map((it) => it.body);
    return `"${collection}":[${bodies.join()}]`;
  };
  const position = JSON.stringify({
    cursor: `${records.epoch.get()}.${end}`,
    more: remaining > 0,
    remaining,
    restarted: start.restarted,
    ...extras,
  });
  return `{${COLLECTIONS.map(listOf).join()},${position.slice(1)}`;
}
