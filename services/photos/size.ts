import { LIMITS } from '@capazo/core/entities';

import { AppError } from '../errors';
import type { PickedFile, PixelSize } from './types';

const UPLOAD_PIXELS = 6_000_000;
/** The longest side that phones and browsers can draw. */
const LONGEST_SIDE = 16_000;
/** Any narrower, and a row of 48 characters would have under 15 pixels for each. */
const SHORTEST_SIDE = 720;

export const JPEG_QUALITY = 0.88;

/** Throws the limit that a file is over, if any. */
export function checkLimits({ bytes = 0, pixels }: Pick<PickedFile, 'bytes' | 'pixels'>): void {
  if (bytes > LIMITS.fileBytes) throw new AppError('file_too_large');
  if (pixels && pixels.width * pixels.height > LIMITS.filePixels) {
    throw new AppError('too_many_pixels');
  }
}

/** Shrinks by area. A cap on the longer side alone would leave a long receipt too narrow to read. */
export function uploadSize({ width, height }: PixelSize): PixelSize {
  const byArea = Math.sqrt(UPLOAD_PIXELS / (width * height));
  const legible = SHORTEST_SIDE / Math.min(width, height);
  const scale = Math.min(1, Math.max(byArea, legible), LONGEST_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
