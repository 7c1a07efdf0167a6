import type { RequestHandler } from 'express';

import type { Context } from '../context';
import { authenticate } from './sessions';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set on routes behind `requireUser`. */
    userId: string;
  }
}

export const requireUser =
  (context: Context): RequestHandler =>
  (req, res, next) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(req.get('Authorization') ?? '') ?? [];
    res.locals.userId = authenticate(context, token);
    next();
  };
