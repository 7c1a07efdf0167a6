import JSZip from 'jszip';
import { expect, it } from 'vitest';

import { refusal, signUp } from './support/client';
import { at, photo, wireLine, wireReceipt } from './support/samples';
import { serverWithUser, testServer } from './support/server';

async function download(user, query = '') {
  const { body, headers } = await user.get(`/export${query}`);
  const zip = await JSZip.loadAsync(body, { checkCRC32: true });
  return {
    headers,
    names: Object.keys(zip.files),
    text: (name) => zip.file(name).async('string'),
    images: await Promise.all(zip.file(/^images\//).map((file) => file.async('nodebuffer'))),
  };
}

it('holds every entity as JSON, and one image for each file of each receipt kept', async () => {
  const { user } = await serverWithUser();
  const files = [await photo(), await photo(), await photo()];
  for (const upload of [files.slice(0, 2), files[2]]) {
    await user.edit((await user.upload(upload)).body.id, {
      state: 'confirmed',
      confirmedOn: '2026-03-14',
    });
  }
  await user.edit((await user.upload(await photo())).body.id, { deleted: true });
  const payload = {
    productId: 'p',
    productName: 'Quince',
    storeName: 'Lidl',
    saving: 0.75,
    currency: 'GBP',
  };
  await user.push({
    userBadges: [{ id: 'first_scan', badgeId: 'first_scan', earnedAt: at(0), updatedAt: at(0) }],
    notifications: [{ id: 'n', type: 'saving', payload, sentAt: at(0), updatedAt: at(0) }],
  });

  const zip = await download(user);
  expect(zip.headers.get('Content-Disposition')).toContain('capazo-2026-03-14.zip');
  expect(zip.images).toEqual(files);
  const data = JSON.parse(await zip.text('capazo.json'));
  expect(data).toMatchObject({
    user: user.user,
    stores: [{ name: 'Tesco' }],
    products: [{ defaultCategoryId: 'breakfast_baking' }],
    pricePoints: [{ unitPrice: 1.35 }, { unitPrice: 1.35 }],
    scanUsage: [{ date: '2026-03-14', count: 3 }],
    streak: { current: 1, longest: 1, lastActiveDate: '2026-03-14' },
    rank: { points: 75, level: 1 },
    userBadges: [{ badgeId: 'first_scan' }],
    notifications: [{ payload }],
  });
  expect([data.receipts.length, data.categories.length, data.badges.length]).toEqual([3, 22, 6]);
  expect(data.receipts[0].lines).toMatchObject([
    { receiptId: data.receipts[0].id, lineTotal: 2.4 },
  ]);
  expect(JSON.stringify(data)).not.toMatch(/password|argon/i);
  expect((await zip.text('receipts.csv')).trim().split('\r\n')).toHaveLength(3);
});

it.each([
  [
    'en',
    '\uFEFFDate,Time,Store,',
    '2026-03-14,09:30,,"Piña; ""dulce""",\'=1+1,Fruit & veg,-0.335,kg,1.459,0.00,-0.49,GBP,',
    ',1,1234.50,GBP,',
  ],
  [
    'es',
    '\uFEFFFecha;Hora;Tienda;',
    '2026-03-14;09:30;;"Piña; ""dulce""";\'=1+1;Fruta y verdura;-0,335;kg;1,459;0,00;-0,49;GBP;',
    ';1;1234,50;GBP;',
  ],
])(
  'writes CSV as %s Excel reads it, with names that stay text',
  async (locale, heading, line, total) => {
    const user = await signUp(await testServer(), { locale });
    const refund = { quantity: -0.335, unit: 'kg', unitPrice: 1.459, lineTotal: -0.49 };
    const lines = [wireLine({ rawName: '=1+1', name: 'Piña; "dulce"', ...refund })];
    await user.push({ receipts: [wireReceipt({ total: 1234.5, lines })] });

    const zip = await download(user);
    const rows = (await zip.text('lines.csv')).split('\r\n');
    expect(rows[0].slice(0, heading.length)).toBe(heading);
    expect(rows[1].slice(0, line.length)).toBe(line);
    expect(await zip.text('receipts.csv')).toContain(total);
  },
);

it.each([0, 100, 450])('exports an account of %i receipts whole', async (length) => {
  const { user } = await serverWithUser();
  await user.push({ receipts: Array.from({ length }, () => wireReceipt()) });
  const zip = await download(user);
  expect(zip.names).toEqual(['capazo.json', 'receipts.csv', 'lines.csv']);
  expect(JSON.parse(await zip.text('capazo.json')).receipts).toHaveLength(length);
  expect((await zip.text('lines.csv')).trim().split('\r\n')).toHaveLength(length + 1);
});

it.each([
  ['files', () => ({ exportPartFiles: 2 })],
  ['bytes', (file) => ({ exportPartBytes: file.length * 2.5 })],
])('comes in parts when one zip would hold too many %s', async (_what, limitsFor) => {
  const files = await Promise.all([1, 2, 3, 4, 5].map(() => photo()));
  const { user } = await serverWithUser({ limits: limitsFor(files[0]) });
  for (const file of files) await user.upload(file);

  const parts = await Promise.all(['', '?part=2', '?part=3'].map((query) => download(user, query)));
  expect(parts.map(({ headers }) => headers.get('X-Export-Parts'))).toEqual(['3', '3', '3']);
  expect(parts.map(({ names }) => names.includes('capazo.json'))).toEqual([true, false, false]);
  expect(parts.flatMap(({ images }) => images)).toEqual(files);
  expect(await user.get('/export?part=4')).toMatchObject(refusal(404, 'not_found'));
  expect(await user.get('/export?part=last')).toMatchObject(refusal(400, 'invalid_request'));
});
