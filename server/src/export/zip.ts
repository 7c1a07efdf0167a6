import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { setImmediate as breathe } from 'node:timers/promises';

import JSZip from 'jszip';

const CHUNK_CHARACTERS = 64 * 1024;

/** Deflating runs on the main thread, and higher levels gain little on such repetitive text. */
const FAST_DEFLATE = { compression: 'DEFLATE', compressionOptions: { level: 1 } } as const;

async function* chunksOf(pieces: Iterable<string>) {
  let chunk = '';
  for (const piece of pieces) {
    chunk += piece;
    if (chunk.length < CHUNK_CHARACTERS) continue;
    yield Buffer.from(chunk);
    chunk = '';
    await breathe();
  }
  yield Buffer.from(chunk);
}

async function* contentOf(file: string) {
  yield await readFile(file);
}

/** Nothing is read or written until its turn comes, so memory holds one entry at a time. */
export function zipStream(
  texts: Record<string, Iterable<string>>,
  files: { name: string; file: string }[],
): NodeJS.ReadableStream {
  const zip = new JSZip();
  for (const [name, pieces] of Object.entries(texts)) {
    zip.file(name, Readable.from(chunksOf(pieces)), FAST_DEFLATE);
  }
  for (const { name, file } of files) {
    zip.file(name, Readable.from(contentOf(file)), { createFolders: false });
  }
  return zip.generateNodeStream();
}
