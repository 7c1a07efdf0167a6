import { resetConfirmationSchema, resetRequestSchema } from '@capazo/core/api';
import { Router } from 'express';

import type { Context } from '../context';
import { jsonBody, validated } from '../http/input';
import { byAddress, byAddressAndEmail, limitFailures, limitRequests } from '../http/rate-limits';
import { resetPassword } from './links';
import type { ResetRequests } from './requests';

export function resetRoutes(context: Context, requests: ResetRequests): Router {
  const { limits } = context;
  return Router()
    .post(
      '/auth/reset',
      jsonBody(),
      limitRequests('reset requests', limits.resetsPerAccount, byAddressAndEmail),
      limitRequests('reset requests', limits.resetsPerAddress, byAddress),
      (req, res) => {
        const { email } = validated(resetRequestSchema, req.body);
        res.status(202).json({});
        requests.accept(email);
      },
    )
    .post(
      '/auth/reset/confirm',
      limitFailures('failed resets', limits.resetsPerAddress, byAddress),
      jsonBody(),
      async (req, res) => {
        const { token, password } = validated(resetConfirmationSchema, req.body);
        await resetPassword(context, token, password);
        res.status(204).end();
      },
    );
}
