import { signIn } from '../../dev/browser/accounts';
import { inventHistory } from '../../dev/demo/history';
import { sainsburysRows, tescoRows } from '../../dev/receipts/invented';
import { renderReceipt } from '../../dev/receipts/render';
import { button, expect, openTab, screen, test } from './support/fixtures';
import { scanFile } from './support/scanning';

const DAY = '2026-03-14';

const banner = (page, text) => page.getByRole('status').filter({ hasText: text });

const row = (page, name) => screen(page).getByRole('button', { name }).first();

/** The service worker takes over once it has stored the whole app. */
const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

async function scanOffline(page, rows) {
  await scanFile(page, await renderReceipt(rows));
  await expect(screen(page).getByText('Will process when online')).toBeVisible();
}

test('acceptance 6: an offline scan is queued, survives a reload, and reaches Review', async ({
  page,
  context,
  enter,
}) => {
  await enter();
  await installed(page);
  await context.setOffline(true);
  await expect(banner(page, 'You are offline')).toBeVisible();
  await scanOffline(page, tescoRows(DAY));

  await page.reload();
  await expect(screen(page).getByText('Queued')).toBeVisible();
  await expect(banner(page, 'You are offline')).toContainText('1 scan waiting');

  await context.setOffline(false);
  await expect(button(screen(page), 'Save')).toBeVisible();
  await expect(screen(page)).toContainText('12.55');
  await expect(banner(page, 'You are offline')).toBeHidden();
});

test('the app can be installed, and reopens with its history and no connection', async ({
  page,
  context,
  enter,
}) => {
  const history = inventHistory({ country: 'uk', today: DAY, receipts: 12 });
  await enter(history);
  await installed(page);
  const devtools = await context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await openTab(page, 'History');
  await expect(screen(page)).toContainText('March 2026');

  await context.setOffline(true);
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/');
  await openTab(reopened, 'History');
  await expect(screen(reopened)).toContainText('March 2026');
  const fonts = await reopened.evaluate(() => Array.from(document.fonts, (font) => font.status));
  expect(fonts).toContain('loaded');
  expect(fonts).not.toContain('error');
});

test('a second device gets the receipt, and keeps its photo for when it is offline', async ({
  page,
  browser,
  enter,
}) => {
  const account = await enter();
  await scanFile(page, await renderReceipt(tescoRows(DAY)));
  const sent = page.waitForResponse((reply) => reply.request().postData()?.includes('"confirmed"'));
  await button(screen(page), 'Save').click();
  await sent;

  const tablet = await (await browser.newContext()).newPage();
  await signIn(tablet, account);
  await row(tablet, /Tesco.*12\.55/).click();
  const photo = screen(tablet).locator('img[src^="blob:"]').first();
  await expect(photo).toBeVisible();
  await installed(tablet);
  await tablet.context().setOffline(true);
  await tablet.reload();
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await tablet.context().close();
});

test('two tabs keep each other’s queued scans, and sign out together', async ({
  page,
  context,
  enter,
}) => {
  await enter();
  await installed(page);
  const other = await context.newPage();
  await other.goto('/');
  await other.getByRole('tablist').waitFor();
  await context.setOffline(true);
  await scanOffline(page, tescoRows(DAY));
  await scanOffline(other, sainsburysRows(DAY));
  await expect(banner(page, '2 scans waiting')).toBeVisible();

  await context.setOffline(false);
  for (const tab of [page, other]) await expect(button(screen(tab), 'Save')).toBeVisible();
  await page.goto('/');
  await expect(row(page, /Sainsbury.*7\.20/)).toBeVisible();
  await expect(row(page, /Tesco.*12\.55/)).toBeVisible();

  await button(screen(page), 'Settings').click();
  await row(page, 'Sign out').click();
  await expect(button(other, 'Sign in')).toBeVisible();
});

test.describe('with requests intercepted', () => {
  test.use({ serviceWorkers: 'block' });

  test('an unreachable server is told from no connection, and the app recovers', async ({
    page,
    enter,
  }) => {
    await enter();
    await expect(screen(page).getByText('Scan your first receipt')).toBeVisible();
    await page.route('**/sync*', (route) =>
      route.fulfill({ contentType: 'text/html', body: 'Join our wifi' }),
    );
    await scanFile(page, await renderReceipt(tescoRows(DAY)));
    await expect(banner(page, 'The server cannot be reached')).toContainText('1 scan waiting');
    await page.unrouteAll();
    await expect(button(screen(page), 'Save')).toBeVisible();
  });

  test('a refused scan says why, and can be tried again', async ({ page, enter }) => {
    await enter();
    await page.route('**/receipts', (route) => route.fulfill({ status: 413 }), { times: 1 });
    await scanFile(page, await renderReceipt(tescoRows(DAY)));
    await button(page, 'See why').click();
    await expect(page.getByRole('dialog')).toContainText('over the limit');
    await button(page.getByRole('dialog'), 'Try again').click();
    await expect(button(screen(page), 'Save')).toBeVisible();
    await expect(banner(page, 'could not be sent')).toBeHidden();
  });
});
