import { resetRequestSchema } from '@capazo/core/api';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { ApiError } from '../errors';

type KeyOf = (req: Request, res: Response) => string;

export const byUser: KeyOf = (_req, res) => res.locals.userId;

export const byAddress: KeyOf = (req) => ipKeyGenerator(req.ip ?? '');

/** With the network address in the key, a stranger cannot lock anybody out of their account. */
export const byAddressAndEmail: KeyOf = (req, res) =>
  `${byAddress(req, res)} ${resetRequestSchema.safeParse(req.body).data?.email ?? ''}`;

export function limitRequests(
  what: string,
  limit: number,
  keyGenerator: KeyOf,
  { minutes = 15, failuresOnly = false } = {},
): RequestHandler {
  const period = minutes === 1 ? 'a minute' : `in ${minutes} minutes`;
  const message = `Too many ${what}: the limit is ${limit} ${period}. Try again later.`;
  return rateLimit({
    limit,
    keyGenerator,
    windowMs: minutes * millisecondsInMinute,
    skipSuccessfulRequests: failuresOnly,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_req, _res, next) => next(new ApiError('rate_limited', message)),
  });
}

export const limitFailures = (what: string, limit: number, keyOf: KeyOf): RequestHandler =>
  limitRequests(what, limit, keyOf, { failuresOnly: true });
