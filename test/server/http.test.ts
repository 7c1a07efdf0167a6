import fs from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { Client, PASSWORD, refusal } from './support/client';
import { tempFolder } from './support/folders';
import { photo } from './support/samples';
import { serverWithUser, testServer } from './support/server';

const PAGE = '<!doctype html><title>Capazo</title>';
const BUNDLE = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const NAVIGATION = { Accept: 'text/html,*/*;q=0.8' };

async function browser() {
  const webRoot = path.join(tempFolder(), '.cache', 'web');
  const files = { 'index.html': PAGE, 'sw.js': '', [BUNDLE]: 'render();'.repeat(500) };
  for (const [name, content] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(webRoot, name)), { recursive: true });
    fs.writeFileSync(path.join(webRoot, name), content);
  }
  return new Client(await testServer({ webRoot }));
}

describe('the web app', () => {
  it('is the page at each of its own paths', async () => {
    const client = await browser();
    for (const screen of [
      '/',
      '/new-password?token=a',
      '/receipt/1',
      '/product/product%3Amilk%201.5',
      '/settings/account',
    ]) {
      const { body, headers } = await client.get(screen, NAVIGATION);
      expect([String(body), headers.get('Cache-Control')]).toEqual([PAGE, 'no-cache']);
      expect((await client.get(screen)).status).toBe(200);
    }
  });

  it('stands in for neither the API nor a missing file', async () => {
    const client = await browser();
    for (const address of ['/receipts/1', '/auth/login', '/images/a', '/_expo/gone.js']) {
      expect(await client.get(address, NAVIGATION)).toMatchObject(refusal(404, 'not_found'));
    }
    expect(await client.get('/nothing')).toMatchObject(refusal(404, 'not_found'));
    expect(await client.post('/history', {})).toMatchObject(refusal(404, 'not_found'));
    expect(await client.get('/receipts/%E0/image-url')).toMatchObject(
      refusal(400, 'invalid_request'),
    );
  });

  it('is compressed, and cached for good only where a name holds a hash', async () => {
    const client = await browser();
    const { headers } = await client.get(BUNDLE, { 'Accept-Encoding': 'gzip' });
    expect(headers.get('Cache-Control')).toContain('immutable');
    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect((await client.get('/sw.js')).headers.get('Cache-Control')).toBe('no-cache');
  });

  it('has security headers that work over plain http', async () => {
    const { headers } = await (await browser()).get('/');
    expect(headers.get('Content-Security-Policy')).toContain("script-src 'self';");
    expect(headers.get('Content-Security-Policy')).not.toContain('upgrade-insecure-requests');
    expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
    expect(headers.get('Referrer-Policy')).toBe('no-referrer');
    expect(headers.has('X-Powered-By')).toBe(false);
  });
});

it('logs requests as JSON, with no secret, address or receipt in them', async () => {
  const { server, user } = await serverWithUser();
  server.reader.read.mockRejectedValueOnce(new Error('Cannot parse QUINCE JELLY'));
  const { id } = (await user.upload(await photo())).body;
  await user.pictures(id);
  await user.get('/new-password?token=abc');
  await user.post('/auth/login', `{"password": "${PASSWORD}`);
  await server.stop();

  const entries = server.log.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ route: '/images/:id/:page', status: 200 }),
  );
  expect(entries).toContainEqual(expect.objectContaining({ msg: 'a read failed' }));
  for (const secret of [
    PASSWORD,
    user.user.email,
    ...Object.values(user.tokens),
    'token=',
    'QUINCE',
    '127.0.0.1',
    id,
  ]) {
    expect(server.log.join()).not.toContain(secret);
  }
});
