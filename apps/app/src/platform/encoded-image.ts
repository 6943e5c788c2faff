export interface ImageEncoding {
  /** The maximum length of the longer side, in pixels. A smaller image is not enlarged. */
  maxSize: number;
  mime: 'image/jpeg' | 'image/png';
  /** The JPEG quality, from 0 to 1. */
  quality?: number;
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
