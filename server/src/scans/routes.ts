import { scanReplySchema } from '@capazo/core/api';
import { receiptSchema } from '@capazo/core/entities';
import { Router } from 'express';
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
  return Router().post(
    '/receipts',
    requireUser(context),
    limitRequests('uploads', context.limits.uploadsPerMinute, byUser, { minutes: 1 }),
    async (req, res) => {
      const paths = await receiveFiles(req, res);
      try {
        const { id, imageHash } = validated(formSchema, req.body);
        const scan = { userId: res.locals.userId, id };
        const timeZone = timeZoneOf(req);
        await scanner.submit({ ...scan, imageHash, timeZone, paths });
        res.json(scanReplySchema.encode(scanReply(context, scan, timeZone)));
      } finally {
        await Promise.all(paths.map(remove));
      }
    },
  );
}
