import compression from 'compression';
import express, { type Express } from 'express';

import { accountRoutes } from './accounts/routes';
import { authRoutes } from './auth/routes';
import type { Context } from './context';
import { exportRoutes } from './export/routes';
import { refuseUnknownRoute, replyWithError } from './http/error-replies';
import { noStore, securityHeaders } from './http/headers';
import { logRequests } from './http/request-log';
import { webApp } from './http/web-app';
import { imageRoutes } from './images/routes';
import type { ResetRequests } from './reset/requests';
import { resetRoutes } from './reset/routes';
import { scanRoutes } from './scans/routes';
import type { Scanner } from './scans/scanner';
import type { Settings } from './settings';
import { syncRoutes } from './sync/routes';

interface AppParts extends Pick<Settings, 'trustProxy'> {
  scanner: Scanner;
  resetRequests: ResetRequests;
  webRoot: string | undefined;
}

export function createApp(context: Context, parts: AppParts): Express {
  const app = express().set('trust proxy', parts.trustProxy).set('etag', false);
  app.use(securityHeaders(), noStore);
  // Devices ask this every few seconds, so it stays out of the log.
  app.get('/health', (_req, res) => {
    res.json({ status: 'ok' });
  });
  app.use(
    logRequests(context.logger),
    compression(),
    authRoutes(context),
    resetRoutes(context, parts.resetRequests),
    accountRoutes(context),
    scanRoutes(context, parts.scanner),
    imageRoutes(context),
    syncRoutes(context),
    exportRoutes(context),
  );
  if (parts.webRoot) app.use(webApp(parts.webRoot));
  return app.use(refuseUnknownRoute, replyWithError(context.logger));
}
