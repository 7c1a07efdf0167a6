import fs from 'node:fs';

import JSZip from 'jszip';

import { createAccount, signIn } from '../../dev/browser/accounts';
import { inventHistory } from '../../dev/demo/history';
import { sainsburysRows, tescoRows } from '../../dev/receipts/invented';
import { renderReceipt } from '../../dev/receipts/render';
import { localDay } from '../../locales/format';
import { button, expect, field, openTab, screen, test } from './support/fixtures';
import { scanFile } from './support/scanning';

const today = localDay(Date.now());
const someShopping = () => inventHistory({ country: 'uk', today, receipts: 20, days: 30 });

async function submitSignIn(page, email, password) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

const storedIn = async (context) => JSON.stringify(await context.storageState({ indexedDB: true }));

test('an account needs a valid address, a password typed twice and consent', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Create account').click();
  await field(page, 'Confirm password').fill('other');
  await field(page, 'Email').fill('shopper');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([
    /valid email/,
    /at least 8/,
    /do not match/,
    /consent/,
  ]);

  const email = `new-${crypto.randomUUID()}@example.com`;
  await field(page, 'Email').fill(` ${email.toUpperCase()} `);
  await field(page, 'Password').fill('long enough');
  await field(page, 'Confirm password').fill('long enough');
  await page.getByRole('checkbox').check();
  await page.getByRole('radio', { name: 'Español' }).click();
  await button(page, 'Crear cuenta').click();

  await button(page, 'Ajustes').click();
  await expect(screen(page)).toContainText(email);
  await expect(page.getByRole('radio', { name: 'GBP' }), 'by the region').toBeChecked();
});

test('signing in offline says at once that it needs a connection', async ({ page, context }) => {
  await page.goto('/');
  await button(page, 'Sign in').waitFor();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Signing in needs a connection');
});

test('acceptance 10: a reset mail arrives, and its link sets a new password once', async ({
  page,
  server,
  inbox,
}) => {
  const account = await createAccount(server.url);
  await page.goto('/');
  for (const email of ['nobody@example.com', account.email]) {
    await button(page, 'Forgot password?').click();
    await button(page, 'Send reset link').waitFor();
    await field(page, 'Email').fill(email);
    await button(page, 'Send reset link').click();
    await expect(screen(page)).toContainText(`If an account exists for ${email}`);
    await button(page, 'Back to sign in').click();
  }

  const { link } = await inbox.waitFor(account.email);
  expect(inbox.messages.map(({ to }) => to)).not.toContain('nobody@example.com');
  const choose = async (password) => {
    await page.goto(link);
    await field(page, 'New password').fill(password);
    await field(page, 'Confirm password').fill(password);
    await button(page, 'Save password').click();
  };
  await choose('a fresh password');

  await submitSignIn(page, account.email, account.password);
  await expect(page.getByRole('alert')).toContainText('incorrect');
  await submitSignIn(page, account.email, 'a fresh password');
  await expect(screen(page)).toContainText('Scan your first receipt');

  await choose('a third password');
  await expect(screen(page)).toContainText('That link no longer works');
});

test('acceptance 11: the export is a zip with JSON, CSV and both images', async ({
  page,
  enter,
}) => {
  await enter();
  for (const rows of [tescoRows(today), sainsburysRows(today)]) {
    await scanFile(page, await renderReceipt(rows));
    await button(page, 'Save').click();
    await openTab(page, 'Home');
  }
  await button(page, 'Settings').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /Export data/).click(),
  ]);

  const zip = await JSZip.loadAsync(fs.readFileSync(await download.path()));
  const { receipts } = JSON.parse(await zip.file('capazo.json').async('string'));
  expect(receipts).toMatchObject([{ state: 'confirmed' }, { state: 'confirmed' }]);
  expect(await zip.file(/receipts\.csv$/)[0].async('string')).toContain('Tesco');
  expect(zip.file(/\.jpg$/)).toHaveLength(2);
});

test('acceptance 12: Spanish and dark change every screen at once, and follow the account', async ({
  page,
  browser,
  enter,
}) => {
  const account = await enter(someShopping());
  for (const tab of ['History', 'Analytics', 'Compare', 'Home']) await openTab(page, tab);
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  const expectDarkWith = async (device, text) => {
    await expect(screen(device)).toContainText(text);
    await expect(screen(device)).toHaveCSS('background-color', 'rgb(15, 15, 20)');
  };
  await expectDarkWith(page, 'Ajustes');
  await button(page, 'Atrás').click();
  await expectDarkWith(page, 'Escanear ticket');
  for (const tab of ['Historial', 'Análisis', 'Comparar']) {
    await openTab(page, tab);
    await expectDarkWith(page, tab);
  }

  const other = await browser.newPage();
  await signIn(other, account);
  await expectDarkWith(other, 'Escanear ticket');
  await other.close();
});

test('a changed password works, and signing out clears the device', async ({
  page,
  context,
  enter,
}) => {
  const history = someShopping();
  const account = await enter(history);
  await button(page, 'Settings').click();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('a fresh password');
  await field(page, 'Confirm password').fill('a fresh password');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toContainText('not your current password');
  await field(page, 'Current password').fill(account.password);
  await button(page, 'Save password').click();

  await expect.poll(() => storedIn(context)).toContain(history.receipts[0].id);
  await button(page, 'Sign out').click();
  await expect.poll(() => storedIn(context)).not.toContain(history.receipts[0].id);
  await submitSignIn(page, account.email, 'a fresh password');
  await expect(screen(page)).toContainText('Scan receipt');
});

test('deleting the account takes the typed word and wipes every device', async ({
  page,
  browser,
  enter,
}) => {
  const history = someShopping();
  const account = await enter(history);
  const other = await browser.newPage();
  await signIn(other, account);
  await expect.poll(() => storedIn(other.context())).toContain(history.receipts[0].id);

  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await field(page, /to confirm/).fill(' eliminar ');
  await button(page, 'Delete my account').click();
  await button(page, 'Sign in').waitFor();
  await other.reload();

  for (const device of [page, other]) {
    await expect(screen(device)).toContainText('Your account and its data have been deleted');
    await expect
      .poll(() => storedIn(device.context()))
      .not.toMatch(new RegExp(`${account.email}|${history.receipts[0].id}`));
  }
  await other.close();
  await submitSignIn(page, account.email, account.password);
  await expect(page.getByRole('alert')).toContainText('This account has been deleted');
});
