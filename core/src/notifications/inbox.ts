import { confirmationDay } from '../achievements';
import type { Notification, Receipt } from '../entities';
import { notificationId } from './kinds';

/**
 * The in-app list, newest first. A device that was closed cannot know of a receipt saved on
 * another, so a reminder that had no cause is left out once that receipt is known.
 */
export function inboxOf(
  notificationsById: Readonly<Record<string, Notification>>,
  purchases: readonly Pick<Receipt, 'confirmedOn' | 'createdAt' | 'updatedAt'>[],
): Notification[] {
  const listed = new Set(Object.values(notificationsById));
  for (const purchase of purchases) {
    const reminder = notificationsById[notificationId('streak', confirmationDay(purchase))];
    if (reminder && purchase.updatedAt < reminder.sentAt) listed.delete(reminder);
  }
  return [...listed].sort((a, b) => Number(a.sentAt < b.sentAt) - Number(a.sentAt > b.sentAt));
}
