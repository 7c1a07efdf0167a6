/**
 * Finds the shade of the paper under each pixel, by a morphological closing: lightening and then
 * darkening by the same reach fills in strokes, and leaves the edge of a shadow where it is.
 */
import { blend, clamp } from './geometry';
import { type Patch, WHITE } from './patch';

const BLOCK = 5;

/** The lightest shade in each block of pixels. */
function lightestByBlock({ pixels, width, height }: Patch): Patch {
  const [columns, rows] = [Math.ceil(width / BLOCK), Math.ceil(height / BLOCK)];
  const lightest = new Float32Array(columns * rows);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0, first = ((y / BLOCK) | 0) * columns; x < width; x++, at++) {
      const cell = first + ((x / BLOCK) | 0);
      const shade = pixels[at] ?? 0;
      if (shade > (lightest[cell] ?? 0)) lightest[cell] = shade;
    }
  }
  return { pixels: lightest, width: columns, height: rows };
}

/** Gives each pixel the pick of the nine around it. */
function spread(patch: Patch, pick: (...shades: number[]) => number): Patch {
  const { pixels, width } = patch;
  const across = pixels.map((shade, at) => {
    const [before, after] = [at % width > 0 ? at - 1 : at, (at + 1) % width > 0 ? at + 1 : at];
    return pick(pixels[before] ?? shade, shade, pixels[after] ?? shade);
  });
  const down = across.map((shade, at) =>
    pick(across[at - width] ?? shade, shade, across[at + width] ?? shade),
  );
  return { ...patch, pixels: down };
}

/** Fills in strokes up to three blocks thick. */
const closeByBlock = (patch: Patch) => spread(spread(lightestByBlock(patch), Math.max), Math.min);

function enlarge({ pixels, width, height }: Patch, patch: Patch): Float32Array {
  const paper = new Float32Array(patch.pixels.length);
  const line = new Float32Array(width + 1);
  for (let y = 0, at = 0; y < patch.height; y++) {
    const row = clamp((y + 0.5) / BLOCK - 0.5, 0, height - 1);
    const [upper, lower] = [Math.floor(row) * width, Math.ceil(row) * width];
    for (let x = 0; x < width; x++) line[x] = blend(pixels[upper + x], pixels[lower + x], row);
    for (let x = 0; x < patch.width; x++) {
      const column = clamp((x + 0.5) / BLOCK - 0.5, 0, width - 1);
      paper[at++] = blend(line[column | 0], line[(column | 0) + 1], column);
    }
  }
  return paper;
}

/** In pixels: a little larger than a letter as the recogniser sees it, and a power of two. */
const WINDOW = 32;

/** The greater of two shades, with no branch for a photo's noise to defeat. */
const lighter = (a = 0, b = 0) => a - ((a - b) & ((a - b) >> 31));

/**
 * Gives each pixel the lightest shade in the window of which it is the top left corner, inverted.
 * The window doubles with each pass.
 */
function lightenAndInvert(shades: Uint8Array, width: number): void {
  for (let reach = 1; reach < WINDOW; reach *= 2) {
    const below = reach * width;
    const flip = 2 * reach === WINDOW ? WHITE : 0;
    for (let at = 0, end = shades.length - below - reach; at < end; at++) {
      const upper = lighter(shades[at], shades[at + reach]);
      shades[at] = lighter(upper, lighter(shades[at + below], shades[at + below + reach])) ^ flip;
    }
  }
}

/** A black border lets a shadow that only grazes the patch count as one. */
function closeByPixel({ pixels, width, height }: Patch): Uint8Array {
  const border = WINDOW - 1;
  const stride = width + 2 * border;
  const paper = new Uint8Array(stride * (height + 2 * border));
  for (let y = 0; y < height; y++)
    paper.set(pixels.subarray(y * width, (y + 1) * width), (y + border) * stride + border);
  lightenAndInvert(paper, stride);
  lightenAndInvert(paper.subarray(0, stride * (height + border)), stride);
  for (let y = 1; y < height; y++) paper.copyWithin(y * width, y * stride, y * stride + width);
  return paper.subarray(0, pixels.length);
}

/** Only the edge of a shadow leaves one block with less than this share of its neighbour's light. */
const SHARP_FALL = 0.8;

function hasSharpEdge({ pixels, width }: Patch): boolean {
  const falls = (a: number, b = a) => Math.min(a, b) < SHARP_FALL * Math.max(a, b);
  return pixels.some(
    (shade, at) =>
      falls(shade, pixels[at + width]) || (at % width > 0 && falls(shade, pixels[at - 1])),
  );
}

/** Quick, but it blurs the edge of a shadow by a few pixels. */
export const roughPaperUnder = (patch: Patch): Float32Array => enlarge(closeByBlock(patch), patch);

/** Blurring a sharp edge would leave a dark line, so there it is worth five times the work. */
export function paperUnder(line: Patch): ArrayLike<number> {
  const blocks = closeByBlock(line);
  return hasSharpEdge(blocks) ? closeByPixel(line) : enlarge(blocks, line);
}
