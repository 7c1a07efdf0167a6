import { NO_STORE, periodAround, summarisePeriod } from '@capazo/core/analytics';
import {
  filtersSchema,
  findHits,
  groupByMonth,
  itemCountOf,
  latestAdded,
  leftOutOf,
  productsOfHits,
  savingsOf,
  SearchIndex,
  storesByVisits,
  totalOfHits,
  totalOfMatches,
} from '@capazo/core/history';
import { describe, expect, test } from 'vitest';

import { inventHistory } from '../../dev/demo/history';
import { recordsOf } from '../support/receipts';

const COUPON = ['COUPON', 0, 'other', { discount: 1, lineTotal: -1 }];

const SHOPPING = recordsOf(
  {
    store: 'Tesco',
    at: '2026-03-31T23:59',
    lines: [
      ['S/SKIM MLK', 1.5, 'dairy'],
      ['PEACH SLICES', 2, 'tins_jars'],
      ['LARGE EGG', 1.5, 'dairy'],
      COUPON,
    ],
  },
  {
    store: 'Día',
    at: '2026-03-10',
    currency: 'EUR',
    lines: [
      ['JAMÓN COCIDO', 3, 'deli'],
      ['PLATANO', 1, 'fruit_veg'],
    ],
  },
  {
    store: 'Co-op',
    at: '2026-03-01T00:00',
    lines: [
      ['Semi-Skimmed Milk', 1.7, 'dairy'],
      ['GARDEN PEAS', 1, 'frozen'],
    ],
  },
  { store: 'Tesco', at: '2026-02-20T09:00', state: 'review', lines: [['OAT MILK', 2, 'dairy']] },
  { store: null, at: '2026-02-14T20:00', kind: 'other', total: 30 },
);

function catalogueOf({ stores, products }) {
  const records = new Map([...stores, ...products].map((record) => [record.id, record]));
  const find = (id) => records.get(id);
  return { store: find, product: find, correction: find };
}

const find = (text, filters = {}, records = SHOPPING) =>
  findHits(records.receipts, filters, new SearchIndex().search(text, catalogueOf(records)));

const places = (hits) => hits.map((hit) => SHOPPING.receipts.indexOf(hit.receipt));
const names = (hits) => hits.flatMap((hit) => hit.lines?.map((line) => line.rawName) ?? []);

describe('search', () => {
  test.each([
    ['jamon', ['JAMÓN COCIDO']],
    ['Plátano', ['PLATANO']],
    ['mlk', ['S/SKIM MLK']],
    ['  MILK   skimmed ', ['S/SKIM MLK', 'Semi-Skimmed Milk']],
    ['tesco milk', ['S/SKIM MLK', 'OAT MILK']],
    ['eggs', ['LARGE EGG']],
    ['peas', ['GARDEN PEAS']],
    ['milk peas', []],
    ['(mi.*k', []],
  ])('%j finds %j', (text, expected) => {
    expect(names(find(text))).toEqual(expected);
  });

  test.each([
    ['dia', [1]],
    ['coop', [2]],
    ['Co-Op', [2]],
    ['co op', [2]],
    [' ', [0, 1, 2, 3, 4]],
  ])('%j finds whole receipts', (text, expected) => {
    expect(places(find(text))).toEqual(expected);
    expect(names(find(text))).toEqual([]);
  });

  test('finds the user’s own names for a line and for the product it was merged into', () => {
    const records = recordsOf({
      lines: [
        ['ZZ PSTE', 2],
        ['QUINCE', 3],
        ['FIGS', 1],
      ],
    });
    const [paste, quince] = records.products;
    paste.mergedInto = quince.id;
    quince.displayName = 'Membrillo';
    records.receipts[0].lines[2].name = 'Higos';
    expect(names(find('membrillo', {}, records))).toEqual(['ZZ PSTE', 'QUINCE']);
    expect(names(find('higos', {}, records))).toEqual(['FIGS']);
  });

  test('adds up the things found, or the whole receipts of a store', () => {
    expect(totalOfMatches(find('milk'), 'GBP')).toBe(320);
    expect(totalOfMatches(find('tesco'), 'GBP')).toBe(400);
  });
});

describe('filters', () => {
  test.each([
    [{ storeId: 'store:tesco' }, [0, 3]],
    [{ storeId: NO_STORE }, [4]],
    [{ kind: 'other' }, [4]],
    [{ state: 'review' }, [3]],
    [{ categoryId: 'dairy', state: 'confirmed' }, [0, 2]],
    [{ from: '2026-03-01', to: '2026-03-31' }, [0, 1, 2]],
    [{ from: '2026-03-10' }, [0, 1]],
    [{ to: '2026-02-14' }, [4]],
  ])('%j', (filters, expected) => {
    expect(places(find('', filters))).toEqual(expected);
  });

  test('a search and a category must meet in the same line', () => {
    expect(names(find('pea', { categoryId: 'frozen' }))).toEqual(['GARDEN PEAS']);
    expect(find('pea', { categoryId: 'dairy' })).toEqual([]);
  });

  test('one that makes no sense is dropped, and the rest stay', () => {
    const typed = { kind: 'other', state: 'lost', from: '2026-02-30', categoryId: 7, extra: 'x' };
    expect(filtersSchema.parse(typed)).toEqual({ kind: 'other' });
  });

  test('every figure of Analytics equals the sum that it opens', () => {
    const today = '2026-10-20';
    const history = inventHistory({ country: 'uk', today });
    history.receipts.reverse();
    const year = periodAround('year', today);
    const summary = summarisePeriod(history.receipts, year, { currency: 'GBP', today });
    const sum = (filter) =>
      totalOfHits(find('', { ...year, kind: 'grocery', ...filter }, history), 'GBP');

    expect(summary.byCategory.length).toBeGreaterThan(10);
    expect(sum({})).toBe(summary.groceryTotal);
    expect(sum({ kind: 'other' })).toBe(summary.otherTotal);
    for (const { key, amount } of summary.byCategory) expect(sum({ categoryId: key })).toBe(amount);
    for (const { key, amount } of summary.byStore) expect(sum({ storeId: key })).toBe(amount);
  });
});

describe('months', () => {
  test('what awaits review comes first, and totals count confirmed pounds only', () => {
    const groups = groupByMonth(find(''), () => '2026-04-01');
    expect(
      groups.map(({ month, hits }) => [month, places(hits), totalOfHits(hits, 'GBP')]),
    ).toEqual([
      [null, [3], 0],
      ['2026-03-01', [0, 1, 2], 670],
      ['2026-02-01', [4], 3000],
    ]);
    expect(leftOutOf(find(''), 'GBP')).toEqual([SHOPPING.receipts[1]]);
  });

  test('a rejected photo stands in the local month of its scan', () => {
    const hits = find('', {}, recordsOf({ at: null, total: null, state: 'rejected' }));
    expect(groupByMonth(hits, () => '2026-04-01')).toEqual([{ month: '2026-04-01', hits }]);
  });

  test('an old receipt that was just added is among the latest', () => {
    const added = ['02', '02', '01', '09', '03'].map((day, id) => ({
      id,
      createdAt: `2026-04-${day}`,
    }));
    expect(latestAdded(added, 4).map(({ id }) => id)).toEqual([3, 4, 0, 1]);
  });
});

describe('products', () => {
  const list = (text, order) => productsOfHits(find(text), catalogueOf(SHOPPING), order);

  test('the most bought comes first, with where it was last bought and for how much', () => {
    const [{ times, last }] = list('', 'often');
    expect([times, last.receipt.storeId, last.line.unitPrice]).toEqual([2, 'store:tesco', 1500]);
  });

  test('a search lists only the confirmed products that it found', () => {
    expect(list('milk', 'often').map(({ last }) => last.line.rawName)).toEqual(['S/SKIM MLK']);
  });

  test('they can be listed by name or by the last purchase', () => {
    const printed = (order) => list('pea', order).map(({ last }) => last.line.rawName);
    expect(printed('name')).toEqual(['GARDEN PEAS', 'PEACH SLICES']);
    expect(printed('recent')).toEqual(['PEACH SLICES', 'GARDEN PEAS']);
  });
});

test('a coupon is a saving and no item', () => {
  const [{ lines }] = SHOPPING.receipts;
  expect([itemCountOf(lines), savingsOf(lines)]).toEqual([3, 100]);
});

test('stores are offered by how often they were visited', () => {
  expect(storesByVisits(SHOPPING.receipts.toReversed())).toEqual([
    'store:tesco',
    'store:coop',
    'store:dia',
  ]);
});
