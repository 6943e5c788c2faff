/** A file that the user chose. Nothing is read until `readBytes` is called. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** A `file://` URI on a phone, and the `File` object in a browser. */
  source: string | Blob;
  /** Reads the range from `start` to `end`, exclusive. The default is the whole file. */
  readBytes: (start?: number, end?: number) => Promise<Uint8Array>;
}

export interface PickOptions {
  mimeTypes?: string[];
  multiple?: boolean;
}
