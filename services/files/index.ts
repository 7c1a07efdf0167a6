import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '../errors';
import type { PhotoFiles } from './types';

/** Looked up each time, because an iOS update moves the document folder. */
function folder(): Directory {
  const directory = new Directory(Paths.document, 'receipts');
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function existing(file: File): File {
  if (!file.exists) throw new AppError('photo_missing');
  return file;
}

/** Most of expo-file-system is synchronous; callers expect a rejection, not a throw. */
const promised = <T>(work: () => T) => Promise.resolve().then(work);

export const photoFiles = {
  async copy(uri, name) {
    await existing(new File(uri)).copy(new File(folder(), name));
  },

  write: (name, bytes) => promised(() => new File(folder(), name).write(new Uint8Array(bytes))),

  open: (name) => promised(() => existing(new File(folder(), name))),

  uriOf: (name) => promised(() => existing(new File(folder(), name)).uri),

  names: () => promised(() => folder().list()).then((files) => files.map((file) => file.name)),

  remove: (names) =>
    promised(() => {
      const directory = folder();
      for (const name of names) {
        const file = new File(directory, name);
        if (file.exists) file.delete();
      }
    }),

  async hash(parts) {
    const contents = await Promise.all(parts.map((part) => part.arrayBuffer()));
    const whole = concatBytes(...contents.map((content) => new Uint8Array(content)));
    return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, whole)));
  },
} satisfies PhotoFiles;
