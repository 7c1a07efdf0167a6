import JSZip from 'jszip';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import * as app from '@/store';

import { Device, errorReply, FAULTS } from './support/device';
import { HOUR, MINUTE, startMemoryServer, startRealServer } from './support/server';

let server, phone;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  phone = await Device.signedIn(server);
});

/** Another device changes the password, which ends this one's sign-in. */
async function expire() {
  const tablet = await Device.signedIn(server, phone.login);
  const { password } = phone.login;
  await tablet.run(app.changePassword({ currentPassword: password, password }));
  await expect(phone.sync()).rejects.toThrow('unauthorized');
  return tablet;
}

function expectWiped({ phone: { storage, files, keychain }, login, state }) {
  expect([...storage.values.values()].join()).not.toMatch(new RegExp(`${login.email}|Rye bread`));
  expect([files.size, keychain.size, app.selectUser(state)]).toEqual([0, 0, null]);
}

test('a sign-in is on disk by the time that it shows', async () => {
  const tablet = await Device.open(server);
  let onDisk;
  tablet.app.store.subscribe(() => {
    if (app.selectUser(tablet.state)) onDisk ??= [...tablet.phone.storage.values.values()].join();
  });
  await tablet.run(app.signIn(phone.login));
  expect(onDisk).toContain(phone.login.email);
});

describe('tokens', () => {
  test('calls that meet a 401 together share one refresh', async () => {
    const ids = [await phone.scan({ total: 1 }), await phone.scan({ total: 2 })];
    await phone.sync();
    const tablet = await Device.signedIn(server, phone.login);
    server.clock.pass(HOUR);
    await Promise.all([tablet.sync(), ...ids.map((id) => tablet.run(app.loadPictures(id)))]);
    expect(tablet.count('POST /auth/refresh')).toBe(1);
  });

  test.each(['lostReply', 'serverError', 'captivePortal'])(
    'a %s during a refresh signs nobody out',
    async (fault) => {
      server.clock.pass(HOUR);
      phone.once('POST /auth/refresh', FAULTS[fault]);
      await expect(phone.sync()).rejects.toThrow();
      await phone.restart();
      await phone.sync();
      expect(app.selectUser(phone.state).email).toBe(phone.login.email);
    },
  );

  test('a refusal that is not the server’s own neither signs out nor wipes', async () => {
    await phone.typeIn(100);
    for (const answer of [
      new Response('Proxy login', { status: 401 }),
      new Response('Blocked', { status: 403 }),
      errorReply(403, 'invalid_link'),
    ]) {
      phone.meddle = async () => answer.clone();
      await expect(phone.sync()).rejects.toThrow();
    }
    expect(app.selectUser(phone.state)).not.toBeNull();
    expect(app.selectPurchases(phone.state)).toHaveLength(1);
  });

  test('tokens stay out of the store, and those of an earlier install are removed', async () => {
    const { storage, keychain } = phone.phone;
    for (const value of keychain.values()) {
      expect([...storage.values.values()].join()).not.toContain(value.split(' ').at(-1));
    }
    storage.values.clear();
    await phone.restart();
    await vi.waitUntil(() => keychain.size === 0, MINUTE);
    expect(app.selectUser(phone.state)).toBeNull();
  });
});

describe('an expired sign-in', () => {
  test('keeps the outbox for the same user', async () => {
    await phone.scan({ total: 240 });
    await expire();
    expect(app.selectSessionEnd(phone.state)).toEqual({
      reason: 'expired',
      email: phone.login.email,
    });
    await phone.restart();
    await phone.enter(phone.login);
    expect(app.selectReceipts(phone.state)).toMatchObject([{ state: 'review', total: 240 }]);
  });

  test('hides it from another user, and still has it when the first returns', async () => {
    const first = phone.login;
    await phone.scan({ total: 240 });
    await phone.typeIn(100, { purchasedAt: '2026-03-01' });
    await expire();
    await phone.enter();
    expect([phone.state.receipts, phone.state.outbox]).toEqual([{}, {}]);
    expect((await Device.signedIn(server, phone.login)).state.receipts).toEqual({});

    await phone.run(app.signOut());
    await phone.restart();
    await phone.enter(first);
    const { state } = await Device.signedIn(server, first);
    expect(app.selectReceipts(state)).toMatchObject([{ total: 240 }, { total: 100 }]);
    expect(phone.state.parked).toEqual({});
  });
});

describe('leaving', () => {
  beforeEach(async () => {
    await phone.typeIn(100);
    await phone.scan({ total: 240 });
  });

  test('signing out clears the device, offline too, but for its language and theme', async () => {
    await phone.run(app.updatePreferences({ locale: 'es', theme: 'dark' }));
    phone.phone.setConnected(false);
    await phone.run(app.signOut());
    expectWiped(phone);
    await phone.restart();
    expect([app.selectLocale(phone.state), app.selectTheme(phone.state)]).toEqual(['es', 'dark']);
  });

  test('signing out clears a full disk', async () => {
    phone.phone.storage.capacityBytes = 0;
    await phone.run(app.signOut());
    expectWiped(phone);
  });

  test('an answer that comes after a change of user is thrown away', async () => {
    phone.once('GET /sync', async (send) => {
      const answer = await send();
      const copy = Response.json(await answer.json());
      await phone.run(app.signOut());
      await phone.enter();
      return copy;
    });
    await expect(phone.sync()).rejects.toThrow();
    expect(app.selectUser(phone.state).email).toBe(phone.login.email);
    expect(phone.state.receipts).toEqual({});
  });

  test('deleting the account wipes this device, and others when they next hear of it', async () => {
    await phone.sync();
    const tablet = await Device.signedIn(server, phone.login);
    phone.once('DELETE /account', FAULTS.lostReply);
    await expect(phone.run(app.deleteAccount())).rejects.toThrow('unreachable');
    await phone.run(app.deleteAccount());
    expectWiped(phone);
    await expect(tablet.sync()).rejects.toThrow('account_deleted');
    expectWiped(tablet);
    expect(app.selectSessionEnd(tablet.state).reason).toBe('account_deleted');
  });

  test('a captive portal cannot pass for a deletion', async () => {
    phone.meddle = FAULTS.captivePortal;
    await expect(phone.run(app.deleteAccount())).rejects.toThrow('unreachable');
    expect(app.selectReceipts(phone.state)).toHaveLength(2);
  });

  test('a device whose sign-in had expired wipes itself on signing in to a deleted account', async () => {
    const tablet = await expire();
    await tablet.run(app.deleteAccount());
    await expect(phone.run(app.signIn(phone.login))).rejects.toThrow('account_deleted');
    expectWiped(phone);
  });

  test('an export includes what had not been sent', async () => {
    await phone.run(app.exportData());
    const [[name, bytes]] = phone.phone.shared;
    const zip = await JSZip.loadAsync(bytes);
    const texts = await Promise.all(zip.file(/\.json$/).map((file) => file.async('text')));
    expect(name).toMatch(/^capazo-2026-03-\d\d\.zip$/);
    expect(texts.join()).toContain('Rye bread');
    expect(zip.file(/\.jpg$/)).toHaveLength(1);
  });
});

describe('another server address', () => {
  test('gets neither the tokens nor the data of the first', async () => {
    const other = startMemoryServer();
    const heard = [];
    const transport = (url, request) => {
      if (!url.startsWith(other.url)) return server.transport(url, request);
      heard.push(JSON.stringify(request));
      return other.transport(url, request);
    };
    const device = await Device.signedIn({ ...server, transport });
    const tokens = [...device.phone.keychain.values()].map((value) => value.split(' ').at(-1));
    await device.typeIn(100);

    await device.run(app.setServerAddress(' Capazo.test/ '));
    expect(app.selectServerAddress(device.state)).toBe(other.url);
    await device.run(app.register({ ...device.login, locale: 'en' }));
    await device.sync();
    for (const secret of [...tokens, 'Rye bread']) expect(heard.join()).not.toContain(secret);
  });

  test('takes the unsent work when it is the same server, moved', async () => {
    const moved = 'https://moved.test';
    const transport = (url, request) => server.transport(url.replace(moved, server.url), request);
    const device = await Device.signedIn({ ...server, transport }, phone.login);
    await device.typeIn(100);
    await device.run(app.setServerAddress(`${moved}/history`));
    await device.enter(phone.login);
    await phone.sync();
    expect(app.selectPurchases(phone.state)).toHaveLength(1);
  });

  test.each([
    ['lostRequest', 'unreachable'],
    ['captivePortal', 'not_capazo'],
  ])('is not taken after a %s', async (fault, code) => {
    phone.meddle = FAULTS[fault];
    await expect(phone.run(app.setServerAddress('elsewhere.test'))).rejects.toThrow(code);
    expect(app.selectServerAddress(phone.state)).toBe(server.url);
    expect(app.selectUser(phone.state)).not.toBeNull();
  });
});
