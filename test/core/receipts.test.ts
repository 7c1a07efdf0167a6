import { CATEGORIES } from '@capazo/core/categories';
import { receiptSchema } from '@capazo/core/entities';
import { extractionSchema, NOT_A_RECEIPT } from '@capazo/core/extraction';
import {
  applyExtraction,
  blankReceipt,
  confirmReceipt,
  isDuplicateOf,
  mismatchOf,
} from '@capazo/core/receipts';
import { normalizeStoreName } from '@capazo/core/stores';
import { describe, expect, test } from 'vitest';

const NOW = '2026-03-14T18:30:00.000Z';
const CLOCK = { now: NOW, today: '2026-03-14' };

const EXTRACTION = extractionSchema.parse({
  isReceipt: true,
  storeName: 'Tesco',
  chainKey: 'tesco',
  purchasedAt: '2026-03-14T18:05',
  currency: 'GBP',
  total: 2,
  kind: 'grocery',
  lines: [
    {
      rawName: 'QUINCE PSTE',
      quantity: 2,
      unitPrice: 1.25,
      discount: 0,
      lineTotal: 2.5,
      categoryKey: 'other',
    },
    {
      rawName: 'COUPON',
      quantity: 1,
      unitPrice: 0,
      discount: 0.5,
      lineTotal: -0.5,
      categoryKey: 'other',
    },
  ],
});

function shopper() {
  const known = new Map();
  const find = (id) => known.get(id);
  const catalogue = { store: find, product: find, correction: find };
  const keep = ({ receipt, ...changes }) => {
    for (const record of Object.values(changes).flat()) known.set(record.id, record);
    return receipt;
  };
  return {
    scan: (extraction = EXTRACTION) =>
      keep(applyExtraction(blankReceipt(crypto.randomUUID(), 'EUR', NOW), extraction, catalogue)),
    confirm: (receipt, firstLine = {}, clock = CLOCK) => {
      const lines = [{ ...receipt.lines[0], ...firstLine }, ...receipt.lines.slice(1)];
      const { purchasedAt, total, currency, kind } = receipt;
      return keep(
        confirmReceipt(
          receipt,
          { storeName: 'Tesco', purchasedAt, total, currency, kind, lines },
          catalogue,
          clock,
        ),
      );
    },
  };
}

test('there are 22 categories, one of them Other', () => {
  expect(CATEGORIES).toHaveLength(22);
  expect(CATEGORIES.filter((category) => category.isOther)).toMatchObject([{ key: 'other' }]);
});

test('amounts are decimals on the wire and integers inside', () => {
  const receipt = shopper().scan();
  const wire = receiptSchema.encode(receipt);
  expect(receipt.lines[0]).toMatchObject({ unitPrice: 1250, lineTotal: 250 });
  expect(wire.lines[0]).toMatchObject({ unitPrice: 1.25, lineTotal: 2.5 });
  expect(receiptSchema.parse(wire)).toEqual(receipt);
});

test('lines may differ from the total by 0.05 and no more', () => {
  expect([195, 205, 194, 206].map((total) => mismatchOf(total, EXTRACTION.lines))).toEqual([
    null,
    null,
    6,
    -6,
  ]);
});

test('a store is the same however it is typed', () => {
  const typed = ["Sainsbury's", ' SAINSBURYS ', 'Sainsbury’s Supermarkets Ltd'];
  expect(new Set(typed.map(normalizeStoreName))).toEqual(new Set(['sainsburys']));
  expect(normalizeStoreName('AHORRAMÁS, S.A.')).toBe('ahorramas');
});

describe('filing a scan', () => {
  test('a basket discount makes no product', () => {
    expect(
      shopper()
        .scan()
        .lines.map((line) => line.productId),
    ).toEqual([expect.any(String), null]);
  });

  test('what is no receipt is rejected', () => {
    expect(shopper().scan(NOT_A_RECEIPT)).toMatchObject({
      state: 'rejected',
      rejectReason: 'not_a_receipt',
    });
  });

  test('a name and category changed once apply to later scans', () => {
    const { scan, confirm } = shopper();
    const [taught] = confirm(scan(), { name: 'Membrillo', categoryId: 'deli' }).lines;
    expect(scan().lines[0]).toMatchObject({
      rawName: 'QUINCE PSTE',
      name: 'Membrillo',
      categoryId: 'deli',
      productId: taught.productId,
    });
  });

  test('editing keeps the day first confirmed, and outdates the old version under a slow clock', () => {
    const { scan, confirm } = shopper();
    const first = confirm(scan());
    const edited = confirm(first, {}, { now: '2026-03-01T00:00:00.000Z', today: '2026-03-01' });
    expect(edited.confirmedOn).toBe('2026-03-14');
    expect(edited.updatedAt > first.updatedAt).toBe(true);
  });
});

describe('duplicates', () => {
  test.each([
    ['two minutes apart', { purchasedAt: '2026-03-14T18:07' }, true],
    ['three minutes apart', { purchasedAt: '2026-03-14T18:08' }, false],
    ['another total', { total: 201 }, false],
    ['another store', { storeId: 'store:asda' }, false],
    ['the same photo, read differently', { imageHash: 'ab', total: 900 }, true],
    ['no printed time, the same lines', { purchasedAt: null }, true],
    ['no printed time, other lines', { purchasedAt: null, lines: [] }, false],
    ['the same basket on another day', { purchasedAt: '2026-03-07' }, false],
    ['a deleted original', { deleted: true }, false],
    ['a failed original', { imageHash: 'ab', state: 'failed' }, false],
  ])('%s', (_case, difference, duplicate) => {
    const { scan } = shopper();
    expect(isDuplicateOf({ ...scan(), imageHash: 'ab' }, { ...scan(), ...difference })).toBe(
      duplicate,
    );
  });
});
