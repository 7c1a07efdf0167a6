import { cpSync, mkdirSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

test.each([
  { choice: '', folder: 'dev/push', chosen: 'dev/push' },
  { choice: '', folder: 'app', chosen: 'plugins/noPushGateway.js' },
  { choice: 'none', folder: 'dev/push', chosen: 'plugins/noPushGateway.js' },
  { choice: 'gateways/vendor', folder: 'dev/push', chosen: 'gateways/vendor' },
])(
  'given $choice, a project with only $folder builds with $chosen',
  ({ choice, folder, chosen }) => {
    const root = realpathSync(mkdtempSync(path.join(os.tmpdir(), 'capazo-gateway-')));
    onTestFinished(() => rmSync(root, { recursive: true }));
    cpSync(new URL('../../plugins', import.meta.url), path.join(root, 'plugins'), {
      recursive: true,
    });
    mkdirSync(path.join(root, folder), { recursive: true });
    vi.stubEnv('CAPAZO_PUSH_GATEWAY', choice);

    const gateway = createRequire(import.meta.url)(path.join(root, 'plugins/pushGateway.js'));
    expect(gateway.path).toBe(path.join(root, chosen));
  },
);
