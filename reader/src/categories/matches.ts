import { isShortFor } from '@capazo/core/products';

import type { Glossary, Term } from './glossary';
import type { Token } from './tokens';

/** A term found in a name, at the tokens from `start` up to `end`. */
export interface Match {
  term: Term;
  start: number;
  end: number;
  sureness: number;
}

/** The rest of its phrase vouches for a stump, however short. */
const STUMP_IN_PHRASE = 0.85;
const INITIAL_IN_PHRASE = 0.6;
/** Some English tills put the noun first, as in `TOMATOES CHOPPED`. */
const REVERSED = 0.6;
/** A phrase that is at least this sure silences the words inside it. */
const SURE_PHRASE = 0.7;

const withoutEnding = (word: string) => word.replace(/[aoe]s?$/, '');

function surenessOf(token: Token | undefined, word: string): number {
  if (!token) return 0;
  const { text, whole, readings } = token;
  if (readings.get(word) === 1) return 1;
  if (text.length === 1) return word.startsWith(text) ? INITIAL_IN_PHRASE : 0;
  if (whole && text.length > 2) {
    return word.length > 4 && withoutEnding(text) === withoutEnding(word) ? STUMP_IN_PHRASE : 0;
  }
  const shortened = text.length > 2 && text[0] === word[0] && isShortFor(text, word);
  return word.startsWith(text) || shortened ? STUMP_IN_PHRASE : (readings.get(word) ?? 0);
}

function matchAround(at: number, word: string, words: readonly string[], tokens: readonly Token[]) {
  const start = at - words.indexOf(word);
  const sureness = words.reduce(
    (product, one, offset) => product && product * surenessOf(tokens[start + offset], one),
    1,
  );
  return { start, end: start + words.length, sureness };
}

function matchPhrase(
  term: Term,
  at: number,
  word: string,
  tokens: readonly Token[],
  { language }: Glossary,
): Match {
  const inOrder = matchAround(at, word, term.words, tokens);
  const reversible = language === 'en' && term.words.length === 2 && term.tier !== 'brands';
  if (inOrder.sureness > 0 || !reversible) return { term, ...inOrder };
  const reversed = matchAround(at, word, term.words.toReversed(), tokens);
  return { term, ...reversed, sureness: reversed.sureness === 1 ? REVERSED : 0 };
}

/** Whether a token is part of a phrase, and so means nothing by itself: the DOG of HOT DOG. */
export const isInPhrase = (at: number, matches: readonly Match[]): boolean =>
  matches.some((match) => silences(match, { start: at, end: at + 1 }));

const silences = (outer: Match, { start, end }: Pick<Match, 'start' | 'end'>): boolean =>
  outer.sureness >= SURE_PHRASE &&
  outer.start <= start &&
  outer.end >= end &&
  outer.end - outer.start > end - start;

export function findMatches(tokens: readonly Token[], glossary: Glossary): Match[] {
  const found = new Map<Term, Match>();
  tokens.forEach((token, at) => {
    for (const [word, sureness] of token.readings) {
      for (const term of glossary.termsWith(word)) {
        const match =
          term.words.length === 1
            ? { term, start: at, end: at + 1, sureness }
            : matchPhrase(term, at, word, tokens, glossary);
        if (match.sureness > (found.get(term)?.sureness ?? 0)) found.set(term, match);
      }
    }
  });
  const matches = [...found.values()];
  return matches.filter((inner) => !matches.some((outer) => silences(outer, inner)));
}
