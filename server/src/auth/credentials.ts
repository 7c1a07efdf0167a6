import { randomUUID } from 'node:crypto';

import { defaultCurrency } from '@capazo/core/accounts';
import type { Login, Registration, SignedIn, Tokens } from '@capazo/core/api';
import { userSchema } from '@capazo/core/entities';
import { hash, verify } from '@node-rs/argon2';

import type { Context, Tables } from '../context';
import { atomically } from '../database/open';
import { accountDeleted, ApiError } from '../errors';
import { userOf, writeRecord } from '../sync/records';
import { refuseIfDeleted, startSession } from './sessions';

/** Argon2id, at the cost that OWASP advises. */
export const hashPassword = (password: string): Promise<string> =>
  hash(password, { memoryCost: 19_456, timeCost: 2 });

/** Takes as long with no account as with one, so that timing does not tell which addresses exist. */
async function matches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

/** What stands for an address once its account is deleted. */
export const emailDigest = ({ signer }: Context, email: string) => signer.digest('email', email);

export async function register(context: Context, registration: Registration): Promise<SignedIn> {
  const { email, password, locale, currency, consentAt } = registration;
  const passwordHash = await hashPassword(password);
  const now = context.now();
  const user = userSchema.decode({
    id: randomUUID(),
    email,
    locale,
    theme: 'system',
    currency: currency ?? defaultCurrency(locale),
    notifyEnabled: true,
    consentAt,
    createdAt: now,
    updatedAt: now,
  });
  return atomically(context.db, () => {
    if (context.accounts.byEmail.get(email)) {
      throw new ApiError('email_taken', 'There is already an account with this e-mail address.');
    }
    context.accounts.insert.run({ id: user.id, email, passwordHash });
    writeRecord(context, user.id, 'users', user, 'device');
    return { ...startSession(context, user.id), user };
  });
}

export async function signIn(context: Context, { email, password }: Login): Promise<SignedIn> {
  const { accounts } = context;
  const account =
    accounts.byEmail.get(email) ?? accounts.deletedByEmail.get(emailDigest(context, email));
  if ((await matches(account?.passwordHash, password)) && account) {
    refuseIfDeleted(context, account.id);
    // The password may have been changed while this one was being checked.
    if (accounts.byId.get(account.id)?.passwordHash === account.passwordHash) {
      return { ...startSession(context, account.id), user: userOf(context, account.id) };
    }
  }
  throw new ApiError('invalid_credentials', 'The e-mail address or the password is wrong.');
}

/** Also ends every sign-in and every reset link. Call it within a transaction. */
export function replacePassword(tables: Tables, userId: string, passwordHash: string): void {
  const { changes } = tables.accounts.setPassword.run({ id: userId, passwordHash });
  if (changes === 0) throw accountDeleted();
  tables.sessions.endAll.run(userId);
  tables.resets.removeAll.run(userId);
}

export async function changePassword(
  context: Context,
  userId: string,
  change: { currentPassword: string; password: string },
): Promise<Tokens> {
  if (!(await matches(context.accounts.byId.get(userId)?.passwordHash, change.currentPassword))) {
    throw new ApiError('wrong_password', 'The current password is wrong.');
  }
  const passwordHash = await hashPassword(change.password);
  return atomically(context.db, () => {
    replacePassword(context, userId, passwordHash);
    return startSession(context, userId);
  });
}
