import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isSettled } from '../../../reader/src/parse';
import { WORDING } from '../../../reader/src/parse/wording';
import { LAYOUTS, listOf, owedFor, priced, SEED } from './layouts';
import { read, readSheets } from './till';

const name = fc
  .tuple(
    fc.constantFrom('KALE', 'QUINCE JELLY', 'HIGO CHUMBO', 'CASHEWS', 'SAL', 'P.MOLDE', 'T/ROLL'),
    fc.constantFrom('', ' 500G', ' X6', ' 1,5L', ' 2 KG', ' 0%', ' 4X330', ' N.5', ' 12'),
  )
  .map((parts) => parts.join(''));

const product = fc
  .record({
    name,
    price: fc.integer({ min: 20, max: 2500 }),
    quantity: fc.oneof(
      fc.constant(1),
      fc.integer({ min: 2, max: 12 }),
      fc.integer({ min: 101, max: 999 }).map((grams) => grams / 1000),
    ),
    percentOff: fc.constantFrom(0, 0, 0, 25, 50),
  })
  .map(priced);

describe('generated receipts', () => {
  it.each(Object.entries(LAYOUTS))('parse back exactly when printed %s', async (_, layout) => {
    await fc.assert(
      fc.asyncProperty(fc.array(product, { minLength: 1, maxLength: 25 }), async (products) => {
        const total = owedFor(products);
        expect(await read(`${listOf(layout, products)}\n${layout.total(total)}`)).toMatchObject({
          total: total / 100,
          lines: products.map((p) => ({
            rawName: p.name,
            quantity: p.quantity,
            unit: p.quantity < 1 ? 'kg' : 'each',
            unitPrice: p.price / 100,
            discount: p.saving / 100,
            lineTotal: (p.amount - p.saving) / 100,
            uncertain: false,
          })),
        });
      }),
      { seed: SEED, numRuns: 100 },
    );
  });
});

describe('arbitrary rows', () => {
  const keywords = Object.values(WORDING).flatMap((list) => list.replaceAll('*', '').split(/,\s*/));
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(...keywords, 'TESCO', 'MERCADONA', 'KALE', 'TOTAL', 'CASH'),
    fc.stringMatching(/^-?[£€]?\d{1,2}[.,]\d\d$/),
    fc.stringMatching(/^-?\d{0,9}[.,]?\d{0,3} ?(x|@|kg|%|\/kg)?$/),
    fc.tuple(fc.string({ maxLength: 3 }), fc.nat(400)).map(([part, times]) => part.repeat(times)),
  );
  const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const cell = fc
    .record({ text, left: share, right: share, confidence: fc.option(share) })
    .map(({ confidence, ...drawn }) => ({
      ...drawn,
      glyphs:
        confidence === null
          ? undefined
          : drawn.text
              .split('')
              .map((char) => ({ char, confidence, runnersUp: [{ char: '8', confidence }] })),
    }));
  const row = fc.record({ cells: fc.array(cell, { maxLength: 4 }), advance: share, height: share });
  const sheet = fc.record({ rows: fc.array(row, { maxLength: 40, size: 'max' }) });

  it('always give a valid extraction', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(sheet, { maxLength: 3 }), async (sheets) => {
        // Reading encodes the result, which throws if it breaks the schema.
        await expect(readSheets(...sheets)).resolves.toHaveProperty('isReceipt');
        expect(isSettled(sheets[0]?.rows ?? [])).toBeTypeOf('boolean');
      }),
      { seed: SEED, numRuns: 200 },
    );
  });
});
