import { sumOf, type Minor } from '@capazo/core/money';

import type { Item } from '../parse/items';
import { is, isVoucher } from '../parse/roles';
import { isTotal, isWordedAlike, LONGEST_TALLY } from './running';

/** Tenders that may between them have paid the whole bill. */
export interface Payment {
  tenders: Item[];
  /** What they come to, less the change. */
  value: Minor;
}

const MOST_TENDERS = 5;

/** Tenders go by many names. An unsigned row between the total and the rest of the payment is one. */
function standsAsTender(item: Item, previous?: Item, next?: Item): boolean {
  if (item.amount.negative || !previous || !next || !isTotal(previous)) return false;
  if (item.role) return isVoucher(item.title) && is(next, 'tender');
  return is(next, 'tender') || isWordedAlike(previous, next);
}

/**
 * Each tender, alone and with those that follow it. A second tender may pay the rest or only
 * repeat the first, as a card slip does.
 */
export function paymentsIn(items: readonly Item[]): Payment[] {
  const rows = items
    .filter(
      (item, at) =>
        is(item, 'tender', 'change') || standsAsTender(item, items[at - 1], items[at + 1]),
    )
    .slice(-LONGEST_TALLY);
  return rows.flatMap(({ amount: { negative } }, from) => {
    const payments: Payment[] = [];
    for (let to = from + 1; to <= Math.min(from + MOST_TENDERS, rows.length); to++) {
      const [tenders, next] = [rows.slice(from, to), rows[to]];
      // Beside unsigned tenders, a negative coupon is a saving.
      if (tenders.some((row) => is(row, 'change') || row.amount.negative !== negative)) break;
      const change = next && is(next, 'change') ? next.amount.value : 0;
      payments.push({ tenders, value: sumOf(tenders, ({ amount }) => amount.value) - change });
    }
    return payments;
  });
}
