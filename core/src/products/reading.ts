import { englishLexicon, spanishLexicon, type Lexicon } from './lexicon';
import { fold, isFiller, isThing } from './lexicon/dictionary';
import type { Word } from './lexicon/types';
import { unshorten, unshortenPhrase, unslash } from './unshorten';

/** A name as words of one language, with abbreviations expanded. */
export interface Reading {
  lexicon: Lexicon;
  words: readonly Word[];
}

/** The language that explains more of a name, and the other unless only the first explains it all. */
type Readings = readonly [likelier: Reading, other?: Reading];

const TOKEN = /\d+(?:[.,]\d+)? ?%|\d+[.,'/]\d+|\p{L}\/|[\p{L}\p{M}\d]+(?:['’][sS]\b)?|&/gu;
const LONGEST_PHRASE = 4;
const PARTICLE = 3;
const SHORTEST_LOAN = 4;
/** No till cuts its names shorter than this. */
const NARROWEST_TILL = 12;
/** Spanish tills print accents, and a full stop after a word that they cut. */
const SPANISH_PRINT = /[a-z]{3}\.(?!\.)|[áíóúñ]/i;
/** Lidl in Spain prints `Label/Name`. */
const LABELLED = /^([^/]{3,})\/([A-ZÁÉÍÓÚ][a-zà-ÿ].*)$/;

function tokenOf(shown: string, cut: boolean): Word {
  if (shown === '&') return { key: 'and', shown, role: 'filler' };
  if (!/^[\d.,'/% ]+$/.test(shown)) return { key: fold(shown), shown, role: 'unknown', cut };
  return { key: shown.replace(' ', '').replace(/[,']/, '.'), shown, role: 'qualifier' };
}

function tokensOf(name: string): Word[] {
  const spaced = name
    .replace(/\s[\p{L}\d]{1,2}(\.\.\.|…)\s*$/u, '')
    .replace(/([.,']\d)[º°]/, '$1')
    .replace(/\bN[º°.] ?(?=\d)/i, 'No ')
    .replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1 $2')
    .replace(/(\p{L}{3})(\d+)\b/gu, '$1 $2')
    .replace(/\b([1-9]\d*)(\p{L}{3})/gu, '$1 $2');
  return [...spaced.matchAll(TOKEN)].map(({ 0: shown, index }) => {
    const next = spaced.charAt(index + shown.length);
    return tokenOf(shown, next === '.' || (next === '' && name.length >= NARROWEST_TILL));
  });
}

/** The longest phrase that the dictionary has at the start of `tokens`. */
function phraseAt(tokens: readonly Word[], { dictionary, language }: Lexicon) {
  const keys = tokens.map(({ key }) => key);
  const [first = '', second = ''] = keys;
  const longest = dictionary.startsPhrase(first) ? keys.length : 1;
  for (let length = longest; length > 1; length -= 1) {
    const words = dictionary.get(keys.slice(0, length).join(' '));
    if (words) return { words, length };
  }
  const shortened = unshortenPhrase(keys, dictionary);
  if (shortened) return shortened;
  const printed = tokens[0]?.shown.toLowerCase() ?? '';
  const slashed = language === 'en' && printed.endsWith('/') && unslash(first, second, dictionary);
  if (slashed) return { words: slashed, length: 2 };
  // Otherwise a letter and a slash stand for a particle: `S/` for sin, `W/` for with.
  const words = dictionary.get(printed) ?? dictionary.get(first);
  return words && { words, length: 1 };
}

/** Keeps what was printed where its neighbours may show it to be short for another word. */
function withStump(words: readonly Word[], { key, cut }: Word): readonly Word[] {
  const [word, ...more] = words;
  const mayBeShort = word && more.length === 0 && (word.expanded ?? word.rare ?? cut);
  return mayBeShort ? [{ ...word, stump: key }] : words;
}

function readAlone(token: Word, listed: readonly Word[] | undefined, last: boolean) {
  if (!listed || token.role !== 'unknown') return [token];
  // No name ends with `a` or `de`, so such an end is what the till left of a word.
  const isParticle = token.key.length <= PARTICLE && listed.every(({ role }) => role === 'filler');
  return last && token.cut && isParticle ? [token] : withStump(listed, token);
}

function lookUp(tokens: readonly Word[], lexicon: Lexicon): Reading {
  const words: Word[] = [];
  let next = 0;
  tokens.forEach((token, at) => {
    if (at < next) return;
    const phrase = phraseAt(tokens.slice(at, at + LONGEST_PHRASE), lexicon);
    next = at + (phrase?.length ?? 1);
    const isFirst = words.every(({ role }) => role === 'label');
    const isLabel = (isFirst ? lexicon.ownPrefixes : lexicon.ownSuffixes).has(token.key);
    if (phrase && phrase.length > 1) words.push(...phrase.words);
    else if (!isLabel) words.push(...readAlone(token, phrase?.words, next === tokens.length));
  });
  return { lexicon, words };
}

function guessUnknown({ lexicon, words }: Reading): Reading {
  const guess = (word: Word) => withStump(unshorten(word, lexicon.dictionary) ?? [word], word);
  return { lexicon, words: words.flatMap((one) => (one.role === 'unknown' ? guess(one) : one)) };
}

/** A word that only the other language has, such as `TIKKA` after `POLLO`, is no packer's name. */
function borrow({ lexicon, words }: Reading, { dictionary }: Lexicon): Reading {
  const isLoan = ({ key, role }: Word) =>
    role === 'unknown' &&
    key.length >= SHORTEST_LOAN &&
    lexicon.dictionary.wordsStarting(key).length === 0 &&
    dictionary.get(key)?.every((word) => !isFiller(word) && !word.expanded);
  return {
    lexicon,
    words: words.map((word) => (isLoan(word) ? { ...word, telling: true } : word)),
  };
}

/** An initial counts for half, since it says little about the language. */
const unknownLetters = ({ words }: Reading): number =>
  words.reduce((sum, { key, role }) => sum + (role === 'unknown' ? key.length - 0.5 : 0), 0);

function readInEitherLanguage(name: string): Readings {
  const tokens = tokensOf(name);
  const english = lookUp(tokens, englishLexicon());
  const spanish = lookUp(tokens, spanishLexicon());
  const [whole, alsoWhole] = [english, spanish].filter((one) => unknownLetters(one) === 0);
  if (whole) return [whole, alsoWhole];

  const [guessedEnglish, guessedSpanish] = [guessUnknown(english), guessUnknown(spanish)];
  const englishDoubt = unknownLetters(english) + unknownLetters(guessedEnglish);
  const spanishDoubt = unknownLetters(spanish) + unknownLetters(guessedSpanish);
  const inEnglish = borrow(guessedEnglish, spanish.lexicon);
  const inSpanish = borrow(guessedSpanish, english.lexicon);
  const isSpanish =
    spanishDoubt === englishDoubt ? SPANISH_PRINT.test(name) : spanishDoubt < englishDoubt;
  return isSpanish ? [inSpanish, inEnglish] : [inEnglish, inSpanish];
}

/** Reads what follows an own label that the lists lack. */
function readPastLabel(name: string): Readings | undefined {
  const [, label, rest] = LABELLED.exec(name) ?? [];
  if (!label || !rest) return undefined;
  const { words } = lookUp(tokensOf(label), spanishLexicon());
  const isUnlisted = words.every((word) => word.role === 'unknown' || isFiller(word));
  const [reading] = readInEitherLanguage(rest);
  const isSpanishThing = reading.lexicon.language === 'es' && reading.words.some(isThing);
  return isUnlisted && isSpanishThing ? [reading] : undefined;
}

export const readName = (name: string): Readings =>
  readPastLabel(name) ?? readInEitherLanguage(name);
