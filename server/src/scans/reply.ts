import type { ScanReply } from '@capazo/core/api';
import type { Receipt } from '@capazo/core/entities';
import { extractionSchema, NOT_A_RECEIPT, type Extraction } from '@capazo/core/extraction';

import type { Context } from '../context';
import { accountDeleted } from '../errors';
import { readRecord } from '../sync/records';
import { allowanceOf } from './allowance';
import type { ScanKey } from './queries';

/** A receipt whose photo was never read answers with what the user typed. */
function contentsOf(context: Context, receipt: Receipt): Extraction {
  const { userId, storeId, purchasedAt, currency, total, kind } = receipt;
  if (receipt.state === 'rejected') return NOT_A_RECEIPT;
  const store = storeId ? readRecord(context, userId, 'stores', storeId) : undefined;
  return {
    isReceipt: true,
    storeName: store?.name ?? null,
    chainKey: store?.chainKey ?? null,
    purchasedAt,
    currency,
    total,
    kind,
    lines: receipt.lines.map((line) => ({ ...line, categoryKey: line.categoryId })),
  };
}

/** The answer to an upload, the first time and every time after. */
export function scanReply(context: Context, scan: ScanKey, timeZone: string): ScanReply {
  const receipt = readRecord(context, scan.userId, 'receipts', scan.id);
  if (!receipt) throw accountDeleted();
  const { id, state, duplicateOfId, rejectReason } = receipt;
  const stored = context.scans.extraction.get(scan);
  return {
    id,
    state,
    duplicateOfId,
    rejectReason,
    ...allowanceOf(context, scan.userId, timeZone),
    ...(stored ? extractionSchema.parse(JSON.parse(stored)) : contentsOf(context, receipt)),
  };
}
