import { fitImageSize, type EncodedImage, type ImageEncoding } from './encoded-image';
import type { PickedFile } from './picked-file';

/** An image element applies the EXIF orientation, and rasterises an SVG without running its scripts. */
async function decodeImage(blob: Blob): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = URL.createObjectURL(blob);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  return image;
}

export async function encodeImage(
  source: PickedFile['source'],
  { maxSize, mime, quality }: ImageEncoding,
): Promise<EncodedImage> {
  const sourceBlob = source as Blob;
  const image = await decodeImage(sourceBlob);
  // A vector image has no native resolution, so it is rasterised at the maximum size.
  const magnification = sourceBlob.type === 'image/svg+xml' ? maxSize : 1;
  const { width, height } = fitImageSize(
    { width: image.width * magnification, height: image.height * magnification },
    maxSize,
  );

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot allocate a canvas of ${width} x ${height} pixels`);
  if (mime === 'image/jpeg') {
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: mime, quality });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}
