import { reportError } from '../crashReports';

/** Lets the web app open with no connection. Browsers allow it on https and localhost only. */
export function registerServiceWorker(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/sw.js').catch(reportError);
}
