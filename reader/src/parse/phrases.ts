import { foldWords } from '@capazo/core/text';
import { distance } from 'fastest-levenshtein';

/** Text as it is compared: without its spaces, which the recogniser drops and adds. */
export interface Words {
  letters: string;
  /** The positions in `letters` at which a word starts or ends. */
  breaks: Set<number>;
  alphabet: number;
}

export interface Phrase {
  letters: string;
  /** How many wrong, lost or added letters are forgiven. */
  slips: number;
  /** One more than `slips`, so that any match holds at least one of them intact. */
  pieces: { letters: string; offset: number; alphabet: number }[];
  openStart: boolean;
  openEnd: boolean;
}

export interface Match {
  start: number;
  end: number;
  /** Greater for a longer and closer match. */
  strength: number;
}

/** Characters that till fonts make too alike to tell apart. */
const TWINS: Record<string, string> = {
  0: 'o',
  q: 'o',
  1: 'i',
  l: 'i',
  5: 's',
  8: 'b',
  v: 'u',
  w: 'u',
  m: 'n',
};
/** A letter that stands for `&`, without which `M&S` would be any two initials. */
const AMPERSAND = ' æ ';
/** A phrase is forgiven one more slip at each of these lengths. */
const SLIP_LENGTHS = [5, 10, 15];
/** A phrase that may stand anywhere meets too many near misses when it is shorter than this. */
const SHORTEST_LOOSE_PHRASE = 8;
/** A shorter phrase must be whole words: `cash` is not found in `cashew`. */
const SHORTEST_INSIDE_WORD = 7;
/** Any shop's name has these. They count as short words, or `supermercados dia` would match any. */
const TRADE_WORDS =
  /\b(?:supermerca\w+|(?:super)?markets?|stores|retail|distribuciones|grupo|plaza de|shopping at)\b/g;

/** A bit for each letter used, which rules out most phrases without a search. */
function alphabetOf(letters: string): number {
  let bits = 0;
  for (let at = 0; at < letters.length; at++) bits |= 1 << letters.charCodeAt(at);
  return bits;
}

export function wordsOf(text: string): Words {
  const words = foldWords(text.replaceAll('&', AMPERSAND))
    .replace(/[0q1l58vwm]/g, (char) => TWINS[char] ?? char)
    .split(' ');
  const letters = words.join('');
  let length = 0;
  return {
    letters,
    alphabet: alphabetOf(letters),
    breaks: new Set([0, ...words.map((word) => (length += word.length))]),
  };
}

/** How alike two strings are, from 0 to 1. */
export const likeness = (a: string, b: string): number =>
  1 - distance(a, b) / Math.max(a.length, b.length, 1);

function compile(text: string): Phrase {
  const { letters } = wordsOf(text);
  const [openStart, openEnd] = [text.startsWith('*'), text.endsWith('*')];
  const telling = wordsOf(text.replace(TRADE_WORDS, 'shop')).letters.length;
  const exact = openStart && telling < SHORTEST_LOOSE_PHRASE;
  const slips = exact ? 0 : SLIP_LENGTHS.filter((length) => telling >= length).length;
  const cut = (piece: number) => Math.round((piece * letters.length) / (slips + 1));
  const pieces = Array.from({ length: slips + 1 }, (_, at) => {
    const piece = letters.slice(cut(at), cut(at + 1));
    return { letters: piece, offset: cut(at), alphabet: alphabetOf(piece) };
  });
  return { letters, slips, pieces, openStart, openEnd };
}

const split = (list: string) => list.split(',').flatMap((text) => text.trim() || []);

/** Compiles a comma-separated list of labels. A `*` at either end stands for any other words. */
export const labels = (list: string): Phrase[] => split(list).map(compile);

/** Compiles a comma-separated list of phrases that may stand anywhere. */
export const phrases = (list: string): Phrase[] => split(list).map((text) => compile(`*${text}*`));

/** The closest match that starts within a few slips of `near`. */
function matchNear({ letters, breaks }: Words, phrase: Phrase, near: number): Match | undefined {
  const { slips, openStart, openEnd } = phrase;
  const { length } = phrase.letters;
  const window = letters.slice(Math.max(0, near), near + length);
  if (distance(window, phrase.letters) > 2 * slips) return undefined;
  let closest: Match | undefined;
  for (let start = Math.max(0, near - slips); start <= near + slips; start++) {
    // One stray character at either end is dirt or a currency sign.
    if (!openStart && start > 1) break;
    const lastEnd = Math.min(letters.length, near + length + slips);
    for (let end = near + length - slips; end <= lastEnd; end++) {
      if (!openEnd && end < letters.length - 1) continue;
      const plural = length >= SHORTEST_INSIDE_WORD && letters[end] === 's' && breaks.has(end + 1);
      const wholeWords = breaks.has(start) && (breaks.has(end) || plural);
      if (!wholeWords && length < SHORTEST_INSIDE_WORD) continue;
      const wrong = distance(letters.slice(start, end), phrase.letters);
      if (wrong > (wholeWords ? slips : Math.max(0, slips - 1))) continue;
      const strength = length - 2 * wrong;
      if (!closest || strength > closest.strength) closest = { start, end, strength };
    }
  }
  return closest;
}

export function find(words: Words, phrase: Phrase): Match | undefined {
  for (const piece of phrase.pieces) {
    if (piece.alphabet & ~words.alphabet) continue;
    let at = words.letters.indexOf(piece.letters);
    for (; at >= 0; at = words.letters.indexOf(piece.letters, at + 1)) {
      const match = matchNear(words, phrase, at - piece.offset);
      if (match) return match;
    }
  }
  return undefined;
}

export const mentions = (words: Words, list: readonly Phrase[]): boolean =>
  list.some((phrase) => find(words, phrase));

export const countMentions = (words: Words, list: readonly Phrase[]): number =>
  list.filter((phrase) => find(words, phrase)).length;
