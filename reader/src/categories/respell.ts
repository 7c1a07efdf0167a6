import { expansionOf } from '@capazo/core/products';
import { foldText } from '@capazo/core/text';

import type { Cell, Glyph } from '../rows/types';
import { glossaryOf, type Language } from './glossary';
import { guessLanguage, isWord, splitIntoWords } from './spelling';

/** A way to read a word, with its odds against the recogniser's own reading. */
interface Reading {
  text: string;
  odds: number;
}

const LANGUAGES: readonly Language[] = ['en', 'es'];
const LETTERS_FOR: Record<string, string> = { 0: 'o', 1: 'il', 5: 's', 8: 'b' };
/** By a word's length, the least odds at which a known reading displaces an unknown one. */
const LEAST_ODDS = [Infinity, Infinity, 0.18, 0.1, 0.04];
const LEAST_ODDS_OF_LONG_WORD = 0.004;
const MOST_READINGS = 60;
const MOST_FIGURES = 3;
const SHORTEST_SURE = 4;
const SHORTEST_CUT = 5;
/** English tills join two words on purpose, as in FORESTFRUITS, but hardly ever three. */
const FEWEST_RUN_TOGETHER: Record<Language, number> = { en: 3, es: 2 };
/** Compounds are meant: those that mark each word with a capital, and those that begin like these. */
const MARKED_COMPOUND = /\p{Ll}\p{Lu}/u;
const COMPOUND = /^(agua|anti|choco|extra|limpia|maxi|micro|mini|multi|quita|semi|super|ultra)/i;

const WORD = /[\p{L}\d!|]{2,30}/gu;
const WORD_BEFORE_GAP = /(?<![\p{L}\d'’/&])(\p{L}+)[ .](?=(\p{L}+)(?![\p{L}\d/]))/gu;
const SIZE =
  /(?<![\p{L}\d])[\dO][\dO.,]*(?=\s?(?:K?GR?S?|[MC]?L|%)(?![\p{L}\d]))|\b\d[\dO]*O[\dO]*\b/giu;

const isUsed = (text: string, language: Language): boolean =>
  isWord(text, language) || expansionOf(text, language) !== undefined;

const isKnown = (text: string): boolean =>
  LANGUAGES.some((language) => isUsed(text, language)) ||
  glossaryOf('abroad').wordFor(text) !== undefined;

const isCutWord = (text: string, language: Language): boolean =>
  glossaryOf(language)
    .wordsWithInitialOf(text)
    .some((word) => word.startsWith(text));

/** The likeliest ways to read a word, among the characters that the recogniser offered. */
function readingsOf(glyphs: readonly Glyph[]): Reading[] {
  const leastOdds = LEAST_ODDS[glyphs.length] ?? LEAST_ODDS_OF_LONG_WORD;
  const extend = (readings: Reading[], glyph: Glyph) =>
    readings
      .flatMap(({ text, odds }) =>
        [glyph, ...glyph.runnersUp].map(({ char, confidence }) => ({
          text: text + foldText(char),
          odds: (odds * confidence) / glyph.confidence,
        })),
      )
      .filter(({ odds }) => odds >= leastOdds)
      .sort((a, b) => b.odds - a.odds)
      .slice(0, MOST_READINGS);
  return glyphs.reduce(extend, [{ text: '', odds: 1 }]);
}

/** Every spelling in which each figure has become a letter that looks like it. */
function withLetters(text: string): string[] {
  const [figure] = /\d/.exec(text) ?? [];
  if (figure === undefined) return [text];
  return [...(LETTERS_FOR[figure] ?? '')].flatMap((letter) =>
    withLetters(text.replace(figure, letter)),
  );
}

/** Whether figures are meant as figures, as in `500G`, `6EGGS` or `SPF15`. */
function hasRealFigures(text: string): boolean {
  const letters = text.replace(/\d/g, '');
  const figures = text.length - letters.length;
  const counted = /^[1-9]\d*\D+$|^\D+[1-9]\d*$/.test(text);
  return (
    figures > Math.min(MOST_FIGURES, letters.length - 1) ||
    (counted && (letters.length < SHORTEST_SURE || isKnown(letters)))
  );
}

function mend(text: string, glyphs: readonly Glyph[], language: Language): string | undefined {
  const spellings = [text, ...readingsOf(glyphs).map((reading) => reading.text)]
    .filter((spelling) => spelling.length === text.length && !hasRealFigures(spelling))
    .flatMap(withLetters);
  // A nought between letters is an O even in a word that the vocabulary lacks.
  const noughts = text.length > SHORTEST_SURE && /^[a-z]+(0{1,2}[a-z]+)+$/.test(text);
  return (
    spellings.find((one) => isUsed(one, language)) ??
    spellings.find((one) => one.length >= SHORTEST_CUT && isCutWord(one, language)) ??
    (noughts ? text.replaceAll('0', 'o') : undefined)
  );
}

/** Writes the changed characters in the letter case of the rest. */
function inCaseOf(printed: string, mended: string): string {
  const capitals = !/\p{Ll}.*\p{Ll}/u.test(printed);
  return [...printed]
    .map((character, at) => {
      const meant = mended.charAt(at);
      if (foldText(character) === meant) return character;
      return capitals || at === 0 ? meant.toUpperCase() : meant;
    })
    .join('');
}

function splitWord(printed: string, language: Language): string {
  const parts = splitIntoWords(foldText(printed), language, SHORTEST_SURE) ?? [];
  const meant = MARKED_COMPOUND.test(printed) || COMPOUND.test(printed);
  if (meant || parts.length < FEWEST_RUN_TOGETHER[language]) return printed;
  let end = 0;
  return parts.map((part) => printed.slice(end, (end += part.length))).join(' ');
}

function respellWord(printed: string, language: Language, cells: readonly Cell[]): string {
  const text = foldText(printed);
  if (text.length !== printed.length || hasRealFigures(text)) return printed;
  if (isKnown(text.replace(/!+$/, '')) || (text.length > 2 && isCutWord(text, language))) {
    return printed;
  }
  const cell = cells.find((one) => one.text.includes(printed));
  const start = cell?.text.indexOf(printed) ?? 0;
  const mended = mend(text, cell?.glyphs?.slice(start, start + printed.length) ?? [], language);
  return mended ? inCaseOf(printed, mended) : splitWord(printed, language);
}

function isBroken(left: string, right: string, language: Language): boolean {
  const [shorter = '', longer = ''] = [left, right].sort((a, b) => a.length - b.length);
  const standsAlone = isWord(longer, language) && (shorter.length === 1 || isKnown(shorter));
  return (left + right).length >= SHORTEST_SURE && isWord(left + right, language) && !standsAlone;
}

/**
 * Mends what recognition did to a name, where the vocabulary makes it near certain. What the till
 * itself cut short, abbreviated or misspelt stays as printed: a letter changes only to one that
 * the recogniser offered for it in `cells`, the print from which the name was taken.
 */
export function respell(
  name: string,
  language: Language = guessLanguage(name),
  cells: readonly Cell[] = [],
): string {
  return name
    .replace(SIZE, (size) => (/\d|OO/.test(size) ? size.replace(/o/gi, '0') : size))
    .replace(WORD_BEFORE_GAP, (printed, left: string, right: string) =>
      isBroken(foldText(left), foldText(right), language) ? left : printed,
    )
    .replace(WORD, (word) => respellWord(word, language, cells));
}
