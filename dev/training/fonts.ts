import { readdirSync } from 'node:fs';
import path from 'node:path';

import { range } from 'd3-array';
import pMap from 'p-map';
import sharp, { type Sharp } from 'sharp';

import { type Box, boxAround } from '../../reader/src/picture/geometry';
import type { Patch } from '../../reader/src/picture/patch';
import { ALPHABET } from '../../reader/src/text/models/alphabet';
import { installAside } from '../install-aside';
import { TILL_STROKES } from './till-strokes';

/** Open-licence families: typewriter faces, squarish ones like a till's, and those of apps. */
const FAMILIES = `Anonymous Pro, Azeret Mono, Chivo Mono, Courier Prime, IBM Plex Mono, Inconsolata,
  JetBrains Mono, Overpass Mono, PT Mono, Roboto Mono, Share Tech Mono, Source Code Pro, VT323,
  Barlow Condensed, Chakra Petch, Rajdhani, Titillium Web,
  Arimo, Inter, Open Sans, PT Serif, Roboto`.split(/,\s+/);
const TILL_FONTS = 12;
/** Pixels to a unit of the strokes' grid. */
const ZOOM = 4;

/** A character's ink, from 0 to 1, the box around it, and where its font's capitals stand. */
export type Shape = Patch & Box & { baseline: number; capital: number };
export type Font = Map<string, Shape>;
export type Fonts = Record<'families' | 'tills', Font[]>;

const packageOf = (family: string) =>
  `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;

async function inkOf(image: Sharp): Promise<Patch & Box> {
  const { data, info } = await image
    .flatten({ background: 'black' })
    .extractChannel('blue')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const pixels = Float32Array.from(data).map((value) => value / 255);
  const inked = [...pixels.keys()].filter((at) => (pixels[at] ?? 0) > 0.3);
  const box = boxAround(inked.map((at) => ({ x: at % width, y: Math.floor(at / width) })));
  return { pixels, width, height, ...box, right: box.right + 1, bottom: box.bottom + 1 };
}

async function loadFamily(family: string, packages: string): Promise<Font> {
  const folder = path.join(packages, 'node_modules', packageOf(family), '400Regular');
  const fontfile = path.join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.ttf')) ?? '',
  );
  function draw(char: string) {
    // The picture is cropped to its ink, so a tall red mark keeps every character on one baseline.
    const text = `<span color="red" size="200%">Hg </span><span color="blue">&#${char.charCodeAt(0)};</span>`;
    return inkOf(sharp({ text: { text, font: `${family}, 56`, fontfile, rgba: true } }));
  }

  const font: Font = new Map();
  const { top, bottom } = await draw('H');
  for (const char of ALPHABET.filter((entry) => entry.trim())) {
    font.set(char, { ...(await draw(char)), baseline: bottom, capital: bottom - top });
  }
  return font;
}

/** Only the characters that set a till's print apart. */
async function drawTillFont(variant: number): Promise<Font> {
  const pen = 1.1 + (0.8 * variant) / TILL_FONTS;
  const font: Font = new Map();
  for (const [char, strokes] of Object.entries(TILL_STROKES)) {
    const svg = `<svg width="${12 * ZOOM}" height="${24 * ZOOM}" viewBox="-2 -5 12 24">
      <path d="${strokes[(variant + font.size) % strokes.length]}" fill="none" stroke="blue"
        stroke-width="${pen}" stroke-linecap="square" stroke-linejoin="round"/></svg>`;
    const lines = { baseline: (19 + pen / 2) * ZOOM, capital: (14 + pen) * ZOOM };
    font.set(char, { ...(await inkOf(sharp(Buffer.from(svg)))), ...lines });
  }
  return font;
}

export async function loadFonts(): Promise<Fonts> {
  const packages = installAside(
    'training',
    Object.fromEntries(FAMILIES.map((name) => [packageOf(name), '0.4'])),
  );
  return {
    families: await pMap(FAMILIES, (family) => loadFamily(family, packages), { concurrency: 1 }),
    tills: await pMap(range(TILL_FONTS), drawTillFont),
  };
}
