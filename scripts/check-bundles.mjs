// Bundles the app for both phones, which catches imports that only the web accepts, and checks
// that no shipped bundle holds development code: no sample login, stand-in API or test.
import fs from 'node:fs';
import path from 'node:path';

import { DIST, ensureServerBuilt, exportApp } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';

const TOOLING = /^\/?(dev|test|bench)\//;
/** The notification gateway that builds select by default. */
const SELECTED = /^\/?dev\/push\//;

const FOLDER = path.join(DIST, 'bundles');

function sourcesOfApp(platform) {
  const scripts = path.join(FOLDER, '_expo/static/js', platform);
  return fs
    .readdirSync(scripts)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(scripts, name), 'utf8')).sources);
}

/** esbuild heads each module with a comment that names its file. */
const sourcesOfServer = (file) =>
  fs.readFileSync(path.join(DIST, 'server', file), 'utf8').match(/(?<=^\/\/ )\S+\.ts$/gm) ?? [];

await ensureInstalled();
await ensureServerBuilt();
await exportApp(FOLDER, '--platform=all', '--source-maps', '--no-bytecode');

const bundles = [
  ...['ios', 'android', 'web'].map((platform) => [platform, sourcesOfApp(platform)]),
  ...['capazo.mjs', 'worker.mjs'].map((file) => [file, sourcesOfServer(file)]),
];
for (const [name, sources] of bundles) {
  const strays = sources.filter((source) => TOOLING.test(source) && !SELECTED.test(source));
  console.log(`${name}: ${sources.length} modules, ${strays.length} from development`, ...strays);
  if (strays.length > 0 || sources.length === 0) process.exitCode = 1;
}
