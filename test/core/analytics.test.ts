import {
  anchorDay,
  categorySplit,
  customSpanSchema,
  discountsOf,
  earlierSpan,
  latestSpendingDay,
  movePeriodTo,
  periodAround,
  shiftPeriod,
  summarisePeriod,
  timelineOf,
  wholeHistory,
} from '@capazo/core/analytics';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { coupon, item, libraryOf, recordsOf, visit } from './support/shopping';

const today = '2026-03-18';
const viewpoint = { currency: 'GBP', today };
const purchasesOf = (...visits) => libraryOf(recordsOf(visits)).purchases;
const ends = ({ from, to }) => `${from} ${to}`;
const custom = (from, to) => ({ unit: 'custom', from, to });
const spend = (day, price, options) => visit('Tesco', day, [item('MILK', price)], options);

afterEach(() => vi.unstubAllEnvs());

describe('periods', () => {
  test.each(['UTC', 'Europe/Madrid', 'America/Santiago', 'Pacific/Kiritimati'])(
    'weeks start on Monday and months and years are whole, in %s',
    (zone) => {
      vi.stubEnv('TZ', zone);
      expect(ends(periodAround('week', '2026-03-29'))).toBe('2026-03-23 2026-03-29');
      expect(ends(periodAround('week', '2026-09-06'))).toBe('2026-08-31 2026-09-06');
      expect(ends(periodAround('week', '2027-01-01'))).toBe('2026-12-28 2027-01-03');
      expect(ends(periodAround('month', '2024-02-10'))).toBe('2024-02-01 2024-02-29');
      expect(ends(periodAround('year', '2026-12-31'))).toBe('2026-01-01 2026-12-31');
    },
  );

  test('a custom period steps by its own length', () => {
    const tenDays = custom('2026-03-01', '2026-03-10');
    expect(ends(shiftPeriod(tenDays, -1))).toBe('2026-02-19 2026-02-28');
    expect(ends(movePeriodTo(tenDays, '2020-01-31'))).toBe('2020-01-22 2020-01-31');
  });

  test.each([
    ['week', '2026-03-18', '2026-03-18', '2026-03-09 2026-03-11'],
    ['month', '2026-03-18', '2026-03-18', '2026-02-01 2026-02-18'],
    ['month', '2026-03-30', '2026-03-30', '2026-02-01 2026-02-28'],
    ['month', '2026-02-28', '2026-02-28', '2026-01-01 2026-01-31'],
    ['month', '2026-02-10', '2026-03-18', '2026-01-01 2026-01-31'],
    ['year', '2024-02-29', '2024-02-29', '2023-01-01 2023-02-28'],
  ])('the %s of %s, seen on %s, is set against %s', (unit, day, seenOn, expected) => {
    expect(ends(earlierSpan(periodAround(unit, day), seenOn))).toBe(expected);
  });

  test.each([
    ['2026-03-02', '2026-03-02', undefined],
    ['2026-03-02', '2026-03-01', 'ends_before_start'],
    ['', '2026-03-01', 'empty'],
    ['0026-03-01', '2026-03-01', 'year_unlikely'],
  ])('a custom span from "%s" to %s breaks the rule %s', (from, to, rule) => {
    expect(customSpanSchema.safeParse({ from, to }).error?.issues[0].message).toBe(rule);
  });
});

describe('a receipt by category', () => {
  const meat = (price, more) => item('BEEF', price, { categoryKey: 'meat', ...more });
  const splitOf = (lines, total) => {
    const [receipt] = purchasesOf(visit('Tesco', today, lines));
    return Object.fromEntries(categorySplit({ ...receipt, total: total ?? receipt.total }));
  };

  test('a basket discount is shared in proportion, and is no category itself', () => {
    expect(splitOf([item('MILK', 10), meat(30), coupon(4)])).toEqual({ dairy: 900, meat: 2700 });
  });

  test('a refund stays in its category and takes no share of a discount', () => {
    const lines = [item('MILK', 10), meat(3, { quantity: -1 }), coupon(1)];
    expect(splitOf(lines)).toEqual({ dairy: 900, meat: -300 });
  });

  test('money that no line accounts for is Other, not more of what is listed', () => {
    expect(splitOf([item('MILK', 1)], 5000)).toEqual({ dairy: 100, other: 4900 });
    expect(splitOf([], 1234)).toEqual({ other: 1234 });
  });

  test('lines that exceed the total, or miss it by pennies, are scaled to it', () => {
    expect(splitOf([item('MILK', 10), meat(30)], 2000)).toEqual({ dairy: 500, meat: 1500 });
    expect(splitOf([item('MILK', 1)], 103)).toEqual({ dairy: 103 });
  });
});

describe('a period', () => {
  const march = periodAround('month', today);

  test('keeps other spending and other currencies out of the grocery figures', () => {
    const purchases = purchasesOf(
      spend('2026-03-01T00:00', 10),
      spend('2026-03-31T23:59', 5),
      spend('2026-04-01T00:00', 100),
      spend('2026-02-28T23:59', 100),
      spend('2026-03-05', 34.5, { kind: 'other' }),
      spend('2026-03-06', 20, { currency: 'EUR' }),
      spend('2026-03-07', 8, { currency: 'EUR', kind: 'other' }),
    );
    expect(summarisePeriod(purchases, march, viewpoint)).toMatchObject({
      groceryTotal: 1500,
      otherTotal: 3450,
      byCategory: [{ key: 'dairy', amount: 1500, share: 1 }],
      leftOut: [{ total: 800 }, { total: 2000 }],
    });
  });

  test('changes against as much of the period before as has passed of this one', () => {
    const changeWith = (...earlier) =>
      summarisePeriod(purchasesOf(spend(today, 30), ...earlier), march, viewpoint).change;
    const tooLate = spend('2026-02-19', 500);
    expect(changeWith(spend('2026-02-18', 20), tooLate)).toMatchObject({
      difference: 1000,
      ratio: 0.5,
    });
    expect(changeWith(tooLate)).toBeNull();
  });

  test('counts discounts on lines and on baskets as saved', () => {
    const lines = [item('MILK', 2, { discount: 0.5 }), coupon(1)];
    expect(discountsOf(purchasesOf(visit('Tesco', today, lines)))).toBe(150);
  });

  test.each([
    ['2026-03-18', 'day', 1],
    ['2026-02-17', 'day', 30],
    ['2025-12-19', 'week', 14],
    ['2025-03-19', 'month', 13],
    ['2016-03-19', 'year', 11],
  ])('from %s to today is drawn by %s, in %i points', (from, step, points) => {
    const timeline = timelineOf([], { from, to: today }, today);
    expect([timeline.step, timeline.buckets.length]).toEqual([step, points]);
  });

  test('averages only the days that have come', () => {
    const { elapsed, average } = timelineOf(purchasesOf(spend('2026-03-02', 36)), march, today);
    expect([elapsed.length, average]).toEqual([18, 200]);
  });
});

describe('finding old spending', () => {
  const purchases = purchasesOf(
    spend('2019-05-04', 1),
    spend('2021-08-09', 1),
    spend('2023-01-01', 1, { currency: 'EUR' }),
    spend('2062-01-01', 1),
  );

  test('prefers the past and the user’s currency, but finds something whatever there is', () => {
    expect(latestSpendingDay(purchases, viewpoint)).toBe('2021-08-09');
    expect(latestSpendingDay(purchases, { today, currency: 'USD' })).toBe('2023-01-01');
    expect(latestSpendingDay(purchases.slice(0, 1), viewpoint)).toBe('2062-01-01');
    expect(latestSpendingDay([], viewpoint)).toBeNull();
  });

  test('going from a year to a month lands on its latest receipt', () => {
    expect(anchorDay(purchases, periodAround('year', '2019-01-01'), today)).toBe('2019-05-04');
    expect(anchorDay(purchases, periodAround('year', '2020-01-01'), today)).toBe('2020-12-31');
    expect(anchorDay(purchases, periodAround('year', today), today)).toBe(today);
  });

  test('all time takes in every receipt', () => {
    expect(ends(wholeHistory(purchases, today))).toBe('2019-05-04 2062-01-01');
    expect(ends(wholeHistory(purchases.slice(1), today))).toBe(`2019-05-04 ${today}`);
  });
});
