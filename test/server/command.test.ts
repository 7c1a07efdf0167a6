import fs from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';

import { renderReceipt } from '../../dev/receipts/render';
import { signUp } from './support/client';
import { capazo, serve } from './support/command';
import { entriesUnder, tempFolder } from './support/folders';
import { TILL_ROWS } from './support/samples';
import { serverWithUser, testServer } from './support/server';

async function expectFailure(args, env, words) {
  const result = await capazo(args, { CAPAZO_DATA: tempFolder(), CAPAZO_PORT: '0', ...env });
  expect(result).toEqual({ status: 1, stdout: '', stderr: expect.stringContaining(words) });
  expect(result.stderr).not.toMatch(/^\s+at /m);
}

it('lists its commands, and refuses others', async () => {
  const { status, stdout } = await capazo(['--help']);
  expect(status).toBe(0);
  expect(stdout).toMatch(/serve.*read.*backup.*restore.*reset-link.*CAPAZO_PORT/s);
  await expectFailure(['scan'], {}, 'unknown command');
  await expectFailure(['read'], {}, 'missing required argument');
});

it('reads files in order, with a line for each, and fails at the end for those it could not', async () => {
  const folder = tempFolder();
  const [missing, receipt, notes, huge] = ['gone.jpg', 'año 1.jpg', 'notes.txt', 'film.jpg'].map(
    (name) => path.join(folder, name),
  );
  fs.writeFileSync(receipt, await renderReceipt(TILL_ROWS));
  fs.writeFileSync(notes, 'Buy quinces');
  fs.writeFileSync(huge, Buffer.alloc(26 * 2 ** 20));

  const { status, stdout } = await capazo(['read', missing, receipt, notes, folder, huge]);
  expect(status).toBe(1);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { file: missing, error: 'There is no such file.' },
    expect.objectContaining({
      file: receipt,
      ms: expect.any(Number),
      isReceipt: true,
      total: 5.45,
    }),
    { file: notes, error: expect.stringContaining('PDF') },
    { file: folder, error: expect.stringContaining('folder') },
    { file: huge, error: expect.stringContaining('25 MB') },
  ]);
});

describe('serve', () => {
  it('reads a receipt, keeps its data private, and stops cleanly', async () => {
    const folder = tempFolder();
    fs.chmodSync(folder, 0o755);
    const server = await serve(folder);
    const user = await signUp(server);
    expect((await user.get('/health')).status).toBe(200);
    expect((await user.upload(await renderReceipt(TILL_ROWS))).body.total).toBe(5.45);

    expect((await server.stop('SIGTERM')).status).toBe(0);
    expect(fs.readdirSync(folder)).not.toContain('capazo.sqlite-wal');
    expect(
      [folder, ...entriesUnder(folder)].filter((entry) => fs.statSync(entry).mode & 0o077),
    ).toEqual([]);
  });

  it('explains a wrong setting, a port in use and a data folder in use', async () => {
    const other = await testServer();
    await expectFailure(['serve'], { CAPAZO_PORT: 'http' }, 'CAPAZO_PORT must be');
    await expectFailure(['serve'], { CAPAZO_PORT: new URL(other.url).port }, 'already in use');
    await expectFailure(['serve'], { CAPAZO_DATA: other.folder }, 'already running');
    await expectFailure(
      ['serve'],
      { CAPAZO_DATA: path.join(other.folder, 'secret.key') },
      'CAPAZO_DATA',
    );
  });

  it('refuses a database from a newer release, and leaves it as it is', async () => {
    const folder = tempFolder();
    const file = path.join(folder, 'capazo.sqlite');
    new Sqlite(file).exec('PRAGMA user_version = 999').close();
    const before = fs.readFileSync(file);
    await expectFailure(['serve'], { CAPAZO_DATA: folder }, 'newer release');
    expect(fs.readFileSync(file)).toEqual(before);
  });
});

describe('reset-link', () => {
  it('prints a link that the running server honours', async () => {
    const { server, user } = await serverWithUser({ now: Date.now });
    const env = { CAPAZO_DATA: server.folder, CAPAZO_PUBLIC_URL: 'https://capazo.example.org' };
    const link = new URL(
      (await capazo(['reset-link', ` ${user.user.email.toUpperCase()}`], env)).stdout,
    );
    expect(link.origin + link.pathname).toBe('https://capazo.example.org/new-password');

    const password = 'a brand new password';
    await user.post('/auth/reset/confirm', { token: link.searchParams.get('token'), password });
    expect((await user.signIn(user.user.email, password)).status).toBe(200);
  });

  it('explains an unknown address and a wrong data folder', async () => {
    const args = ['reset-link', 'nobody@example.org'];
    await expectFailure(args, { CAPAZO_DATA: (await testServer()).folder }, 'no account');
    await expectFailure(args, {}, 'no Capazo database');
  });
});
