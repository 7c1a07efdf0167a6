import { createReader } from '@capazo/reader';
import JSZip from 'jszip';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { renderPdf } from '../../dev/receipts/pdf';
import { renderReceipt } from '../../dev/receipts/render';
import { Client, refusal, signUp } from './support/client';
import { filesHolding, tempFolder, uploadedFiles } from './support/folders';
import { at, DAY, MINUTE, photo, TILL_ROWS, wireReceipt } from './support/samples';
import { eventually, holdNextCall, serverWithUser } from './support/server';

async function withLinks(options?) {
  const { server, user } = await serverWithUser(options);
  const files = [await photo(), await photo()];
  const { id } = (await user.upload(files)).body;
  const links = (await user.get(`/receipts/${id}/image-url`)).body;
  return { server, user, files, id, links, anybody: new Client(server) };
}

describe('image links', () => {
  it('give each photo in order, uncached, even from under a dotted folder', async () => {
    const { user, files, id, links, anybody } = await withLinks({
      folder: `${tempFolder()}/.local`,
    });
    expect(links).toMatchObject({ url: links.urls[0], expiresAt: at(5) });
    expect(await user.pictures(id)).toEqual(files);
    expect(Object.fromEntries((await anybody.get(links.url)).headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
  });

  it('fail once expired', async () => {
    const { server, links, anybody } = await withLinks();
    server.time += 5 * MINUTE;
    expect(await anybody.get(links.url)).toMatchObject(refusal(403, 'invalid_link'));
  });

  it('fail when altered', async () => {
    const {
      user,
      id,
      links: { url },
      anybody,
    } = await withLinks();
    const otherId = (await user.upload(await photo())).body.id;
    for (const altered of [
      url.replace(id, otherId),
      url.replace('/1?', '/2?'),
      url.replace(/.$/, (last) => (last === 'A' ? 'B' : 'A')),
      url.replace(/\?.*/, ''),
      url.replace(/=.*/, `=${user.tokens.accessToken}`),
      `${url}&token=again`,
    ]) {
      expect(await anybody.get(altered)).toMatchObject(refusal(403, 'invalid_link'));
    }
  });

  it("are not given for another user's receipt, one typed by hand or a deleted one", async () => {
    const { server, user, id, links, anybody } = await withLinks();
    const missing = refusal(404, 'not_found');
    const typed = wireReceipt();
    await user.push({ receipts: [typed] });
    expect(await (await signUp(server)).get(`/receipts/${id}/image-url`)).toMatchObject(missing);
    expect(await user.get(`/receipts/${typed.id}/image-url`)).toMatchObject(missing);
    await user.edit(id, { deleted: true });
    expect(await user.get(`/receipts/${id}/image-url`)).toMatchObject(missing);
    expect(await anybody.get(links.url)).toMatchObject(missing);
  });
});

describe('stored photos', () => {
  it('are developed after the upload is answered', async () => {
    const { server, user } = await serverWithUser();
    const developing = holdNextCall(server.reader.pictures);
    const { id } = (await user.upload(await photo())).body;
    const [shown, developed] = [user.pictures(id), await photo()];
    (await developing)([developed]);
    expect(await shown).toEqual([developed]);
  });

  it('are developed at the next start if that failed', async () => {
    const { server, user } = await serverWithUser();
    const developing = holdNextCall(server.reader.pictures);
    await user.upload(await photo());
    (await developing)(Promise.reject(new Error('Out of memory')));
    await server.restart();
    await eventually(() =>
      expect(uploadedFiles(server.folder)).toEqual([expect.stringMatching(/1\.jpg$/)]),
    );
  });

  it('are erased 30 days after their receipt is deleted', async () => {
    const { server, user, id } = await withLinks();
    await user.pictures((await user.upload(await photo())).body.id);
    await user.edit(id, { deleted: true });
    for (const [days, files] of [
      [29, 3],
      [2, 1],
    ]) {
      server.time += days * DAY;
      await server.restart();
      expect(uploadedFiles(server.folder)).toHaveLength(files);
    }
  });
});

describe('with the real reader', () => {
  let reader;
  beforeAll(async () => {
    reader = await createReader();
  });
  afterAll(() => reader.close());

  it('reads a sideways photo, shows it upright, and keeps none of its metadata', async () => {
    const { server, user } = await serverWithUser({ reader });
    const upright = await renderReceipt(TILL_ROWS);
    const sideways = await sharp(upright)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Make: 'Kitchen camera' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .toBuffer();
    expect(sideways.includes('Kitchen camera')).toBe(true);

    const { body } = await user.upload(sideways);
    expect(body).toMatchObject({ state: 'review', total: 5.45, purchasedAt: '2026-03-14T18:05' });
    const shown = await sharp((await user.pictures(body.id))[0]).metadata();
    const { width, height } = await sharp(upright).metadata();
    expect(shown.width / shown.height).toBeCloseTo(width / height, 1);
    expect(shown.exif).toBeUndefined();
    await server.stop();
    expect(filesHolding(server.folder, 'Kitchen camera')).toEqual([]);
  });

  it('shows a PDF as a picture for each page, and exports it as the one file that it was', async () => {
    const { user } = await serverWithUser({ reader });
    const file = renderPdf([{ rows: TILL_ROWS }, { rows: ['Thank you for shopping with us'] }]);
    const { body } = await user.upload(file);
    expect(body.total).toBe(5.45);
    const pages = await Promise.all(
      (await user.pictures(body.id)).map((page) => sharp(page).metadata()),
    );
    expect(pages).toMatchObject([{ format: 'jpeg' }, { format: 'jpeg' }]);
    const images = (await JSZip.loadAsync((await user.get('/export')).body)).file(/^images/);
    expect(await Promise.all(images.map((image) => image.async('nodebuffer')))).toEqual([file]);
  });

  it('refuses an eleven-page PDF for free', async () => {
    const { user } = await serverWithUser({ reader });
    expect(await user.upload(renderPdf(Array(11).fill({ rows: TILL_ROWS })))).toMatchObject(
      refusal(413, 'too_many_pages'),
    );
    expect(await user.scansLeft()).toBe(10);
  });
});
