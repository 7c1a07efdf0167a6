import {
  inflationOf,
  namedLike,
  packSizeSchema,
  profileProduct,
  sizeKeeperId,
  topProducts,
} from '@capazo/core/compare';
import { addDays } from '@capazo/core/time';
import { describe, expect, test } from 'vitest';

import { item, libraryOf, recordsOf, visit } from './support/shopping';

const today = '2026-03-18';
const shop = (store, daysAgo, lines, options) =>
  visit(store, addDays(today, -daysAgo), lines, options);

describe('inflation', () => {
  function inflation(...visits) {
    const { purchases, catalogue } = libraryOf(recordsOf(visits));
    return inflationOf(purchases, catalogue, { currency: 'GBP', until: today });
  }

  test('weights each price move by what was spent, and lists the risers', () => {
    const { rate, productCount, risers } = inflation(
      shop('Tesco', 500, [item('COFFEE', 2)]),
      shop('Tesco', 200, [item('COFFEE', 4), item('BREAD', 1), item('RICE', 2)]),
      shop('Tesco', 1, [item('COFFEE', 5), item('BREAD', 1.1), item('RICE', 1.9)]),
    );
    expect(rate).toBeCloseTo((0.25 * 9 + 0.1 * 2.1 - 0.05 * 3.9) / 15, 9);
    expect(productCount).toBe(3);
    expect(risers.map((move) => move.last.line.rawName)).toEqual(['COFFEE', 'BREAD']);
  });

  test('gives no rate on too few products, however many stores sold them', () => {
    const visits = ['Tesco', 'Aldi', 'Lidl'].flatMap((store) =>
      [60, 1].map((days) => shop(store, days, [item('RICE', 1)])),
    );
    expect(inflation(...visits)).toMatchObject({ rate: null, productCount: 1 });
  });

  test.each([
    ['another store', shop('Aldi', 1, [item('RICE 1KG', 2.2)])],
    ['another pack', shop('Tesco', 1, [item('RICE 500G', 1.4)])],
    ['a clearance price', shop('Tesco', 1, [item('RICE 1KG', 1, { reduced: true })])],
    ['a price a few days later', shop('Tesco', 95, [item('RICE 1KG', 2.2)])],
    ['a misread price', shop('Tesco', 1, [item('RICE 1KG', 20)])],
  ])('%s is not like for like', (_, later) => {
    expect(inflation(shop('Tesco', 100, [item('RICE 1KG', 2)]), later).productCount).toBe(0);
  });
});

test('top products go by what was paid, less refunds', () => {
  const { purchases, catalogue } = libraryOf(
    recordsOf([
      shop('Tesco', 2, [
        item('KETTLE', 20),
        item('BREAD', 2),
        item('BREAD', 2),
        item('COFFEE', 5, { discount: 2 }),
      ]),
      shop('Tesco', 1, [item('KETTLE', 20, { quantity: -1 })]),
    ]),
  );
  const top = topProducts(purchases, catalogue).map(({ last, times, spent }) => [
    last.line.rawName,
    times,
    spent,
  ]);
  expect(top).toEqual([
    ['BREAD', 1, 400],
    ['COFFEE', 1, 300],
  ]);
});

describe('a product’s profile', () => {
  function profileOf(records, id = records.products[0].id) {
    const { purchases, catalogue } = libraryOf(records);
    return profileProduct(id, purchases, catalogue, { currency: 'GBP', today });
  }

  test('has a line for each store in one unit, and ranks only recent prices', () => {
    const profile = profileOf(
      recordsOf([
        shop('Lidl', 400, [item('RICE 1KG', 1)]),
        shop('Tesco', 200, [item('RICE 500G', 1)]),
        shop('Dia', 20, [item('RICE 1KG', 0.5)], { currency: 'EUR' }),
        shop('Aldi', 9, [item('RICE', 9)]),
        shop('Tesco', 2, [item('RICE 1KG', 1.8)]),
      ]),
    );
    expect(profile).toMatchObject({
      times: 4,
      spent: 1280,
      verdict: null,
      stale: [{ storeId: 'store:lidl' }],
      history: {
        basis: 'kg',
        leftOut: 1,
        lines: [
          { storeId: 'store:tesco', prices: [{ price: 2000 }, { price: 1800 }] },
          { storeId: 'store:lidl', prices: [{ price: 1000 }] },
        ],
      },
    });
    expect(profile.sightings).toHaveLength(5);
  });

  test('serves a dish eaten abroad in its own currency, without ranking restaurants', () => {
    const meal = { currency: 'EUR', kind: 'other' };
    const visits = ['Casa Ana', 'Bar Sol'].map((place) =>
      shop(place, 3, [item('PAELLA', 12)], meal),
    );
    expect(profileOf(recordsOf(visits))).toMatchObject({
      currency: 'EUR',
      spent: 2400,
      ranked: [],
    });
  });

  test('follows a merge, and keeps a size that was given before it', () => {
    const records = recordsOf([
      shop('Aldi', 3, [item('GRAINS', 1)]),
      shop('Tesco', 2, [item('RICE 1KG', 2.4)]),
    ]);
    const [grains, rice] = records.products;
    const sizes = [{ storeId: 'store:aldi', amount: 0.5, unit: 'kg' }];
    const profile = profileOf({
      ...records,
      products: [{ ...grains, sizes, mergedInto: rice.id }, rice],
    });
    expect(profile).toMatchObject({ product: rice, verdict: { cheapest: { price: 2000 } } });
    expect(sizeKeeperId(rice, profile.verdict.cheapest)).toBe(grains.id);
  });

  test('is empty once its receipts are gone, and null for an unknown id', () => {
    const records = recordsOf([shop('Tesco', 2, [item('RICE', 2)])]);
    expect(profileOf({ ...records, receipts: [] })).toMatchObject({
      times: 0,
      history: { lines: [] },
    });
    expect(profileOf(records, 'product:none')).toBeNull();
  });
});

describe('a typed pack size', () => {
  test.each([
    ['400', 'g', { amount: 0.4, unit: 'kg' }],
    ['1,5', 'l', { amount: 1.5, unit: 'l' }],
    ['1.136', 'l', { amount: 1.136, unit: 'l' }],
    [' 4 ', 'pt', { amount: 2.272, unit: 'l' }],
    ['12', 'pcs', { amount: 12, unit: 'each' }],
    ['1', 'pcs', { amount: 1, unit: 'each' }],
  ])('"%s" %s is understood', (amount, unit, size) => {
    expect(packSizeSchema.parse({ amount, unit })).toEqual(size);
  });

  test.each([
    ['', 'g', 'empty'],
    ['big', 'g', 'not_a_number'],
    ['0', 'kg', 'not_positive'],
    ['-2', 'kg', 'not_positive'],
    ['1.500', 'g', 'ambiguous'],
    ['2.5', 'pcs', 'not_whole'],
    ['999999', 'kg', 'too_large'],
    ['1'.padEnd(25, '0'), 'kg', 'too_large'],
  ])('"%s" %s is refused as %s', (amount, unit, rule) => {
    expect(packSizeSchema.safeParse({ amount, unit }).error.issues).toMatchObject([
      { path: ['amount'], message: rule },
    ]);
  });
});

test('a product is found by its words in any order, case and accents', () => {
  const product = { displayName: 'Café molido', normalizedName: 'x' };
  const found = ['', 'MOLIDO cafe', 'café', 'cafe soluble'].map((typed) =>
    namedLike(typed)(product),
  );
  expect(found).toEqual([true, true, true, false]);
});
