import qrcode from 'qrcode-terminal';

import { isLoopback, localUrl, networkUrls, publicUrl } from '../http/addresses';
import type { Settings } from '../settings';

/** What the operator is told once the server is up. */
export function announcement(settings: Settings): string {
  const lines = [
    `Capazo is running at ${localUrl(settings)}`,
    ...networkUrls(settings).map((url) => `On your network: ${url}`),
    `Data folder: ${settings.dataFolder}`,
  ];
  if (!settings.smtpUrl) {
    lines.push(
      'CAPAZO_SMTP_URL is not set, so no mail is sent. To reset a password, run: capazo reset-link EMAIL',
    );
  } else if (!settings.publicUrl) {
    lines.push(`CAPAZO_PUBLIC_URL is not set, so links in mail lead to ${publicUrl(settings)}`);
  }
  if (!isLoopback(settings.host)) {
    lines.push('', `Scan this with a phone to open ${publicUrl(settings)}`);
    qrcode.generate(publicUrl(settings), { small: true }, (code) => lines.push(code));
  }
  return lines.join('\n');
}
