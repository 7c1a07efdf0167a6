/**
 * An upload's files are first kept as received, in `images/USER/KEY.received`. They are then
 * developed into `images/USER/KEY`, which appears whole and never changes:
 *
 *   1.jpg         the first file, a photo: upright and without metadata
 *   2.pdf         the second file, a PDF, as received
 *   2-page01.jpg  its pages, for display
 */
import path from 'node:path';

import type { DataFolder } from '../storage/data-folder';

export interface ImageRef {
  userId: string;
  imageKey: string;
}

export const RECEIVED_SUFFIX = '.received';

export const userFolder = (folder: DataFolder, userId: string) => path.join(folder.images, userId);

export const developedFolder = (folder: DataFolder, { userId, imageKey }: ImageRef) =>
  path.join(userFolder(folder, userId), imageKey);

export const receivedFolder = (folder: DataFolder, image: ImageRef) =>
  developedFolder(folder, image) + RECEIVED_SUFFIX;

export const pageName = (file: string, index: number) =>
  `${file}-page${String(index + 1).padStart(2, '0')}.jpg`;

/** What any device can show: a photo, or one page of a PDF. */
export const isPicture = (file: string) => file.endsWith('.jpg');

/** What stands for one uploaded file: a photo, or a whole PDF. */
export const isWholeFile = (file: string) => !path.basename(file).includes('-page');
