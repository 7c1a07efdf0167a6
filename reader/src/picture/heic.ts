/// <reference types="./libheif.d.ts" />
/**
 * Decodes HEIC, which sharp cannot, through libheif's C interface. The package's own wrapper gives
 * only full-size RGB, which takes twice the memory of the planes that the file holds.
 */
import type libheif from 'libheif-js/wasm-bundle.js';

import { damagedFile } from './inspect';
import { type Raster, shrinkageOf } from './raster';

type Libheif = typeof libheif;
type Pointer = number;

const WORD = Uint32Array.BYTES_PER_ELEMENT;
const ERROR_BYTES = 3 * WORD;
/** The offsets of `convert_hdr_to_8bit` and `strict_decoding` in `heif_decoding_options`. */
const [TO_EIGHT_BITS, STRICT] = [5 * WORD, 5 * WORD + 1];
const NO_COLOUR = 128;

const wordAt = (heif: Libheif, at: Pointer) => heif.HEAPU32[at / WORD] ?? 0;

/** Calls a function that writes an error, a result or both through pointers. */
function call(heif: Libheif, write: (error: Pointer, result: Pointer) => void): number {
  const error = heif._malloc(ERROR_BYTES + WORD);
  heif.HEAPU32[error / WORD] = 0;
  write(error, error + ERROR_BYTES);
  const [code, result] = [wordAt(heif, error), wordAt(heif, error + ERROR_BYTES)];
  heif._free(error);
  if (code !== 0) throw damagedFile();
  return result;
}

function planeOf(heif: Libheif, image: Pointer, name: 'Y' | 'Cb' | 'Cr') {
  const channel = heif.heif_channel[`heif_channel_${name}`].value;
  let start = 0;
  const stride = call(heif, (_, result) => {
    start = heif._heif_image_get_plane_readonly2(image, channel, result);
  });
  return { values: heif.HEAPU8.subarray(start), stride };
}

/** Shrinks as it converts. libheif gives full-range BT.601, whatever the file's own matrix. */
function toRgb(heif: Libheif, image: Pointer): Raster {
  const across = heif._heif_image_get_primary_width(image);
  const down = heif._heif_image_get_primary_height(image);
  const shrink = shrinkageOf(across * down);
  const [width, height] = [Math.floor(across / shrink), Math.floor(down / shrink)];
  const luma = planeOf(heif, image, 'Y');
  const [blues, reds] = [planeOf(heif, image, 'Cb'), planeOf(heif, image, 'Cr')];
  const rgb = new Uint8ClampedArray(3 * width * height);

  for (let top = 0, to = 0; top < height * shrink; top += shrink) {
    for (let left = 0; left < width * shrink; left += shrink) {
      let light = 0;
      for (let y = top; y < top + shrink; y++) {
        for (let x = left; x < left + shrink; x++) light += luma.values[y * luma.stride + x] ?? 0;
      }
      light /= shrink * shrink;
      const blue = (blues.values[(top >> 1) * blues.stride + (left >> 1)] ?? 0) - NO_COLOUR;
      const red = (reds.values[(top >> 1) * reds.stride + (left >> 1)] ?? 0) - NO_COLOUR;
      rgb[to++] = light + 1.402 * red;
      rgb[to++] = light - 0.344 * blue - 0.714 * red;
      rgb[to++] = light + 1.772 * blue;
    }
  }
  return { pixels: new Uint8Array(rgb.buffer), width, height };
}

/** Gives upright RGB pixels, no more of them than a page holds. */
export async function decodeHeic(file: Uint8Array): Promise<Raster> {
  const { default: heif } = await import('libheif-js/wasm-bundle.js');
  const space = heif.heif_colorspace.heif_colorspace_YCbCr.value;
  const chroma = heif.heif_chroma.heif_chroma_420.value;
  const [context, options] = [heif._heif_context_alloc(), heif._heif_decoding_options_alloc()];
  const bytes = heif._malloc(file.length);
  let [handle, image] = [0, 0];
  try {
    heif.HEAPU8.set(file, bytes);
    heif.HEAPU8[options + TO_EIGHT_BITS] = 1;
    // Otherwise the missing tiles of a file cut short are left blank.
    heif.HEAPU8[options + STRICT] = 1;
    call(heif, (error) =>
      heif._heif_context_read_from_memory_without_copy(error, context, bytes, file.length, 0),
    );
    handle = call(heif, (error, result) =>
      heif._heif_context_get_primary_image_handle(error, context, result),
    );
    image = call(heif, (error, result) =>
      heif._heif_decode_image(error, handle, result, space, chroma, options),
    );
    return toRgb(heif, image);
  } finally {
    heif._heif_image_release(image);
    heif._heif_image_handle_release(handle);
    heif._heif_decoding_options_free(options);
    heif._heif_context_free(context);
    heif._free(bytes);
  }
}
