import type { Rectangle, TextElement } from '../engine/elements';
import { PX_PER_MM, PX_PER_PT } from '../engine/geometry';
import { drawCell } from '../engine/rows';
import { wrapText, type MeasureText } from '../engine/wrap-text';
import { COLORS } from '../row-styles';
import type { SlipTypography } from './slip-parts';

export type SlipField = [heading: string, value: string];

interface SlipParagraph {
  text: string;
  sizePt: number;
  lineHeightPt: number;
  isBold?: boolean;
  align?: TextElement['align'];
}

/** A bold heading over each value, and a blank line between the fields. */
export function listFieldParagraphs(
  fields: SlipField[],
  { headingPt, valuePt }: SlipTypography,
): SlipParagraph[] {
  const lineHeightPt = valuePt + 1;
  const paragraphs = fields.flatMap(([heading, value], index) => [
    { text: index === 0 ? heading : `\n${heading}`, sizePt: headingPt, lineHeightPt, isBold: true },
    { text: value, sizePt: valuePt, lineHeightPt },
  ]);
  return paragraphs.filter((paragraph) => paragraph.text !== '');
}

/** Draws `paragraphs` from the top of an area that is given in millimetres. */
export function drawParagraphs(
  paragraphs: SlipParagraph[],
  [leftMm, topMm, widthMm]: Rectangle,
  measureText: MeasureText,
): { elements: TextElement[]; bottomMm: number } {
  const elements: TextElement[] = [];
  const x = leftMm * PX_PER_MM;
  const width = widthMm * PX_PER_MM;
  let y = topMm * PX_PER_MM;
  for (const { text, sizePt, lineHeightPt, isBold, align = 'left' } of paragraphs) {
    const font = { fontSize: sizePt * PX_PER_PT, lineHeight: lineHeightPt * PX_PER_PT, isBold };
    const lines = wrapText(text, width, font, measureText);
    elements.push(...drawCell({ lines, x, width, align, color: COLORS.black }, font, y));
    y += lines.length * font.lineHeight;
  }
  return { elements, bottomMm: y / PX_PER_MM };
}
