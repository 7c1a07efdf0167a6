import { extractionSchema } from '@capazo/core/extraction';
import { describe, expect, it } from 'vitest';

import { extract } from '../../../reader/src/parse';

const COLUMNS = 52;
const CONFIDENCE = 0.98;

/** `[38]` is a character read as 3, with 8 as its runner-up. */
function glyphsOf(text) {
  return [...text.matchAll(/\[(\w)(\w)\]|[^]/g)].map(([char, first, second]) =>
    first
      ? { char: first, confidence: 0.6, runnersUp: [{ char: second, confidence: 0.3 }] }
      : { char, confidence: CONFIDENCE, runnersUp: [] },
  );
}

/** Two spaces part cells, and what follows a `|` stands at the right margin. */
export function rowOf(line, { exact = false } = {}) {
  const [left, right = ''] = line.split('|');
  const padding = Math.max(2, COLUMNS - glyphsOf(left + right).length);
  const glyphs = glyphsOf(left + ' '.repeat(padding) + right);
  const printed = glyphs.map((glyph) => glyph.char).join('');
  const cells = [...printed.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
    text,
    glyphs: exact ? undefined : glyphs.slice(index, index + text.length),
    left: index / COLUMNS,
    right: (index + text.length) / COLUMNS,
  }));
  return { cells, advance: 1, height: 1 };
}

/** The rows of an indented block of text, as a photo gives them or, if `exact`, as a PDF does. */
export function rowsOf(text, options?) {
  const lines = text.split('\n').filter((line) => line.trim());
  const indent = Math.min(...lines.map((line) => line.search(/\S/)));
  return lines.map((line) => rowOf(line.slice(indent), options));
}

export const readSheets = async (...sheets) => extractionSchema.encode(await extract(sheets));

export const read = (text) => readSheets({ rows: rowsOf(text, { exact: true }) });

export const readPhotos = (...texts) =>
  readSheets(...texts.map((text) => ({ rows: rowsOf(text) })));

/** `3 x 0.62 - 0.36 = 1.50`, leaving out what is usual. */
export function sumOn({ quantity, unit, unitPrice, discount, lineTotal, reduced }) {
  const count = `${quantity}${unit === 'each' ? '' : ` ${unit}`}`;
  const price = count === '1' ? `${unitPrice}` : `${count} x ${unitPrice}`;
  const sum = discount ? `${price} - ${discount}` : price;
  return `${sum === `${lineTotal}` ? sum : `${sum} = ${lineTotal}`}${reduced ? ' reduced' : ''}`;
}

export const linesOn = ({ lines }) => lines.map((line) => `${line.rawName}: ${sumOn(line)}`);

/** What the recogniser does to print. None of it may change a figure. */
const MISREADINGS = {
  'without its currency signs': (text) => text.replace(/[£€]/g, ' '),
  'with currency signs read as letters': (text) => text.replaceAll('£', 'f').replaceAll('€', 'e'),
  'without the spaces between its words': (text) =>
    text.replace(/(?<=\p{L}{3}) (?=\p{L}{3})/gu, ''),
  'with O and 0 confused': (text) =>
    text.replace(/(?<=[A-Z])O(?=[A-Z])/g, '0').replace(/(?<![\d.,])0(?=[.,]\d)/g, 'O'),
  'with garbled keywords': (text) =>
    text
      .replaceAll('TOTAL', 'TOIAL')
      .replaceAll('BALANCE', 'BRLANCE')
      .replaceAll('PAGAR', 'PAGAP')
      .replaceAll('SAVINGS', 'SAVTNGS')
      .replaceAll('CANCELLED', 'CANCELIFD'),
};

const figuresOn = ({ lines, storeName, ...head }) => ({ ...head, lines: lines.map(sumOn) });

/** Declares the tests of one invented receipt: read exactly, and under each misreading. */
export function receipt(title, text, { lines, ...head }) {
  describe(title, () => {
    it('is read exactly', async () => {
      const result = await read(text);
      expect({ ...result, lines: linesOn(result) }).toMatchObject({
        isReceipt: true,
        kind: 'grocery',
        ...head,
        lines,
      });
      expect(result.lines.filter((line) => line.uncertain)).toEqual([]);
    });

    it('gives the same figures when misread', async () => {
      const expected = figuresOn(await read(text));
      for (const [how, misread] of Object.entries(MISREADINGS)) {
        expect.soft(figuresOn(await readPhotos(misread(text))), how).toEqual(expected);
      }
    });
  });
}
