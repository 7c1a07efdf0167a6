import { DeviceEventEmitter, Platform } from 'react-native';

// jest-expo poses as Expo Go, which expo-notifications warns about. Capazo is a build of its own.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

const ALLOWED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

/** As the library's Swift and Kotlin answer, the latter from Android 13 on. */
export const PERMISSIONS = Platform.select({
  ios: {
    allowed: ALLOWED,
    neverAsked: { status: 'undetermined', granted: false, canAskAgain: true },
    refused: DENIED,
    switchedOff: DENIED,
  },
  android: {
    allowed: ALLOWED,
    neverAsked: { ...DENIED, canAskAgain: true },
    refused: { ...DENIED, canAskAgain: true },
    switchedOff: { ...ALLOWED, status: 'denied' },
  },
});

/** The phone's side of expo-notifications. The library's own JavaScript runs on top of it. */
export const centre = {
  tap(request) {
    centre.lastResponse = { notification: { request } };
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', centre.lastResponse);
  },
};

beforeEach(() => {
  Object.assign(centre, {
    permission: PERMISSIONS.neverAsked,
    answer: PERMISSIONS.allowed,
    questions: 0,
    channels: {},
    scheduled: new Map(),
    shown: [],
    lastResponse: null,
  });
});

Object.assign(globalThis.expo.modules, {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => centre.permission,
    async requestPermissionsAsync() {
      centre.questions++;
      return (centre.permission = centre.answer);
    },
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, { name }) => void (centre.channels[id] = name),
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      const request = { identifier, content, trigger };
      if (trigger?.type === 'date') centre.scheduled.set(identifier, request);
      else centre.shown.push(request);
    },
    cancelScheduledNotificationAsync: async (id) => void centre.scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () => centre.scheduled.clear(),
  },
  ExpoNotificationPresenter: {
    dismissAllNotificationsAsync: async () => void (centre.shown = []),
  },
  ExpoNotificationsEmitter: {
    removeListeners() {},
    getLastNotificationResponse: () => centre.lastResponse,
    clearLastNotificationResponse: () => void (centre.lastResponse = null),
  },
});
