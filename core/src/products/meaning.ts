import type { Size } from '../entities';
import { keysOf, type Lexicon } from './lexicon';
import type { Word } from './lexicon/types';
import type { Reading } from './reading';
import { findStaple, type StapleMatch } from './staples';

/** What a name's words come to. */
export interface Meaning {
  /** The same for every wording of one product. Empty where the words say nothing. */
  key: string;
  /** The words to show for it. */
  words: readonly Word[];
  /** The number in `6 Brioche Rolls`. */
  count: number | null;
}

const LONGEST_SYNONYM = 2;
const MOST_PIECES = 240;
/** Any staple can be one of these, and is then another product. */
const RANGES = new Set(['organic', 'ecologico']);
/** `NARANJA 2L` and `Apple Carton` are drinks, not fruit. */
const NOT_FRESH = new Set(['flavour', 'carton', 'bottle', 'sabor', 'brik', 'botella']);
const FLAVOURED: Word = { key: 'flavoured', shown: '', role: 'qualifier' };
/** Beside these, a number is a percentage of cocoa or fat. */
const GRADED = new Set(['chocolate', 'mince']);
/** A number after one of these words is part of the name. */
const NUMBERED = /^(size|stage|talla|etapa|spf|fps|factor|no|num|numero)$/;

const isNumber = (word: Word | undefined): boolean => /^[1-9]\d*$/.test(word?.key ?? '');

function applySynonyms(words: readonly Word[], { synonyms }: Lexicon): Word[] {
  const result: Word[] = [];
  for (let at = 0; at < words.length;) {
    let phrase = words.slice(at, at + LONGEST_SYNONYM);
    if (!synonyms.has(keysOf(phrase))) phrase = phrase.slice(0, 1);
    result.push(...(synonyms.get(keysOf(phrase)) ?? phrase));
    at += phrase.length;
  }
  return result;
}

/** A weight or volume whose unit the till cut off, or an article number. */
const isBareMeasure = (word: Word, before: Word | undefined): boolean =>
  /^(\d{3}|\d\d00|\d{5,}|33|[0-2]\.[1-9]\d?)$/.test(word.key) &&
  before !== undefined &&
  !NUMBERED.test(before.key);

function dropImplied(words: readonly Word[], { implied }: Lexicon): Word[] {
  const needless = words.flatMap(({ key }) => implied.get(key) ?? []);
  return words.filter(({ key }) => !needless.includes(key));
}

/** Words that the lexicon lacks lose a plural s too. */
const stemOf = ({ key, role }: Word): string =>
  role === 'unknown' ? key.replace(/(?<=..[^s])s$/, '') : key;

/** Joins `sin` and `free` to what they deny, so that sorting cannot move them to another word. */
function bindDenials(words: readonly Word[]): Word[] {
  const bound: Word[] = [];
  words.forEach((word, at) => {
    const before = bound.at(-1);
    const denies = before?.key === 'sin' || (word.key === 'free' && words[at + 1]?.key !== 'range');
    if (before && denies) {
      bound[bound.length - 1] = { ...word, key: `${before.key}-${word.key}`, role: 'qualifier' };
    } else {
      bound.push(word);
    }
  });
  return bound;
}

function keyOf(words: readonly Word[]): string {
  const bound = bindDenials(words);
  const nouns = bound.filter(({ role }) => role === 'noun').map(stemOf);
  const others = bound.filter(({ role }) => role !== 'noun').map(stemOf);
  return [...new Set([...others.sort(), ...nouns])].join(' ');
}

/** The 6 of `6 Brioche Rolls`, but not the 2 of `2 in 1 Shampoo`. */
function counterOf([first, second]: readonly Word[]): Word | undefined {
  const counts = isNumber(first) && Number(first?.key) <= MOST_PIECES;
  return counts && second && !isNumber(second) ? first : undefined;
}

function stapleOf(words: readonly Word[], lexicon: Lexicon): StapleMatch | undefined {
  const plain = words.filter(({ key }) => !RANGES.has(key));
  const last = plain.at(-1);
  if (!last || !isNumber(last) || plain.some(({ key }) => GRADED.has(key))) {
    return findStaple(plain, lexicon);
  }
  // After a staple, a last number is what the till left of its size.
  const found = findStaple(plain.slice(0, -1), lexicon);
  found?.guesses.set(last, []);
  return found;
}

export function meaningOf({ words, lexicon }: Reading, size: Size | null): Meaning {
  const said = applySynonyms(
    words.filter(({ role }) => role !== 'filler'),
    lexicon,
  );
  const counter = counterOf(said);
  const sizes = said.filter((word, at) => word === counter || isBareMeasure(word, said[at - 1]));
  const isNoSize = (word: Word) => !sizes.includes(word);
  const telling = dropImplied(said.filter(isNoSize), lexicon);
  const found = stapleOf(telling, lexicon);
  const ranges = telling.filter(({ key }) => RANGES.has(key));
  const bottled = size?.unit === 'l' || words.some(({ key }) => NOT_FRESH.has(key));
  if (bottled && found?.staple.kind === 'produce') ranges.push(FLAVOURED);
  return {
    key: keyOf(found ? [...found.staple.name, ...ranges] : telling),
    words: words.filter(isNoSize).flatMap((word) => found?.guesses.get(word) ?? word),
    count: counter ? Number(counter.key) : null,
  };
}
