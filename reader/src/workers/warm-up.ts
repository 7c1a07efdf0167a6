import { createPage } from '../picture/raster';
import { planTiles } from '../text/tiles';
import { detectTile } from '../text/detect';
import { FIRST_LOOK } from '../text/looks';
import { recognise } from '../text/recognise';

const SIDE = 160;

/** Runs both networks on a blank page, so that the first photo does not pay for their first run. */
export async function warmUp(): Promise<void> {
  const blank = { pixels: new Uint8Array(3 * SIDE ** 2), width: SIDE, height: SIDE };
  const page = createPage(blank, new ArrayBuffer(SIDE ** 2));
  const map = { ...blank, left: 0, top: 0, step: 1, faintest: 0.1 };
  for (const tile of planTiles(SIDE, SIDE)) await detectTile(page, map, tile);
  const spine = [{ x: 0, y: SIDE / 2 }];
  await recognise(
    page,
    { spine, left: 0, right: SIDE, height: SIDE / 10, contrast: 1 },
    FIRST_LOOK,
  );
}
