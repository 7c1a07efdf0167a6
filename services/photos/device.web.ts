import { brand } from '@/constants/theme';

import { chooseDocuments } from './pickers';
import { JPEG_QUALITY, limitBrokenBy, uploadSize } from './size';
import type { PhotoDevice } from './types';

/** Reads the header alone, so a picture's size is known before its pixels take up memory. */
const load = (uri: string) =>
  new Promise<HTMLImageElement>((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = reject;
    image.src = uri;
  });

export const photoDevice: PhotoDevice = {
  opensCameraUnasked: false,
  tellsOfCancelling: false,

  // Picked files do not outlive the page.
  keepingTray: (_tray, pick) => pick(),
  recover: () => Promise.resolve({ files: [] }),

  // A browser has one chooser for everything, and the image picker throws on a PDF given to it.
  chooseFromLibrary: chooseDocuments,

  // expo-image-manipulator resizes pixel by pixel in JavaScript here, which takes seconds.
  async redraw({ uri }) {
    const image = await load(uri);
    const refusal = limitBrokenBy({ pixels: image });
    if (refusal) throw refusal;
    const { width, height } = uploadSize(image);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser gave no canvas to draw on.');
    context.fillStyle = brand.paper;
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(jpeg), mimeType: jpeg.type };
  },

  release: ({ uri }) => URL.revokeObjectURL(uri),
};
