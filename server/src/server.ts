import { createServer } from 'node:http';

import { instantOf } from '@capazo/core/time';
import { createReader, type Reader } from '@capazo/reader';
import type { Logger } from 'pino';

import { createApp } from './app';
import { createSigner } from './auth/signer';
import { tablesOf, type Context } from './context';
import { openDatabase } from './database/open';
import { recover, startHousekeeping } from './housekeeping';
import { localUrl, publicUrl } from './http/addresses';
import { listen, stopListening } from './http/listen';
import { ImageStore } from './images/store';
import { SERVER_LIMITS, type ServerLimits } from './limits';
import { createLogger } from './logger';
import { smtpMailer, type Mailer } from './mail/mailer';
import { ResetRequests } from './reset/requests';
import { Scanner } from './scans/scanner';
import type { Settings } from './settings';
import { loadSecret, lockDataFolder, prepareDataFolder } from './storage/data-folder';

/** Longer than clients and proxies keep theirs, so that none reuses a connection as it closes. */
const KEEP_ALIVE_MS = 125_000;

/** What a host program can supply in place of the server's own. */
export interface Parts {
  /** The caller keeps it, and closes it. */
  reader?: Reader;
  mailer?: Mailer;
  /** The time in milliseconds, as `Date.now` gives it. */
  now?: () => number;
  /** Without one, only warnings and errors are logged. */
  logger?: Logger;
  /** The folder of the web export. Without one, only the API is served. */
  webRoot?: string;
  limits?: Partial<ServerLimits>;
}

export interface RunningServer {
  url: string;
  port: number;
  close: () => Promise<void>;
}

/** Registers a step of stopping. The steps run last to first. */
type Defer = (step: () => unknown) => void;

async function openContext(settings: Settings, parts: Parts, defer: Defer): Promise<Context> {
  const { now: clock = Date.now, logger = createLogger('warn') } = parts;
  const now = () => instantOf(clock());
  const folder = await prepareDataFolder(settings.dataFolder);
  defer(lockDataFolder(folder));
  const db = openDatabase(folder.database);
  defer(() => db.close());
  const signer = createSigner(await loadSecret(folder), now);
  const reader = parts.reader ?? (await createReader({ lowPriority: true }));
  if (!parts.reader) defer(() => reader.close());
  const images = new ImageStore(folder, reader, logger);
  defer(() => images.close());
  const limits = { ...SERVER_LIMITS, ...parts.limits };
  return { ...tablesOf(db), folder, images, reader, signer, logger, limits, now };
}

async function start(settings: Settings, parts: Parts, defer: Defer) {
  const context = await openContext(settings, parts, defer);
  await recover(context);
  defer(await startHousekeeping(context));

  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
  const bound = { ...settings, port: await listen(http, settings) };
  const { smtpUrl, mailFrom, trustProxy } = settings;
  const mailer = parts.mailer ?? (smtpUrl ? smtpMailer(smtpUrl, mailFrom) : undefined);
  const resetRequests = new ResetRequests(context, mailer, publicUrl(bound));
  const scanner = new Scanner(context);
  defer(() => Promise.all([scanner.close(), resetRequests.settled()]));
  defer(() => stopListening(http));
  http.on(
    'request',
    createApp(context, { scanner, resetRequests, trustProxy, webRoot: parts.webRoot }),
  );
  return { url: localUrl(bound), port: bound.port };
}

/** Resolves once the server listens and can read receipts. */
export async function startServer(settings: Settings, parts: Parts = {}): Promise<RunningServer> {
  const steps: (() => unknown)[] = [];
  const stop = async () => {
    for (const step of steps.toReversed()) await step();
  };
  let stopped: Promise<void> | undefined;
  try {
    const address = await start(settings, parts, (step) => steps.push(step));
    return { ...address, close: () => (stopped ??= stop()) };
  } catch (error) {
    await stop();
    throw error;
  }
}
