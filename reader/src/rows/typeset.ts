import { sort } from 'd3-array';

import { embeddedText } from '../text/embedded';
import { centreOf, type Phrase } from '../text/strip';
import { layOut } from './assemble';
import type { Line } from './link';
import type { Row } from './types';

/** In heights of the print. */
const SAME_LEVEL = 0.6;

function levelLines(phrases: Phrase[]): Line[] {
  const lines: Line[] = [];
  for (const phrase of sort(phrases, (each) => centreOf(each).y)) {
    const [{ y }, line] = [centreOf(phrase), lines.at(-1)];
    if (line && y - line.y < SAME_LEVEL * phrase.height) line.phrases.push(phrase);
    else lines.push({ phrases: [phrase], y, doubtful: false });
  }
  return lines.map((line) => ({ ...line, phrases: sort(line.phrases, ({ left }) => left) }));
}

/** The rows of each page of a PDF, from its own text. They are level, and they are certain. */
export const typesetRows = (file: Uint8Array): Row[][] =>
  embeddedText(file).map((phrases) =>
    layOut(levelLines(phrases)).rows.map((row) => ({
      ...row,
      cells: row.cells.map(({ glyphs, ...cell }) => cell),
    })),
  );
