import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { codeOf, SetupError } from '../errors';
import type { Settings } from '../settings';

const STOP_GRACE_MS = 8000;
const IDLE_CHECK_MS = 50;

/** Starts listening, and gives the port, which the system picks where the settings say 0. */
export async function listen(server: Server, { host, port }: Settings): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
    return (server.address() as AddressInfo).port;
  } catch (error) {
    throw new SetupError(
      codeOf(error) === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set CAPAZO_PORT to another.`
        : `Cannot listen on ${host}, port ${port} (${codeOf(error)}). Check CAPAZO_HOST and CAPAZO_PORT.`,
    );
  }
}

/** Takes no more requests, and gives those in progress a few seconds to be answered. */
export async function stopListening(server: Server): Promise<void> {
  const idle = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const overdue = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(idle);
  clearTimeout(overdue);
}
