import { newStore } from '@capazo/core/stores';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { inventHistory } from '@/dev/demo/history';
import * as app from '@/store';

import { Device, errorReply, FAULTS } from './support/device';
import { HOUR, MINUTE, startRealServer } from './support/server';

let server, phone, tablet;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  phone = await Device.signedIn(server);
  tablet = await Device.signedIn(server, phone.login);
});

async function shared(total) {
  const id = await phone.typeIn(total);
  await phone.sync();
  await tablet.sync();
  server.clock.pass(MINUTE);
  return id;
}

describe('sending', () => {
  test('work done offline survives a kill and goes up later', async () => {
    phone.phone.setConnected(false);
    const id = await phone.typeIn(250);
    await phone.restart();
    expect(app.selectWaiting(phone.state)).toEqual({ scans: 0, changes: 1, total: 1 });
    expect(app.selectPurchases(phone.state)).toMatchObject([{ id, total: 250 }]);

    phone.phone.setConnected(true);
    await phone.sync();
    await tablet.sync();
    expect(app.selectHasUnsentWork(phone.state)).toBe(false);
    expect(tablet.state.receipts).toEqual(phone.state.receipts);
    expect(tablet.state.products).toEqual(phone.state.products);
  });

  test.each(['lostRequest', 'lostReply', 'serverError', 'captivePortal'])(
    'a %s leaves the outbox as it was',
    async (fault) => {
      await phone.typeIn(250);
      const { outbox } = phone.state;
      phone.meddle = FAULTS[fault];
      await expect(phone.sync()).rejects.toThrow();
      expect(phone.state.outbox).toBe(outbox);
      expect(app.selectConnection(phone.state)).toBe('unreachable');
    },
  );

  test('an edit made while the last one is on its way is sent too', async () => {
    const id = await phone.typeIn(100);
    phone.once('POST /sync', async (send) => {
      const answer = await send();
      await phone.edit(id, 200);
      return answer;
    });
    await phone.sync();
    await tablet.sync();
    expect([phone, tablet].map(({ state }) => state.receipts[id].total)).toEqual([200, 200]);
  });

  test('a sync that changes nothing keeps identities and writes nothing', async () => {
    const id = await phone.typeIn(100);
    const [receipt, purchases] = [phone.state.receipts[id], app.selectPurchases(phone.state)];
    await phone.sync();
    await phone.saved();
    const { bytesWritten } = phone.phone.storage;
    await phone.sync();
    await phone.saved();
    expect(phone.state.receipts[id]).toBe(receipt);
    expect(app.selectPurchases(phone.state)).toBe(purchases);
    expect(phone.phone.storage.bytesWritten).toBe(bytesWritten);
  });

  test('what the server would refuse is refused at once, and nothing of it is kept', async () => {
    await expect(phone.typeIn(100, { purchasedAt: '2026-02-30' })).rejects.toThrow(
      'invalid_request',
    );
    expect([phone.state.receipts, phone.state.stores, phone.state.outbox]).toEqual([{}, {}, {}]);
  });
});

describe('conflicts', () => {
  test('the later edit wins, though the earlier came from a fast clock and arrived last', async () => {
    phone.skew = 5 * HOUR;
    const id = await shared(100);
    await phone.edit(id, 200);
    server.clock.pass(MINUTE);
    await tablet.edit(id, 300);
    await tablet.sync();
    await phone.sync();
    expect(phone.state.receipts[id].total).toBe(300);
  });

  test('an edit made while an older version is being pulled is kept', async () => {
    const id = await shared(100);
    await tablet.edit(id, 200);
    await tablet.sync();
    server.clock.pass(MINUTE);
    phone.once('GET /sync', (send) => phone.edit(id, 300).then(send));
    await phone.sync();
    await tablet.sync();
    expect(tablet.state.receipts[id].total).toBe(300);
  });

  test('a device adopts the stamp that the server gave its edit', async () => {
    phone.skew = 5 * HOUR;
    const id = await phone.typeIn(100);
    phone.once('GET /sync', FAULTS.lostRequest);
    await expect(phone.sync()).rejects.toThrow('unreachable');
    expect(Date.parse(phone.state.receipts[id].updatedAt)).toBe(server.clock.now());
  });

  test('two edits with the same stamp end as the one that arrived first', async () => {
    const id = await shared(100);
    await phone.edit(id, 200);
    await tablet.edit(id, 300);
    expect(tablet.state.receipts[id].updatedAt).toBe(phone.state.receipts[id].updatedAt);
    await phone.sync();
    await tablet.sync();
    expect(tablet.state.receipts[id].total).toBe(200);
  });

  test('meeting a store anew does not undo its renaming elsewhere', async () => {
    const store = { ...newStore('Hilltop Stores', null), name: 'Our shop' };
    await phone.run(
      app.saveRecords({ stores: [{ ...store, updatedAt: new Date().toISOString() }] }),
    );
    await phone.sync();
    await tablet.typeIn(100);
    await tablet.sync();
    expect(Object.values(tablet.state.stores)).toMatchObject([{ name: 'Our shop' }]);
  });

  test('a draft lasts through a restart, but not past an edit from another device', async () => {
    const id = await shared(100);
    phone.run(app.saveDraft(id, { total: '1,5' }));
    await phone.saved();
    await phone.restart();
    await phone.sync();
    expect(app.selectDraft(phone.state, id)).toEqual({ total: '1,5' });
    await tablet.edit(id, 300);
    await tablet.sync();
    await phone.sync();
    expect(app.selectDraft(phone.state, id)).toBeUndefined();
  });
});

describe('refusals', () => {
  const refuseTotal =
    (total) =>
    (send, _route, { body }) =>
      body?.includes(`"total":${total}`) ? errorReply(400, 'invalid_request') : send();

  test('a 4xx fails only the item at fault, which can be retried', async () => {
    const ids = [await phone.typeIn(100), await phone.typeIn(666), await phone.typeIn(300)];
    phone.meddle = refuseTotal(6.66);
    await phone.sync();
    await tablet.sync();
    expect(Object.keys(tablet.state.receipts)).toEqual([ids[0], ids[2]]);
    const failed = app.selectFailedItems(phone.state);
    expect(failed).toMatchObject([{ kind: 'receipts', id: ids[1], code: 'invalid_request' }]);
    expect(app.selectWaiting(phone.state).total).toBe(0);
    expect(app.selectHasUnsentWork(phone.state)).toBe(true);

    phone.meddle = FAULTS.none;
    await phone.run(app.retryFailedItem(failed[0].key));
    await phone.sync();
    await tablet.sync();
    expect(tablet.state.receipts[ids[1]].total).toBe(666);
  });

  test('dropping a refused edit goes back to what the server has, even offline', async () => {
    const id = await shared(100);
    await tablet.edit(id, 200);
    await tablet.sync();
    server.clock.pass(MINUTE);
    await phone.edit(id, 666);
    phone.meddle = refuseTotal(6.66);
    await phone.sync();
    expect(phone.state.receipts[id].total).toBe(666);

    phone.phone.setConnected(false);
    await phone.run(app.dropFailedItem(app.selectFailedItems(phone.state)[0].key));
    expect(phone.state.receipts).toEqual(tablet.state.receipts);
    expect(phone.state.outbox).toEqual({});
  });

  test('a proxy with a small size limit only makes the batches smaller', async () => {
    await phone.run(
      app.saveRecords(inventHistory({ country: 'uk', today: '2026-03-16', receipts: 40 })),
    );
    phone.meddle = async (send, _route, { body = '' }) =>
      body.length > 50_000 ? new Response('<h1>413</h1>', { status: 413 }) : send();
    await phone.sync();
    expect(phone.state.outbox).toEqual({});
  });
});

test('a new device gets a long history in pages, with progress, and resumes after a kill', async () => {
  const history = inventHistory({
    country: 'es',
    today: '2026-03-16',
    receipts: 1100,
    linesPerReceipt: 2,
  });
  await phone.run(app.saveRecords(history));
  await phone.sync();

  const fresh = await Device.open(server);
  await fresh.run(app.signIn(phone.login));
  expect(app.selectFirstSync(fresh.state)).toEqual({ received: 0, total: null });
  fresh.meddle = (send) => (fresh.count('GET /sync') === 2 ? FAULTS.lostRequest() : send());
  await expect(fresh.sync()).rejects.toThrow('unreachable');
  const total = 1 + Object.values(history).flat().length;
  expect(app.selectFirstSync(fresh.state)).toEqual({ received: 500, total });
  expect(app.selectHistoryComplete(fresh.state)).toBe(false);

  await fresh.saved();
  await fresh.restart();
  await fresh.sync();
  expect(fresh.count('GET /sync')).toBe(Math.ceil(total / 500) + 1);
  expect(app.selectFirstSync(fresh.state)).toBeNull();
  expect(fresh.state.receipts).toEqual(phone.state.receipts);
});
