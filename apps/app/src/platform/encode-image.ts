import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  compressToTarget,
  fitImageSize,
  type EncodedImage,
  type ImageEncoding,
} from './encoded-image';
import type { PickedFile } from './picked-file';

async function compressImage(
  image: ImageRef,
  mime: ImageEncoding['mime'],
  quality: number,
): Promise<Uint8Array> {
  const format = mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await image.saveAsync({ format, compress: quality });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** Re-encodes an image upright and without metadata. Rejects if the device cannot decode it. */
export async function encodeImage(
  source: PickedFile['source'],
  encoding: ImageEncoding,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(source as string);
  if (encoding.crop) {
    const { x, y, width, height } = encoding.crop;
    context.crop({ originX: x, originY: y, width, height });
  }
  const original = await context.renderAsync();
  const resized = await context.resize(fitImageSize(original, encoding.maxSize)).renderAsync();
  try {
    const bytes = await compressToTarget(
      (quality) => compressImage(resized, encoding.mime, quality),
      encoding,
    );
    return { bytes, width: resized.width, height: resized.height };
  } finally {
    // A batch of photos would otherwise hold its bitmaps until the next garbage collection.
    for (const sharedObject of [resized, original, context]) sharedObject.release();
  }
}
