import { readFile } from 'node:fs/promises';

import { LIMITS } from '@capazo/core/entities';
import { createReader, InputError, inspect } from '@capazo/reader';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { mercadonaRows } from '@/dev/receipts/invented';
import { renderPdf } from '@/dev/receipts/pdf';
import { renderReceipt } from '@/dev/receipts/render';

const ROWS = mercadonaRows('2026-03-14');
const RECEIPT = {
  chainKey: 'mercadona',
  total: 935,
  lines: [{ lineTotal: 190 }, { rawName: 'PAN DE MOLDE' }, { lineTotal: 460 }, { quantity: 0.75 }],
};

let reader;
let photo;
let scan;
beforeAll(async () => {
  [reader, photo] = await Promise.all([createReader(), renderReceipt(ROWS)]);
  scan = { jpeg: photo, ...(await sharp(photo).metadata()) };
});
afterAll(() => reader.close());

describe('a PDF', () => {
  const misread = ROWS.map((row) => row.replace('4,60', '4,00').replace('MOLDE', 'MOIDF'));
  const PAGES = {
    'with text': () => [{ rows: ROWS }],
    'with text over two pages': () => [{ rows: ROWS.slice(0, 8) }, { rows: ROWS.slice(8) }],
    'with only a picture': () => [{ scan }],
    'with a picture and a caption': () => [{ scan, rows: ['Scanned with PocketScan'] }],
    'with wrong invisible text': () => [{ scan, rows: misread, invisible: true }],
    'with wrong text under its picture': () => [{ scan, rows: misread }],
  };

  it.each(Object.keys(PAGES))('is read %s', async (kind) => {
    expect(await reader.read([renderPdf(PAGES[kind]())])).toMatchObject(RECEIPT);
  });
});

describe('a refusal', () => {
  const pdfOf = (pages) => renderPdf(Array(pages).fill({ rows: ROWS }));
  const half = (file) => file.subarray(0, file.length / 2);
  const LOCK = `/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<${'ab'.repeat(32)}>/U<${'cd'.repeat(32)}>>>`;

  function claiming(side) {
    const jpeg = Buffer.from(photo);
    const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    for (const offset of [5, 7]) jpeg.writeUInt16BE(side, frame + offset);
    return jpeg;
  }

  it.each([
    ['no file', () => [], 'unsupported_file', /No file/],
    ['an empty file', () => [Buffer.alloc(0)], 'unsupported_file', /empty/],
    ['text', () => [Buffer.from('TOTAL 9,35')], 'unsupported_file', /not a JPEG/],
    [
      'an SVG',
      () => [Buffer.from('<svg width="9" height="9"/>')],
      'unsupported_file',
      /not a JPEG/,
    ],
    [
      'a TIFF',
      async () => [await sharp(photo).tiff().toBuffer()],
      'unsupported_file',
      /not a JPEG/,
    ],
    ['a JPEG header alone', () => [photo.subarray(0, 12)], 'unsupported_file', /damaged/],
    ['half a JPEG', () => [half(photo)], 'unsupported_file', /damaged/],
    [
      'half a PNG',
      async () => [half(await sharp(photo).png().toBuffer())],
      'unsupported_file',
      /damaged/,
    ],
    [
      'half a HEIC',
      async () => [half(await readFile('test/fixtures/invented-receipt.heic'))],
      'unsupported_file',
      /damaged/,
    ],
    [
      'a HEIC with half of its tiles',
      async () => [half(await readFile('test/fixtures/invented-receipt-48mp.heic'))],
      'unsupported_file',
      /damaged/,
    ],
    ['a PDF header alone', () => [Buffer.from('%PDF-1.7\n')], 'unsupported_file', /damaged/],
    ['a locked PDF', () => [renderPdf([{ rows: ROWS }], LOCK)], 'unsupported_file', /password/],
    [
      'too many bytes',
      () => [Buffer.concat([photo], LIMITS.fileBytes + 1)],
      'file_too_large',
      /25 MB/,
    ],
    ['too many pixels', () => [claiming(11_000)], 'too_many_pixels', /120 megapixels/],
    ['seven photos', () => Array(7).fill(photo), 'too_many_photos', /6 photos/],
    ['eleven pages', () => [pdfOf(11)], 'too_many_pages', /10 PDF pages/],
    ['eleven pages in two files', () => [pdfOf(5), pdfOf(6)], 'too_many_pages', /10 PDF pages/],
  ])('of %s names the cause', async (_, files, code, message) => {
    const error = await reader.read(await files()).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(InputError);
    expect(error).toMatchObject({ code, message: expect.stringMatching(message) });
  });

  it('leaves the reader working', async () => {
    expect(await reader.read([photo])).toMatchObject(RECEIPT);
  });
});

it('tells formats from their bytes', async () => {
  const files = [photo, await sharp(photo).png().toBuffer(), renderPdf([{}])];
  expect(await inspect(files)).toEqual([{ format: 'jpeg' }, { format: 'png' }, { format: 'pdf' }]);
});

describe('pictures for display', () => {
  it('are upright and say nothing of the camera', async () => {
    const tagged = await sharp(photo)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Make: 'Secretcam' } })
      .toBuffer();
    const [picture] = await reader.pictures(tagged);
    const { format, width, height, exif } = await sharp(picture).metadata();
    expect([format, width, height, exif]).toEqual(['jpeg', scan.width, scan.height, undefined]);
  });

  it('keep a bare JPEG as it is, but not what follows its end', async () => {
    const [kept] = await reader.pictures(photo);
    const [cleaned] = await reader.pictures(Buffer.concat([photo, Buffer.from('a secret video')]));
    expect(photo.equals(kept)).toBe(true);
    expect(Buffer.from(cleaned).includes('a secret video')).toBe(false);
  });

  it('are bounded in size', async () => {
    const [picture] = await reader.pictures(await sharp(photo).resize(4000).toBuffer());
    const { width, height } = await sharp(picture).metadata();
    expect((width * height) / 1e6).toBeCloseTo(8, 1);
  });

  it('show a HEIC of turned tiles upright and in colour', async () => {
    const heic = await readFile('test/fixtures/invented-receipt-48mp.heic');
    const [picture] = await reader.pictures(heic);
    const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
    const table = [0x5a, 0x46, 0x32].map((value) => expect.closeTo(value, -1));
    expect(info.height / info.width).toBeCloseTo(4 / 3);
    expect([[...data.subarray(0, 3)], [...data.subarray(-3)]]).toEqual([table, table]);
  });

  it('show each page of a PDF', async () => {
    const pictures = await reader.pictures(renderPdf([{ rows: ROWS }, { rows: ['Gracias'] }]));
    expect(pictures).toHaveLength(2);
    expect(await reader.read([pictures[0]])).toMatchObject(RECEIPT);
  });
});
