import { TurboModuleRegistry } from 'react-native';

import type { CrashReporter } from './contract';

/**
 * A build without Firebase configuration has no native module, and importing Crashlytics there is
 * fatal even inside try/catch. Loading it also installs its handler for uncaught errors.
 */
async function loadCrashlytics() {
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) return null;
  return import('@react-native-firebase/crashlytics');
}

export const reporter = {
  async identify(userId) {
    const firebase = await loadCrashlytics();
    await firebase?.setUserId(firebase.getCrashlytics(), userId);
  },
  async record(error) {
    const firebase = await loadCrashlytics();
    firebase?.recordError(firebase.getCrashlytics(), error);
  },
} satisfies CrashReporter;
