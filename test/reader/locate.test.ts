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

const locateBy = (tasks) =>
  locatePrint({ run: async (name, ...input) => tasks[name]?.(...input) }, PAGE, THOROUGH);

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
  await locateBy(tasks);
  return looks;
}

it('takes one close look at print that lies as the survey saw it', async () => {
  expect(await looksFor(0, 0)).toEqual([0, 0]);
});

it('looks again, level, at print that turns out to lie sideways', async () => {
  expect(await looksFor(0, Math.PI / 2, Math.PI / 2)).toEqual([0, 0, Math.PI / 2]);
});

it('turns a page on which columns of letters passed for lines', async () => {
  const letters = [...'BREADBUTTER'].map((char) => ({ char, confidence: 1 }));
  const { page } = await locateBy({
    traceStrips: (page) => ({ page, strips: Array(4).fill(STRIPS).flat() }),
    recognise: ({ angle }) => ({ letters: angle === Math.PI / 2 ? letters : [] }),
  });
  expect(page.angle).toBe(Math.PI / 2);
});
