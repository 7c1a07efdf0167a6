import { expansionOf, isLexiconWord, isShortFor } from '@capazo/core/products';
import { distance } from 'fastest-levenshtein';

import { glossaryOf, otherGlossaries, type Glossary, type Language } from './glossary';
import { isWord, lettersOf, longestWordAtStart, splitIntoWords } from './spelling';

/** One printed word, and what it may stand for. */
export interface Token {
  text: string;
  /** Glossary words, each with how sure it is, from 0 to 1. */
  readings: ReadonlyMap<string, number>;
  /** It is a word as it stands, so it is no stump of another. */
  whole: boolean;
  /** It only says what the product comes with or lacks: tuna in OIL, SUGAR free gum. */
  aside: boolean;
}

const PARTICLES = new Set('and of the for n au aux du de del d el la los las y e i a'.split(' '));
const BEGINS_ASIDE = new Set('with in con en al amb sabor sin sense para'.split(' '));

const SURENESS = { vowelless: 0.8, misread: 0.7, cut: 0.9, shortened: 0.5 };
const SHORTEST_STUMP = 3;
const SHORTEST_MISREAD = 5;
/** A stump this long is as good as sure of its word. */
const TELLING_STUMP = 5;
const LONG_WORD = 9;
/** How much likelier a stump is to be an everyday word than a rare one. */
const EVERYDAY_ODDS = 4;

/** Shares one degree of sureness among the words that a spelling could be. */
function share(words: readonly string[], sureness: number, language: Language): [string, number][] {
  const odds = (word: string) => (isLexiconWord(word, language) ? EVERYDAY_ODDS : 1);
  const total = words.reduce((sum, word) => sum + odds(word), 0);
  return words.map((word) => [word, sureness * Math.sqrt(odds(word) / total)]);
}

function guessesFor(text: string, glossary: Glossary, language: Language): [string, number][] {
  if (text.length < SHORTEST_STUMP) return [];
  const alike = glossary.wordsWithInitialOf(text);
  const isOnlyBrand = (word: string) =>
    glossary.termsWith(word).every(({ tier }) => tier === 'brands');
  const cut = alike.filter(
    (word) => word.startsWith(text) && (text.length > SHORTEST_STUMP || !isOnlyBrand(word)),
  );
  if (cut.length > 0) {
    return share(cut, SURENESS.cut * Math.min(1, text.length / TELLING_STUMP), language);
  }

  const singular = text.replace(/(?<=...)s$/, '');
  const vowelless = [...new Set([text, singular])].flatMap((form) =>
    glossary.wordsWithSkeletonOf(form).filter((word) => isShortFor(form, word)),
  );
  if (vowelless.length > 0) return share(vowelless, SURENESS.vowelless, language);

  const slips = text.length < SHORTEST_MISREAD ? 0 : text.length < LONG_WORD ? 1 : 2;
  const misread = alike.filter(
    (word) =>
      Math.abs(word.length - singular.length) <= slips &&
      Math.min(distance(word, text), distance(word, singular)) <= slips,
  );
  if (misread.length > 0) return share(misread, SURENESS.misread, language);

  const shortened = alike.filter(
    (word) => word.length <= 2 * singular.length && isShortFor(singular, word),
  );
  return text.length > SHORTEST_STUMP ? share(shortened, SURENESS.shortened, language) : [];
}

/** Another language's short words are more likely to be stumps of this one's. */
const isForeignWord = (text: string, language: Language): boolean =>
  text.length > TELLING_STUMP && otherGlossaries(language).some((other) => other.wordFor(text));

function tokensFor(text: string, aside: boolean, language: Language): Token[] {
  const glossary = glossaryOf(language);
  if (isWord(text, language) || isForeignWord(text, language)) {
    const forms = [glossary.wordFor(text), glossary.wordFor(text.replace(/(?<=...)s$/, ''))];
    const readings = new Map(forms.flatMap((word) => (word ? [[word, 1] as const] : [])));
    return [{ text, readings, whole: true, aside }];
  }
  const parts = expansionOf(text, language) ?? splitIntoWords(text, language);
  if (parts) return parts.flatMap((part) => tokensFor(part, aside, language));

  const readings = new Map(guessesFor(text, glossary, language));
  const start = readings.size === 0 ? longestWordAtStart(text, language) : undefined;
  if (!start) return [{ text, readings, whole: false, aside }];
  return [start, text.slice(start.length)].flatMap((part) => tokensFor(part, aside, language));
}

export function tokenise(name: string, language: Language): Token[] {
  const words = lettersOf(name);
  const asideFrom = words.findIndex((word, at) => at > 0 && BEGINS_ASIDE.has(word));
  return words
    .flatMap((word, at) => {
      const denied =
        language === 'es'
          ? words[at - 1] === 's'
          : words[at + 1] === 'free' && words[at + 2] !== 'range';
      return tokensFor(word, denied || (asideFrom > 0 && at > asideFrom), language);
    })
    .filter(({ text }, at) => at === 0 || !(PARTICLES.has(text) || BEGINS_ASIDE.has(text)));
}
