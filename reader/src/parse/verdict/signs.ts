import { countMentions, type Phrase, type Words } from '../phrases';

/** Something that speaks for a receipt or, with a negative worth, against one. */
export type Sign = [present: unknown, worth: number];

const MOST_WORDS = 3;

export const weigh = (signs: Sign[]): number =>
  signs.reduce((sum, [present, worth]) => sum + (present ? worth : 0), 0);

/** More of the same says nothing new. */
export const capped = (count: number): number => Math.min(count, MOST_WORDS);

export const said = (words: Words, list: Phrase[]): number => capped(countMentions(words, list));
