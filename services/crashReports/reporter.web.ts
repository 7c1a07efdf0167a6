import type { CrashReporter } from './contract';

/** Crashlytics has no web client, so errors stay in the browser's console. */
export const reporter = {
  identify: () => Promise.resolve(),
  record: (error) => Promise.resolve(console.error(error)),
} satisfies CrashReporter;
