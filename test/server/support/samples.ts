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

/** A PDF with one page for each list of text rows. */
export function pdf(pages) {
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, n) => `${4 + 2 * n} 0 R`).join(' ')}]>>`,
    '<</Type/Font/Subtype/Type1/BaseFont/Courier>>',
    ...pages.flatMap((rows, n) => {
      const text = `BT /F 10 Tf 14 TL 20 380 Td ${rows.map((row) => `(${row})'`).join(' ')} ET`;
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 270 400]/Resources<</Font<</F 3 0 R>>>>/Contents ${5 + 2 * n} 0 R>>`,
        `<</Length ${text.length}>>\nstream\n${text}\nendstream`,
      ];
    }),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + table + trailer);
}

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
