import { passwordChangeSchema } from '@capazo/core/api';
import { Router } from 'express';

import { changePassword } from '../auth/credentials';
import { requireUser } from '../auth/require-user';
import type { Context } from '../context';
import { jsonBody, validated } from '../http/input';
import { byUser, limitFailures } from '../http/rate-limits';
import { deleteAccount } from './deletion';

export function accountRoutes(context: Context): Router {
  return Router()
    .post(
      '/account/password',
      requireUser(context),
      limitFailures('wrong passwords', context.limits.failedSignInsPerAccount, byUser),
      jsonBody(),
      async (req, res) => {
        const change = validated(passwordChangeSchema, req.body);
        res.json(await changePassword(context, res.locals.userId, change));
      },
    )
    .delete('/account', requireUser(context), async (_req, res) => {
      await deleteAccount(context, res.locals.userId);
      res.status(204).end();
    });
}
