import type { PickedFile } from './picked-file';

/** Cameras write the EXIF data near the start of the file. */
const HEADER_BYTES = 256 * 1024;

export async function readExifDateTime(file: PickedFile): Promise<string | undefined> {
  const { load } = await import('exifreader');
  const header = await file.readBytes(0, HEADER_BYTES);
  try {
    return load(header.buffer).DateTimeOriginal?.description;
  } catch {
    // The reader rejects formats that cannot carry metadata, such as BMP.
    return undefined;
  }
}
