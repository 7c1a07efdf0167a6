#!/usr/bin/env node
import { program } from 'commander';

import { version } from '../../package.json';
import { codeOf, SetupError } from '../errors';
import { backup, resetLink, restore } from './maintenance';
import { read } from './read';
import { serve } from './serve';

const SETTINGS_HELP = `
Settings (environment variables):
  CAPAZO_PORT         port to listen on (default: 4180)
  CAPAZO_HOST         address to listen on (default: 127.0.0.1; 0.0.0.0 for phones)
  CAPAZO_DATA         folder for the database and images (default: ./data)
  CAPAZO_PUBLIC_URL   address that links in mail lead to
  CAPAZO_SMTP_URL     mail server, such as smtps://user:password@mail.example.org
  CAPAZO_MAIL_FROM    sender of that mail
  CAPAZO_TRUST_PROXY  number of proxies in front of the server, or their addresses`;

program
  .name('capazo')
  .description('Grocery receipt scanner and spending tracker.')
  .version(version)
  .showHelpAfterError('Run "capazo --help" for the commands.')
  .addHelpText('after', SETTINGS_HELP);

program.command('serve').description('serve the API and the web app').action(serve);

program
  .command('read')
  .argument('<file...>', 'a JPEG, PNG, WebP, HEIC or PDF of one receipt')
  .description('read receipts and print one line of JSON for each')
  .action(read);

program
  .command('backup')
  .argument('<dir>', 'the folder that holds the backups')
  .description('copy the database and images, even while the server runs')
  .action(backup);

program
  .command('restore')
  .argument('<dir>', 'one backup, or a folder of backups to take the latest from')
  .description('go back to a backup; stop the server first')
  .action(restore);

program
  .command('reset-link')
  .argument('<email>', "the account's address")
  .description('print a link that sets a new password, for a server without mail')
  .action(resetLink);

// Whatever any command writes is private to the user who runs it.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  const isExpected = error instanceof SetupError || /^(E[A-Z]+$|SQLITE_)/.test(codeOf(error) ?? '');
  console.error('capazo:', isExpected && error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
