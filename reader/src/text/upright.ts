/** Lines of print look the same upside down until they are read. */
import { mean, sort, sum } from 'd3-array';

import { turn } from '../picture/geometry';
import type { Pool } from '../workers/pool';
import { FIRST_LOOK } from './looks';
import { fullContrast, lengthOf, type Print, type Strip, usualHeight } from './strip';

const PROBES = 4;
/** In heights of the print. */
const PROBE_LENGTH = 7;
const SURE = 0.9;
/** So many sure letters, and so few others, are never read from print that is upside down. */
const [ENOUGH_LETTERS, ENOUGH_SHARE] = [20, 0.7];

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

/** 1 for each letter of a few strips that is read surely, and 0 for each other. */
async function tryReading(pool: Pool, { page, strips }: Print, count: number): Promise<number[]> {
  const phrases = await Promise.all(
    probesOf(strips)
      .slice(0, count)
      .map((strip) => pool.run('recognise', page, strip, FIRST_LOOK)),
  );
  return phrases
    .flatMap(({ letters }) => letters)
    .filter(({ char }) => /[a-z1-9]/i.test(char))
    .map(({ confidence }) => Number(confidence > SURE));
}

export async function setUpright(pool: Pool, print: Print): Promise<Print> {
  const glance = await tryReading(pool, print, PROBES);
  if (sum(glance) >= ENOUGH_LETTERS && (mean(glance) ?? 0) >= ENOUGH_SHARE) return print;

  const turned = turnOver(print);
  const [asItLies, otherWay] = await Promise.all([
    tryReading(pool, print, 2 * PROBES),
    tryReading(pool, turned, 2 * PROBES),
  ]);
  return sum(otherWay) > sum(asItLies) ? turned : print;
}
