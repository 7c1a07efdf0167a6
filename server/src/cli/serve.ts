import { fileURLToPath } from 'node:url';

import { createLogger } from '../logger';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { announcement } from './announcement';

/** The web export lies beside the folder of the bundled command. */
const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger('info');
  // Whatever reads the log may go away, which is no reason to stop serving.
  process.stderr.on('error', () => (logger.level = 'silent'));
  const server = await startServer(settings, { logger, webRoot: WEB_ROOT });
  // The handlers stay, since a terminal and npm each pass on the same Ctrl+C.
  const told = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(announcement({ ...settings, port: server.port }));
  logger.info({ signal: await told }, 'stopping');
  await server.close();
}
