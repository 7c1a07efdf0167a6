import { stat } from 'node:fs/promises';
import path from 'node:path';

import type { Receipt } from '@capazo/core/entities';
import { dayOf } from '@capazo/core/time';

import type { Context } from '../context';
import { isWholeFile } from '../images/layout';

interface ExportedImage {
  /** Its name in the zip. */
  name: string;
  file: string;
  bytes: number;
}

async function* imagesOf({ images, scans }: Context, userId: string, receipts: Receipt[]) {
  const byId = new Map(receipts.map((receipt) => [receipt.id, receipt]));
  for (const scan of scans.ofUser.all(userId)) {
    const receipt = byId.get(scan.id);
    if (!receipt || receipt.deleted) continue;
    const prefix = `images/${dayOf(receipt.purchasedAt ?? receipt.createdAt)}_${receipt.id}`;
    for (const file of (await images.files(scan)).filter(isWholeFile)) {
      yield { name: `${prefix}_${path.basename(file)}`, file, bytes: (await stat(file)).size };
    }
  }
}

/**
 * One file for each file uploaded, shared among as many zips as they need. They go in the order of
 * their upload, so a scan made between two downloads moves no image to another part.
 */
export async function imagesByPart(
  context: Context,
  userId: string,
  receipts: Receipt[],
): Promise<ExportedImage[][]> {
  const { exportPartBytes, exportPartFiles } = context.limits;
  let part: ExportedImage[] = [];
  let bytes = 0;
  const parts = [part];
  for await (const image of imagesOf(context, userId, receipts)) {
    const isFull = bytes + image.bytes > exportPartBytes || part.length >= exportPartFiles;
    if (isFull && part.length > 0) {
      part = [];
      bytes = 0;
      parts.push(part);
    }
    part.push(image);
    bytes += image.bytes;
  }
  return parts;
}
