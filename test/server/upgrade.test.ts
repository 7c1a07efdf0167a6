/** Every release must open a data folder written by 1.0. Never regenerate the fixture. */
import fs from 'node:fs';

import { pullReplySchema } from '@capazo/core/api';
import { expect, it } from 'vitest';

import pulled from '../fixtures/server-1.0/pulled.json';
import { Client, hashOf } from './support/client';
import { tempFolder } from './support/folders';
import { testServer } from './support/server';

it('opens a 1.0 data folder with its account, records, photos and scan count', async () => {
  const folder = tempFolder();
  fs.cpSync(new URL('../fixtures/server-1.0/folder', import.meta.url), folder, { recursive: true });
  const user = new Client(await testServer({ folder }));
  expect((await user.signIn('ana@example.org')).status).toBe(200);

  const held = await user.pull();
  expect(held).toMatchObject(pulled);
  expect(pullReplySchema.safeParse(held).error).toBeUndefined();

  const [original, duplicate] = pulled.receipts;
  const pictures = await user.pictures(original.id);
  expect(hashOf(pictures)).toBe(original.imageHash);
  expect((await user.upload(pictures, { id: original.id })).body).toMatchObject({
    total: 2.4,
    scansLeft: 8,
  });
  await user.edit(duplicate.id, { deleted: true });
  expect(await user.scansLeft()).toBe(9);
  expect((await user.get('/export')).status).toBe(200);
});
