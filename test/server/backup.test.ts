import fs from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { refusal, signUp } from './support/client';
import { capazo } from './support/command';
import { filesHolding, tempFolder, uploadedFiles } from './support/folders';
import { extraction, photo, wireReceipt } from './support/samples';
import { holdNextCall, serverWithUser, testServer } from './support/server';

async function backUp(server, backups = tempFolder()) {
  const { stdout, ...result } = await capazo(['backup', backups], { CAPAZO_DATA: server.folder });
  expect(result).toEqual({ status: 0, stderr: '' });
  return { backups, snapshot: /Backed up to (.*)/.exec(stdout)[1] };
}

async function restore(server, source) {
  await server.stop();
  const result = await capazo(['restore', source], { CAPAZO_DATA: server.folder });
  await server.start();
  return result;
}

describe('a backup of a running server', () => {
  it('restores on another machine, with its photos and sign-ins', async () => {
    const { server, user } = await serverWithUser();
    const file = await photo();
    const { id } = (await user.upload(file)).body;
    const { cursor, ...before } = await user.pull();
    const { backups } = await backUp(server);

    const folder = path.join(tempFolder(), 'data');
    expect((await capazo(['restore', backups], { CAPAZO_DATA: folder })).status).toBe(0);
    user.server = await testServer({ folder });
    expect(await user.pull(cursor)).toMatchObject({ ...before, restarted: true });
    expect(await user.pictures(id)).toEqual([file]);
  });

  it('has a photo for every receipt, though uploads go on meanwhile', async () => {
    const { server, user } = await serverWithUser({ limits: { uploadsPerMinute: 100_000 } });
    const file = await photo();
    const addReceipt = async () => {
      const receipt = wireReceipt();
      await user.push({ receipts: [receipt] });
      await user.upload(file, { id: receipt.id });
    };
    await addReceipt();
    let isCopying = true;
    const copying = backUp(server).finally(() => (isCopying = false));
    while (isCopying) await addReceipt();

    user.server = await testServer();
    await restore(user.server, (await copying).snapshot);
    const withPhoto = (await user.pull()).receipts.filter(({ imageKey }) => imageKey);
    expect(withPhoto).not.toEqual([]);
    for (const { id } of withPhoto) expect(await user.pictures(id)).toEqual([file]);
  });

  it('removes the backups that are over 30 days old, and nothing else', async () => {
    const backups = tempFolder();
    const named = (daysAgo) =>
      `capazo-${new Date(Date.now() - daysAgo * 86_400_000).toISOString().replace(/[:.]/g, '-')}`;
    const kept = [named(29), 'capazo-notes', 'holiday photos'];
    for (const name of [named(31), `${named(40)}.partial`, ...kept])
      fs.mkdirSync(path.join(backups, name));
    const { snapshot } = await backUp(await testServer(), backups);
    expect(fs.readdirSync(backups).sort()).toEqual([...kept, path.basename(snapshot)].sort());
  });
});

describe('a restore', () => {
  it('loses nothing that a device holds, even of a scan or an account newer than the backup', async () => {
    const { server, user } = await serverWithUser();
    const early = (await user.upload(await photo())).body;
    const reading = holdNextCall(server.reader.read);
    const halfRead = user.upload(await photo());
    const finish = await reading;
    const { backups } = await backUp(server);
    finish(extraction({ total: 999 }));
    await halfRead;
    await user.edit(early.id, { state: 'confirmed', total: 5 });

    const file = await photo();
    const devices = [];
    for (const device of [user, await signUp(server)]) {
      const { id } = (await device.upload(file)).body;
      await device.refresh();
      await device.refresh();
      devices.push({ device, id, held: await device.pull() });
    }
    expect((await restore(server, backups)).status).toBe(0);
    expect((await user.receipt(early.id)).state).toBe('review');

    const contents = ({ receipts }) =>
      new Map(receipts.map(({ updatedAt, ...receipt }) => [receipt.id, receipt]));
    for (const { device, id, held } of devices) {
      expect((await device.refresh()).status).toBe(200);
      expect((await device.pull(held.cursor)).restarted).toBe(true);
      await device.push(held);
      expect(contents(await device.pull())).toEqual(contents(held));
      expect(await device.pictures(id)).toEqual([file]);
    }
  });

  it('does not bring back a deleted account or an ended sign-in', async () => {
    const { server, user } = await serverWithUser();
    const other = await signUp(server);
    await user.upload(await photo());
    const { backups } = await backUp(server);
    await user.call('DELETE', '/account');
    await other.post('/auth/logout', other.tokens);
    await restore(server, backups);

    expect(await user.signIn()).toMatchObject(refusal(403, 'account_deleted'));
    for (const trace of [user.user.email, 'quince'])
      expect(filesHolding(server.folder, trace)).toEqual([]);
    expect(uploadedFiles(server.folder)).toEqual([]);
    expect((await other.refresh()).status).toBe(401);
  });

  it('replaces a damaged database with the latest backup, and says what that means', async () => {
    const { server, user } = await serverWithUser();
    const { backups } = await backUp(server);
    await user.push({ receipts: [wireReceipt()] });
    await backUp(server, backups);
    await server.stop();
    fs.writeFileSync(path.join(server.folder, 'capazo.sqlite'), 'noise'.repeat(1000));

    expect(await restore(server, backups)).toMatchObject({
      status: 0,
      stderr: expect.stringContaining('damaged'),
    });
    expect((await user.pull()).receipts).toHaveLength(1);
  });

  it('changes nothing while the server runs, or from a missing or damaged backup', async () => {
    const { server, user } = await serverWithUser();
    const { backups, snapshot } = await backUp(server);
    await user.push({ receipts: [wireReceipt()] });
    const before = await user.pull();
    const failure = (words) => ({ status: 1, stderr: expect.stringContaining(words) });

    expect(await capazo(['restore', backups], { CAPAZO_DATA: server.folder })).toMatchObject(
      failure('Stop it first'),
    );
    expect(await restore(server, tempFolder())).toMatchObject(failure('no Capazo backup'));
    for (const bytes of [20_000, 0]) {
      fs.truncateSync(path.join(snapshot, 'capazo.sqlite'), bytes);
      expect(await restore(server, backups)).toMatchObject(failure('is damaged'));
    }
    expect(await user.pull()).toEqual(before);
  });
});
