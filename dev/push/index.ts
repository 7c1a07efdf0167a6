import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushGateway } from '@/services/push/gateway';

import { getToken } from './token';

/** iOS cuts a date to whole seconds, and refuses one that is then not in the future. */
const SHORTEST_WAIT_MS = 2000;

// Without a handler, a notification that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** On Android, `granted` can stay true with notifications switched off in the system's settings. */
const isAllowed = ({ status }: Notifications.NotificationPermissionsStatus) =>
  status === Notifications.PermissionStatus.GRANTED;

/** Schedules on the phone itself, so notifications arrive with no vendor and no connection. */
export const pushGateway: PushGateway = {
  async getPermission() {
    const permission = await Notifications.getPermissionsAsync();
    if (isAllowed(permission)) return 'granted';
    // Android 13 gives the status `denied` before it has ever asked.
    return permission.canAskAgain && !permission.granted ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    const ios = { allowAlert: true, allowSound: true };
    return isAllowed(await Notifications.requestPermissionsAsync({ ios })) ? 'granted' : 'denied';
  },

  getToken,

  onReceive(listener) {
    const report = ({ request }: Notifications.Notification, opened: boolean) => {
      const data = request.content.data?.capazo;
      if (typeof data === 'string') listener({ data, opened });
    };
    const reportTap = ({ notification }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      report(notification, true);
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener((arrived) => report(arrived, false)),
      Notifications.addNotificationResponseReceivedListener(reportTap),
    ];
    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) reportTap(launchingTap);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async scheduleLocal(channelId, time, { id, title, body, topic, data }) {
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(channelId, { name: topic, importance });
    }
    // Android shows an immediate notification without touching the alarm under the same id.
    await Notifications.cancelScheduledNotificationAsync(id);
    const date = Date.parse(time);
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { capazo: data } },
      trigger: date > Date.now() + SHORTEST_WAIT_MS ? { type, date, channelId } : { channelId },
    });
  },

  cancelLocal: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
