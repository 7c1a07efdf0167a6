import {
  cheapestStores,
  compareRegulars,
  missingForComparison,
  pricePointSchema,
  pricePointsOf,
  standingOf,
  usefulSuggestions,
} from '@capazo/core/compare';
import { mergeProducts, setPackSize, suggestMerges } from '@capazo/core/products';
import { addDays } from '@capazo/core/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { coupon, item, libraryOf, recordsOf, visit } from './support/shopping';

const today = '2026-03-18';
const now = `${today}T12:00:00.000Z`;

const buy = (store, daysAgo, ...line) => visit(store, addDays(today, -daysAgo), [item(...line)]);

function compareRecords(records, edits = { products: [] }) {
  const products = [...records.products, ...edits.products];
  const { purchases, catalogue } = libraryOf({ ...records, products });
  return compareRegulars(purchases, catalogue, { currency: 'GBP', today });
}
const compare = (...visits) => compareRecords(recordsOf(visits));
const regularOf = (...visits) => compare(...visits).regulars[0];

/** Twice at Tesco and once at Aldi, all within a month. */
const rivals = (tesco, aldi) => [
  buy('Tesco', 20, ...tesco),
  buy('Tesco', 10, ...tesco),
  buy('Aldi', 5, ...aldi),
];

const listed = (prices) =>
  prices.map((each) => `${each.storeId.slice(6)} ${each.price}/${each.basis}`);

describe('which store is cheapest', () => {
  test('2 L at 1.80 beats 1 L at 1.00', () => {
    const { ranked, verdict } = regularOf(...rivals(['WHOLE MILK 1L', 1], ['WHOLE MILK 2L', 1.8]));
    expect(listed(ranked)).toEqual(['aldi 900/l', 'tesco 1000/l']);
    expect(verdict).toMatchObject({ averagePaid: 950, monthlyQuantity: 4, saving: 20 });
  });

  test.each([
    [['BREAD', 1.5], ['BREAD', 1], 'aldi 1000/item', 100],
    [['BREAD', 2], ['BREAD', 1], 'aldi 1000/item', 200],
    [['BREAD 800G', 1.5], ['BREAD', 1], 'aldi 1000/item', 100],
    [['BREAD', 1.5], ['BREAD 800G', 1], 'aldi 1000/item', 100],
    [['WHOLE MILK 2 PINTS', 1.25], ['WHOLE MILK 2.272L', 1.65], 'aldi 726/l', 85],
    [['WHOLE MILK 1L', 1], ['WHOLE MILK 6X1L', 5.4], 'aldi 900/l', 20],
    [['EGGS 6PK', 1.5], ['EGGS DOZEN', 2.4], 'aldi 200/each', 60],
    [['APPLES', 2.5, { unit: 'kg', quantity: 0.5 }], ['APPLES 500G', 1], 'aldi 2000/kg', 50],
  ])('%j against %j: %s, saving %ip', (tesco, aldi, cheapest, saving) => {
    const { verdict } = regularOf(...rivals(tesco, aldi));
    expect([...listed([verdict.cheapest]), verdict.saving]).toEqual([cheapest, saving]);
  });

  test.each([
    ['a price per kg and one per item', ['BANANAS', 0.9, { unit: 'kg' }], ['BANANAS', 0.8]],
    ['a gap too wide for one pack', ['OLIVE OIL', 7], ['OLIVE OIL', 2]],
    ['a weight and a count', ['APPLES 600G', 1.8], ['APPLES 6PK', 1.5]],
  ])('%s are not ranked', (_, tesco, aldi) => {
    const comparison = compare(...rivals(tesco, aldi));
    expect([standingOf(comparison.regulars[0]), comparison.saving]).toEqual(['unlike', 0]);
  });

  test('a size that the user gives settles it', () => {
    const records = recordsOf(rivals(['OLIVE OIL 1L', 7], ['OLIVE OIL', 2]));
    const edit = setPackSize(records.products[0], 'store:aldi', { amount: 0.25, unit: 'l' }, now);
    expect(listed(compareRecords(records, edit).regulars[0].ranked)).toEqual([
      'tesco 7000/l',
      'aldi 8000/l',
    ]);
  });

  test('a pack of unknown size is left out where the known sizes differ', () => {
    const sized = rivals(['WHOLE MILK 1L', 1], ['WHOLE MILK 2L', 1.8]);
    const { ranked, unranked } = regularOf(...sized, buy('Lidl', 1, 'WHOLE MILK', 0.85));
    expect([listed(ranked), listed(unranked)]).toEqual([
      ['aldi 900/l', 'tesco 1000/l'],
      ['lidl 850/item'],
    ]);
  });

  test('an offer is shown beside the printed price, and lowers only what the user paid', () => {
    const { ranked, verdict } = regularOf(
      buy('Tesco', 20, 'BREAD', 2),
      buy('Aldi', 10, 'BREAD', 1.5),
      buy('Tesco', 5, 'BREAD', 2, { discount: 0.7 }),
    );
    expect(ranked).toMatchObject([
      { price: 1500, offerPrice: null },
      { price: 2000, offerPrice: 1300 },
    ]);
    expect(verdict).toMatchObject({ averagePaid: 1600, saving: 30 });
  });

  test.each([{ reduced: true }, { quantity: -1 }, { discount: 0.8 }])(
    'a line with %j never ranks',
    (oddity) => {
      const { ranked } = regularOf(
        ...rivals(['BREAD', 1.5], ['BREAD', 1]),
        buy('Tesco', 1, 'BREAD', 0.8, oddity),
      );
      expect(listed(ranked)).toEqual(['aldi 1000/item', 'tesco 1500/item']);
    },
  );

  test('a store’s price is its latest of the last 90 days', () => {
    const { ranked, times } = regularOf(
      buy('Lidl', 91, 'BREAD', 0.7),
      buy('Aldi', 90, 'BREAD', 1.2),
      buy('Tesco', 30, 'BREAD', 0.9),
      buy('Tesco', 0, 'BREAD', 1.4),
    );
    expect([times, ...listed(ranked)]).toEqual([4, 'aldi 1200/item', 'tesco 1400/item']);
  });

  test('where all stores ask the same, none is the cheapest', () => {
    expect(cheapestStores(compare(...rivals(['BREAD', 1], ['BREAD', 1])))).toEqual([]);
    expect(cheapestStores(compare(...rivals(['BREAD', 1], ['BREAD', 0.9])))).toEqual([
      { storeId: 'store:aldi', wins: 1 },
    ]);
  });
});

describe('the saving', () => {
  test('spreads the quantity over the months since its first recent purchase', () => {
    const { verdict } = regularOf(
      buy('Tesco', 200, 'BREAD', 2, { quantity: 50 }),
      buy('Tesco', 60, 'BREAD', 2, { quantity: 3 }),
      buy('Aldi', 1, 'BREAD', 1),
    );
    expect(verdict).toMatchObject({ averagePaid: 1750, monthlyQuantity: 2, saving: 150 });
  });

  test('is summed over products, the largest first', () => {
    const { saving, regulars } = compare(
      ...rivals(['BREAD', 1.5], ['BREAD', 1]),
      ...rivals(['COFFEE', 4], ['COFFEE', 3]),
    );
    expect([saving, ...regulars.map(({ verdict }) => verdict.saving)]).toEqual([300, 200, 100]);
  });

  test('is never negative, nor more than was spent', () => {
    const purchase = fc.tuple(
      fc.constantFrom('Tesco', 'Aldi', 'Lidl', null),
      fc.nat(120),
      fc.constantFrom('RICE', 'RICE 1KG', 'RICE 500G', 'RICE 4PK'),
      fc.nat(400).map((pence) => pence / 100),
      fc.record({
        quantity: fc.constantFrom(1, 2, 0.5, 0, -1),
        discount: fc.constantFrom(0, 0.5),
        unit: fc.constantFrom('each', 'kg'),
      }),
    );
    fc.assert(
      fc.property(fc.array(purchase, { minLength: 3 }), (bought) => {
        const records = recordsOf(bought.map((each) => buy(...each)));
        const { saving } = compareRecords(records);
        expect(saving).toBeGreaterThanOrEqual(0);
        expect(saving).toBeLessThanOrEqual(
          records.receipts.reduce((sum, each) => sum + Math.max(0, each.total), 0),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('what Compare needs', () => {
  const bread = item('BREAD', 1);
  const thrice = (daysAgo) => [0, 1, 2].map((more) => buy('Tesco', daysAgo + more, 'BREAD', 1));

  test.each([
    ['regulars', [visit('Tesco', today, [bread, bread, bread]), visit('Aldi', today, [bread])]],
    ['stores', thrice(1)],
    ['stores', [...thrice(1), visit('Cafe', today, [bread], { kind: 'other' })]],
    ['stores', [...thrice(1), visit('Dia', today, [bread], { currency: 'EUR' })]],
    ['stores', [...thrice(1), visit(null, today, [bread])]],
    ['recent', [...thrice(400), buy('Aldi', 300, 'BREAD', 0.8)]],
    [null, [...thrice(1), visit('Aldi', today, [bread])]],
  ])('is %s (case %#)', (missing, visits) => {
    const comparison = compare(...visits);
    expect([missingForComparison(comparison), comparison.storeIds.size]).toEqual([
      missing,
      missing ? 0 : 2,
    ]);
  });

  test('a likely match is offered only where it would make a comparison', () => {
    const records = recordsOf([
      ...rivals(['MATURE CHEDDAR', 3.2], ['MATURE CHEDDAR GLENMOOR', 2.8]),
      ...[1, 2, 3].map((daysAgo) =>
        buy('Tesco', daysAgo, daysAgo > 1 ? 'BAKED BEANS' : 'BAKED BEANS GLENMOOR', 1),
      ),
    ]);
    const likely = suggestMerges(records.products);
    const offered = usefulSuggestions(likely, compareRecords(records));
    expect([likely.length, offered.length]).toEqual([2, 1]);
    expect(
      compareRecords(records, mergeProducts(offered[0].source, offered[0].target, now)).saving,
    ).toBe(80);
  });
});

test('each product line of a confirmed receipt is a price point, until the receipt is deleted', () => {
  const lines = [item('BREAD', 1.25), item('BREAD', 1.25), coupon(1)];
  const [receipt] = recordsOf([visit('Tesco', today, lines)]).receipts;
  const points = pricePointsOf([receipt]).map((point) => pricePointSchema.encode(point));
  const point = {
    storeId: 'store:tesco',
    unitPrice: 1.25,
    observedAt: receipt.purchasedAt,
    receiptId: receipt.id,
  };
  expect(points).toMatchObject([point, point]);
  expect(points[0].id).not.toBe(points[1].id);
  expect(
    pricePointsOf([
      { ...receipt, deleted: true },
      { ...receipt, state: 'review' },
    ]),
  ).toEqual([]);
});
