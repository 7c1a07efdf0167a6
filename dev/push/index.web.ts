import { z } from 'zod';

import { reportError } from '@/services/crashReports';
import type { PushEvent, PushGateway, PushPayload } from '@/services/push/gateway';

import { getToken } from './token';

/** Both are missing on plain http, and the first in an iPhone's browser tab. */
const isAvailable = 'Notification' in window && 'serviceWorker' in navigator;

const LOOK_EVERY_MS = 60_000;
const STALE_AFTER_MS = 3 * 3_600_000;

const timers = new Map<string, ReturnType<typeof setTimeout>>();

/** What public/notification-taps.js posts. */
const tapSchema = z.object({ tappedNotification: z.string() });

let listener: ((event: PushEvent) => void) | undefined;
const unreportedTaps: string[] = [];

function reportTaps(): void {
  if (!listener) return;
  for (const data of unreportedTaps.splice(0)) listener({ data, opened: true });
}

// The tap that opened this window is posted before the app has begun to listen.
if (isAvailable) {
  navigator.serviceWorker.addEventListener('message', ({ data }) => {
    const tap = tapSchema.safeParse(data).data;
    if (tap) unreportedTaps.push(tap.tappedNotification);
    reportTaps();
  });
}

/** Through the service worker, which is the only way that phones' browsers allow. */
async function show({ id, title, body, data }: PushPayload): Promise<void> {
  const worker = await navigator.serviceWorker.ready;
  if (Notification.permission !== 'granted') return;
  await worker.showNotification(title, { body, data, tag: id, icon: '/icons/icon-192.png' });
}

/** Timers stand still while a computer sleeps, so a long wait keeps an eye on the clock. */
function showAt(time: number, payload: PushPayload): void {
  const wait = time - Date.now();
  if (wait > 0) {
    const timer = setTimeout(() => showAt(time, payload), Math.min(wait, LOOK_EVERY_MS));
    timers.set(payload.id, timer);
  } else if (-wait < STALE_AFTER_MS) {
    show(payload).catch(reportError);
  }
}

function cancel(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

/** A browser cannot schedule for a closed page, so these arrive only while a tab is open. */
export const pushGateway: PushGateway = {
  getPermission() {
    const permission = isAvailable ? Notification.permission : 'unavailable';
    return Promise.resolve(permission === 'default' ? 'undetermined' : permission);
  },

  async requestPermission() {
    if (!isAvailable) return 'unavailable';
    return (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied';
  },

  getToken,

  onReceive(newListener) {
    listener = newListener;
    reportTaps();
    return () => (listener = undefined);
  },

  scheduleLocal(_type, time, payload) {
    cancel(payload.id);
    showAt(Date.parse(time), payload);
    return Promise.resolve();
  },

  cancelLocal: (id) => Promise.resolve(cancel(id)),

  async cancelAll() {
    for (const id of timers.keys()) cancel(id);
    const worker = isAvailable ? await navigator.serviceWorker.getRegistration() : undefined;
    for (const shown of (await worker?.getNotifications()) ?? []) shown.close();
  },
};
