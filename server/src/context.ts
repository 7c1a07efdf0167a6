import type { Instant } from '@capazo/core/time';
import type { Reader } from '@capazo/reader';
import type { Logger } from 'pino';

import { accountQueries } from './accounts/queries';
import { sessionQueries } from './auth/queries';
import type { Signer } from './auth/signer';
import type { Database } from './database/open';
import type { ImageStore } from './images/store';
import type { ServerLimits } from './limits';
import { resetQueries } from './reset/queries';
import { scanQueries, usageQueries } from './scans/queries';
import type { DataFolder } from './storage/data-folder';
import { recordQueries } from './sync/queries';

/** A database with every feature's prepared queries. */
export const tablesOf = (db: Database) => ({
  db,
  accounts: accountQueries(db),
  sessions: sessionQueries(db),
  resets: resetQueries(db),
  records: recordQueries(db),
  scans: scanQueries(db),
  usage: usageQueries(db),
});
export type Tables = ReturnType<typeof tablesOf>;

/** What the features of one running server share. */
export interface Context extends Tables {
  folder: DataFolder;
  images: ImageStore;
  reader: Reader;
  signer: Signer;
  logger: Logger;
  limits: ServerLimits;
  now: () => Instant;
}
