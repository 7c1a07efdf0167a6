import type { Notification } from '../entities';
import type { Minor } from '../money';
import { addDays, type Day } from '../time';
import { notificationId, type NotificationOf } from './kinds';

/** A regular product, its cheapest store, and what buying it there would save in a month. */
export type Tip = NotificationOf<'saving'>['payload'];

const LEAST_SAVING: Minor = 50;

/**
 * The tip for a day that has had none: never yesterday's, and otherwise the one longest untold,
 * with the larger saving first among those never told.
 */
export function chooseTip(
  day: Day,
  tips: readonly Tip[],
  sent: readonly Notification[],
): Tip | undefined {
  const told = sent.filter((notification) => notification.type === 'saving');
  const toldOn = (when: Day) => told.find(({ id }) => id === notificationId('saving', when));
  if (toldOn(day)) return undefined;

  const lastTold = new Map<string, number>();
  const lastToldAt = ({ productId }: Tip) => lastTold.get(productId) ?? 0;
  for (const { payload, sentAt } of told) {
    lastTold.set(payload.productId, Math.max(lastToldAt(payload), Date.parse(sentAt)));
  }
  const yesterdays = toldOn(addDays(day, -1))?.payload.productId;
  return tips
    .filter(({ productId, saving }) => saving >= LEAST_SAVING && productId !== yesterdays)
    .sort((a, b) => lastToldAt(a) - lastToldAt(b) || b.saving - a.saving)[0];
}
