// Lengths without a unit in their name are CSS pixels.
export const PX_PER_MM = 96 / 25.4;
export const PX_PER_PT = 96 / 72;

export const PAGE_WIDTH = 210 * PX_PER_MM;
export const PAGE_HEIGHT = 297 * PX_PER_MM;
export const SLIP_TOP = 192 * PX_PER_MM;
export const FOOTER_TOP = 283 * PX_PER_MM;
export const FOOTER_TOP_ABOVE_SLIP = 185 * PX_PER_MM;

export const CONTENT_LEFT = 22 * PX_PER_MM;
export const CONTENT_TOP = 15 * PX_PER_MM;
export const CONTENT_WIDTH_MM = 170;
export const CONTENT_WIDTH = CONTENT_WIDTH_MM * PX_PER_MM;
export const CONTENT_HEIGHT = FOOTER_TOP - CONTENT_TOP - 4 * PX_PER_MM;
export const CONTENT_HEIGHT_ABOVE_SLIP = FOOTER_TOP_ABOVE_SLIP - CONTENT_TOP;

export const BLOCK_GAP = 10;
export const COLUMN_GAP = 13;

export function sumLengths(lengths: number[]): number {
  return lengths.reduce((sum, length) => sum + length, 0);
}
