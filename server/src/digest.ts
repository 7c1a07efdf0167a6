import { createHash } from 'node:crypto';

/** The SHA-256, in hex, of the parts one after another. */
export const sha256 = (...parts: (string | Uint8Array)[]): string =>
  parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest('hex');
