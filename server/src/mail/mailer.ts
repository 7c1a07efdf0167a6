import { createTransport } from 'nodemailer';

import { isLoopback } from '../http/addresses';

const TIMEOUT_MS = 20_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The one way that a code reaches a user. */
export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const { hostname, username } = new URL(url);
  // A relay on this machine tends to offer a self-signed certificate, and needs no encryption.
  const ignoreTLS = isLoopback(hostname) && !username;
  const transport = createTransport(
    {
      url,
      ignoreTLS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async send({ to, ...content }) {
      // As an object, the address is never parsed into a list of recipients.
      await transport.sendMail({ ...content, to: { name: '', address: to } });
    },
  };
}
