import { format } from 'date-fns/format';

import { inventHistory } from '../../../dev/demo/history';
import { button, field, openTab, screen } from '../support/fixtures';
import { swipeLeft } from '../support/gestures';
import { recordsOf } from '../../support/receipts';
import { tour } from '../support/tour';

tour('an empty account', async ({ page, enter, t, shot }) => {
  await enter();
  await screen(page).getByText(t('home.empty.title')).waitFor();
  await shot('home-empty');
  await openTab(page, t('common.tabs.History'));
  await shot('history-empty');
});

tour('home and history', async ({ page, enter, country, t, shot }) => {
  const history = inventHistory({ country, today: format(Date.now(), 'yyyy-MM-dd') });
  const [last] = history.receipts.splice(-3, 1);
  const [failed] = recordsOf({ store: null, at: null, total: null, state: 'failed' }).receipts;
  history.receipts.push({ ...last, state: 'review' }, failed);
  await enter(history);
  const confirmed = screen(page).getByRole('button', { name: t('receipt.states.confirmed') });

  await confirmed.first().waitFor();
  await shot('home');
  await screen(page)
    .getByRole('button', { name: t('home.month') })
    .click();
  await shot('home-turned');
  await confirmed.last().scrollIntoViewIfNeeded();
  await shot('home-end');

  await openTab(page, t('common.tabs.History'));
  await shot('history');
  await confirmed.nth(2).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await swipeLeft(page, confirmed.nth(2));
  await shot('history-swiped');
  await button(page, t('common.delete')).click();
  await shot('history-delete');
  await button(page, t('common.cancel')).click();

  await field(page, t('history.search')).fill(country === 'uk' ? 'milk' : 'leche');
  await shot('history-search');
  await field(page, t('history.search')).fill('xylophone');
  await shot('history-no-match');
  await button(page, t('common.clearSearch')).click();

  await button(page, t('history.filters.storeId')).click();
  await shot('history-stores');
  await button(page, t('common.close')).click();
  await button(page, t('history.filters.dates')).click();
  await shot('history-dates');
  await button(page, t('history.dates.thisYear')).click();
  await button(page, t('history.filters.categoryId')).click();
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await shot('history-filtered');
  await button(page, t('history.filters.clear')).click();

  await page.getByRole('radio', { name: t('history.views.products') }).click();
  await shot('history-products');

  const { id } = history.receipts.findLast(
    ({ kind, lines }) => kind === 'grocery' && lines.some((line) => line.discount > 0),
  );
  await page.goto(`/receipt/${id}`);
  await button(page, t('common.edit')).waitFor();
  await shot('receipt-by-hand');
  await screen(page).getByText(t('receipt.byCategory')).scrollIntoViewIfNeeded();
  await shot('receipt-end');
});
