import { fileURLToPath } from 'node:url';

import qrcode from 'qrcode-terminal';

import { isLoopback, localUrl, networkUrls, publicUrl } from '../http/addresses';
import { createLogger } from '../logger';
import { startServer } from '../server';
import { readSettings, type Settings } from '../settings';

/** The web export lies beside the folder of the bundled command. */
const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

function announce(settings: Settings): void {
  console.log(`Capazo is running at ${localUrl(settings)}`);
  for (const url of networkUrls(settings)) console.log(`On your network: ${url}`);
  console.log(`Data folder: ${settings.dataFolder}`);
  if (!settings.smtpUrl) {
    console.log(
      'CAPAZO_SMTP_URL is not set, so no mail is sent. To reset a password, run: capazo reset-link EMAIL',
    );
  } else if (!settings.publicUrl) {
    console.log(`CAPAZO_PUBLIC_URL is not set, so links in mail lead to ${publicUrl(settings)}`);
  }
  if (!isLoopback(settings.host)) {
    console.log(`\nScan this with a phone to open ${publicUrl(settings)}`);
    qrcode.generate(publicUrl(settings), { small: true });
  }
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger('info');
  const server = await startServer(settings, { logger, webRoot: WEB_ROOT });
  // The handlers stay, since a terminal and npm each pass on the same Ctrl+C.
  const told = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  announce({ ...settings, port: server.port });
  logger.info({ signal: await told }, 'stopping');
  await server.close();
}
