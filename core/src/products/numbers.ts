import { listOf } from './lexicon/dictionary';
import type { Word } from './lexicon/types';

const MOST_PIECES = 240;
/** Beside these, a number is a percentage, an age, a shade, a strength or a baby's size or stage. */
const GRADED = new Set(
  listOf(`aptamil bombilla bulb candle chocolate continuacion crecimiento dodot dye follow huggies
    infant infantil lindt mince nappy pampers panal pant ron rum solar sun tinte vela whisky`),
);
/** A number after one of these words is part of the name. */
const NUMBERED = /^(size|stage|type|talla|etapa|tipo|spf|fps|factor|omega|no|num|numero|in|en)$/;
const MEASURE = /^(\d{3}|\d\d00|\d{5,}|33|[0-2]\.[1-9]\d?)$/;
/** How many go to a tin or a kilo: `8/12`, but not the fraction `1/2` or the blend `50/50`. */
const CALIBRE = /^(?!50\/50)([4-9]|\d{2,3})\/\d+$/;

const isNumber = (word: Word | undefined): boolean => /^[1-9]\d{0,2}$/.test(word?.key ?? '');
const isGraded = (words: readonly Word[]) =>
  words.some(({ key }) => GRADED.has(key)) && !words.some(({ key }) => key.endsWith('%'));

/** A weight or volume whose unit the till cut off, an article number, or a calibre. */
export const isBareMeasure = (word: Word, before: Word | undefined): boolean =>
  (MEASURE.test(word.key) || CALIBRE.test(word.key)) &&
  before !== undefined &&
  !NUMBERED.test(before.key);

const isInitials = ({ key, role }: Word, at: number) =>
  at === 0 && role === 'unknown' && /^[^aeiou\d]{2,3}$/.test(key) && !NUMBERED.test(key);

/** The 6 of `6 Crumpets`, but not the 2 of `2 in 1 Shampoo`. */
export function counterOf(words: readonly Word[]): Word | undefined {
  const [first, second] = words.filter(
    (word, at) => word.role !== 'brand' && !isInitials(word, at),
  );
  const counts = isNumber(first) && Number(first?.key) <= MOST_PIECES;
  const graded = first !== words[0] && isGraded(words);
  return counts && !graded && second && !isNumber(second) ? first : undefined;
}

/** A last number that may be what the till left of a size. */
export const lastNumberOf = (words: readonly Word[]): Word | undefined =>
  isNumber(words.at(-1)) && !isGraded(words) ? words.at(-1) : undefined;

/** The same outside the staples, where an unknown word may be that of a numbered range. */
export function cutSizeOf(words: readonly Word[]): Word | undefined {
  const before = words.at(-2);
  const isNumbered = !before || isNumber(before) || NUMBERED.test(before.key);
  return isNumbered || words.some(({ role }) => role === 'unknown')
    ? undefined
    : lastNumberOf(words);
}
