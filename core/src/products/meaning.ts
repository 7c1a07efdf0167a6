import type { Size } from '../entities';
import { keysOf, type Lexicon } from './lexicon';
import type { Word } from './lexicon/types';
import type { Reading } from './reading';
import { findStaple, isThing, straysOf, type StapleMatch } from './staples';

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
/** `NARANJA 2L` and `Apple Carton` are drinks, not fruit. */
const NOT_FRESH = new Set(['flavour', 'carton', 'bottle', 'sabor', 'brik', 'botella']);
const FLAVOURED: Word = { key: 'flavoured', shown: '', role: 'qualifier' };
/** Beside these, a number is a percentage of cocoa or fat, or a baby's size or stage. */
const GRADED = new Set(['chocolate', 'lindt', 'mince', 'aptamil', 'dodot', 'huggies', 'pampers']);
/** A number after one of these words is part of the name. */
const NUMBERED = /^(size|stage|talla|etapa|spf|fps|factor|no|num|numero)$/;

const isNumber = (word: Word | undefined): boolean => /^[1-9]\d*$/.test(word?.key ?? '');

const isBranded = (words: readonly Word[]) => words.some(({ role }) => role === 'brand');
const isGraded = (words: readonly Word[]) => words.some(({ key }) => GRADED.has(key));

/** Any staple can be organic or have a maker, and is then another product. */
const isRange = ({ key, role }: Word): boolean =>
  role === 'brand' || key === 'organic' || key === 'ecologico';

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

function dropPuffery(words: readonly Word[], { puffery }: Lexicon): readonly Word[] {
  // A first word that names a thing is the product: `BOLSA BOCADILLO` is a bag.
  const rest = words.filter((word, at) => !puffery.has(word.key) || (at === 0 && isThing(word)));
  return rest.some(isThing) ? rest : words;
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

/** The 6 of `6 Crumpets`, but not the 2 of `2 in 1 Shampoo`. */
function counterOf(words: readonly Word[]): Word | undefined {
  const [first, second] = words.filter(({ role }) => role !== 'brand');
  const counts = isNumber(first) && Number(first?.key) <= MOST_PIECES;
  const graded = first !== words[0] && isGraded(words);
  return counts && !graded && second && !isNumber(second) ? first : undefined;
}

function stapleOf(words: readonly Word[], lexicon: Lexicon): StapleMatch | undefined {
  const plain = words.filter((word) => !isRange(word));
  // After a staple, a last number is what the till left of its size.
  const stump = isNumber(plain.at(-1)) && !isGraded(words) ? plain.pop() : undefined;
  const found = findStaple(plain, lexicon);
  // Where the maker is named, an unknown word is no packer's name.
  if (!found || (isBranded(words) && straysOf(found) > 0)) return undefined;
  if (stump) found.guesses.set(stump, []);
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
  const named = said.filter(isNoSize);
  const unimplied = dropImplied(named, lexicon);
  const telling = dropPuffery(unimplied, lexicon);
  const branded = isBranded(named);
  const found =
    stapleOf(unimplied, lexicon) ??
    stapleOf(telling, lexicon) ??
    (branded ? undefined : stapleOf(named, lexicon));

  const bottled = size?.unit === 'l' || words.some(({ key }) => NOT_FRESH.has(key));
  const flavoured = bottled && !branded && found?.staple.kind === 'produce' ? [FLAVOURED] : [];
  return {
    key: keyOf(found ? [...found.staple.name, ...telling.filter(isRange), ...flavoured] : telling),
    words: words.filter(isNoSize).flatMap((word) => found?.guesses.get(word) ?? word),
    count: counter ? Number(counter.key) : null,
  };
}
