import { sum } from 'd3-array';

import { withoutAccent } from '../text/models/alphabet';
import { type Phrase, textOf } from '../text/strip';
import type { Glyph } from './types';

/** In pixels. The recogniser is fairly sure even of its mistakes in print smaller than this. */
const SMALL_PRINT = 12;
const [LEAST_CHANCE, LEAST_CHANCE_IF_SMALL] = [0.5, 0.9];
const LETTER_OR_DIGIT = /[\p{L}\d]/u;
/** A tax code, or a speck taken for one. */
const MARK = /^\D{1,2}$/;

const plain = (char: string) => withoutAccent(char).toUpperCase();

/** The chance that it is this letter, in either case and with any accent. */
const chanceOf = ({ char, confidence, runnersUp }: Glyph) =>
  confidence +
  sum(runnersUp, (rival) => (plain(rival.char) === plain(char) ? rival.confidence : 0));

/** The recogniser was not sure of one of its letters or digits. */
export function isUnsure({ letters, height }: Phrase): boolean {
  const needed = height < SMALL_PRINT ? LEAST_CHANCE_IF_SMALL : LEAST_CHANCE;
  return (
    !MARK.test(textOf(letters)) &&
    letters.some((letter) => LETTER_OR_DIGIT.test(letter.char) && chanceOf(letter) < needed)
  );
}
