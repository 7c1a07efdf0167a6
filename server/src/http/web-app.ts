import path from 'node:path';

import express, { Router } from 'express';

const API_PATH = /^\/(auth|account|receipts|images|sync|export|health)(\/|$)/;
const ASSET_PATH = /^\/(_expo|assets)\//;
const CONTENT_HASH = /[.-][0-9a-f]{20,}[.@]/;

const cachingOf = (file: string) =>
  CONTENT_HASH.test(path.basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache';

/** Serves the web export. A browser that opens any of the app's own paths gets its one page. */
export function webApp(root: string): Router {
  return Router()
    .use(
      express.static(root, {
        redirect: false,
        setHeaders: (res, file) => res.setHeader('Cache-Control', cachingOf(file)),
      }),
    )
    .get('/{*screen}', (req, res, next) => {
      const opensPage = req.accepts().includes('text/html');
      if (!opensPage || API_PATH.test(req.path) || ASSET_PATH.test(req.path)) return next();
      res.set('Cache-Control', 'no-cache').sendFile('index.html', { root });
    });
}
