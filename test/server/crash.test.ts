import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { renderReceipt } from '../../dev/receipts/render';
import { signUp } from './support/client';
import { serve } from './support/command';
import { tempFolder, uploadedFiles } from './support/folders';
import { TILL_ROWS, wireReceipt } from './support/samples';

const KILLS = Number(process.env.CAPAZO_TEST_KILLS ?? 4);
const UPLOADS_PER_ROUND = 4;

/** A zone where it is about noon, so that the daily count does not start again during the test. */
function middayZone() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** Uploads and syncs until the server dies, and notes what it acknowledged. */
function keepBusy(user, file) {
  const ids = Array.from({ length: UPLOADS_PER_ROUND }, () => randomUUID());
  const acknowledged = [];
  const uploads = ids.map(async (id) => {
    if ((await user.upload(file, { id })).status === 200)
      acknowledged.push({ id, state: 'review' });
  });
  const syncs = (async () => {
    for (;;) {
      const [{ id }] = await user.push({ receipts: [wireReceipt()] });
      acknowledged.push({ id, state: 'confirmed' });
    }
  })();
  return { user, ids, acknowledged, uploads, ended: Promise.allSettled([...uploads, syncs]) };
}

async function expectNothingLost({ user, acknowledged }) {
  expect((await user.refresh()).status).toBe(200);
  const { receipts, scansLeft } = await user.pull();
  const states = new Map(receipts.map(({ id, state }) => [id, state]));
  expect(acknowledged.filter(({ id, state }) => states.get(id) !== state)).toEqual([]);
  expect([...states.values()]).not.toContain('processing');
  expect(scansLeft).toBe(10 - receipts.filter(({ state }) => state === 'review').length);
  for (const { id, state } of receipts) {
    if (state !== 'confirmed') expect(await user.pictures(id)).toHaveLength(1);
  }
}

it(
  `loses no acknowledged write and no scan to ${KILLS} kills`,
  { timeout: KILLS * 90_000 },
  async () => {
    const [folder, file] = [tempFolder(), await renderReceipt(TILL_ROWS)];
    const server = await serve(folder);
    const rounds = [];

    for (let kill = 0; kill < KILLS; kill++) {
      const user = await signUp(server);
      user.timeZone = middayZone();
      const round = keepBusy(user, file);
      // Even rounds die while uploads arrive and are counted, odd ones while results are filed.
      if (kill % 2 === 1) await Promise.race(round.uploads);
      await sleep((20 + kill * 37) % 150);
      await server.stop('SIGKILL');
      await round.ended;

      Object.assign(server, await serve(folder));
      await expectNothingLost(round);
      for (const id of round.ids)
        expect((await user.upload(file, { id })).body.state).toBe('review');
      expect(await user.scansLeft()).toBe(10 - UPLOADS_PER_ROUND);
      rounds.push(round);
    }

    for (const round of rounds) await expectNothingLost(round);
    await server.stop('SIGTERM');
    expect(uploadedFiles(folder)).toHaveLength(KILLS * UPLOADS_PER_ROUND);
  },
);
