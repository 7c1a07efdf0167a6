import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { LIMITS } from '@capazo/core/entities';
import { extractionSchema } from '@capazo/core/extraction';
import { createReader, type Reader } from '@capazo/reader';

import { codeOf } from '../errors';

const FILE_FAULTS = new Map<string | undefined, string>([
  ['ENOENT', 'There is no such file.'],
  ['EISDIR', 'This is a folder, not a file.'],
  ['EACCES', 'There is no permission to read this file.'],
]);

const describe = (error: unknown): string =>
  FILE_FAULTS.get(codeOf(error)) ?? (error instanceof Error ? error.message : String(error));

/** Stops one byte past the limit, which is enough for the reader to refuse a huge file. */
const load = (file: string) =>
  buffer(createReadStream(file, { end: LIMITS.fileBytes, highWaterMark: 2 ** 20 }));

async function readOne(reader: Reader, file: string) {
  const started = performance.now();
  try {
    const extraction = extractionSchema.encode(await reader.read([await load(file)]));
    return { file, ms: Math.round(performance.now() - started), ...extraction };
  } catch (error) {
    process.exitCode = 1;
    return { file, error: describe(error) };
  }
}

/** Prints one line of JSON for each file, and nothing else, on standard output. */
export async function read(files: string[]): Promise<void> {
  const reader = await createReader();
  for (const file of files) console.log(JSON.stringify(await readOne(reader, file)));
  await reader.close();
}
