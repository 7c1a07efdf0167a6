import { inventHistory } from '../../dev/demo/history';
import { recordsOf } from '../support/receipts';
import { button, expect, field, openTab, screen, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

const shopping = () =>
  recordsOf(
    {
      store: 'Tesco',
      at: '2024-03-20T10:00',
      lines: [
        ['S/SKIM MLK', 1.5, 'dairy'],
        ['JALAPEÑOS', 2, 'tins_jars'],
      ],
    },
    { store: 'Aldi', at: '2024-03-02T10:00', lines: [['Semi Skimmed Milk', 1.25, 'dairy']] },
    { store: 'Café Río', at: '2024-02-14T20:00', kind: 'other', lines: [['SOUP', 6]] },
    { store: 'Lidl', at: '2024-01-05T10:00', state: 'review', lines: [['RICE', 1]] },
  );

const rows = (page) => page.getByTestId('history-row');
const row = (page, name) => screen(page).getByRole('button', { name });
const search = (page, text) => field(page, 'Search products or stores').fill(text);

async function filter(page, name, value) {
  await button(page, name).click();
  await page.getByRole('radio', { name: value, exact: true }).click();
}

test.describe('a short history', () => {
  test.beforeEach(async ({ page, enter }) => {
    await enter(shopping());
    await openTab(page, 'History');
    await expect(rows(page)).toHaveCount(4);
  });

  test('what awaits review comes first, then months with their totals', async ({ page }) => {
    await expect(screen(page)).toContainText(
      /Awaiting review.*Lidl.*March 2024£4.75.*Tesco.*Aldi.*February 2024£6.00.*Café Río/,
    );
  });

  test('search ignores case and accents, and shows the lines it found', async ({ page }) => {
    await search(page, 'Jalapenos');
    await expect(rows(page)).toHaveText([/Tesco.*JALAPEÑOS£2.00$/]);
    await search(page, 'milk');
    await expect(rows(page)).toHaveCount(2);
    await expect(page.getByTestId('history-total')).toHaveText('£2.75');
    await search(page, 'CAFE rio');
    await expect(rows(page)).toHaveText([/Café Río/]);
    await search(page, 'caviar');
    await button(page, 'Show everything').click();
    await expect(rows(page)).toHaveCount(4);
  });

  test('filters narrow the list and its total', async ({ page }) => {
    await filter(page, 'Category', 'Dairy');
    await expect(page.getByTestId('history-total')).toHaveText('£2.75');
    await filter(page, 'Store', 'Tesco');
    await expect(rows(page)).toHaveText([/£1.50of £3.50/]);
    await button(page, 'Clear filters').click();

    await filter(page, 'Kind', 'Other spending');
    await expect(rows(page)).toHaveText([/Café Río/]);
    await button(page, 'Clear filters').click();

    await filter(page, 'State', 'To review');
    await expect(rows(page)).toHaveText([/Lidl/]);

    await page.goto('/history?from=2024-03-01&to=2024-03-02&kind=nonsense');
    await expect(rows(page)).toHaveText([/Aldi/]);
  });

  test('Products tells how often, for how much and where', async ({ page }) => {
    await page.getByRole('radio', { name: 'Products' }).click();
    await expect(page.getByTestId('product-row')).toHaveCount(3);
    await row(page, /skimmed milk.*£1.50.*Bought 2 times.*Tesco/i).click();
    await expect(page).toHaveURL(/\/product\//);
  });

  test('a receipt is deleted by a swipe or from its detail, once confirmed', async ({ page }) => {
    const sheet = page.getByRole('dialog');
    await swipeLeft(page, row(page, /Tesco/));
    await button(page, 'Delete').click();
    await expect(sheet).toContainText('Tesco');
    await button(sheet, 'Delete').click();
    await expect(screen(page)).toContainText('March 2024£1.25');
    await expect(button(page, 'Delete')).toBeHidden();

    await row(page, /Aldi/).click();
    await button(page, 'Delete receipt').click();
    await button(sheet, 'Cancel').click();
    await button(page, 'Delete receipt').click();
    await button(sheet, 'Delete').click();
    await expect(rows(page)).toHaveCount(2);
    await expect(screen(page)).not.toContainText('March 2024');
  });
});

test('a long history keeps its place, and its few drawn rows, under an open receipt', async ({
  page,
  enter,
}) => {
  await enter(inventHistory({ country: 'uk', today: '2024-03-20' }));
  await openTab(page, 'History');
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(screen(page)).toContainText('2023', { timeout: 500 });
  }).toPass();

  const opened = rows(page).nth(3);
  await opened.hover();
  const place = await opened.boundingBox();
  await opened.click();
  await button(page, 'Back').click();
  await expect.poll(() => opened.boundingBox()).toEqual(place);
  expect(await rows(page).count()).toBeLessThan(40);
});
