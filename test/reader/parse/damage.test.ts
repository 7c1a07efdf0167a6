import { toMinor } from '@capazo/core/money';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LAYOUTS, listOf, owedFor, priced, SEED } from './layouts';
import { readPhotos } from './till';

/** Round prices, which come to one another by chance far more often than odd ones. */
const product = fc
  .record({
    name: fc.constantFrom('KALE', 'QUINCE JELLY', 'HIGOS', 'CASHEWS', 'PAN MOLDE', 'SUET'),
    price: fc.constantFrom(100, 100, 150, 200, 300, 500, 137),
    quantity: fc.constantFrom(1, 1, 1, 2, 3, 0.5),
    percentOff: fc.constantFrom(0, 0, 50),
  })
  .map(priced);

const PART = 100;
const NOTE = 10_000;

/** What follows the products. `row` prints a label and an amount as the till does. */
const FEET = {
  'no payment': (owed, total) => [total(owed)],
  card: (owed, total, row) => [total(owed), row('VISA', owed), row('AMOUNT', owed)],
  cash: (owed, total, row) => [total(owed), row('CASH', NOTE), row('CHANGE', NOTE - owed)],
  'coupon and card': (owed, total, row) => [
    total(owed),
    row('COUPON', PART),
    row('VISA', owed - PART),
    row('AMOUNT', owed - PART),
  ],
  'voucher and cash': (owed, total, row) => [
    total(owed),
    row('VALE', PART),
    row('EFECTIVO', NOTE),
    row('CAMBIO', NOTE + PART - owed),
  ],
  'cash, and a card with its slip': (owed, total, row) => [
    total(owed),
    row('CASH', PART),
    row('CARD', owed - PART),
    row('TOTAL', owed - PART),
  ],
  'a gift card, and what was left to pay': (owed, _, row) => [
    row('BALANCE DUE', owed),
    row('GIFT CARD', PART),
    row('BALANCE DUE', owed - PART),
    row('MASTERCARD', owed - PART),
  ],
};

const DAMAGE = {
  lost: () => '',
  'without its words': (row) => row.replace(/\p{L}/gu, ' '),
  'with garbled words': (row) =>
    row.replace(/\p{L}{3,}/gu, (word) => 'HRZ'.padEnd(word.length, 'W')),
  'without its amount': (row) => row.split('|')[0],
  'without its minus': (row) => row.replace('-', ' '),
  'with a wrong digit': (row) => row.replace(/\d(?=[.,]\d\d[^.,]*$)/, (digit) => digit ^ 1),
};

/** Every way to damage one row, or to tear the paper off above it. */
const damaged = (rows) =>
  rows.flatMap((row, at) => [
    rows.slice(0, at),
    ...Object.values(DAMAGE).flatMap((harm) =>
      harm(row) === row ? [] : [rows.with(at, harm(row))],
    ),
  ]);

const ascending = (amounts) => amounts.filter(Boolean).toSorted((a, b) => a - b);

describe('a receipt with one damaged row', () => {
  it.each(Object.entries(FEET))('adds up only if it is right, with %s', async (_, foot) => {
    const basket = fc
      .array(product, { minLength: 2, maxLength: 6 })
      .filter((products) => owedFor(products) > 2 * PART);
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.keys(LAYOUTS)), basket, async (till, products) => {
        const [layout, owed] = [LAYOUTS[till], owedFor(products)];
        const row = (label, minor) => layout.total(minor).replace(/[^|]*/, label);
        const rows = [...listOf(layout, products).split('\n'), ...foot(owed, layout.total, row)];
        expect((await readPhotos(rows.join('\n'))).total).toBe(owed / 100);

        for (const text of damaged(rows).map((left) => left.join('\n'))) {
          const { total, lines } = await readPhotos(text);
          const sum = lines.reduce((all, line) => all + toMinor(line.lineTotal), 0);
          if (total === null || lines.length === 0 || sum !== toMinor(total)) continue;
          const amounts = lines.map((line) => toMinor(line.lineTotal) + toMinor(line.discount));
          expect([sum, ascending(amounts)], text).toEqual([
            owed,
            ascending(products.map(({ amount }) => amount)),
          ]);
        }
      }),
      { seed: SEED, numRuns: 15 },
    );
  });
});
