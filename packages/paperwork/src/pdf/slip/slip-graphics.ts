import { createSwissPayload } from '@craftsman/domain/qr-bill/payload';
import type { QrBill } from '@craftsman/domain/qr-bill/qr-bill';
import type {
  FillElement,
  PageElement,
  Polyline,
  Rectangle,
  StrokeElement,
} from '../engine/elements';
import { PX_PER_MM } from '../engine/geometry';
import { drawQrCode } from '../engine/qr-code';
import { COLORS } from '../row-styles';

// All coordinates in this file are millimetres from the slip's top left corner.
const MILLIMETRE_SPACE = { x: 0, y: 0, scale: PX_PER_MM };
const CODE = { left: 67, top: 17, size: 46 };
const CORNER_LENGTH = 3;
const CIRCLE_SEGMENT_COUNT = 16;

function drawLines(polylines: Polyline[], strokeWidth: number): StrokeElement {
  return { type: 'stroke', ...MILLIMETRE_SPACE, color: COLORS.black, polylines, strokeWidth };
}

function createLine(startX: number, startY: number, endX: number, endY: number): Polyline {
  return [
    [startX, startY],
    [endX, endY],
  ];
}

function createCircle(x: number, y: number, radius: number): Polyline {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

/** An empty field with corner marks, for the payer to fill in by hand. */
export function drawBlankBox([left, top, width, height]: Rectangle): StrokeElement {
  const createCorner = (x: number, y: number, signX: number, signY: number): Polyline => [
    [x + signX * CORNER_LENGTH, y],
    [x, y],
    [x, y + signY * CORNER_LENGTH],
  ];
  const [right, bottom] = [left + width, top + height];
  return drawLines(
    [
      createCorner(left, top, 1, 1),
      createCorner(right, top, -1, 1),
      createCorner(right, bottom, -1, -1),
      createCorner(left, bottom, 1, -1),
    ],
    0.265,
  );
}

export function drawCutLines(): StrokeElement[] {
  const horizontalScissors = [-1, 1].flatMap((sign) => [
    createCircle(8, sign * 0.95, 0.6),
    createLine(8.5, sign * 0.65, 12.2, -sign),
  ]);
  const verticalScissors = horizontalScissors.map((points): Polyline =>
    points.map(([x, y]) => [62 + y, x]),
  );
  return [
    drawLines([createLine(0, 0, 210, 0), createLine(62, 0, 62, 105)], 0.15),
    drawLines([...horizontalScissors, ...verticalScissors], 0.25),
  ];
}

function drawInCodeCenter(width: number, height: number, color: string): FillElement {
  const left = CODE.left + (CODE.size - width) / 2;
  const top = CODE.top + (CODE.size - height) / 2;
  return { type: 'fill', ...MILLIMETRE_SPACE, color, rectangles: [[left, top, width, height]] };
}

export function drawSwissCode(bill: QrBill): PageElement[] {
  const origin = { x: CODE.left * PX_PER_MM, y: CODE.top * PX_PER_MM };
  const swissCross = [
    drawInCodeCenter(7, 7, COLORS.white),
    drawInCodeCenter(6, 6, COLORS.black),
    drawInCodeCenter(3.9, 1.17, COLORS.white),
    drawInCodeCenter(1.17, 3.9, COLORS.white),
  ];
  return [drawQrCode(createSwissPayload(bill), origin, CODE.size * PX_PER_MM), ...swissCross];
}
