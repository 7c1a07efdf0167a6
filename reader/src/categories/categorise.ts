import type { CategoryKey } from '@capazo/core/categories';
import { LIMITS, type ReceiptKind } from '@capazo/core/entities';
import { identifyProduct } from '@capazo/core/products';

import {
  glossaryOf,
  otherGlossaries,
  type Glossary,
  type Language,
  type Term,
  type Tier,
} from './glossary';
import { findMatches, isInPhrase, type Match } from './matches';
import { guessLanguage, lettersOf } from './spelling';
import { tokenise, type Token } from './tokens';
import { MODIFIERS, type Modifier } from './vocabulary/modifiers';

export interface CategoryContext {
  kind: ReceiptKind;
  language?: Language;
  /** The receipt is from a country of another language. */
  abroad?: boolean;
  /** The department printed above the line, such as `PESCADO`. */
  heading?: string;
}

interface Vote {
  category: CategoryKey;
  weight: number;
}

const TIER_WEIGHT: Record<Tier, number> = { heads: 3, brands: 4.2, goods: 1.5, hints: 0.5 };
const PHRASE_WEIGHT = 1.25;
const ASIDE_WEIGHT = 0.3;
/** Beside any other food, a fruit, herb or syrup in an English name is as a rule its flavour. */
const FLAVOUR_WEIGHT = 0.7;
/** The noun that says what a product is comes last in English and first, more strictly, in Spanish. */
const HEAD_NOUN_WEIGHT: Record<Language, number> = { en: 1.35, es: 3 };
const SURE_ENOUGH = 0.45;
const OTHER_LANGUAGE_WEIGHT = 0.7;
/** In its own country a word outweighs any likeness to English or Spanish. */
const NATIVE_WEIGHT = 10;
const SHORTEST_PART = 4;
const HEADING_WEIGHT = 0.3;
/** What a category's other votes add to its strongest. */
const SECONDING = 0.15;
const LEAST_WEIGHT = 0.3;

/** A café's dishes are no groceries, but a pharmacy's shampoo is still personal care. */
const SOLD_ELSEWHERE: readonly CategoryKey[] = ['personal_care', 'baby', 'pets', 'cleaning'];

const isFlavour = ({ tier, category }: Term): boolean =>
  tier === 'goods' && ['fruit_veg', 'oils_sauces', 'breakfast_baking'].includes(category);

function votesOf(matches: readonly Match[], tokens: readonly Token[], language: Language): Vote[] {
  const isAside = ({ start }: Match) => tokens[start]?.aside === true;
  const isNoun = ({ term }: Match) => term.tier === 'heads' || term.tier === 'goods';
  const leaders = matches.filter(
    (match) =>
      match.sureness >= SURE_ENOUGH &&
      !isAside(match) &&
      (isNoun(match) || (language === 'es' && match.term.tier === 'brands')),
  );
  const first = Math.min(...leaders.map(({ start }) => start));
  const last = Math.max(...leaders.map(({ end }) => end));

  return matches.map((match) => {
    const { term, start, end, sureness } = match;
    const leads = leaders.includes(match) && (language === 'es' ? start === first : end === last);
    const weight =
      TIER_WEIGHT[term.tier] *
      sureness *
      (term.words.length > 1 ? PHRASE_WEIGHT : 1) *
      (isAside(match) ? ASIDE_WEIGHT : 1) *
      (language === 'en' && isFlavour(term) ? FLAVOUR_WEIGHT : 1) *
      (leads ? HEAD_NOUN_WEIGHT[language] : 1);
    return { category: term.category, weight };
  });
}

/** Votes for the words that the receipt's own language lacks, where another has them exactly. */
function borrowedVotes(
  tokens: readonly Token[],
  own: readonly Match[],
  glossary: Glossary,
): Vote[] {
  const borrowed = tokens.map((token, at): Token => {
    const understood = token.whole && own.some(({ start, end }) => start <= at && at < end);
    const word = !understood && token.text.length > 2 && glossary.wordFor(token.text);
    return { ...token, whole: true, readings: new Map(word ? [[word, 1]] : []) };
  });
  return findMatches(borrowed, glossary).map(({ term, sureness }) => ({
    category: term.category,
    weight: Math.min(TIER_WEIGHT[term.tier], TIER_WEIGHT.heads) * sureness * OTHER_LANGUAGE_WEIGHT,
  }));
}

/** German and Dutch join their nouns, and the last says what the product is. Tills cut them short. */
function foreignVotes(name: string): Vote[] {
  const glossary = glossaryOf('abroad');
  return lettersOf(name).flatMap((text) => {
    const endings = Array.from({ length: text.length - SHORTEST_PART }, (_, at) =>
      text.slice(at + 1),
    );
    const whole = [text, ...endings].map((ending) => glossary.wordFor(ending)).find(Boolean);
    const cut = glossary
      .wordsWithInitialOf(text)
      .find((word) => text.length >= SHORTEST_PART && word.startsWith(text));
    return glossary.termsWith(whole ?? cut ?? '').map((term) => ({
      category: term.category,
      weight: (whole ? NATIVE_WEIGHT : TIER_WEIGHT.goods) * (isFlavour(term) ? FLAVOUR_WEIGHT : 1),
    }));
  });
}

function weigh(name: string, language: Language): { votes: Vote[]; modifiers: Modifier[] } {
  const glossary = glossaryOf(language);
  const tokens = tokenise(name, language);
  const matches = findMatches(tokens, glossary);
  return {
    votes: [
      ...votesOf(matches, tokens, language),
      ...otherGlossaries(language).flatMap((other) => borrowedVotes(tokens, matches, other)),
    ],
    modifiers: tokens
      .filter((_, at) => !isInPhrase(at, matches))
      .flatMap(({ readings }) => [...readings])
      .flatMap(([word, sureness]) => (sureness >= SURE_ENOUGH ? glossary.modifiersOf(word) : [])),
  };
}

function winnerOf(votes: readonly Vote[]): Vote {
  const totals = new Map<CategoryKey, number>();
  for (const { category, weight } of votes.toSorted((a, b) => b.weight - a.weight)) {
    const total = totals.get(category);
    totals.set(category, total === undefined ? weight : total + weight * SECONDING);
  }
  return [...totals].reduce<Vote>(
    (best, [category, weight]) => (weight > best.weight ? { category, weight } : best),
    { category: 'other', weight: LEAST_WEIGHT },
  );
}

/** The category of a product by its till name, or `other` where the name says too little. */
export function categorise(tillName: string, context: CategoryContext): CategoryKey {
  const name = tillName.slice(0, LIMITS.nameLength);
  const language = context.language ?? guessLanguage(name);
  const { displayName, size } = identifyProduct(name);
  // The tidy name has its abbreviations expanded; the printed one still has its own label.
  const [printed, tidy] = [weigh(name, language), weigh(displayName, language)];
  const department = weigh(context.heading ?? '', language).votes.map((vote) => ({
    ...vote,
    weight: vote.weight * HEADING_WEIGHT,
  }));
  const { category, weight } = winnerOf([
    ...printed.votes,
    ...tidy.votes,
    ...department,
    ...(context.abroad ? foreignVotes(name) : []),
  ]);

  if (context.kind === 'other') {
    return SOLD_ELSEWHERE.includes(category) && weight >= TIER_WEIGHT.goods ? category : 'other';
  }
  const modifiers = [...printed.modifiers, ...tidy.modifiers];
  const modifier = MODIFIERS.find((one) => modifiers.includes(one) && one.from.includes(category));
  // Fruit that is sold by the litre is a drink.
  return modifier?.to ?? (category === 'fruit_veg' && size?.unit === 'l' ? 'drinks' : category);
}

/** Whether a name holds a word, and not merely a likeness of one, for something that grocers sell. */
export const namesGrocery = (name: string): boolean =>
  [glossaryOf('en'), glossaryOf('es')].some((glossary) =>
    lettersOf(name)
      .flatMap((text) => glossary.termsWith(glossary.wordFor(text) ?? ''))
      .some(
        ({ words, tier, category }) =>
          words.length === 1 && tier !== 'hints' && category !== 'other',
      ),
  );
