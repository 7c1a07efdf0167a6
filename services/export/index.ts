import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { AppError, coded } from '../errors';
import type { Archives } from './types';

const folder = () => new Directory(Paths.cache, 'exports');

/** Tells a failed write from a failed download, which needs other advice. */
function writing(work: () => void): void {
  try {
    work();
  } catch (error) {
    throw coded('storage_full', error);
  }
}

export const archives = {
  async receive(name, response) {
    const body = response.body?.getReader();
    if (!body) throw new AppError('unreachable');
    const file = new File(folder(), name);
    writing(() => file.create({ intermediates: true, overwrite: true }));
    // Not `write` with `append`, which on iOS crashes rather than throws when the disk is full.
    const handle = file.open(FileMode.WriteOnly);
    try {
      for (let chunk = await body.read(); !chunk.done; chunk = await body.read()) {
        const bytes = chunk.value;
        writing(() => handle.writeBytes(bytes));
      }
    } finally {
      handle.close();
    }
    // The file outlives the sheet, because on Android the chosen app reads it afterwards.
    return () => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },

  clear() {
    if (folder().exists) folder().delete();
  },
} satisfies Archives;
