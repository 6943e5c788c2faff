export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return getDistance(point, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}

export function getDistanceToPolyline(point: Point, polyline: Point[]): number {
  return polyline.reduce(
    (minimum, start, index) =>
      Math.min(minimum, getDistanceToSegment(point, start, polyline[index + 1] ?? start)),
    Infinity,
  );
}

/** Returns the largest size within `bounds` that has the aspect ratio of `size`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Rounds `rectangle` to whole pixels, and clips it to an image of `size`. It keeps one pixel at least. */
export function clipRectangle(rectangle: Rectangle, size: Size): Rectangle {
  const clampPixels = (value: number, min: number, max: number): number =>
    Math.min(max, Math.max(min, Math.round(value)));
  const x = clampPixels(rectangle.x, 0, size.width - 1);
  const y = clampPixels(rectangle.y, 0, size.height - 1);
  return {
    x,
    y,
    width: clampPixels(rectangle.width, 1, size.width - x),
    height: clampPixels(rectangle.height, 1, size.height - y),
  };
}
