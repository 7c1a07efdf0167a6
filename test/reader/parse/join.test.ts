import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { linesOn, readPhotos } from './till';

const ROWS = [
  'TESCO',
  'MILLBROOK 0345 0000111',
  'RED CABBAGE|£0.72',
  'PEARL BARLEY|£0.68',
  'MARMALADE|£1.85',
  'SMOKED MACKEREL|£3.10',
  'RICE PUDDING|£0.45',
  'RICE PUDDING|£0.45',
  'RICE PUDDING|£0.45',
  'WATERCRESS|£1.25',
  'GOLDEN SYRUP|£1.60',
  'PORRIDGE OATS|£0.90',
  'MARMALADE|£1.85',
  'BAKING PAPER|£1.45',
  'DOUBLE CREAM|£1.20',
  'RHUBARB|£2.15',
  'TOTAL|£18.10',
  'CASH|£20.00',
  'CHANGE DUE|£1.90',
  '7/03/24 9:05 1111 002',
];

const photo = (from, to?) => ROWS.slice(from, to).join('\n');
const whole = await readPhotos(photo(0));

describe('joining the photos of one receipt', () => {
  it('starts from a receipt that reads in full', () => {
    expect(whole).toMatchObject({ total: 18.1, chainKey: 'tesco' });
    expect(whole.lines).toHaveLength(14);
  });

  it.each([
    ['that overlap', [photo(0, 12), photo(9)]],
    ['that share one row', [photo(0, 10), photo(9)]],
    ['that do not overlap', [photo(0, 10), photo(10)]],
    ['that meet between repeats', [photo(0, 8), photo(8)]],
    ['that overlap by one of three repeats', [photo(0, 8), photo(7)]],
    ['in the wrong order', [photo(9), photo(0, 12)]],
    ['in the wrong order and without overlap', [photo(10), photo(0, 10)]],
    ['that are the same', [photo(0), photo(0)]],
    ['of which one is a close-up of the other', [photo(0), photo(4, 12)]],
    ['cut through a row', [`${photo(0, 12)}\nMAHMAI ADF|£1 85`, `KILE PUUUINU\n${photo(9)}`]],
  ])('joins photos %s', async (_, photos) => {
    expect(await readPhotos(...photos)).toEqual(whole);
  });

  it('takes an amount from the photo that read it right', async () => {
    const blurred = photo(0, 12).replace('£1.60', '£1.80');
    expect(linesOn(await readPhotos(blurred, photo(9)))).toEqual(linesOn(whole));
  });

  it('tells apart products whose rows are nearly the same', async () => {
    const products = Array.from({ length: 40 }, (_, at) => `SEED PACKET ${at + 10}|£1.00`);
    const rows = ['TESCO', ...products, 'TOTAL|£40.00'];
    const result = await readPhotos(rows.slice(0, 23).join('\n'), rows.slice(20).join('\n'));
    expect(linesOn(result)).toEqual(products.map((row) => row.replace('|£1.00', ': 1')));
  });

  it('joins up to six overlapping photos given in any order', async () => {
    const cuts = fc.subarray([4, 7, 10, 13, 16], { minLength: 1 });
    const shuffled = cuts.chain((ends) => {
      const photos = [0, ...ends].map((start, at) => photo(Math.max(0, start - 2), ends[at]));
      return fc.shuffledSubarray(photos, { minLength: photos.length });
    });
    await fc.assert(
      fc.asyncProperty(shuffled, async (photos) => {
        expect(await readPhotos(...photos)).toEqual(whole);
      }),
      { seed: 7, numRuns: 60 },
    );
  });
});
