import { restaurantRows } from '../../dev/receipts/invented';
import { renderReceipt } from '../../dev/receipts/render';
import { coupon, item, recordsOf, visit } from '../core/support/shopping';
import { card, chartIn, daysAgo, fixToday, leaveBy, scrollTo, TODAY } from './support/figures';
import { button, expect, openTab, screen, test } from './support/fixtures';
import { scanFile } from './support/scanning';

const beef = (price, more) => item('BEEF MINCE', price, { categoryKey: 'meat', ...more });

/** September comes to £39.00: meat 22.75 and dairy 16.25; Tesco 36.00, Aldi 2.00 and no store 1.00. */
const shopping = () =>
  recordsOf([
    visit('Tesco', '2026-08-10', [item('MILK', 30)]),
    visit('Tesco', '2026-08-30', [item('MILK', 70)]),
    visit('Tesco', '2026-09-02', [item('MILK', 10), beef(30), coupon(4)]),
    visit('Aldi', '2026-09-15', [item('CHEESE', 6.25), beef(4.25, { quantity: -1 })]),
    visit(null, '2026-09-22', [item('MILK', 1)]),
    visit('Dia', '2026-09-15', [beef(50)], { currency: 'EUR' }),
    visit('Corner Cafe', '2026-09-15', [beef(12)], { kind: 'other' }),
  ]);

const total = (page) => screen(page).getByTestId('analytics-total');

async function expectHistoryTotal(page, amount) {
  await expect(screen(page).getByTestId('history-total')).toHaveText(amount);
  await openTab(page, 'Analytics');
}

/** A spot on a card's chart, by shares of its width and height. */
async function spotOn(page, title, across, down = 0.5) {
  await scrollTo(card(page, title));
  const { x, y, width, height } = await chartIn(card(page, title)).boundingBox();
  return [x + across * width, y + down * height];
}

test.beforeEach(({ page }) => fixToday(page));

test('acceptance 7: a restaurant receipt is Other spending, in no grocery category', async ({
  page,
  enter,
}) => {
  await enter(recordsOf([visit('Tesco', daysAgo(1), [item('MILK', 1.65)])]));
  await scanFile(page, await renderReceipt(restaurantRows(daysAgo(2))));
  await leaveBy(page, 'Save');
  await openTab(page, 'Analytics');

  await expect(card(page, 'Other spending')).toContainText(/£34\.50.*Copper Pot.*£34\.50/i);
  await expect(total(page)).toHaveText('£1.65');
  await expect(card(page, 'By category').getByRole('button')).toHaveText([/Dairy£1\.65100%/]);
  await expect(card(page, 'By store').getByRole('button')).toHaveText([/£1\.65.*Tesco/]);
});

test.describe('with a month of shopping', () => {
  test.use({ hasTouch: true });
  test.beforeEach(async ({ page, enter }) => {
    await enter(shopping());
    await openTab(page, 'Analytics');
    await card(page, 'Your inflation').waitFor();
  });

  test('a tapped segment, bar, point or row opens History with the same sum', async ({ page }) => {
    await page.touchscreen.tap(...(await spotOn(page, 'By category', 0.9)));
    await expectHistoryTotal(page, '£22.75');
    await page.mouse.click(...(await spotOn(page, 'By category', 0.1)));
    await expectHistoryTotal(page, '£16.25');

    await card(page, 'By store').getByRole('button', { name: '£36.00 Tesco' }).click();
    await expectHistoryTotal(page, '£36.00');
    await card(page, 'By store').getByRole('button', { name: '£1.00 Unknown store' }).click();
    await expectHistoryTotal(page, '£1.00');

    await page.touchscreen.tap(...(await spotOn(page, 'Over time', 0.52)));
    await expectHistoryTotal(page, '£2.00');
    await button(page, 'Show as a list').click();
    await page.getByRole('button', { name: /Wednesday 2 September.*£36\.00/ }).click();
    await expectHistoryTotal(page, '£36.00');

    await card(page, 'By category').getByRole('button', { name: 'Meat £22.75' }).click();
    await expectHistoryTotal(page, '£22.75');
    await screen(page).getByRole('button', { name: 'Other spending' }).click();
    await expectHistoryTotal(page, '£12.00');
  });

  test('sliding a finger over a chart shows its values and opens nothing', async ({
    page,
    context,
  }) => {
    const device = await context.newCDPSession(page);
    const touch = (type, ...spots) =>
      device.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: spots.map(([x, y]) => ({ x, y })),
      });

    for (const [title, from, to, shown] of [
      ['By category', 0.9, 0.1, 'Dairy£16.2541.7%'],
      ['Over time', 0.15, 0.52, '£2.00Tuesday 15 September'],
    ]) {
      const path = [];
      for (const across of [from, (from + to) / 2, to])
        path.push(await spotOn(page, title, across));
      for (const [step, spot] of path.entries())
        await touch(step ? 'touchMove' : 'touchStart', spot);
      await expect(card(page, title)).toContainText(shown);
      await touch('touchEnd');
      await expect(card(page, title)).not.toContainText(shown);
    }
    await expect(page).toHaveURL(/analytics/);
  });

  test('periods step back and forth, and change against the same span before', async ({ page }) => {
    await expect(total(page)).toHaveText('£39.00');
    await expect(screen(page)).toContainText('30% more than 1 – 23 Aug 2026');
    await expect(screen(page)).toContainText('1 receipt in another currency (EUR)');
    await expect(card(page, 'In other currencies')).toContainText('€50.00');
    await expect(button(page, 'Next period')).toBeDisabled();

    await button(page, 'Previous period').click();
    await expect(total(page)).toHaveText('£100.00');
    await button(page, 'Next period').click();
    await page.getByRole('radio', { name: 'Week' }).click();
    await expect(screen(page).getByTestId('period-title')).toHaveText('21 – 27 Sep 2026');
    await expect(total(page)).toHaveText('£1.00');
    await page.getByRole('radio', { name: 'Year' }).click();
    await expect(total(page)).toHaveText('£139.00');

    await page.getByRole('radio', { name: 'Custom' }).click();
    await page.getByLabel('From', { exact: true }).fill(TODAY);
    await page.getByLabel('To', { exact: true }).fill('2026-09-02');
    await button(page, 'Apply').click();
    await expect(page.getByText('The last day cannot come before the first.')).toBeVisible();
    await page.getByLabel('From', { exact: true }).fill('2026-08-30');
    await button(page, 'Apply').click();
    await expect(total(page)).toHaveText('£106.00');
  });
});

test('an old receipt in another currency is two taps from its charts', async ({ page, enter }) => {
  await enter(recordsOf([visit('Dia', '2019-03-14', [beef(7.5)], { currency: 'EUR' })]));
  await openTab(page, 'Analytics');
  await expect(screen(page)).toContainText('Nothing spent in this period');
  await button(page, 'Go to March 2019').click();
  await button(page, 'Switch to EUR').click();
  await expect(total(page)).toHaveText('€7.50');
  await button(page, 'Today').click();
  await expect(total(page)).toHaveText('€0.00');
});
