import { LIMITS } from '@capazo/core/entities';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import * as app from '@/store';

import { Device, FAULTS } from './support/device';
import { noteIn, photoOf, read } from './support/receipts';
import { DAY, MINUTE, startRealServer } from './support/server';

let server, phone, reads, finished;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  phone = await Device.signedIn(server);
  [reads, finished] = [[], []];
  server.read = (files) => {
    reads.push(noteIn(files[0]).total);
    return read(files);
  };
  const effect = ({ payload }) => finished.push([payload.receipt.state, payload.waited]);
  phone.run(app.addAppListener({ actionCreator: app.scanFinished, effect }));
});

const scansLeft = () => app.selectAllowance(phone.state).scansLeft;

test('a scan goes from queued through processing to review, with its store', async () => {
  const id = await phone.scan({ total: 240 });
  expect(phone.state.receipts[id].state).toBe('queued');
  let during;
  phone.once('POST /receipts', (send, { onProgress }) => {
    onProgress(0.5);
    during = [phone.state.receipts[id].state, app.selectScanProgress(phone.state, id), scansLeft()];
    return send();
  });
  await phone.sync();
  expect(during).toEqual(['processing', { step: 'uploading', fraction: 0.5 }, 9]);
  expect(phone.state.stores[phone.state.receipts[id].storeId].name).toBe('Corner Larder');
  expect(app.selectScanProgress(phone.state, id)).toBeNull();
  expect([finished, scansLeft()]).toEqual([[['review', false]], 9]);
});

test('scans past the limit wait their turn without holding up edits', async () => {
  const totals = Array.from({ length: 12 }, (_, index) => index + 1);
  const ids = [];
  for (const total of totals) ids.push(await phone.scan({ total }));
  await phone.typeIn(999);
  await phone.sync();
  expect(reads).toEqual(totals.slice(0, 10));
  expect(app.selectWaiting(phone.state)).toEqual({ scans: 2, changes: 0, total: 2 });
  expect(app.selectScanProgress(phone.state, ids[10])).toEqual({ step: 'limit' });

  server.clock.pass(DAY);
  await phone.sync();
  expect(reads).toEqual(totals);
  expect([finished.at(-1), scansLeft()]).toEqual([['review', true], 8]);
});

test('a scan stays queued when another device has just used the last of the limit', async () => {
  const tablet = await Device.signedIn(server, phone.login);
  for (let total = 1; total <= 10; total++) await tablet.scan({ total });
  const id = await phone.scan({ total: 11 });
  phone.once('POST /receipts', (send) => tablet.sync().then(send));
  await phone.sync();
  expect(phone.state.receipts[id].state).toBe('queued');
  expect(app.selectScanProgress(phone.state, id)).toEqual({ step: 'limit' });
});

test('an upload whose answer was lost is not sent again', async () => {
  const id = await phone.scan({ total: 240 });
  phone.once('POST /receipts', FAULTS.lostReply);
  await expect(phone.sync()).rejects.toThrow('unreachable');
  expect(phone.state.receipts[id].state).toBe('queued');
  await phone.sync();
  expect([finished, phone.count('POST /receipts'), scansLeft()]).toEqual([
    [['review', true]],
    1,
    9,
  ]);
});

test('a failure that the device was never told of is tried again by itself', async () => {
  await phone.scan({ unreadable: true });
  phone.once('POST /receipts', FAULTS.lostReply);
  await expect(phone.sync()).rejects.toThrow('unreachable');
  server.read = () => read([photoOf({ total: 240 })]);
  await phone.sync();
  expect([finished, scansLeft()]).toEqual([[['review', true]], 9]);
});

test('a photo that cannot be read blocks nothing, and any device can retry it', async () => {
  const id = await phone.scan({ unreadable: true });
  await phone.scan({ total: 240 });
  await phone.sync();
  expect(finished.map(([state]) => state)).toEqual(['failed', 'review']);
  expect([phone.state.outbox, scansLeft()]).toEqual([{}, 9]);

  const tablet = await Device.signedIn(server, phone.login);
  expect(tablet.state.receipts).toEqual(phone.state.receipts);
  server.read = () => read([photoOf({ total: 500 })]);
  await tablet.run(app.retryScan(id));
  await tablet.sync();
  await phone.sync();
  expect(phone.state.receipts[id]).toMatchObject({ state: 'review', total: 500 });
});

test('a file that the server refuses fails alone, and dropping it removes it', async () => {
  const id = await phone.run(app.queueScan([phone.phone.pick('a shopping list')]));
  await phone.scan({ total: 240 });
  await phone.sync();
  const [failed] = app.selectFailedItems(phone.state);
  expect(failed).toMatchObject({ kind: 'scan', id, code: 'unsupported_file' });
  expect(phone.state.receipts[id]).toMatchObject({ state: 'failed', rejectReason: failed.code });
  expect(reads).toEqual([240]);

  await phone.run(app.dropFailedItem(failed.key));
  await phone.sync();
  expect(app.selectReceipts(phone.state)).toMatchObject([{ total: 240 }]);
  await vi.waitUntil(() => phone.phone.files.size === 1, MINUTE);
});

test.each([
  ['typed in', (id) => phone.edit(id, 777), { state: 'confirmed', total: 777 }],
  ['deleted', (id) => phone.run(app.deleteReceipt(id)), { deleted: true }],
])('a receipt %s during its upload is not overwritten by the result', async (_, act, outcome) => {
  const id = await phone.scan({ total: 240 });
  phone.once('POST /receipts', async (send) => {
    await act(id);
    server.clock.pass(MINUTE);
    return send();
  });
  await phone.sync();
  const tablet = await Device.signedIn(server, phone.login);
  expect(tablet.state.receipts[id]).toMatchObject(outcome);
  expect(phone.state.receipts).toEqual(tablet.state.receipts);
  expect(finished).toEqual([]);
});

test('a result never replaces what was typed, even under an earlier stamp', async () => {
  const id = await phone.scan({ total: 240 });
  server.clock.pass(MINUTE);
  phone.once('POST /receipts', FAULTS.lostReply);
  await expect(phone.sync()).rejects.toThrow('unreachable');
  phone.skew = -DAY;
  phone.once('GET /sync', (send) => phone.edit(id, 777).then(send));
  await phone.sync();
  expect((await Device.signedIn(server, phone.login)).state.receipts[id].total).toBe(777);
});

test('a queued receipt that is typed in keeps its photo and costs no scan', async () => {
  const id = await phone.scan({ total: 240 });
  await phone.edit(id, 777);
  expect([scansLeft(), app.selectWaiting(phone.state).total]).toEqual([10, 1]);
  await phone.sync();
  expect(phone.state.receipts[id]).toMatchObject({ total: 777, imageKey: expect.any(String) });
  expect([reads, scansLeft()]).toEqual([[], 10]);
});

test('pictures once seen stay visible offline, and a lost file is fetched again', async () => {
  const id = await phone.scan({ total: 240 });
  await phone.sync();
  const tablet = await Device.signedIn(server, phone.login);
  const [uris] = await Promise.all([1, 2].map(() => tablet.run(app.loadPictures(id))));
  expect([uris.length, tablet.phone.files.size]).toEqual([1, 1]);
  await tablet.saved();
  await tablet.restart();
  tablet.phone.setConnected(false);
  expect(await tablet.run(app.loadPictures(id))).toEqual(uris);

  tablet.phone.files.clear();
  await expect(tablet.run(app.loadPictures(id))).rejects.toThrow('unreachable');
  tablet.phone.setConnected(true);
  expect(await tablet.run(app.loadPictures(id))).toHaveLength(1);
});

test('a file that the device cannot show gets its picture from the server', async () => {
  const file = phone.phone.pick(photoOf({ total: 240 }), 'application/octet-stream');
  const id = await phone.run(app.queueScan([file]));
  expect(await phone.run(app.loadPictures(id))).toEqual([]);
  await phone.sync();
  expect(await phone.run(app.loadPictures(id))).toHaveLength(1);
  expect(phone.count(`GET /receipts/${id}/image-url`)).toBe(1);
});

test('files past a limit are refused at once and leave nothing behind', async () => {
  const { pick, files } = phone.phone;
  const queue = (picked) => phone.run(app.queueScan(picked));
  await expect(queue(Array.from({ length: 7 }, () => pick('x')))).rejects.toThrow(
    'too_many_photos',
  );
  const huge = pick(new Uint8Array(LIMITS.fileBytes + 1));
  await expect(queue([pick('x'), huge])).rejects.toThrow('file_too_large');
  await expect(queue([{ uri: 'gone', mimeType: 'image/jpeg' }])).rejects.toThrow('photo_missing');
  expect([phone.state.receipts, files.size]).toEqual([{}, 0]);
});

test('on a full disk, photos that the server has make room for a new one', async () => {
  const sent = await phone.scan({ total: 1 });
  await phone.sync();
  const { photoFiles, files } = phone.phone;
  const { copy } = photoFiles;
  photoFiles.copy = (...args) => (files.size ? Promise.reject(new Error('ENOSPC')) : copy(...args));

  const queued = await phone.scan({ total: 2 });
  expect(Object.keys(phone.state.photos)).toEqual([queued]);
  await expect(phone.scan({ total: 3 })).rejects.toThrow('storage_full');
  expect([Object.keys(phone.state.receipts), files.size]).toEqual([[sent, queued], 1]);
});

test('a start removes old files that no receipt holds, and spares fresh ones', async () => {
  await phone.scan({ total: 1 });
  const { files } = phone.phone;
  const kept = [...files.keys(), `${server.clock.now() + 2 * DAY}-other-tab.jpg`];
  files.set(`${server.clock.now()}-leftover.jpg`, new Blob([])).set(kept[1], new Blob([]));
  server.clock.pass(2 * DAY);
  await phone.restart();
  await vi.waitFor(() => expect([...files.keys()]).toEqual(kept), MINUTE);
});
