import { decode as decodePng, hasPngSignature } from 'fast-png';
import type { PdfImage } from '../engine/pdf-engine';
import { compressBytes, type PdfFile } from './pdf-file';

const MAX_CACHED_IMAGE_COUNT = 8;

/** A PDF stores colour and opacity in separate streams. Both are compressed. */
export interface RasterImage {
  width: number;
  height: number;
  colors: Uint8Array;
  opacities: Uint8Array;
}

function convertPng(bytes: Uint8Array): RasterImage | null {
  const { width, height, depth, channels, data } = decodePng(bytes);
  if (depth !== 8 || channels < 3) return null;

  const colors = new Uint8Array(width * height * 3);
  const opacities = new Uint8Array(width * height).fill(255);
  for (let pixel = 0; pixel < opacities.length; pixel++) {
    for (let channel = 0; channel < 3; channel++)
      colors[pixel * 3 + channel] = data[pixel * channels + channel] ?? 0;
    if (channels === 4) opacities[pixel] = data[pixel * 4 + 3] ?? 0;
  }
  return { width, height, colors: compressBytes(colors), opacities: compressBytes(opacities) };
}

/**
 * Returns a function that converts an 8-bit RGB or RGBA PNG, the format of logos and signatures,
 * and returns `null` for any other image. A file never changes, so results are cached by its id.
 */
export function createImageConverter(): (image: PdfImage) => RasterImage | null {
  const cache = new Map<string, RasterImage | null>();
  return ({ fileId, bytes }) => {
    if (!hasPngSignature(bytes)) return null;
    if (cache.size > MAX_CACHED_IMAGE_COUNT) cache.clear();
    const image = cache.get(fileId) ?? convertPng(bytes);
    cache.set(fileId, image);
    return image;
  };
}

export function embedImage(
  file: PdfFile,
  { width, height, colors, opacities }: RasterImage,
): string {
  const entries = `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent 8`;
  const mask = file.addCompressedStream(opacities, `${entries} /ColorSpace /DeviceGray`);
  return file.addCompressedStream(colors, `${entries} /ColorSpace /DeviceRGB /SMask ${mask}`);
}
