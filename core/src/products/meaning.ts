import { keysOf, type Lexicon } from './lexicon';
import type { Word } from './lexicon/types';
import type { Reading } from './reading';
import { findStaple } from './staples';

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
/** A number after one of these words is part of the name. */
const NUMBERED = /^(size|stage|talla|etapa|spf|fps|factor|no|num|numero)$/;

const isNumber = (word: Word | undefined): word is Word => /^[1-9]\d*$/.test(word?.key ?? '');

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

/** A weight or volume whose unit the till cut off. */
const isBareMeasure = (word: Word, before: Word | undefined): boolean =>
  /^(\d{3}|\d\d00|[0-2]\.[1-9]\d?)$/.test(word.key) &&
  before !== undefined &&
  !NUMBERED.test(before.key);

function dropNeedless(words: readonly Word[], { implied }: Lexicon): Word[] {
  const needless = words.flatMap(({ key }) => implied.get(key) ?? []);
  return words.filter(
    (word, at) => !needless.includes(word.key) && !isBareMeasure(word, words[at - 1]),
  );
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

export function meaningOf({ words, lexicon }: Reading): Meaning {
  const said = applySynonyms(
    words.filter(({ role }) => role !== 'filler'),
    lexicon,
  );
  const [first] = said;
  const counter = said.length > 1 && isNumber(first) && Number(first.key) <= MOST_PIECES && first;
  const count = counter ? Number(counter.key) : null;
  const telling = dropNeedless(said.slice(counter ? 1 : 0), lexicon);
  const shown = words.filter(
    (word) => !isNumber(word) || telling.includes(word) || !said.includes(word),
  );

  // After a staple, a last number is what the till left of its size.
  const plain = telling.filter(
    (word) => !RANGES.has(word.key) && !(word === telling.at(-1) && isNumber(word)),
  );
  const found = findStaple(plain, lexicon);
  if (!found) return { key: keyOf(telling), words: shown, count };

  return {
    key: keyOf([...found.staple.name, ...telling.filter(({ key }) => RANGES.has(key))]),
    words: shown
      .filter((word) => !isNumber(word) || word !== telling.at(-1))
      .flatMap((word) => found.guesses.get(word) ?? word),
    count,
  };
}
