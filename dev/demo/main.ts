import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { readSettings, startServer } from '@capazo/server';
import { format } from 'date-fns';

import { createAccount } from '../browser/accounts';
import { startInbox } from '../mail/inbox';
import { seedAccount } from './seed';

const PASSWORD = 'capazo-demo';
const SHOPPERS = [
  { country: 'uk', locale: 'en', email: 'uk@example.com' },
  { country: 'es', locale: 'es', email: 'es@example.com' },
] as const;
/** The sample photos go up faster than a person's would be allowed to. */
const UPLOADS_PER_MINUTE = 1000;

async function runDemo(dataFolder: string): Promise<void> {
  console.log('Inventing a year of shopping…');
  const inbox = await startInbox();
  const server = await startServer(
    readSettings({ ...process.env, CAPAZO_DATA: dataFolder, CAPAZO_SMTP_URL: inbox.smtpUrl }),
    { webRoot: path.resolve('dist/web'), limits: { uploadsPerMinute: UPLOADS_PER_MINUTE } },
  );
  const today = format(new Date(), 'yyyy-MM-dd');
  await Promise.all(
    SHOPPERS.map(async ({ country, locale, email }) => {
      const account = await createAccount(server.url, locale, { email, password: PASSWORD });
      await seedAccount(account, { country, today });
    }),
  );

  console.log(`
The Capazo demo is at ${server.url}

  Sign in as  ${SHOPPERS.map(({ email }) => email).join('  or  ')}
  Password    ${PASSWORD}
  Mail inbox  ${inbox.url}

Ctrl+C stops it and removes its data.`);
}

const dataFolder = mkdtempSync(path.join(os.tmpdir(), 'capazo-demo-'));
// Nothing here is worth saving, so the demo does not wait for the server to finish its work.
process.on('exit', () => rmSync(dataFolder, { recursive: true, force: true, maxRetries: 3 }));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

runDemo(dataFolder).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
