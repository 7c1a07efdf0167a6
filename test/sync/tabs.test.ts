import { beforeEach, expect, test } from 'vitest';

import * as app from '@/store';

import { Device } from './support/device';
import { MINUTE, startMemoryServer } from './support/server';

/** As IndexedDB, but a tab is never told of the other's writes, which is the worst case. */
function sharedDisk() {
  const values = new Map();
  return {
    keys: async () => [...values.keys()],
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    async commit({ add, root, drop }) {
      if ((values.get(root.key) ?? null) !== root.expected) return false;
      for (const key of drop) values.delete(key);
      for (const [key, value] of [...add, [root.key, root.value]]) values.set(key, value);
      return true;
    },
  };
}

const server = startMemoryServer();
let left, right, openTab;
beforeEach(async () => {
  left = await Device.signedIn(server, undefined, { disk: sharedDisk() });
  const { disk, secrets, photoFiles, pick } = left.phone;
  openTab = () => Device.open(server, { disk, secrets, photoFiles });
  right = await openTab();
  right.phone.pick = pick;
});

const totalsIn = ({ state }) =>
  app
    .selectReceipts(state)
    .map(({ total }) => total)
    .sort();

test('two tabs saving at once keep each other’s outbox', async () => {
  await Promise.all([
    left.typeIn(1),
    right.typeIn(2),
    left.scan({ total: 3 }),
    right.scan({ total: 4 }),
  ]);
  await (await openTab()).sync();
  expect(totalsIn(await Device.signedIn(server, left.login))).toEqual([1, 2, 3, 4]);
});

test('one tab sending an edit does not take the other’s newer edit out of the outbox', async () => {
  const id = await left.typeIn(1);
  const other = await openTab();
  server.clock.pass(MINUTE);
  await other.edit(id, 2);
  await left.sync();
  await left.saved();
  await (await openTab()).sync();
  expect(totalsIn(await Device.signedIn(server, left.login))).toEqual([2]);
});

test('a tab left open never puts its user’s data in the next user’s account', async () => {
  await left.run(app.signOut());
  await left.enter();
  await expect(right.typeIn(1)).rejects.toThrow('unauthorized');
  for (const tab of [right, await openTab()]) {
    expect(app.selectUser(tab.state).email).toBe(left.login.email);
    expect([tab.state.receipts, tab.state.outbox]).toEqual([{}, {}]);
  }
});

test('signing out also clears what the other tab has just stored', async () => {
  await right.typeIn(1);
  await left.run(app.signOut());
  expect((await openTab()).state.receipts).toEqual({});
});
