import { expect, test } from 'vitest';

import { AndroidStorage } from '@/dev/memory-platform';
import * as app from '@/store';

import stored from '../fixtures/device-store-1.0.json';
import { Device } from './support/device';
import { startMemoryServer } from './support/server';

// Phones hold stores like this one. If it no longer opens, write a migration: never regenerate it.
test('the store that release 1.0 wrote opens whole, and can be written to', async () => {
  const storage = new AndroidStorage(Object.entries(stored));
  const device = await Device.open(startMemoryServer(), { storage });
  expect(device.phone.reported).toEqual([]);
  await device.run(app.updatePreferences({ currency: 'GBP' }));
  await device.restart();

  const { state } = device;
  const receipts = app.selectReceipts(state);
  expect(app.selectUser(state)).toMatchObject({
    email: 'shopper@example.com',
    locale: 'es',
    theme: 'dark',
    currency: 'GBP',
  });
  expect(receipts).toMatchObject([
    { state: 'queued' },
    { state: 'review', total: 240 },
    { state: 'confirmed', purchasedAt: '2026-02-07', total: 185 },
    {
      purchasedAt: '2026-01-10T11:20',
      total: 327,
      lines: [
        { rawName: 'TOMATE PERA', quantity: 0.755, unit: 'kg', unitPrice: 2190, lineTotal: 165 },
        {
          name: 'Leche entera',
          discount: 30,
          categoryId: 'dairy',
          reduced: true,
          uncertain: false,
        },
      ],
    },
  ]);
  expect(app.selectCatalogue(state).store(receipts[3].storeId).name).toBe('Ultramarinos Sol');
  expect(app.selectPhotos(state, receipts[0].id).originals).toHaveLength(1);
  expect(app.selectDraft(state, receipts[1].id)).toEqual({ total: '2,45' });
  expect(app.selectWaiting(state)).toEqual({ scans: 1, changes: 2, total: 3 });
  expect(Object.values(state.notifications)).toMatchObject([{ payload: { saving: 65 } }]);
  expect(Object.keys(state.userBadges)).toEqual(['first_scan']);
});
