import { createProblem, ProblemError } from '@craftsman/domain/result';
import { encodeImage } from '../../platform/encode-image';
import type { EncodedImage, ImageEncoding } from '../../platform/encoded-image';
import type { PickedFile } from '../../platform/picked-file';
import { checkFileSize } from './file-content';

/** Rejects with a problem that names the file if it is too large, empty or not a readable image. */
export async function importImage(
  file: PickedFile,
  encoding: ImageEncoding,
): Promise<EncodedImage> {
  checkFileSize(file.name, file.sizeBytes);
  try {
    return await encodeImage(file.source, encoding);
  } catch {
    throw new ProblemError(createProblem('unreadableImage', { params: { name: file.name } }));
  }
}
