import { CATEGORY_KEYS } from '@capazo/core/categories';

import { inventHistory } from '../../../dev/demo/history';
import { item, recordsOf, visit } from '../../core/support/shopping';
import { card, chartIn, daysAgo, fixToday, scrollTo, TODAY } from '../support/figures';
import { button, openTab } from '../support/fixtures';
import { tour } from '../support/tour';

tour('analytics', async ({ page, enter, country, t, shot }) => {
  await fixToday(page);
  await enter(inventHistory({ country, today: TODAY }));
  await openTab(page, t('common.tabs.Analytics'));
  await card(page, t('analytics.inflation.title')).waitFor();
  await page.mouse.move(0, 0);
  await shot('analytics');

  for (const part of ['categories', 'stores', 'top']) {
    await scrollTo(card(page, t(`analytics.${part}.title`)));
    await shot(`analytics-${part}`);
  }
  await scrollTo(card(page, t('common.otherSpending')));
  await shot('analytics-other');

  await page.getByRole('radio', { name: t('analytics.units.week') }).click();
  await scrollTo(card(page, t('analytics.time.title')));
  await shot('analytics-week');
  await button(page, t('analytics.time.showList')).click();
  await shot('analytics-week-list');
  await button(page, t('analytics.time.showChart')).click();

  await page.getByRole('radio', { name: t('analytics.units.year') }).click();
  await scrollTo(card(page, t('analytics.time.title')));
  await chartIn(card(page, t('analytics.time.title'))).hover();
  await shot('analytics-year');

  await page.getByRole('radio', { name: t('analytics.units.custom') }).click();
  await shot('analytics-custom');
});

tour('analytics at its extremes', async ({ page, enter, country, t, shot }) => {
  const money = { currency: country === 'uk' ? 'GBP' : 'EUR' };
  const everything = CATEGORY_KEYS.map((categoryKey, index) =>
    item(categoryKey, 900 / (index + 1) ** 2, { categoryKey }),
  );
  const decade = Array.from({ length: 30 }, (_, index) =>
    visit(
      `Corner Shop and Post Office ${index}`,
      daysAgo(500 + index * 120),
      everything.slice(index % 4),
      money,
    ),
  );
  const refund = visit('Lidl', daysAgo(400), [item('KETTLE', 24.99, { quantity: -1 })], money);
  await fixToday(page);
  await enter(recordsOf([...decade, refund]));
  await openTab(page, t('common.tabs.Analytics'));
  const goToLatest = page.getByRole('button', { name: t('analytics.quiet.go', { period: '' }) });
  await goToLatest.waitFor();
  await shot('analytics-quiet');

  await goToLatest.click();
  await shot('analytics-refund');
  await scrollTo(card(page, t('analytics.stores.title')));
  await shot('analytics-refund-stores');

  await page.getByRole('radio', { name: t('analytics.units.custom') }).click();
  await button(page, t('analytics.custom.allTime')).click();
  await scrollTo(card(page, t('analytics.categories.title')));
  await shot('analytics-decade');
  await scrollTo(card(page, t('analytics.stores.title')));
  await shot('analytics-decade-stores');
});

tour('analytics and compare without receipts', async ({ page, enter, t, shot }) => {
  await enter();
  await openTab(page, t('common.tabs.Analytics'));
  await page.getByText(t('analytics.empty.title')).waitFor();
  await shot('analytics-empty');
  await openTab(page, t('common.tabs.Compare'));
  await page.getByText(t('compare.missing.title')).waitFor();
  await shot('compare-empty');
});
