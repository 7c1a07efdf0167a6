import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createLogger, readSettings, startServer } from '@capazo/server';

import { createMemoryApi } from '@/dev/memory-api';

import { read } from './receipts';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** True time, which moves only when a test moves it. It starts in the local morning. */
export function createClock() {
  let time = new Date(2026, 2, 16, 9).getTime();
  return { now: () => time, pass: (ms) => void (time += ms) };
}

/** The real server on loopback with real SQLite. Only its reader and its mail are stand-ins. */
export async function startRealServer() {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'capazo-sync-'));
  const backend = { clock: createClock(), inbox: new Map(), read, transport: fetch };
  const parts = {
    now: backend.clock.now,
    logger: createLogger('silent'),
    limits: { registrationsPerAddress: 1e6, uploadsPerMinute: 1e6 },
    reader: {
      read: async (files) => backend.read(files),
      pictures: async (file) => [file],
    },
    mailer: {
      send: async ({ to, text }) => void backend.inbox.set(to, /token=([\w-]+)/.exec(text)[1]),
    },
  };
  const dataFolder = path.join(folder, 'data');
  const on = (port) =>
    startServer(readSettings({ CAPAZO_PORT: String(port), CAPAZO_DATA: dataFolder }), parts);
  let running = await on(0);

  return Object.assign(backend, {
    url: running.url,
    folder,
    dataFolder,
    async whileStopped(work) {
      await running.close();
      await work();
      running = await on(running.port);
    },
    async close() {
      await running.close();
      await rm(folder, { recursive: true, force: true });
    },
  });
}

export function startMemoryServer() {
  const backend = { url: 'https://capazo.test', clock: createClock(), read, close() {} };
  const api = createMemoryApi({ now: backend.clock.now, read: (files) => backend.read(files) });
  return Object.assign(backend, api);
}
