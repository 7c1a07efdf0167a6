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
  /** Resolves to no files where the user cancels. */
  chooseFromLibrary: () => Promise<PickedFile[]>;
  /** Draws a picture anew: upright, at its upload size and with no metadata. */
  redraw: (file: PickedFile) => Promise<LocalFile>;
  /** Lets go of a temporary copy, which may still say where the photo was taken. */
  release: (file: LocalFile) => void;
}
