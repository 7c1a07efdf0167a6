import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Installs packages that only one tool needs into `.cache/NAME`, and gives that folder. */
export function installAside(name: string, dependencies: Record<string, string>): string {
  const folder = path.resolve('.cache', name);
  const isThere = (dependency: string) => existsSync(path.join(folder, 'node_modules', dependency));
  if (!Object.keys(dependencies).every(isThere)) {
    mkdirSync(folder, { recursive: true });
    writeFileSync(path.join(folder, 'package.json'), JSON.stringify({ dependencies }));
    execSync('npm install --prefix . --ignore-scripts --legacy-peer-deps --no-audit --no-fund', {
      cwd: folder,
      stdio: 'inherit',
    });
  }
  return folder;
}
