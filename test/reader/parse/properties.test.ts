import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isSettled } from '../../../reader/src/parse';
import { WORDING } from '../../../reader/src/parse/wording';
import { read, readSheets } from './till';

const SEED = 20_270_107;

const pounds = (minor) => `£${(minor / 100).toFixed(2)}`;
const plain = (minor) => (minor / 100).toFixed(2);
const comma = (minor) => plain(minor).replace('.', ',');
const kg = ({ quantity }, point = '.') => quantity.toFixed(3).replace('.', point);

/** How each till prints a single product, several, a weighed one and a saving. */
const LAYOUTS = {
  'split, as Tesco': {
    head: 'TESCO',
    one: (p) => `${p.name}|${pounds(p.amount)}`,
    several: (p) => `${p.name}\n   ${p.quantity} @  ${pounds(p.price)}|${pounds(p.amount)}`,
    weighed: (p) => `${p.name}\n  ${kg(p)} kg @ ${pounds(p.price)}/ kg|${pounds(p.amount)}`,
    saving: (minor) => `Cc Offer|-${pounds(minor)}`,
    total: (minor) => `TOTAL TO PAY|${pounds(minor)}`,
  },
  'in columns, as Morrisons': {
    head: 'Morrisons\nQTY DESCRIPTION|PRICE AMOUNT',
    one: (p) => `1 ${p.name}|${pounds(p.price)}   ${pounds(p.amount)} F`,
    several: (p) => `${p.quantity} ${p.name}|${pounds(p.price)}   ${pounds(p.amount)} F`,
    weighed: (p) => `1 ${p.name}\n   ${kg(p)} Kg X ${pounds(p.price)}/Kg|${pounds(p.amount)} F`,
    saving: (minor) => `  Offer|-${pounds(minor)}  `,
    total: (minor) => `BALANCE DUE|${pounds(minor)}  `,
  },
  'above, as Aldi': {
    head: 'ALDI',
    one: (p) => `${p.name}|${comma(p.amount)} € 3`,
    several: (p) => `  ${p.quantity} x ${comma(p.price)} €\n${p.name}|${comma(p.amount)} € 3`,
    weighed: (p) => `  ${kg(p, ',')} kg x ${comma(p.price)} €/kg\n${p.name}|${comma(p.amount)} € 2`,
    saving: (minor) => `Descuento|${comma(minor)}-   `,
    total: (minor) => `A PAGAR|${comma(minor)} €  `,
  },
  'inline and trailing, as Lidl': {
    head: 'LIDL SUPERMERCADOS S.A.U.',
    one: (p) => `${p.name}|${comma(p.amount)} B`,
    several: (p) => `${p.name}  ${comma(p.price)}x  ${p.quantity}|${comma(p.amount)} B`,
    weighed: (p) => `${p.name}|${comma(p.amount)} A\n  ${kg(p, ',')} kg x ${comma(p.price)} EUR/kg`,
    saving: (minor) => `   Dto. Lidl Plus|-${comma(minor)}  `,
    total: (minor) => `Total|${comma(minor)}  `,
  },
  'quantity first, as Mercadona': {
    head: 'MERCADONA, S.A.',
    one: (p) => `1 ${p.name}|${comma(p.amount)}`,
    several: (p) => `${p.quantity} ${p.name}|${comma(p.price)}    ${comma(p.amount)}`,
    weighed: (p) => `1 ${p.name}\n   ${kg(p, ',')} kg   ${comma(p.price)} €/kg|${comma(p.amount)}`,
    saving: (minor) => `  DESCUENTO|-${comma(minor)}`,
    total: (minor) => `TOTAL (€)|${comma(minor)}`,
  },
  'trailing, in an unknown shop': {
    head: 'VILLAGE STORES',
    one: (p) => `${p.name}|${plain(p.amount)}`,
    several: (p) => `${p.name}|${plain(p.amount)}\n   ${p.quantity} x ${plain(p.price)}`,
    weighed: (p) => `${p.name}|${plain(p.amount)}\n   ${kg(p)}kg @ ${plain(p.price)}/kg`,
    saving: (minor) => `Saving|-${plain(minor)}`,
    total: (minor) => `Total|${plain(minor)}`,
  },
};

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
  .map((drawn) => {
    const amount = Math.round((Math.round(drawn.quantity * 1000) * drawn.price) / 1000);
    return { ...drawn, amount, saving: Math.floor((amount * drawn.percentOff) / 100) };
  });

function print(layout, products, total) {
  const form = ({ quantity }) => (quantity === 1 ? 'one' : quantity > 1 ? 'several' : 'weighed');
  const rows = products.flatMap((p) => [
    layout[form(p)](p),
    p.saving ? layout.saving(p.saving) : '',
  ]);
  return [layout.head, ...rows, layout.total(total)].join('\n');
}

describe('generated receipts', () => {
  it.each(Object.entries(LAYOUTS))('parse back exactly when printed %s', async (_, layout) => {
    await fc.assert(
      fc.asyncProperty(fc.array(product, { minLength: 1, maxLength: 25 }), async (products) => {
        const total = products.reduce((sum, p) => sum + p.amount - p.saving, 0);
        expect(await read(print(layout, products, total))).toMatchObject({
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
