/** Prints a line on worn paper, and photographs it carelessly. */
import sharp from 'sharp';

import { clamp } from '../../reader/src/picture/geometry';
import type { Patch } from '../../reader/src/picture/patch';
import { createPage, type Page } from '../../reader/src/picture/raster';
import type { Strip } from '../../reader/src/text/strip';
import { between, happens, normal, oneOf, random, whole } from './chance';
import type { Fonts } from './fonts';
import { inventStyle, layOut, print, type Style } from './printer';
import { inventProse } from './wording';

const blank = (width: number, height: number): Patch => ({
  pixels: new Float32Array(width * height),
  width,
  height,
});

/** A smooth wave between 1 and `1 - depth`. */
function wave(depth: number, length: number): (x: number) => number {
  const phase = between(0, 2 * Math.PI);
  return (x) => 1 - depth * (0.5 + 0.5 * Math.sin(phase + (2 * Math.PI * x) / length));
}

/** Dead dots in the print head, specks that did not take, and fading. */
function wear({ pixels, width }: Patch, size: number): void {
  const [dead, specks] = [oneOf([0, 0, 0, 0.02, 0.07]), oneOf([0, 0.1, 0.3, 0.7])];
  const fade = wave(oneOf([0, 0.2, 0.6]), between(2, 15) * size);
  const heat = Array.from(
    { length: width },
    (_, x) => fade(x) * (happens(dead) ? between(0, 0.4) : 1),
  );
  pixels.forEach((ink, at) => {
    const x = at % width;
    if (ink)
      pixels[at] = ink * Math.min(heat[x] ?? 1, (heat[x + 1] ?? 1) + 0.3) * (1 - specks * random());
  });
}

/** Lights the paper, with its other side showing through. */
function light(front: Patch, back: Patch, size: number): Uint8ClampedArray {
  const { width } = front;
  const [paper, contrast, ghost] = [between(110, 250), between(0.3, 1), between(0.04, 0.22)];
  const shadow = wave(oneOf([0, 0.1, 0.4]), between(5, 40) * size);
  const grain = between(0, 0.05) * paper * contrast;
  return Uint8ClampedArray.from(front.pixels, (ink, at) => {
    const x = at % width;
    const behind = back.pixels[at - x + width - 1 - x] ?? 0;
    return (
      paper * shadow(x) * (1 - contrast * Math.max(ink, ghost * behind)) + grain * between(-2, 2)
    );
  });
}

async function shoot(
  shades: Uint8ClampedArray,
  { width, height }: Patch,
  size: number,
  scale: number,
) {
  const image = sharp(shades, { raw: { width, height, channels: 1 } })
    .resize(Math.round(width * scale), Math.round(height * scale), { fit: 'fill' })
    .blur({
      sigma: Math.max(0.3, size * scale * between(0.01, happens(0.15) ? 0.09 : 0.055)),
      minAmplitude: 0.02,
    });
  if (happens(0.3)) image.sharpen();
  const jpeg = await image.jpeg({ quality: whole(40, 95) }).toBuffer();
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  return createPage({ ...info, pixels: data }, new ArrayBuffer(data.length));
}

/** Gives the photo, and about where a detector would find the line on it. */
export async function photograph(
  text: string,
  style: Style,
  fonts: Fonts,
): Promise<{ page: Page; strip: Strip }> {
  const size = style.height;
  const showsThrough = happens(0.25);
  // Show-through beside a line draws the detector beyond its ends.
  const overshoot = showsThrough ? oneOf([0, 0, 1, 3]) * size : 0;
  const [margin, baseline] = [2 * size + overshoot, 2 * size];
  const marks = layOut(text, style);
  const left = margin + (marks[0]?.left ?? 0);
  const right = margin + Math.max(...marks.map((mark) => mark.left + mark.width));
  const [front, back] = [blank(right + margin, 3 * size), blank(right + margin, 3 * size)];

  print(front, text, style, margin, baseline);
  const leading = Math.round(size * between(1.2, 1.9));
  for (const offset of [-leading, leading]) {
    if (happens(0.7))
      print(front, inventProse().toUpperCase(), style, whole(0, margin), baseline + offset);
  }
  if (showsThrough) print(back, inventProse(), inventStyle(fonts), 0, whole(size, 3 * size));
  if (style.threshold) wear(front, size);

  const scale = clamp(17 * Math.exp(0.45 * normal()), 7.5, 36) / size;
  const page = await shoot(light(front, back, size), front, size, scale);
  const spine = [left, (left + right) / 2, right].map((x) => ({
    x: x * scale,
    y: (baseline - size / 2 + 0.04 * Math.min(size, (right - left) / 3) * normal()) * scale,
  }));
  const slack = () => size * between(-0.1, 0.35) + oneOf([0, overshoot]);
  const ends = { left: (left - slack()) * scale, right: (right + slack()) * scale };
  return { page, strip: { ...ends, spine, height: size * scale, contrast: 1 } };
}
