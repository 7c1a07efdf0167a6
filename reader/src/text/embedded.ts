/** The text that a PDF carries, in the same form as recognised print. */
import { boxAround, turn } from '../picture/geometry';
import { type Handle, mapPages, pdfium } from '../picture/pdfium';
import { type Letter, type Phrase, textOf } from './strip';

const INVISIBLE = 3;
const BOX_BYTES = 16;
/** Gaps, in heights of the type: one that is a space, and one that ends a phrase. */
const [SPACE_GAP, PHRASE_GAP] = [0.15, 0.8];
/** The share of a line of type that its capitals take. */
const CAPITAL_HEIGHT = 0.7;

function charactersOf(page: Handle) {
  const text = pdfium._FPDFText_LoadPage(page);
  const box = pdfium.wasmExports.malloc(BOX_BYTES);
  const characters = [];
  for (let index = 0, count = pdfium._FPDFText_CountChars(text); index < count; index++) {
    const char = String.fromCharCode(pdfium._FPDFText_GetUnicode(text, index));
    const object = pdfium._FPDFText_GetTextObject(text, index);
    // Invisible text is a scanner's guess at the picture above it, and a poorer one than ours.
    if (!char.trim() || pdfium._FPDFTextObj_GetTextRenderMode(object) === INVISIBLE) continue;
    pdfium._FPDFText_GetLooseCharBox(text, index, box);
    const [left = 0, top = 0, right = 0, bottom = 0] = pdfium.HEAPF32.subarray(box / 4);
    const turns = Math.round(pdfium._FPDFText_GetCharAngle(text, index) / (Math.PI / 2));
    const corners = [
      { x: left, y: -top },
      { x: right, y: -bottom },
    ];
    characters.push({ char, ...boxAround(corners.map((at) => turn(at, (-turns * Math.PI) / 2))) });
  }
  pdfium.wasmExports.free(box);
  pdfium._FPDFText_ClosePage(text);
  return characters.filter(({ top, bottom }) => bottom > top);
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
