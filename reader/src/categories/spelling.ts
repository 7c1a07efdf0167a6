import { isLexiconWord } from '@capazo/core/products';

import { glossaryOf, type Language } from './glossary';

const LETTER_FOR: Record<string, string> = { 0: 'o', 1: 'i', 5: 's', 8: 'b' };
const SHORTEST_WORD = 3;
const MOST_PARTS = 4;
const LINKS: Record<Language, readonly string[]> = {
  en: ['in', 'of'],
  es: ['de', 'en', 'al', 'y'],
};

export const lettersForDigits = (digits: string): string =>
  digits.replace(/\d/g, (digit) => LETTER_FOR[digit] ?? digit);

/** Whether a folded spelling is a word in full that shops of this language use. */
export const isWord = (spelling: string, language: Language): boolean =>
  isLexiconWord(spelling, language) || glossaryOf(language).wordFor(spelling) !== undefined;

function splitInto(
  count: number,
  text: string,
  language: Language,
  inside: boolean,
): string[] | undefined {
  const stands = (part: string) => part.length >= SHORTEST_WORD && isWord(part, language);
  if (count === 1) return stands(text) ? [text] : undefined;
  for (let length = text.length - SHORTEST_WORD; length > 0; length -= 1) {
    const first = text.slice(0, length);
    if (!stands(first) && !(inside && LINKS[language].includes(first))) continue;
    const rest = splitInto(count - 1, text.slice(length), language, true);
    if (rest) return [first, ...rest];
  }
  return undefined;
}

/** The fewest whole words that make up a folded spelling, where two or more do. */
export function splitIntoWords(text: string, language: Language): string[] | undefined {
  for (let count = 2; count <= MOST_PARTS; count += 1) {
    const parts = splitInto(count, text, language, false);
    // Nearly anything can be made of enough three-letter words.
    if (parts) return text.length > count * SHORTEST_WORD ? parts : undefined;
  }
  return undefined;
}
