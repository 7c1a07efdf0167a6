import type { PushReply } from '@capazo/core/api';
import { LIMITS } from '@capazo/core/entities';
import { Router } from 'express';
import { z } from 'zod';

import { requireUser } from '../auth/require-user';
import type { Context } from '../context';
import { jsonBody, timeZoneOf, validated } from '../http/input';
import { allowanceOf } from '../scans/allowance';
import { pullPage } from './pull';
import { pushBatch } from './push';

const pullQuerySchema = z.object({ since: z.string().default('') });

export function syncRoutes(context: Context): Router {
  return Router()
    .get('/sync', requireUser(context), (req, res) => {
      const { userId } = res.locals;
      const { since } = validated(pullQuerySchema, req.query);
      const extras = {
        ...allowanceOf(context, userId, timeZoneOf(req)),
        serverTime: context.now(),
      };
      res.type('json').send(pullPage(context, userId, since, extras));
    })
    .post('/sync', requireUser(context), jsonBody(LIMITS.syncBytes), (req, res) => {
      const { userId } = res.locals;
      const results = pushBatch(context, userId, req.body);
      res.json({ results, ...allowanceOf(context, userId, timeZoneOf(req)) } satisfies PushReply);
    });
}
