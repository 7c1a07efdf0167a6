import { isLexiconWord, listOf } from '@capazo/core/products';
import { foldWords } from '@capazo/core/text';

import { glossaryOf, type Language } from './glossary';
import { PLAIN_WORDS } from './vocabulary/plain';

const LETTER_FOR: Record<string, string> = { 0: 'o', 1: 'i', 5: 's', 8: 'b' };
const FIGURES_IN_WORD = /(?<=[a-z])[0158]{1,2}(?=[a-z]{2})|\b0(?=[a-z]{2})|(?<=[a-z]{3})0\b/g;
const SHORTEST_WORD = 3;
const MOST_PARTS = 4;
const MAYBE_RUN_TOGETHER = 10;
const LINKS: Record<Language, readonly string[]> = {
  en: ['in', 'of'],
  es: ['de', 'en', 'al', 'y'],
};
const PLAIN = { en: new Set(listOf(PLAIN_WORDS.en)), es: new Set(listOf(PLAIN_WORDS.es)) };

/** A name's words, in lower case and without figures. */
export const lettersOf = (name: string): string[] =>
  foldWords(name.replace(/['’](?!s\b)/gi, ' '))
    .replace(FIGURES_IN_WORD, (figures) => figures.replace(/./g, (one) => LETTER_FOR[one] ?? one))
    .replace(/\d+[a-z]{0,2}\b/g, ' ')
    .match(/[a-z]+/g) ?? [];

/** Whether a folded spelling is a word in full that shops of this language use. */
export const isWord = (spelling: string, language: Language): boolean =>
  isLexiconWord(spelling, language) ||
  glossaryOf(language).wordFor(spelling) !== undefined ||
  PLAIN[language].has(spelling) ||
  (spelling.endsWith('s') && PLAIN[language].has(spelling.slice(0, -1)));

/** For words that are run together and then cut short, as in `PECHUGAPOLL`. */
export function longestWordAtStart(text: string, language: Language): string | undefined {
  for (let length = text.length; length > SHORTEST_WORD; length -= 1) {
    if (isWord(text.slice(0, length), language)) return text.slice(0, length);
  }
  return undefined;
}

function knownLetters(word: string, language: Language): number {
  if (isWord(word, language)) return word.length;
  return word.length >= MAYBE_RUN_TOGETHER ? (longestWordAtStart(word, language)?.length ?? 0) : 0;
}

export function guessLanguage(name: string): Language {
  const words = lettersOf(name);
  const known = (language: Language) =>
    words.reduce((sum, word) => sum + knownLetters(word, language), 0);
  return known('es') > known('en') ? 'es' : 'en';
}

/** The fewest whole words that make up a folded spelling, where two or more do. */
export function splitIntoWords(
  spelling: string,
  language: Language,
  shortest = SHORTEST_WORD,
): string[] | undefined {
  const stands = (part: string) => part.length >= shortest && isWord(part, language);
  const splitInto = (count: number, text: string): string[] | undefined => {
    if (count === 1) return stands(text) ? [text] : undefined;
    for (let length = text.length - shortest; length > 0; length -= 1) {
      const first = text.slice(0, length);
      const links = text !== spelling && LINKS[language].includes(first);
      const rest = links || stands(first) ? splitInto(count - 1, text.slice(length)) : undefined;
      if (rest) return [first, ...rest];
    }
    return undefined;
  };
  // Nearly anything can be made of enough three-letter words.
  for (let count = 2; count <= MOST_PARTS && spelling.length > count * SHORTEST_WORD; count += 1) {
    const parts = splitInto(count, spelling);
    if (parts) return parts;
  }
  return undefined;
}
