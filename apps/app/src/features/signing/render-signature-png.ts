import type { Point } from '@craftsman/domain/photos/geometry';
import { rasterizeStrokes } from '@craftsman/domain/signing/rasterize-strokes';
import crc32 from 'crc-32';
import { strToU8, zlibSync } from 'fflate';

const PNG_MAGIC_BYTES = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Bit depth 8, colour type 4 (greyscale with alpha), deflate, standard filters, no interlacing. */
const PIXEL_FORMAT = [8, 4, 0, 0, 0];

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function encodeChunk(chunkType: string, data: number[] | Uint8Array): number[] {
  const body = [...strToU8(chunkType), ...data];
  return [...encodeUint32(data.length), ...body, ...encodeUint32(crc32.buf(body))];
}

/** Returns black strokes on a transparent background. Hermes has no canvas to encode them with. */
export function renderSignaturePng(strokes: Point[][]): Uint8Array {
  const { width, height, alpha } = rasterizeStrokes(strokes);
  // A scanline is a filter byte, then a grey and an alpha byte per pixel. Only alpha is not 0.
  const scanlineLength = 1 + 2 * width;
  const scanlines = new Uint8Array(scanlineLength * height);
  alpha.forEach((value, index) => {
    scanlines[Math.floor(index / width) * scanlineLength + 2 * (index % width) + 2] = value;
  });
  return Uint8Array.from([
    ...PNG_MAGIC_BYTES,
    ...encodeChunk('IHDR', [...encodeUint32(width), ...encodeUint32(height), ...PIXEL_FORMAT]),
    ...encodeChunk('IDAT', zlibSync(scanlines)),
    ...encodeChunk('IEND', []),
  ]);
}
