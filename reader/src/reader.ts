import type { Extraction } from '@capazo/core/extraction';
import { sumOfLines } from '@capazo/core/receipts';
import pLimit from 'p-limit';

import { extract, isSettled } from './parse';
import { inspect } from './picture/inspect';
import { readSheets } from './rows/sheets';
import { QUICK, THOROUGH } from './text/locate';
import { createPool, type Pool } from './workers/pool';

export interface Reader {
  /** Reads one receipt from its photos or its PDF. Throws `InputError` for files it cannot take. */
  read(files: Uint8Array[]): Promise<Extraction>;
  /** Upright JPEGs with no metadata, for display: one for a photo, or one for each page of a PDF. */
  pictures(file: Uint8Array): Promise<Uint8Array[]>;
  close(): Promise<void>;
}

/** A second receipt fills the workers' idle moments. More would only hold more pixels in memory. */
const RECEIPTS_AT_ONCE = 2;
/** So little print may be a keyboard or a packet, beside a receipt too small to have been seen. */
const FEW_ROWS = 20;

const addsUp = ({ total, lines }: Extraction) => lines.length > 0 && total === sumOfLines(lines);

async function readReceipt(pool: Pool, files: Uint8Array[], hasPdf: boolean): Promise<Extraction> {
  // The foot of one photo may be where the next overlaps it.
  const isEnough = files.length === 1 ? isSettled : undefined;
  const sheets = await readSheets(pool, files, { effort: QUICK, trustsPdfText: true, isEnough });
  const first = await extract(sheets);
  const mayHaveMissedIt =
    hasPdf || sheets.every(({ rows }) => rows.length > 0 && rows.length < FEW_ROWS);
  if (addsUp(first) || !(first.isReceipt || mayHaveMissedIt)) return first;

  const second = await extract(await readSheets(pool, files, { effort: THOROUGH }));
  return addsUp(second) ? second : first;
}

/** Starts the worker threads, and resolves once their models are loaded. */
export async function createReader(): Promise<Reader> {
  const pool = await createPool();
  const inTurn = pLimit(RECEIPTS_AT_ONCE);
  return {
    async read(files) {
      const hasPdf = (await inspect(files)).some(({ format }) => format === 'pdf');
      return inTurn(() => readReceipt(pool, files, hasPdf));
    },

    async pictures(file) {
      const [found] = await inspect([file]);
      if (found?.format === 'pdf') return pool.run('displayPdf', file);
      const run = found?.format === 'heic' ? pool.runAside : pool.run;
      return [await run('displayPhoto', file)];
    },

    close: () => pool.close(),
  };
}
