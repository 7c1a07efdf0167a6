import { format } from 'date-fns/format';

import {
  mercadonaRows,
  renderLandscape,
  restaurantRows,
  tescoRows,
} from '../../../dev/receipts/invented';
import { renderReceipt } from '../../../dev/receipts/render';
import { button, field, screen } from '../support/fixtures';
import { recordsOf } from '../../support/receipts';
import { openScan, scanFile, spendScans } from '../support/scanning';
import { tour } from '../support/tour';

const today = () => format(Date.now(), 'yyyy-MM-dd');

const photoFrom = (country) =>
  renderReceipt((country === 'uk' ? tescoRows : mercadonaRows)(today()));

tour('from till to saved', async ({ page, enter, country, t, shot }) => {
  const photo = await photoFrom(country);
  await enter();
  await openScan(page);
  await shot('scan');
  await button(page, t('common.back')).click();

  const upload = new Promise((resolve) => page.route('**/receipts', resolve, { times: 1 }));
  await scanFile(page, photo);
  const held = await upload;
  await shot('scan-uploading');
  await held.continue();

  await button(page, t('common.save')).waitFor();
  await shot('review');
  await button(page, t('review.showPhoto')).click();
  await shot('review-photo');
  await button(page, t('common.save')).click();

  await scanFile(page, photo);
  await button(page, t('review.duplicate.discard')).waitFor();
  await shot('review-duplicate');
  await screen(page)
    .getByRole('button', { name: t('receipt.states.confirmed') })
    .click();
  await shot('receipt');
  await button(page, t('receipt.photo.open')).click();
  await button(page, t('receipt.photo.zoomIn')).click();
  await shot('receipt-photo');
  await button(page, t('receipt.photo.zoomOut')).click();
  await button(page, t('receipt.photo.turn')).click();
  await shot('receipt-photo-turned');
});

tour('scans that wait or fail', async ({ page, context, enter, country, t, shot }) => {
  const account = await enter();
  await scanFile(page, await renderLandscape());
  await screen(page).getByText(t('scan.rejected.title')).waitFor();
  await shot('scan-rejected');
  await button(page, t('common.done')).click();

  await context.setOffline(true);
  await scanFile(page, [await photoFrom(country), await renderReceipt(restaurantRows(today()))]);
  await shot('scan-several');
  await page.getByRole('radio', { name: t('scan.tray.together') }).click();
  await shot('scan-long');
  await button(page, t('scan.tray.read', { count: 1 })).click();
  await screen(page).getByText(t('scan.progress.offline')).waitFor();
  await shot('scan-offline');
  await context.setOffline(false);
  await button(page, t('common.save')).click();

  await scanFile(page, Buffer.from('no picture'));
  await screen(page).getByText(t('scan.failed.title')).waitFor();
  await shot('scan-failed');

  await spendScans(account, 8);
  await page.goto('/scan');
  await screen(page).getByText(t('scan.limit.title')).waitFor();
  await shot('scan-limit');
});

const DOUBTFUL = {
  store: 'Harbour Lane Fine Foods',
  state: 'review',
  at: null,
  total: 14.2,
  lines: [
    ['VINE TOMATOES', 3.2, 'fruit_veg', { quantity: 0.625, unit: 'kg', lineTotal: 2 }],
    ['SMKD MACKEREL FLTS', 8.15, 'fish', { uncertain: true }],
    [
      'SEEDED SOURDOUGH BLOOMER SLICED 800G',
      2.6,
      'bakery',
      { quantity: 2, discount: 1, lineTotal: 4.2 },
    ],
    ['OAT DRINK', 1.5, 'dairy', { quantity: -1, lineTotal: -1.5 }],
    ['VOUCHER', 0, 'other', { discount: 2, lineTotal: -2 }],
  ],
};

tour('correcting a receipt', async ({ page, enter, t, shot }) => {
  await enter(recordsOf(DOUBTFUL));
  await screen(page).getByRole('button', { name: DOUBTFUL.store }).click();
  await shot('review-doubts');
  await button(page, t('review.line.add')).scrollIntoViewIfNeeded();
  await shot('review-lines');
  await screen(page)
    .getByRole('button', { name: /^VINE TOMATOES/ })
    .click();
  await shot('review-line');
  await field(page, t('review.line.name')).fill('Tomatoes');
  await field(page, t('review.line.quantity')).fill('a few');
  await button(page, t('common.done')).click();
  await button(page, t('common.close')).click();
  await shot('review-line-leaving');

  await page.goto('/review/new');
  await button(page, t('common.save')).click();
  await shot('review-by-hand');
  await screen(page)
    .getByRole('button', { name: t('review.date') })
    .click();
  await shot('review-date');
});
