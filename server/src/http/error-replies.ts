import { ERROR_STATUS } from '@capazo/core/api';
import { LIMITS } from '@capazo/core/entities';
import { InputError } from '@capazo/reader';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { ApiError } from '../errors';
import { inMegabytes } from '../limits';

/** What Express and its body parser throw at a request that they cannot take. */
const clientFaultSchema = z.object({
  status: z.number().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

const notFound = () => new ApiError('not_found', 'There is nothing at this address.');

function refusalFor(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof InputError) return new ApiError(error.code, error.message);

  const fault = clientFaultSchema.safeParse(error).data;
  if (!fault) return undefined;
  if (fault.status === ERROR_STATUS.not_found) return notFound();
  if (fault.limit === LIMITS.syncBytes) {
    return new ApiError('batch_too_large', `A batch can be at most ${inMegabytes(fault.limit)}.`);
  }
  if (fault.limit) {
    return new ApiError('invalid_request', `The body can be at most ${fault.limit} bytes.`);
  }
  const isBadJson = fault.type === 'entity.parse.failed';
  return new ApiError(
    'invalid_request',
    isBadJson ? 'The body is not valid JSON.' : 'The request is malformed.',
  );
}

export const refuseUnknownRoute: RequestHandler = () => {
  throw notFound();
};

export const replyWithError =
  (logger: Logger): ErrorRequestHandler =>
  (error: unknown, _req, res, next) => {
    const refusal = refusalFor(error);
    if (!refusal) logger.error({ err: error }, 'request failed');
    if (res.headersSent) return next(error);

    const { code, message, timing } =
      refusal ?? new ApiError('internal', 'Something went wrong on the server.');
    if (timing.retryAfterSeconds) res.set('Retry-After', String(timing.retryAfterSeconds));
    if (code === 'unauthorized') res.set('WWW-Authenticate', 'Bearer');
    res.status(ERROR_STATUS[code]).type('json');
    res.json({ error: { code, message }, resetAt: timing.resetAt });
  };
