import { expect, it } from 'vitest';

import { SPARE_PIXELS } from '@/reader/src/picture/raster';
import { locatePrint, THOROUGH } from '@/reader/src/text/locate';

const SIDE = 400;
const PAGE = {
  levels: [{ width: SIDE, height: SIDE }],
  angle: 0,
  spare: new Uint8Array(SPARE_PIXELS),
};

/** Print that fills the page however it is turned, so that its extent is never a surprise. */
const STRIPS = [-SIDE, SIDE].map((y) => ({
  spine: [{ x: 0, y }],
  left: -SIDE,
  right: SIDE,
  height: 10,
  contrast: 1,
}));

/** The angles at which the page is looked at, if the looks find its print at these. */
async function looksFor(...found) {
  const looks = [];
  const tasks = {
    traceStrips: (page) => ({
      page: { ...page, angle: found[looks.push(page.angle) - 1] },
      strips: STRIPS,
    }),
    recognise: () => ({ letters: [] }),
  };
  await locatePrint({ run: async (name, ...input) => tasks[name]?.(...input) }, PAGE, THOROUGH);
  return looks;
}

it('takes one close look at print that lies as the survey saw it', async () => {
  expect(await looksFor(0, 0)).toEqual([0, 0]);
});

it('looks again, level, at print that turns out to lie sideways', async () => {
  expect(await looksFor(0, Math.PI / 2, Math.PI / 2)).toEqual([0, 0, Math.PI / 2]);
});
