import { LIMITS } from '@capazo/core/entities';
import sharp, { type Sharp } from 'sharp';

import { QUARTER_TURN } from './geometry';
import { decodeHeic } from './heic';
import { damagedFile, formatOf } from './inspect';
import { createPage, type Page, shrinkageOf } from './raster';

const DISPLAY_PIXELS = 8_000_000;
/** The longest side that phones can hold in one texture. */
const DISPLAY_SIDE = 8192;
const DISPLAY_QUALITY = 80;
const DISPLAY_BYTES = 3_000_000;

// No picture is ever opened twice alike, so a cache would only hold memory.
sharp.cache(false);

/** The EXIF orientations that only turn a photo, in quarter turns. The others also mirror it. */
const QUARTER_TURNS: Record<number, number> = { 1: 0, 3: 2, 6: -1, 8: 1 };

/** Cameras write slightly malformed files that every viewer shows; only missing data is refused. */
const LENIENT = { failOn: 'truncated', limitInputPixels: LIMITS.filePixels } as const;

const refuseAsDamaged = () => Promise.reject(damagedFile());

async function open(file: Uint8Array): Promise<Sharp> {
  if (formatOf(file) !== 'heic') return sharp(file, LENIENT).flatten({ background: 'white' });
  const { pixels, ...size } = await decodeHeic(file);
  return sharp(pixels, { raw: { ...size, channels: 3 } });
}

async function pageOf(file: Uint8Array, memory: SharedArrayBuffer): Promise<Page> {
  if (formatOf(file) === 'heic') return createPage(await decodeHeic(file), memory);
  const image = await open(file);
  const { width, height, orientation = 1 } = await image.metadata();
  const turns = QUARTER_TURNS[orientation];
  if (turns === undefined) image.autoOrient();
  const shrink = shrinkageOf(width * height);
  const side = Math.ceil(Math.max(width, height) / shrink);
  if (shrink > 1) image.resize(side, side, { fit: 'inside', kernel: 'linear' });
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return createPage({ ...info, pixels: data }, memory, (turns ?? 0) * QUARTER_TURN);
}

export const decodePhoto = (file: Uint8Array, memory: SharedArrayBuffer): Promise<Page> =>
  pageOf(file, memory).catch(refuseAsDamaged);

function displaySide(width: number, height: number): number {
  const scale = Math.min(1, Math.sqrt(DISPLAY_PIXELS / (width * height)));
  return Math.min(Math.ceil(Math.max(width, height) * scale), DISPLAY_SIDE);
}

export async function encodeForDisplay(image: Sharp): Promise<Uint8Array> {
  const { width, height } = await image.metadata();
  const side = displaySide(width, height);
  return image
    .autoOrient()
    .resize(side, side, { fit: 'inside' })
    .jpeg({ quality: DISPLAY_QUALITY })
    .toBuffer();
}

/** EXIF, XMP, IPTC, comments and makers' own blocks. A colour profile is none of these. */
const METADATA_MARKER = /\xff[\xe1\xe3-\xef\xfe]/;
const END_MARKER = '\xff\xd9';

/** A JPEG's picture data never holds a marker, so searching all of its bytes is enough. */
function isBareJpeg(file: Uint8Array): boolean {
  if (formatOf(file) !== 'jpeg' || file.length > DISPLAY_BYTES) return false;
  const bytes = Buffer.from(file).toString('latin1');
  return (
    !METADATA_MARKER.test(bytes) && bytes.indexOf(END_MARKER) === bytes.length - END_MARKER.length
  );
}

/** A photo that is fit to show as it stands is kept, and loses nothing to a second encoding. */
async function pictureOf(file: Uint8Array): Promise<Uint8Array> {
  const image = await open(file);
  const { width, height } = await image.metadata();
  const fits = displaySide(width, height) === Math.max(width, height);
  return fits && isBareJpeg(file) ? file : encodeForDisplay(image);
}

export const displayPhoto = (file: Uint8Array): Promise<Uint8Array> =>
  pictureOf(file).catch(refuseAsDamaged);
