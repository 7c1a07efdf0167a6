import { keysOf, type Lexicon, type Staple } from './lexicon';
import type { Word } from './lexicon/types';
import { isShortFor } from './shortening';

/** A staple that a name stands for, and the name's words with its stumps completed. */
export interface StapleMatch {
  staple: Staple;
  completed: Word[];
}

const nounsOf = (words: readonly Word[]) => keysOf(words.filter(({ role }) => role === 'noun'));
const has = (words: readonly Word[], { key }: Word) => words.some((word) => word.key === key);

/** Spanish tills cut the first word down to its initial, as in `Z. NARANJA`. */
function isStumpOf(stump: Word, full: Word, first: boolean): boolean {
  if (full.key.startsWith(stump.key)) return stump.key.length > 1 || first;
  const vowelless = /^.[^aeiou]{2,}$/.test(stump.key);
  return vowelless && full.key[0] === stump.key[0] && isShortFor(stump.key, full.key);
}

function match(words: readonly Word[], staple: Staple): StapleMatch | undefined {
  const { required, optional } = staple;
  // Beside a single known word, a stump is more likely to be news than to say nothing.
  const wellKnown = words.filter(({ role }) => role !== 'unknown').length > 1;
  const completed: Word[] = [];
  for (const word of words) {
    if (has(required, word) || has(optional, word)) {
      completed.push(word);
      continue;
    }
    if (word.role !== 'unknown') return undefined;
    const full = [...required, ...(wellKnown ? optional : [])].find(
      (one) => !has(words, one) && isStumpOf(word, one, word === words[0] && one === required[0]),
    );
    if (!full) return undefined;
    completed.push({ ...full, expanded: true });
  }
  const named = completed.filter((word) => has(required, word));
  const whole = required.every((word) => has(named, word)) && nounsOf(named) === nounsOf(required);
  return whole ? { staple, completed } : undefined;
}

/** The everyday product that these words name, if they say nothing more and fit no other. */
export function findStaple(words: readonly Word[], lexicon: Lexicon): StapleMatch | undefined {
  const candidates = new Set(words.flatMap(({ key }) => lexicon.staples.get(key) ?? []));
  const [best, ...others] = [...candidates]
    .flatMap((staple) => match(words, staple) ?? [])
    .sort((a, b) => b.staple.required.length - a.staple.required.length);
  const guessed = words.some(({ role }) => role === 'unknown');
  return guessed && others.some(({ staple }) => staple.name !== best?.staple.name)
    ? undefined
    : best;
}
