import type { Font } from 'fontkit';
import type { TextElement } from '../engine/elements';
import { RIGHT_TO_LEFT_CHARACTER } from '../isolate-text';
import type { ShapedGlyph, ShapedSegment } from '../text/shape-segment';
import type { ShapedLine } from '../text/text-shaper';
import { PDF_UNITS_PER_EM, type FontSubset } from './font-subset';
import { ALIGNMENT_FRACTIONS, formatColor } from './operators';
import { formatNumbers, formatTextString } from './pdf-file';

/** From the centre of a line down to the baseline of Liberation Sans, which all fonts share. */
const BASELINE_OFFSET_EM = 0.3467;

type FontRun = Pick<ShapedSegment, 'font' | 'glyphs'>;

function mergeFontRuns(segments: ShapedSegment[]): FontRun[] {
  const runs: FontRun[] = [];
  for (const { font, glyphs } of segments) {
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) lastRun.glyphs.push(...glyphs);
    else if (glyphs.length > 0) runs.push({ font, glyphs: [...glyphs] });
  }
  return runs;
}

function formatTextMatrix(element: TextElement, textWidth: number): string {
  const { x, y, width, height, align, font, rotationDegrees = 0 } = element;
  // The start of the baseline, from the centre of the box.
  const offsetX = (width - textWidth) * ALIGNMENT_FRACTIONS[align] - width / 2;
  const offsetY = BASELINE_OFFSET_EM * font.fontSize;
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
  const sine = Math.sin((rotationDegrees * Math.PI) / 180);
  const originX = x + width / 2 + offsetX * cosine - offsetY * sine;
  const originY = y + height / 2 + offsetX * sine + offsetY * cosine;
  return formatNumbers(cosine, sine, sine, -cosine, originX, originY);
}

function isPlainGlyph({ glyph, text, xAdvance, xOffset, yOffset }: ShapedGlyph): boolean {
  return text !== '' && xOffset === 0 && yOffset === 0 && xAdvance === glyph.advanceWidth;
}

/**
 * Tells a viewer the text of `glyphs`, where it would infer spaces from the positions of marks.
 * Viewers disagree on the order of right-to-left text here, so that gets none.
 */
function attachText(operators: string, glyphs: ShapedGlyph[]): string {
  const text = glyphs.map((glyph) => glyph.text).join('');
  if (RIGHT_TO_LEFT_CHARACTER.test(text)) return operators;
  return `/Span << /ActualText ${formatTextString(text)} >> BDC ${operators} EMC`;
}

function formatGlyphs({ font, glyphs }: FontRun, subset: FontSubset, fontSize: number): string {
  const codes = glyphs.map((glyph) => subset.encodeGlyph(glyph));
  if (glyphs.every(isPlainGlyph)) return `<${codes.join('')}> Tj`;

  // A positive number in a TJ array moves to the left.
  const formatShift = (length: number): string =>
    formatNumbers((-length * PDF_UNITS_PER_EM) / font.unitsPerEm);
  const operators = glyphs.map(({ glyph, xAdvance, xOffset, yOffset }, index) => {
    const shiftAfter = formatShift(xAdvance - xOffset - glyph.advanceWidth);
    const operator = `[${formatShift(xOffset)} <${codes[index]}> ${shiftAfter}] TJ`;
    if (yOffset === 0) return operator;
    return `${formatNumbers((yOffset * fontSize) / font.unitsPerEm)} Ts ${operator} 0 Ts`;
  });
  return attachText(operators.join(' '), glyphs);
}

export function formatTextOperators(
  element: TextElement,
  { segments, width }: ShapedLine,
  getSubset: (font: Font) => FontSubset,
): string {
  const { fontSize } = element.font;
  const runs = mergeFontRuns(segments).map((run) => {
    const subset = getSubset(run.font);
    return `/${subset.resourceName} ${formatNumbers(fontSize)} Tf ${formatGlyphs(run, subset, fontSize)}`;
  });
  const matrix = formatTextMatrix(element, width);
  return `BT ${formatColor(element.color)} rg ${matrix} Tm ${runs.join(' ')} ET`;
}
