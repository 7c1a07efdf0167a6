import { rm } from 'node:fs/promises';
import path from 'node:path';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { backUp } from '@/server/src/backup/backup';
import { restoreBackup } from '@/server/src/backup/restore';
import { dataFolderAt } from '@/server/src/storage/data-folder';
import * as app from '@/store';

import { Device, FAULTS } from './support/device';
import { noteIn } from './support/receipts';
import { MINUTE, startRealServer } from './support/server';

let server;
beforeEach(async () => {
  server = await startRealServer();
});
afterEach(() => server.close());

test.each([
  ['over the live data', () => {}],
  ['after the server’s disk was lost', () => rm(server.dataFolder, { recursive: true })],
])('devices lose nothing when a backup is restored %s', async (_how, disaster) => {
  const phone = await Device.signedIn(server);
  const [edited, deleted] = [await phone.typeIn(1), await phone.typeIn(2), await phone.typeIn(3)];
  await phone.sync();
  const tablet = await Device.signedIn(server, phone.login);
  const backups = path.join(server.folder, 'backups');
  await backUp(dataFolderAt(server.dataFolder), backups, new Date().toISOString());

  server.clock.pass(MINUTE);
  await phone.edit(edited, 4);
  const scanned = await phone.scan({ total: 5 });
  await phone.sync();
  await tablet.sync();
  server.clock.pass(MINUTE);
  await phone.run(app.deleteReceipt(deleted));
  await phone.run(app.updatePreferences({ theme: 'dark' }));
  await phone.sync();

  await server.whileStopped(async () => {
    await disaster();
    await restoreBackup(backups, server.dataFolder);
  });
  const pushed = [];
  tablet.meddle = (send, route, { body }) => {
    if (route === 'POST /sync') pushed.push(...(JSON.parse(body).receipts ?? []));
    return send();
  };
  await tablet.sync();
  expect(
    pushed.map(({ id }) => id),
    'only what the backup lacks',
  ).toEqual([edited, scanned]);

  // The phone is killed between learning of the restore and acting on it.
  phone.once('POST /sync', FAULTS.lostRequest);
  await expect(phone.sync()).rejects.toThrow('unreachable');
  await phone.saved();
  await phone.restart();
  await phone.sync();
  await tablet.sync();

  const newcomer = await Device.signedIn(server, phone.login);
  expect(
    app
      .selectReceipts(newcomer.state)
      .map(({ total }) => total)
      .sort(),
  ).toEqual([3, 4, 5]);
  expect(app.selectTheme(newcomer.state)).toBe('dark');
  for (const { state } of [phone, tablet]) {
    expect([state.receipts, state.outbox]).toEqual([newcomer.state.receipts, {}]);
  }
  await newcomer.run(app.loadPictures(scanned));
  const [photo] = newcomer.phone.files.values();
  expect(noteIn(await photo.arrayBuffer())).toEqual({ total: 5 });
});
