import { pullReplySchema, pushReplySchema } from '@capazo/core/api';
import { describe, expect, it } from 'vitest';

import { refusal, signUp } from './support/client';
import { at, MINUTE, photo, wireLine, wireReceipt } from './support/samples';
import { serverWithUser } from './support/server';

const many = (length, make) => Array.from({ length }, (_, index) => make(index));
const manyLines = (length) => many(length, (index) => wireLine({ id: String(index) }));

describe('pushing', () => {
  it('keeps the last write, whichever arrives first', async () => {
    const { user } = await serverWithUser();
    const receipt = wireReceipt();
    const send = async (total, minute) =>
      (await user.push({ receipts: [{ ...receipt, total, updatedAt: at(minute) }] }))[0];
    expect(await send(1, -30)).toEqual({
      collection: 'receipts',
      id: receipt.id,
      status: 'applied',
      updatedAt: at(-30),
    });
    expect(await send(3, -10)).toMatchObject({ status: 'applied' });
    expect(await send(2, -20)).toMatchObject({ status: 'superseded', updatedAt: at(-10) });
    expect(await send(4, -10)).toMatchObject({ status: 'superseded' });
    expect((await user.receipt(receipt.id)).total).toBe(3);
  });

  it('does not let an older write revive a deleted receipt', async () => {
    const { user } = await serverWithUser();
    const receipt = wireReceipt();
    await user.push({ receipts: [{ ...receipt, deleted: true, updatedAt: at(-1) }] });
    await user.push({ receipts: [receipt] });
    expect((await user.receipt(receipt.id)).deleted).toBe(true);
  });

  it.each([
    ['the past', -5, at(-5)],
    ['the future', 600, at(0)],
  ])(
    'does nothing for a replay stamped in %s, before or after a later edit',
    async (_when, minute, held) => {
      const { server, user } = await serverWithUser();
      const batch = { receipts: [wireReceipt({ updatedAt: at(minute) })] };
      const first = await user.push(batch);
      expect(first).toMatchObject([{ status: 'applied', updatedAt: held }]);
      const { cursor } = await user.pull();

      server.time += MINUTE;
      expect(await user.push(batch)).toEqual(first);
      expect((await user.pull(cursor)).cursor).toBe(cursor);

      await user.edit(first[0].id, { total: 9 });
      expect(await user.push(batch)).toMatchObject([{ status: 'superseded' }]);
      expect((await user.receipt(first[0].id)).total).toBe(9);
    },
  );

  it('fails an invalid record alone', async () => {
    const { user } = await serverWithUser();
    const bad = [
      wireReceipt({ total: 'much' }),
      null,
      wireReceipt({ lines: manyLines(1001) }),
      wireReceipt({ updatedAt: 'soon' }),
      wireReceipt({ createdAt: '9999-12-31T23:59:59-05:00' }),
    ];
    const { body } = await user.post('/sync', { receipts: [...bad, wireReceipt()] });
    const { results } = pushReplySchema.parse(body);
    expect(results.map(({ status }) => status)).toEqual([...bad.map(() => 'invalid'), 'applied']);
    expect(results[0]).toMatchObject({
      id: bad[0].id,
      error: { message: expect.stringContaining('total') },
    });
    expect(results[2].error.message).toContain('1000');
    expect((await user.pull()).receipts).toHaveLength(1);
  });

  it('ignores the fields that the server owns', async () => {
    const { user } = await serverWithUser();
    const claims = { userId: 'somebody', imageKey: '../../secret.key', imageHash: 'abc' };
    const scanned = await user.receipt((await user.upload(await photo())).body.id);
    const typed = wireReceipt(claims);
    await user.edit(scanned.id, claims);
    await user.push({ receipts: [typed] });

    const { userId, imageKey, imageHash } = scanned;
    expect(await user.receipt(scanned.id)).toMatchObject({ userId, imageKey, imageHash });
    expect(await user.receipt(typed.id)).toMatchObject({ userId, imageKey: null, imageHash: null });
  });

  it("changes the user's own preferences, and nothing else of any account", async () => {
    const { server, user } = await serverWithUser();
    const other = await signUp(server);
    const changes = { theme: 'dark', email: 'new@example.org', consentAt: at(0), updatedAt: at(1) };
    const results = await user.push({
      users: [
        { ...user.user, ...changes },
        { ...other.user, ...changes },
      ],
    });

    expect(results).toMatchObject([{ status: 'applied' }, { status: 'invalid' }]);
    const expected = { ...user.user, theme: 'dark', updatedAt: results[0].updatedAt };
    expect((await user.signIn()).body.user).toEqual(expected);
    expect((await other.pull()).users).toEqual([other.user]);
  });

  it('returns text and amounts as they were sent', async () => {
    const { user } = await serverWithUser();
    const line = wireLine({
      rawName: `"Ñ'); DROP TABLE records;-- </script> 🍐\\\u0000`,
      quantity: 0.335,
      unitPrice: 1.459,
      lineTotal: 0.49,
    });
    const receipt = wireReceipt({ total: -1234.56, lines: [line] });
    await user.push({ receipts: [receipt] });
    expect(await user.receipt(receipt.id)).toMatchObject(receipt);
  });

  it.each([
    [
      '501 records',
      () => ({ receipts: many(501, () => wireReceipt()) }),
      413,
      'batch_too_large',
      '500',
    ],
    [
      'over 5 MB',
      () => ({ receipts: many(60, () => wireReceipt({ lines: manyLines(1000) })) }),
      413,
      'batch_too_large',
      '5 MB',
    ],
    ['broken JSON', () => '{"receipts": [', 400, 'invalid_request', 'JSON'],
    [
      'a record in place of a list',
      () => ({ receipts: wireReceipt() }),
      400,
      'invalid_request',
      'list',
    ],
  ])('refuses the whole of a batch of %s', async (_what, batch, status, code, word) => {
    const { user } = await serverWithUser();
    const reply = await user.post('/sync', batch());
    expect(reply).toMatchObject(refusal(status, code));
    expect(reply.body.error.message).toContain(word);
    expect((await user.pull()).receipts).toEqual([]);
  });
});

describe('pulling', () => {
  it('brings an edit that was made long before it was uploaded', async () => {
    const { user } = await serverWithUser();
    await user.push({ receipts: [wireReceipt()] });
    const { cursor } = await user.pull();
    const old = wireReceipt({ updatedAt: '2020-01-01T00:00:00.000Z' });
    await (await user.otherDevice()).push({ receipts: [old] });
    expect(await user.pull(cursor)).toMatchObject({ receipts: [old], users: [], restarted: false });
  });

  it('comes in pages, and misses nothing that changes between them', async () => {
    const { user } = await serverWithUser();
    const receipts = many(600, () => wireReceipt());
    await user.push({ receipts: receipts.slice(0, 500) });
    await user.push({ receipts: receipts.slice(500) });

    const first = pullReplySchema.parse((await user.get('/sync')).body);
    expect(first).toMatchObject({ more: true, remaining: 101, serverTime: at(0) });
    await user.edit(receipts[0].id, { total: 7 });
    const rest = await user.pull(first.cursor);
    const ids = (list) => list.map(({ id }) => id);
    expect(ids([...first.receipts, ...rest.receipts])).toEqual(ids([...receipts, receipts[0]]));
    expect(rest).toMatchObject({ more: false, remaining: 0 });
  });

  it('keeps a page of long receipts small', async () => {
    const { user } = await serverWithUser();
    await user.push({ receipts: many(30, () => wireReceipt({ lines: manyLines(1000) })) });
    const { body } = await user.get('/sync');
    expect(JSON.stringify(body).length).toBeLessThan(2.1 * 2 ** 20);
    expect((await user.pull()).receipts).toHaveLength(30);
  });

  it('starts afresh from a cursor that it never gave, and refuses what is no cursor', async () => {
    const { user } = await serverWithUser();
    const { cursor } = await user.pull();
    for (const unknown of ['0123456789abcdef.1', `${cursor}00`]) {
      expect(await user.pull(unknown)).toMatchObject({
        restarted: true,
        users: [user.user],
        cursor,
      });
    }
    expect(await user.get(`/sync?since=${at(0)}`)).toMatchObject(refusal(400, 'invalid_request'));
  });
});
