import {
  BADGES,
  badgesToAward,
  countCategories,
  countStoresCompared,
  nextRankOf,
  rankOf,
  standingOf,
  streakOf,
} from '@capazo/core/achievements';
import { compareRegulars } from '@capazo/core/compare';
import { addDays } from '@capazo/core/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { daysEnding, recordsOf, reviewedTrip } from './support/trips';

const TODAY = '2026-06-10';
const NOW = `${TODAY}T12:00:00.000Z`;
const ago = (days) => addDays(TODAY, -days);

describe('streak', () => {
  test('is 0 with no active day', () => {
    expect(streakOf([], TODAY)).toEqual({ current: 0, longest: 0, lastActiveDate: null });
  });

  test.each([
    [0, 3],
    [1, 3],
    [2, 0],
  ])('of 3 that ended %i days ago shows %i', (days, current) => {
    expect(streakOf(daysEnding(ago(days), 3), TODAY)).toEqual({
      current,
      longest: 3,
      lastActiveDate: ago(days),
    });
  });

  test.each(['2028-03-01', '2027-01-01', '2026-03-30', '2026-10-26'])(
    'runs over leap days, new year and clock changes, up to %s',
    (last) => expect(streakOf(daysEnding(last, 4), last).current).toBe(4),
  );

  test('ignores a day that a wrong clock put in the future', () => {
    expect(streakOf([...daysEnding(TODAY, 3), '2031-01-01'], TODAY).current).toBe(3);
    expect(streakOf(['2031-01-01'], TODAY).current).toBe(0);
  });

  test('grows by one after yesterday, starts at one after a gap, and remembers its longest', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(1, 1, 1, 2, 9)), (steps) => {
        const days = [TODAY];
        let [current, longest] = [1, 1];
        for (const step of steps) {
          const day = addDays(days.at(-1), step);
          days.push(day);
          current = step === 1 ? current + 1 : 1;
          longest = Math.max(longest, current);
          expect(streakOf(days, day)).toEqual({ current, longest, lastActiveDate: day });
        }
      }),
      { seed: 1 },
    );
  });
});

describe('rank', () => {
  test.each([
    [0, 1],
    [95, 1],
    [100, 2],
    [295, 2],
    [300, 3],
    [695, 3],
    [700, 4],
    [1495, 4],
    [1500, 5],
    [90_000, 5],
  ])('%i points are level %i', (points, level) => {
    expect(rankOf({ receipts: 0, days: points / 5, badges: 0 })).toEqual({ points, level });
  });

  test('progress is measured from the present level, and ends at the top', () => {
    expect(nextRankOf({ points: 150, level: 2 })).toEqual({
      level: 3,
      pointsToGo: 150,
      share: 0.25,
    });
    expect(nextRankOf({ points: 1500, level: 5 })).toBeNull();
  });

  test('two receipts in a day earn 10 each and the day once; an unknown badge earns nothing', () => {
    const { receipts } = recordsOf([{ day: TODAY }, { day: ago(40), confirmedOn: TODAY }]);
    const badges = [{ badgeId: 'first_scan' }, { badgeId: 'from_a_later_release' }];
    expect(standingOf(receipts, badges, TODAY)).toEqual({
      streak: { current: 1, longest: 1, lastActiveDate: TODAY },
      rank: { points: 75, level: 1 },
    });
  });
});

describe('badges', () => {
  test.each([
    ['first_scan', 'receipts', 1],
    ['streak_7', 'longestStreak', 7],
    ['streak_30', 'longestStreak', 30],
    ['receipts_50', 'receipts', 50],
    ['stores_5', 'storesCompared', 5],
    ['categories_10', 'categoriesUsed', 10],
  ])('%s is earned when %s reaches %i, and only once', (id, measured, goal) => {
    const awarded = (value, held = []) =>
      badgesToAward((what) => (what === measured ? value : 0), held, NOW);
    const award = expect.objectContaining({ id, badgeId: id, earnedAt: NOW });
    expect(awarded(goal - 1)).not.toContainEqual(award);
    expect(awarded(goal)).toContainEqual(award);
    expect(awarded(goal, awarded(goal))).toEqual([]);
  });

  test('nothing is measured once every badge is earned', () => {
    const held = BADGES.map(({ id }) => ({ badgeId: id }));
    expect(badgesToAward(() => expect.unreachable(), held, NOW)).toEqual([]);
  });

  test('a basket discount is no category', () => {
    const prices = { Hake: 500, Cod: 400, Milk: 90 };
    const { lines } = reviewedTrip({ prices, categories: ['fish', 'fish', 'dairy'] });
    const coupon = { unitPrice: 0, discount: 100, categoryId: 'other' };
    expect(countCategories([{ lines: [...lines, coupon] }])).toBe(2);
  });
});

describe('stores compared', () => {
  /** Trips come newest first. */
  function compared(trips) {
    const { receipts, products } = recordsOf(trips);
    const catalogue = { product: (wanted) => products.find(({ id }) => id === wanted) };
    const comparison = compareRegulars(receipts, catalogue, { currency: 'GBP', today: TODAY });
    return countStoresCompared(receipts, catalogue, comparison);
  }
  const at = (store, days, more) => ({ store, day: ago(days), ...more });
  const present = [at('Tesco', 1), at('Aldi', 2), at('Tesco', 3)];

  test('are none until a product is regular and has two stores', () => {
    expect(compared(present.slice(0, 2))).toBe(0);
    expect(compared([at('Tesco', 1), at('Tesco', 2), at('Tesco', 3)])).toBe(0);
    expect(compared(present)).toBe(2);
  });

  test('leave out a store that shares no regular product', () => {
    expect(compared([...present, at('Lidl', 4, { prices: { Sardines: 80 } })])).toBe(2);
  });

  test('keep stores whose prices have since left Compare', () => {
    expect(compared([...present, at('Lidl', 200), at('Asda', 210)])).toBe(4);
  });

  test('leave out prices that were never recent together, or were old when saved', () => {
    expect(compared([...present, at('Lidl', 200)])).toBe(2);
    const late = { confirmedOn: TODAY };
    expect(compared([...present, at('Lidl', 200, late), at('Asda', 210, late)])).toBe(2);
  });
});
