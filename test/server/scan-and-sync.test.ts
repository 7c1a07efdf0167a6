import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { at, extraction, photo, wireReceipt } from './support/samples';
import { holdNextCall, serverWithUser } from './support/server';

const QUEUED = { state: 'queued', total: null, purchasedAt: null, confirmedOn: null, lines: [] };

// Each is stamped an hour before the upload, as by a slow clock or a long time offline.
describe.each([
  ['typed by hand', {}],
  ['deleted', { ...QUEUED, deleted: true }],
])('a queued scan that the user has %s', (_what, changes) => {
  async function setUp() {
    const { server, user } = await serverWithUser();
    const [sent, file] = [wireReceipt(changes), await photo()];
    const { id, state, total, deleted = false } = sent;
    return {
      server,
      user,
      upload: () => user.upload(file, { id }),
      async push() {
        expect(await user.push({ receipts: [sent] })).toMatchObject([{ status: 'applied' }]);
      },
      async expectKept() {
        expect(await user.receipt(id)).toMatchObject({
          state,
          total,
          deleted,
          imageKey: expect.any(String),
        });
        if (!deleted) expect(await user.pictures(id)).toEqual([file]);
      },
    };
  }

  it('gains its photo, free and unread, when the upload comes second', async () => {
    const { server, user, upload, push, expectKept } = await setUp();
    await push();
    const { cursor } = await user.pull();
    expect((await upload()).body.scansLeft).toBe(10);
    expect(server.reader.read).not.toHaveBeenCalled();
    expect((await user.pull(cursor)).receipts).toHaveLength(1);
    await push();
    await expectKept();
  });

  it('is not overwritten by a read that ends after the edit', async () => {
    const { server, upload, push, expectKept } = await setUp();
    const reading = holdNextCall(server.reader.read);
    const uploaded = upload();
    const finish = await reading;
    await push();
    finish(extraction());
    expect((await uploaded).status).toBe(200);
    await expectKept();
  });

  it('wins over a read that ended first, and over a repeat of its upload', async () => {
    const { upload, push, expectKept } = await setUp();
    await upload();
    await push();
    await upload();
    await expectKept();
  });
});

it('reads a receipt that was synced while still queued, and stamps the result later', async () => {
  const { user } = await serverWithUser();
  const queued = wireReceipt(QUEUED);
  await user.push({ receipts: [queued] });
  await user.upload(await photo(), { id: queued.id });
  const read = await user.receipt(queued.id);
  expect(read).toMatchObject({ state: 'review', createdAt: queued.createdAt });
  expect(read.updatedAt > queued.updatedAt).toBe(true);
});

it('lets neither an unread copy nor a stale one undo a read', async () => {
  const { user } = await serverWithUser();
  const id = randomUUID();
  await user.upload(await photo(), { id });
  const read = await user.receipt(id);
  for (const changes of [
    { ...QUEUED, updatedAt: at(5) },
    { state: 'confirmed', updatedAt: at(-5) },
  ]) {
    expect((await user.edit(id, changes)).status).toBe('superseded');
  }
  expect(await user.receipt(id)).toEqual(read);
});
