import { distance } from 'fastest-levenshtein';

import { englishLexicon, spanishLexicon } from './lexicon';
import { TELLING } from './lexicon/telling';
import type { Role } from './lexicon/types';

/** How likely a product is to stay the same when its name gains a word of each role. */
const WITH_EXTRA: Record<Role, number> = {
  filler: 1,
  pack: 1,
  label: 1,
  unknown: 0.8,
  brand: 0.75,
  qualifier: 0.65,
  form: 0,
  noun: 0,
};
const MISSPELT = 0.9;
const LETTERS_PER_SLIP = 5;
const SHORTEST_CUT = 3;

function roleOf(key: string): Role {
  if (/^\d|-/.test(key)) return 'qualifier';
  const spelt = (word: { key: string }) => word.key === key;
  const word =
    englishLexicon().dictionary.get(key)?.find(spelt) ??
    spanishLexicon().dictionary.get(key)?.find(spelt);
  return word?.role ?? 'unknown';
}

/** How alike two names are when one has this word and the other has nothing in its place. */
export const likenessWithExtra = (key: string): number =>
  TELLING.has(key) || key.includes('-') ? 0 : WITH_EXTRA[roleOf(key)];

/** How alike two names are when one has `a` where the other has `b`. */
export function likenessWithSwap(a: string, b: string): number {
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  const cut = short.length >= SHORTEST_CUT && long.startsWith(short);
  const misspelt = cut || distance(a, b) <= short.length / LETTERS_PER_SLIP;
  return misspelt && (roleOf(a) === 'unknown' || roleOf(b) === 'unknown') ? MISSPELT : 0;
}
