import { type } from '../arktype';
import type { Point, Rectangle, Size } from './geometry';

export const MARKUP_COLORS = {
  red: '#E8112D',
  yellow: '#FFD500',
  green: '#00B050',
  blue: '#0070F0',
  white: '#FFFFFF',
  black: '#000000',
} as const;

/** Four decimals resolve a sixth of a pixel of a stored photo. */
const COORDINATE_DECIMAL_COUNT = 4;

const markupShape = type({
  type: "'arrow' | 'circle' | 'freehand'",
  color: /^#[0-9A-F]{6}$/,
  /**
   * Fractions of the upright image's width and height. An arrow has its tail and its tip, and a
   * circle has two opposite corners of its bounding box.
   */
  points: type({ x: 'number.safe', y: 'number.safe' }).array().atLeastLength(1),
});
const markupJson = type('string.json.parse').to(markupShape.array());

export type MarkupShape = typeof markupShape.infer;

/** Invalid JSON counts as no markup, so that the photo itself can always be shown. */
export function parseMarkup(json: string): MarkupShape[] {
  const shapes = markupJson(json);
  return shapes instanceof type.errors ? [] : shapes;
}

export function serializeMarkup(shapes: MarkupShape[]): string {
  return JSON.stringify(shapes, (key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(COORDINATE_DECIMAL_COUNT)) : value,
  );
}

export function mapShapePoints(shape: MarkupShape, mapPoint: (point: Point) => Point): MarkupShape {
  return { ...shape, points: shape.points.map(mapPoint) };
}

/** Keeps each shape on the same image content when an image of `size` is reduced to `crop`. */
export function cropMarkup(shapes: MarkupShape[], size: Size, crop: Rectangle): MarkupShape[] {
  return shapes.map((shape) =>
    mapShapePoints(shape, ({ x, y }) => ({
      x: (x * size.width - crop.x) / crop.width,
      y: (y * size.height - crop.y) / crop.height,
    })),
  );
}
