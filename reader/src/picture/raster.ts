/** Grey pixels in memory that every worker shares, so passing one on copies nothing. */
export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** A picture, with copies of it at a half, a quarter and so on of its size. */
export type Pyramid = [Raster, ...Raster[]];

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

export function buildPyramid(pixels: Uint8Array, width: number, height: number): Pyramid {
  let level = createRaster(width, height);
  level.pixels.set(pixels);
  const pyramid: Pyramid = [level];
  while (level.pixels.length > SMALLEST_LEVEL && Math.min(level.width, level.height) > 3) {
    level = halve(level);
    pyramid.push(level);
  }
  return pyramid;
}

/** A straight run of samples through a picture: where it starts, and the step between samples. */
export interface Ray {
  x: number;
  y: number;
  dx: number;
  dy: number;
}

/** Samples may lie this many pixels apart before thin strokes start to slip between them. */
const WIDEST_STEP = 1.7;

/**
 * Draws part of a picture, turned, scaled or bent: each ray gives one column of the result, from
 * the top down. Values run from 0 for black to 255 for white.
 */
export function resample(pyramid: Pyramid, columns: Ray[], height: number): Float32Array {
  const step = Math.hypot(columns[0]?.dx ?? 0, columns[0]?.dy ?? 0);
  const wanted = Math.ceil(Math.log2(step / WIDEST_STEP));
  const level = Math.max(0, Math.min(wanted, pyramid.length - 1));
  const { pixels, width, height: rows } = pyramid[level] ?? pyramid[0];
  const scale = 2 ** -level;
  const result = new Float32Array(columns.length * height);
  const [lastX, lastY] = [width - 1.001, rows - 1.001];

  for (let row = 0, to = 0; row < height; row++) {
    for (const ray of columns) {
      const x = Math.max(0, Math.min((ray.x + (row + 0.5) * ray.dx) * scale - 0.5, lastX));
      const y = Math.max(0, Math.min((ray.y + (row + 0.5) * ray.dy) * scale - 0.5, lastY));
      const across = x - (x | 0);
      const down = y - (y | 0);
      const at = (y | 0) * width + (x | 0);
      const upper = (pixels[at] ?? 0) * (1 - across) + (pixels[at + 1] ?? 0) * across;
      const lower =
        (pixels[at + width] ?? 0) * (1 - across) + (pixels[at + width + 1] ?? 0) * across;
      result[to++] = upper + (lower - upper) * down;
    }
  }
  return result;
}
