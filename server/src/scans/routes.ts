import { scanReplySchema, type ScanReply } from '@capazo/core/api';
import { receiptSchema } from '@capazo/core/entities';
import { Router, type Request } from 'express';
import { z } from 'zod';

import { requireUser } from '../auth/require-user';
import type { Context } from '../context';
import { timeZoneOf, validated } from '../http/input';
import { byUser, limitRequests } from '../http/rate-limits';
import { remove } from '../storage/files';
import { fileReceiver } from './multipart';
import { scanReply } from './reply';
import type { Scanner } from './scanner';

const formSchema = z.object({
  id: receiptSchema.shape.id,
  imageHash: z.hash('sha256').toLowerCase(),
});

export function scanRoutes(context: Context, scanner: Scanner): Router {
  const receiveFiles = fileReceiver(context.folder.scratch);

  async function scan(req: Request, userId: string, paths: string[]): Promise<ScanReply> {
    const { id, imageHash } = validated(formSchema, req.body);
    const timeZone = timeZoneOf(req);
    await scanner.submit({ userId, id, imageHash, timeZone, paths });
    return scanReply(context, { userId, id }, timeZone);
  }

  return Router().post(
    '/receipts',
    requireUser(context),
    limitRequests('uploads', context.limits.uploadsPerMinute, byUser, { minutes: 1 }),
    async (req, res) => {
      const paths = await receiveFiles(req, res);
      const reply = await scan(req, res.locals.userId, paths).finally(() =>
        Promise.all(paths.map(remove)),
      );
      res.json(scanReplySchema.encode(reply));
    },
  );
}
