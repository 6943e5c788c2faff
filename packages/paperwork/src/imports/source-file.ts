/** A file that is read on demand, as a whole or in ranges. */
export interface SourceFile {
  name: string;
  sizeBytes: number;
  /** Reads the range from `start` to `end`, exclusive. The default is the whole file. */
  readBytes: (start?: number, end?: number) => Promise<Uint8Array>;
}
