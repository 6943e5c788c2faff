import { getDistance, getDistanceToPolyline, type Point, type Size } from './geometry';
import { mapShapePoints, type MarkupShape } from './markup';
import { convertToPixels, getLongerSide, traceShape } from './markup-paths';

/** Fractions of the image's longer side. */
const MIN_STROKE_LENGTH = 0.01;
const HIT_TOLERANCE = 0.06;

export type MarkupTool = MarkupShape['type'] | 'move' | 'erase';

export interface Stroke {
  tool: MarkupTool;
  color: string;
  /** The pointer's positions, as fractions of the image's width and height. */
  points: Point[];
}

function findNearestShape(
  shapes: MarkupShape[],
  point: Point,
  size: Size,
): MarkupShape | undefined {
  const pixel = convertToPixels(point, size);
  const distances = shapes.map((shape) =>
    Math.min(...traceShape(shape, size).map((polyline) => getDistanceToPolyline(pixel, polyline))),
  );
  const minDistance = Math.min(...distances);
  return minDistance <= HIT_TOLERANCE * getLongerSide(size)
    ? shapes[distances.lastIndexOf(minDistance)]
    : undefined;
}

/** Returns `shapes` itself if the stroke changes nothing, as with a tap or a miss. */
export function applyStroke(
  shapes: MarkupShape[],
  { tool, color, points }: Stroke,
  size: Size,
): MarkupShape[] {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) return shapes;

  if (tool === 'move' || tool === 'erase') {
    const target = findNearestShape(shapes, start, size);
    if (!target) return shapes;
    if (tool === 'erase') return shapes.filter((shape) => shape !== target);
    const movedShape = mapShapePoints(target, ({ x, y }) => ({
      x: x + end.x - start.x,
      y: y + end.y - start.y,
    }));
    return shapes.map((shape) => (shape === target ? movedShape : shape));
  }

  const shapePoints = tool === 'freehand' ? points : [start, end];
  const isTap = shapePoints.every(
    (point) =>
      getDistance(convertToPixels(start, size), convertToPixels(point, size)) <
      MIN_STROKE_LENGTH * getLongerSide(size),
  );
  return isTap ? shapes : [...shapes, { type: tool, color, points: shapePoints }];
}
