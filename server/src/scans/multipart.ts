import { promisify } from 'node:util';

import { LIMITS } from '@capazo/core/entities';
import type { Request, Response } from 'express';
import multer from 'multer';

import { ApiError, codeOf } from '../errors';
import { inMegabytes } from '../limits';

const FIELD_LIMITS = { fields: 10, fieldSize: 1024 };

/** No form within the limits is larger, so one that says it is need not be waited for. */
const FORM_BYTES = LIMITS.photosPerReceipt * LIMITS.fileBytes + 2 ** 20;

const tooLarge = () =>
  new ApiError('file_too_large', `A file can be at most ${inMegabytes(LIMITS.fileBytes)}.`);

const malformed = () =>
  new ApiError(
    'invalid_request',
    `Expected a multipart form with id, imageHash and 1 to ${LIMITS.photosPerReceipt} files named image.`,
  );

function refusalFor(error: unknown): unknown {
  if (codeOf(error) === 'LIMIT_FILE_SIZE') return tooLarge();
  if (codeOf(error) === 'LIMIT_FILE_COUNT') {
    return new ApiError(
      'too_many_photos',
      `A receipt can have at most ${LIMITS.photosPerReceipt} photos.`,
    );
  }
  // A full disk is the server's fault, and the device must keep its photo and try again.
  const isSystemFault = error instanceof Error && 'syscall' in error;
  return isSystemFault ? error : malformed();
}

/** Makes a function that streams a request's files into `folder` and gives their paths in order. */
export function fileReceiver(folder: string) {
  const limits = { ...FIELD_LIMITS, fileSize: LIMITS.fileBytes, files: LIMITS.photosPerReceipt };
  const parse = promisify(multer({ dest: folder, limits }).array('image'));

  return async (req: Request, res: Response): Promise<string[]> => {
    if (Number(req.get('Content-Length')) > FORM_BYTES) throw tooLarge();
    try {
      await parse(req, res);
    } catch (error) {
      throw refusalFor(error);
    }
    if (!Array.isArray(req.files) || req.files.length === 0) throw malformed();
    return req.files.map((file) => file.path);
  };
}
