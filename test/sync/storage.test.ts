import { beforeAll, describe, expect, test, vi } from 'vitest';

import { inventHistory } from '@/dev/demo/history';
import { AndroidStorage, createTestPlatform } from '@/dev/memory-platform';
import { MANIFEST_KEY } from '@/services/storage/manifest';
import { orderedDisk } from '@/services/storage/orderedDisk';
import { PagedStore } from '@/services/storage/pagedStore';
import * as app from '@/store';
import { createAppStore } from '@/store/createAppStore';

import { Device } from './support/device';
import { startMemoryServer } from './support/server';

const KB = 1024;
const server = startMemoryServer();

/** Another start from a copy of a device's disk. */
const copyOf = ({ phone }) =>
  Device.open(server, {
    storage: new AndroidStorage(phone.storage.values),
    secrets: phone.secrets,
  });

const keyOf = ({ phone }, table) =>
  [...phone.storage.values.keys()].find((key) => key.startsWith(`capazo/${table}`));

describe('5,000 receipts of 25 lines', () => {
  let full;
  beforeAll(async () => {
    full = await Device.signedIn(server);
    const size = { receipts: 5000, days: 1800, linesPerReceipt: 25 };
    await full.run(app.saveRecords(inventHistory({ country: 'es', today: '2026-03-16', ...size })));
  });

  test('take no value near the 2 MB row limit, and open whole', async () => {
    const sizes = Array.from(full.phone.storage.values.values(), (value) =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...sizes)).toBeLessThan(200 * KB);
    const { state } = await copyOf(full);
    expect(app.selectPurchases(state)).toHaveLength(5000);
    for (const table of ['receipts', 'products', 'outbox']) {
      const differs = ([id, row]) => JSON.stringify(state[table][id]) !== JSON.stringify(row);
      expect(Object.entries(full.state[table]).find(differs)).toBeUndefined();
    }
  });

  test('are hardly rewritten when one is saved', async () => {
    const device = await copyOf(full);
    await device.saved();
    const { storage } = device.phone;
    storage.bytesWritten = 0;
    await device.edit(app.selectPurchases(device.state)[2500].id, 100);
    expect(storage.bytesWritten).toBeLessThan(storage.bytesUsed / 25);
  });

  test('open with the newest first, and a save made meanwhile loses none of the rest', async () => {
    const storage = new AndroidStorage(full.phone.storage.values);
    const device = new Device(server, { storage });
    device.app = createAppStore(device.phone);
    await device.app.ready;
    const early = app.selectPurchases(device.state);
    expect(app.selectHistoryLoading(device.state)).toBe(true);
    expect(early.length).toBeLessThan(500);
    expect(early.slice(0, 100)).toEqual(app.selectPurchases(full.state).slice(0, 100));

    await device.typeIn(100, { purchasedAt: '2022-01-01' });
    await device.restart();
    expect(app.selectPurchases(device.state)).toHaveLength(5001);
  });
});

test('the largest receipt that is allowed can be read back', async () => {
  const device = await Device.signedIn(server);
  await device.typeIn(100);
  const [receipt] = app.selectPurchases(device.state);
  const [name, productId] = ['€'.repeat(120), '€'.repeat(260)];
  const line = { ...receipt.lines[0], rawName: name, name, productId };
  const lines = Array.from({ length: 1000 }, (_, index) => ({ ...line, id: String(index) }));
  await device.run(app.saveRecords({ receipts: [{ ...receipt, lines }] }));
  await device.restart();
  expect(device.state.receipts[receipt.id].lines).toEqual(lines);
});

test('a kill between any two writes leaves the store as it was, or with the whole change', async () => {
  const original = await Device.signedIn(server);
  const id = await original.typeIn(100);
  await original.sync();
  await original.saved();
  const contents = ({ state: { receipts, stores, products, outbox } }) => ({
    receipts,
    stores,
    products,
    outbox,
  });

  const outcomes = new Set();
  for (let writes = 0; writes < 12; writes++) {
    const device = await copyOf(original);
    device.phone.storage.writesLeft = writes;
    const elsewhere = { purchasedAt: '2025-12-01', storeName: 'Dock Market', product: 'Plum jam' };
    const wasSaved = await device.edit(id, 200, elsewhere).then(
      () => true,
      () => false,
    );
    const changed = contents(device);
    await device.restart();
    expect(contents(device)).toEqual(wasSaved ? changed : contents(original));
    outcomes.add(wasSaved);

    await device.saved();
    const { values } = device.phone.storage;
    expect(values.size, 'leftovers are swept').toBe(
      JSON.parse(values.get(MANIFEST_KEY)).pages.length + 1,
    );
    expect(device.phone.reported).toEqual([]);
  }
  expect(outcomes).toEqual(new Set([false, true]));
});

test('a full disk is reported, and the change is stored once there is room', async () => {
  const device = await Device.signedIn(server);
  const { storage, reported } = device.phone;
  storage.capacityBytes = storage.bytesUsed;
  await expect(device.typeIn(100)).rejects.toThrow('storage_full');
  expect([app.selectStorageFull(device.state), reported.length]).toEqual([true, 1]);

  storage.capacityBytes = Infinity;
  await device.typeIn(200);
  expect(app.selectStorageFull(device.state)).toBe(false);
  await device.restart();
  expect(app.selectPurchases(device.state)).toHaveLength(2);
});

describe('what cannot be read', () => {
  async function deviceWithUnsentWork() {
    const device = await Device.signedIn(server);
    await device.typeIn(100, { purchasedAt: '2026-01-05' });
    await device.sync();
    await device.typeIn(200, { purchasedAt: '2026-02-05' });
    await device.scan({ total: 300 });
    return device;
  }

  test.each([
    'receipts/2026-01',
    'receipts/open',
    'outbox',
    'photos',
    'users',
    'slices',
    'manifest',
  ])('damage to %s loses no receipt', async (table) => {
    const device = await deviceWithUnsentWork();
    const key = keyOf(device, table);
    const truncated = device.phone.storage.values.get(key).slice(0, -9);
    device.phone.storage.values.set(key, truncated);
    await device.restart();
    expect(device.phone.reported).toHaveLength(1);
    await device.enter(device.login);
    await device.restart();

    for (const { state } of [device, await Device.signedIn(server, device.login)]) {
      expect(app.selectReceipts(state).map(({ total }) => total)).toEqual([300, 200, 100]);
    }
    expect(device.phone.reported).toEqual([]);
    if (key === MANIFEST_KEY) return;
    expect(device.phone.storage.values.get(key), 'it is kept').toBe(truncated);
    await device.run(app.signOut());
    expect(device.phone.storage.values.has(key)).toBe(false);
  });

  test.each([
    ['newer_release', (storage) => storage.values.set(MANIFEST_KEY, '{"format":99}')],
    [
      'storage_unreadable',
      (storage) => vi.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('Locked')),
    ],
  ])('%s leaves the store untouched', async (code, spoil) => {
    const { phone } = await deviceWithUnsentWork();
    const storage = new AndroidStorage(phone.storage.values);
    spoil(storage);
    const before = new Map(storage.values);
    const { secrets, photoFiles } = phone;
    const { store, ready } = createAppStore(createTestPlatform({ storage, secrets, photoFiles }));
    await expect(ready).rejects.toThrow(code);
    await expect(store.dispatch(app.updatePreferences({ theme: 'dark' }))).rejects.toThrow(code);
    expect([storage.values, phone.keychain.size, phone.files.size]).toEqual([before, 2, 1]);
  });
});

test('rows of an older format are migrated as they are read', async () => {
  const disk = orderedDisk(new AndroidStorage());
  const codec = { encode: (row) => row, decode: (row) => row, groupOf: (row) => row.group };
  const open = async (migrations) => {
    const pages = new PagedStore(
      disk,
      { codecs: { notes: codec }, readLast: [], migrations },
      vi.fn(),
    );
    await pages.readStart();
    return pages;
  };
  await (await open([])).save({ notes: { old: { group: 'a', pence: 1 } } });

  const migrations = [(_table, { pence, ...row }) => ({ ...row, mills: pence * 10 })];
  const upgraded = await open(migrations);
  const notes = { ...upgraded.snapshot().notes, fresh: { group: 'b', mills: 20 } };
  await upgraded.save({ notes });
  expect(notes.old).toEqual({ group: 'a', mills: 10 });
  expect((await open(migrations)).snapshot()).toEqual({ notes });
  await expect(open([])).rejects.toThrow('newer_release');
});
