/** Sets text as a thermal printer or a screen would. */
import type { Patch } from '../../reader/src/picture/patch';
import { between, happens, oneOf, whole } from './chance';
import type { Font, Fonts, Shape } from './fonts';

/** Lengths are in dots. */
export interface Style {
  font: Font;
  height: number;
  /** The width of a digit's cell, and the share of it that is ink. */
  pitch: number;
  fill: number;
  isFixedPitch: boolean;
  /** The share of a dot that a stroke must cover to burn it. A screen has no such threshold. */
  threshold?: number;
  /** Each dot is drawn this far to the right again, as a till's bold is. */
  smear: number;
}

const SAMPLES = 3;

function inventFont({ families, tills }: Fonts, isTill: boolean): Font {
  const font = new Map(oneOf(families));
  const [till, share] = [oneOf(tills), isTill ? oneOf([0, 0.3, 0.9, 1, 1]) : 0];
  for (const [char, shape] of till) {
    // Most typewriter faces strike their zero through and few tills do; blurred, it is an 8.
    if (happens(char === '0' ? Math.max(share, isTill ? 0.8 : 0.3) : share)) font.set(char, shape);
  }
  return font;
}

export function inventStyle(fonts: Fonts): Style {
  const isTill = happens(0.82);
  const font = inventFont(fonts, isTill);
  const height = isTill ? whole(13, 22) : whole(14, 24);
  const width = happens(0.05)
    ? between(1, 1.4)
    : between(0.48, isTill && happens(0.7) ? 0.68 : 0.9);
  return {
    font,
    height,
    pitch: Math.max(8, Math.round(height * width)),
    fill: between(0.68, 0.88),
    isFixedPitch: happens(isTill ? 0.92 : 0.2),
    threshold: isTill ? between(0.18, 0.48) : undefined,
    smear: height * width > 10 && happens(0.25) ? 1 : 0,
  };
}

function shapeOf(char: string, font: Font): Shape {
  const shape = font.get(char);
  if (!shape) throw new Error(`No font has "${char}".`);
  return shape;
}

function coverage(shape: Shape, x: number, y: number, across: number, down: number): number {
  let total = 0;
  for (let sample = 0; sample < SAMPLES ** 2; sample++) {
    const column = Math.floor(x + (((sample % SAMPLES) + 0.5) / SAMPLES) * across);
    const row = Math.floor(y + ((Math.floor(sample / SAMPLES) + 0.5) / SAMPLES) * down);
    total += shape.pixels[row * shape.width + column] ?? 0;
  }
  return total / SAMPLES ** 2;
}

function stamp(
  sheet: Patch,
  shape: Shape,
  style: Style,
  left: number,
  width: number,
  baseline: number,
) {
  const [across, down] = [(shape.right - shape.left) / width, shape.capital / style.height];
  for (
    let y = Math.max(0, baseline - 2 * style.height);
    y < Math.min(sheet.height, baseline + style.height);
    y++
  ) {
    const from = shape.baseline + (y - baseline) * down;
    if (from + down < shape.top || from > shape.bottom) continue;
    for (let x = 0; x < width && left + x + style.smear < sheet.width; x++) {
      const covered = coverage(shape, shape.left + x * across, from, across, down);
      const ink = style.threshold === undefined ? covered : Number(covered > style.threshold);
      const dot = y * sheet.width + left + x;
      for (let at = dot; at <= dot + style.smear; at++) {
        sheet.pixels[at] = Math.min(1, (sheet.pixels[at] ?? 0) + ink);
      }
    }
  }
}

const aspectOf = (shape: Shape) => (shape.right - shape.left) / shape.capital;

/** Where each character of a text goes, counted from where the text starts. */
export function layOut(text: string, style: Style) {
  const { font, pitch, fill, isFixedPitch } = style;
  const scale = (fill * pitch) / aspectOf(shapeOf('8', font));
  let pen = 0;
  return [...text].flatMap((char) => {
    const shape = font.get(char);
    const natural = Math.max(2, Math.round(shape ? aspectOf(shape) * scale : 0.3 * pitch));
    const width = isFixedPitch ? Math.min(natural, Math.ceil(fill * pitch), pitch - 1) : natural;
    const cell = isFixedPitch ? pitch : width + Math.ceil((1 - fill) * pitch * 0.7);
    pen += cell;
    return shape ? [{ shape, width, left: pen - Math.ceil((cell + width) / 2) }] : [];
  });
}

export function print(
  sheet: Patch,
  text: string,
  style: Style,
  start: number,
  baseline: number,
): void {
  for (const { shape, left, width } of layOut(text, style)) {
    stamp(sheet, shape, style, start + left, width, baseline);
  }
}
