import { convertIndexedToRgb, decode as decodePng, hasPngSignature } from 'fast-png';
import type { PdfImage } from '../engine/pdf-engine';
import { compressBytes, type PdfFile, type StreamFilter } from './pdf-file';

const MAX_CACHED_IMAGE_COUNT = 8;
/** Baseline, extended and progressive. */
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

/** A PDF stores colour and opacity in separate streams. Both are encoded with `filter`. */
export interface RasterImage {
  width: number;
  height: number;
  isGray: boolean;
  bitDepth: number;
  filter: StreamFilter;
  colors: Uint8Array;
  opacities?: Uint8Array;
}

/** A PDF embeds a JPEG unchanged, so only its frame header is read. */
function convertJpeg(bytes: Uint8Array): RasterImage {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 2;
  while (!JPEG_FRAME_MARKERS.includes(view.getUint16(offset)))
    offset += 2 + view.getUint16(offset + 2);
  return {
    bitDepth: view.getUint8(offset + 4),
    height: view.getUint16(offset + 5),
    width: view.getUint16(offset + 7),
    isGray: view.getUint8(offset + 9) === 1,
    filter: 'DCTDecode',
    colors: bytes,
  };
}

/** The last of an even number of channels is the opacity. */
function compressChannels(
  samples: Uint8Array,
  channelCount: number,
): Pick<RasterImage, 'colors' | 'opacities'> {
  if (channelCount % 2 === 1) return { colors: compressBytes(samples) };

  const colorCount = channelCount - 1;
  const opacities = new Uint8Array(samples.length / channelCount);
  const colors = new Uint8Array(opacities.length * colorCount);
  for (let pixel = 0; pixel < opacities.length; pixel++) {
    for (let channel = 0; channel < colorCount; channel++)
      colors[pixel * colorCount + channel] = samples[pixel * channelCount + channel] ?? 0;
    opacities[pixel] = samples[pixel * channelCount + colorCount] ?? 0;
  }
  return { colors: compressBytes(colors), opacities: compressBytes(opacities) };
}

function convertPng(bytes: Uint8Array): RasterImage {
  const png = decodePng(bytes);
  const { width, height, depth, palette } = png;
  const data = palette ? convertIndexedToRgb(png) : png.data;
  const samples = new Uint8Array(depth === 16 ? data.map((sample) => sample >> 8) : data);
  const channelCount = palette?.[0]?.length ?? png.channels;
  return {
    width,
    height,
    isGray: channelCount < 3,
    bitDepth: palette ? 8 : Math.min(depth, 8),
    filter: 'FlateDecode',
    ...compressChannels(samples, channelCount),
  };
}

/** Returns a function that converts a JPEG or a PNG. A file never changes, so PNGs are cached by id. */
export function createImageConverter(): (image: PdfImage) => RasterImage {
  const cache = new Map<string, RasterImage>();
  return ({ fileId, bytes }) => {
    if (!hasPngSignature(bytes)) return convertJpeg(bytes);
    if (cache.size > MAX_CACHED_IMAGE_COUNT) cache.clear();
    const image = cache.get(fileId) ?? convertPng(bytes);
    cache.set(fileId, image);
    return image;
  };
}

export function embedImage(file: PdfFile, image: RasterImage): string {
  const { width, height, isGray, bitDepth, filter, colors, opacities } = image;
  const entries = `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent ${bitDepth}`;
  const maskEntry = opacities
    ? `/SMask ${file.addEncodedStream(opacities, filter, `${entries} /ColorSpace /DeviceGray`)}`
    : '';
  const colorSpace = isGray ? '/DeviceGray' : '/DeviceRGB';
  return file.addEncodedStream(colors, filter, `${entries} /ColorSpace ${colorSpace} ${maskEntry}`);
}
