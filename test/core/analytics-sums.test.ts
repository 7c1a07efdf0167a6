import { categorySplit, periodAround, summarisePeriod, timelineOf } from '@capazo/core/analytics';
import { CATEGORY_KEYS } from '@capazo/core/categories';
import { findHits, SearchIndex, totalOfHits } from '@capazo/core/history';
import { sumOfLines } from '@capazo/core/receipts';
import { addDays } from '@capazo/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { coupon, item, libraryOf } from './support/shopping';

const today = '2026-03-18';
const RUNS = { seed: 1, numRuns: 400 };

const mostly = (usual, ...rare) => fc.constantFrom(usual, usual, usual, usual, ...rare);
const pounds = (most) => fc.nat(most * 100).map((pence) => pence / 100);
const day = fc
  .oneof(fc.integer({ min: -20, max: 5 }), fc.integer({ min: -1500, max: 30 }))
  .map((days) => addDays(today, days));

const product = fc
  .record({
    price: pounds(40),
    quantity: mostly(1, 3, 0.415, -1, -2, 0),
    discount: fc.oneof(fc.constant(0), pounds(3)),
    categoryId: fc.constantFrom(...CATEGORY_KEYS),
  })
  .map(({ price, ...line }) => item('THING', price, line));
const basketDiscount = pounds(15).map((discount) => ({ ...coupon(discount), categoryId: 'other' }));

const receipt = fc
  .record({
    lines: fc.array(fc.oneof({ arbitrary: product, weight: 5 }, basketDiscount)),
    misread: fc.oneof(
      fc.constant(0),
      fc.integer({ min: -9, max: 9 }),
      fc.integer({ min: -9000, max: 9000 }),
    ),
    day,
    time: fc.constantFrom('', 'T00:00', 'T23:59'),
    storeId: fc.constantFrom('a', 'b', 'c', null),
    kind: mostly('grocery', 'other'),
    currency: mostly('GBP', 'EUR'),
    state: mostly('confirmed', 'review'),
  })
  .map(({ misread, day, time, ...rest }) => ({
    ...rest,
    purchasedAt: day + time,
    total: sumOfLines(rest.lines) + misread,
  }));
const receipts = fc.array(receipt, { maxLength: 30, size: 'max' });

const period = fc.oneof(
  fc.tuple(fc.constantFrom('week', 'month', 'year'), day).map((choice) => periodAround(...choice)),
  fc.tuple(day, day).map((days) => ({ unit: 'custom', from: days.sort()[0], to: days[1] })),
);

const added = (parts) => parts.reduce((sum, part) => sum + part.amount, 0);

function figuresOf(all, span) {
  const { purchases } = libraryOf({ receipts: all, products: [] });
  const summary = summarisePeriod(purchases, span, { currency: 'GBP', today });
  return { ...summary, byTime: timelineOf(summary.groceries, span, today).elapsed };
}

test('a receipt’s categories are whole pennies that add up to its total', () => {
  fc.assert(
    fc.property(receipt, (one) => {
      const amounts = [...categorySplit(one).values()];
      expect(amounts.every(Number.isSafeInteger)).toBe(true);
      expect(amounts.reduce((sum, amount) => sum + amount, 0)).toBe(one.total);
    }),
    RUNS,
  );
});

test('category, store and time totals each add up to the grocery total', () => {
  fc.assert(
    fc.property(receipts, period, (all, span) => {
      const expected = all
        .filter((each) => `${each.state} ${each.kind} ${each.currency}` === 'confirmed grocery GBP')
        .filter(({ purchasedAt }) => purchasedAt >= span.from && purchasedAt <= `${span.to}T23:59`)
        .reduce((sum, each) => sum + each.total, 0);
      const { groceryTotal, byCategory, byStore, byTime } = figuresOf(all, span);
      expect([groceryTotal, ...[byCategory, byStore, byTime].map(added)]).toEqual(
        Array(4).fill(expected),
      );
    }),
    RUNS,
  );
});

test('every figure is what History adds up to under the filter that it opens', () => {
  const noSearch = new SearchIndex().search('', { store: () => undefined });
  fc.assert(
    fc.property(receipts, period, (all, span) => {
      const { byCategory, byStore, byTime, otherTotal } = figuresOf(all, span);
      const inHistory = (filter) => {
        const filters = { kind: 'grocery', from: span.from, to: span.to, ...filter };
        return totalOfHits(findHits(all, filters, noSearch), 'GBP');
      };
      for (const { key, amount } of byCategory) expect(inHistory({ categoryId: key })).toBe(amount);
      for (const { key, amount } of byStore) expect(inHistory({ storeId: key })).toBe(amount);
      for (const { from, to, amount } of byTime) expect(inHistory({ from, to })).toBe(amount);
      expect(inHistory({ kind: 'other' })).toBe(otherTotal);
    }),
    RUNS,
  );
});
