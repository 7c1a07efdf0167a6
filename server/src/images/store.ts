import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { InputError, type Reader } from '@capazo/reader';
import PQueue from 'p-queue';
import type { Logger } from 'pino';

import type { DataFolder } from '../storage/data-folder';
import {
  flushFolder,
  makeFolder,
  pathsIn,
  PRIVATE_FILE,
  remove,
  unlessMissing,
} from '../storage/files';
import { developedFolder, pageName, receivedFolder, userFolder, type ImageRef } from './layout';

type NamedFile = [name: string, bytes: Uint8Array];

/** The receipts' photos on the disk. Developing them is kept off the path of an upload's reply. */
export class ImageStore {
  private readonly darkroom = new PQueue({ concurrency: 1 });

  constructor(
    private readonly folder: DataFolder,
    private readonly reader: Reader,
    private readonly logger: Logger,
  ) {}

  /** Resolves once the files would outlive a power cut. */
  async save(image: ImageRef, files: { bytes: Uint8Array; isPdf: boolean }[]): Promise<void> {
    await makeFolder(userFolder(this.folder, image.userId));
    await this.writeWhole(
      receivedFolder(this.folder, image),
      files.map(({ bytes, isPdf }, index) => [`${index + 1}.${isPdf ? 'pdf' : 'photo'}`, bytes]),
    );
  }

  developLater(image: ImageRef): void {
    this.darkroom
      .add(() => this.develop(image))
      .catch((error: unknown) => this.logger.warn({ err: error }, 'a photo was not developed'));
  }

  /** The paths of an upload's developed files. If need be, they are developed out of turn. */
  async files(image: ImageRef): Promise<string[]> {
    const developed = developedFolder(this.folder, image);
    if (!existsSync(developed)) await this.darkroom.add(() => this.develop(image), { priority: 1 });
    return pathsIn(developed);
  }

  async remove(image: ImageRef): Promise<void> {
    await remove(receivedFolder(this.folder, image));
    await remove(developedFolder(this.folder, image));
  }

  /** Takes its turn in the darkroom, so that nothing of the user's is half written meanwhile. */
  removeAll(userId: string): Promise<void> {
    return this.darkroom.add(() => remove(userFolder(this.folder, userId)), { priority: 2 });
  }

  /** What still waits is developed after the next start. */
  close(): Promise<void> {
    this.darkroom.pause();
    return this.darkroom.onPendingZero();
  }

  private async develop(image: ImageRef): Promise<void> {
    const received = receivedFolder(this.folder, image);
    const developed = developedFolder(this.folder, image);
    if (!existsSync(developed)) {
      const files = [];
      for (const original of await pathsIn(received)) files.push(...(await this.prints(original)));
      if (existsSync(received)) await this.writeWhole(developed, files);
    }
    await remove(received);
  }

  /** What is kept of one received file. Nothing is kept of one that cannot be opened. */
  private async prints(original: string): Promise<NamedFile[]> {
    const { base, name, ext } = path.parse(original);
    const bytes = await unlessMissing(readFile(original));
    if (!bytes) return [];
    try {
      const pictures = await this.reader.pictures(bytes);
      if (ext !== '.pdf') return pictures.map((photo) => [`${name}.jpg`, photo]);
      return [[base, bytes], ...pictures.map((page, n): NamedFile => [pageName(name, n), page])];
    } catch (error) {
      if (error instanceof InputError) return [];
      throw error;
    }
  }

  /** Makes a folder appear with all its files, or not at all. */
  private async writeWhole(target: string, files: NamedFile[]): Promise<void> {
    const draft = await mkdtemp(this.folder.scratch + path.sep);
    try {
      for (const [name, bytes] of files) {
        await writeFile(path.join(draft, name), bytes, { mode: PRIVATE_FILE, flush: true });
      }
      await flushFolder(draft);
      await rename(draft, target);
      await flushFolder(path.dirname(target));
    } finally {
      await remove(draft);
    }
  }
}
