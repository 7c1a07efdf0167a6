import { categoryName } from '@capazo/core/categories';
import type { Line, Receipt } from '@capazo/core/entities';
import { fromMills, fromMinor, type Locale } from '@capazo/core/money';
import { canonicalProductId } from '@capazo/core/products';
import { stringify, type Options } from 'csv-stringify/sync';

import type { UserRecords } from './collect';
import { HEADINGS, term, type Column } from './wording';

/** Excel splits columns at the list separator of its region, and reads that region's decimals. */
const DIALECTS = { en: { delimiter: ',', point: '.' }, es: { delimiter: ';', point: ',' } };

type Row = Partial<Record<Column, string | number | null>>;

const WHEN_AND_WHERE = ['date', 'time', 'store'] as const;
const FILING = ['currency', 'kind', 'state', 'receiptId'] as const;
const PRODUCT = ['product', 'rawName', 'category'] as const;
const AMOUNTS = ['quantity', 'unit', 'unitPrice', 'discount', 'lineTotal'] as const;

/** Prices have two decimals, or three where they need them. Counts have only what they need. */
const plainNumber = (value: number, column: unknown) =>
  column === 'quantity' || column === 'lines' ? String(value) : value.toFixed(3).replace(/0$/, '');

function* table(
  records: UserRecords,
  locale: Locale,
  columns: Column[],
  rowsOf: (receipt: Receipt) => Row[],
) {
  const { delimiter, point } = DIALECTS[locale];
  const options: Options = {
    columns: columns.map((key) => ({ key, header: HEADINGS[key][locale] })),
    delimiter,
    record_delimiter: 'windows',
    // Either separator is quoted, a decimal comma aside, so that no spreadsheet splits a name.
    quoted_match: /[;\t\r\n]|,(?!\d+$)/,
    escape_formulas: true,
    cast: { number: (value, { column }) => plainNumber(value, column).replace('.', point) },
  };
  const storeNames = new Map(records.stores.map(({ id, name }) => [id, name]));

  yield stringify([], { ...options, bom: true, header: true });
  for (const receipt of records.receipts.filter(({ deleted }) => !deleted)) {
    const { id: receiptId, purchasedAt, storeId, currency, kind, state } = receipt;
    const [date, time] = purchasedAt?.split('T') ?? [];
    const shared = {
      receiptId,
      date,
      time,
      store: storeId && storeNames.get(storeId),
      currency,
      kind: term(kind, locale),
      state: term(state, locale),
    };
    yield stringify(
      rowsOf(receipt).map((row) => ({ ...shared, ...row })),
      options,
    );
  }
}

export const receiptsCsv = (records: UserRecords, locale: Locale): Iterable<string> =>
  table(records, locale, [...WHEN_AND_WHERE, 'lines', 'total', ...FILING], ({ total, lines }) => [
    { lines: lines.length, total: total === null ? null : fromMinor(total) },
  ]);

export function linesCsv(records: UserRecords, locale: Locale): Iterable<string> {
  const products = new Map(records.products.map((product) => [product.id, product]));
  const product = (id: string) => products.get(id);
  const productName = ({ productId }: Line) =>
    productId ? product(canonicalProductId(productId, { product }))?.displayName : undefined;

  return table(
    records,
    locale,
    [...WHEN_AND_WHERE, ...PRODUCT, ...AMOUNTS, ...FILING],
    ({ lines }) =>
      lines.map((line) => ({
        product: line.name ?? productName(line) ?? line.rawName,
        rawName: line.rawName,
        category: categoryName(line.categoryId, locale),
        quantity: line.quantity,
        unit: term(line.unit, locale),
        unitPrice: fromMills(line.unitPrice),
        discount: fromMinor(line.discount),
        lineTotal: fromMinor(line.lineTotal),
      })),
  );
}
