/** Grey pixels in memory that every worker shares, so passing one on copies nothing. */
export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/**
 * A picture as the reader holds it. Places on it are given as seen once it is turned upright, in
 * pixels of the largest level, so turning it moves no pixels.
 */
export interface Page {
  /** The picture, then copies at a half, a quarter and so on of its size. */
  levels: [Raster, ...Raster[]];
  /** The direction in which the print runs through the stored pixels, clockwise in radians. */
  angle: number;
}

const SMALLEST_LEVEL = 100_000;

export const createRaster = (width: number, height: number): Raster => ({
  pixels: new Uint8Array(new SharedArrayBuffer(width * height)),
  width,
  height,
});

function halve({ pixels, width, height }: Raster): Raster {
  const half = createRaster(width >> 1, height >> 1);
  for (let y = 0, to = 0; y < half.height; y++) {
    for (let x = 0, from = 2 * y * width; x < half.width; x++, from += 2) {
      const upper = (pixels[from] ?? 0) + (pixels[from + 1] ?? 0);
      const lower = (pixels[from + width] ?? 0) + (pixels[from + width + 1] ?? 0);
      half.pixels[to++] = (upper + lower + 2) >> 2;
    }
  }
  return half;
}

/**
 * Takes RGB or RGBA pixels. The darker of red and green stands for grey: print of any colour stays
 * dark in it, and yellow highlighter vanishes.
 */
export function createPage({ pixels, width, height }: Raster, angle = 0): Page {
  let level = createRaster(width, height);
  const grey = level.pixels;
  const channels = pixels.length / grey.length;
  for (let to = 0, from = 0; to < grey.length; to++, from += channels) {
    const red = pixels[from] ?? 0;
    const excess = (pixels[from + 1] ?? 0) - red;
    // The minimum, with no branch for a photo's noise to defeat.
    grey[to] = red + (excess & (excess >> 31));
  }
  const levels: Page['levels'] = [level];
  while (level.pixels.length > SMALLEST_LEVEL && Math.min(level.width, level.height) > 3) {
    level = halve(level);
    levels.push(level);
  }
  return { levels, angle };
}
