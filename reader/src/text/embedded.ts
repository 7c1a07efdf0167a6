/** The text that a PDF carries, in the same form as recognised print. */
import { LIMITS } from '@capazo/core/entities';
import { range } from 'd3-array';

import { tooManyLines } from '../errors';
import { boxAround, QUARTER_TURN, turn } from '../picture/geometry';
import { type Handle, mapPages, pdfium } from '../picture/pdfium';
import { type Letter, type Phrase, textOf } from './strip';

const INVISIBLE = 3;
const MOST_CHARACTERS = 100 * LIMITS.linesPerReceipt;
const FLOAT_BYTES = 4;
/** Where PDFium writes the four sides of a character's box. */
const BOX = pdfium.wasmExports.malloc(4 * FLOAT_BYTES);
/** Gaps, in heights of the type: one that is a space, and one that ends a phrase. */
const [SPACE_GAP, PHRASE_GAP] = [0.15, 0.8];
/** The share of a line of type that its capitals take. */
const CAPITAL_HEIGHT = 0.7;

function characterAt(text: Handle, index: number) {
  const char = String.fromCharCode(pdfium._FPDFText_GetUnicode(text, index));
  if (!char.trim()) return [];
  // Invisible text is a scanner's guess at the picture above it, and a poorer one than ours.
  const mode = pdfium._FPDFTextObj_GetTextRenderMode(pdfium._FPDFText_GetTextObject(text, index));
  if (mode === INVISIBLE) return [];

  pdfium._FPDFText_GetLooseCharBox(text, index, BOX);
  const [left = 0, top = 0, right = 0, bottom = 0] = pdfium.HEAPF32.subarray(BOX / FLOAT_BYTES);
  const turns = Math.round(pdfium._FPDFText_GetCharAngle(text, index) / QUARTER_TURN);
  const corners = [
    { x: left, y: -top },
    { x: right, y: -bottom },
  ];
  const box = boxAround(corners.map((corner) => turn(corner, -turns * QUARTER_TURN)));
  return box.bottom > box.top ? [{ char, ...box }] : [];
}

function charactersOf(page: Handle) {
  const text = pdfium._FPDFText_LoadPage(page);
  try {
    const count = pdfium._FPDFText_CountChars(text);
    if (count > MOST_CHARACTERS) throw tooManyLines();
    return range(count).flatMap((index) => characterAt(text, index));
  } finally {
    pdfium._FPDFText_ClosePage(text);
  }
}

const certain = (char: string, x: number): Letter => ({ char, x, confidence: 1, runnersUp: [] });

function phrasesOf(page: Handle): Phrase[] {
  const phrases: Phrase[] = [];
  for (const { char, left, top, right, bottom } of charactersOf(page)) {
    const [x, y, size] = [(left + right) / 2, (top + bottom) / 2, bottom - top];
    let phrase = phrases.at(-1);
    const gap = (left - (phrase?.right ?? 0)) / size;
    const rise = (y - (phrase?.spine[0]?.y ?? 0)) / size;
    if (!phrase || Math.abs(gap) > PHRASE_GAP || Math.abs(rise) > 0.5) {
      phrase = {
        spine: [{ x, y }],
        left,
        right,
        height: size * CAPITAL_HEIGHT,
        contrast: 1,
        letters: [],
      };
      phrases.push(phrase);
    } else if (gap > SPACE_GAP) {
      phrase.letters.push(certain(' ', left));
    }
    phrase.letters.push(certain(char, x));
    phrase.right = right;
  }
  return phrases;
}

/** A font with no Unicode table gives control codes, private-use codes or stray scripts. */
const GARBLED = /[^\p{Script=Latin}\p{N}\p{P}\p{S}\p{M} ]|\ufffd/gu;
const MOST_GARBLED = 0.1;

function soundPhrasesOf(page: Handle): Phrase[] {
  const phrases = phrasesOf(page);
  const text = textOf(phrases.flatMap(({ letters }) => letters));
  return (text.match(GARBLED)?.length ?? 0) > MOST_GARBLED * text.length ? [] : phrases;
}

/** The phrases of each page. A page whose text is missing or garbled has none. */
export const embeddedText = (file: Uint8Array): Phrase[][] => mapPages(file, soundPhrasesOf);
