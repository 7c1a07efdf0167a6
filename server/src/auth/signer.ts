import { createHmac, createSecretKey } from 'node:crypto';

import type { Instant } from '@capazo/core/time';
import { getUnixTime } from 'date-fns/getUnixTime';
import jwt from 'jsonwebtoken';
import { z } from 'zod';

const claimsSchema = z.object({ sub: z.string(), sid: z.string().optional(), exp: z.number() });

interface Grant {
  userId: string;
  sessionId?: string;
}

export type Signer = ReturnType<typeof createSigner>;

/** Signs with the server's secret. A token is good only for the `audience` that it was made for. */
export function createSigner(secret: Buffer, now: () => Instant) {
  const digest = (purpose: string, text: string) =>
    createHmac('sha256', secret).update(`${purpose}:${text}`).digest('base64url');
  const key = createSecretKey(digest('key', 'tokens'), 'base64url');

  return {
    digest,

    sign: (audience: string, { userId, sessionId }: Grant, expiresAt: Date): string =>
      jwt.sign(
        { sub: userId, sid: sessionId, iat: getUnixTime(now()), exp: getUnixTime(expiresAt) },
        key,
        { audience },
      ),

    /** Undefined unless this server signed the token. */
    verify(audience: string, token: string): (Grant & { expired: boolean }) | undefined {
      try {
        const { sub, sid, exp } = claimsSchema.parse(
          jwt.verify(token, key, { audience, algorithms: ['HS256'], ignoreExpiration: true }),
        );
        return { userId: sub, sessionId: sid, expired: exp <= getUnixTime(now()) };
      } catch {
        return undefined;
      }
    },
  };
}
