import fs from 'node:fs';
import path from 'node:path';

import { announce, ROOT, run } from './shell.mjs';

function packagesIn(lockFile) {
  const file = path.join(ROOT, lockFile);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')).packages : undefined;
}

/** Installs the libraries, unless npm's record of the last install already matches the lock file. */
export async function ensureInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const current = Object.entries(packagesIn('package-lock.json')).every(
    ([folder, { version, optional }]) =>
      folder === '' || optional || installed?.[folder]?.version === version,
  );
  if (current) return;
  announce('Installing libraries (a few minutes, once)');
  await run('npm', [installed ? 'install' : 'ci', '--include=dev', '--loglevel=error'], {
    env: { INIT_CWD: ROOT },
  });
}
