/** Receipt photos and PDFs, kept by name where the system will not clear them. */
export interface PhotoFiles {
  /** Copies a picked file. Rejects with `photo_missing` where it is gone. */
  copy(uri: string, name: string): Promise<void>;
  write(name: string, bytes: ArrayBuffer): Promise<void>;
  /** The file as a part of an upload. Rejects with `photo_missing` where it is gone. */
  open(name: string): Promise<Blob>;
  /** What an image view can show. Rejects with `photo_missing` where it is gone. */
  uriOf(name: string): Promise<string>;
  names(): Promise<string[]>;
  remove(names: string[]): Promise<void>;
  /** SHA-256, in hex, of the files one after another. */
  hash(parts: Blob[]): Promise<string>;
}
