import { AppError } from '../errors';
import { photoDevice } from './device';
import { PDF } from './pickers';
import type { LocalFile, PickedFile } from './types';

async function prepare(file: PickedFile): Promise<LocalFile> {
  if (file.mimeType === PDF) return file;
  try {
    return await photoDevice.redraw(file);
  } catch (error) {
    if (error instanceof AppError) throw error;
    // The server opens more formats than this device, and says so if the file is no picture.
    return { uri: file.uri, mimeType: 'application/octet-stream' };
  }
}

/**
 * Hands one receipt's files to `keep`, ready for upload. Once they are kept the temporary copies
 * go; where that fails, the picked files stay for another try.
 */
export async function withPrepared<Result>(
  picked: readonly PickedFile[],
  keep: (files: LocalFile[]) => Promise<Result>,
): Promise<Result> {
  const prepared: LocalFile[] = [];
  try {
    // One at a time, since a decoded photo is large.
    for (const file of picked) prepared.push(await prepare(file));
    const result = await keep(prepared);
    picked.forEach(photoDevice.release);
    return result;
  } finally {
    const redrawn = prepared.filter(({ uri }, place) => uri !== picked[place]?.uri);
    redrawn.forEach(photoDevice.release);
  }
}
