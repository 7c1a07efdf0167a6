import { fold, isFiller, isThing, type Dictionary } from './lexicon/dictionary';
import type { Word } from './lexicon/types';
import { isShortFor, skeletonOf } from './shortening';

/** Fewer letters than this could be the start of too many words that the lexicon lacks. */
const SHORTEST_CUT = 5;
const SHORTEST_PART = 4;
const SHORTEST_STUMP = 3;
/** A shorter word that can be pronounced is more likely to be whole than to lack a vowel. */
const LONG_WORD = 7;
const WORD_START =
  /^(.|[bcfgps]l|[bcdfgptw]r|[cpstw]hr?|s[ckmnpqtw]|[dt]w|[gk]n|ll|s[cpt][hlr])?[aeiouy]./;
const WORD_END =
  /[aeiouy](.|(.)\2|[lnr][cdgkpt]|l[fm]|r[bflmn]|m[bp]|[cs][kt]|sp|[fpx]t|[nrt]?[cgst]ht?|w[kln])?s?$/;
const CROWDED = /[aeiouy][^aeiouy]{3,}[aeiouy]/;

const lacksVowels = (spelling: string): boolean =>
  !WORD_START.test(spelling) || !WORD_END.test(spelling) || CROWDED.test(spelling);

/** The one word that all of these are forms of, or else the one everyday word among them. */
function soleWord(words: readonly Word[]): Word[] | undefined {
  const everyday = words.filter(({ rare }) => !rare);
  const [first, ...others] = everyday.length > 0 ? everyday : words;
  if (!first || others.some(({ key }) => key !== first.key)) return undefined;
  return [{ ...first, expanded: true }];
}

function completeCut({ key, cut }: Word, dictionary: Dictionary): Word[] | undefined {
  // Where PIM is known to stand for pimiento, so does PIMIE.
  for (let length = key.length - 1; length >= SHORTEST_STUMP; length -= 1) {
    const [usual, ...more] = dictionary.get(key.slice(0, length)) ?? [];
    if (usual?.expanded && more.length === 0 && fold(usual.shown).startsWith(key)) return [usual];
  }
  if (key.length < SHORTEST_PART) return undefined;
  const starts = dictionary
    .wordsStarting(key)
    .filter(({ role }) => cut === true || role !== 'label');
  if (key.length >= SHORTEST_CUT) return soleWord(starts);

  // Four letters are too few to tell a proper name by.
  const fulls = starts.filter(({ role }) => role !== 'brand' && role !== 'label');
  const nearlyWhole = /[^aeiou]$/.test(key) && fulls[0]?.key.length === key.length + 1;
  return cut || nearlyWhole ? soleWord(fulls) : undefined;
}

function restoreVowels(short: string, dictionary: Dictionary): Word[] | undefined {
  const gapped = lacksVowels(short);
  if (short.length < (gapped ? SHORTEST_STUMP : LONG_WORD)) return undefined;
  // It may only have been cut, and then it could be any of the words that it starts.
  if (dictionary.wordsStarting(short).length > 0) return undefined;
  const skeleton = skeletonOf(short);
  const having = (fits: (full: string) => boolean) =>
    dictionary.wordsLike(short, (full) => isShortFor(short, full) && fits(full));

  const whole = having((full) => skeletonOf(full) === skeleton && full.length <= 2 * short.length);
  if (whole.length > 0 || !gapped || skeleton.length < SHORTEST_PART) return soleWord(whole);
  // The till has also cut the word short, or dropped a consonant from its middle.
  return (
    soleWord(having((full) => skeletonOf(full).startsWith(skeleton))) ??
    soleWord(having((full) => short.length >= SHORTEST_CUT && full.at(-1) === short.at(-1)))
  );
}

function splitInTwo(joined: string, dictionary: Dictionary): Word[] | undefined {
  for (let at = SHORTEST_PART; at <= joined.length - SHORTEST_PART; at += 1) {
    const [first, second] = [joined.slice(0, at), joined.slice(at)].map((part) =>
      dictionary.get(part),
    );
    const words = first && second && [...first, ...second];
    if (words?.every((word) => !word.expanded)) return words;
  }
  return undefined;
}

/** `BCOS`, where `BCO` is known to stand for blanco. */
function expandPlural(plural: string, dictionary: Dictionary): readonly Word[] | undefined {
  if (plural.length <= SHORTEST_STUMP || !plural.endsWith('s')) return undefined;
  if (dictionary.wordsStarting(plural).length > 0) return undefined;
  const words = dictionary.get(plural.slice(0, -1));
  return words?.every(({ expanded }) => expanded) ? words : undefined;
}

/** What an unknown word stands for, if a till cut it, dropped its vowels or joined two words. */
export const unshorten = (word: Word, dictionary: Dictionary): readonly Word[] | undefined =>
  completeCut(word, dictionary) ??
  expandPlural(word.key, dictionary) ??
  restoreVowels(word.key, dictionary) ??
  splitInTwo(word.key, dictionary);

/** A cut word too short to be sure of: the one word that it starts, or else the one thing. */
export function likeliestCompletion({ key, role, cut }: Word, dictionary: Dictionary) {
  if (role !== 'unknown' || !cut || key.length < SHORTEST_STUMP) return undefined;
  const starts = dictionary
    .wordsStarting(key)
    .filter((word) => !isFiller(word) && word.role !== 'brand');
  return (soleWord(starts) ?? soleWord(starts.filter(isThing)))?.[0];
}

/** A name of several words, some of them shortened: `HIGHLND SPRING`, `BOSQUE VER`. */
export function unshortenPhrase(keys: readonly string[], dictionary: Dictionary) {
  const isWhole = (key: string) => dictionary.get(key)?.every(({ expanded }) => !expanded);
  const fits = (full: string, at: number) => {
    const key = keys[at] ?? '';
    const mayBeShort = key.length >= SHORTEST_STUMP && full.startsWith(key.charAt(0));
    return key === full || (mayBeShort && isShortFor(key, full) && !isWhole(key));
  };
  const phrase = dictionary
    .phrasesLike(keys[0] ?? '')
    .find((parts) => parts.every(fits) && parts.some((part, at) => part === keys[at]));
  const words = phrase && dictionary.get(phrase.join(' '));
  return words && { words, length: phrase.length };
}

/** English tills put a slash for the middle of a word: `C/FLOWER`, `G/FRUIT`. */
export function unslash(initial: string, end: string, dictionary: Dictionary): Word[] | undefined {
  if (end.length < SHORTEST_PART) return undefined;
  const fits = (full: string) => full.length > end.length + 1 && full.endsWith(end);
  return soleWord(dictionary.wordsLike(initial, fits));
}
