import { createHash } from 'node:crypto';

import { scanReplySchema, type Allowance } from '@capazo/core/api';
import { LIMITS, type Receipt, type User } from '@capazo/core/entities';
import { NOT_A_RECEIPT, type Extraction } from '@capazo/core/extraction';
import { applyExtraction, blankReceipt, isDuplicateOf } from '@capazo/core/receipts';
import { isEdited, isUnread, stampAfter } from '@capazo/core/sync';
import { instantOf, type Instant } from '@capazo/core/time';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Ledger } from './ledger';
import { Refusal } from './refusal';

/** Stands in for the reader. Throwing is a failed read. */
export type Read = (files: Uint8Array<ArrayBuffer>[]) => Extraction | Promise<Extraction>;

export interface Upload {
  id: string;
  imageHash: string;
  files: Uint8Array<ArrayBuffer>[];
}

/** One account's photos and its count of scans. */
export class Scans {
  readonly files = new Map<string, Upload['files']>();
  private readonly extractions = new Map<string, Extraction>();
  private readonly refundable = new Set<string>();
  private usage = { count: 0, resetAt: '' };

  constructor(
    private readonly ledger: Ledger,
    private readonly now: () => Instant,
  ) {}

  allowance(): Allowance {
    if (this.now() >= this.usage.resetAt) {
      this.usage = { count: 0, resetAt: instantOf(startOfDay(addDays(this.now(), 1))) };
    }
    return { scansLeft: LIMITS.scansPerDay - this.usage.count, resetAt: this.usage.resetAt };
  }

  async submit(user: User, upload: Upload, read: Read) {
    const known = this.ledger.read('receipts', upload.id);
    const blank = { ...blankReceipt(upload.id, user.currency, this.now()), userId: user.id };
    const receipt =
      known && this.extractions.has(upload.id)
        ? known
        : await this.admit(known ?? blank, upload, read);
    const extraction = this.extractions.get(upload.id) ?? { ...NOT_A_RECEIPT, isReceipt: true };
    return scanReplySchema.encode({ ...receipt, ...extraction, ...this.allowance() });
  }

  /** Discarding a flagged duplicate gives its scan back, once. Keeping it does not. */
  settleDuplicates(): void {
    for (const id of this.refundable) {
      const receipt = this.ledger.read('receipts', id);
      if (!receipt || !isEdited(receipt)) continue;
      this.refundable.delete(id);
      if (receipt.state !== 'confirmed') this.usage.count--;
    }
  }

  private async admit(known: Receipt, { id, imageHash, files }: Upload, read: Read) {
    const hash = createHash('sha256').update(Buffer.concat(files)).digest('hex');
    if (hash !== imageHash) throw new Refusal('hash_mismatch');
    const { scansLeft, resetAt } = this.allowance();
    if (isUnread(known) && scansLeft <= 0) throw new Refusal('daily_limit', resetAt);
    const receipt = { ...known, imageHash, imageKey: id };
    this.files.set(id, files);
    this.ledger.write('receipts', receipt);
    if (!isUnread(receipt)) return receipt;

    this.usage.count++;
    this.publish({ ...receipt, state: 'processing', rejectReason: null });
    try {
      return this.file(receipt, await read(files));
    } catch {
      this.usage.count--;
      this.publish({ ...receipt, state: 'failed', rejectReason: 'extraction_failed' });
      throw new Refusal('extraction_failed');
    }
  }

  private file(scan: Receipt, extraction: Extraction): Receipt {
    const { receipt, stores, products } = applyExtraction(scan, extraction, this.ledger);
    const { userId } = scan;
    for (const store of stores) this.ledger.write('stores', { ...store, userId });
    for (const product of products) this.ledger.write('products', { ...product, userId });
    const original = this.ledger.receipts().find((earlier) => isDuplicateOf(receipt, earlier));
    if (original) this.refundable.add(scan.id);
    this.extractions.set(scan.id, extraction);
    return this.publish({ ...receipt, duplicateOfId: original?.id ?? null });
  }

  /** Scanning never overwrites what a person did meanwhile. */
  private publish(next: Receipt): Receipt {
    const stored = this.ledger.read('receipts', next.id) ?? next;
    if (isEdited(stored)) return stored;
    const receipt = { ...next, updatedAt: stampAfter(stored.updatedAt, stored.updatedAt) };
    this.ledger.write('receipts', receipt);
    return receipt;
  }
}
