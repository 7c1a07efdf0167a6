import { keysOf, type Lexicon, type Staple } from './lexicon';
import { TELLING } from './lexicon/telling';
import type { Word } from './lexicon/types';
import { isShortFor } from './shortening';

export interface StapleMatch {
  staple: Staple;
  /** What each unknown word turned out to be: a word of the staple's, or nothing. */
  guesses: Map<Word, Word[]>;
}

/** Tills print suppliers' and origins' codes of up to this many letters. */
const CODE_LENGTH = 3;

const nounsOf = (words: readonly Word[]) => keysOf(words.filter(({ role }) => role === 'noun'));
const has = (words: readonly Word[], { key }: Word) => words.some((word) => word.key === key);
export const isThing = ({ role }: Word) => role === 'noun' || role === 'form';

function isStumpOf({ key }: Word, full: string): boolean {
  if (full.startsWith(key)) return true;
  return key.length > 2 && key[0] === full[0] && isShortFor(key, full);
}

/** Whether a word could be the start of one that makes another product of a staple. */
function mayTell(word: Word, { dictionary }: Lexicon, tells: (word: Word) => boolean): boolean {
  return dictionary
    .fullWordsLike(word.key)
    .some((full) => full.startsWith(word.key) && dictionary.get(full)?.some(tells));
}

/** Whether an unknown word is only a packer's name, a code or what the till left of a last word. */
function isStray(word: Word, first: boolean, staple: Staple, lexicon: Lexicon): boolean {
  if (staple.kind === 'treat' || /\d/.test(word.key)) return false;
  const { length } = word.key;
  const specific = staple.required.length > 1;
  if (!specific) return length === CODE_LENGTH && !first && !mayTell(word, lexicon, () => true);
  if (length === 1 && first) return lexicon.language === 'en';
  if (length < CODE_LENGTH) return !mayTell(word, lexicon, (one) => TELLING.has(one.key));

  // English ends with what the product is, and Spanish begins with it.
  const couldBeHead = first === (lexicon.language === 'es');
  return !couldBeHead && !mayTell(word, lexicon, (one) => isThing(one) || TELLING.has(one.key));
}

function guess(word: Word, words: readonly Word[], staple: Staple, lexicon: Lexicon) {
  const first = word === words[0];
  const fits = (full: Word) => !has(words, full) && isStumpOf(word, full.key);
  // Spanish tills cut the first word down to its initial, as in `Z. NARANJA`.
  const initialAllowed = (first && lexicon.language === 'es') || staple.required.length > 2;
  const required = word.key.length > 1 || initialAllowed ? staple.required.find(fits) : undefined;
  // Beside a single word, a short stump is more likely to be news than to say nothing.
  const optionalAllowed = staple.required.length > 1 || word.key.length >= CODE_LENGTH;
  const full = required ?? (optionalAllowed ? staple.optional.find(fits) : undefined);
  if (full) return required || word.key.length > 1 ? [{ ...full, expanded: true }] : [];
  return isStray(word, first, staple, lexicon) ? [] : undefined;
}

function match(words: readonly Word[], staple: Staple, lexicon: Lexicon): StapleMatch | undefined {
  const { required, optional } = staple;
  const unknown = words.filter((word) => !has(required, word) && !has(optional, word));
  if (unknown.some(({ role }) => role !== 'unknown')) return undefined;

  const guesses = new Map<Word, Word[]>();
  for (const word of unknown) {
    const meant = guess(word, words, staple, lexicon);
    if (!meant) return undefined;
    guesses.set(word, meant);
  }
  const named = words
    .flatMap((word) => guesses.get(word) ?? word)
    .filter((one) => has(required, one));
  const whole = required.every((word) => has(named, word)) && nounsOf(named) === nounsOf(required);
  // A staple that had to be guessed at is too unsure to overlook another word for.
  const strays = straysOf({ staple, guesses });
  const sure = strays === 0 || (strays === 1 && required.every((word) => has(words, word)));
  return whole && sure ? { staple, guesses } : undefined;
}

/** How many words were overlooked to make the match. */
export const straysOf = ({ guesses }: StapleMatch): number =>
  [...guesses.values()].filter((meant) => meant.length === 0).length;

/** The everyday product that these words name, if they say nothing more and fit no other. */
export function findStaple(words: readonly Word[], lexicon: Lexicon): StapleMatch | undefined {
  const candidates = new Set(words.flatMap(({ key }) => lexicon.staples.get(key) ?? []));
  const matches = [...candidates].flatMap((staple) => match(words, staple, lexicon) ?? []);
  const explained = matches.filter((one) => straysOf(one) === 0);
  const [best, ...others] = (explained.length > 0 ? explained : matches).sort(
    (a, b) => b.staple.required.length - a.staple.required.length,
  );
  const rivalled = others.some(({ staple }) => staple.name !== best?.staple.name);
  return best?.guesses.size && rivalled ? undefined : best;
}
