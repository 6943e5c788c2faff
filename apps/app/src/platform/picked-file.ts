/** A file that the user chose. Nothing is read until `readBytes` is called. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** A `file://` URI on a phone, and the `File` object in a browser. */
  source: string | Blob;
  /** Reported by the phone's photo picker, whose copy of the image may lack the EXIF data. */
  exifDateTime?: string;
  /** Reads the range from `start` to `end`, exclusive. The default is the whole file. */
  readBytes: (start?: number, end?: number) => Promise<Uint8Array>;
}

export interface PickOptions {
  mimeTypes?: string[];
  multiple?: boolean;
  /** Makes a mobile browser open the rear camera instead of the file chooser. */
  usesCamera?: boolean;
}
