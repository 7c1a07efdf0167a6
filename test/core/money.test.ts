import {
  costOf,
  formatMoney,
  formatUnitPrice,
  minor,
  parseDecimal,
  shareOut,
  toMinor,
} from '@capazo/core/money';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('amounts', () => {
  test('a fraction of a penny is refused', () => {
    expect(() => minor(10.5)).toThrow(/whole number/);
  });

  test('halves round away from zero, whatever floating point makes of them', () => {
    expect([1.005, -1.005, 0.1 + 0.2, -0.001].map(toMinor)).toEqual([101, -101, 30, 0]);
  });

  test('a weight is priced to the nearest penny', () => {
    expect(costOf(0.415, 1370)).toBe(57);
    expect(costOf(31.07, 1459)).toBe(4533);
    expect(costOf(-2, 1150)).toBe(-230);
  });

  test('shares always add up to the amount', () => {
    const weights = fc.array(fc.nat(100_000), { minLength: 1 });
    fc.assert(
      fc.property(fc.integer({ min: -1e7, max: 1e7 }), weights, (amount, by) => {
        expect(shareOut(amount, by).reduce((sum, share) => sum + share, 0)).toBe(amount);
      }),
      { seed: 1 },
    );
    expect(shareOut(100, [1, 0, 3])).toEqual([25, 0, 75]);
  });
});

describe('formatting', () => {
  test('follows the language', () => {
    expect(formatMoney(123450, 'GBP', 'en')).toBe('£1,234.50');
    expect(formatMoney(1234550, 'EUR', 'es')).toBe('12.345,50\u00a0€');
    expect(formatMoney(0, 'GBP', 'es')).toBe('0,00\u00a0£');
  });

  test('a unit price shows its third decimal only where it has one', () => {
    expect(formatUnitPrice(1459, 'GBP', 'en')).toBe('£1.459');
    expect(formatUnitPrice(1500, 'GBP', 'en')).toBe('£1.50');
  });
});

describe('typed numbers', () => {
  test.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ["1'5", 1.5],
    [' £1.50 ', 1.5],
    ['1,50 €', 1.5],
    [',5', 0.5],
    ['2.', 2],
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    ['1\u00a0234,50', 1234.5],
    ['-0,45', -0.45],
    ['0.45-', -0.45],
    ['−£2', -2],
    ['１２', 12],
  ])('%s is %d', (typed, value) => {
    expect(parseDecimal(typed, 2)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'empty'],
    ['two', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['-', 'not_a_number'],
    ['0.415', 'too_many_decimals'],
    ['1,234', 'ambiguous'],
  ])('"%s" is refused as %s', (typed, problem) => {
    expect(parseDecimal(typed, 2)).toEqual({ ok: false, problem });
  });

  test('a weight takes three decimals', () => {
    expect(parseDecimal('1,234', 3)).toEqual({ ok: true, value: 1.234 });
  });
});
