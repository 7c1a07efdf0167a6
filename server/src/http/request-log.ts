import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

const routeSchema = z.object({ path: z.string() });

/** Logs the route's pattern and never the address asked for, which can hold a token. */
export const logRequests =
  (logger: Logger): RequestHandler =>
  (req, res, next) => {
    const started = performance.now();
    res.once('close', () => {
      const entry = {
        method: req.method,
        route: routeSchema.safeParse(req.route).data?.path,
        status: res.writableEnded ? res.statusCode : 'abandoned',
        ms: Math.round(performance.now() - started),
      };
      logger[entry.route ? 'info' : 'debug'](entry, 'request');
    });
    next();
  };
