import { mean } from 'd3-array';

import { WHITE } from '../picture/patch';
import type { Page } from '../picture/raster';
import type { Crop, Framing } from './crop';
import { decodeSteps } from './decode';
import { lookAt } from './looks';
import { characterChances } from './models';
import { lengthOf, type Letter, type Phrase, type Strip } from './strip';

/** A letter with no pixel darker than this, in a crop whose darkest ink is black, is faint. */
const FAINT = 0.62 * WHITE;
const [SHORTEST_GHOST, LEGIBLE] = [3, 0.85];

function isFaint({ pixels, width, height, left, step }: Crop, { x }: Letter): boolean {
  const [column, reach] = [Math.round((x - left) / step), height / 8];
  const [from, to] = [Math.max(0, column - reach), Math.min(width, column + reach)];
  for (let row = height / 4; row < height - reach; row++) {
    if (pixels.subarray(row * width + from, row * width + to).some((shade) => shade < FAINT))
      return false;
  }
  return true;
}

function isGhost(run: Letter[]): boolean {
  const printed = run.filter(({ char }) => char !== ' ');
  return (
    printed.length >= SHORTEST_GHOST &&
    (mean(printed, ({ confidence }) => confidence) ?? 0) < LEGIBLE
  );
}

/** Show-through that touches real print is read with it, as faint nonsense at one end. */
function withoutGhosts(letters: Letter[], crop: Crop): Letter[] {
  const inked = letters.map((letter) => letter.char !== ' ' && !isFaint(crop, letter));
  const [from, to] = [inked.indexOf(true), inked.lastIndexOf(true) + 1];
  if (from < 0) return letters;
  return letters.slice(
    isGhost(letters.slice(0, from)) ? from : 0,
    isGhost(letters.slice(to)) ? to : undefined,
  );
}

/** Columns for each letter: so few that some get lost, and as many as read best. */
const [CROWDED, ROOMY] = [12.5, 17];
const MOST_DENSITY = 64;

/** Totals are often printed at double height, which leaves their letters half the room. */
export function roomierThan(framing: Framing, strip: Strip, letters: number): Framing | undefined {
  const columns = ((lengthOf(strip) / strip.height) * framing.density) / letters;
  if (columns >= CROWDED || framing.density >= MOST_DENSITY) return undefined;
  return { ...framing, density: Math.min((framing.density * ROOMY) / columns, MOST_DENSITY) };
}

export async function recognise(page: Page, strip: Strip, framing: Framing): Promise<Phrase> {
  const crop = lookAt(page, strip, framing);
  const steps = await characterChances(crop);
  const letters = decodeSteps(steps, crop.left, (crop.width * crop.step) / steps.length);
  const wider = roomierThan(framing, strip, letters.length);
  if (wider) return recognise(page, strip, wider);
  return { ...strip, letters: withoutGhosts(letters, crop) };
}
