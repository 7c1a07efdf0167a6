import { categoryName } from '@capazo/core/categories';
import type { Line, Receipt } from '@capazo/core/entities';
import { fromMills, fromMinor, type Locale } from '@capazo/core/money';
import { canonicalProductId } from '@capazo/core/products';
import { stringify, type Options } from 'csv-stringify/sync';

import type { UserRecords } from './collect';

/** Excel splits columns at the list separator of its region, and reads that region's decimals. */
const DIALECTS = { en: { delimiter: ',', point: '.' }, es: { delimiter: ';', point: ',' } };

const HEADINGS = {
  receiptId: { en: 'Receipt', es: 'Ticket' },
  date: { en: 'Date', es: 'Fecha' },
  time: { en: 'Time', es: 'Hora' },
  store: { en: 'Store', es: 'Tienda' },
  kind: { en: 'Kind', es: 'Tipo' },
  state: { en: 'State', es: 'Estado' },
  currency: { en: 'Currency', es: 'Moneda' },
  total: { en: 'Total', es: 'Total' },
  lines: { en: 'Lines', es: 'Líneas' },
  product: { en: 'Product', es: 'Producto' },
  rawName: { en: 'Printed name', es: 'Nombre impreso' },
  category: { en: 'Category', es: 'Categoría' },
  quantity: { en: 'Quantity', es: 'Cantidad' },
  unit: { en: 'Unit', es: 'Unidad' },
  unitPrice: { en: 'Unit price', es: 'Precio unitario' },
  discount: { en: 'Discount', es: 'Descuento' },
  lineTotal: { en: 'Line total', es: 'Importe' },
};
type Column = keyof typeof HEADINGS;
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
    // Quoting both separators keeps a name in one cell whichever of them the spreadsheet expects.
    quoted_match: /[,;\t\r\n]/,
    escape_formulas: true,
    cast: {
      number: (value, { column }) => ({
        value: plainNumber(value, column).replace('.', point),
        quoted_match: [],
      }),
    },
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
      kind,
      state,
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
        unit: line.unit,
        unitPrice: fromMills(line.unitPrice),
        discount: fromMinor(line.discount),
        lineTotal: fromMinor(line.lineTotal),
      })),
  );
}
