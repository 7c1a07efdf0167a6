import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import PQueue from 'p-queue';

import type { Context } from '../context';
import type { Mailer } from '../mail/mailer';
import { userOf } from '../sync/records';
import { issueResetLink } from './links';
import { resetMail } from './message';

/** So many links can be live at once, which keeps strangers from flooding an inbox. */
const LINKS_PER_ACCOUNT = 5;

/** The work for a real account starts at a random moment, so the next request cannot time it. */
const DELAY_MS = { min: 20, max: 200 };

/** Mails reset links, always after the request has been answered. */
export class ResetRequests {
  private readonly pending = new PQueue();

  constructor(
    private readonly context: Context,
    private readonly mailer: Mailer | undefined,
    private readonly publicUrl: string,
  ) {}

  accept(email: string): void {
    this.pending
      .add(() => this.fulfil(email))
      .catch((error: unknown) =>
        this.context.logger.error({ err: error }, 'a reset mail was not sent'),
      );
  }

  settled(): Promise<void> {
    return this.pending.onIdle();
  }

  private async fulfil(email: string): Promise<void> {
    const { context, mailer } = this;
    if (!mailer) {
      return context.logger.warn('a password reset was asked for, but CAPAZO_SMTP_URL is not set');
    }
    await sleep(randomInt(DELAY_MS.min, DELAY_MS.max));
    const account = context.accounts.byEmail.get(email);
    if (!account) return;
    const live = context.resets.countLive.get(account.id, context.now()) ?? 0;
    if (live >= LINKS_PER_ACCOUNT) return;
    const { link, withdraw } = issueResetLink(context, account.id, this.publicUrl, context.now());
    try {
      await mailer.send(resetMail(userOf(context, account.id), link));
    } catch (error) {
      // A link that never arrived must not use up the account's share.
      withdraw();
      throw error;
    }
  }
}
