import { LIMITS } from '@capazo/core/entities';

/** What keeps guessing and floods from the server. A household meets none of them. */
export const SERVER_LIMITS = {
  /** In 15 minutes, from one network address for one account. */
  failedSignInsPerAccount: 10,
  /** In 15 minutes, from one network address. */
  failedSignInsPerAddress: 100,
  /** In 15 minutes, from one network address. */
  registrationsPerAddress: 250,
  /** In 15 minutes, from one network address for one e-mail address. */
  resetsPerAccount: 20,
  /** In 15 minutes, from one network address. */
  resetsPerAddress: 100,
  /** In 15 minutes, for one user. */
  exportsPerUser: 30,
  uploadsPerMinute: Number(LIMITS.uploadsPerMinute),
  /** Uploads being read or waiting their turn, past which the next is told to retry. */
  uploadsInProgress: 64,
  readTimeoutMs: 120_000,
  /** A zip without the ZIP64 extension holds 4 GB and 65,535 files, and a phone must store it. */
  exportPartBytes: 2 ** 31,
  exportPartFiles: 20_000,
};
export type ServerLimits = typeof SERVER_LIMITS;

export const inMegabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

/** How long a deleted account's tombstone, a deleted receipt's photo and each backup are kept. */
export const RETENTION_DAYS = 30;
