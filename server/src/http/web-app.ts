import path from 'node:path';

import express, { Router, type Request } from 'express';

const NOT_A_PAGE = /^\/(auth|account|receipts|images|sync|export|health|_expo|assets)(\/|$)/;
const SCREEN =
  /^\/(welcome|create-account|forgot-password|new-password|privacy|history|scan|review|receipt|product|analytics|compare|achievements|notifications|settings)(\/|$)/;
const CONTENT_HASH = /[.-][0-9a-f]{20,}[.@]/;

/** A browser gets the app at any address but the API's. Other clients get it only at a screen's. */
const opensPage = (req: Request) =>
  req.accepts().includes('text/html') ? !NOT_A_PAGE.test(req.path) : SCREEN.test(req.path);

const cachingOf = (file: string) =>
  CONTENT_HASH.test(path.basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache';

/** Serves the web export, whose one page stands for every screen. */
export function webApp(root: string): Router {
  return Router()
    .use(
      express.static(root, {
        redirect: false,
        setHeaders: (res, file) => res.setHeader('Cache-Control', cachingOf(file)),
      }),
    )
    .get('/{*screen}', (req, res, next) => {
      if (!opensPage(req)) return next();
      res.set('Cache-Control', 'no-cache').sendFile('index.html', { root });
    });
}
