/** Evens out light and ink. Each change is made in place. */
import { clamp } from './geometry';
import { paperUnder, roughPaperUnder } from './paper';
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

/** Wipes out marks that are only a little darker than the paper, like print on its other side. */
export function eraseFainterThan(patch: Patch, contrast: number): void {
  if (contrast === 0) return;
  const { pixels } = patch;
  const paper = roughPaperUnder(patch);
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
