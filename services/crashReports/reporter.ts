import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import type { CrashReporter } from './contract';

/**
 * A build without Firebase configuration has no native module, and importing Crashlytics there is
 * fatal even inside try/catch. Starting it also installs its handler for uncaught errors.
 */
async function withCrashlytics(call: (firebase: typeof Crashlytics) => unknown): Promise<void> {
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) return;
  await call(require('@react-native-firebase/crashlytics') as typeof Crashlytics);
}

export const reporter = {
  identify: (userId) =>
    withCrashlytics(({ getCrashlytics, setUserId }) => setUserId(getCrashlytics(), userId)),
  record: (error) =>
    withCrashlytics(({ getCrashlytics, recordError }) => recordError(getCrashlytics(), error)),
} satisfies CrashReporter;
