/// <reference types="./libheif.d.ts" />
import sharp, { type Sharp } from 'sharp';

import { damagedFile } from './inspect';

const RGB = 3;

/**
 * Decodes a HEIC photo, which sharp cannot. The pixels are used where the decoder left them: a
 * copy of a 48-megapixel photo would be a fifth of all the memory that the reader may take.
 */
export async function withHeic<T>(
  file: Uint8Array,
  work: (image: Sharp) => Promise<T>,
): Promise<T> {
  const { default: heif } = await import('libheif-js/wasm-bundle.js');
  const context = heif.heif_context_alloc();
  try {
    heif.heif_context_read_from_memory(context, file);
    const handle = heif.heif_js_context_get_primary_image_handle(context);
    if ('code' in handle) throw damagedFile();
    const decoded = heif.heif_js_decode_image2(
      handle,
      heif.heif_colorspace.heif_colorspace_RGB,
      heif.heif_chroma.heif_chroma_interleaved_RGB,
    );
    heif.heif_image_handle_release(handle);
    if ('code' in decoded) throw damagedFile();

    const [{ data, width, height, stride }] = decoded.channels;
    const row = width * RGB;
    for (let y = 1; y < height; y++) data.copyWithin(y * row, y * stride, y * stride + row);
    const image = sharp(data.subarray(0, row * height), { raw: { width, height, channels: RGB } });
    return await work(image).finally(() => heif.heif_image_release(decoded.image));
  } finally {
    heif.heif_context_free(context);
  }
}
