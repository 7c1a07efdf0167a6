/** From files to their rows. This thread only directs; the workers do the work. */
import pMap, { pMapIterable } from 'p-map';

import { checkPageCount, formatOf } from '../picture/inspect';
import type { Page } from '../picture/raster';
import { type Effort, locatePrint } from '../text/locate';
import { FIRST_LOOK, SECOND_LOOKS } from '../text/looks';
import { hasFigure, type Phrase, type Print } from '../text/strip';
import type { Pool } from '../workers/pool';
import { assembleRows, readingOf } from './assemble';
import type { Cell, Row, Sheet } from './types';

export interface Approach {
  effort: Effort;
  trustsPdfText?: boolean;
  /** Whether the top rows of a photo say all that matters, so that the rest can stay unread. */
  isEnough?: (rows: Row[]) => boolean;
}

/** No receipt has this much print above its first amount: it is a book, a letter or the like. */
const MOST_WITHOUT_FIGURES = 90;
/** After this many phrases in a row with no amount, the purchases may well be over. */
const LULL = 7;
const MOST_QUESTIONS = 3;

/** Reads down the page, with one strip in hand for each worker, until no more is needed. */
async function readDown(pool: Pool, print: Print, { isEnough }: Approach): Promise<Phrase[]> {
  const { page, strips } = print;
  const phrases: Phrase[] = [];
  let [lastFigure, questions] = [-1, 0];
  const readings = pMapIterable(strips, (strip) => pool.run('recognise', page, strip, FIRST_LOOK), {
    concurrency: pool.size,
    backpressure: Infinity,
  });
  for await (const phrase of readings) {
    if (hasFigure(phrase)) lastFigure = phrases.length;
    const sinceFigure = phrases.push(phrase) - 1 - lastFigure;
    if (lastFigure < 0 && sinceFigure > MOST_WITHOUT_FIGURES) break;
    const mayBeOver =
      lastFigure >= 0 && sinceFigure === LULL && phrases.length + LULL < strips.length;
    if (mayBeOver && questions++ < MOST_QUESTIONS && isEnough?.(assembleRows(phrases).rows)) break;
  }
  return phrases;
}

async function readPage(pool: Pool, picture: Page, approach: Approach): Promise<Sheet> {
  const print = await locatePrint(pool, picture, approach.effort);
  const { rows, places } = assembleRows(await readDown(pool, print, approach));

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

function fromEmbeddedText(phrases: Phrase[]): Sheet {
  const { rows } = assembleRows(phrases);
  return {
    rows: rows.map((row) => ({ ...row, cells: row.cells.map(({ glyphs, ...cell }) => cell) })),
  };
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
async function readPdf(pool: Pool, file: Uint8Array, texts: Phrase[][], approach: Approach) {
  const isTrusted = approach.trustsPdfText && texts.flat().some(hasFigure);
  const read = async (phrases: Phrase[], index: number) =>
    isTrusted && phrases.length > 0
      ? fromEmbeddedText(phrases)
      : readPage(pool, await pool.run('renderPdfPage', file, index), { effort: approach.effort });
  return concatenate(await pMap(texts, read, { concurrency: 1 }));
}

/** One sheet for each file. */
export async function readSheets(
  pool: Pool,
  files: Uint8Array[],
  approach: Approach,
): Promise<Sheet[]> {
  const pdfTexts = await pMap(files, (file) =>
    formatOf(file) === 'pdf' ? pool.run('embeddedText', file) : [],
  );
  checkPageCount(pdfTexts.flat().length);

  async function read(file: Uint8Array, index: number): Promise<Sheet> {
    const format = formatOf(file);
    if (format === 'pdf') return readPdf(pool, file, pdfTexts[index] ?? [], approach);
    const run = format === 'heic' ? pool.runAside : pool.run;
    return readPage(pool, await run('decodePhoto', file), approach);
  }
  return pMap(files, read, { concurrency: 1 });
}
