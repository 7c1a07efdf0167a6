import type { Word } from './lexicon/types';

const FEMININE = /(as?|ión|iones)$|^(leche|llet|carne|carn|miel|sal|nuez|nueces|col|coliflor)$/;

/** An adjective that the till cut short takes the gender and number of what it describes. */
function agree(word: Word, subject: Word | undefined): string {
  if (!subject || !word.expanded || word.role !== 'qualifier' || !word.shown.endsWith('o')) {
    return word.shown;
  }
  const vowel = FEMININE.test(subject.shown) ? 'a' : 'o';
  const plural = subject.shown.endsWith('s') && !subject.key.endsWith('s');
  return word.shown.slice(0, -1) + vowel + (plural ? 's' : '');
}

/** Capitals stay on codes and initials, such as `AAA` or `B12`. */
function soften({ shown }: Word): string {
  const pronounceable =
    /^\p{L}{3,}$/u.test(shown) && /[aeiouy]/i.test(shown) && !/^a+$/i.test(shown);
  return pronounceable ? shown.toLowerCase() : shown;
}

/** The words as a person would write them, in sentence case. */
export function displayNameOf(words: readonly Word[], language: 'en' | 'es'): string {
  const subject =
    language === 'es' ? words.find(({ role }) => role === 'noun' || role === 'form') : undefined;
  const name = words
    .map((word) => (word.role === 'unknown' ? soften(word) : agree(word, subject)))
    .join(' ')
    .replace(/( (and|with|in|of|de|con|en|y|a|al|c|pack|pk|&))+$/, '')
    .replaceAll('/ ', '/');
  return name.charAt(0).toUpperCase() + name.slice(1);
}
