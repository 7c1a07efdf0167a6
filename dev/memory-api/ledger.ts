import type { PushResult } from '@capazo/core/api';
import { LIMITS, type Catalogue } from '@capazo/core/entities';
import {
  admittedStamp,
  COLLECTIONS,
  encodeRecord,
  isEdited,
  RECORD_SCHEMAS,
  stampAfter,
  type Collection,
  type RecordOf,
} from '@capazo/core/sync';
import type { Instant } from '@capazo/core/time';
import { z } from 'zod';

type Shelves = { [C in Collection]: Map<string, { seq: number; record: RecordOf<C> }> };

/** One account's records, each with its place in the order of changes. */
export class Ledger implements Catalogue {
  private lastSeq = 0;
  private readonly taken = new Set<string>();
  private readonly shelves: Shelves = {
    users: new Map(),
    stores: new Map(),
    products: new Map(),
    corrections: new Map(),
    receipts: new Map(),
    userBadges: new Map(),
    notifications: new Map(),
  };

  store = (id: string) => this.read('stores', id);
  product = (id: string) => this.read('products', id);
  correction = (id: string) => this.read('corrections', id);
  receipts = () => Array.from(this.shelves.receipts.values(), ({ record }) => record);

  read<C extends Collection>(collection: C, id: string): RecordOf<C> | undefined {
    return this.shelves[collection].get(id)?.record;
  }

  write<C extends Collection>(collection: C, record: RecordOf<C>): void {
    this.shelves[collection].set(record.id, { seq: ++this.lastSeq, record });
  }

  /** Last write wins, a person's edit beats a scan, and a replay does nothing. */
  offer(collection: Collection, wire: unknown, userId: string, now: Instant): PushResult {
    const sent = RECORD_SCHEMAS[collection].safeParse(wire).data;
    if (!sent) {
      const id = z.object({ id: z.string() }).safeParse(wire).data?.id ?? null;
      return { collection, id, status: 'invalid', error: { code: 'invalid_request', message: '' } };
    }
    const { id } = sent;
    const stored = this.read(collection, id);
    const scanned = 'lines' in sent ? this.read('receipts', id) : undefined;
    const beatsScan = scanned && !isEdited(scanned) && 'lines' in sent && isEdited(sent);
    const claim = beatsScan ? stampAfter(scanned.updatedAt, sent.updatedAt) : sent.updatedAt;
    const updatedAt = admittedStamp(claim, stored?.updatedAt, now);
    const fingerprint = JSON.stringify([collection, sent]);
    if (updatedAt === null || this.taken.has(fingerprint)) {
      return { collection, id, status: 'superseded', updatedAt: stored?.updatedAt };
    }
    this.taken.add(fingerprint);
    const { imageKey = null, imageHash = null } = scanned ?? {};
    this.write(collection, { ...sent, userId, updatedAt, imageKey, imageHash });
    return { collection, id, status: 'applied', updatedAt };
  }

  pageAfter(cursor: number) {
    const restarted = cursor > this.lastSeq;
    const since = restarted ? 0 : cursor;
    const changes = COLLECTIONS.flatMap((collection) =>
      [...this.shelves[collection].values()].map((change) => ({ ...change, collection })),
    )
      .filter(({ seq }) => seq > since)
      .sort((a, b) => a.seq - b.seq);
    const page = changes.splice(0, LIMITS.syncRecords);
    const listOf = (name: Collection) =>
      page.filter((it) => it.collection === name).map((it) => encodeRecord(name, it.record));
    return {
      ...Object.fromEntries(COLLECTIONS.map((name) => [name, listOf(name)])),
      cursor: String(page.at(-1)?.seq ?? since),
      more: changes.length > 0,
      remaining: changes.length,
      restarted,
    };
  }
}
