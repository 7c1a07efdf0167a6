import sharp from 'sharp';

import { signIn } from '../../dev/browser/accounts';
import {
  mercadonaRows,
  renderLandscape,
  sainsburysRows,
  tescoRows,
} from '../../dev/receipts/invented';
import { renderPdf } from '../../dev/receipts/pdf';
import { renderReceipt } from '../../dev/receipts/render';
import { button, expect, field, openTab, screen, test } from './support/fixtures';
import { chooseFiles, openScan, scanFile, spendScans } from './support/scanning';

const DAY = '2024-03-14';
const TESCO = tescoRows(DAY);

const row = (page, name) => screen(page).getByRole('button', { name });
const expectScansLeft = (page, count) =>
  expect(screen(page)).toContainText(new RegExp(`Scans left today\\s*${count}(?!\\d)`));

async function scanAndSave(page, photo) {
  await scanFile(page, photo);
  await button(page, 'Save').click();
}

test('acceptance 1: a new account has the empty state and totals of 0', async ({ page, enter }) => {
  await enter();
  await expect(screen(page)).toContainText('Scan your first receipt');
  await expect(page.getByTestId('month-total')).toHaveText('£0.00');
  await expect(row(page, 'Other spending')).toContainText('£0.00');
  await expectScansLeft(page, 10);
});

test('acceptance 2: a clear scan is reviewed, saved and stays confirmed', async ({
  page,
  server,
  enter,
  browser,
}) => {
  const account = await enter();
  await scanFile(page, await renderReceipt(TESCO));
  await expect(field(page, 'Store')).toHaveValue('Tesco');
  await expect(field(page, 'Total')).toHaveValue('12.55');
  await expect(button(page, 'Date: 14 Mar 2024, 10:42')).toBeVisible();
  await expect(screen(page).getByTestId('receipt-line')).toHaveCount(6);
  await expect(row(page, /^MATURE CHEDDAR/)).toContainText(/£0.50 off.*£2.75/);

  const synced = page.waitForResponse((reply) =>
    reply.request().postData()?.includes('"confirmed"'),
  );
  await button(page, 'Save').click();
  await expect(row(page, /Tesco.*£12.55/)).toContainText('Confirmed');
  await synced;

  await server.restart();
  await page.reload();
  const otherDevice = await browser.newPage();
  await signIn(otherDevice, account);
  for (const device of [page, otherDevice]) {
    await openTab(device, 'History');
    await row(device, /Tesco.*6 items.*£12.55.*Confirmed/).click();
    await button(device, 'View photo').click();
    await expect(screen(device).getByRole('img', { name: 'Receipt photo' })).toBeVisible();
  }
  await otherDevice.close();
});

test('acceptance 3: a landscape is rejected and uses a scan', async ({ page, enter }) => {
  await enter();
  await scanFile(page, await renderLandscape());
  await expect(screen(page)).toContainText('This is not a receipt');
  await button(page, 'Done').click();
  await expect(row(page, 'Not a receipt')).toContainText('Rejected');
  await expectScansLeft(page, 9);
});

test('acceptance 4: a duplicate is flagged, and Discard refunds its scan', async ({
  page,
  enter,
}) => {
  const photo = await renderReceipt(TESCO);
  await enter();
  await scanAndSave(page, photo);
  await scanFile(page, photo);
  await expect(screen(page)).toContainText('Possible duplicate');
  await expect(row(page, /Tesco.*£12.55.*Confirmed/)).toBeVisible();
  await button(page, 'Discard').click();
  await expectScansLeft(page, 9);
  await expect(row(page, 'Tesco')).toHaveCount(1);
});

test('a second photo of the same paper is flagged, and can be kept', async ({ page, enter }) => {
  const photo = await renderReceipt(TESCO);
  await enter();
  await scanAndSave(page, photo);
  await scanFile(page, await sharp(photo).rotate(2, { background: 'tan' }).jpeg().toBuffer());
  await button(page, 'Keep anyway').click();
  await expectScansLeft(page, 8);
  await expect(row(page, /Tesco.*Confirmed/)).toHaveCount(2);
});

test('acceptance 5: at the limit, Scan gives the reset time and no camera', async ({
  page,
  enter,
}) => {
  const choosers = [];
  page.on('filechooser', (chooser) => choosers.push(chooser));
  await spendScans(await enter(), 10);
  await page.reload();
  await expectScansLeft(page, 0);
  await button(page, 'Scan').click();
  await expect(screen(page)).toContainText(/Daily scan limit reached.*midnight \(00:00\)/);
  await expect(screen(page).getByRole('button', { name: /photo|library/ })).toHaveCount(0);
  await button(page, 'Enter by hand').click();
  await expect(field(page, 'Store')).toBeEmpty();
  expect(choosers).toEqual([]);
});

test('a PDF is read, and its page is shown', async ({ page, enter }) => {
  const buffer = renderPdf([{ rows: mercadonaRows(DAY) }]);
  await enter();
  await openScan(page);
  await chooseFiles(page, 'PDF', { name: 'ticket.pdf', mimeType: 'application/pdf', buffer });
  await expect(field(page, 'Store')).toHaveValue('Mercadona');
  await expect(field(page, 'Total')).toHaveValue('9.35');
  await expect(button(page, 'Currency: EUR')).toBeVisible();
  await expect(button(page, 'View photo')).toBeVisible();
});

test('two overlapping photos make one receipt and use one scan', async ({ page, enter }) => {
  await enter();
  await openScan(page);
  await row(page, 'Long receipt').click();
  await chooseFiles(page, 'Take photo', await renderReceipt(TESCO.slice(7)));
  await chooseFiles(page, 'Add another photo', await renderReceipt(TESCO.slice(0, 9)));
  await button(page, 'Move Part 2 up').click();

  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Leave without reading these?');
  await button(page, 'Cancel').click();

  await button(page, 'Read receipt').click();
  await expect(screen(page)).toContainText('The lines match the total');
  await button(page, 'Save').click();
  await expect(row(page, /Tesco.*6 items.*£12.55/)).toBeVisible();
  await expectScansLeft(page, 9);
});

test('several receipts chosen at once are reviewed in turn', async ({ page, enter }) => {
  await enter();
  await scanFile(page, [
    await renderReceipt(TESCO),
    await renderLandscape(),
    await renderReceipt(sainsburysRows(DAY)),
  ]);
  await button(page, 'Read 3 receipts').click();
  await expect(screen(page)).toContainText('Receipt 1 of 3');
  await button(page, 'Save').click();
  await button(page, 'Next receipt').click();
  await expect(screen(page)).toContainText('Receipt 3 of 3');
  await button(page, 'Save').click();
  await expect(row(page, 'Confirmed')).toHaveText([/Sainsbury/, /Tesco/]);
});

test('a large sideways photo goes up upright, shrunk and without its metadata', async ({
  page,
  enter,
}) => {
  const large = await sharp(await renderReceipt(TESCO))
    .resize(3000, 4000, { fit: 'contain', background: 'tan' })
    .toBuffer();
  const sideways = await sharp(large)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  await enter();
  await scanFile(page, sideways);
  await expect(field(page, 'Total')).toHaveValue('12.55');

  const kept = await button(page, 'View photo')
    .getByRole('img')
    .evaluate(async ({ src }) => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(src)).blob());
      await new Promise((resolve) => (reader.onload = resolve));
      return reader.result.split(',')[1];
    });
  const { format, width, height, exif } = await sharp(Buffer.from(kept, 'base64')).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 2122, height: 2829 });
});

test('a file that is too large or no picture is refused by name, for free', async ({
  page,
  enter,
}) => {
  await enter();
  await scanFile(page, Buffer.alloc(26 * 2 ** 20));
  await expect(screen(page).getByRole('alert')).toContainText('over the limit of 25 MB');

  const notes = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('milk, eggs') };
  await chooseFiles(page, 'Choose from library', notes);
  await expect(screen(page)).toContainText('not a picture or PDF');
  await expect(button(page, 'Retry')).toBeHidden();
  await button(page, 'Done').click();
  await expectScansLeft(page, 10);
});

test('a scan that the reader failed on can be retried', async ({ page, enter }) => {
  const json = { error: { code: 'extraction_failed', message: '' } };
  await enter();
  await page.route('**/receipts', (route) => route.fulfill({ status: 502, json }), { times: 1 });
  await scanFile(page, await renderReceipt(TESCO));
  await expect(screen(page)).toContainText('It did not use up a scan');
  await button(page, 'Retry').click();
  await expect(field(page, 'Total')).toHaveValue('12.55');
});

// In London, 01:30 on this day did not exist. The other two are as far from UTC as zones go.
for (const timezoneId of ['Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('the printed date and time never shift', async ({ page, enter }) => {
      await enter();
      await scanAndSave(page, await renderReceipt(tescoRows('2024-03-31', '01:30')));
      await openTab(page, 'History');
      await expect(screen(page)).toContainText('March 2024');
      await row(page, /Tesco.*31 Mar 2024/).click();
      await expect(screen(page)).toContainText('31 Mar 2024, 01:30');
    });
  });
}
