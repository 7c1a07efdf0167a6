import { expect, it } from 'vitest';

import { refusal, signUp } from './support/client';
import { filesHolding, uploadedFiles } from './support/folders';
import { at, DAY, extraction, photo, wireLine, wireReceipt } from './support/samples';
import { eventually, holdNextCall, serverWithUser } from './support/server';

const DELETED = refusal(403, 'account_deleted');

it("leaves no file that holds the user's address, products or photos", async () => {
  const { server, user } = await serverWithUser();
  const neighbour = await signUp(server);
  const { id } = (await user.upload(await photo())).body;
  const { url } = (await user.get(`/receipts/${id}/image-url`)).body;
  // Interleaved and rewritten rows leave stale copies in shared pages, free pages and the log.
  for (let round = 0; round < 40; round++) {
    const receipt = wireReceipt({
      lines: Array(round).fill(wireLine({ rawName: 'MEDLAR CHEESE' })),
    });
    await user.push({ receipts: [receipt] });
    await neighbour.push({ receipts: [wireReceipt()] });
    await user.push({
      receipts: [{ ...receipt, lines: receipt.lines.slice(0, 2), updatedAt: at(0) }],
    });
  }
  const traces = [user.user.email, 'quince', 'medlar', 'tesco', id];
  for (const trace of traces) expect(filesHolding(server.folder, trace)).not.toEqual([]);

  expect((await user.call('DELETE', '/account')).status).toBe(204);
  for (const trace of traces) expect(filesHolding(server.folder, trace)).toEqual([]);
  expect(uploadedFiles(server.folder)).toEqual([]);
  expect((await neighbour.get(url)).status).toBe(403);
  expect((await neighbour.pull()).receipts).toHaveLength(40);
});

it('tells old tokens and the old password so for 30 days, and nobody else', async () => {
  const { server, user } = await serverWithUser();
  const tablet = await user.otherDevice();
  await user.call('DELETE', '/account');
  server.time += 29 * DAY;
  await server.restart();

  expect(await tablet.refresh()).toMatchObject(DELETED);
  expect(await tablet.post('/auth/logout', tablet.tokens)).toMatchObject(DELETED);
  expect(await tablet.signIn()).toMatchObject(DELETED);
  expect((await tablet.signIn(user.user.email, 'a wrong password')).status).toBe(401);

  server.time += 2 * DAY;
  await server.restart();
  expect(await tablet.signIn()).toMatchObject(refusal(401, 'invalid_credentials'));
});

it('lets the address register again, as a new and empty account', async () => {
  const { server, user } = await serverWithUser();
  await user.upload(await photo());
  await user.call('DELETE', '/account');
  const again = await signUp(server, { email: user.user.email });

  expect((await again.signIn()).status).toBe(200);
  expect(await again.pull()).toMatchObject({ receipts: [], products: [], scansLeft: 10 });
  expect(await user.get('/sync')).toMatchObject(DELETED);
});

it('keeps nothing of a scan that was being read', async () => {
  const { server, user } = await serverWithUser();
  const reading = holdNextCall(server.reader.read);
  const upload = user.upload(await photo());
  const finish = await reading;
  await user.call('DELETE', '/account');
  finish(extraction());

  expect(await upload).toMatchObject(DELETED);
  expect(uploadedFiles(server.folder)).toEqual([]);
  expect(filesHolding(server.folder, 'quince')).toEqual([]);
});

it('keeps nothing of a photo that was being developed', async () => {
  const { server, user } = await serverWithUser();
  const developing = holdNextCall(server.reader.pictures);
  await user.upload(await photo());
  const finish = await developing;
  const deletion = user.call('DELETE', '/account');
  await eventually(async () => expect(await user.get('/sync')).toMatchObject(DELETED));
  finish([await photo()]);

  expect((await deletion).status).toBe(204);
  expect(uploadedFiles(server.folder)).toEqual([]);
});
