import { randomBytes, randomUUID } from 'node:crypto';

import type { Tokens } from '@capazo/core/api';
import { instantOf } from '@capazo/core/time';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import type { Context } from '../context';
import { sha256 } from '../digest';
import { accountDeleted, ApiError } from '../errors';
import type { Session } from './queries';

const ACCESS = 'access';
const ACCESS_MINUTES = 15;
const IDLE_DAYS = 365;

export const randomToken = (): string => randomBytes(32).toString('base64url');

const unauthorized = () => new ApiError('unauthorized', 'Sign in to continue.');

/** A deleted account hears so on every call, even with a token that has since expired. */
export function refuseIfDeleted({ accounts }: Context, userId: string): void {
  if (accounts.wasDeleted.get(userId)) throw accountDeleted();
}

/** A refresh token starts with its user's id, so that it still tells whose it was once they are gone. */
function issue({ signer, now }: Context, id: string, userId: string, secret: string) {
  const refreshToken = `${userId}.${secret}`;
  const accessToken = signer.sign(
    ACCESS,
    { userId, sessionId: id },
    addMinutes(now(), ACCESS_MINUTES),
  );
  const expiresAt = instantOf(addDays(now(), IDLE_DAYS));
  return {
    tokens: { accessToken, refreshToken },
    session: { id, userId, tokenHash: sha256(refreshToken), expiresAt },
  };
}

function sessionOf(context: Context, refreshToken: string): Session | undefined {
  const [userId = ''] = refreshToken.split('.');
  refuseIfDeleted(context, userId);
  return context.sessions.byToken.get({ tokenHash: sha256(refreshToken), now: context.now() });
}

export function startSession(context: Context, userId: string): Tokens {
  const { tokens, session } = issue(context, randomUUID(), userId, randomToken());
  context.sessions.insert.run(session);
  return tokens;
}

/**
 * A token stays good until its successor is used, and always has the same successor. So neither a
 * lost reply nor two refreshes at once can leave a device holding a dead token.
 */
export function refreshSession(context: Context, refreshToken: string): Tokens {
  const current = sessionOf(context, refreshToken);
  if (!current) throw unauthorized();
  const successor = context.signer.digest('refresh', refreshToken);
  const { tokens, session } = issue(context, current.id, current.userId, successor);
  context.sessions.rotate.run(session);
  return tokens;
}

export function endSession(context: Context, refreshToken: string): void {
  const session = sessionOf(context, refreshToken);
  if (session) context.sessions.end.run(session.id);
}

/** The id of the user whom an access token signs in. */
export function authenticate(context: Context, accessToken: string): string {
  const grant = context.signer.verify(ACCESS, accessToken);
  if (!grant?.sessionId) throw unauthorized();
  refuseIfDeleted(context, grant.userId);
  if (grant.expired || !context.sessions.exists.get(grant.sessionId)) throw unauthorized();
  return grant.userId;
}
