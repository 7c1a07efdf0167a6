import { LIMITS } from '@capazo/core/entities';
import sharp from 'sharp';

import { InputError } from '../errors';

export type Format = 'jpeg' | 'png' | 'webp' | 'heic' | 'pdf';

const SIGNATURES: [Format, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['heic', /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s],
  // Some mailers leave a byte-order mark or blank lines before a PDF's header.
  ['pdf', /^(\xef\xbb\xbf)?\s*%PDF-/],
];
const SIGNATURE_BYTES = 1024;

/** Tells the format from the bytes, so that no decoder ever sees a kind of file not listed here. */
export function formatOf(file: Uint8Array): Format {
  const head = Buffer.from(file.subarray(0, SIGNATURE_BYTES)).toString('latin1');
  const [format] = SIGNATURES.find(([, signature]) => signature.test(head)) ?? [];
  if (format) return format;
  throw new InputError(
    'unsupported_file',
    file.length === 0
      ? 'The file is empty.'
      : 'The file is not a JPEG, PNG, WebP or HEIC picture, nor a PDF.',
  );
}

export const damagedFile = (): InputError =>
  new InputError('unsupported_file', 'The file is damaged or incomplete, and cannot be opened.');

export function checkPageCount(pages: number): void {
  if (pages <= LIMITS.pdfPagesPerReceipt) return;
  const message = `A receipt can have at most ${LIMITS.pdfPagesPerReceipt} PDF pages.`;
  throw new InputError('too_many_pages', message);
}

async function inspectFile(file: Uint8Array): Promise<{ format: Format }> {
  if (file.length > LIMITS.fileBytes) {
    const megabytes = LIMITS.fileBytes / 2 ** 20;
    throw new InputError('file_too_large', `A file can be at most ${megabytes} MB.`);
  }
  const format = formatOf(file);
  if (format === 'pdf') return { format };

  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(damagedFile()));
  if (width * height > LIMITS.filePixels) {
    const megapixels = LIMITS.filePixels / 1e6;
    throw new InputError('too_many_pixels', `A picture can be at most ${megapixels} megapixels.`);
  }
  return { format };
}

/** Checks one receipt's files by their headers alone. A PDF's pages are counted when it is opened. */
export async function inspect(files: Uint8Array[]): Promise<{ format: Format }[]> {
  if (files.length === 0) throw new InputError('unsupported_file', 'No file was given.');
  if (files.length > LIMITS.photosPerReceipt) {
    const message = `A receipt can have at most ${LIMITS.photosPerReceipt} photos.`;
    throw new InputError('too_many_photos', message);
  }
  return Promise.all(files.map(inspectFile));
}
