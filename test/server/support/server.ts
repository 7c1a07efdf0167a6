import { createLogger, readSettings, startServer } from '@capazo/server';
import { onTestFinished, vi } from 'vitest';

import { signUp } from './client';
import { tempFolder } from './folders';
import { extraction, START } from './samples';

/** Reads every photo as another sale, unless a test tells it otherwise. */
function fakeReader() {
  let sales = 0;
  return {
    read: vi.fn(async () => extraction({ total: 240 + sales++ })),
    pictures: vi.fn(async (file) => [file]),
    close: async () => {},
  };
}

/** The real server over real HTTP and SQLite, with a clock that moves only when told. */
export async function testServer({
  env = {},
  folder = tempFolder(),
  reader = fakeReader(),
  ...parts
} = {}) {
  let running;
  const server = {
    url: '',
    folder,
    reader,
    time: START,
    log: [],
    async start() {
      running = await startServer(readSettings({ CAPAZO_PORT: '0', CAPAZO_DATA: folder, ...env }), {
        reader,
        now: () => server.time,
        logger: createLogger('debug', { write: (line) => server.log.push(line) }),
        ...parts,
      });
      server.url = running.url;
    },
    stop: () => running.close(),
    async restart() {
      await server.stop();
      await server.start();
    },
  };
  await server.start();
  onTestFinished(server.stop);
  return server;
}

export async function serverWithUser(options?) {
  const server = await testServer(options);
  return { server, user: await signUp(server) };
}

/** Makes the next call of a mock wait. Resolves, once it is called, to the way to let it go on. */
export const holdNextCall = (mock) =>
  new Promise((called) => mock.mockImplementationOnce(() => new Promise(called)));

export const eventually = (check) => vi.waitFor(check, { timeout: 60_000 });
