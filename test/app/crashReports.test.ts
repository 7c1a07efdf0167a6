import { TurboModuleRegistry } from 'react-native';

import { identifyUser, reportError } from '@/services/crashReports';

const mockLoaded = jest.fn();
const mockCrashlytics = {
  getCrashlytics: () => 'app',
  setUserId: jest.fn(),
  recordError: jest.fn(),
};
jest.mock('@react-native-firebase/crashlytics', () => {
  mockLoaded();
  return mockCrashlytics;
});

async function reportWith(nativeModule) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeModule);
  identifyUser('user-1');
  reportError('a thrown string');
  await new Promise(setImmediate);
}

test('a build without Firebase never loads Crashlytics', async () => {
  await reportWith(null);
  expect(mockLoaded).not.toHaveBeenCalled();
});

test('errors go to Crashlytics with the user id, and a failure to send is dropped', async () => {
  mockCrashlytics.setUserId.mockRejectedValue(new Error('No connection'));
  await reportWith({});
  expect(mockCrashlytics.setUserId.mock.calls).toEqual([['app', 'user-1']]);
  expect(mockCrashlytics.recordError.mock.calls).toEqual([['app', new Error('a thrown string')]]);
});
