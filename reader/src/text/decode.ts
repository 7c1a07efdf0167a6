import { greatest, sort } from 'd3-array';

import type { Glyph } from '../rows/types';
import type { Step } from './models';
import { BLANK, withoutAccent } from './models/alphabet';
import type { Letter } from './strip';

const LEAST_RUNNER_UP = 0.01;
const MOST_RUNNERS_UP = 3;
/** A speck, or the tail of a letter in the row above, makes an accent less sure than this. */
const LEAST_FOR_ACCENT = 0.5;

const likeliest = (step: Step) => greatest(step, ([, chance]) => chance)?.[0] ?? BLANK;

function glyphOf(seen: string, run: Step[]): Glyph {
  const peak = greatest(run, (step) => step.get(seen)) ?? new Map<string, number>();
  const confidence = peak.get(seen) ?? 0;
  const char = confidence < LEAST_FOR_ACCENT ? withoutAccent(seen) : seen;
  return {
    char,
    confidence,
    runnersUp: sort(peak, ([, chance]) => -chance)
      .filter(([rival, chance]) => rival !== char && rival.trim() && chance >= LEAST_RUNNER_UP)
      .slice(0, MOST_RUNNERS_UP)
      .map(([rival, chance]) => ({ char: rival, confidence: chance })),
  };
}

/**
 * CTC decoding: a run of steps that favour one character is one sighting of it. The steps lie
 * `stride` apart on the page, starting at `left`.
 */
export function decodeSteps(steps: Step[], left: number, stride: number): Letter[] {
  const chars = steps.map(likeliest);
  const letters: Letter[] = [];
  let from = 0;
  chars.forEach((char, at) => {
    if (char === chars[at + 1]) return;
    const isSpare = char === BLANK || (char === ' ' && !letters.at(-1)?.char.trim());
    const x = left + ((from + at + 1) / 2) * stride;
    if (!isSpare) letters.push({ ...glyphOf(char, steps.slice(from, at + 1)), x });
    from = at + 1;
  });
  return letters.at(-1)?.char === ' ' ? letters.slice(0, -1) : letters;
}
