import { keysOf, type Lexicon, type Staple } from './lexicon';
import { isFiller, isThing } from './lexicon/dictionary';
import { TELLING } from './lexicon/telling';
import type { Word } from './lexicon/types';
import { isShortFor } from './shortening';

export interface StapleMatch {
  staple: Staple;
  /** What each doubtful word turned out to be: a word of the staple's name, or nothing. */
  guesses: Map<Word, Word[]>;
  /** How many words were overlooked to make the match. */
  strays: number;
}

/** A word of a name, with what else it could stand for if the till shortened it. */
interface Doubt {
  word: Word;
  first: boolean;
  /** The words that it is the start of. */
  starts: readonly Word[];
  /** Those or, where there are none, the words that it has some of the letters of. */
  meanings: readonly Word[];
}

/** One staple being tried on one name. */
interface Trial {
  staple: Staple;
  /** The name's words that are the staple's as they stand. */
  sure: readonly Word[];
  language: Lexicon['language'];
}

/** Tills print suppliers' and origins' codes of up to this many letters. */
const CODE_LENGTH = 3;
/** Spanish names end with their packer, whose name may be two words. */
const MOST_STRAYS = { en: 1, es: 2 };
/** An unknown word that ends like these says how the product was prepared or portioned. */
const DESCRIBING = { en: /..(ed|ing|less|free)$/, es: /...([ai]d[ao]?s?|ble|[ae]nte|it[ao]s?)$/ };
const PERCENTAGE = /^(?!0+%)[\d.]+%$/;
/** A tin's format or a strength: `RR125`, `S4`. */
const FORMAT_CODE = /^[a-z]{1,2}\d+$/;

const nounsOf = (words: readonly Word[]) => keysOf(words.filter(({ role }) => role === 'noun'));
const has = (words: readonly Word[], { key }: Word) => words.some((word) => word.key === key);
const tells = ({ key }: Word) => TELLING.has(key);

export const belongsTo = ({ required, optional, incidental }: Staple, word: Word): boolean =>
  has(required, word) ||
  has(optional, word) ||
  incidental.has(word.key) ||
  (PERCENTAGE.test(word.key) && optional.some(({ key }) => key === '%'));

/** Whether all of a staple's name is among these words, with its nouns in order. */
function isNamedBy(words: readonly Word[], { required }: Staple): boolean {
  const named = words.filter((word) => has(required, word));
  return required.every((word) => has(named, word)) && nounsOf(named) === nounsOf(required);
}

function doubtAbout(word: Word, first: boolean, { dictionary }: Lexicon): Doubt {
  const stump = word.role === 'unknown' ? word.key : (word.stump ?? '');
  const starts = dictionary.wordsStarting(stump);
  const meanings =
    starts.length > 0 || stump.length < CODE_LENGTH
      ? starts
      : dictionary.wordsLike(stump, (full) => isShortFor(stump, full));
  return { word, first, starts, meanings };
}

/** The word of the staple's name for which a stump stands. */
function missingWord({ word, first, meanings }: Doubt, { staple, sure, language }: Trial) {
  const { required } = staple;
  if (word.role !== 'unknown' && required.length === 1) return undefined;
  // Tills cut a first word down to its initial, as in `Z. MANZANA` and `L/GRAIN RICE`.
  const isInitial = first && (language === 'es' || word.shown.endsWith('/'));
  if (word.key.length === 1 && !isInitial && required.length <= 2) return undefined;
  return meanings.find((full) => has(required, full) && !has(sure, full));
}

/** Whether a known word is the start of one that the staple may carry: `MANO` for manojo. */
function hidesOptional(word: Word, starts: readonly Word[], staple: Staple): boolean {
  const isWhole = word.key.length < CODE_LENGTH || (isThing(word) && !word.expanded);
  if (isWhole || tells(word)) return false;
  // A group has so many words that a short word or a thing would start one by chance.
  const couldBeChance = isThing(word) || word.key.length <= CODE_LENGTH;
  return starts.some((full) =>
    couldBeChance ? has(staple.optional, full) : belongsTo(staple, full),
  );
}

/** Whether a stump is likeliest to be one of the words that the staple may carry. */
function isOptional({ word, starts, meanings }: Doubt, { staple, sure }: Trial): boolean {
  if (word.telling) return false;
  if (word.role !== 'unknown') return hidesOptional(word, starts, staple);
  // Beside a single word, a stump is more likely to be news than to say nothing.
  const specific = sure.length > 1;
  if (specific && meanings.some((full) => has(staple.optional, full))) return true;
  const isNews = (full: Word) =>
    !belongsTo(staple, full) && (specific ? isThing(full) : tells(full));
  const fits = meanings.some((full) => belongsTo(staple, full));
  return fits && word.key.length >= CODE_LENGTH && !starts.some(isNews);
}

/** Whether an unknown word is only a packer's name, a code or what the till left of a last word. */
function isStray({ word, first, starts }: Doubt, { staple, sure, language }: Trial): boolean {
  const { key, role } = word;
  const specific = (language === 'es' ? sure : staple.required).length > 1;
  const isNumbered = /\d/.test(key) && !(specific && FORMAT_CODE.test(key));
  const saysMore = role !== 'unknown' || isNumbered || DESCRIBING[language].test(key);
  // A staple that had to be guessed at is too unsure to overlook another word for.
  const guessed = !staple.required.every((required) => has(sure, required));
  const isFlavour =
    staple.kind === 'treat' || (staple.kind === 'seasoned' && key.length > CODE_LENGTH);
  if (saysMore || guessed || isFlavour || word.telling) return false;

  const news = starts.filter((full) => !isFiller(full));
  if (!specific) return !first && key.length <= CODE_LENGTH && news.length === 0;
  // English ends with what the product is, and Spanish begins with it.
  if (first === (language === 'es')) return key.length < CODE_LENGTH && news.length === 0;
  if (key.length === 1 && first) return true;
  return key.length < CODE_LENGTH ? !news.some(tells) : news.every(({ role }) => role === 'brand');
}

function match(name: readonly Doubt[], staple: Staple, { language }: Lexicon): StapleMatch[] {
  const words = name.map(({ word }) => word);
  const trial = { staple, sure: words.filter((word) => belongsTo(staple, word)), language };
  const guesses = new Map<Word, Word[]>();
  let strays = 0;
  for (const doubt of name.filter(({ word }) => !trial.sure.includes(word))) {
    const missing = missingWord(doubt, trial);
    guesses.set(doubt.word, missing ? [{ ...missing, expanded: true }] : []);
    if (missing || isOptional(doubt, trial)) continue;
    if (!isStray(doubt, trial)) return [];
    strays += 1;
  }
  const meant = words.flatMap((word) => guesses.get(word) ?? word);
  const fits = isNamedBy(meant, staple) && strays <= MOST_STRAYS[language];
  return fits ? [{ staple, guesses, strays }] : [];
}

/** `VER` is verde after `PIMIENTO`, though it could be the Catalan vermell after `PEBROT`. */
function changesOfTongue({ guesses }: StapleMatch, words: readonly Word[]): number {
  const isVariant = ({ variant }: Word) => variant;
  return words.some(isVariant) ? 0 : [...guesses.values()].flat().filter(isVariant).length;
}

/** The everyday product that these words name, if they say nothing more and fit no other. */
export function findStaple(words: readonly Word[], lexicon: Lexicon): StapleMatch | undefined {
  const surestFirst = (a: StapleMatch, b: StapleMatch) =>
    a.strays - b.strays ||
    a.guesses.size - b.guesses.size ||
    b.staple.required.length - a.staple.required.length ||
    changesOfTongue(a, words) - changesOfTongue(b, words);

  const name = words.map((word, at) => doubtAbout(word, at === 0, lexicon));
  const candidates = new Set(words.flatMap(({ key }) => lexicon.staples.get(key) ?? []));
  const [best, ...others] = [...candidates]
    .flatMap((staple) => match(name, staple, lexicon))
    .sort(surestFirst);
  if (!best?.guesses.size) return best;
  const isRival = (other: StapleMatch) =>
    surestFirst(best, other) === 0 && other.staple.name !== best.staple.name;
  return others.some(isRival) ? undefined : best;
}

/**
 * Puts a staple that other words describe further into its usual wording, and keeps those words:
 * `SAL FINA AHUMADA` is no plain salt, but it is `SAL AHUMADA`.
 */
export function rewordStaple(words: readonly Word[], { staples }: Lexicon): readonly Word[] {
  const isWithin = (staple: Staple) =>
    isNamedBy(words, staple) && words.every((word) => !isThing(word) || belongsTo(staple, word));
  // `SEMI SKIMMED` names milk, unless a word that the lexicon lacks names something else.
  const allKnown = words.every(({ role }) => role !== 'unknown' && role !== 'brand');
  const isPlain = ({ required }: Staple) =>
    required.some(isThing) || (allKnown && required.length > 1);
  const [staple] = words
    .flatMap(({ key }) => staples.get(key) ?? [])
    .filter((one) => isPlain(one) && isWithin(one))
    .sort(
      (a, b) => b.required.length - a.required.length || (keysOf(a.name) < keysOf(b.name) ? -1 : 1),
    );
  return staple ? [...staple.name, ...words.filter((word) => !belongsTo(staple, word))] : words;
}
