import { NOT_A_RECEIPT } from '@capazo/core/extraction';
import sharp from 'sharp';

const BLANK_JPEG = await sharp({
  create: { width: 32, height: 32, channels: 3, background: 'white' },
})
  .jpeg()
  .toBuffer();

/** A real JPEG with a note after its end, which tells `read` what to find in it. */
export const photoOf = (note) => Buffer.concat([BLANK_JPEG, Buffer.from(JSON.stringify(note))]);

export const noteIn = (photo) =>
  JSON.parse(Buffer.from(photo).subarray(BLANK_JPEG.length).toString());

const lineOf = (rawName, amount) => ({
  rawName,
  quantity: 1,
  unit: 'each',
  unitPrice: amount * 10,
  discount: 0,
  lineTotal: amount,
  reduced: false,
  uncertain: false,
});

const HEADER = { purchasedAt: '2026-03-14T18:05', currency: 'GBP', kind: 'grocery' };

/** Stands in for the neural reader. */
export function read([photo]) {
  const { total, unreadable } = noteIn(photo);
  if (unreadable) throw new Error('The reader failed');
  if (total === undefined) return NOT_A_RECEIPT;
  const lines = [{ ...lineOf('PORRIDGE OATS', total), categoryKey: 'breakfast_baking' }];
  return { ...HEADER, isReceipt: true, storeName: 'Corner Larder', chainKey: null, total, lines };
}

/** What Review saves: one line for the whole total. */
export const reviewed = (total, { product = 'Rye bread', ...header } = {}) => ({
  ...HEADER,
  storeName: 'Hilltop Stores',
  total,
  lines: [{ ...lineOf(product, total), id: '1', name: null, categoryId: 'bakery' }],
  ...header,
});
