import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { scanReplySchema } from '@capazo/core/api';
import { NOT_A_RECEIPT } from '@capazo/core/extraction';
import { correctionId } from '@capazo/core/products';
import { InputError } from '@capazo/reader';
import { describe, expect, it } from 'vitest';

import { hashOf, refusal } from './support/client';
import { uploadedFiles } from './support/folders';
import { at, extraction, photo } from './support/samples';
import { eventually, holdNextCall, serverWithUser } from './support/server';

describe('an upload', () => {
  it('is read, filed with its store and products, and synced', async () => {
    const { server, user } = await serverWithUser();
    const files = [await photo(), await photo()];
    const { body } = await user.upload(files);

    expect(server.reader.read).toHaveBeenCalledExactlyOnceWith(files);
    expect(scanReplySchema.parse(body)).toMatchObject({
      ...extraction(),
      state: 'review',
      scansLeft: 9,
    });
    expect(body).toMatchObject({ total: 2.4, lines: [{ unitPrice: 1.35, discount: 0.3 }] });
    const { receipts, stores, products } = await user.pull();
    expect(stores).toMatchObject([{ name: 'Tesco', userId: user.user.id }]);
    expect(receipts).toMatchObject([
      {
        id: body.id,
        total: 2.4,
        storeId: stores[0].id,
        imageHash: hashOf(files),
        lines: [{ productId: products[0].id }],
      },
    ]);
  });

  it('keeps the printed time in any zone', async () => {
    const { user } = await serverWithUser();
    for (user.timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Not/A_Zone']) {
      const { body } = await user.upload(await photo());
      expect(body.purchasedAt).toBe('2026-03-13T23:55');
      expect((await user.receipt(body.id)).purchasedAt).toBe('2026-03-13T23:55');
    }
  });

  it('that is no receipt is rejected and counted', async () => {
    const { server, user } = await serverWithUser();
    server.reader.read.mockResolvedValue(NOT_A_RECEIPT);
    expect((await user.upload(await photo())).body).toMatchObject({
      state: 'rejected',
      rejectReason: 'not_a_receipt',
      isReceipt: false,
      scansLeft: 9,
    });
  });

  it('is free when repeated: at once, in another letter case, and after a restart', async () => {
    const { server, user } = await serverWithUser();
    const [file, id] = [await photo(), randomUUID()];
    const replies = await Promise.all([1, 2, 3].map(() => user.upload(file, { id })));
    await server.restart();
    replies.push(
      await user.upload(file, { id: id.toUpperCase(), imageHash: hashOf([file]).toUpperCase() }),
    );

    expect(replies[0].body).toMatchObject({ id, scansLeft: 9, duplicateOfId: null });
    for (const { body } of replies) expect(body).toEqual(replies[0].body);
    expect(server.reader.read).toHaveBeenCalledOnce();
  });

  it('applies the names and categories that the user taught', async () => {
    const { user } = await serverWithUser();
    const nextLine = async () =>
      (await user.receipt((await user.upload(await photo())).body.id)).lines[0];
    await nextLine();
    const [product] = (await user.pull()).products;

    await user.push({ products: [{ ...product, defaultCategoryId: 'deli', updatedAt: at(0) }] });
    expect((await nextLine()).categoryId).toBe('deli');
    expect((await user.upload(await photo())).body.lines[0].categoryKey).toBe('deli');
    const tillName = 'QUINCE JELLY';
    await user.push({
      corrections: [{ id: correctionId(tillName), tillName, name: 'Membrillo', updatedAt: at(0) }],
    });
    expect(await nextLine()).toMatchObject({ rawName: tillName, name: 'Membrillo' });
  });
});

describe.each([
  ['throws', () => Promise.reject(new Error('The worker died'))],
  ['gives an invalid extraction', async () => extraction({ purchasedAt: '2026-02-30' })],
])('a read that %s', (_how, misread) => {
  it('is tried once more', async () => {
    const { server, user } = await serverWithUser();
    server.reader.read.mockImplementationOnce(misread);
    expect((await user.upload(await photo())).body).toMatchObject({
      state: 'review',
      scansLeft: 9,
    });
    expect(server.reader.read).toHaveBeenCalledTimes(2);
  });

  it('twice is refunded, keeps its photo, and is read anew when posted again', async () => {
    const { server, user } = await serverWithUser();
    server.reader.read.mockImplementationOnce(misread).mockImplementationOnce(misread);
    const [file, id] = [await photo(), randomUUID()];

    expect(await user.upload(file, { id })).toMatchObject(refusal(502, 'extraction_failed'));
    expect(await user.pull()).toMatchObject({ scansLeft: 10, receipts: [{ state: 'failed' }] });
    expect(await user.pictures(id)).toEqual([file]);

    const retried = await user.upload(file, { id });
    expect(retried.body).toMatchObject({
      state: 'review',
      rejectReason: null,
      duplicateOfId: null,
      scansLeft: 9,
    });
    await eventually(() => expect(uploadedFiles(server.folder)).toHaveLength(1));
  });
});

it('refunds a read that never ends', async () => {
  const { server, user } = await serverWithUser({ limits: { readTimeoutMs: 20 } });
  server.reader.read.mockReturnValue(new Promise(() => {}));
  expect(await user.upload(await photo())).toMatchObject(refusal(502, 'extraction_failed'));
  expect(await user.scansLeft()).toBe(10);
});

describe('a refused upload', () => {
  it.each([
    ['text', (user) => user.upload(Buffer.from('shopping list')), 415, 'unsupported_file', 'PDF'],
    ['an empty file', (user) => user.upload(Buffer.alloc(0)), 415, 'unsupported_file', 'empty'],
    [
      'a huge file',
      (user) => user.upload(Buffer.alloc(25 * 2 ** 20 + 1)),
      413,
      'file_too_large',
      '25 MB',
    ],
    ['seven photos', (user, file) => user.upload(Array(7).fill(file)), 413, 'too_many_photos', '6'],
    ['no photo', (user) => user.upload([]), 400, 'invalid_request', 'image'],
    ['JSON', (user) => user.post('/receipts', {}), 400, 'invalid_request', 'multipart'],
    [
      'half a form',
      (user) =>
        user.post('/receipts', '--x\r\nContent-Disp', {
          'Content-Type': 'multipart/form-data; boundary=x',
        }),
      400,
      'invalid_request',
      'multipart',
    ],
    [
      'a path for an id',
      (user, file) => user.upload(file, { id: '../a' }),
      400,
      'invalid_request',
      'id',
    ],
    [
      'the wrong hash',
      (user, file) => user.upload(file, { imageHash: hashOf([]) }),
      400,
      'hash_mismatch',
      'imageHash',
    ],
  ])(
    'of %s says why, costs nothing and leaves nothing',
    async (_what, send, status, code, word) => {
      const { server, user } = await serverWithUser();
      const reply = await send(user, await photo());
      expect(reply).toMatchObject(refusal(status, code));
      expect(reply.body.error.message).toContain(word);
      expect(await user.pull()).toMatchObject({ scansLeft: 10, receipts: [] });
      expect(uploadedFiles(server.folder)).toEqual([]);
    },
  );

  it('is free, and not retried, when only reading finds the fault', async () => {
    const { server, user } = await serverWithUser();
    server.reader.read.mockRejectedValue(new InputError('too_many_lines', 'At most 1,000 lines.'));
    expect(await user.upload(await photo())).toMatchObject(refusal(413, 'too_many_lines'));
    expect(server.reader.read).toHaveBeenCalledOnce();
    expect(await user.pull()).toMatchObject({
      scansLeft: 10,
      receipts: [{ state: 'failed', rejectReason: 'too_many_lines' }],
    });
  });

  it('is not waited for when it says that it is far too large', async () => {
    const { server, user } = await serverWithUser();
    const headers = {
      Authorization: `Bearer ${user.tokens.accessToken}`,
      'Content-Length': 2 ** 30,
    };
    const sending = request(`${server.url}/receipts`, { method: 'POST', headers });
    sending.flushHeaders();
    const [{ statusCode }] = await once(sending, 'response');
    sending.destroy();
    expect(statusCode).toBe(413);
  });

  it('is the 61st in a minute', async () => {
    const { user } = await serverWithUser();
    const [file, id] = [await photo(), randomUUID()];
    for (let n = 0; n < 60; n++) expect((await user.upload(file, { id })).status).toBe(200);
    const reply = await user.upload(await photo());
    expect(reply).toMatchObject(refusal(429, 'rate_limited'));
    expect(reply.body.error.message).toContain('60 a minute');
    expect(await user.scansLeft()).toBe(9);
  });

  it('is told when to retry while the server is full', async () => {
    const { server, user } = await serverWithUser({ limits: { uploadsInProgress: 1 } });
    const reading = holdNextCall(server.reader.read);
    const first = user.upload(await photo());
    const finish = await reading;

    const second = await user.upload(await photo());
    expect(second).toMatchObject(refusal(503, 'busy'));
    expect(Number(second.headers.get('Retry-After'))).toBeGreaterThan(0);
    finish(extraction());
    expect((await first).body.scansLeft).toBe(9);
    expect((await user.upload(await photo())).status).toBe(200);
  });
});

it('answers the upload in progress before it stops', async () => {
  const { server, user } = await serverWithUser();
  const reading = holdNextCall(server.reader.read);
  const upload = user.upload(await photo());
  const finish = await reading;
  const stopped = server.stop();
  finish(extraction());
  expect((await upload).body.state).toBe('review');
  await stopped;
});
