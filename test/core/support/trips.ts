import { randomUUID } from 'node:crypto';

import { blankReceipt, confirmReceipt } from '@capazo/core/receipts';
import { addDays } from '@capazo/core/time';

/** What Review saves for one shopping trip. Prices are in pence, by product. */
export function reviewedTrip({ day, store = 'Tesco', prices = { Bread: 120 }, categories = [] }) {
  const lines = Object.entries(prices).map(([rawName, price], index) => ({
    id: String(index + 1),
    rawName,
    name: null,
    quantity: 1,
    unit: 'each',
    unitPrice: price * 10,
    discount: 0,
    lineTotal: price,
    categoryId: categories[index] ?? 'bakery',
    reduced: false,
    uncertain: false,
  }));
  const total = lines.reduce((sum, line) => sum + line.lineTotal, 0);
  return { storeName: store, purchasedAt: day, total, currency: 'GBP', kind: 'grocery', lines };
}

/** The records of some trips, each confirmed on its own day unless it says otherwise. */
export function recordsOf(trips) {
  const [stores, products] = [new Map(), new Map()];
  const catalogue = {
    store: (id) => stores.get(id),
    product: (id) => products.get(id),
    correction: () => undefined,
  };
  const receipts = trips.map((trip) => {
    const today = trip.confirmedOn ?? trip.day;
    const now = `${today}T09:00:00.000Z`;
    const blank = blankReceipt(randomUUID(), 'GBP', now);
    const filed = confirmReceipt(blank, reviewedTrip(trip), catalogue, { now, today });
    for (const store of filed.stores) stores.set(store.id, store);
    for (const product of filed.products) products.set(product.id, product);
    return filed.receipt;
  });
  return { stores: [...stores.values()], products: [...products.values()], receipts };
}

export const daysEnding = (last, length) =>
  Array.from({ length }, (_, index) => addDays(last, index + 1 - length));

export const dailyTrips = (last, length) => daysEnding(last, length).map((day) => ({ day }));

/** Coffee twice at £4 and once at £3, on three days running: Aldi would save £2 a month. */
export const coffeeTrips = (last) =>
  daysEnding(last, 3).map((day, index) =>
    index < 2 ? { day, prices: { Coffee: 400 } } : { day, store: 'Aldi', prices: { Coffee: 300 } },
  );
