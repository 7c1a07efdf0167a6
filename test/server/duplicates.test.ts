import { NOT_A_RECEIPT } from '@capazo/core/extraction';
import { describe, expect, it } from 'vitest';

import { signUp } from './support/client';
import { extraction, photo, wireReceipt } from './support/samples';
import { serverWithUser } from './support/server';

async function withDuplicate() {
  const { server, user } = await serverWithUser();
  const file = await photo();
  const [original, copy] = [(await user.upload(file)).body, (await user.upload(file)).body];
  return { server, user, file, original, copy };
}

describe('flagging', () => {
  it("finds the same file among the user's own receipts only", async () => {
    const { server, file, original, copy } = await withDuplicate();
    expect(copy).toMatchObject({ state: 'review', duplicateOfId: original.id, scansLeft: 8 });
    expect((await (await signUp(server)).upload(file)).body.duplicateOfId).toBeNull();
  });

  it.each([
    ['the same paper', {}, true],
    ['a sale two minutes later', { purchasedAt: '2026-03-13T23:57' }, true],
    ['the same paper with its date torn off', { purchasedAt: null }, true],
    ['a sale three minutes later', { purchasedAt: '2026-03-13T23:58' }, false],
    ['another total', { total: 241 }, false],
    ['another store', { storeName: 'Lidl', chainKey: 'lidl' }, false],
  ])('judges a second photo of %s', async (_what, changes, isFlagged) => {
    const { server, user } = await serverWithUser();
    const { id } = (await user.upload(await photo())).body;
    server.reader.read.mockResolvedValue(extraction(changes));
    expect((await user.upload(await photo())).body.duplicateOfId).toBe(isFlagged ? id : null);
  });

  it.each([0.07, 3, 19.99, 1234.57, -4.35])(
    'finds a receipt of %d typed by hand',
    async (total) => {
      const { server, user } = await serverWithUser();
      const typed = wireReceipt({ storeId: 'store:tesco', purchasedAt: '2026-03-13T23:55', total });
      await user.push({ receipts: [typed] });
      server.reader.read.mockResolvedValue(extraction({ total: Math.round(total * 100) }));
      expect((await user.upload(await photo())).body.duplicateOfId).toBe(typed.id);
    },
  );

  it('marks one of two copies sent at once', async () => {
    const { user } = await serverWithUser();
    const file = await photo();
    const replies = await Promise.all([user.upload(file), user.upload(file)]);
    expect(replies.filter(({ body }) => body.duplicateOfId)).toHaveLength(1);
  });

  it('never points at a deleted, rejected or failed receipt', async () => {
    const { server, user } = await serverWithUser();
    const file = await photo();
    await user.edit((await user.upload(file)).body.id, { deleted: true });
    server.reader.read
      .mockResolvedValueOnce(NOT_A_RECEIPT)
      .mockResolvedValueOnce({})
      .mockResolvedValueOnce({});
    expect((await user.upload(file)).body.state).toBe('rejected');
    expect((await user.upload(file)).status).toBe(502);
    expect((await user.upload(file)).body).toMatchObject({ state: 'review', duplicateOfId: null });
  });
});

describe('discarding', () => {
  it('refunds once, however often the receipt is revived and deleted', async () => {
    const { user, copy } = await withDuplicate();
    for (const deleted of [true, true, false, true]) {
      expect((await user.edit(copy.id, { deleted })).status).toBe('applied');
      expect(await user.scansLeft()).toBe(9);
    }
  });

  it('does not refund a duplicate that was kept, whatever state it is then given', async () => {
    const { user, copy } = await withDuplicate();
    await user.edit(copy.id, { state: 'confirmed' });
    await user.edit(copy.id, { state: 'review', deleted: true });
    expect(await user.scansLeft()).toBe(8);
  });

  it('does not refund a receipt that only the device calls a duplicate', async () => {
    const { user, original, copy } = await withDuplicate();
    await user.edit(original.id, { duplicateOfId: copy.id });
    await user.edit(original.id, { deleted: true });
    expect(await user.scansLeft()).toBe(8);
  });

  it('does not refund or re-read a receipt that only the device calls failed', async () => {
    const { server, user, file, original } = await withDuplicate();
    await user.edit(original.id, { state: 'failed' });
    expect((await user.upload(file, { id: original.id })).body).toMatchObject({
      state: 'review',
      scansLeft: 8,
    });
    expect(server.reader.read).toHaveBeenCalledTimes(2);
  });
});
