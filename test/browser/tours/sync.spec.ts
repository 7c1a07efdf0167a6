import { inventHistory } from '../../../dev/demo/history';
import { tescoRows } from '../../../dev/receipts/invented';
import { renderReceipt } from '../../../dev/receipts/render';
import { localDay } from '../../../locales/format';
import { button, expect, screen, test } from '../support/fixtures';
import { scanFile } from '../support/scanning';
import { tour } from '../support/tour';

test.use({ serviceWorkers: 'block' });

tour('sync', async ({ page, context, enter, country, t, shot }) => {
  const today = localDay(Date.now());
  const news = (text) => page.getByRole('status').filter({ hasText: text });

  const secondPage = new Promise((hold) => page.route('**/sync?since=*', hold, { times: 1 }));
  await enter(inventHistory({ country, today, receipts: 700, linesPerReceipt: 3 }));
  await expect(news(t('sync.firstSync'))).toBeVisible();
  await shot('sync-first');
  await (await secondPage).continue();
  await expect(news(t('sync.firstSync'))).toBeHidden();

  await context.setOffline(true);
  await scanFile(page, await renderReceipt(tescoRows(today)));
  await button(screen(page), t('common.done')).click();
  await shot('sync-offline');

  await page.route('**/sync*', (route) => route.abort());
  await context.setOffline(false);
  await expect(news(t('sync.unreachable'))).toBeVisible();
  await shot('sync-unreachable');

  const json = { error: { code: 'hash_mismatch', message: '' } };
  await page.route('**/receipts', (route) => route.fulfill({ status: 400, json }));
  await page.unroute('**/sync*');
  await button(page, t('sync.failed.open')).click();
  await shot('sync-failed');
  const sheet = page.getByRole('dialog');
  await button(sheet, t('sync.failed.drop')).click();
  await shot('sync-discard');

  await page.evaluate(() => {
    // The app reports a full disk as an error, which is what this step is about.
    console.error = () => {};
    IDBObjectStore.prototype.put = function () {
      this.get('').onsuccess = () => this.transaction.abort();
    };
  });
  await button(sheet, t('sync.failed.drop')).click();
  await expect(news(t('sync.storageFull.title'))).toBeVisible();
  await shot('sync-storage-full');
});
