import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { onTestFinished } from 'vitest';

const COMMAND = path.resolve(process.env.CAPAZO_DIST ?? 'dist', 'server/capazo.mjs');

function launch(args, env) {
  const child = spawn(process.execPath, [COMMAND, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
  const stop = (signal) => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(() => stop('SIGKILL'));
  return { child, output, ended, stop };
}

/** Runs the built command to its end. */
export const capazo = (args, env = {}) => launch(args, env).ended;

/** Starts `capazo serve` on a data folder, and waits for its address. */
export async function serve(folder, env = {}) {
  const { child, output, ended, stop } = launch(['serve'], {
    CAPAZO_PORT: '0',
    CAPAZO_DATA: folder,
    ...env,
  });
  await Promise.race([once(child.stdout, 'data'), ended]);
  const url = /http\S+/.exec(output.stdout)?.[0];
  if (!url) throw new Error(`The server did not start: ${output.stderr}`);
  return { url, stop };
}
