import { tescoRows } from '../../dev/receipts/invented';
import { renderReceipt } from '../../dev/receipts/render';
import { recordsOf } from '../support/receipts';
import { button, expect, field, screen, test } from './support/fixtures';
import { openScan, scanFile } from './support/scanning';

const SCANNED = {
  state: 'review',
  total: 3.5,
  lines: [
    ['RYE BREAD', 2, 'bakery'],
    ['LEEKS', 7.5, 'fruit_veg', { uncertain: true }],
  ],
};

const row = (page, name) => screen(page).getByRole('button', { name });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

async function review(page, enter, receipt) {
  await enter(recordsOf(receipt));
  await row(page, 'To review').click();
}

test('a mismatch follows each edit and never blocks Save', async ({ page, enter }) => {
  await review(page, enter, SCANNED);
  await expect(screen(page).getByRole('alert')).toContainText('£9.50, which is £6.00 more');

  await row(page, /^LEEKS.*Check this line/).click();
  await fill(page, { 'Unit price': '1,55' });
  await button(page, 'Done').click();
  await expect(screen(page)).toContainText('The lines match the total');
  await expect(screen(page)).not.toContainText('Check this line');

  await fill(page, { Total: '3,61' });
  await expect(screen(page).getByRole('alert')).toContainText('£0.06 less');
  await button(page, 'Save').click();
  await expect(row(page, /Tesco.*£3.61/)).toContainText('Confirmed');
});

test('the toast after Save takes no tap that was meant for something else', async ({
  page,
  enter,
}) => {
  const takesTaps = (locator) =>
    locator.evaluate((node) => {
      const { x, y, width, height } = node.getBoundingClientRect();
      return node.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
  const tab = page.getByRole('tab', { name: 'History' });
  const toast = page.getByText('Receipt saved');

  await page.clock.install();
  await review(page, enter, SCANNED);
  await button(page, 'Save').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Save').click();
  await toast.waitFor();
  for (let frame = 0; frame < 30; frame++) {
    await page.clock.runFor(16);
    expect(await takesTaps(tab), `the tab, in frame ${frame}`).toBe(true);
  }
  expect(await takesTaps(toast)).toBe(false);
});

test('a missing date and total are asked for, never filled in', async ({ page, enter }) => {
  await review(page, enter, { ...SCANNED, at: null, total: null });
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('Choose the date of this receipt.');
  await expect(field(page, 'Total')).toBeEmpty();

  await button(page, 'Use £9.50').click();
  await button(page, 'Date: Add date').click();
  await page.getByRole('dialog').getByLabel('Date', { exact: true }).fill('2019-05-04');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(row(page, /Tesco.*4 May 2019.*£9.50.*Confirmed/)).toBeVisible();
});

test('edits survive leaving and a reload, until they are given up', async ({ page, enter }) => {
  await review(page, enter, SCANNED);
  await fill(page, { Store: 'Corner Shop' });
  await row(page, /^LEEKS/).click();
  await button(page, 'Delete line').click();
  await button(page, 'Back').click();

  await row(page, 'To review').click();
  await expect(field(page, 'Store')).toHaveValue('Corner Shop');
  await page.reload();
  await expect(field(page, 'Store')).toHaveValue('Corner Shop');
  await expect(screen(page).getByTestId('receipt-line')).toHaveText([/RYE BREAD/]);

  await button(page, 'Start over').click();
  await expect(field(page, 'Store')).toHaveValue('Tesco');
  await expect(row(page, /^LEEKS/)).toBeVisible();
});

test('a stray tap beside the sheet does not lose what was typed', async ({ page, enter }) => {
  await review(page, enter, SCANNED);
  await row(page, /^RYE BREAD/).click();
  await fill(page, { Name: 'Dark rye' });
  await page.mouse.click(10, 10);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Dark rye');

  await page.mouse.click(10, 10);
  await button(page, 'Leave').click();
  await expect(row(page, /^RYE BREAD/)).toBeVisible();
});

test('a name and a category changed once are applied to the next receipt', async ({
  page,
  enter,
}) => {
  await enter();
  await scanFile(page, await renderReceipt(tescoRows('2024-03-14')));
  await row(page, /^BANANAS/).click();
  await fill(page, { Name: 'Lunchbox fruit' });
  await button(page, 'Done').click();
  await row(page, 'Category of CHICKEN THIGHS').click();
  await choose(page, 'Pets');
  const synced = page.waitForResponse((reply) => reply.request().postData()?.includes('Lunchbox'));
  await button(page, 'Save').click();
  await synced;

  await scanFile(page, await renderReceipt(tescoRows('2024-03-21')));
  await expect(row(page, /^Lunchbox fruit/)).toContainText('£0.90');
  await expect(row(page, /^CHICKEN THIGHS/)).toContainText('Pets');
});

test('a receipt is entered by hand, with a weight, a refund and a coupon', async ({
  page,
  enter,
}) => {
  const addLine = async (choice, values) => {
    await button(page, 'Add line').click();
    await choose(page, choice);
    await fill(page, values);
    await button(page, 'Done').click();
  };
  await enter(recordsOf({ store: 'Frutería Lola', lines: [['CHERRIES', 4, 'fruit_veg']] }));
  await openScan(page);
  await row(page, 'Enter by hand').click();
  await fill(page, { Store: 'fruteria' });
  await button(page, 'Frutería Lola').click();
  await addLine('kg', { Name: 'Cherries', Quantity: '1,25', 'Price per kg': '6.40' });
  await addLine('Refund', { Name: 'Crate', 'Unit price': '1,5' });
  await addLine('Basket discount', { Discount: '0,50' });
  await button(page, 'Currency: GBP').click();
  await choose(page, 'EUR');
  await button(page, 'Use €6.00').click();
  await button(page, 'Save').click();

  await expect(screen(page)).toContainText(/Scans left today\s*10/);
  await expect(screen(page)).toContainText('1 receipt in another currency');
  await row(page, /Frutería Lola.*2 items.*€6.00/).click();
  await expect(screen(page).getByTestId('receipt-line')).toHaveText([
    /Cherries1.25 kg × €6.40\/kg · Fruit & veg€8.00/,
    /CrateRefund · Other-€1.50/,
    /Basket discount-€0.50/,
  ]);
});

test('the photo stands beside the lines, zooms and turns', async ({ page, enter }) => {
  await enter();
  await scanFile(page, await renderReceipt(tescoRows('2024-03-14')));
  await button(page, 'View photo').click();
  await expect(row(page, /^MATURE CHEDDAR/)).toBeInViewport();

  const photo = screen(page).getByRole('img', { name: 'Receipt photo' });
  const width = async () => (await photo.boundingBox()).width;
  const fitted = await width();
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(fitted * 1.5);
  await button(page, 'Zoom out').click();
  await expect.poll(width).toBeCloseTo(fitted);

  const upright = await photo.boundingBox();
  await button(page, 'Rotate').click();
  await expect
    .poll(() => photo.boundingBox())
    .toMatchObject({
      x: expect.closeTo(upright.x, 0),
      width: expect.closeTo(fitted, 0),
      height: expect.closeTo(fitted ** 2 / upright.height, 0),
    });
});

test('Edit reopens a saved receipt, and Save returns to it', async ({ page, enter }) => {
  await enter(recordsOf({ lines: [['RYE BREAD', 2, 'bakery']] }));
  await row(page, 'Confirmed').click();
  await expect(screen(page)).toContainText(/By category.*Bakery100%£2.00/);
  await button(page, 'Edit').click();
  await button(page, 'Kind: Groceries').click();
  await choose(page, 'Other spending');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(screen(page)).toContainText('Other spending');
});

test('a receipt of 1,000 lines can be edited at its end and saved', async ({ page, enter }) => {
  const lines = Array.from({ length: 1000 }, (_, index) => [index < 999 ? 'LEMON' : 'LIME', 1]);
  await review(page, enter, { state: 'review', lines });
  await screen(page).getByText('can have up to 1000 lines').scrollIntoViewIfNeeded();
  await row(page, /^LIME/).click();
  expect(await page.getByTestId('receipt-line').count()).toBeLessThan(100);
  await fill(page, { Quantity: '3' });
  await button(page, 'Done').click();
  await expect(screen(page).getByRole('alert')).toContainText('£1,002.00');
  await button(page, 'Save').click();
  await expect(row(page, /1000 items.*Confirmed/)).toBeVisible();
});
