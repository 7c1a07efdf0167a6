import type { Receipt } from '../entities';
import { monthOf, type Day, type Instant } from '../time';
import type { Hit } from './hits';

/** A receipt that is still being read, or needs something of the user. */
export const isAwaiting = ({ state }: Receipt): boolean =>
  state !== 'confirmed' && state !== 'rejected';

export interface HitGroup {
  /** The month's first day. Null for the receipts that await review. */
  month: Day | null;
  hits: Hit[];
}

/**
 * What awaits review, then each month, given hits that are newest first. A receipt with no date
 * stands in the month of its scan.
 */
export function groupByMonth(hits: readonly Hit[], localDay: (moment: Instant) => Day): HitGroup[] {
  const groups = new Map<string | null, Hit[]>([[null, []]]);
  for (const hit of hits) {
    const { purchasedAt, createdAt } = hit.receipt;
    const month = monthOf(purchasedAt ?? localDay(createdAt));
    const key = isAwaiting(hit.receipt) ? null : month;
    const group = groups.get(key);
    if (group) group.push(hit);
    else groups.set(key, [hit]);
  }
  return [...groups]
    .map(([month, members]) => ({ month: month && `${month}-01`, hits: members }))
    .filter((group) => group.hits.length > 0);
}

/** The receipts added last, whatever their dates, so that an old one is seen to have been saved. */
export function latestAdded(receipts: readonly Receipt[], count: number): Receipt[] {
  const latest: Receipt[] = [];
  for (const receipt of receipts) {
    const place = latest.findIndex((other) => other.createdAt < receipt.createdAt);
    if (place >= 0) latest.splice(place, 0, receipt);
    else latest.push(receipt);
    if (latest.length > count) latest.pop();
  }
  return latest;
}
