import type { ImageLinks } from '@capazo/core/api';
import { instantOf } from '@capazo/core/time';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfSecond } from 'date-fns/startOfSecond';
import { Router } from 'express';
import { z } from 'zod';

import { requireUser } from '../auth/require-user';
import { refuseIfDeleted } from '../auth/sessions';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { readRecord } from '../sync/records';
import { isPicture } from './layout';

const LINK_MINUTES = 5;

const tokenSchema = z.string().catch('');

const noImage = () => new ApiError('not_found', 'There is no such receipt, or it has no image.');

async function picturesOf(context: Context, userId: string, id: string): Promise<string[]> {
  const receipt = readRecord(context, userId, 'receipts', id);
  if (!receipt?.imageKey || receipt.deleted) throw noImage();
  return (await context.images.files({ userId, imageKey: receipt.imageKey })).filter(isPicture);
}

export function imageRoutes(context: Context): Router {
  const { signer } = context;
  return Router()
    .get('/receipts/:id/image-url', requireUser(context), async (req, res) => {
      const { userId } = res.locals;
      const id = String(req.params.id).toLowerCase();
      const pictures = await picturesOf(context, userId, id);
      const expiry = startOfSecond(addMinutes(context.now(), LINK_MINUTES));
      const urls = pictures
        .map((_, index) => `/images/${id}/${index + 1}`)
        .map((path) => `${path}?token=${signer.sign(path, { userId }, expiry)}`);
      const [url] = urls;
      if (!url) throw noImage();
      res.json({ url, urls, expiresAt: instantOf(expiry) } satisfies ImageLinks);
    })
    .get('/images/:id/:page', async (req, res) => {
      const grant = signer.verify(req.path, tokenSchema.parse(req.query.token));
      if (grant) refuseIfDeleted(context, grant.userId);
      if (!grant || grant.expired) {
        throw new ApiError('invalid_link', 'This link has expired or is not valid.');
      }
      const pictures = await picturesOf(context, grant.userId, req.params.id);
      const picture = pictures[Number(req.params.page) - 1];
      if (!picture) throw noImage();
      // The data folder may itself lie under a dotted name, such as ~/.local.
      res.sendFile(picture, { dotfiles: 'allow' });
    });
}
