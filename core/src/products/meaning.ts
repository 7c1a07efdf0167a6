import type { Size } from '../entities';
import { keysOf, type Lexicon, type Staple } from './lexicon';
import { isFiller, isThing, listOf } from './lexicon/dictionary';
import type { Word } from './lexicon/types';
import { counterOf, cutSizeOf, isBareMeasure, lastNumberOf } from './numbers';
import type { Reading } from './reading';
import { belongsTo, findStaple, rewordStaple, type StapleMatch } from './staples';
import { likeliestCompletion } from './unshorten';

/** What a name's words come to. */
export interface Meaning {
  /** The same for every wording of one product. Empty where the words say nothing. */
  key: string;
  /** The words to show for it. */
  shown: Reading;
  /** How many words were overlooked to see an everyday product in it. Null where it is none. */
  strays: number | null;
  /** The number in `6 Teacakes`. */
  count: number | null;
}

const LONGEST_SYNONYM = 2;
/** In litres. Less soya than this is a sauce. */
const SMALLEST_CARTON = 0.75;
/** `Apple Carton` is a drink, and `PATATAS ARTESANAS` are crisps. */
const NOT_FRESH = new Set(
  listOf(`bottle carton original artesano bote botella brik casero clasico gourmet natural pet
    tarro`),
);
const FLAVOURS = new Set(['flavour', 'flavoured', 'sabor']);
const FLAVOURED: Word = { key: 'flavoured', shown: '', role: 'qualifier' };

/** No synonym reaches across these: `leche con avena` is not `leche de avena`. */
const JOINS_TWO = new Set(['with', 'con', 'amb']);
const ADDS = new Set([...JOINS_TWO, 'and', 'y']);

const isBranded = (words: readonly Word[]) => words.some(({ role }) => role === 'brand');

/** Any staple can be organic or have a maker or a capacity, and is then another product. */
const isRange = ({ key, role }: Word): boolean =>
  role === 'brand' || /^(organic|ecologico|\d+l)$/.test(key);

function applySynonyms(words: readonly Word[], { synonyms }: Lexicon): Word[] {
  const result: Word[] = [];
  for (let at = 0; at < words.length;) {
    let phrase = words.slice(at, at + LONGEST_SYNONYM);
    if (!synonyms.has(keysOf(phrase))) phrase = phrase.slice(0, 1);
    result.push(...(synonyms.get(keysOf(phrase)) ?? phrase));
    at += phrase.length;
  }
  return result;
}

/** `HAM & C` and `YOGUR CON` hold something more, though the till left too little to say what. */
function markAddition(words: readonly Word[]): readonly Word[] {
  const at = words.map(({ key }) => ADDS.has(key)).lastIndexOf(true);
  const [before, after] = [words.slice(0, at), words.slice(at + 1)];
  const joiner = words[at];
  if (!joiner || !before.some(isThing)) return words;
  return after.every(isFiller)
    ? [...before, { key: joiner.key, shown: joiner.shown.toLowerCase(), role: 'qualifier' }]
    : words.map((word) => (word === after[0] ? { ...word, telling: true } : word));
}

/** The words that say something, in the wording that the lexicon prefers. */
function reword(words: readonly Word[], lexicon: Lexicon): readonly Word[] {
  const joined = words.filter((word) => !isFiller(word) || JOINS_TWO.has(word.key));
  const said = applySynonyms(joined, lexicon).filter((word) => !isFiller(word));
  return lexicon.alone.get(said.map(({ shown }) => shown).join(' ')) ?? said;
}

function dropImplied(words: readonly Word[], { implied }: Lexicon): Word[] {
  const needless = words.flatMap(({ key }) => implied.get(key) ?? []);
  return words.filter(({ key }) => !needless.includes(key));
}

function dropPuffery(words: readonly Word[], { puffery }: Lexicon): readonly Word[] {
  // A first word that names a thing is the product: `BOLSA BOCADILLO` is a bag.
  const rest = words.filter((word, at) => !puffery.has(word.key) || (at === 0 && isThing(word)));
  return rest.some(isThing) || isBranded(rest) ? rest : words;
}

/** Words that the lexicon lacks lose a plural s too. */
const stemOf = ({ key, role }: Word): string =>
  role === 'unknown' ? key.replace(/(?<=..[^s])s$/, '') : key;

/** Joins `sin` and `free` to what they deny, so that sorting cannot move them to another word. */
function bindDenials(words: readonly Word[]): Word[] {
  const bound: Word[] = [];
  words.forEach((word, at) => {
    const before = bound.at(-1);
    const denies = before?.key === 'sin' || (word.key === 'free' && words[at + 1]?.key !== 'range');
    if (before && denies) {
      bound[bound.length - 1] = { ...word, key: `${before.key}-${word.key}`, role: 'qualifier' };
    } else {
      bound.push(word);
    }
  });
  return bound;
}

function keyOf(words: readonly Word[]): string {
  const nouns = words.filter(({ role }) => role === 'noun').map(stemOf);
  const others = words.filter(({ role }) => role !== 'noun').map(stemOf);
  return [...new Set([...others.sort(), ...nouns])].join(' ');
}

function stapleOf(words: readonly Word[], lexicon: Lexicon): StapleMatch | undefined {
  const stump = lastNumberOf(words);
  const plain = words.filter((word) => !isRange(word) && word !== stump);
  const found = findStaple(plain, lexicon);
  // Where the maker is named, an unknown word is no packer's name.
  if (!found || (isBranded(words) && found.strays > 0)) return undefined;
  if (stump) found.guesses.set(stump, []);
  return found;
}

/** `AVENA 1L` is oat milk. */
function withDrink(words: readonly Word[], size: Size | null, { plantMilks }: Lexicon) {
  const isCarton = size?.unit === 'l' && size.amount >= SMALLEST_CARTON && !isBranded(words);
  const drink = isCarton ? plantMilks.get(keysOf(bindDenials(words).filter(isThing))) : undefined;
  return drink ? [...drink, ...words] : words;
}

/** Whether the pack, or words that say nothing elsewhere, show that this is not the plain staple. */
function isFlavoured(staple: Staple, words: readonly Word[], size: Size | null): boolean {
  const extras = words.filter((word) => !belongsTo(staple, word));
  const hasFlavour = extras.some(({ key }) => FLAVOURS.has(key));
  if (staple.kind === 'produce') {
    return hasFlavour || size?.unit === 'l' || extras.some(({ key }) => NOT_FRESH.has(key));
  }
  // A treat's name, and a name of two things, already hold their flavour.
  return hasFlavour && staple.kind !== 'treat' && staple.name.filter(isThing).length === 1;
}

function interpret(reading: Reading, size: Size | null): Meaning {
  const { lexicon } = reading;
  const words = markAddition(reading.words);
  const said = reword(words, lexicon);
  const counter = counterOf(said);
  const measures = said.filter((word, at) => isBareMeasure(word, said[at - 1]));
  const sizes = [counter, cutSizeOf(words), ...measures];
  const isNoSize = (word: Word) => !sizes.includes(word);
  const named = withDrink(said.filter(isNoSize), size, lexicon);
  const unimplied = dropImplied(named, lexicon);
  const telling = dropPuffery(unimplied, lexicon);
  const branded = isBranded(named);
  const found =
    (branded ? undefined : stapleOf(named, lexicon)) ??
    stapleOf(unimplied, lexicon) ??
    stapleOf(telling, lexicon);

  const flavoured = found && !branded && isFlavoured(found.staple, words, size) ? [FLAVOURED] : [];
  const name = found
    ? bindDenials([...found.staple.name, ...telling.filter(isRange), ...flavoured])
    : rewordStaple(bindDenials(telling), lexicon);
  return {
    key: keyOf(name),
    shown: {
      lexicon,
      words: words.filter(isNoSize).flatMap((word) => found?.guesses.get(word) ?? word),
    },
    strays: found?.strays ?? null,
    count: counter ? Number(counter.key) : null,
  };
}

export function meaningOf(reading: Reading, size: Size | null): Meaning {
  const meaning = interpret(reading, size);
  if (meaning.strays !== null) return meaning;
  // No staple settled the stumps. The likeliest words are good enough to match by, but not to show.
  const { lexicon } = reading;
  const words = reading.words.map((word) => likeliestCompletion(word, lexicon.dictionary) ?? word);
  const isSettled = words.every((word, at) => word === reading.words[at]);
  return isSettled ? meaning : { ...meaning, key: interpret({ lexicon, words }, size).key };
}
