import { activeDaysOf, streakOf } from '@capazo/core/achievements';
import { pullReplySchema } from '@capazo/core/api';
import { compareRegulars } from '@capazo/core/compare';
import { suggestMerges } from '@capazo/core/products';
import { isBasketDiscount, sumOfLines } from '@capazo/core/receipts';
import { describe, expect, it } from 'vitest';

import { createAccount } from '../../dev/browser/accounts';
import { inventHistory } from '../../dev/demo/history';
import { seedAccount } from '../../dev/demo/seed';
import { testServer } from './support/server';

const today = '2026-03-01';

describe.each([
  ['uk', 'GBP'],
  ['es', 'EUR'],
])('the invented year in %s', (country, currency) => {
  const history = inventHistory({ country, today });
  const { receipts, products } = history;

  it('is the same for one seed and differs for another', () => {
    expect(inventHistory({ country, today })).toEqual(history);
    expect(inventHistory({ country, today, seed: 2 })).not.toEqual(history);
  });

  it('adds up, and has something for every screen', () => {
    for (const { total, lines } of receipts) expect(total).toBe(sumOfLines(lines));
    expect(receipts.filter((receipt) => receipt.currency !== currency)).toHaveLength(1);
    expect(receipts.some(({ kind }) => kind === 'other')).toBe(true);
    expect(receipts.some(({ lines }) => lines.some(isBasketDiscount))).toBe(true);
    expect(streakOf(activeDaysOf(receipts), today).current).toBeGreaterThanOrEqual(7);
    expect(suggestMerges(products).length).toBeGreaterThan(0);

    const catalogue = { product: (id) => products.find((product) => product.id === id) };
    const comparison = compareRegulars(receipts.toReversed(), catalogue, { currency, today });
    expect(comparison.storeIds.size).toBe(5);
    expect(comparison.saving).toBeGreaterThan(0);
  });
});

it('seeds an account without reading a photo or spending a scan', async () => {
  const server = await testServer();
  const account = await createAccount(server.url);
  await seedAccount(account, { country: 'uk', today, receipts: 60, days: 120, photos: 3 });

  const headers = { authorization: `Bearer ${account.accessToken}` };
  const pulled = pullReplySchema.parse(
    await (await fetch(`${server.url}/sync`, { headers })).json(),
  );
  expect(pulled.receipts.filter(({ state }) => state === 'confirmed')).toHaveLength(60);
  expect(pulled.receipts.filter(({ state }) => state === 'review')).toHaveLength(1);
  expect(pulled.receipts.filter(({ imageKey }) => imageKey)).toHaveLength(3);
  expect(pulled.userBadges.map(({ badgeId }) => badgeId)).toContain('receipts_50');
  expect(pulled.notifications.map(({ type }) => type)).toContain('saving');
  expect(pulled.scansLeft).toBe(10);
  expect(server.reader.read).not.toHaveBeenCalled();
});
