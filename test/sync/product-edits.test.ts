import { mergeProducts, renameProduct } from '@capazo/core/products';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { saveRecords } from '@/store';
import { editProduct, unmerge } from '@/store/compare/edits';
import { selectComparison } from '@/store/compare/selectors';

import { item, recordsOf, visit } from '../core/support/shopping';
import { Device } from './support/device';
import { MINUTE, startRealServer } from './support/server';

const records = recordsOf([
  visit('Tesco', '2026-03-10', [item('SOURDOUGH', 2)]),
  visit('Tesco', '2026-03-11', [item('SOURDOUGH', 2)]),
  visit('Aldi', '2026-03-12', [item('BLOOMER', 1.5)]),
]);
const [sourdough, bloomer] = records.products;

let server, phone, tablet;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  phone = await Device.signedIn(server);
  tablet = await Device.signedIn(server, phone.login);
  await phone.run(saveRecords(records));
  await savingsOnceSynced();
});

async function savingsOnceSynced() {
  for (const device of [phone, tablet, phone]) await device.sync();
  server.clock.pass(MINUTE);
  return [phone, tablet].map(({ state }) => selectComparison(state, '2026-03-16').saving);
}

const merge = (source, target) =>
  editProduct(source.id, (product, now) => mergeProducts(product, target, now));

test('a merge reaches another device, where it can be undone', async () => {
  await phone.run(merge(bloomer, sourdough));
  expect(await savingsOnceSynced()).toEqual([100, 100]);

  await tablet.run(editProduct(bloomer.id, unmerge));
  expect(await savingsOnceSynced()).toEqual([0, 0]);
});

test('merges made in opposite directions count once, and one undo parts them', async () => {
  await phone.run(merge(bloomer, sourdough));
  await tablet.run(merge(sourdough, bloomer));
  expect(await savingsOnceSynced()).toEqual([100, 100]);

  await phone.run(editProduct(sourdough.id, unmerge));
  expect(await savingsOnceSynced()).toEqual([0, 0]);
});

test('undoing a merge keeps what was changed since', async () => {
  await phone.run(merge(bloomer, sourdough));
  await phone.run(
    editProduct(bloomer.id, (product, now) => renameProduct(product, 'White loaf', now)),
  );
  await phone.run(editProduct(bloomer.id, unmerge));
  expect(phone.state.products[bloomer.id]).toMatchObject({
    displayName: 'White loaf',
    mergedInto: null,
  });
});
