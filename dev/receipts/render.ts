import path from 'node:path';

import sharp from 'sharp';

const FONT = path.resolve(
  'node_modules/@expo-google-fonts/roboto-mono/500Medium/RobotoMono_500Medium.ttf',
);
const PAPER = '#fbfaf6';
const MARGIN = 48;

/** The width of an invented till roll, in characters. */
export const COLUMNS = 38;

export const RULE = '-'.repeat(COLUMNS);

/** A row with text at each margin. */
export const spread = (left: string, right: string): string =>
  `${left} `.padEnd(COLUMNS - right.length) + right;

export const centre = (text: string): string => text.padStart((COLUMNS + text.length) / 2);

const asMarkup = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** Prints rows of text as a till would, and gives the picture as a JPEG. */
export async function renderReceipt(rows: readonly string[]): Promise<Buffer> {
  const text = `<span foreground="#26262b">${asMarkup(rows.join('\n'))}</span>`;
  return sharp({
    text: { text, font: 'Roboto Mono Medium', fontfile: FONT, dpi: 180, spacing: 4, rgba: true },
  })
    .flatten({ background: PAPER })
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: PAPER })
    .jpeg({ quality: 88 })
    .toBuffer();
}
