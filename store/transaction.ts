import { encodeRecord, type Collection, type RecordOf } from '@capazo/core/sync';

import {
  tablesPatched,
  type OutboxItem,
  type Patch,
  type Rows,
  type Table,
  type TableName,
  type Tables,
} from './slices/tables';

type ItemName = Pick<OutboxItem, 'kind' | 'id'>;

export const outboxKey = ({ kind, id }: ItemName): string => `${kind}/${id}`;

export const scanOf = (receiptId: string): ItemName => ({ kind: 'scan', id: receiptId });

/** Gathers changes to several tables into one action. Reads see what it has written. */
export class Transaction {
  private readonly tables: Tables;
  private readonly patch: Patch = {};
  private lastOrder: number | undefined;

  constructor(tables: Tables) {
    this.tables = tables;
  }

  get<T extends TableName>(name: T, id: string): Rows[T] | undefined {
    const written: Record<string, Rows[T] | null> | undefined = this.patch[name];
    const table: Table<Rows[T]> = this.tables[name];
    const row = written?.[id];
    return row === undefined ? table[id] : (row ?? undefined);
  }

  set<T extends TableName>(name: T, id: string, row: Rows[T] | null): void {
    if (row === (this.get(name, id) ?? null)) return;
    Object.assign((this.patch[name] ??= {}), { [id]: row });
  }

  item(name: ItemName): OutboxItem | undefined {
    return this.get('outbox', outboxKey(name));
  }

  /** Changes an item, if it is still in the outbox. */
  amend(name: ItemName, change: Partial<OutboxItem>): void {
    const item = this.item(name);
    if (item) this.set('outbox', outboxKey(name), { ...item, ...change });
  }

  /** Puts an item at the end of the outbox, in place of any earlier one for the same thing. */
  enqueue({ kind, id }: ItemName, details: Partial<OutboxItem> = {}): void {
    this.lastOrder ??= Object.values(this.tables.outbox).reduce(
      (last, item) => Math.max(last, item.order),
      0,
    );
    const order = ++this.lastOrder;
    const item = { kind, id, order, refusal: null, waited: false, fallback: null, ...details };
    this.set('outbox', outboxKey(item), item);
  }

  dequeue(name: ItemName): void {
    this.set('outbox', outboxKey(name), null);
  }

  /** Writes a record that was changed on this device, and queues it for the server. */
  save(kind: Collection, record: RecordOf<Collection>): void {
    const name = { kind, id: record.id };
    const [queued, before] = [this.item(name), this.get(kind, record.id)];
    this.enqueue(name, {
      fallback: queued ? queued.fallback : before ? encodeRecord(kind, before) : null,
      // A receipt moves behind the stores and products it now names; those keep their place.
      ...(queued && kind !== 'receipts' && { order: queued.order }),
    });
    this.set(kind, record.id, record);
  }

  /** Lets go of what the device keeps beside a receipt that is gone. */
  releaseReceipt(id: string): void {
    this.dequeue(scanOf(id));
    this.set('photos', id, null);
    this.set('drafts', id, null);
  }

  action() {
    return tablesPatched(this.patch);
  }
}
