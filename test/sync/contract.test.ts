import { createHash, randomUUID } from 'node:crypto';

import { blankReceipt } from '@capazo/core/receipts';
import { newStore } from '@capazo/core/stores';
import { instantOf } from '@capazo/core/time';
import JSZip from 'jszip';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { createTestPlatform } from '@/dev/memory-platform';
import { createAccountApi } from '@/services/api/accountApi';
import { createPublicApi } from '@/services/api/publicApi';
import { writeTokens } from '@/services/tokens/vault';

import { newLogin } from './support/device';
import { photoOf } from './support/receipts';
import { DAY, HOUR, MINUTE, startMemoryServer, startRealServer } from './support/server';

const refusal = (promise, status, code) =>
  expect(promise).rejects.toMatchObject({ code, details: { status } });

describe.each([
  ['the real server', startRealServer],
  ['the in-memory API', startMemoryServer],
])('%s', (_name, start) => {
  let server, visitor;
  beforeAll(async () => {
    server = await start();
    visitor = createPublicApi({ server: server.url, transport: server.transport });
  });
  afterAll(() => server.close());

  const at = (ms = 0) => instantOf(server.clock.now() + ms);
  const registration = (login) => ({ ...login, locale: 'es', consentAt: at() });
  const typed = (details) => ({
    ...blankReceipt(randomUUID(), 'GBP', at(-HOUR)),
    state: 'confirmed',
    purchasedAt: '2026-03-14',
    total: 1999,
    ...details,
  });

  async function signUp() {
    const login = newLogin();
    const { user, ...tokens } = await visitor.register(registration(login));
    const account = { userId: user.id, server: server.url };
    const { secrets } = createTestPlatform();
    await writeTokens(secrets, account, tokens);
    const api = createAccountApi({ ...account, secrets, transport: server.transport });
    const upload = (note, id = randomUUID(), photo = photoOf(note)) =>
      api.uploadScan({
        id,
        files: [new Blob([photoOf(note)])],
        imageHash: createHash('sha256').update(photo).digest('hex'),
      });
    const send = async (receipt) => (await api.push({ receipts: [receipt] })).results[0];
    return { api, login, user, tokens, upload, send };
  }

  describe('accounts', () => {
    test('registers once and signs in, whatever the case of the address', async () => {
      const { login, user } = await signUp();
      expect(user).toMatchObject({
        email: login.email,
        locale: 'es',
        currency: 'EUR',
        notifyEnabled: true,
      });
      const again = await visitor.login({ ...login, email: ` ${login.email.toUpperCase()} ` });
      expect(again.user).toEqual(user);
      await refusal(visitor.register(registration(login)), 409, 'email_taken');
      await refusal(
        visitor.login({ ...login, password: 'not the one' }),
        401,
        'invalid_credentials',
      );
      const short = registration({ ...newLogin(), password: 'short' });
      await refusal(visitor.register(short), 400, 'invalid_request');
    });

    test('a refresh token survives a lost reply, but not signing out', async () => {
      const { tokens } = await signUp();
      await visitor.refresh(tokens.refreshToken);
      const { refreshToken } = await visitor.refresh(tokens.refreshToken);
      await visitor.logout(refreshToken);
      await refusal(visitor.refresh(refreshToken), 401, 'unauthorized');
    });

    test('a reset link works once and ends every sign-in', async () => {
      const { api, login } = await signUp();
      await visitor.requestReset('nobody@example.com');
      await visitor.requestReset(login.email);
      const token = await vi.waitUntil(() => server.inbox.get(login.email), MINUTE);
      const reset = { token, password: 'a new password' };
      await visitor.confirmReset(reset);
      await refusal(visitor.confirmReset(reset), 400, 'invalid_reset_token');
      await refusal(api.pull(null), 401, 'unauthorized');
      await visitor.login({ ...login, password: reset.password });
      expect(server.inbox.has('nobody@example.com')).toBe(false);
    });

    test('changing the password keeps only this device signed in', async () => {
      const { api, login } = await signUp();
      const other = await visitor.login(login);
      const change = { currentPassword: 'not the one', password: 'a new password' };
      await refusal(api.changePassword(change), 400, 'wrong_password');
      await api.changePassword({ ...change, currentPassword: login.password });
      await api.pull(null);
      await refusal(visitor.refresh(other.refreshToken), 401, 'unauthorized');
    });

    test('a deleted account gets 403 on every call, and its address is free again', async () => {
      const { api, login, tokens, upload } = await signUp();
      await api.deleteAccount();
      await refusal(api.pull(null), 403, 'account_deleted');
      await refusal(upload({ total: 100 }), 403, 'account_deleted');
      await refusal(visitor.refresh(tokens.refreshToken), 403, 'account_deleted');
      await refusal(visitor.login(login), 403, 'account_deleted');
      await visitor.register(registration(login));
    });
  });

  describe('sync', () => {
    test('the last write wins, and a cursor brings only what is new', async () => {
      const { api, send, user } = await signUp();
      const receipt = typed({ updatedAt: at(-2000), userId: 'someone', imageKey: 'theirs' });
      expect(await send(receipt)).toMatchObject({ status: 'applied', updatedAt: at(-2000) });
      const { cursor, receipts, serverTime } = await api.pull(null);
      expect(receipts).toEqual([{ ...receipt, userId: user.id, imageKey: null }]);
      expect(serverTime).toBe(at());

      for (const updatedAt of [at(-3000), at(-2000)]) {
        const result = await send({ ...receipt, total: 1, updatedAt });
        expect(result).toMatchObject({ status: 'superseded', updatedAt: at(-2000) });
      }
      expect(await api.pull(cursor)).toMatchObject({ receipts: [], cursor, more: false });
      await send({ ...receipt, total: 2, updatedAt: at(-1000) });
      expect((await api.pull(cursor)).receipts).toMatchObject([{ total: 2 }]);
    });

    test('a stamp from the future is clamped, and its replay does nothing', async () => {
      const { api, send } = await signUp();
      const hasty = typed({ updatedAt: at(3 * HOUR) });
      expect((await send(hasty)).updatedAt).toBe(at());
      server.clock.pass(1000);
      await send({ ...hasty, deleted: true, updatedAt: at() });
      expect((await send(hasty)).status).toBe('superseded');
      expect((await api.pull(null)).receipts).toMatchObject([{ deleted: true }]);
    });

    test('a long history comes in pages, and an oversized batch is refused', async () => {
      const { api } = await signUp();
      const stores = Array.from({ length: 501 }, (_, n) => newStore(`Shop ${n}`, null));
      await refusal(api.push({ stores }), 413, 'batch_too_large');
      await api.push({ stores: stores.slice(1) });
      const first = await api.pull(null);
      expect(first).toMatchObject({ more: true, remaining: 1 });
      const second = await api.pull(first.cursor);
      expect(second).toMatchObject({ more: false, remaining: 0 });
      expect([...first.stores, ...second.stores]).toHaveLength(500);
    });
  });

  describe('scans', () => {
    test('an upload is read and filed, and a repeat is free', async () => {
      const { api, upload } = await signUp();
      const reply = await upload({ total: 240 });
      expect(reply).toMatchObject({ state: 'review', total: 240, scansLeft: 9 });
      expect(await upload({ total: 240 }, reply.id)).toEqual(reply);
      const { receipts, stores, products } = await api.pull(null);
      expect(receipts).toMatchObject([
        { id: reply.id, storeId: stores[0].id, lines: [{ productId: products[0].id }] },
      ]);
    });

    test('a picture that is no receipt counts; a failed or damaged one does not', async () => {
      const { api, upload } = await signUp();
      expect(await upload({})).toMatchObject({ state: 'rejected', rejectReason: 'not_a_receipt' });
      await refusal(upload({ unreadable: true }), 502, 'extraction_failed');
      await refusal(upload({ total: 1 }, randomUUID(), photoOf({})), 400, 'hash_mismatch');
      const { receipts, scansLeft } = await api.pull(null);
      expect(receipts.map(({ state }) => state)).toEqual(['rejected', 'failed']);
      expect(scansLeft).toBe(9);
    });

    test('a duplicate is flagged, and discarding it refunds the scan', async () => {
      const { api, upload } = await signUp();
      const original = await upload({ total: 240 });
      expect((await upload({ total: 240 })).duplicateOfId).toBe(original.id);
      const copy = (await api.pull(null)).receipts.find((receipt) => receipt.duplicateOfId);
      const discarded = { receipts: [{ ...copy, deleted: true, updatedAt: at(1000) }] };
      expect((await api.push(discarded)).scansLeft).toBe(9);
      expect((await api.push(discarded)).scansLeft).toBe(9);
    });

    test('the limit holds until midnight, but not for the photo of a typed receipt', async () => {
      const { upload, send } = await signUp();
      for (let total = 1; total <= 10; total++) await upload({ total });
      const { code, details } = await upload({ total: 11 }).catch((error) => error);
      expect([details.status, code]).toEqual([429, 'daily_limit']);
      expect(new Date(details.resetAt).getHours()).toBe(0);

      const { id } = await send(typed());
      expect(await upload({ total: 12 }, id)).toMatchObject({ state: 'confirmed', scansLeft: 0 });
      server.clock.pass(DAY);
      expect((await upload({ total: 11 })).scansLeft).toBe(9);
    });

    test('images come by short-lived links, to their owner only', async () => {
      const { api, upload } = await signUp();
      const { id } = await upload({ total: 240 });
      const { url } = await api.imageLinks(id);
      expect(Buffer.from(await api.image(url))).toEqual(photoOf({ total: 240 }));
      await refusal((await signUp()).api.imageLinks(id), 404, 'not_found');
      server.clock.pass(HOUR);
      await refusal(api.image(url), 403, 'invalid_link');
    });

    test('the export is a zip with the images', async () => {
      const { api, upload } = await signUp();
      await upload({ total: 240 });
      const zip = await api.exportPart(1, (response) => JSZip.loadAsync(response.arrayBuffer()));
      expect(zip.file(/\.jpg$/)).toHaveLength(1);
      expect(zip.file(/\.json$/)).not.toEqual([]);
    });
  });
});
