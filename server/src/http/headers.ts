import type { RequestHandler } from 'express';
import helmet from 'helmet';

const LOCAL_CONTENT = ["'self'", 'blob:', 'data:'];

export const securityHeaders = (): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: LOCAL_CONTENT,
        connectSrc: LOCAL_CONTENT,
        workerSrc: ["'self'"],
        // A server on a home network has no certificate to upgrade to.
        upgradeInsecureRequests: null,
      },
    },
    // Other services on the operator's domain are not ours to commit to HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
  });

/** Replies are private unless their route says otherwise. */
export const noStore: RequestHandler = (_req, res, next) => {
  res.set('Cache-Control', 'no-store');
  next();
};
