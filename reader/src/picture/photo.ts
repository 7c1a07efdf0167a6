import { LIMITS } from '@capazo/core/entities';
import sharp, { type Sharp } from 'sharp';

import { damagedFile, formatOf } from './inspect';
import { buildPyramid, type Pyramid } from './raster';

const READING_PIXELS = 13_000_000;
const DISPLAY_PIXELS = 4_000_000;
/** The longest side that phones can hold in one texture. */
const DISPLAY_SIDE = 16_000;
const DISPLAY_QUALITY = 80;

async function open(file: Uint8Array): Promise<Sharp> {
  if (formatOf(file) !== 'heic') {
    // Cameras write slightly malformed files that every viewer shows; only missing data is refused.
    return sharp(file, {
      autoOrient: true,
      failOn: 'truncated',
      limitInputPixels: LIMITS.filePixels,
    });
  }
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: file });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function shrink(image: Sharp, pixels: number): Promise<Sharp> {
  const { width, height } = (await image.metadata()).autoOrient;
  const scale = Math.min(
    1,
    Math.sqrt(pixels / (width * height)),
    DISPLAY_SIDE / Math.max(width, height),
  );
  return image
    .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' })
    .flatten({ background: 'white' });
}

export async function decodePhoto(file: Uint8Array): Promise<Pyramid> {
  try {
    const image = await shrink(await open(file), READING_PIXELS);
    const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
    return buildPyramid(data, info.width, info.height);
  } catch {
    throw damagedFile();
  }
}

export async function displayPhoto(file: Uint8Array): Promise<Uint8Array> {
  try {
    const image = await shrink(await open(file), DISPLAY_PIXELS);
    return await image.jpeg({ quality: DISPLAY_QUALITY }).toBuffer();
  } catch {
    throw damagedFile();
  }
}
