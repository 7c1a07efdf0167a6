import { readFile } from 'node:fs/promises';

import { createReader } from '@capazo/reader';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { mercadonaRows, tescoRows } from '@/dev/receipts/invented';
import { centre, renderReceipt, spread } from '@/dev/receipts/render';

import { curled, onTable, redraw, shadowed, transparent, turned } from './support/photos';

const DAY = '2026-03-14';
const TESCO = {
  chainKey: 'tesco',
  purchasedAt: `${DAY}T10:42`,
  total: 1255,
  lines: [
    { rawName: 'SEMI SKIMMED MILK', lineTotal: 165 },
    { rawName: 'WHOLEMEAL BREAD', lineTotal: 140 },
    { rawName: 'MATURE CHEDDAR 350G', lineTotal: 275 },
    { rawName: 'CHICKEN THIGHS', lineTotal: 410 },
    { rawName: 'BANANAS', lineTotal: 90 },
    { rawName: 'ORANGE JUICE', lineTotal: 175 },
  ],
};

let reader;
let photo;
beforeAll(async () => {
  [reader, photo] = await Promise.all([createReader(), renderReceipt(tescoRows(DAY))]);
});
afterAll(() => reader.close());

describe('the same receipt', () => {
  const withExif = (image, orientation) => image.withMetadata({ orientation }).jpeg().toBuffer();
  const WAYS = {
    'as printed': () => photo,
    'on its right side': () => turned(photo, 90),
    'upside down': () => turned(photo, 180),
    'on its left side': () => turned(photo, 270),
    tilted: () => turned(photo, -17),
    'nearly diagonal and upside down': () => turned(photo, 140),
    'turned by EXIF': () => withExif(sharp(photo).rotate(270), 6),
    'mirrored by EXIF': () => withExif(sharp(photo).flop(), 2),
    'curled down by a whole row': () => curled(photo, 55),
    'curled up by a whole row': () => curled(photo, -55),
    dim: () => sharp(photo).linear(0.2, 0).toBuffer(),
    faded: () => sharp(photo).linear(0.16, 200).toBuffer(),
    'half in shadow': () => shadowed(photo, (x, y) => x + y / 2 < 400),
    'with a shadow down its names': () => shadowed(photo, (x) => x < 150),
    'with a shadow along a row': () => shadowed(photo, (x, y) => y + x / 20 > 300),
    'with its back showing through': () =>
      redraw(photo, (at, x, y, { width }) => at(x, y) * (0.85 + at(width - 1 - x, y + 17) / 1700)),
    'small in the frame': async () =>
      onTable(await sharp(photo).resize(480).toBuffer(), 3000, 4000),
    'shrunk by a chat app': () => sharp(photo).resize(340).jpeg({ quality: 70 }).toBuffer(),
    'in dark mode': () => sharp(photo).negate().png().toBuffer(),
    'as a grey 16-bit PNG': () => sharp(photo).toColourspace('grey16').png().toBuffer(),
    'as a CMYK JPEG': () => sharp(photo).toColourspace('cmyk').jpeg().toBuffer(),
    'as a transparent PNG': () => transparent(photo, 'black'),
    'as a WebP': () => sharp(photo).webp().toBuffer(),
    'as a HEIC': () => readFile('test/fixtures/invented-receipt.heic'),
    'as a 48-megapixel HEIC in turned tiles': () =>
      readFile('test/fixtures/invented-receipt-48mp.heic'),
  };

  it.each(Object.keys(WAYS))('reads alike %s', async (way) => {
    expect(await reader.read([await WAYS[way]()])).toMatchObject(TESCO);
  });
});

it('reads a total printed white on black', async () => {
  const rows = tescoRows(DAY);
  const total = rows.findIndex((row) => row.startsWith('TOTAL'));
  const banded = await redraw(
    await renderReceipt(rows.with(total + 1, '')),
    (at, x, y, { height }) =>
      Math.floor(((y - 38) / (height - 76)) * rows.length) === total ? 255 - at(x, y) : at(x, y),
  );
  expect(await reader.read([banded])).toMatchObject(TESCO);
});

it('reads print of double height', async () => {
  const { width, height } = await sharp(photo).metadata();
  const narrow = sharp(photo).resize(Math.round(width * 0.75), height * 2, { fit: 'fill' });
  expect(await reader.read([await narrow.toBuffer()])).toMatchObject(TESCO);
});

it('marks every line that it misreads in tiny print', async () => {
  const isRight = ({ rawName, lineTotal }) =>
    TESCO.lines.some((line) => line.rawName === rawName && line.lineTotal === lineTotal);
  const misread = [];
  for (const width of [170, 190, 210]) {
    for (const quality of [40, 75]) {
      const tiny = await sharp(photo).resize(width).jpeg({ quality }).toBuffer();
      misread.push(...(await reader.read([tiny])).lines.filter((line) => !isRight(line)));
    }
  }
  expect(misread).not.toEqual([]);
  expect(misread.filter(({ uncertain }) => !uncertain)).toEqual([]);
});

it('marks no line of clear print', async () => {
  const { lines } = await reader.read([photo]);
  expect(lines).toMatchObject(TESCO.lines.map(() => ({ uncertain: false })));
});

it('reads every line of a receipt a metre long', async () => {
  const goods = ['OAT BISCUITS', 'GARDEN PEAS', 'PLAIN FLOUR', 'GREEK YOGURT', 'RED LENTILS'];
  const lines = Array.from({ length: 200 }, (_, index) => ({
    rawName: goods[index % goods.length],
    lineTotal: 45 + ((index * 37) % 400),
  }));
  const total = lines.reduce((sum, line) => sum + line.lineTotal, 0);
  const pounds = (pence) => `£${(pence / 100).toFixed(2)}`;
  const long = await renderReceipt([
    centre('TESCO'),
    ...lines.map((line) => spread(line.rawName, pounds(line.lineTotal))),
    spread('TOTAL', pounds(total)),
  ]);
  const whole = await onTable(await sharp(long).resize({ height: 3900 }).toBuffer(), 3000, 4000);
  expect(await reader.read([whole])).toMatchObject({ total, lines });
});

it('reads Spanish letters that the recogniser has no class of its own for', async () => {
  const rows = mercadonaRows(DAY).map((row) => row.replace('PAN DE MOLDE', 'PIÑA EN JUGO'));
  const { lines } = await reader.read([await renderReceipt(rows)]);
  expect(lines[1].rawName).toBe('PIÑA EN JUGO');
});

it('keeps several receipts apart when they are read at once', async () => {
  const spanish = await renderReceipt(mercadonaRows(DAY));
  const results = await Promise.all(
    [photo, spanish, spanish, photo].map((file) => reader.read([file])),
  );
  expect(results.map(({ total }) => total)).toEqual([1255, 935, 935, 1255]);
});

it.each([
  ['one pixel', 1, 1],
  ['a sliver', 2, 30_000],
  ['a ribbon', 30_000, 2],
  ['grain', 900, 1200],
])('finds no receipt in %s', async (_, width, height) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 20 };
  const picture = await sharp({ create: { width, height, channels: 3, background: 'grey', noise } })
    .png()
    .toBuffer();
  expect(await reader.read([picture])).toMatchObject({ isReceipt: false, lines: [] });
});
