import { button, expect, field, screen } from '../support/fixtures';
import { tour } from '../support/tour';

tour('signing in', async ({ page, context, t, shot }) => {
  await page.goto('/');
  await button(page, t('account.welcome.signIn')).waitFor();
  await shot('welcome');

  await context.setOffline(true);
  await button(page, t('account.welcome.signIn')).click();
  await expect(screen(page)).toContainText(t('account.welcome.offline'));
  await shot('welcome-offline');
  await context.setOffline(false);

  await button(page, t('account.create.title')).click();
  await shot('create-account');
  await button(page, t('account.create.title')).click();
  await shot('create-account-errors');
  await button(page, t('account.create.notice')).click();
  await shot('privacy');

  await page.goto('/forgot-password');
  await field(page, t('account.email')).fill('someone@example.com');
  await shot('forgot-password');
  await button(page, t('account.forgot.send')).click();
  await expect(screen(page)).toContainText(t('account.forgot.sent'));
  await shot('forgot-password-sent');

  await page.goto('/new-password?token=spent');
  await field(page, t('account.newPassword')).fill('a new password');
  await field(page, t('account.confirmPassword')).fill('a new password');
  await shot('new-password');
  await button(page, t('account.renew.save')).click();
  await expect(screen(page)).toContainText(t('account.renew.deadLink'));
  await shot('new-password-dead-link');
});

tour('settings', async ({ page, enter, t, shot }) => {
  await enter();
  await page.goto('/settings');
  await button(page, t('settings.delete.title')).waitFor();
  await shot('settings');
  await button(page, t('settings.delete.title')).scrollIntoViewIfNeeded();
  await shot('settings-end');

  await button(page, t('settings.password.title')).click();
  await shot('change-password');
  await button(page, t('common.back')).click();
  await button(page, t('settings.delete.title')).click();
  await shot('delete-account');
});
