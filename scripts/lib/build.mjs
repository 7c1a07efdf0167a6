import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import pushGateway from '../../plugins/pushGateway.js';
import { announce, ROOT, run } from './shell.mjs';

/** Where builds go, from the project's root. The browser tests and benchmarks look there too. */
export const DIST = process.env.CAPAZO_DIST ?? 'dist';

const COMMON_SOURCES = ['package-lock.json', 'scripts', 'core/src'];
const SERVER_SOURCES = ['reader/src', 'server/src'];
const WEB_SOURCES = [
  ...['index.ts', 'app.config.js', 'babel.config.js', 'metro.config.js', 'public'],
  path.relative(ROOT, pushGateway.path),
  ...['app', 'assets', 'components', 'constants', 'hooks', 'locales', 'services', 'store'],
];

/**
 * The package carries ONNX Runtime rather than depending on it: as a dependency, its install
 * script would download CUDA libraries that Capazo never uses, and fail where it cannot.
 */
const RUNTIME = ['onnxruntime-node', 'onnxruntime-common'];

function filesIn(source) {
  if (!fs.existsSync(source)) return [];
  if (fs.statSync(source).isFile()) return [source];
  return fs.readdirSync(source).flatMap((name) => filesIn(path.join(source, name)));
}

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesIn(path.join(ROOT, source)))) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildIfStale(part, sources, build) {
  const folder = path.join(ROOT, DIST, part);
  const stampFile = `${folder}.stamp`;
  const stamp = fingerprint([...COMMON_SOURCES, ...sources]);
  const built = fs.existsSync(folder) && fs.existsSync(stampFile);
  if (built && fs.readFileSync(stampFile, 'utf8') === stamp) return;

  for (const old of [stampFile, folder]) fs.rmSync(old, { recursive: true, force: true });
  await build(folder);
  fs.writeFileSync(stampFile, stamp);
}

export const ensureServerBuilt = () =>
  buildIfStale('server', SERVER_SOURCES, async (outdir) => {
    announce('Building the server');
    const esbuild = await import('esbuild');
    const { dependencies } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package.json'), 'utf8'));
    await esbuild.build({
      absWorkingDir: ROOT,
      entryPoints: { capazo: 'server/src/cli/main.ts', worker: 'reader/src/workers/worker.ts' },
      outdir,
      outExtension: { '.js': '.mjs' },
      bundle: true,
      external: [...Object.keys(dependencies), ...RUNTIME],
      platform: 'node',
      format: 'esm',
      target: 'node20',
    });
    fs.cpSync(path.join(ROOT, 'server/src/database/migrations'), path.join(outdir, 'migrations'), {
      recursive: true,
    });
  });

export const exportApp = (folder, ...options) =>
  run('expo', ['export', `--output-dir=${folder}`, ...options]);

export const ensureWebBuilt = () =>
  buildIfStale('web', WEB_SOURCES, async (folder) => {
    announce('Building the web app');
    await exportApp(path.join(DIST, 'web'), '--platform=web');
    const { buildServiceWorker } = await import('../build-service-worker.mjs');
    await buildServiceWorker(folder);
  });

export async function ensureBuilt() {
  await ensureServerBuilt();
  await ensureWebBuilt();
}

export function carryRuntime() {
  for (const name of RUNTIME) {
    const copy = path.join(ROOT, DIST, 'server/node_modules', name);
    fs.cpSync(path.join(ROOT, 'node_modules', name), copy, { recursive: true });
  }
}
