import sharp from 'sharp';

import { type Handle, mapPages, pdfium } from './pdfium';
import { encodeForDisplay } from './photo';
import { createPage, type Page, type Raster } from './raster';

const DRAWN_PIXELS = 6_000_000;
const LONGEST_SIDE = 16_000;
/** Pixels to a point, so 360 to an inch. */
const FINEST_SCALE = 5;
const WHITE = 0xffffffff;
const [FOUR_CHANNEL_FORMAT, RGB_ORDER] = [4, 0x10];
const CHANNELS = 4;

function render(page: Handle): Raster {
  const [across, down] = [pdfium._FPDF_GetPageWidth(page), pdfium._FPDF_GetPageHeight(page)];
  const scale = Math.min(
    FINEST_SCALE,
    Math.sqrt(DRAWN_PIXELS / (across * down)),
    LONGEST_SIDE / Math.max(across, down),
  );
  const [width, height] = [Math.ceil(across * scale), Math.ceil(down * scale)];
  const size = width * height * CHANNELS;
  const buffer = pdfium.wasmExports.malloc(size);
  const bitmap = pdfium._FPDFBitmap_CreateEx(
    width,
    height,
    FOUR_CHANNEL_FORMAT,
    buffer,
    width * CHANNELS,
  );
  pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  pdfium._FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RGB_ORDER);
  const pixels = pdfium.HEAPU8.slice(buffer, buffer + size);
  pdfium._FPDFBitmap_Destroy(bitmap);
  pdfium.wasmExports.free(buffer);
  return { pixels, width, height };
}

/** Draws one page, to be read as a photo is. */
export function renderPdfPage(file: Uint8Array, wanted: number, memory: SharedArrayBuffer): Page {
  const raster = mapPages(file, (page, index) => index === wanted && render(page))[wanted];
  if (!raster) throw new RangeError(`The PDF has no page ${wanted + 1}.`);
  return createPage(raster, memory);
}

export const displayPdf = (file: Uint8Array): Promise<Uint8Array[]> =>
  Promise.all(
    mapPages(file, render).map(({ pixels, ...size }) =>
      encodeForDisplay(sharp(pixels, { raw: { ...size, channels: CHANNELS } })),
    ),
  );
