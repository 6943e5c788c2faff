import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitImageSize, type EncodedImage, type ImageEncoding } from './encoded-image';
import type { PickedFile } from './picked-file';

/** Re-encodes an image upright and without metadata. Rejects if the device cannot decode it. */
export async function encodeImage(
  source: PickedFile['source'],
  { maxSize, mime, quality }: ImageEncoding,
): Promise<EncodedImage> {
  const original = await ImageManipulator.manipulate(source as string).renderAsync();
  const resized = await ImageManipulator.manipulate(original)
    .resize(fitImageSize(original, maxSize))
    .renderAsync();
  const { uri, width, height } = await resized.saveAsync({
    format: mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: quality,
  });
  original.release();
  resized.release();

  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return { bytes, width, height };
}
