import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

export function tempFolder() {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'capazo-test-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const entriesUnder = (folder) =>
  fs.readdirSync(folder, { recursive: true }).map((name) => path.join(folder, String(name)));

export const filesUnder = (folder) =>
  entriesUnder(folder).filter((entry) => fs.statSync(entry).isFile());

/** The files whose name or content holds a text, in any letter case. */
export const filesHolding = (folder, text) =>
  filesUnder(folder).filter((file) =>
    (file + fs.readFileSync(file, 'latin1')).toLowerCase().includes(text.toLowerCase()),
  );

/** Uploads, whether stored or still in passing. */
export const uploadedFiles = (folder) =>
  filesUnder(folder).filter((file) => path.dirname(file) !== folder);
