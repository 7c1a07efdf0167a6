import type { Receipt } from '../entities';
import { dayOf, hasTime } from '../time';

const SAME_SALE_MS = 2 * 60_000;

const lineAmounts = (receipt: Receipt) =>
  receipt.lines
    .map((line) => line.lineTotal)
    .sort((a, b) => a - b)
    .join();

/** Whether `scan` shows the same sale as `earlier`. */
export function isDuplicateOf(scan: Receipt, earlier: Receipt): boolean {
  if (earlier.id === scan.id || earlier.deleted) return false;
  if (earlier.state !== 'review' && earlier.state !== 'confirmed') return false;
  if (scan.imageHash !== null && scan.imageHash === earlier.imageHash) return true;
  if (scan.total === null || scan.total !== earlier.total || scan.storeId !== earlier.storeId) {
    return false;
  }

  const [a, b] = [scan.purchasedAt, earlier.purchasedAt];
  if (a && b && hasTime(a) && hasTime(b)) {
    return Math.abs(Date.parse(`${a}Z`) - Date.parse(`${b}Z`)) <= SAME_SALE_MS;
  }
  if (a && b && dayOf(a) !== dayOf(b)) return false;
  return lineAmounts(scan) === lineAmounts(earlier);
}
