/** Lines of print look the same upside down until they are read. */
import { sort, sum } from 'd3-array';

import { turn } from '../picture/geometry';
import type { Pool } from '../workers/pool';
import { FIRST_LOOK } from './looks';
import { fullContrast, lengthOf, type Print, type Strip, usualHeight } from './strip';

export interface TestedPrint extends Print {
  /** If not, its strips may be no lines of print, and which way is up is a guess. */
  isLegible: boolean;
}

const PROBES = 4;
/** In heights of the print. */
const PROBE_LENGTH = 7;
const ONE_WAY_UP = /[ABCDEFGJKPRTUVYacefghikmrtvy2-57]/;
/** Confidence is raised to this power, so that a guess counts for next to nothing. */
const STERNNESS = 4;
/** So many sure letters, and so few others, are never read from print that is upside down. */
const [ENOUGH_LETTERS, ENOUGH_SHARE] = [14, 0.7];

function turnOver({ page, strips }: Print): Print {
  return {
    page: { ...page, angle: page.angle + Math.PI },
    strips: strips.map((strip) => ({
      ...strip,
      spine: strip.spine.map((point) => turn(point, Math.PI)).reverse(),
      left: -strip.right,
      right: -strip.left,
    })),
  };
}

/** The middles of the strips, those first that are most like ordinary, well inked print. */
function probesOf(strips: Strip[]): Strip[] {
  const [height, contrast] = [usualHeight(strips), fullContrast(strips)];
  const length = PROBE_LENGTH * height;
  const oddness = (strip: Strip) =>
    Math.abs(Math.log(strip.height / height)) +
    Math.max(0, 1 - strip.contrast / contrast) +
    Math.max(0, 1 - lengthOf(strip) / length);
  return sort(strips, oddness).map((strip) => {
    const spare = Math.max(0, lengthOf(strip) - length) / 2;
    return { ...strip, left: strip.left + spare, right: strip.right - spare };
  });
}

async function tryReading(pool: Pool, print: Print, count: number) {
  const phrases = await Promise.all(
    probesOf(print.strips)
      .slice(0, count)
      .map((strip) => pool.run('recognise', print.page, strip, FIRST_LOOK)),
  );
  const letters = phrases
    .flatMap((phrase) => phrase.letters)
    .filter(({ char }) => ONE_WAY_UP.test(char));
  const sure = sum(letters, ({ confidence }) => confidence ** STERNNESS);
  return { print, sure, share: sure / letters.length };
}

export async function setUpright(pool: Pool, print: Print): Promise<TestedPrint> {
  const glance = await tryReading(pool, print, PROBES);
  if (glance.sure >= ENOUGH_LETTERS && glance.share >= ENOUGH_SHARE)
    return { ...print, isLegible: true };

  const [asItLies, turned] = await Promise.all([
    tryReading(pool, print, 2 * PROBES),
    tryReading(pool, turnOver(print), 2 * PROBES),
  ]);
  const better = turned.sure > asItLies.sure ? turned : asItLies;
  return { ...better.print, isLegible: better.sure >= ENOUGH_LETTERS };
}
