import type { Extraction } from '@capazo/core/extraction';
import { sumOfLines } from '@capazo/core/receipts';
import pLimit from 'p-limit';

import { extract, isSettled } from './parse';
import { type Format, inspect } from './picture/inspect';
import { createShelf } from './picture/shelf';
import { holdsFigure } from './rows/assemble';
import { type Approach, readSheets } from './rows/sheets';
import type { Sheet } from './rows/types';
import { QUICK, THOROUGH } from './text/locate';
import { prepareModels } from './text/models/prepare';
import { createPool } from './workers/pool';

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

const mayHideReceipt = ({ rows }: Sheet) =>
  rows.some((row) => rows.length < FEW_ROWS || holdsFigure(row));

type Pass = (
  approach: Omit<Approach, 'borrow'>,
) => Promise<{ sheets: Sheet[]; extraction: Extraction }>;

/** A quick pass reads most receipts. One that does not add up gets a slower, different pass. */
async function readReceipt(pass: Pass, formats: Format[]): Promise<Extraction> {
  // The foot of one photo may be where the next overlaps it.
  const isEnough = formats.length === 1 ? isSettled : undefined;
  const { sheets, extraction: first } = await pass({
    effort: QUICK,
    trustsPdfText: true,
    isEnough,
  });
  const mayBeReceipt = first.isReceipt || formats.includes('pdf') || sheets.some(mayHideReceipt);
  if (addsUp(first) || !mayBeReceipt) return first;

  const { extraction: second } = await pass({ effort: THOROUGH });
  return addsUp(second) || !first.isReceipt ? second : first;
}

/**
 * Starts the worker threads, and resolves once their models are loaded. With `lowPriority` they
 * give way to other threads, such as one that answers requests.
 */
export async function createReader({ lowPriority = false } = {}): Promise<Reader> {
  const pool = await createPool({ models: await prepareModels(), lowPriority });
  const [inTurn, lendTo] = [pLimit(RECEIPTS_AT_ONCE), createShelf()];
  return {
    async read(files) {
      const formats = (await inspect(files)).map(({ format }) => format);
      const pass: Pass = (approach) =>
        lendTo(async (borrow) => {
          const sheets = await readSheets(pool, files, { ...approach, borrow });
          return { sheets, extraction: await extract(sheets) };
        });
      return inTurn(() => readReceipt(pass, formats));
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
