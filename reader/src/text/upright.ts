/** Lines of print look the same upside down until they are read. */
import { greatest, sort, sum } from 'd3-array';

import { turn } from '../picture/geometry';
import type { Pool } from '../workers/pool';
import { FIRST_LOOK } from './looks';
import { fullContrast, lengthOf, type Print, type Strip, usualHeight } from './strip';

export interface TestedPrint extends Print {
  /** If not, its strips may be no lines of print, and which way is up is a guess. */
  isLegible: boolean;
}

/** How many strips are read at a time, and at most, each way up. */
const [PROBES, MOST_PROBES] = [2, 8];
/** In heights of the print. */
const PROBE_LENGTH = 7;
const ONE_WAY_UP = /[ABCDEFGJKPRTUVYacefghikmrtvy2-57]/;
/** Confidence is raised to this power, so that a guess counts for next to nothing. */
const STERNNESS = 4;
/** So many sure letters, and so few others, are never read from print that is upside down. */
const [ENOUGH_LETTERS, ENOUGH_SHARE] = [14, 0.7];
/** A way up that reads worse than this gives the other its turn. */
const UNTRIED_SHARE = 0.5;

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

/** How one way up has read so far. */
interface Trial {
  print: Print;
  unread: Strip[];
  letters: number;
  sure: number;
  share: number;
}

function trialOf(print: Print): Trial {
  const unread = probesOf(print.strips).slice(0, MOST_PROBES);
  return { print, unread, letters: 0, sure: 0, share: UNTRIED_SHARE };
}

async function readOn(pool: Pool, trial: Trial): Promise<void> {
  const phrases = await Promise.all(
    trial.unread
      .splice(0, PROBES)
      .map((strip) => pool.run('recognise', trial.print.page, strip, FIRST_LOOK)),
  );
  const letters = phrases
    .flatMap((phrase) => phrase.letters)
    .filter(({ char }) => ONE_WAY_UP.test(char));
  trial.letters += letters.length;
  trial.sure += sum(letters, ({ confidence }) => confidence ** STERNNESS);
  trial.share = trial.sure / Math.max(1, trial.letters);
}

/** Goes on with whichever way up reads better, until one is clearly right or both are spent. */
export async function setUpright(pool: Pool, print: Print): Promise<TestedPrint> {
  const [asItLies, turned] = [trialOf(print), trialOf(turnOver(print))];
  const next = () =>
    greatest(
      [asItLies, turned].filter(({ unread }) => unread.length > 0),
      ({ share }) => share,
    );
  for (let trial = next(); trial; trial = next()) {
    await readOn(pool, trial);
    if (trial.sure >= ENOUGH_LETTERS && trial.share >= ENOUGH_SHARE)
      return { ...trial.print, isLegible: true };
  }
  const better = turned.sure > asItLies.sure ? turned : asItLies;
  return { ...better.print, isLegible: better.sure >= ENOUGH_LETTERS };
}
