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
  /** Room for one more raster, of up to `SPARE_PIXELS`. */
  spare: Uint8Array;
}

const PAGE_PIXELS = 26_000_000;
export const SPARE_PIXELS = 6_000_000;
/** The smaller levels add a third. Memory that a page does not fill is never really taken. */
export const PAGE_BYTES = 1.5 * PAGE_PIXELS + SPARE_PIXELS;
const SMALLEST_LEVEL = 100_000;

/** What a photo's sides are divided by. Shrinking saves no time, so it only bounds memory. */
export const shrinkageOf = (pixels: number): number => Math.ceil(Math.sqrt(pixels / PAGE_PIXELS));

const after = ({ buffer, byteOffset, length }: Uint8Array, size?: number) =>
  new Uint8Array(buffer, byteOffset + length, size);

function halve({ pixels, width, height }: Raster): Raster {
  const size = { width: width >> 1, height: height >> 1 };
  const half = { ...size, pixels: after(pixels, size.width * size.height) };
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
export function createPage(
  { pixels, width, height }: Raster,
  memory: ArrayBufferLike,
  angle = 0,
): Page {
  const grey = new Uint8Array(memory, 0, width * height);
  const channels = pixels.length / grey.length;
  for (let to = 0, from = 0; to < grey.length; to++, from += channels) {
    const red = pixels[from] ?? 0;
    const excess = (pixels[from + 1] ?? 0) - red;
    // The minimum, with no branch for a photo's noise to defeat.
    grey[to] = red + (excess & (excess >> 31));
  }
  let level: Raster = { pixels: grey, width, height };
  const levels: Page['levels'] = [level];
  while (level.pixels.length > SMALLEST_LEVEL && Math.min(level.width, level.height) > 3) {
    level = halve(level);
    levels.push(level);
  }
  return { levels, angle, spare: after(level.pixels) };
}
