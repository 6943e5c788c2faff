import { getDistance, type Point, type Size } from './geometry';
import type { MarkupShape } from './markup';

/** Fractions of the image's longer side. */
const STROKE_WIDTH = 0.009;
const ARROW_HEAD_LENGTH = 0.055;
const ARROW_HEAD_ANGLE = Math.PI / 6;
const ELLIPSE_SEGMENT_COUNT = 72;

/** Lengths are in the unit of the image's size. */
export interface MarkupStroke {
  polylines: [x: number, y: number][][];
  color: string;
  strokeWidth: number;
}

interface MarkupPath extends Omit<MarkupStroke, 'polylines'> {
  /** SVG path data, in image pixels. */
  pathData: string;
}

export function getLongerSide({ width, height }: Size): number {
  return Math.max(width, height);
}

export function convertToPixels({ x, y }: Point, size: Size): Point {
  return { x: x * size.width, y: y * size.height };
}

function traceArrow(tail: Point, tip: Point, size: Size): Point[][] {
  const headLength = Math.min(ARROW_HEAD_LENGTH * getLongerSide(size), getDistance(tail, tip) / 2);
  const direction = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const getHeadPoint = (angle: number): Point => ({
    x: tip.x + headLength * Math.cos(direction + angle),
    y: tip.y + headLength * Math.sin(direction + angle),
  });
  return [
    [tail, tip],
    [getHeadPoint(-ARROW_HEAD_ANGLE), tip, getHeadPoint(ARROW_HEAD_ANGLE)],
  ];
}

function traceEllipse(corner: Point, oppositeCorner: Point): Point[] {
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: corner.x + ((oppositeCorner.x - corner.x) * (1 + Math.cos(angle))) / 2,
      y: corner.y + ((oppositeCorner.y - corner.y) * (1 + Math.sin(angle))) / 2,
    };
  });
}

/** Returns the polylines of `shape`, in pixels of an image of `size`. */
export function traceShape(shape: MarkupShape, size: Size): Point[][] {
  const points = shape.points.map((point) => convertToPixels(point, size));
  const [start, end] = points;
  if (shape.type === 'freehand' || !start || !end) return [points];
  return shape.type === 'arrow' ? traceArrow(start, end, size) : [traceEllipse(start, end)];
}

/** The screens and the PDF all draw these strokes, so markup has the same position in each. */
export function createMarkupStrokes(shapes: MarkupShape[], size: Size): MarkupStroke[] {
  return shapes.map((shape) => ({
    polylines: traceShape(shape, size).map((points) => points.map(({ x, y }) => [x, y])),
    color: shape.color,
    strokeWidth: STROKE_WIDTH * getLongerSide(size),
  }));
}

function formatPolyline(polyline: [x: number, y: number][]): string {
  return `M${polyline.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function createMarkupPaths(shapes: MarkupShape[], size: Size): MarkupPath[] {
  return createMarkupStrokes(shapes, size).map(({ polylines, ...appearance }) => ({
    pathData: polylines.map(formatPolyline).join(''),
    ...appearance,
  }));
}
