import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

const ENVIRONMENT = {
  PATH: [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // The reader runs on the CPU; without this, installing on Linux downloads CUDA libraries.
  ONNXRUNTIME_NODE_INSTALL: 'skip',
};

const SIGNALS = ['SIGINT', 'SIGTERM'];

/** Progress goes to standard error, because standard output belongs to `capazo read`. */
export const announce = (step) => console.error(`\n▸ ${step}`);

/** Runs a program from the project's root. If it fails, this process ends with its status. */
export async function run(program, args, { env, stdout = process.stderr } = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...ENVIRONMENT, ...env },
    stdio: ['inherit', stdout, 'inherit'],
    // npm and the tools that it installs are .cmd files there.
    shell: process.platform === 'win32',
  });
  const forward = (signal) => child.kill(signal);
  for (const signal of SIGNALS) process.on(signal, forward);
  const [status] = await once(child, 'exit');
  for (const signal of SIGNALS) process.off(signal, forward);
  if (status !== 0) process.exit(status ?? 1);
}
