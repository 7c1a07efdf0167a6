import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import * as app from '@/store';
import { keepInSync } from '@/store/sync/schedule';

import { Device, FAULTS, newLogin } from './support/device';
import { DAY, MINUTE, startMemoryServer } from './support/server';

let server, phone, stop;
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  server = startMemoryServer();
  phone = await Device.signedIn(server);
  stop = phone.run(keepInSync());
  await phone.sync();
  phone.requests.length = 0;
});
afterEach(() => {
  stop();
  vi.useRealTimers();
});

/** Waits without letting any timer fire. */
async function until(isSo) {
  while (!isSo()) await new Promise((resolve) => setImmediate(resolve));
}

test('sends a change at once, and a queued scan on reconnecting', async () => {
  await phone.typeIn(100);
  await until(() => !app.selectHasUnsentWork(phone.state));

  phone.phone.setConnected(false);
  const id = await phone.scan({ total: 240 });
  await expect(phone.sync()).rejects.toThrow('offline');
  expect(app.selectConnection(phone.state)).toBe('offline');
  phone.phone.setConnected(true);
  await until(() => phone.state.receipts[id].state === 'review');
  expect(app.selectConnection(phone.state)).toBe('online');
});

test('backs off while the server is down, and recovers by itself', async () => {
  phone.meddle = FAULTS.lostRequest;
  await phone.typeIn(100);
  await vi.advanceTimersByTimeAsync(8000);
  expect(phone.requests).toHaveLength(4);
  await vi.advanceTimersByTimeAsync(10 * MINUTE);
  expect(phone.requests.length).toBeLessThan(35);

  phone.meddle = FAULTS.none;
  await vi.advanceTimersToNextTimerAsync();
  await until(() => !app.selectHasUnsentWork(phone.state));
});

test('a connection that carries nothing soon counts as unreachable', async () => {
  phone.meddle = (_send, _route, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  await phone.scan({ total: 240 });
  await vi.advanceTimersByTimeAsync(MINUTE / 3);
  expect(app.selectConnection(phone.state)).toBe('unreachable');
});

test('polls gently in the foreground, rests in the background and syncs on return', async () => {
  const tablet = await Device.signedIn(server, phone.login);
  const first = await tablet.typeIn(100);
  await tablet.sync();
  await vi.advanceTimersByTimeAsync(MINUTE);
  await until(() => phone.state.receipts[first]);

  phone.phone.setForeground(false);
  const second = await tablet.typeIn(200);
  await tablet.sync();
  await vi.advanceTimersByTimeAsync(DAY);
  expect(phone.requests).toEqual(['GET /sync']);
  phone.phone.setForeground(true);
  await until(() => phone.state.receipts[second]);
});

test('the count of scans starts again at midnight with no connection', async () => {
  for (let total = 1; total <= 10; total++) await phone.scan({ total });
  await phone.sync();
  const { resetAt, scansLeft } = app.selectAllowance(phone.state);
  expect(scansLeft).toBe(0);

  phone.phone.setConnected(false);
  server.clock.pass(DAY);
  await vi.advanceTimersByTimeAsync(MINUTE);
  await phone.scan({ total: 11 });
  const tomorrow = new Date(Date.parse(resetAt) + DAY).toISOString();
  expect(app.selectAllowance(phone.state)).toEqual({ scansLeft: 9, resetAt: tomorrow });
});

test('what needs a connection says so at once', async () => {
  phone.phone.setConnected(false);
  for (const thunk of [
    app.signIn(newLogin()),
    app.register({ ...newLogin(), locale: 'en' }),
    app.requestReset('someone@example.com'),
    app.exportData(),
    app.deleteAccount(),
  ]) {
    await expect(phone.run(thunk)).rejects.toThrow('offline');
  }
});

test('a server on the same machine works though the system reports no network', async () => {
  const watchConnected = (listener) => (listener(false), () => {});
  const laptop = await Device.open(server, { network: { ...phone.phone.network, watchConnected } });
  const stopLaptop = laptop.run(keepInSync());
  await laptop.enter();
  expect(app.selectConnection(laptop.state)).toBe('online');
  stopLaptop();
});
