import { fold, isThing } from './lexicon/dictionary';
import type { Word } from './lexicon/types';
import type { Reading } from './reading';

const FEMININE = /(as?|ión|iones)$|^(leche|llet|carne|carn|miel|sal|nuez|nueces|col|coliflor)$/;
const PARTICLES = '(and|with|in|of|de|con|amb|en|y|a|al|no|&)';
const LOOSE_ENDS = new RegExp(`^(of|de) |( ${PARTICLES})+$`, 'g');

/** An adjective that the till cut short takes the gender and number of what it describes. */
function agree(word: Word, subject: Word | undefined): string {
  const describes = word.role === 'qualifier' || word.role === 'filler';
  if (!subject || !describes || !word.shown.endsWith('o')) return word.shown;
  const vowel = FEMININE.test(subject.shown) ? 'a' : 'o';
  const plural = subject.shown.endsWith('s') && !subject.key.endsWith('s');
  return word.shown.slice(0, -1) + vowel + (plural ? 's' : '');
}

/** Capitals stay on codes and initials, such as `AAA` or `B12`. */
function soften(shown: string): string {
  const letters = shown.replace(/['’]s$/i, '');
  const pronounceable =
    /^\p{L}{3,}$/u.test(letters) && /[aeiouy]/i.test(fold(letters)) && !/^a+$/i.test(letters);
  return pronounceable ? shown.toLowerCase() : shown;
}

function spellInSpanish(word: Word, at: number, { words, lexicon }: Reading): string {
  const subject = words.slice(0, at).find(isThing);
  if (word.expanded) return agree(word, subject);
  // A Spanish word that lost its end can look Catalan: `VINO BLANC`.
  const isCut = word.variant && word.stump && word.key.startsWith(word.stump);
  const inSpanish = subject && fold(subject.shown).startsWith(subject.key);
  const [full] = (isCut && inSpanish && lexicon.dictionary.get(word.key)) || [];
  return full ? agree(full, subject) : word.shown;
}

/** `MUSH` is mushrooms, but `MUSH SOUP` is mushroom soup. */
function spellInEnglish(word: Word, next: Word | undefined): string {
  const describesNext = word.expanded && next !== undefined && isThing(next);
  return describesNext && word.shown === `${word.key}s` ? word.key : word.shown;
}

function spell(word: Word, at: number, reading: Reading): string {
  if (word.role === 'unknown') return soften(word.shown);
  if (/^[^aeinoy]$/.test(word.shown)) return word.shown.toUpperCase();
  return reading.lexicon.language === 'es'
    ? spellInSpanish(word, at, reading)
    : spellInEnglish(word, reading.words[at + 1]);
}

/** The words as a person would write them, in sentence case and without the pack. */
export function displayNameOf({ words, lexicon }: Reading): string {
  const shown = words
    .filter(({ role }) => role !== 'label')
    .filter(({ role }, at) => role !== 'pack' || at === 0);
  const name = shown
    .map((word, at) => spell(word, at, { words: shown, lexicon }))
    .join(' ')
    .replace(LOOSE_ENDS, '')
    .replaceAll('/ ', '/');
  return name.charAt(0).toUpperCase() + name.slice(1);
}
