import { addDays } from '@capazo/core/time';

import { tescoRows } from '../../dev/receipts/invented';
import { renderReceipt } from '../../dev/receipts/render';
import { coffeeTrips, dailyTrips, recordsOf } from '../core/support/trips';
import { button, expect, screen, test } from './support/fixtures';
import { scanFile } from './support/scanning';

// A zone where it is now about noon, so that neither midnight nor 20:00 falls inside a test.
const now = new Date();
const hoursWest = now.getUTCHours() - 12;
test.use({ timezoneId: `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}` });
const today = now.toISOString().slice(0, 10);
const yesterday = addDays(today, -1);

const streakPill = (page, days) => button(page, `Achievements. Streak: ${days}`);
const bell = (page) => page.getByRole('button', { name: /^Notifications/ });
const badge = (page, title) => screen(page).getByRole('button', { name: title });
const toggle = (page, name) => page.getByRole('switch', { name });

const systemNotifications = (page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title }) => title).sort();
  });

/** Notes each celebration as it appears, since on a slow machine one could pass between two looks. */
function watchCelebrations() {
  window.celebrations = {};
  new MutationObserver(() => {
    for (const card of document.querySelectorAll('[role=status]')) {
      if (/^New (badge|rank)/.test(card.textContent))
        window.celebrations[card.textContent] = getComputedStyle(card).pointerEvents;
    }
  }).observe(document, { childList: true, subtree: true });
}

test('acceptance 9: a streak of 3 that was last active yesterday becomes 4', async ({
  page,
  enter,
}) => {
  await enter(recordsOf(dailyTrips(yesterday, 3)));
  await expect(streakPill(page, 3)).toBeVisible();

  await scanFile(page, await renderReceipt(tescoRows(today)));
  await button(page, 'Save').click();

  await streakPill(page, 4).click();
  await expect(screen(page)).toContainText(/Current streak\s*4 days\s*Longest\s*4 days/);
  await expect(screen(page)).toContainText(/Rank 2 of 5\s*Market regular\s*110 points/);
  await expect(badge(page, 'First scan')).toHaveAccessibleName(/Earned/);
  await expect(badge(page, '7-day streak')).toHaveAccessibleName(/Locked 4 of 7/);
  await badge(page, 'First scan').click();
  await expect(page.getByRole('dialog')).toContainText('Earned on');
});

test('a badge earned offline is celebrated once, and takes no taps', async ({
  page,
  context,
  enter,
}) => {
  await page.addInitScript(watchCelebrations);
  await enter();
  await scanFile(page, await renderReceipt(tescoRows(today)));
  await button(page, 'Save').waitFor();
  await context.setOffline(true);
  await button(page, 'Save').click();

  await expect
    .poll(() => page.evaluate('celebrations'))
    .toEqual({ 'New badgeFirst scan+50': 'none' });
  await expect(page.getByText('New badge')).toBeHidden();

  await context.setOffline(false);
  await page.goto('/achievements');
  await expect(badge(page, 'First scan')).toHaveAccessibleName(/Earned/);
  expect(await page.evaluate('celebrations')).toEqual({});
});

test('with no permission, a tip is listed, opens its product and stays read', async ({
  page,
  enter,
}) => {
  await enter(recordsOf(coffeeTrips(yesterday)));
  await button(page, 'Notifications, 1 unread').click();
  const tip = screen(page).getByRole('button', { name: 'Coffee is cheaper at Aldi' });
  await expect(tip).toHaveAccessibleName(/£2\.00 a month.*Unread/);
  await tip.click();
  await expect(screen(page).getByRole('heading', { name: 'Coffee' })).toBeVisible();

  await button(page, 'Back').click();
  await expect(tip).not.toHaveAccessibleName(/Unread/);
  await button(page, 'Back').click();
  await expect(bell(page)).toHaveAccessibleName('Notifications');
});

test('denied permission shows the switches off and says why', async ({ page, context, enter }) => {
  await context.grantPermissions([]);
  await enter();
  await button(page, 'Settings').click();
  await expect(screen(page)).toContainText('Your browser has blocked them');
  await toggle(page, 'Allow notifications').click();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(4);
});

test.describe('with permission', () => {
  test.use({ permissions: ['notifications'] });

  test('a queued scan notifies when read, and a tap opens Review', async ({
    page,
    context,
    enter,
  }) => {
    await enter();
    expect(await systemNotifications(page)).toEqual([]);
    await context.setOffline(true);
    await scanFile(page, await renderReceipt(tescoRows(today)));
    await button(page, 'Done').click();
    await context.setOffline(false);
    await expect
      .poll(() => systemNotifications(page), { timeout: 120_000 })
      .toEqual(['Your Tesco receipt is ready']);

    // A script's click cannot extend the worker's life or focus a window, as a real one does.
    await context.serviceWorkers()[0].evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      const tap = new self.NotificationEvent('notificationclick', { notification });
      self.dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }));
    });
    await expect(button(page, 'Save')).toBeVisible();
  });

  test('the reminder comes at 20:00 in the language last chosen, and goes on signing out', async ({
    page,
    enter,
  }) => {
    await page.clock.install();
    await enter(recordsOf(dailyTrips(yesterday, 3)));
    await button(page, 'Settings').click();
    await page.getByText('Español').click();
    await expect(toggle(page, 'Recordatorio de racha')).toBeChecked();
    await page.clock.runFor(5000);
    await page.clock.fastForward('06:00:00');
    expect(await systemNotifications(page)).toEqual([]);

    await page.clock.fastForward('02:00:00');
    await expect.poll(() => systemNotifications(page)).toEqual(['Mantén tu racha']);

    await page.getByRole('button', { name: 'Cerrar sesión' }).click();
    await expect.poll(() => systemNotifications(page)).toEqual([]);
  });
});
