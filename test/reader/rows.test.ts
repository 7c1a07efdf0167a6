import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { assembleRows } from '@/reader/src/rows/assemble';
import { decodeSteps } from '@/reader/src/text/decode';
import { inWholeBlocks, planTiles } from '@/reader/src/text/tiles';

const [HEIGHT, PITCH, LEADING] = [20, 12, 30];
const flat = () => 0;

/** Print at a column and row of a till roll, on paper that moves it down by `bend(x, y)`. */
function phrase(text, column, row, bend = flat, { confidence = 1, contrast = 0.8 } = {}) {
  const [left, right, y] = [column * PITCH, (column + text.length) * PITCH, row * LEADING];
  return {
    left,
    right,
    height: HEIGHT,
    contrast,
    spine: [left, (left + right) / 2, right].map((x) => ({ x, y: y + bend(x, y) })),
    letters: [...text].map((char, index) => ({
      char,
      confidence,
      runnersUp: [],
      x: left + (index + 0.5) * PITCH,
    })),
  };
}

const LINES = Array.from({ length: 14 }, (_, row) =>
  row === 5 ? ['LOOSE PEARS'] : [`PRODUCT ${'X'.repeat(1 + (row % 4))}`, `${10 + row}.50`],
);
const printed = (bend) =>
  LINES.flatMap((cells, row) => cells.map((text, index) => phrase(text, index * 34, row, bend)));
const textsOf = (phrases) =>
  assembleRows(phrases).rows.map(({ cells }) => cells.map(({ text }) => text));

describe('rows', () => {
  it.each([
    ['flat', flat],
    ['tilted', (x) => 0.15 * x],
    ['in perspective', (x, y) => x * (y - 200) * 0.0006],
    ['curled by more than a row', (x) => 45 * (x / 470) ** 3],
    ['creased where there is no print to show it', (x) => (x > 300 ? 0.6 * LEADING : 0)],
    ['creased ever more deeply', (x, y) => (x > 300 ? -y / 15 : 0)],
  ])('keep each amount with its name on paper that is %s', (_, bend) => {
    expect(textsOf(printed(bend))).toEqual(LINES);
  });

  it('do not depend on the order in which print was found', () => {
    const phrases = printed((x) => 0.1 * x);
    const orders = fc.shuffledSubarray(phrases, { minLength: phrases.length });
    fc.assert(
      fc.property(orders, (shuffled) => void expect(textsOf(shuffled)).toEqual(LINES)),
      { seed: 1, numRuns: 10 },
    );
  });

  it('leave an amount on a row of its own alone', () => {
    const phrases = [...printed(flat), phrase('A LONG NAME', 0, 14), phrase('99.00', 34, 15)];
    expect(textsOf(phrases).slice(-2)).toEqual([['A LONG NAME'], ['99.00']]);
  });

  it.each([
    ['a letter that is less likely than not', true, 20, 0.45, 'F'],
    ['a likely letter', false, 20, 0.8, 'F'],
    ['a merely likely letter in small print', true, 8, 0.8, 'F'],
    ['a sure letter in small print', false, 8, 0.97, 'F'],
    ['a letter of which only the case is unsure', false, 8, 0.45, 'p'],
  ])('with %s have doubtful: %s', (_, doubtful, height, confidence, rival) => {
    const name = { ...phrase('PEARS', 0, 0), height };
    const runnersUp = [{ char: rival, confidence: 1 - confidence }];
    Object.assign(name.letters[0], { confidence, runnersUp });
    expect(assembleRows([name]).rows).toMatchObject([{ doubtful }]);
  });

  it('are marked as doubtful where an amount could belong to either of two', () => {
    const doubts = (phrases) => assembleRows(phrases).rows.filter(({ doubtful }) => doubtful);
    expect(doubts(printed(flat))).toEqual([]);
    expect(
      doubts([phrase('PEARS', 0, 0), phrase('PLUMS', 0, 1), phrase('1.20', 34, 0.5)]),
    ).toHaveLength(1);
  });

  it('part cells at wide gaps only', () => {
    const wide = phrase('OAT MILK    1.20', 0, 0);
    wide.letters.splice(9, 3);
    expect(textsOf([wide])).toEqual([['OAT MILK', '1.20']]);
  });

  it('drop faint, illegible print but keep a faded amount', () => {
    const faint = { confidence: 0.6, contrast: 0.2 };
    const phrases = [
      ...printed(flat),
      phrase('bstimil', 20, 5, flat, faint),
      phrase('0.85', 35, 5, flat, faint),
    ];
    expect(textsOf(phrases)[5]).toEqual(['LOOSE PEARS', '0.85']);
  });
});

it('decodes repeats, spaces and runners-up', () => {
  const steps = [
    { ' ': 1 },
    { 0: 0.6, O: 0.3 },
    { 0: 0.7, 8: 0.2 },
    { '': 1 },
    { 0: 1 },
    { ' ': 1 },
    { '': 1 },
    { ' ': 1 },
    { A: 1 },
    { ' ': 1 },
  ];
  const letters = decodeSteps(
    steps.map((step) => new Map(Object.entries(step))),
    100,
    10,
  );
  expect(letters.map(({ char }) => char).join('')).toBe('00 A');
  expect(letters[0]).toEqual({
    char: '0',
    confidence: 0.7,
    runnersUp: [{ char: '8', confidence: 0.2 }],
    x: 120,
  });
});

it('cuts any map into small tiles that fill it exactly once', () => {
  const side = fc.integer({ min: 1, max: 24_000 }).map(inWholeBlocks);
  fc.assert(
    fc.property(side, side, (width, height) => {
      const tiles = planTiles(width, height);
      for (const [way, length] of Object.entries({ rows: height, columns: width })) {
        let filled = 0;
        for (const span of new Set(tiles.map((tile) => tile[way]))) {
          expect(span.keepFrom).toBe(filled);
          expect(span.keepFrom).toBeGreaterThanOrEqual(span.start);
          expect(span.keepTo).toBeLessThanOrEqual(span.start + span.size);
          filled = span.keepTo;
        }
        expect(filled).toBe(length);
      }
      expect(tiles[0].rows.size * tiles[0].columns.size).toBeLessThan(250_000);
    }),
    { seed: 1 },
  );
});
