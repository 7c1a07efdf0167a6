import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import { extractionSchema, type Extraction } from '@capazo/core/extraction';
import { InputError, inspect } from '@capazo/reader';
import PQueue from 'p-queue';

import { refuseIfDeleted } from '../auth/sessions';
import type { Context } from '../context';
import { sha256 } from '../digest';
import { ApiError } from '../errors';
import { admitScan, completeScan, failScan, isSettled } from './ledger';
import type { ScanKey, Upload } from './queries';

/** Files are in memory only within these two queues. The rest wait on the disk. */
const STORED_AT_ONCE = 2;
const READ_AT_ONCE = 3;

const READ_ATTEMPTS = 2;
const BUSY_RETRY_SECONDS = 10;

export interface Submission extends ScanKey {
  imageHash: string;
  timeZone: string;
  /** The received files, in order. They stay until the submission is answered. */
  paths: string[];
}

const busy = () =>
  new ApiError('busy', 'The server is busy reading other receipts. Try again shortly.', {
    retryAfterSeconds: BUSY_RETRY_SECONDS,
  });

const load = ({ paths }: Submission) => Promise.all(paths.map((file) => readFile(file)));

/** Takes uploads from the disk to a filed receipt. */
export class Scanner {
  private readonly storing = new PQueue({ concurrency: STORED_AT_ONCE });
  private readonly reading = new PQueue({ concurrency: READ_AT_ONCE });
  private readonly inProgress = new Map<string, Promise<void>>();
  private closed = false;

  constructor(private readonly context: Context) {}

  /** Resolves once the scan's result is stored. A repeat shares the outcome of the first. */
  async submit(submission: Submission): Promise<void> {
    const key = `${submission.userId}/${submission.id}`;
    const first = this.inProgress.get(key);
    if (first) return first;
    if (isSettled(this.context, submission)) return;

    if (this.inProgress.size >= this.context.limits.uploadsInProgress) throw busy();
    const work = this.process(submission).finally(() => this.inProgress.delete(key));
    this.inProgress.set(key, work);
    return work;
  }

  /** Finishes the reads that have begun, and refunds those that still wait their turn. */
  async close(): Promise<void> {
    this.closed = true;
    await Promise.allSettled(this.inProgress.values());
  }

  private async process(submission: Submission): Promise<void> {
    const { userId, id, imageHash, timeZone } = submission;
    const upload = { userId, id, imageHash, imageKey: randomUUID() };
    const earlier = this.context.scans.find.get(upload);
    try {
      await this.storing.add(() => this.store(submission, upload));
      if (admitScan(this.context, upload, timeZone)) await this.read(submission);
    } finally {
      await this.tidy(upload, earlier);
    }
  }

  private async store(submission: Submission, upload: Upload): Promise<void> {
    const files = await load(submission);
    const formats = await inspect(files);
    if (sha256(...files) !== upload.imageHash) {
      throw new ApiError('hash_mismatch', 'imageHash is not the SHA-256 of the files received.');
    }
    const originals = files.map((bytes, index) => ({
      bytes,
      isPdf: formats[index]?.format === 'pdf',
    }));
    await this.context.images.save(upload, originals);
  }

  private async extract(submission: Submission): Promise<Extraction> {
    if (this.closed) throw busy();
    const read = await this.context.reader.read(await load(submission));
    return extractionSchema.parse(extractionSchema.encode(read));
  }

  private async read(submission: Submission): Promise<void> {
    const { limits, logger } = this.context;
    const scan = { userId: submission.userId, id: submission.id };
    for (let attempt = 1; attempt <= READ_ATTEMPTS; attempt++) {
      try {
        const turn = { timeout: limits.readTimeoutMs, priority: attempt };
        const extraction = await this.reading.add(() => this.extract(submission), turn);
        await letOthersRun();
        return completeScan(this.context, scan, extraction);
      } catch (error) {
        if (error instanceof InputError || error instanceof ApiError) {
          failScan(this.context, scan, error.code);
          throw error;
        }
        logger.warn({ err: error, attempt }, 'a read failed');
      }
    }
    failScan(this.context, scan, 'extraction_failed');
    throw new ApiError('extraction_failed', 'The receipt could not be read. No scan was counted.');
  }

  /** Keeps the files of whichever upload the receipt now has, and no others. */
  private async tidy(upload: Upload, earlier: Upload | undefined): Promise<void> {
    const { accounts, scans, images } = this.context;
    if (scans.find.get(upload)?.imageKey === upload.imageKey) {
      images.developLater(upload);
      if (earlier) await images.remove(earlier);
    } else if (accounts.wasDeleted.get(upload.userId)) {
      await images.removeAll(upload.userId);
    } else {
      await images.remove(upload);
    }
    refuseIfDeleted(this.context, upload.userId);
  }
}
