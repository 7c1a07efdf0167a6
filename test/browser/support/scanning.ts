import { createHash, randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { expect, screen } from './fixtures';

const SCAN = /^(Scan receipt|Escanear ticket)$/;
const LIBRARY = /^(Choose from library|Elegir de la galería)$/;

const asFile = (file, index) =>
  Buffer.isBuffer(file)
    ? { name: `receipt-${index + 1}.jpg`, mimeType: 'image/jpeg', buffer: file }
    : file;

/** Presses the button that opens a file chooser, and gives it JPEG buffers or Playwright files. */
export async function chooseFiles(page, name, files) {
  const chooser = page.waitForEvent('filechooser');
  await screen(page).getByRole('button', { name, exact: true }).click();
  await (await chooser).setFiles([files].flat().map(asFile));
}

export const openScan = (page) => screen(page).getByRole('button', { name: SCAN }).click();

/** From Home, in either language, scans a picture. The caller waits for what should follow. */
export async function scanFile(page, file) {
  await openScan(page);
  await chooseFiles(page, LIBRARY, file);
}

/** Uses up scans as another device would, on a blank picture that is quick to reject. */
export async function spendScans({ serverUrl, accessToken }, count) {
  const create = { width: 64, height: 64, channels: 3, background: 'grey' };
  const blank = await sharp({ create }).jpeg().toBuffer();
  for (let sent = 0; sent < count; sent++) {
    const body = new FormData();
    body.set('id', randomUUID());
    body.set('imageHash', createHash('sha256').update(blank).digest('hex'));
    body.set('image', new Blob([blank]), 'blank.jpg');
    const headers = {
      authorization: `Bearer ${accessToken}`,
      'x-time-zone': Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
    expect((await fetch(`${serverUrl}/receipts`, { method: 'POST', headers, body })).status).toBe(
      200,
    );
  }
}
