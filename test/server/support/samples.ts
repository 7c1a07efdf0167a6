import { randomBytes, randomUUID } from 'node:crypto';

import sharp from 'sharp';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** Where a test server's clock starts. */
export const START = Date.parse('2026-03-14T12:00:00Z');

export const at = (minutesFromStart) => new Date(START + minutesFromStart * MINUTE).toISOString();

/** A small JPEG that is like no other. */
export const photo = () =>
  sharp(randomBytes(64 * 64 * 3), { raw: { width: 64, height: 64, channels: 3 } })
    .jpeg()
    .toBuffer();

/** What a reader gives, in minor units. */
export const extraction = (changes = {}) => ({
  isReceipt: true,
  storeName: 'Tesco',
  chainKey: 'tesco',
  purchasedAt: '2026-03-13T23:55',
  currency: 'GBP',
  total: 240,
  kind: 'grocery',
  lines: [
    {
      rawName: 'QUINCE JELLY',
      quantity: 2,
      unit: 'each',
      unitPrice: 1350,
      discount: 30,
      lineTotal: 240,
      categoryKey: 'breakfast_baking',
      reduced: false,
      uncertain: false,
    },
  ],
  ...changes,
});

export const wireLine = (changes = {}) => ({
  id: '1',
  productId: 'product:damson',
  rawName: 'DAMSONS',
  quantity: 1,
  unitPrice: 2.5,
  discount: 0,
  lineTotal: 2.5,
  categoryId: 'fruit_veg',
  ...changes,
});

/** A receipt typed by hand, as a device sends it. */
export const wireReceipt = (changes = {}) => ({
  id: randomUUID(),
  storeId: null,
  purchasedAt: '2026-03-14T09:30',
  total: 2.5,
  currency: 'GBP',
  kind: 'grocery',
  state: 'confirmed',
  confirmedOn: '2026-03-14',
  createdAt: at(-120),
  updatedAt: at(-60),
  lines: [wireLine()],
  ...changes,
});

/** An invented till roll for the real reader. */
export const TILL_ROWS = [
  '                TESCO',
  '          Little Wickham Road',
  '',
  'QUINCE JELLY                      2.10',
  'RYE BREAD                         1.45',
  'GOAT MILK                         1.90',
  '',
  'TOTAL                             5.45',
  'CARD                              5.45',
  '',
  '14/03/2026 18:05',
];
