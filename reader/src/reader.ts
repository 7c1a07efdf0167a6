import type { Extraction } from '@capazo/core/extraction';

import { extract } from './parse';
import { formatOf, inspect } from './picture/inspect';
import { readSheet } from './rows/sheet';
import { QUICK } from './text/locate';
import { createPool } from './workers/pool';

export interface Reader {
  /** Reads one receipt from its photos, in order, or from its PDF. */
  read(files: Uint8Array[]): Promise<Extraction>;
  /** Upright JPEGs with no metadata, for display: one for a photo, or one for each page of a PDF. */
  pictures(file: Uint8Array): Promise<Uint8Array[]>;
  close(): Promise<void>;
}

/** Starts the worker threads, and resolves once their models are loaded. */
export async function createReader(): Promise<Reader> {
  const pool = await createPool();
  return {
    async read(files) {
      await inspect(files);
      return extract(await Promise.all(files.map((file) => readSheet(pool, file, QUICK))));
    },
    async pictures(file) {
      await inspect([file]);
      return formatOf(file) === 'pdf'
        ? pool.run('displayPdf', file)
        : [await pool.run('displayPhoto', file)];
    },
    close: () => pool.close(),
  };
}
