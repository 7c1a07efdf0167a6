import { test as base, expect } from '@playwright/test';

import { createAccount, pushRecords, signIn } from '../../../dev/browser/accounts';
import { startBuiltServer } from '../../../dev/browser/server';
import { startInbox } from '../../../dev/mail/inbox';

/** The browser logs every refused or dropped request, and many tests cause those on purpose. */
const NETWORK_NOISE = /Failed to load resource/;

export const test = base.extend({
  inbox: [
    async ({}, provide) => {
      const inbox = await startInbox();
      await provide(inbox);
      await inbox.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ inbox }, provide) => {
      const server = await startBuiltServer({
        CAPAZO_SMTP_URL: inbox.smtpUrl,
        CAPAZO_MAIL_FROM: 'capazo@example.com',
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
        errors.push(message.text());
    });
    await provide(page);
    expect(errors, 'errors in the console').toEqual([]);
  },

  /** Makes an account that holds these records, signs in to it and waits for Home. */
  enter: ({ page, server, locale }, provide) =>
    provide(async (records = {}) => {
      const account = await createAccount(server.url, locale.slice(0, 2));
      await pushRecords(account, records);
      await signIn(page, account);
      return account;
    }),
});

/** The screen in front. Those behind it stay in the page, so look for text within this. */
export const screen = (page) => page.getByRole('main');

export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const field = (within, name) => within.getByRole('textbox', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export { expect };
