import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { AppError, coded } from '../errors';
import type { PhotoFiles } from './types';

// Bytes rather than blobs, which Safari's private windows refuse to store.
const database = createStore('capazo-photos', 'files');
const objectUrls = new Map<string, string>();

async function open(name: string): Promise<Blob> {
  const bytes = await get<ArrayBuffer>(name, database);
  if (!bytes) throw new AppError('photo_missing');
  return new Blob([bytes], { type: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg' });
}

export const photoFiles = {
  async copy(uri, name) {
    const picked = await fetch(uri).catch((error: unknown) => {
      throw coded('photo_missing', error);
    });
    await set(name, await picked.arrayBuffer(), database);
    // This may be the only copy, so ask the browser never to evict it.
    if (isSecureContext) void navigator.storage.persist();
  },

  write: (name, bytes) => set(name, bytes, database),

  open,

  async uriOf(name) {
    const url = objectUrls.get(name) ?? URL.createObjectURL(await open(name));
    objectUrls.set(name, url);
    return url;
  },

  names: () => keys<string>(database),

  async remove(names) {
    await delMany(names, database);
    for (const name of names) {
      const url = objectUrls.get(name);
      if (url) URL.revokeObjectURL(url);
      objectUrls.delete(name);
    }
  },

  // Browsers withhold `crypto.subtle` on plain http, which a server at home may use.
  async hash(parts) {
    const hasher = sha256.create();
    for (const part of parts) hasher.update(new Uint8Array(await part.arrayBuffer()));
    return bytesToHex(hasher.digest());
  },
} satisfies PhotoFiles;
