import { BRANDS, OWN_BRANDS, OWN_PREFIXES, OWN_SUFFIXES } from './brands';
import { addTo, asRare, Dictionary, entriesOf, phrasesOf, wordsOf } from './dictionary';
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
  /** The keys of the words that any staple of its group may carry. */
  incidental: ReadonlySet<string>;
  kind: StapleGroup['kind'];
}

export interface Lexicon {
  language: Language;
  dictionary: Dictionary;
  ownPrefixes: ReadonlySet<string>;
  ownSuffixes: ReadonlySet<string>;
  /** By the keys of the wording that gives way. */
  synonyms: ReadonlyMap<string, readonly Word[]>;
  /** By the spelling of a word that is the whole name. */
  alone: ReadonlyMap<string, readonly Word[]>;
  /** For a word's key, the keys that go without saying beside it. */
  implied: ReadonlyMap<string, readonly string[]>;
  puffery: ReadonlySet<string>;
  /** For a plant's key, the word that its name leaves out on a carton. */
  plantMilks: ReadonlyMap<string, readonly Word[]>;
  /** By the key of each word that they require. */
  staples: ReadonlyMap<string, readonly Staple[]>;
}

/** `S SKIM` is also printed `SSKIM`. Fewer letters than this would clash with other words. */
const SHORTEST_JOINED = 5;

export const keysOf = (words: readonly Word[]): string => words.map(({ key }) => key).join(' ');

function wordsIn(vocabulary: Vocabulary): Word[] {
  const { things, qualifiers } = vocabulary.rare;
  const rare = [
    ...wordsOf(things, 'form'),
    ...wordsOf(qualifiers, 'qualifier'),
    ...wordsOf(BRANDS, 'brand'),
  ];
  const words = [
    ...wordsOf(vocabulary.nouns, 'noun'),
    ...wordsOf(vocabulary.forms, 'form'),
    ...wordsOf(vocabulary.qualifiers, 'qualifier'),
    ...wordsOf(vocabulary.fillers, 'filler'),
    ...wordsOf(vocabulary.packs, 'pack'),
    ...rare.map(asRare),
  ];
  const bySpelling = new Map(words.map((word) => [word.shown, word]));
  for (const [spelling, variants] of entriesOf(vocabulary.variants)) {
    const word = bySpelling.get(spelling);
    if (!word) throw new Error(`The lexicon has variants of "${spelling}" but not the word`);
    for (const shown of phrasesOf(variants))
      bySpelling.set(shown, { ...word, shown, variant: true });
  }
  return [...bySpelling.values()];
}

function buildDictionary(language: Language, vocabulary: Vocabulary): Dictionary {
  const dictionary = new Dictionary(vocabulary.inflect);
  dictionary.addWords(wordsIn(vocabulary));
  for (const [full, shorts] of entriesOf(vocabulary.abbreviations)) {
    const words = dictionary.learn(full).map((word) => ({ ...word, expanded: true }));
    for (const short of phrasesOf(shorts)) {
      dictionary.define(short, words);
      const joined = short.replaceAll(' ', '');
      if (joined.length >= SHORTEST_JOINED) dictionary.define(joined, words);
    }
  }
  for (const label of phrasesOf(OWN_BRANDS[language])) dictionary.addLabel(label);
  return dictionary;
}

/** Writes out `apple|pear juice` as `apple juice` and `pear juice`. */
function choicesIn(names: string): string[] {
  const [choices] = /\S+\|\S+/.exec(names) ?? [];
  return choices?.split('|').map((choice) => names.replace(choices, choice)) ?? [names];
}

function staplesOf({ kind, optional: shared, staples }: StapleGroup, dictionary: Dictionary) {
  const incidental = new Set(dictionary.learn(shared).map(({ key }) => key));
  return entriesOf(staples).flatMap(([entry, own]) => {
    const optional = dictionary.learn(own);
    return choicesIn(entry).flatMap((names) => {
      const wordings = phrasesOf(names).map((name) => dictionary.learn(name));
      return wordings.map((required) => ({
        name: wordings[0] ?? required,
        required,
        optional,
        incidental,
        kind,
      }));
    });
  });
}

function indexStaples(groups: readonly StapleGroup[], dictionary: Dictionary) {
  const index = new Map<string, Staple[]>();
  for (const staple of groups.flatMap((group) => staplesOf(group, dictionary))) {
    for (const { key } of staple.required) addTo(index, key, staple);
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
  const alone = new Map(
    entriesOf(equivalences.alone).map(([wording, word]) => [word, dictionary.learn(wording)]),
  );
  const implied = new Map<string, string[]>();
  for (const [words, needless] of entriesOf(equivalences.implied)) {
    for (const word of dictionary.learn(words)) {
      for (const { key } of dictionary.learn(needless)) addTo(implied, word.key, key);
    }
  }
  const staples = indexStaples(equivalences.stapleGroups, dictionary);
  const ownPrefixes = new Set(phrasesOf(OWN_PREFIXES[language]));
  const ownSuffixes = new Set(phrasesOf(OWN_SUFFIXES[language]));
  const puffery = new Set(dictionary.learn(equivalences.puffery).map(({ key }) => key));
  const plantMilks = new Map(
    entriesOf(equivalences.plantMilks).flatMap(([drink, plants]) =>
      dictionary.learn(plants).map(({ key }) => [key, dictionary.learn(drink)] as const),
    ),
  );
  return {
    language,
    dictionary,
    ownPrefixes,
    ownSuffixes,
    synonyms,
    alone,
    implied,
    puffery,
    plantMilks,
    staples,
  };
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

/** Whether a folded spelling is a word or a maker's name that the lexicon has in full. */
export const isLexiconWord = (spelling: string, language: Language): boolean =>
  meaningsOf(spelling, language)?.every((word) => !word.expanded) ?? false;

/** The folded words for which a till's abbreviation stands. */
export function expansionOf(spelling: string, language: Language): string[] | undefined {
  const words = meaningsOf(spelling, language);
  return words?.some((word) => word.expanded) ? words.map(({ key }) => key) : undefined;
}
