import type { Tray } from './tray';

export interface PixelSize {
  width: number;
  height: number;
}

export interface LocalFile {
  uri: string;
  mimeType: string;
}

/** A file as a picker gave it. Not every picker tells its bytes and pixels. */
export interface PickedFile extends LocalFile {
  bytes?: number;
  pixels?: PixelSize;
}

/** What a phone and a browser each do in their own way. */
export interface PhotoDevice {
  /** A browser opens its camera only from a tap. */
  opensCameraUnasked: boolean;
  /** A browser may never say that its chooser was closed. */
  tellsOfCancelling: boolean;
  /** Opens a picker. A phone that is short of memory may close the app meanwhile. */
  keepingTray: <Picked>(tray: Tray | undefined, pick: () => Promise<Picked>) => Promise<Picked>;
  /** After such a closing, gives once what was in the tray and what was then picked. */
  recover: () => Promise<{ tray?: Tray; files: PickedFile[] }>;
  /** Resolves to no files where the user cancels. */
  chooseFromLibrary: () => Promise<PickedFile[]>;
  /** Draws a picture anew: upright, at its upload size and with no metadata. */
  redraw: (file: PickedFile) => Promise<LocalFile>;
  /** Lets go of a temporary copy, which may still say where the photo was taken. */
  release: (file: LocalFile) => void;
}
