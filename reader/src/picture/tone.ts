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

/** The shade of the paper under each pixel: the lightest in each block, blended between blocks. */
function paperUnder({ pixels, width, height }: Patch, block: number): Float32Array {
  const [columns, rows] = [Math.ceil(width / block), Math.ceil(height / block)];
  const [perColumn, perRow] = [columns / width, rows / height];
  const lightest = new Float32Array(columns * (rows + 1) + 1);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const cell = ((y * perRow) | 0) * columns + ((x * perColumn) | 0);
      const shade = pixels[at] ?? 0;
      if (shade > (lightest[cell] ?? 0)) lightest[cell] = shade;
    }
  }
  const paper = new Float32Array(pixels.length);
  const line = new Float32Array(columns + 1);
  for (let y = 0, at = 0; y < height; y++) {
    const row = clamp((y + 0.5) * perRow - 0.5, 0, rows - 1);
    for (let column = 0, cell = (row | 0) * columns; column < columns; column++, cell++) {
      line[column] = blend(lightest[cell], lightest[cell + columns], row);
    }
    for (let x = 0; x < width; x++) {
      const column = clamp((x + 0.5) * perColumn - 0.5, 0, columns - 1);
      paper[at++] = blend(line[column | 0], line[(column | 0) + 1], column);
    }
  }
  return paper;
}

const ERASING_BLOCK = 12;

/** Wipes out marks that are only a little darker than the paper, like print on its other side. */
export function eraseFainterThan(patch: Patch, contrast: number): void {
  if (contrast === 0) return;
  const { pixels } = patch;
  const paper = paperUnder(patch, ERASING_BLOCK);
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] = Math.min(pixels[at] ?? 0, (paper[at] ?? 0) * (1 - contrast));
  }
}

/** Makes the paper along one line of print equally white. */
export function liftShadows(line: Patch): void {
  const { pixels } = line;
  const paper = paperUnder(line, line.height);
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
