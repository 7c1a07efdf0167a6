import { CATEGORY_KEYS, type CategoryKey } from '@capazo/core/categories';
import { addTo, listOf, skeletonOf } from '@capazo/core/products';

import { ABROAD } from './vocabulary/abroad';
import { CATALAN } from './vocabulary/catalan';
import { ENGLISH_FRESH } from './vocabulary/english-fresh';
import { ENGLISH_HOME } from './vocabulary/english-home';
import { ENGLISH_PANTRY } from './vocabulary/english-pantry';
import { MODIFIERS, type Modifier } from './vocabulary/modifiers';
import { SPANISH_FRESH } from './vocabulary/spanish-fresh';
import { SPANISH_HOME } from './vocabulary/spanish-home';
import { SPANISH_PANTRY } from './vocabulary/spanish-pantry';
import type { Terms, Vocabulary } from './vocabulary/types';

export type Language = 'en' | 'es';
export type Tier = keyof Terms;

export interface Term {
  words: readonly string[];
  category: CategoryKey;
  tier: Tier;
}

const TIERS: readonly Tier[] = ['heads', 'brands', 'goods', 'hints'];

const VOCABULARIES: Record<Language | 'abroad', readonly Vocabulary[]> = {
  en: [ENGLISH_FRESH, ENGLISH_PANTRY, ENGLISH_HOME],
  es: [SPANISH_FRESH, SPANISH_PANTRY, SPANISH_HOME, CATALAN],
  abroad: [ABROAD],
};

const SHORTEST_PLURAL = 4;
/** Plural endings in English, Spanish and Catalan, each with the singular's. */
const PLURALS = Object.entries({
  s: [''],
  es: ['', 'a'],
  ies: ['y'],
  ces: ['z'],
  ges: ['ja'],
  ques: ['ca'],
  gues: ['ga'],
  ns: [''],
});

/** One language's terms, indexed for every way in which a till can spell them. */
export class Glossary {
  private readonly byWord = new Map<string, Term[]>();
  private readonly byInitial = new Map<string, string[]>();
  private readonly bySkeleton = new Map<string, string[]>();
  private readonly modifiers = new Map<string, Modifier[]>();

  constructor(readonly language: Language | 'abroad') {
    for (const vocabulary of VOCABULARIES[language]) {
      for (const category of CATEGORY_KEYS) {
        for (const tier of TIERS) this.addTerms(vocabulary[category]?.[tier] ?? '', category, tier);
      }
    }
    for (const modifier of MODIFIERS) {
      for (const word of listOf(language === 'abroad' ? '' : modifier[language])) {
        addTo(this.modifiers, word, modifier);
        if (!this.byWord.has(word)) this.byWord.set(word, []);
      }
    }
    for (const word of this.byWord.keys()) {
      addTo(this.byInitial, word.charAt(0), word);
      addTo(this.bySkeleton, skeletonOf(word), word);
    }
  }

  private addTerms(list: string, category: CategoryKey, tier: Tier): void {
    for (const phrase of listOf(list)) {
      const term = { words: phrase.split('-'), category, tier };
      for (const word of term.words) addTo(this.byWord, word, term);
    }
  }

  /** The word as the glossary has it, where `spelling` is that word or its plural. */
  wordFor(spelling: string): string | undefined {
    if (this.byWord.has(spelling)) return spelling;
    if (!spelling.endsWith('s') || spelling.length < SHORTEST_PLURAL) return undefined;
    return PLURALS.filter(([plural]) => spelling.endsWith(plural))
      .flatMap(([plural, singulars]) =>
        singulars.map((end) => spelling.slice(0, -plural.length) + end),
      )
      .find((singular) => this.byWord.has(singular));
  }

  termsWith(word: string): readonly Term[] {
    return this.byWord.get(word) ?? [];
  }

  modifiersOf(word: string): readonly Modifier[] {
    return this.modifiers.get(word) ?? [];
  }

  wordsWithInitialOf(spelling: string): readonly string[] {
    return this.byInitial.get(spelling.charAt(0)) ?? [];
  }

  wordsWithSkeletonOf(spelling: string): readonly string[] {
    return this.bySkeleton.get(skeletonOf(spelling)) ?? [];
  }
}

const built = new Map<Glossary['language'], Glossary>();

export function glossaryOf(language: Glossary['language']): Glossary {
  const glossary = built.get(language) ?? new Glossary(language);
  built.set(language, glossary);
  return glossary;
}

export const otherGlossaries = (language: Language): Glossary[] => [
  glossaryOf(language === 'en' ? 'es' : 'en'),
  glossaryOf('abroad'),
];
