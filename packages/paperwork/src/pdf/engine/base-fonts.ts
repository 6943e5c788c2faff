import type { TextFont } from '../row-styles';
import { parseTrueTypeFont, type TrueTypeFont } from '../writer/true-type-font';
import type { LoadAsset } from './pdf-engine';

/** Latin, Greek and Cyrillic letters, punctuation and symbols: one glyph each, left to right. */
const UNSHAPED_TEXT =
  /^[ -\u00ac\u00ae-\u02ff\u0370-\u0482\u048a-\u052f\u1e00-\u200a\u2010-\u2027\u202f-\u205e\u2070-\u20bf\u2100-\u25ff]*$/;
const LEFT_TO_RIGHT_ISOLATES = /[\u2066\u2069]/g;

export interface BaseFonts {
  regular: TrueTypeFont;
  bold: TrueTypeFont;
}

export interface GlyphRun {
  font: TrueTypeFont;
  characters: string[];
  width: number;
}

export async function loadBaseFonts(loadAsset: LoadAsset): Promise<BaseFonts> {
  const [regular, bold] = await Promise.all([
    loadAsset('LiberationSans-Regular.ttf'),
    loadAsset('LiberationSans-Bold.ttf'),
  ]);
  return {
    regular: parseTrueTypeFont('LiberationSans', regular),
    bold: parseTrueTypeFont('LiberationSans-Bold', bold),
  };
}

/** Returns `null` if `text` needs shaping, reordering or another font. */
export function createGlyphRun(
  fonts: BaseFonts,
  text: string,
  { fontSize, isBold }: TextFont,
): GlyphRun | null {
  const visibleText = text.replace(LEFT_TO_RIGHT_ISOLATES, '');
  if (!UNSHAPED_TEXT.test(visibleText)) return null;

  const font = isBold ? fonts.bold : fonts.regular;
  const characters = visibleText.split('');
  let widthEm = 0;
  for (const character of characters) {
    const glyph = font.glyphs.get(character);
    if (!glyph) return null;
    widthEm += glyph.widthEm;
  }
  return { font, characters, width: widthEm * fontSize };
}
