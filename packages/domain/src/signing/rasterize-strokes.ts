import type { Point } from '../photos/geometry';

/** One byte per pixel, row by row: 0 is transparent and 255 is opaque. */
interface AlphaMask {
  width: number;
  height: number;
  alpha: Uint8Array;
}

/** 900 pixels give more than 300 dpi at a printed width of 70 mm. */
const WIDTH = 900;
const HEIGHT = 300;
export const SIGNATURE_ASPECT_RATIO = WIDTH / HEIGHT;
const STROKE_RADIUS = 3;
const MARGIN = 2 * STROKE_RADIUS;
const MAX_SCALE = 4;

function getRange(values: number[]): { min: number; length: number } {
  const min = values.reduce((left, right) => Math.min(left, right), Infinity);
  const max = values.reduce((left, right) => Math.max(left, right), -Infinity);
  return { min, length: max - min };
}

/** Scales `strokes` uniformly into the image, starting at its left edge and centred vertically. */
function fitStrokes(strokes: Point[][]): Point[][] {
  const xRange = getRange(strokes.flat().map((point) => point.x));
  const yRange = getRange(strokes.flat().map((point) => point.y));
  const scale = Math.min(
    (WIDTH - 2 * MARGIN) / xRange.length,
    (HEIGHT - 2 * MARGIN) / yRange.length,
    MAX_SCALE,
  );
  const top = (HEIGHT - yRange.length * scale) / 2;
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: MARGIN + (x - xRange.min) * scale,
      y: top + (y - yRange.min) * scale,
    })),
  );
}

function drawDisc(alpha: Uint8Array, center: Point): void {
  for (let y = Math.floor(center.y - STROKE_RADIUS); y < center.y + STROKE_RADIUS + 1; y += 1) {
    for (let x = Math.floor(center.x - STROKE_RADIUS); x < center.x + STROKE_RADIUS + 1; x += 1) {
      const coverage = Math.min(1, STROKE_RADIUS + 0.5 - Math.hypot(x - center.x, y - center.y));
      const index = y * WIDTH + x;
      alpha[index] = Math.max(alpha[index] ?? 0, coverage * 255);
    }
  }
}

function drawSegment(alpha: Uint8Array, start: Point, end: Point): void {
  const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y)) + 1;
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    drawDisc(alpha, {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    });
  }
}

/** Draws anti-aliased strokes at a fixed size, whatever the size of the screen they came from. */
export function rasterizeStrokes(strokes: Point[][]): AlphaMask {
  const alpha = new Uint8Array(WIDTH * HEIGHT);
  for (const stroke of fitStrokes(strokes)) {
    stroke.forEach((point, index) => drawSegment(alpha, stroke[index - 1] ?? point, point));
  }
  return { width: WIDTH, height: HEIGHT, alpha };
}
