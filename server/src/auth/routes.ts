import { loginSchema, refreshSchema, registrationSchema } from '@capazo/core/api';
import { Router } from 'express';
import { z } from 'zod';

import type { Context } from '../context';
import { jsonBody, validated } from '../http/input';
import { byAddress, byAddressAndEmail, limitFailures, limitRequests } from '../http/rate-limits';
import { register, signIn } from './credentials';
import { endSession, refreshSession } from './sessions';

/** A password that breaks the rules for new ones is simply a wrong password. */
const attemptSchema = loginSchema.extend({ password: z.string().normalize('NFC') });

export function authRoutes(context: Context): Router {
  const { limits } = context;
  return Router()
    .post(
      '/auth/register',
      limitRequests('new accounts', limits.registrationsPerAddress, byAddress),
      jsonBody(),
      async (req, res) => {
        res.json(await register(context, validated(registrationSchema, req.body)));
      },
    )
    .post(
      '/auth/login',
      jsonBody(),
      limitFailures('failed sign-ins', limits.failedSignInsPerAccount, byAddressAndEmail),
      limitFailures('failed sign-ins', limits.failedSignInsPerAddress, byAddress),
      async (req, res) => {
        res.json(await signIn(context, validated(attemptSchema, req.body)));
      },
    )
    .post('/auth/refresh', jsonBody(), (req, res) => {
      res.json(refreshSession(context, validated(refreshSchema, req.body).refreshToken));
    })
    .post('/auth/logout', jsonBody(), (req, res) => {
      endSession(context, validated(refreshSchema, req.body).refreshToken);
      res.status(204).end();
    });
}
