import { englishLexicon, spanishLexicon, type Lexicon } from './lexicon';
import { fold, type Dictionary } from './lexicon/dictionary';
import type { Word } from './lexicon/types';
import { isShortFor, skeletonOf } from './shortening';

/** A name as words of one language, with abbreviations expanded and own labels left out. */
export interface Reading {
  lexicon: Lexicon;
  words: readonly Word[];
}

const TOKEN = /\d+(?:[.,]\d+)? ?%|\d+[.,/]\d+|\p{L}\/|[\p{L}\p{M}\d]+(?:['’][sS]\b)?|&/gu;
const LONGEST_PHRASE = 4;
/** Fewer letters than this could be the start of too many words that the lexicon lacks. */
const SHORTEST_CUT = 5;
const SHORTEST_PART = 4;
/** A shorter word that can be pronounced is more likely to be whole than to lack a vowel. */
const LONG_WORD = 7;
const UNPRONOUNCEABLE = /^.[^aeiouy]{2,}y?$|^([^aeiouyl])\1|[^aeiouy]{3}[aeiouy]|[^aeiouy]{4}/;

function tokenOf(shown: string): Word {
  if (shown === '&') return { key: 'and', shown, role: 'filler' };
  if (!/^[\d.,/% ]+$/.test(shown)) return { key: fold(shown), shown, role: 'unknown' };
  return { key: shown.replace(' ', '').replace(',', '.'), shown, role: 'qualifier' };
}

function tokensOf(name: string): Word[] {
  const spaced = name
    .replace(/\s\p{L}{1,2}(\.\.\.|…)\s*$/u, '')
    .replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1 $2')
    .replace(/(\p{L}{3})(\d+)\b/gu, '$1 $2')
    .replace(/\b([1-9]\d*)(\p{L}{3})/gu, '$1 $2');
  return (spaced.match(TOKEN) ?? []).map(tokenOf);
}

/** The longest phrase that the dictionary has at the start of `tokens`. */
function phraseAt(tokens: readonly Word[], dictionary: Dictionary) {
  const keys = tokens.map(({ key }) => key);
  const [first = ''] = keys;
  const longest = dictionary.startsPhrase(first) ? keys.length : 1;
  for (let length = longest; length > 1; length -= 1) {
    const words = dictionary.get(keys.slice(0, length).join(' '));
    if (words) return { words, length };
  }
  // A letter and a slash stand for a particle: `S/` for sin, `W/` for with.
  const words = dictionary.get(tokens[0]?.shown.toLowerCase() ?? '') ?? dictionary.get(first);
  return words && { words, length: 1 };
}

function lookUp(tokens: readonly Word[], lexicon: Lexicon): Reading {
  const words: Word[] = [];
  let next = 0;
  tokens.forEach((token, at) => {
    if (at < next) return;
    const phrase = phraseAt(tokens.slice(at, at + LONGEST_PHRASE), lexicon.dictionary);
    next = at + (phrase?.length ?? 1);
    const alone = next === at + 1;
    if (alone && words.length === 0 && lexicon.ownPrefixes.has(token.key)) return;
    words.push(...(!phrase || (alone && token.role !== 'unknown') ? [token] : phrase.words));
  });
  return { lexicon, words };
}

/** The one word that all of these spellings are forms of. */
function soleWord(spellings: readonly string[], dictionary: Dictionary): Word[] | undefined {
  const [first, ...others] = spellings.flatMap((spelling) => dictionary.get(spelling) ?? []);
  if (!first || others.some(({ key }) => key !== first.key)) return undefined;
  return [{ ...first, expanded: true }];
}

function completeCut(cut: string, dictionary: Dictionary): Word[] | undefined {
  const fulls = dictionary.fullWordsLike(cut).filter((full) => full.startsWith(cut));
  // Where PIM is known to stand for pimiento, so does PIMI.
  const usual = dictionary.get(cut.slice(0, SHORTEST_PART - 1))?.find((word) => word.expanded);
  if (usual && fold(usual.shown).startsWith(cut)) return [usual];
  const nearlyWhole = /...[^aeiou]$/.test(cut) && fulls[0]?.length === cut.length + 1;
  return cut.length >= SHORTEST_CUT || nearlyWhole ? soleWord(fulls, dictionary) : undefined;
}

function restoreVowels(short: string, dictionary: Dictionary): Word[] | undefined {
  if (!UNPRONOUNCEABLE.test(short) && short.length < LONG_WORD) return undefined;
  const fulls = dictionary
    .fullWordsLike(short)
    .filter((full) => isShortFor(short, full) && skeletonOf(full) === skeletonOf(short));
  return soleWord(fulls, dictionary);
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

function guessUnknown({ lexicon, words }: Reading): Reading {
  const { dictionary } = lexicon;
  const guess = ({ key }: Word) =>
    completeCut(key, dictionary) ?? restoreVowels(key, dictionary) ?? splitInTwo(key, dictionary);
  return {
    lexicon,
    words: words.flatMap((word) => (word.role === 'unknown' ? (guess(word) ?? word) : word)),
  };
}

/** An initial counts for half, since it says little about the language. */
const unknownLetters = ({ words }: Reading): number =>
  words.reduce((sum, { key, role }) => sum + (role === 'unknown' ? key.length - 0.5 : 0), 0);

/** Reads a name in whichever language explains more of it. */
export function readName(name: string): Reading {
  const tokens = tokensOf(name);
  const english = lookUp(tokens, englishLexicon());
  if (unknownLetters(english) === 0) return english;
  const spanish = lookUp(tokens, spanishLexicon());
  if (unknownLetters(spanish) === 0) return spanish;

  const [guessedEnglish, guessedSpanish] = [guessUnknown(english), guessUnknown(spanish)];
  const englishDoubt = unknownLetters(english) + unknownLetters(guessedEnglish);
  const spanishDoubt = unknownLetters(spanish) + unknownLetters(guessedSpanish);
  return spanishDoubt < englishDoubt ? guessedSpanish : guessedEnglish;
}
