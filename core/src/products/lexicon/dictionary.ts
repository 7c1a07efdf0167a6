import { foldWords } from '../../text';
import type { Role, Table, Vocabulary, Word } from './types';

/** Words this short are initials or particles, and have no plural. */
const INITIALS = 2;

export const listOf = (list: string): string[] => list.split(/\s+/).filter(Boolean);

export const phrasesOf = (list: string): string[] =>
  list.split(',').map((phrase) => listOf(phrase).join(' '));

export const entriesOf = (table: Table): [left: string, right: string][] =>
  table.split(';').map((entry) => {
    const [left = '', right = ''] = entry.split(':');
    return [left.trim(), right.trim()];
  });

/** Most words are plain ASCII, and Unicode normalization is slow on a phone. */
export const fold = (text: string): string =>
  /^[a-z0-9 ]*$/i.test(text) ? text.toLowerCase() : foldWords(text);

export const wordsOf = (list: string, role: Role): Word[] =>
  listOf(list).map((shown) => ({
    key: fold(shown).replaceAll(' ', ''),
    shown: shown.replaceAll('_', ' '),
    role,
  }));

export const asRare = (word: Word): Word => ({ ...word, rare: true });

export const isThing = ({ role }: Word): boolean => role === 'noun' || role === 'form';

export const isFiller = ({ role }: Word): boolean =>
  role === 'filler' || role === 'pack' || role === 'label';

export function addTo<T>(index: Map<string, T[]>, key: string, item: T): void {
  const items = index.get(key);
  if (items) items.push(item);
  else index.set(key, [item]);
}

/** Every spelling that one language's tills use, and the words for which each stands. */
export class Dictionary {
  private readonly meanings = new Map<string, readonly Word[]>();
  private readonly phraseStarts = new Set<string>();
  private readonly byInitial = new Map<string, string[]>();
  private readonly phrasesByInitial = new Map<string, string[][]>();

  constructor(private readonly inflect: Vocabulary['inflect']) {}

  get(spelling: string): readonly Word[] | undefined {
    return this.meanings.get(spelling);
  }

  startsPhrase(spelling: string): boolean {
    return this.phraseStarts.has(spelling);
  }

  /** The words with the initial of `stump` whose spelling in full passes a test. */
  wordsLike(stump: string, fits: (spelling: string) => boolean): Word[] {
    const spellings = this.byInitial.get(stump.charAt(0)) ?? [];
    return spellings.filter(fits).flatMap((spelling) => this.get(spelling) ?? []);
  }

  wordsStarting(stump: string): Word[] {
    return this.wordsLike(stump, (spelling) => spelling.startsWith(stump));
  }

  /** The spellings in full that have several words and the initial of `stump`, word by word. */
  phrasesLike(stump: string): readonly (readonly string[])[] {
    return this.phrasesByInitial.get(stump.charAt(0)) ?? [];
  }

  /** The first meaning given to a spelling stays. */
  define(spelling: string, words: readonly Word[]): void {
    if (this.meanings.has(spelling)) return;
    this.meanings.set(spelling, words);
    if (spelling.includes(' ')) this.phraseStarts.add(spelling.slice(0, spelling.indexOf(' ')));
  }

  /** Makes a spelling a supermarket's own label, whatever it meant before. */
  addLabel(spelling: string): void {
    this.meanings.delete(spelling);
    this.defineInFull({ key: '', shown: spelling, role: 'label', rare: true });
  }

  private defineInFull(word: Word): void {
    const spelling = fold(word.shown);
    if (this.meanings.has(spelling)) return;
    const initial = spelling.charAt(0);
    // One word never stands for several: `COUNTRY` is no Country Life.
    if (spelling.includes(' ')) addTo(this.phrasesByInitial, initial, spelling.split(' '));
    else addTo(this.byInitial, initial, spelling);
    this.define(spelling, [word]);
  }

  /** Inflections come last, so that none takes the spelling of another word. */
  addWords(words: readonly Word[]): void {
    for (const word of words) {
      this.defineInFull(word);
      this.define(word.key, [word]);
    }
    for (const word of words) {
      if (word.role === 'brand' || word.key.length <= INITIALS) continue;
      for (const shown of this.inflect(word.shown, word.role))
        this.defineInFull({ ...word, shown });
    }
  }

  /** Reads a phrase of the lexicon's own tables. A word that no list has is a rare qualifier. */
  learn(phrase: string): Word[] {
    return listOf(phrase).flatMap((shown): readonly Word[] => {
      if (shown === '&') return [{ key: 'and', shown, role: 'filler' }];
      if (/^[\d.%]+$/.test(shown)) return [{ key: shown, shown, role: 'qualifier' }];
      if (!this.meanings.has(fold(shown))) this.addWords(wordsOf(shown, 'qualifier').map(asRare));
      return this.meanings.get(fold(shown)) ?? [];
    });
  }
}
