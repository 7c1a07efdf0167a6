import type { ReceiptKind, ReceiptState, Unit } from '@capazo/core/entities';
import type { Locale } from '@capazo/core/money';

export const HEADINGS = {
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
export type Column = keyof typeof HEADINGS;

const SPANISH_TERMS: Record<ReceiptKind | ReceiptState | Unit, string> = {
  grocery: 'supermercado',
  other: 'otros',
  queued: 'en cola',
  processing: 'procesando',
  review: 'por revisar',
  confirmed: 'confirmado',
  rejected: 'rechazado',
  failed: 'fallido',
  each: 'ud.',
  kg: 'kg',
  l: 'l',
};

export const term = (key: keyof typeof SPANISH_TERMS, locale: Locale) =>
  locale === 'es' ? SPANISH_TERMS[key] : key;
