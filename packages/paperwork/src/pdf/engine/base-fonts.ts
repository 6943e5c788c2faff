import { create as createFont, type Font } from 'fontkit';
import type { TextFont } from '../row-styles';
import type { LoadAsset } from './pdf-engine';

/** Latin, Greek and Cyrillic letters, punctuation and symbols: one glyph each, left to right. */
const UNSHAPED_TEXT =
  /^[ -\u00ac\u00ae-\u02ff\u0370-\u0482\u048a-\u052f\u1e00-\u200a\u2010-\u2027\u202f-\u205e\u2070-\u20bf\u2100-\u25ff]*$/;
const LEFT_TO_RIGHT_ISOLATES = /[\u2066\u2069]/g;

interface BaseFont {
  font: Font;
  advanceWidths: Map<string, number>;
}

export type BaseFonts = Record<'regular' | 'bold', BaseFont>;

export interface GlyphRun {
  font: Font;
  characters: string[];
  width: number;
}

async function loadBaseFont(loadAsset: LoadAsset, fileName: string): Promise<BaseFont> {
  const font = createFont(await loadAsset(fileName)) as Font;
  const advanceWidths = new Map(
    font.characterSet.map((codePoint) => [
      String.fromCodePoint(codePoint),
      font.glyphForCodePoint(codePoint).advanceWidth,
    ]),
  );
  return { font, advanceWidths };
}

export async function loadBaseFonts(loadAsset: LoadAsset): Promise<BaseFonts> {
  const [regular, bold] = await Promise.all([
    loadBaseFont(loadAsset, 'LiberationSans-Regular.ttf'),
    loadBaseFont(loadAsset, 'LiberationSans-Bold.ttf'),
  ]);
  return { regular, bold };
}

/** Returns `null` if `text` needs shaping, reordering or another font. */
export function createGlyphRun(
  fonts: BaseFonts,
  text: string,
  { fontSize, isBold }: TextFont,
): GlyphRun | null {
  const visibleText = text.replace(LEFT_TO_RIGHT_ISOLATES, '');
  if (!UNSHAPED_TEXT.test(visibleText)) return null;

  const { font, advanceWidths } = isBold ? fonts.bold : fonts.regular;
  const characters = visibleText.split('');
  let totalAdvanceWidth = 0;
  for (const character of characters) {
    const advanceWidth = advanceWidths.get(character);
    if (advanceWidth === undefined) return null;
    totalAdvanceWidth += advanceWidth;
  }
  return { font, characters, width: (totalAdvanceWidth / font.unitsPerEm) * fontSize };
}
