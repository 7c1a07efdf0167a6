import { BRANDS, OWN_BRANDS, OWN_PREFIXES } from './brands';
import { addTo, Dictionary, entriesOf, phrasesOf, wordsOf } from './dictionary';
import { ENGLISH } from './english';
import { ENGLISH_EQUIVALENCES } from './english-equivalences';
import { SPANISH } from './spanish';
import { SPANISH_EQUIVALENCES } from './spanish-equivalences';
import type { Equivalences, StapleGroup, Vocabulary, Word } from './types';

type Language = 'en' | 'es';

/** One wording of an everyday product. */
export interface Staple {
  /** The product's first wording, which all of them share. */
  name: readonly Word[];
  required: readonly Word[];
  optional: readonly Word[];
  kind: StapleGroup['kind'];
}

export interface Lexicon {
  language: Language;
  dictionary: Dictionary;
  ownPrefixes: ReadonlySet<string>;
  /** By the keys of the wording that gives way. */
  synonyms: ReadonlyMap<string, readonly Word[]>;
  /** For a word's key, the keys that go without saying beside it. */
  implied: ReadonlyMap<string, readonly string[]>;
  puffery: ReadonlySet<string>;
  /** By the key of each word that they require. */
  staples: ReadonlyMap<string, readonly Staple[]>;
}

export const keysOf = (words: readonly Word[]): string => words.map(({ key }) => key).join(' ');

function wordsIn(vocabulary: Vocabulary): Word[] {
  const words = [
    ...wordsOf(vocabulary.nouns, 'noun'),
    ...wordsOf(vocabulary.forms, 'form'),
    ...wordsOf(vocabulary.qualifiers, 'qualifier'),
    ...wordsOf(vocabulary.fillers, 'filler'),
    ...wordsOf(BRANDS, 'brand'),
  ];
  const bySpelling = new Map(words.map((word) => [word.shown, word]));
  for (const [spelling, variants] of entriesOf(vocabulary.variants)) {
    const word = bySpelling.get(spelling);
    if (!word) throw new Error(`The lexicon has variants of "${spelling}" but not the word`);
    for (const shown of phrasesOf(variants)) bySpelling.set(shown, { ...word, shown });
  }
  return [...bySpelling.values()];
}

function buildDictionary(language: Language, vocabulary: Vocabulary): Dictionary {
  const dictionary = new Dictionary(vocabulary.inflect);
  dictionary.addWords(wordsIn(vocabulary));
  for (const [full, shorts] of entriesOf(vocabulary.abbreviations)) {
    const words = dictionary.learn(full).map((word) => ({ ...word, expanded: true }));
    for (const short of phrasesOf(shorts)) dictionary.define(short, words);
  }
  for (const label of phrasesOf(OWN_BRANDS[language])) dictionary.ignore(label);
  return dictionary;
}

function indexStaples(groups: readonly StapleGroup[], dictionary: Dictionary) {
  const index = new Map<string, Staple[]>();
  for (const group of groups) {
    const shared = dictionary.learn(group.optional);
    for (const [names, own] of entriesOf(group.staples)) {
      const wordings = phrasesOf(names).map((name) => dictionary.learn(name));
      const optional = [...dictionary.learn(own), ...shared];
      for (const required of wordings) {
        const staple = {
          name: wordings[0] ?? required,
          required,
          optional,
          kind: group.kind,
        };
        for (const { key } of required) addTo(index, key, staple);
      }
    }
  }
  return index;
}

function build(language: Language, vocabulary: Vocabulary, equivalences: Equivalences): Lexicon {
  const dictionary = buildDictionary(language, vocabulary);
  const synonyms = new Map(
    entriesOf(equivalences.synonyms).flatMap(([wording, others]) =>
      phrasesOf(others).map(
        (other) => [keysOf(dictionary.learn(other)), dictionary.learn(wording)] as const,
      ),
    ),
  );
  const implied = new Map<string, string[]>();
  for (const [words, needless] of entriesOf(equivalences.implied)) {
    for (const word of dictionary.learn(words)) {
      for (const { key } of dictionary.learn(needless)) addTo(implied, word.key, key);
    }
  }
  const staples = indexStaples(equivalences.stapleGroups, dictionary);
  const ownPrefixes = new Set(phrasesOf(OWN_PREFIXES[language]));
  const puffery = new Set(dictionary.learn(equivalences.puffery).map(({ key }) => key));
  return { language, dictionary, ownPrefixes, synonyms, implied, puffery, staples };
}

let english: Lexicon | undefined;
let spanish: Lexicon | undefined;

/** Each lexicon is built when first needed, so that the app's start does not wait for it. */
export const englishLexicon = (): Lexicon =>
  (english ??= build('en', ENGLISH, ENGLISH_EQUIVALENCES));

/** Spanish, with Catalan read as Spanish. */
export const spanishLexicon = (): Lexicon =>
  (spanish ??= build('es', SPANISH, SPANISH_EQUIVALENCES));

const meaningsOf = (spelling: string, language: Language) =>
  (language === 'en' ? englishLexicon() : spanishLexicon()).dictionary.get(spelling);

/** Whether a folded spelling is an everyday word or a maker's name, in full. */
export const isLexiconWord = (spelling: string, language: Language): boolean =>
  meaningsOf(spelling, language)?.every((word) => !word.expanded) ?? false;

/** The folded words for which a till's abbreviation stands. */
export function expansionOf(spelling: string, language: Language): string[] | undefined {
  const words = meaningsOf(spelling, language);
  return words?.some((word) => word.expanded) ? words.map(({ key }) => key) : undefined;
}
