import { randomUUID } from 'node:crypto';

import { extractionSchema } from '@capazo/core/extraction';
import { applyExtraction, blankReceipt } from '@capazo/core/receipts';

const EMPTY = { store: () => undefined, product: () => undefined, correction: () => undefined };

const lineOf = ([rawName, price, categoryKey = 'other', more = {}]) => ({
  rawName,
  quantity: 1,
  unitPrice: price,
  discount: 0,
  lineTotal: price,
  categoryKey,
  ...more,
});

function file({ store = 'Tesco', at = '2024-03-14T18:05', lines = [], total, ...more }) {
  const extraction = extractionSchema.parse({
    isReceipt: true,
    storeName: store,
    chainKey: null,
    purchasedAt: at,
    currency: 'GBP',
    kind: 'grocery',
    total:
      total === undefined ? lines.reduce((sum, line) => sum + lineOf(line).lineTotal, 0) : total,
    lines: lines.map(lineOf),
  });
  const blank = blankReceipt(randomUUID(), 'GBP', new Date().toISOString());
  const { receipt, ...catalogue } = applyExtraction(blank, extraction, EMPTY);
  return { ...catalogue, receipt: { ...receipt, state: 'confirmed', ...more } };
}

/**
 * Records for `enter`, from receipts written as `{ store, at, total, lines, ...fields }` with
 * lines as `[name, price, category, fields]`. They are confirmed unless given a `state`.
 */
export function recordsOf(...receipts) {
  const filed = receipts.map(file);
  const distinct = (key) => [
    ...new Map(filed.flatMap((each) => each[key]).map((record) => [record.id, record])).values(),
  ];
  return {
    stores: distinct('stores'),
    products: distinct('products'),
    receipts: filed.map(({ receipt }) => receipt),
  };
}
