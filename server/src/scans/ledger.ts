/** The steps of a scan as the database sees them. Each is one transaction. */
import type { ErrorCode } from '@capazo/core/api';
import type { Receipt } from '@capazo/core/entities';
import { extractionSchema, type Extraction } from '@capazo/core/extraction';
import { fromMinor } from '@capazo/core/money';
import { applyExtraction, blankReceipt, isDuplicateOf } from '@capazo/core/receipts';
import { isUnread, stampAfter } from '@capazo/core/sync';
import type { Instant } from '@capazo/core/time';

import type { Context } from '../context';
import { atomically } from '../database/open';
import { catalogueOf, fromBody, readRecord, userOf, writeRecord } from '../sync/records';
import { chargeScan, refundScan } from './allowance';
import type { ScanKey, Upload } from './queries';

/** Undefined once the user has typed the receipt in or deleted it. Scanning then leaves it alone. */
function waitingReceipt(context: Context, { userId, id }: ScanKey): Receipt | undefined {
  const receipt = readRecord(context, userId, 'receipts', id);
  return receipt && isUnread(receipt) ? receipt : undefined;
}

/** Stamped only just after the version that it changes, so that it outdates nobody's edit. */
function publish(context: Context, receipt: Receipt): void {
  const updatedAt = stampAfter(receipt.updatedAt, receipt.updatedAt);
  writeRecord(context, receipt.userId, 'receipts', { ...receipt, updatedAt }, 'server');
}

/** The earliest receipt of the same sale, preferring one that the user has confirmed. */
function originalOf({ records }: Context, scan: Receipt): Receipt | undefined {
  const { userId, imageHash } = scan;
  const unconfirmed = (receipt: Receipt) => Number(receipt.state !== 'confirmed');
  return records.lookalikes
    .all({ userId, imageHash, total: scan.total === null ? null : fromMinor(scan.total) })
    .map((body) => fromBody('receipts', body))
    .filter((earlier) => isDuplicateOf(scan, earlier))
    .sort((a, b) => unconfirmed(a) - unconfirmed(b) || a.createdAt.localeCompare(b.createdAt))[0];
}

function fileReceipt(context: Context, waiting: Receipt, extraction: Extraction): Receipt {
  const { userId } = waiting;
  const filed = applyExtraction(waiting, extraction, catalogueOf(context, userId));
  for (const collection of ['stores', 'products'] as const) {
    for (const record of filed[collection]) {
      writeRecord(context, userId, collection, { ...record, userId }, 'server');
    }
  }
  const original = extraction.isReceipt ? originalOf(context, filed.receipt) : undefined;
  const receipt = { ...filed.receipt, duplicateOfId: original?.id ?? null };
  publish(context, receipt);
  return receipt;
}

/** Whether an upload with this id would have nothing to add. */
export function isSettled(context: Context, scan: ScanKey): boolean {
  if (!context.scans.find.get(scan)) return false;
  const receipt = readRecord(context, scan.userId, 'receipts', scan.id);
  return receipt !== undefined && !isUnread(receipt);
}

/**
 * Gives a receipt its stored photo, and says whether to read it. That costs a scan. A receipt that
 * the user has already typed in or deleted only gains the photo, which is free.
 */
export const admitScan = (context: Context, upload: Upload, timeZone: string): boolean =>
  atomically(context.db, () => {
    const { userId, id } = upload;
    const known = readRecord(context, userId, 'receipts', id);
    const blank = blankReceipt(id, userOf(context, userId).currency, context.now());
    const receipt = { ...(known ?? blank), ...upload };
    if (!isUnread(receipt)) {
      context.scans.save.run({ ...upload, status: 'unread', chargedOn: null });
      writeRecord(context, userId, 'receipts', receipt, 'server');
      return false;
    }
    const chargedOn = chargeScan(context, userId, timeZone);
    context.scans.save.run({ ...upload, status: 'reading', chargedOn });
    publish(context, { ...receipt, state: 'processing', rejectReason: null });
    return true;
  });

export const completeScan = (context: Context, scan: ScanKey, extraction: Extraction): void =>
  atomically(context.db, () => {
    const waiting = waitingReceipt(context, scan);
    const receipt = waiting && fileReceipt(context, waiting, extraction);
    // The user's own categories win in the upload's answer too.
    const lines = extraction.lines.map((line, index) => ({
      ...line,
      categoryKey: receipt?.lines[index]?.categoryId ?? line.categoryKey,
    }));
    context.scans.markRead.run({
      ...scan,
      extraction: JSON.stringify(extractionSchema.encode({ ...extraction, lines })),
      refundable: Number(Boolean(receipt?.duplicateOfId)),
    });
  });

export const failScan = (context: Context, scan: ScanKey, reason: ErrorCode): void =>
  atomically(context.db, () => {
    refundScan(context, scan);
    context.scans.markUnread.run(scan);
    const waiting = waitingReceipt(context, scan);
    if (waiting) publish(context, { ...waiting, state: 'failed', rejectReason: reason });
  });

/** Takes the photos from receipts deleted before `cutoff`, and gives them for removal. */
export const releaseDeletedPhotos = (context: Context, cutoff: Instant): Upload[] =>
  atomically(context.db, () => {
    const uploads = context.scans.ofDeletedReceipts.all(cutoff);
    for (const { userId, id } of uploads) {
      context.scans.remove.run({ userId, id });
      const receipt = readRecord(context, userId, 'receipts', id);
      if (receipt) publish(context, { ...receipt, imageKey: null, imageHash: null });
    }
    return uploads;
  });

/** Refunds the reads that a crash cut short. Their devices had no answer, so they post again. */
export function refundInterruptedScans(context: Context): void {
  for (const scan of context.scans.beingRead.all()) failScan(context, scan, 'extraction_failed');
}
