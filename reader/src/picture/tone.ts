/** Evens out light and ink. Each change is made in place. */
import { blend, clamp } from './geometry';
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

/**
 * The shade of the paper under each pixel, by a morphological closing: it fills in strokes up to
 * three blocks thick, and leaves the edge of a shadow where it is.
 */
function paperUnder(patch: Patch): Float32Array {
  const { pixels, width, height } = spread(spread(lightestByBlock(patch), Math.max), Math.min);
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
