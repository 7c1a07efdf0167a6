/** From a file to its rows. This thread only directs; the workers do the work. */
import { formatOf } from '../picture/inspect';
import type { Page } from '../picture/raster';
import { type Effort, locatePrint } from '../text/locate';
import { FIRST_LOOK, SECOND_LOOKS } from '../text/looks';
import { type Phrase, textOf } from '../text/strip';
import type { Pool } from '../workers/pool';
import { assembleRows, readingOf } from './assemble';
import type { Cell, Sheet } from './types';

async function readPage(pool: Pool, picture: Page, effort: Effort): Promise<Sheet> {
  const { page, strips } = await locatePrint(pool, picture, effort);
  const phrases = await Promise.all(
    strips.map((strip) => pool.run('recognise', page, strip, FIRST_LOOK)),
  );
  const { rows, places } = assembleRows(phrases);

  async function reread(cell: Cell): Promise<Cell[]> {
    const place = places.get(cell);
    if (!place) return [];
    const readings = await Promise.all(
      SECOND_LOOKS.map((look) => pool.run('recognise', page, place, look)),
    );
    return readings.map((phrase) => ({ ...cell, ...readingOf(phrase) })).filter(({ text }) => text);
  }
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

const AMOUNT = /\d[.,]\d\d\b/;

async function readPdf(pool: Pool, file: Uint8Array, effort: Effort): Promise<Sheet> {
  const texts = await pool.run('embeddedText', file);
  const hasAmounts = texts.flat().some(({ letters }) => AMOUNT.test(textOf(letters)));
  const pages: Sheet[] = [];
  for (const [index, phrases] of texts.entries()) {
    pages.push(
      hasAmounts && phrases.length > 0
        ? fromEmbeddedText(phrases)
        : await readPage(pool, await pool.run('renderPdfPage', file, index), effort),
    );
  }
  return concatenate(pages);
}

export async function readSheet(pool: Pool, file: Uint8Array, effort: Effort): Promise<Sheet> {
  return formatOf(file) === 'pdf'
    ? readPdf(pool, file, effort)
    : readPage(pool, await pool.run('decodePhoto', file), effort);
}
