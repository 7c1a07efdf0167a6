/** Evens out light and ink. Each change is made in place. */
import { clamp } from './geometry';
import { type Patch, WHITE } from './patch';

/** The shades below which these shares of the pixels lie. */
export function shadesAt(pixels: Float32Array, ...shares: number[]): number[] {
  const counts = new Uint32Array(WHITE + 1);
  for (let at = 0; at < pixels.length; at++) {
    const shade = (pixels[at] ?? 0) | 0;
    counts[shade] = (counts[shade] ?? 0) + 1;
  }
  return shares.map((share) => {
    let seen = 0;
    return counts.findIndex((count) => (seen += count) >= share * pixels.length);
  });
}

/** The greater of two shades, with no branch for a photo's noise to defeat. */
const lighter = (a = 0, b = 0) => a - ((a - b) & ((a - b) >> 31));

/** Letters are smaller than this many pixels, and shadows are wider. A power of two. */
const WINDOW = 32;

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

/**
 * The shade of the paper under each pixel, by a morphological closing: it fills in strokes, and
 * leaves the edge of a shadow exactly where it is. A black border lets a shadow that only grazes
 * the patch count as one.
 */
function paperUnder({ pixels, width, height }: Patch): Uint8Array {
  const border = WINDOW - 1;
  const stride = width + 2 * border;
  const paper = new Uint8Array(stride * (height + 2 * border));
  for (let y = 0; y < height; y++)
    paper.set(pixels.subarray(y * width, (y + 1) * width), (y + border) * stride + border);
  lightenAndInvert(paper, stride);
  lightenAndInvert(paper.subarray(0, stride * (height + border)), stride);
  for (let y = 1; y < height; y++) paper.copyWithin(y * width, y * stride, y * stride + width);
  return paper;
}

/** Wipes out marks that are only a little darker than the paper, like print on its other side. */
export function eraseFainterThan(patch: Patch, contrast: number): void {
  if (contrast === 0) return;
  const { pixels } = patch;
  const paper = paperUnder(patch);
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] = Math.min(pixels[at] ?? 0, (paper[at] ?? 0) * (1 - contrast));
  }
}

/** Makes the paper along one line of print equally white. */
export function liftShadows(line: Patch): void {
  const { pixels } = line;
  const paper = paperUnder(line);
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] = Math.min((WHITE * (pixels[at] ?? 0)) / ((paper[at] ?? 0) + 1), WHITE);
  }
}

export function invert({ pixels }: Patch): void {
  for (let at = 0; at < pixels.length; at++) pixels[at] = WHITE - (pixels[at] ?? 0);
}

/** Blank paper is stretched no further than this, or its grain would pass for print. */
const NARROWEST_RANGE = 40;

/** Makes the darkest ink black and the paper white. */
export function stretch({ pixels }: Patch): void {
  const [darkest = 0, paper = 0] = shadesAt(pixels, 0.005, 0.995);
  const ink = Math.min(darkest, paper - NARROWEST_RANGE);
  const gain = WHITE / (paper - ink);
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] = clamp(((pixels[at] ?? 0) - ink) * gain, 0, WHITE);
  }
}
