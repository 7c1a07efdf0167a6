import { inventHistory } from '../../../dev/demo/history';
import { item, recordsOf, visit } from '../../core/support/shopping';
import { card, daysAgo, fixToday, leaveBy, scrollTo, TODAY } from '../support/figures';
import { button, openTab, screen } from '../support/fixtures';
import { tour } from '../support/tour';

tour('compare', async ({ page, enter, country, t, shot }) => {
  await fixToday(page);
  await enter(inventHistory({ country, today: TODAY }));
  await openTab(page, t('common.tabs.Compare'));
  const savings = page.getByRole('heading', { name: t('compare.groups.saving.title') });
  await savings.waitFor();
  await shot('compare');
  await scrollTo(savings);
  await shot('compare-list');

  await screen(page).getByTestId('cheapest-price').first().click();
  await card(page, t('compare.history.title')).waitFor();
  await shot('product');
  for (const part of ['history', 'names']) {
    await scrollTo(card(page, t(`compare.${part}.title`)));
    await shot(`product-${part}`);
  }
  await button(page, t('compare.names.merge')).click();
  await shot('product-merge');
  await button(page, t('common.close')).click();
  await button(page, t('compare.product.rename')).click();
  await shot('product-rename');
});

tour('compare with questions for the user', async ({ page, enter, country, t, shot }) => {
  const money = { currency: country === 'uk' ? 'GBP' : 'EUR' };
  const usual = [
    item('OLIVE OIL', 2.2, { categoryKey: 'oils_sauces' }),
    item('MATURE CHEDDAR', 3.25),
    item('KEFIR', 1.6),
  ];
  const other = [
    item('OLIVE OIL 1L', 6.95, { categoryKey: 'oils_sauces' }),
    item('MATURE CHEDDAR GLENMOOR', 2.79),
  ];
  await fixToday(page);
  await enter(
    recordsOf([
      ...[20, 12, 4].map((days) => visit('Aldi', daysAgo(days), usual, money)),
      visit('Lidl', daysAgo(2), other, money),
    ]),
  );
  await openTab(page, t('common.tabs.Compare'));
  await card(page, t('compare.suggest.title')).waitFor();
  await shot('compare-questions');

  await page.getByText(t('compare.size.prompt')).click();
  await card(page, t('compare.product.latest')).waitFor();
  await shot('product-needs-size');
  await button(page, t('compare.size.at', { store: 'Aldi' })).click();
  await button(page, t('common.save')).click();
  await shot('product-size');

  await button(page, t('common.close')).click();
  await leaveBy(page, t('common.back'));
  await button(page, t('compare.suggest.yes')).click();
  await screen(page).getByTestId('compare-saving').waitFor();
  await shot('compare-merged');
  await screen(page).getByTestId('cheapest-price').click();
  await shot('product-per-item');
});

tour(
  'products bought once, long ago and at 30 stores',
  async ({ page, enter, country, t, shot }) => {
    const money = { currency: country === 'uk' ? 'GBP' : 'EUR' };
    const visits = Array.from({ length: 90 }, (_, index) => {
      const price = 1 + ((index * 7) % 30) / 25 - Math.floor(index / 30) / 20;
      return visit(
        `Village Store ${index % 30}`,
        daysAgo(100 + index * 9),
        [item('BREAD', price)],
        money,
      );
    });
    const once = item(
      'EXTRA MATURE WEST COUNTRY FARMHOUSE CHEDDAR WITH CARAMELISED ONION 350G',
      4.5,
    );
    const records = recordsOf([...visits, visit('Lidl', daysAgo(1), [once], money)]);
    await fixToday(page);
    await enter(records);
    await openTab(page, t('common.tabs.Compare'));
    await page.getByText(t('compare.missing.title')).waitFor();
    await shot('compare-old');

    await screen(page).getByRole('button', { name: 'Bread' }).click();
    await scrollTo(card(page, t('compare.history.title')));
    await shot('product-many-stores');
    await page.goto(`/product/${encodeURIComponent(records.products[1].id)}`);
    await card(page, t('compare.history.title')).waitFor();
    await shot('product-once');
  },
);
