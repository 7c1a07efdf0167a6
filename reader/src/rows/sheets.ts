/** From files to their rows. This thread only directs; the workers do the work. */
import pMap, { pMapIterable } from 'p-map';

import { checkPageCount, formatOf } from '../picture/inspect';
import type { Page } from '../picture/raster';
import type { Borrow } from '../picture/shelf';
import { type Effort, locatePrint } from '../text/locate';
import { FIRST_LOOK, SECOND_LOOKS } from '../text/looks';
import { hasFigure, type Phrase, type Print, textOf } from '../text/strip';
import type { Pool } from '../workers/pool';
import { holdsFigure, readingOf } from './assemble';
import type { Cell, Row, Sheet } from './types';

export interface Approach {
  effort: Effort;
  borrow: Borrow;
  trustsPdfText?: boolean;
  /** Whether the top rows of a photo say all that matters, so that the rest can stay unread. */
  isEnough?: (rows: Row[]) => boolean;
}

/** No receipt has this much print above its first amount: it is a book, a letter or the like. */
const MOST_WITHOUT_FIGURES = 90;
/** After this many phrases in a row with no amount, the purchases may well be over. */
const LULL = 4;
/** Asking costs a parse, so it is done only a few times, and not before a time has been read. */
const MOST_QUESTIONS = 4;
const TIME = /\d:\d\d/;

/** Reads down the page, with one strip in hand for each worker, until no more is needed. */
async function readDown(pool: Pool, print: Print, { isEnough }: Approach): Promise<Phrase[]> {
  const { page, strips } = print;
  const phrases: Phrase[] = [];
  let [lastFigure, questions, hasTime] = [-1, 0, false];
  const readings = pMapIterable(strips, (strip) => pool.run('recognise', page, strip, FIRST_LOOK), {
    concurrency: pool.size,
    backpressure: Infinity,
  });
  for await (const phrase of readings) {
    if (hasFigure(phrase)) lastFigure = phrases.length;
    hasTime ||= TIME.test(textOf(phrase.letters));
    const sinceFigure = phrases.push(phrase) - 1 - lastFigure;
    if (lastFigure < 0 && sinceFigure > MOST_WITHOUT_FIGURES) break;
    const mayBeOver = hasTime && sinceFigure === LULL && phrases.length + LULL < strips.length;
    if (!isEnough || !mayBeOver || questions++ >= MOST_QUESTIONS) continue;
    if (isEnough((await pool.run('assembleRows', phrases)).rows)) break;
  }
  return phrases;
}

async function readPage(pool: Pool, picture: Page, approach: Approach): Promise<Sheet> {
  const print = await locatePrint(pool, picture, approach.effort);
  const { rows, places } = await pool.run('assembleRows', await readDown(pool, print, approach));

  const reread = async (cell: Cell): Promise<Cell[]> => {
    const place = places.get(cell);
    if (!place) return [];
    const readings = await Promise.all(
      SECOND_LOOKS.map((look) => pool.run('recognise', print.page, place, look)),
    );
    return readings.map((phrase) => ({ ...cell, ...readingOf(phrase) })).filter(({ text }) => text);
  };
  return { rows, reread: (cells) => Promise.all(cells.map(reread)) };
}

function concatenate(pages: Sheet[]): Sheet {
  return {
    rows: pages.flatMap(({ rows }) => rows),
    async reread(cells) {
      const byPage = await Promise.all(pages.map(async (page) => page.reread?.(cells)));
      return cells.map((_, index) => byPage.flatMap((readings) => readings?.[index] ?? []));
    },
  };
}

/** A page with no text of its own is read as a photo is, as are all if the text has no amounts. */
async function readPdf(pool: Pool, file: Uint8Array, texts: Row[][], approach: Approach) {
  const { effort, borrow, trustsPdfText } = approach;
  const isTrusted = trustsPdfText && texts.flat().some(holdsFigure);
  const read = async (rows: Row[], index: number) =>
    isTrusted && rows.length > 0
      ? { rows }
      : readPage(pool, await pool.run('renderPdfPage', file, index, borrow()), { effort, borrow });
  return concatenate(await pMap(texts, read, { concurrency: 1 }));
}

/** One sheet for each file. */
export async function readSheets(
  pool: Pool,
  files: Uint8Array[],
  approach: Approach,
): Promise<Sheet[]> {
  const pdfTexts = await pMap(files, (file) =>
    formatOf(file) === 'pdf' ? pool.run('typesetRows', file) : [],
  );
  checkPageCount(pdfTexts.flat().length);

  async function read(file: Uint8Array, index: number): Promise<Sheet> {
    const format = formatOf(file);
    if (format === 'pdf') return readPdf(pool, file, pdfTexts[index] ?? [], approach);
    const run = format === 'heic' ? pool.runAside : pool.run;
    return readPage(pool, await run('decodePhoto', file, approach.borrow()), approach);
  }
  return pMap(files, read, { concurrency: 1 });
}
