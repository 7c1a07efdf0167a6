import { createHash } from 'node:crypto';

import type { Receipt } from '@capazo/core/entities';
import { newNotification } from '@capazo/core/notifications';
import type { Records } from '@capazo/core/sync';
import type { Day } from '@capazo/core/time';
import PQueue from 'p-queue';

import { pushRecords, type Account } from '../browser/accounts';
import { renderReceipt } from '../receipts/render';
import { fileSales } from './history';
import { printSale } from './print';
import { badgesEarnedBy, tipsAbout } from './rewards';
import { inventSales, type HistoryOptions, type Sale } from './sales';

const UPLOADS_AT_ONCE = 4;

async function attachPhoto({ serverUrl, accessToken }: Account, sale: Sale): Promise<void> {
  const photo = await renderReceipt(printSale(sale));
  const body = new FormData();
  body.set('id', sale.id);
  body.set('imageHash', createHash('sha256').update(photo).digest('hex'));
  body.set('image', new Blob([new Uint8Array(photo)]), 'receipt.jpg');
  const headers = { authorization: `Bearer ${accessToken}` };
  const response = await fetch(`${serverUrl}/receipts`, { method: 'POST', headers, body });
  const reply = await response.text();
  if (!response.ok) throw new Error(`The server refused a photo: ${response.status} ${reply}`);
}

function recordsOf(sales: readonly Sale[], unreviewed: Sale, today: Day): Partial<Records> {
  const filed = fileSales([...sales, unreviewed]);
  const receipts = filed.receipts.map((receipt): Receipt =>
    receipt.id === unreviewed.id ? { ...receipt, state: 'review', confirmedOn: null } : receipt,
  );
  const history = { ...filed, receipts };
  const { id, shop, purchasedAt, market } = unreviewed;
  const ready = { receiptId: id, storeName: shop.name };
  return {
    ...history,
    userBadges: badgesEarnedBy(history, market.currency),
    notifications: [
      newNotification('scanReady', id, `${purchasedAt}:00.000Z`, ready),
      ...tipsAbout(history, market.currency, today),
    ],
  };
}

/**
 * Fills every screen of an account: an invented history, a receipt that awaits review, badges and
 * notifications. Each receipt gets its photo, or only the newest `photos` do.
 */
export async function seedAccount(
  account: Account,
  { photos = Infinity, ...options }: HistoryOptions & { photos?: number },
): Promise<void> {
  const sales = inventSales(options);
  const seed = (options.seed ?? 1) + 1;
  const [unreviewed] = inventSales({ ...options, receipts: 1, linesPerReceipt: 8, seed });
  if (!unreviewed) throw new Error('No sale was invented for review');

  await pushRecords(account, recordsOf(sales, unreviewed, options.today));
  const pictured = [...sales, unreviewed].reverse().slice(0, photos);
  await new PQueue({ concurrency: UPLOADS_AT_ONCE }).addAll(
    pictured.map((sale) => () => attachPhoto(account, sale)),
  );
}
