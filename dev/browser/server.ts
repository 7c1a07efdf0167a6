import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const COMMAND = path.resolve(process.env.CAPAZO_DIST ?? 'dist', 'server/capazo.mjs');

export interface BuiltServer {
  url: string;
  dataFolder: string;
  pid(): number;
  /** Stops it, then starts it again on the same port and data. */
  restart(meanwhile?: () => Promise<void>): Promise<void>;
  /** Stops it and removes its data. */
  close(): Promise<void>;
}

async function serve(settings: Record<string, string>) {
  const child = spawn(process.execPath, [COMMAND, 'serve'], {
    env: { ...process.env, ...settings },
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    let printed = '';
    const listen = (chunk: Buffer) => {
      printed = printed.slice(-4000) + chunk.toString();
      const address = /http:\/\/127\.0\.0\.1:[1-9]\d*/.exec(printed);
      if (address) resolve(address[0]);
    };
    child.stdout.on('data', listen);
    child.stderr.on('data', listen);
    void exited.then(() => reject(new Error(`The server did not start:\n${printed}`)));
  });
  const stop = async () => {
    child.kill();
    await exited;
  };
  return { url, stop, pid: Number(child.pid) };
}

/** Runs the built `capazo serve` on a free loopback port, with a throw-away data folder. */
export async function startBuiltServer(
  settings: Record<string, string> = {},
): Promise<BuiltServer> {
  const dataFolder = fs.mkdtempSync(path.join(os.tmpdir(), 'capazo-'));
  const on = (port: string) =>
    serve({ ...settings, CAPAZO_HOST: '127.0.0.1', CAPAZO_PORT: port, CAPAZO_DATA: dataFolder });
  let running = await on('0');
  return {
    url: running.url,
    dataFolder,
    pid: () => running.pid,
    async restart(meanwhile) {
      await running.stop();
      await meanwhile?.();
      running = await on(new URL(running.url).port);
    },
    async close() {
      await running.stop();
      fs.rmSync(dataFolder, { recursive: true, force: true });
    },
  };
}
