import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';

import { reportError } from '../crashReports';
import { filesOf } from './pickers';
import { traySchema } from './tray';
import type { PhotoDevice, PickedFile } from './types';

/** Exists while a picker is open, so one that is found at the start tells of an interruption. */
const noteFile = () => new File(Paths.cache, 'picker-open.json');

/**
 * The picker keeps its result only where Android let the app close in good order. Where the process
 * was killed, the photo still lies where the camera was told to write it.
 */
function photosTakenSince(time: number): PickedFile[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  return (folder.exists ? folder.list() : [])
    .filter((file) => file instanceof File && file.size > 0 && (file.lastModified ?? 0) > time)
    .map(({ uri }) => ({ uri, mimeType: 'image/jpeg' }));
}

export const interruptions: Pick<PhotoDevice, 'keepingTray' | 'recover'> = {
  async keepingTray(tray, pick) {
    const note = noteFile();
    try {
      note.write(JSON.stringify(tray ?? null));
    } catch (error) {
      // A full disk must not keep the camera shut: room is made once there is a photo to keep.
      reportError(error);
    }
    try {
      return await pick();
    } finally {
      if (note.exists) note.delete();
    }
  },

  async recover() {
    // All of this comes before the first wait, after which a new picker may have been opened.
    const note = noteFile();
    if (!note.exists) return { files: [] };
    const [text, taken] = [note.textSync(), photosTakenSince(note.lastModified ?? Infinity)];
    note.delete();

    const result = await getPendingResultAsync();
    const tray = traySchema.safeParse(JSON.parse(text || 'null')).data;
    return {
      tray: tray && { ...tray, files: tray.files.filter(({ uri }) => new File(uri).exists) },
      files: result && 'assets' in result ? filesOf(result) : taken,
    };
  },
};
