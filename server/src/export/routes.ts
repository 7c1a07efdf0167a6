import { pipeline } from 'node:stream/promises';

import { Router } from 'express';
import { z } from 'zod';

import { requireUser } from '../auth/require-user';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { timeZoneOf, validated } from '../http/input';
import { byUser, limitRequests } from '../http/rate-limits';
import { localDay } from '../scans/allowance';
import { userOf } from '../sync/records';
import { collectRecords } from './collect';
import { linesCsv, receiptsCsv } from './csv';
import { imagesByPart } from './images';
import { accountJson, type Account } from './json';
import { zipStream } from './zip';

const querySchema = z.object({ part: z.coerce.number().int().min(1).default(1) });

async function accountOf(context: Context, userId: string, timeZone: string): Promise<Account> {
  return {
    ...(await collectRecords(context, userId)),
    user: userOf(context, userId),
    scanUsage: context.usage.ofUser.all(userId),
    exportedAt: context.now(),
    today: localDay(context.now(), timeZone),
  };
}

const documentsOf = (account: Account) => ({
  'capazo.json': accountJson(account),
  'receipts.csv': receiptsCsv(account, account.user.locale),
  'lines.csv': linesCsv(account, account.user.locale),
});

export function exportRoutes(context: Context): Router {
  return Router().get(
    '/export',
    requireUser(context),
    limitRequests('exports', context.limits.exportsPerUser, byUser),
    async (req, res) => {
      const { part } = validated(querySchema, req.query);
      const account = await accountOf(context, res.locals.userId, timeZoneOf(req));
      const parts = await imagesByPart(context, account.user.id, account.receipts);
      const images = parts[part - 1];
      if (!images) throw new ApiError('not_found', `The export's last part is ${parts.length}.`);

      const numbering = parts.length > 1 ? `-part-${part}-of-${parts.length}` : '';
      res.attachment(`capazo-${account.today}${numbering}.zip`);
      res.set('X-Export-Parts', String(parts.length));
      const zip = zipStream(part === 1 ? documentsOf(account) : {}, images);
      // A failure cuts the connection, so half a zip never passes for a whole one.
      await pipeline(zip, res).catch((error: unknown) =>
        context.logger.warn({ err: error }, 'an export was cut short'),
      );
    },
  );
}
