import { UNEDITED, type Notification, type Preferences } from '../entities';
import type { Instant } from '../time';

export type NotificationType = Notification['type'];

export type NotificationOf<Type extends NotificationType> = Extract<Notification, { type: Type }>;

/** The preference that switches each type on, under the master `notifyEnabled`. */
export const PREFERENCE_OF = {
  saving: 'notifySavings',
  streak: 'notifyStreak',
  scanReady: 'notifyScanReady',
} as const satisfies Record<NotificationType, keyof Preferences>;

export type NotifyPreferences = Pick<
  Preferences,
  'notifyEnabled' | (typeof PREFERENCE_OF)[NotificationType]
>;

export const isWanted = (type: NotificationType, preferences: NotifyPreferences): boolean =>
  preferences.notifyEnabled && preferences[PREFERENCE_OF[type]];

/** The occasion is a day or a receipt. Devices that meet the same one make the same record. */
export const notificationId = (type: NotificationType, occasion: string): string =>
  `${type}:${occasion}`;

/** Stamped as unedited, so a second device's copy never makes a read notification unread. */
export const newNotification = <Type extends NotificationType>(
  type: Type,
  occasion: string,
  sentAt: Instant,
  payload: NotificationOf<Type>['payload'],
) => ({
  id: notificationId(type, occasion),
  userId: '',
  type,
  payload,
  sentAt,
  readAt: null,
  updatedAt: UNEDITED,
});
