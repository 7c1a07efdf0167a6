import { createHash, randomUUID } from 'node:crypto';

import { AppError } from '@/services/errors';
import type { Archives } from '@/services/export/types';
import type { PhotoFiles } from '@/services/files/types';
import type { Platform } from '@/services/platform/types';
import { orderedDisk } from '@/services/storage/orderedDisk';
import type { Secrets } from '@/services/tokens/types';

import { createMemoryApi } from '../memory-api';
import { AndroidStorage, later } from './androidStorage';

export { AndroidStorage };

function photoFilesIn(files: Map<string, Blob>, picked: Map<string, Blob>): PhotoFiles {
  const existing = (file: Blob | undefined) => {
    if (!file) throw new AppError('photo_missing');
    return file;
  };
  const open = (name: string) => later(() => existing(files.get(name)));
  return {
    copy: (uri, name) => later(() => void files.set(name, existing(picked.get(uri)))),
    write: (name, bytes) => later(() => void files.set(name, new Blob([bytes]))),
    open,
    uriOf: (name) => open(name).then(() => `memory://receipts/${name}`),
    names: () => later(() => [...files.keys()]),
    remove: (names) => later(() => names.forEach((name) => files.delete(name))),
    async hash(parts) {
      const hash = createHash('sha256');
      for (const part of parts) hash.update(new Uint8Array(await part.arrayBuffer()));
      return hash.digest('hex');
    },
  };
}

const secretsIn = (keychain: Map<string, string>): Secrets => ({
  get: (key) => later(() => keychain.get(key) ?? null),
  set: (key, value) => later(() => void keychain.set(key, value)),
  remove: (key) => later(() => void keychain.delete(key)),
});

const archivesTo = (shared: Map<string, ArrayBuffer>): Archives => ({
  async receive(name, response) {
    const bytes = await response.arrayBuffer();
    return () => later(() => void shared.set(name, bytes));
  },
  clear() {},
});

function createSwitch() {
  const listeners = new Set<(isOn: boolean) => void>();
  let isOn = true;
  return {
    isOn: () => isOn,
    set: (value: boolean) => {
      isOn = value;
      listeners.forEach((listener) => listener(value));
    },
    watch: (listener: (isOn: boolean) => void) => {
      listeners.add(listener);
      if (!isOn) listener(false);
      return () => void listeners.delete(listener);
    },
  };
}

/** A phone in memory, for running the real store. It lasts across stores, as across restarts. */
export function createTestPlatform(
  overrides: Partial<Platform> & { storage?: AndroidStorage } = {},
) {
  const { transport = createMemoryApi().transport, storage = new AndroidStorage() } = overrides;
  const [files, picked] = [new Map<string, Blob>(), new Map<string, Blob>()];
  const keychain = new Map<string, string>();
  const shared = new Map<string, ArrayBuffer>();
  const reported: unknown[] = [];
  const [connected, foreground] = [createSwitch(), createSwitch()];

  const platform: Platform = {
    disk: orderedDisk(storage),
    photoFiles: photoFilesIn(files, picked),
    secrets: secretsIn(keychain),
    archives: archivesTo(shared),
    network: { watchConnected: connected.watch, watchForeground: foreground.watch },
    defaultServer: 'https://capazo.test',
    now: () => Date.now(),
    newId: randomUUID,
    reportError: (error) => reported.push(error),
    ...overrides,
    transport: (url, request) =>
      connected.isOn() ? transport(url, request) : Promise.reject(new TypeError('No network')),
  };

  /** A file as the camera or the library would hand it over. */
  function pick(contents: BlobPart, mimeType = 'image/jpeg') {
    const uri = `memory://picked/${randomUUID()}`;
    picked.set(uri, new Blob([contents], { type: mimeType }));
    return { uri, mimeType };
  }

  const controls = { pick, setConnected: connected.set, setForeground: foreground.set };
  return { ...platform, ...controls, storage, files, keychain, shared, reported };
}
