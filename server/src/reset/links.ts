import { instantOf, type Instant } from '@capazo/core/time';
import { addMinutes } from 'date-fns/addMinutes';

import { hashPassword, replacePassword } from '../auth/credentials';
import { randomToken } from '../auth/sessions';
import type { Context, Tables } from '../context';
import { atomically } from '../database/open';
import { sha256 } from '../digest';
import { ApiError } from '../errors';

export const RESET_LINK_MINUTES = 60;

export function issueResetLink(
  { resets }: Tables,
  userId: string,
  publicUrl: string,
  now: Instant,
): { link: string; withdraw: () => void } {
  const token = randomToken();
  const tokenHash = sha256(token);
  resets.insert.run({
    tokenHash,
    userId,
    expiresAt: instantOf(addMinutes(now, RESET_LINK_MINUTES)),
  });
  return {
    link: `${publicUrl}/new-password?token=${token}`,
    withdraw: () => resets.remove.run(tokenHash),
  };
}

export async function resetPassword(
  context: Context,
  token: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  atomically(context.db, () => {
    const userId = context.resets.owner.get(sha256(token), context.now());
    if (!userId) {
      throw new ApiError('invalid_reset_token', 'This link has expired or was already used.');
    }
    replacePassword(context, userId, passwordHash);
  });
}
