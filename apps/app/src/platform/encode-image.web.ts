import {
  compressToTarget,
  fitImageSize,
  type EncodedImage,
  type ImageEncoding,
} from './encoded-image';
import type { PickedFile } from './picked-file';

/** An image element applies the EXIF orientation, and rasterises an SVG without running its scripts. */
async function decodeImage(source: PickedFile['source']): Promise<HTMLImageElement> {
  if (source instanceof Blob) {
    const url = URL.createObjectURL(source);
    return decodeImage(url).finally(() => URL.revokeObjectURL(url));
  }
  const image = new Image();
  image.src = source;
  await image.decode();
  return image;
}

export async function encodeImage(
  source: PickedFile['source'],
  encoding: ImageEncoding,
): Promise<EncodedImage> {
  const image = await decodeImage(source);
  const {
    maxSize,
    mime,
    crop = { x: 0, y: 0, width: image.width, height: image.height },
  } = encoding;
  // A vector image has no native resolution, so it is rasterised at the maximum size.
  const magnification = source instanceof Blob && source.type === 'image/svg+xml' ? maxSize : 1;
  const { width, height } = fitImageSize(
    { width: crop.width * magnification, height: crop.height * magnification },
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
  context.scale(width / crop.width, height / crop.height);
  context.drawImage(image, -crop.x, -crop.y, image.width, image.height);

  const bytes = await compressToTarget(async (quality) => {
    const blob = await canvas.convertToBlob({ type: mime, quality });
    return new Uint8Array(await blob.arrayBuffer());
  }, encoding);
  return { bytes, width, height };
}
