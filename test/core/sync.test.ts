import { admittedStamp, correctedOffset, stampAfter } from '@capazo/core/sync';
import { instantOf } from '@capazo/core/time';
import { expect, test } from 'vitest';

test('an edit is stamped after the version it changed, even by a slow clock', () => {
  expect(stampAfter(instantOf(1000), instantOf(5000))).toBe(instantOf(5000));
  expect(stampAfter(instantOf(5000), instantOf(1000))).toBe(instantOf(5001));
});

test.each([
  ['a later write', 3000, 2000, instantOf(3000)],
  ['an earlier write', 1000, 2000, null],
  ['a tie', 2000, 2000, null],
  ['a write from the future', 9000, 2000, instantOf(5000)],
])('last write wins: %s', (_case, sent, stored, admitted) => {
  expect(admittedStamp(instantOf(sent), instantOf(stored), instantOf(5000))).toBe(admitted);
});

test.each([
  ['is left alone while it could be right', 0, 1100, 0],
  ['catches up with a slow clock', 0, 9000, 7800],
  ['holds back a fast clock', 0, 400, -600],
  ['returns once the clock is put right', 7800, 1100, 100],
])('the clock offset %s', (_case, offset, serverTime, corrected) => {
  const exchange = { sentAt: 1000, answeredAt: 1200, serverTime: instantOf(serverTime) };
  expect(correctedOffset(offset, exchange)).toBe(corrected);
});
