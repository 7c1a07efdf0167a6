import path from 'node:path';

import { generateSW } from 'workbox-build';

const API_PATH = /^\/(auth|account|receipts|images|sync|export|health)([/?]|$)/;
const LARGEST_FILE_BYTES = 20 * 2 ** 20;

/** Writes sw.js, which keeps the whole web export so that the app opens with no connection. */
export async function buildServiceWorker(webDir) {
  const { warnings } = await generateSW({
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // Workbox would leave out assets/node_modules, which is where Expo puts the fonts.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [API_PATH],
    importScripts: ['notification-taps.js'],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: path.join(webDir, 'sw.js'),
  });
  // A file left out would only show once somebody is offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
