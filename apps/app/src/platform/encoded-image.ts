import type { Rectangle } from '@craftsman/domain/photos/geometry';

const QUALITY_STEP = 0.1;
const MIN_QUALITY = 0.25;

export interface ImageEncoding {
  /** The maximum length of the longer side, in pixels. A smaller image is not enlarged. */
  maxSize: number;
  mime: 'image/jpeg' | 'image/png';
  /** The JPEG quality, from 0 to 1. */
  quality?: number;
  /** The JPEG quality is lowered in steps until the result is at most this size. */
  targetBytes?: number;
  /** The part to keep, in pixels of the upright image. */
  crop?: Rectangle;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface EncodedImage extends ImageSize {
  bytes: Uint8Array;
}

export function fitImageSize({ width, height }: ImageSize, maxSize: number): ImageSize {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the first result of `compress` that fits `targetBytes`, or the one of minimum quality. */
export async function compressToTarget(
  compress: (quality: number) => Promise<Uint8Array>,
  { quality = 1, targetBytes = Infinity }: Pick<ImageEncoding, 'quality' | 'targetBytes'>,
): Promise<Uint8Array> {
  const bytes = await compress(quality);
  const lowerQuality = quality - QUALITY_STEP;
  if (bytes.length <= targetBytes || lowerQuality < MIN_QUALITY) return bytes;
  return compressToTarget(compress, { quality: lowerQuality, targetBytes });
}
