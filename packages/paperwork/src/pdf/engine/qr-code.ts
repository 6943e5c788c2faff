import { create as createQrCode } from 'qrcode';
import { COLORS } from '../row-styles';
import type { FillElement, Point, Rectangle } from './elements';

/** Draws `payload` at level M as a square of `size`, with one rectangle per run of dark modules. */
export function drawQrCode(payload: string, origin: Point, size: number): FillElement {
  // A single byte segment spares the search for the shortest mix of encoding modes.
  const segment = { mode: 'byte', data: new TextEncoder().encode(payload) } as const;
  const { modules } = createQrCode([segment], { errorCorrectionLevel: 'M' });
  const rectangles: Rectangle[] = [];
  for (let row = 0; row < modules.size; row++) {
    let runLength = 0;
    for (let column = 0; column <= modules.size; column++) {
      if (column < modules.size && modules.get(row, column)) {
        runLength++;
      } else if (runLength > 0) {
        rectangles.push([column - runLength, row, runLength, 1]);
        runLength = 0;
      }
    }
  }
  return { type: 'fill', ...origin, scale: size / modules.size, color: COLORS.black, rectangles };
}
