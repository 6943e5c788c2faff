import { getDistanceToPolyline, type Point, type Size } from '@craftsman/domain/photos/geometry';
import { Buffer } from 'buffer';
import { encode } from 'jpeg-js';
import type { PhotoImages } from '../../src/data/photos/photos';
import { fitImageSize, type EncodedImage } from '../../src/platform/encoded-image';

// jpeg-js returns its output in Node's `Buffer`, which browsers and Hermes lack.
globalThis.Buffer ??= Buffer;

const THUMBNAIL_SIZE = 320;
const JPEG_QUALITY = 80;
const CRACK_WIDTH = 0.002;

/** A colour as 0xRRGGBB, and the edges of its rectangle as fractions of the image. */
export type Panel = [color: number, left: number, top: number, right: number, bottom: number];

export interface Scene {
  size: Size;
  /** Later panels cover earlier ones. */
  panels: Panel[];
  crack?: Point[];
}

function renderScene({ panels, crack = [] }: Scene, { width, height }: Size): EncodedImage {
  const colors = new Uint32Array(width * height);
  for (const [color, left, top, right, bottom] of panels) {
    for (let row = Math.round(top * height); row < bottom * height; row += 1) {
      colors.fill(color, (row + left) * width, (row + right) * width);
    }
  }

  const data = new Uint8Array(colors.length * 4);
  colors.forEach((color, index) => {
    const point = { x: (index % width) / width, y: Math.floor(index / width) / height };
    const vignette = 1 - 0.35 * ((point.x - 0.4) ** 2 + (point.y - 0.35) ** 2);
    const brightness = getDistanceToPolyline(point, crack) < CRACK_WIDTH ? 0.35 : vignette;
    data[index * 4] = (color >> 16) * brightness;
    data[index * 4 + 1] = ((color >> 8) & 0xff) * brightness;
    data[index * 4 + 2] = (color & 0xff) * brightness;
  });
  return {
    bytes: new Uint8Array(encode({ data, width, height }, JPEG_QUALITY).data),
    width,
    height,
  };
}

export function drawSamplePhoto(scene: Scene): PhotoImages {
  return {
    image: renderScene(scene, scene.size),
    thumbnail: renderScene(scene, fitImageSize(scene.size, THUMBNAIL_SIZE)),
  };
}
