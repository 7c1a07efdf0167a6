import { randomUUID } from 'node:crypto';

import { pushReplySchema, recordsSchema, signedInSchema, type Login } from '@capazo/core/api';
import type { Locale } from '@capazo/core/money';
import { COLLECTIONS, type Records } from '@capazo/core/sync';
import type { Page } from '@playwright/test';

const BATCH = 200;

export interface Account extends Login {
  accessToken: string;
  serverUrl: string;
}

async function post(url: string, body: unknown, token = ''): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status} ${await response.text()}`);
  return response.json();
}

const randomLogin = (): Login => ({
  email: `shopper-${randomUUID().slice(0, 6)}@example.com`,
  password: randomUUID(),
});

export async function createAccount(
  serverUrl: string,
  locale: Locale = 'en',
  login = randomLogin(),
): Promise<Account> {
  const reply = await post(`${serverUrl}/auth/register`, {
    ...login,
    locale,
    consentAt: new Date(),
  });
  return { ...login, serverUrl, accessToken: signedInSchema.parse(reply).accessToken };
}

/** Gives an account records, as another of its devices would. */
export async function pushRecords(account: Account, records: Partial<Records>): Promise<void> {
  const wire = recordsSchema.partial().encode(records);
  for (const collection of COLLECTIONS) {
    const all = wire[collection] ?? [];
    for (let start = 0; start < all.length; start += BATCH) {
      const batch = { [collection]: all.slice(start, start + BATCH) };
      const reply = await post(`${account.serverUrl}/sync`, batch, account.accessToken);
      const refused = pushReplySchema.parse(reply).results.find(({ error }) => error);
      if (refused) throw new Error(`The server refused ${JSON.stringify(refused)}`);
    }
  }
}

/** Signs in through Welcome, in either language, and waits for Home. */
export async function signIn(page: Page, account: Account): Promise<void> {
  await page.goto(account.serverUrl);
  await page.getByLabel(/^(Email|Correo electrónico)$/).fill(account.email);
  await page.getByLabel(/^(Password|Contraseña)$/).fill(account.password);
  await page.keyboard.press('Enter');
  await page.getByRole('tablist').waitFor();
}
