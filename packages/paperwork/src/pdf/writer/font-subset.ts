import type { Font } from 'fontkit';
import type { ShapedGlyph } from '../text/shape-segment';
import { getFontProgram } from './font-program';
import { formatHexWord, formatNumbers, formatUtf16, type PdfFile } from './pdf-file';

export const PDF_UNITS_PER_EM = 1000;
/** Viewers copy a glyph without any text as a control character. */
const ZERO_WIDTH_SPACE = '\u200b';

/** Collects the glyphs that a PDF uses, and embeds them as a composite font. */
export interface FontSubset {
  resourceName: string;
  /** Returns the hexadecimal code that shows `shapedGlyph`. */
  encodeGlyph(shapedGlyph: ShapedGlyph): string;
  embedFont(file: PdfFile): string;
}

/** What one code of the font stands for. A glyph that shows several texts has a code for each. */
type CodeEntry = Pick<ShapedGlyph, 'glyph' | 'text'>;

/** Lets a viewer search and copy the text. */
function createUnicodeMap(entries: CodeEntry[]): string {
  const mappings = entries.map(
    ({ text }, code) =>
      `1 beginbfchar <${formatHexWord(code)}> <${formatUtf16(text || ZERO_WIDTH_SPACE)}> endbfchar`,
  );
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...mappings,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function embedFont(file: PdfFile, font: Font, entries: CodeEntry[]): string {
  const formatLengths = (...lengths: number[]): string =>
    formatNumbers(...lengths.map((length) => (length * PDF_UNITS_PER_EM) / font.unitsPerEm));

  const glyphIds = entries.map(({ glyph }) => glyph.id);
  const program = getFontProgram(font, glyphIds);
  const subsetGlyphIds = glyphIds.map((glyphId) => program.glyphIds.indexOf(glyphId));
  const name = `/${program.name}`;
  const fontFile = file.addEncodedStream(
    program.compressedBytes,
    'FlateDecode',
    `/Length1 ${program.byteLength}`,
  );
  const glyphMap = file.addStream(
    new Uint8Array(subsetGlyphIds.flatMap((glyphId) => [glyphId >> 8, glyphId & 0xff])),
  );
  const unicodeMap = file.addStream(createUnicodeMap(entries));
  const widths = formatLengths(...entries.map(({ glyph }) => glyph.advanceWidth));
  const { minX, minY, maxX, maxY } = font.bbox;

  const descriptor = file.addObject(
    `<< /Type /FontDescriptor /FontName ${name} /FontFile2 ${fontFile} /Flags 4 /ItalicAngle 0` +
      ` /Ascent ${formatLengths(font.ascent)} /Descent ${formatLengths(font.descent)} /StemV 0` +
      ` /CapHeight ${formatLengths(font.capHeight)} /FontBBox [${formatLengths(minX, minY, maxX, maxY)}] >>`,
  );
  const glyphFont = file.addObject(
    `<< /Type /Font /Subtype /CIDFontType2 /BaseFont ${name} /FontDescriptor ${descriptor}` +
      ` /W [0 [${widths}]] /CIDToGIDMap ${glyphMap}` +
      ' /CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> >>',
  );
  return file.addObject(
    `<< /Type /Font /Subtype /Type0 /BaseFont ${name} /Encoding /Identity-H` +
      ` /DescendantFonts [${glyphFont}] /ToUnicode ${unicodeMap} >>`,
  );
}

export function createFontSubset(font: Font, resourceName: string): FontSubset {
  // Indexed by code. Code 0 is reserved for the glyph of missing characters.
  const entries: CodeEntry[] = [{ glyph: font.getGlyph(0), text: '\ufffd' }];
  const hexCodes = new Map<ShapedGlyph, string>();

  function assignCode({ glyph, text }: ShapedGlyph): number {
    if (glyph.id === 0) return 0;
    const code = entries.findIndex((entry) => entry.glyph.id === glyph.id && entry.text === text);
    return code === -1 ? entries.push({ glyph, text }) - 1 : code;
  }

  function includeGlyph(shapedGlyph: ShapedGlyph): string {
    const hexCode = formatHexWord(assignCode(shapedGlyph));
    hexCodes.set(shapedGlyph, hexCode);
    return hexCode;
  }

  return {
    resourceName,
    encodeGlyph: (shapedGlyph) => hexCodes.get(shapedGlyph) ?? includeGlyph(shapedGlyph),
    embedFont: (file) => embedFont(file, font, entries),
  };
}
