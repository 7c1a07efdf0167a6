import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { interruptions } from './interruptions';
import { filesOf } from './pickers';
import { JPEG_QUALITY, uploadSize } from './size';
import type { PhotoDevice } from './types';

export const photoDevice: PhotoDevice = {
  opensCameraUnasked: true,
  tellsOfCancelling: true,
  ...interruptions,

  chooseFromLibrary: async () =>
    filesOf(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    ),

  async redraw({ uri, mimeType }) {
    // As a JPEG, a transparent background would turn black and swallow the print.
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const context = ImageManipulator.manipulate(uri);
    const held: { release(): void }[] = [context];
    try {
      const upright = await context.renderAsync();
      held.push(upright);
      const shrunk = await context.resize(uploadSize(upright)).renderAsync();
      held.push(shrunk);
      const saved = await shrunk.saveAsync({ format, compress: JPEG_QUALITY });
      return { uri: saved.uri, mimeType: `image/${format}` };
    } finally {
      // Each holds tens of megabytes that the garbage collector cannot see.
      for (const bitmap of held) bitmap.release();
    }
  },

  release({ uri }) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  },
};
