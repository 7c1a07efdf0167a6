import { LIMITS } from '@capazo/core/entities';

import { AppError } from '../errors';
import type { PickedFile, PixelSize } from './types';

const UPLOAD_PIXELS = 6_000_000;
/** The longest side that phones and browsers can draw. */
const LONGEST_SIDE = 16_000;
/** Any narrower, and a row of 48 characters would have under 15 pixels for each. */
const SHORTEST_SIDE = 720;

export const JPEG_QUALITY = 0.88;

type Measures = Pick<PickedFile, 'bytes' | 'pixels'>;

export function limitBrokenBy({ bytes = 0, pixels }: Measures): AppError | undefined {
  if (bytes > LIMITS.fileBytes) return new AppError('file_too_large');
  const area = pixels ? pixels.width * pixels.height : 0;
  return area > LIMITS.filePixels ? new AppError('too_many_pixels') : undefined;
}

/** Shrinks by area. A cap on the longer side alone would leave a long receipt too narrow to read. */
export function uploadSize({ width, height }: PixelSize): PixelSize {
  const byArea = Math.sqrt(UPLOAD_PIXELS / (width * height));
  const legible = SHORTEST_SIDE / Math.min(width, height);
  const scale = Math.min(1, Math.max(byArea, legible), LONGEST_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
