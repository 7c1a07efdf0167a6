import { signIn } from '../../dev/browser/accounts';
import { inventHistory } from '../../dev/demo/history';
import { sainsburysRows } from '../../dev/receipts/invented';
import { renderReceipt } from '../../dev/receipts/render';
import { item, recordsOf, visit } from '../core/support/shopping';
import { card, chartIn, daysAgo, fixToday, leaveBy, TODAY } from './support/figures';
import { button, expect, field, openTab, screen, test } from './support/fixtures';
import { scanFile } from './support/scanning';

const twiceAtTesco = (line) => [9, 5].map((days) => visit('Tesco', daysAgo(days), [line]));
const rivals = (tesco, aldi) =>
  recordsOf([...twiceAtTesco(tesco), visit('Aldi', daysAgo(2), [aldi])]);

const saving = (page) => screen(page).getByTestId('compare-saving');
const cheapest = (page) => screen(page).getByTestId('cheapest-price');
const openProduct = (page, name) => screen(page).getByRole('button', { name }).click();

test.beforeEach(({ page }) => fixToday(page));

test('acceptance 8: the cheaper store is highlighted and the saving is shown', async ({
  page,
  enter,
}) => {
  await enter(recordsOf(twiceAtTesco(item('Tesco Semi Skimmed Milk', 1.25))));
  await openTab(page, 'Compare');
  await expect(screen(page)).toContainText('at least 2 stores');

  await openTab(page, 'Home');
  await scanFile(page, await renderReceipt(sainsburysRows(daysAgo(1))));
  await leaveBy(page, 'Save');
  await openTab(page, 'Compare');

  await expect(cheapest(page)).toHaveText(/Tesco18 Sep£1\.25Cheapest/);
  await expect(screen(page).getByTestId('store-price')).toHaveText(/Sainsbury's22 Sep£1\.75/);
  await expect(saving(page)).toHaveText('£0.50');

  await openProduct(page, 'milk');
  await expect(screen(page)).toContainText('Save £0.50 a month at Tesco');
  await expect(chartIn(card(page, 'Price history')).locator('circle')).toHaveCount(3);
  await card(page, 'Purchases').getByRole('button', { name: "Sainsbury's" }).click();
  await expect(screen(page)).toContainText('£7.20');
});

test('regular products at one store are listed under a hint', async ({ page, enter }) => {
  await enter(
    recordsOf([1, 2, 3].map((days) => visit('Tesco', daysAgo(days), [item('BREAD', 1)]))),
  );
  await openTab(page, 'Compare');
  await expect(screen(page)).toContainText('Scan a receipt from another store');
  await expect(screen(page).getByRole('button', { name: 'Bread' })).toContainText('Bought 3 times');
});

test('a wide gap asks for the size, and then the larger pack can win', async ({ page, enter }) => {
  await enter(rivals(item('OLIVE OIL', 2.5), item('OLIVE OIL 1L', 8)));
  await openTab(page, 'Compare');
  await openProduct(page, 'Add the pack size');
  await button(page, 'Size at Tesco').click();
  await field(page, 'Amount').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a number above zero.')).toBeVisible();
  await field(page, 'Amount').fill('0,25');
  await button(page, 'Save').click();

  await expect(cheapest(page)).toContainText(/Aldi.*£8\.00\/L/);
  await button(page, 'Back').click();
  await expect(saving(page)).toHaveText('£1.00');
});

test('a suggested merge takes one tap, reaches another device and can be undone', async ({
  page,
  browser,
  enter,
}) => {
  const account = await enter(
    rivals(item('MATURE CHEDDAR', 3.2), item('MATURE CHEDDAR GLENMOOR', 2.8)),
  );
  await openTab(page, 'Compare');
  await button(page, 'Yes, merge').click();
  await expect(saving(page)).toHaveText('£0.80');

  const other = await browser.newPage();
  await fixToday(other);
  await signIn(other, account);
  await expect(async () => {
    await other.goto('/compare');
    await expect(saving(other)).toHaveText('£0.80', { timeout: 10_000 });
  }).toPass();
  await openProduct(other, 'cheddar');
  await card(other, 'Names on receipts').getByRole('button', { name: 'Undo' }).click();
  await expect(screen(other)).toContainText('Bought 2 times');

  await button(other, 'Back').click();
  await button(other, 'No, different').click();
  await expect(card(other, 'Same product?')).toBeHidden();
  await other.close();
});

test('a product can be renamed, recategorised, separated and merged while offline', async ({
  page,
  context,
  enter,
}) => {
  await enter(rivals(item('Tesco Whole Milk', 1.5), item('WHOLE MILK', 1)));
  await openTab(page, 'Compare');
  await openProduct(page, 'milk');
  await context.setOffline(true);

  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Blue top');
  await button(page, 'Save').click();
  await expect(screen(page).getByRole('heading', { name: 'Blue top' })).toBeVisible();
  await button(page, 'Category: Dairy').click();
  await page.getByRole('radio', { name: 'Drinks' }).click();

  await button(page, 'Separate: WHOLE MILK').click();
  await expect(screen(page)).toContainText('Bought 2 times · £3.00 spent');
  await button(page, 'Merge with another product').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Whole milk' }).click();
  await expect(screen(page)).toContainText('Bought 3 times · £4.00 spent');

  await leaveBy(page, 'Back');
  await openTab(page, 'Analytics');
  await expect(card(page, 'By category').getByRole('button')).toHaveText([/Drinks£4\.00/]);
  await expect(card(page, 'Top products').getByRole('button')).toHaveText([/Blue top.*£4\.00/]);
});

test('a long list of products can be searched', async ({ page, enter }) => {
  await enter(inventHistory({ country: 'uk', today: TODAY, receipts: 60 }));
  await openTab(page, 'Compare');
  await field(screen(page), 'Search products').pressSequentially('BANANA');
  await expect(screen(page).getByRole('button', { name: 'Bought' })).toHaveText([/Bananas/]);
  await button(page, 'Clear search').click();
  await expect(saving(page)).toBeVisible();
});
