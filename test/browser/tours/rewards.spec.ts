import { newNotification } from '@capazo/core/notifications';
import { addDays } from '@capazo/core/time';

import { inventHistory } from '../../../dev/demo/history';
import { localDay } from '../../../locales/format';
import { button, expect, screen } from '../support/fixtures';
import { tour } from '../support/tour';

const heading = (page, name) => screen(page).getByRole('heading', { name, exact: true });

const openFromHome = (page, name) => screen(page).getByRole('button', { name }).first().click();

const scrollTo = (page, name) => heading(page, name).evaluate((node) => node.scrollIntoView());

tour('achievements of a new account', async ({ page, context, enter, t, shot }) => {
  await enter();
  await openFromHome(page, t('achievements.title'));
  await heading(page, t('achievements.rank.names.level1')).waitFor();
  await shot('achievements-new');
  await scrollTo(page, t('achievements.badges.title'));
  await shot('achievements-new-badges');

  await page.goto('/notifications');
  await heading(page, t('notifications.empty.title')).waitFor();
  await shot('notifications-empty');

  for (const [state, granted] of [['unasked'], ['denied', []], ['granted', ['notifications']]]) {
    if (granted) await context.grantPermissions(granted);
    await page.goto('/settings');
    await scrollTo(page, t('settings.notifications'));
    await shot(`settings-notifications-${state}`);
  }
});

tour('achievements', async ({ page, context, enter, country, t, shot }) => {
  const today = localDay(Date.now());
  const history = inventHistory({ country, today, receipts: 26, days: 80 });
  const idleDay = addDays(today, -9);
  const notifications = [
    newNotification('streak', idleDay, `${idleDay}T20:00:00.000Z`, { streak: 3 }),
    newNotification('scanReady', 'earlier', `${addDays(today, -1)}T11:42:00.000Z`, {
      receiptId: history.receipts[0].id,
      storeName: history.stores[0].name,
    }),
  ];
  await enter({ ...history, notifications });
  await openFromHome(page, t('achievements.title'));
  await expect(page.getByLabel(t('achievements.badges.earned')).first()).toBeAttached();
  await shot('achievements');
  await scrollTo(page, t('achievements.badges.title'));
  await shot('achievements-badges');

  for (const state of ['earned', 'locked']) {
    await page
      .getByLabel(t(`achievements.badges.${state}`))
      .last()
      .click();
    await shot(`badge-${state}`);
    await button(page, t('common.close')).click();
  }
  await scrollTo(page, t('achievements.rank.all'));
  await shot('achievements-ranks');

  await page.goto('/notifications');
  await button(page, t('notifications.markAllRead')).waitFor();
  await shot('notifications');
});
