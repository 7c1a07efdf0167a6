import { reportError } from '../crashReports';

/** Lets the web app open with no connection. Browsers allow it on https and localhost only. */
export function registerServiceWorker(): void {
  if ('serviceWorker' in navigator) navigator.serviceWorker.register('/sw.js').catch(reportError);
}
