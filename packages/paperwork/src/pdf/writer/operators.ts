/** Content stream operators. They expect CSS pixels from the top left, as `PAGE_TRANSFORM` sets up. */
import type { FillElement, ImageElement, StrokeElement } from '../engine/elements';
import { PAGE_HEIGHT, PX_PER_PT } from '../engine/geometry';
import type { RasterImage } from './raster-image';
import { formatNumbers } from './pdf-file';

export const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

export const PAGE_TRANSFORM = `${formatNumbers(1 / PX_PER_PT, 0, 0, -1 / PX_PER_PT, 0, PAGE_HEIGHT / PX_PER_PT)} cm`;

/** `color` has the form `#rrggbb`. */
export function formatColor(color: string): string {
  return formatNumbers(
    ...[1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255),
  );
}

function formatPath(shape: FillElement | StrokeElement): string {
  const color = formatColor(shape.color);
  if (shape.type === 'fill') {
    const rectangles = shape.rectangles.map((rectangle) => `${formatNumbers(...rectangle)} re`);
    return `${color} rg ${rectangles.join('\n')} f`;
  }
  const segments = shape.polylines.flatMap((points) =>
    points.map((point, index) => `${formatNumbers(...point)} ${index === 0 ? 'm' : 'l'}`),
  );
  const capAndJoin = shape.isRounded ? '1 J 1 j' : '0 J 0 j';
  return `${color} RG ${formatNumbers(shape.strokeWidth)} w ${capAndJoin} ${segments.join('\n')} S`;
}

export function formatShapeOperators(shape: FillElement | StrokeElement): string {
  return `q ${formatNumbers(shape.scale, 0, 0, shape.scale, shape.x, shape.y)} cm ${formatPath(shape)} Q`;
}

export function formatImageOperators(
  box: ImageElement,
  image: RasterImage,
  resourceName: string,
): string {
  const scale = Math.min(box.width / image.width, box.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const left = box.x + (box.width - width) * ALIGNMENT_FRACTIONS[box.align];
  return `q ${formatNumbers(width, 0, 0, -height, left, box.y + height)} cm /${resourceName} Do Q`;
}
