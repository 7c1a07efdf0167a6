import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { inboxPage, type Message } from './page';

const LOOPBACK = '127.0.0.1';
const WAIT_MS = 60_000;

export interface Inbox {
  /** The value for `CAPAZO_SMTP_URL`. */
  smtpUrl: string;
  /** The page that shows the mail. */
  url: string;
  messages: Message[];
  /** The next message to an address that has not been waited for yet. It may have come already. */
  waitFor: (address: string) => Promise<Message>;
  close: () => Promise<void>;
}

async function listen(server: Server): Promise<string> {
  await once(server.listen(0, LOOPBACK), 'listening');
  return `${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}

function smtpServer(deliver: (message: Message) => void): SMTPServer {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject = '', text = '', html }) => {
        const link = /https?:\/\/\S+/.exec(text)?.[0] ?? '';
        for (const { address: to } of envelope.rcptTo) {
          deliver({ to, from: from?.text ?? '', subject, text, html: html || '', link });
        }
        done();
      }, done);
    },
  });
  return smtp.on('error', (error) => console.warn(`Inbox: ${error.message}`));
}

/** A real SMTP server on loopback that keeps what it is sent and passes nothing on. */
export async function startInbox(): Promise<Inbox> {
  const messages: Message[] = [];
  const seen = new Set<Message>();
  const arrivals = new EventEmitter();
  const smtp = smtpServer((message) => {
    messages.push(message);
    arrivals.emit('message');
  });
  const web = createServer((_req, res) => {
    res.setHeader('Content-Type', 'text/html; charset=utf-8').end(inboxPage(messages));
  });

  return {
    smtpUrl: `smtp://${await listen(smtp.server)}`,
    url: `http://${await listen(web)}`,
    messages,
    async waitFor(address) {
      const signal = AbortSignal.timeout(WAIT_MS);
      for (;;) {
        const message = messages.find((it) => it.to === address.toLowerCase() && !seen.has(it));
        if (message) {
          seen.add(message);
          return message;
        }
        await once(arrivals, 'message', { signal });
      }
    },
    async close() {
      web.close().closeAllConnections();
      await new Promise<void>((resolve) => smtp.close(resolve));
    },
  };
}
