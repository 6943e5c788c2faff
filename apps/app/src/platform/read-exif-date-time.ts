import type { PickedFile } from './picked-file';

/** Returns the time of capture as EXIF writes it, or `undefined` if the image does not state it. */
export async function readExifDateTime(file: PickedFile): Promise<string | undefined> {
  return file.exifDateTime;
}
