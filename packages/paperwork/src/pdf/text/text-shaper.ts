import type { TextElement } from '../engine/elements';
import type { MeasureText } from '../engine/wrap-text';
import type { TextFont } from '../row-styles';
import type { FontStacks } from './font-stack';
import { listVisualSegments, splitSegments, type VisualSegment } from './segments';
import { shapeSegment, type ShapedSegment } from './shape-segment';

export interface ShapedLine {
  /** From left to right. */
  segments: ShapedSegment[];
  width: number;
}

export interface TextShaper {
  measureText: MeasureText;
  shapeLine: (line: TextElement) => ShapedLine;
}

function sumWidths(segments: ShapedSegment[], { fontSize }: TextFont): number {
  return segments.reduce((sum, segment) => sum + segment.widthEm, 0) * fontSize;
}

/** Shapes each distinct segment of a document once. */
export function createTextShaper(stacks: FontStacks): TextShaper {
  const caches = {
    regular: new Map<string, ShapedSegment>(),
    bold: new Map<string, ShapedSegment>(),
  };

  function getShapedSegment(text: string, { isBold }: TextFont): ShapedSegment {
    const weight = isBold ? 'bold' : 'regular';
    const cachedSegment = caches[weight].get(text);
    if (cachedSegment) return cachedSegment;
    const segment = shapeSegment(text, stacks[weight]);
    caches[weight].set(text, segment);
    return segment;
  }

  function shapeVisualSegment(
    { text, mirroredText }: VisualSegment,
    font: TextFont,
  ): ShapedSegment {
    if (mirroredText === undefined) return getShapedSegment(text, font);
    const segment = getShapedSegment(mirroredText, font);
    return { ...segment, glyphs: segment.glyphs.map((glyph) => ({ ...glyph, text })) };
  }

  return {
    measureText(line, font) {
      const segments = splitSegments(line).map((text) => getShapedSegment(text, font));
      return sumWidths(segments, font);
    },
    shapeLine({ text, direction, font }) {
      const segments = listVisualSegments(text, direction).map((segment) =>
        shapeVisualSegment(segment, font),
      );
      return { segments, width: sumWidths(segments, font) };
    },
  };
}
