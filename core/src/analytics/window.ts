import type { Purchase } from '../receipts';
import { addDays, type Day } from '../time';
import type { Span } from './periods';

/** A wall-clock time sorts with its day, so the two compare as they are. */
function countSince(purchases: readonly Purchase[], day: Day): number {
  const firstOlder = purchases.findIndex((purchase) => purchase.purchasedAt < day);
  return firstOlder < 0 ? purchases.length : firstOlder;
}

/** The purchases of a span. Here and throughout, purchases come newest first. */
export const purchasesIn = (purchases: readonly Purchase[], span: Span): Purchase[] =>
  purchases.slice(countSince(purchases, addDays(span.to, 1)), countSince(purchases, span.from));

/** Nothing is converted, so only groceries in the user's currency make grocery figures. */
export const groceriesOf = (purchases: readonly Purchase[], currency: string): Purchase[] =>
  purchases.filter((purchase) => purchase.kind === 'grocery' && purchase.currency === currency);
