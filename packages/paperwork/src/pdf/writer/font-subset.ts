import type { Font } from 'fontkit';
import { formatHexWord, formatNumbers, type PdfFile } from './pdf-file';

const PDF_UNITS_PER_EM = 1000;
const SUBSET_TAG_LENGTH = 6;

/** Collects the glyphs that a PDF uses, and embeds them as a composite font. */
export interface FontSubset {
  /** Returns the hexadecimal codes that show `characters`. */
  encodeText(characters: string[]): string;
  embedFont(file: PdfFile): string;
}

/** Six letters that differ between subsets, so that merging two PDFs does not confuse their fonts. */
function createSubsetTag(characters: string[]): string {
  const hash = characters.reduce(
    (value, character) => (value * 31 + character.charCodeAt(0)) % 26 ** SUBSET_TAG_LENGTH,
    0,
  );
  const digits = hash.toString(26).padStart(SUBSET_TAG_LENGTH, '0');
  return digits.replace(/./g, (digit) => String.fromCharCode(65 + parseInt(digit, 26)));
}

/** Lets a viewer search and copy the text. */
function createUnicodeMap(codesByCharacter: Map<string, string>): string {
  const mappings = [...codesByCharacter].map(
    ([character, code]) =>
      `1 beginbfchar <${code}> <${formatHexWord(character.charCodeAt(0))}> endbfchar`,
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

export function createFontSubset(font: Font): FontSubset {
  const subset = font.createSubset();
  const codesByCharacter = new Map<string, string>();

  function formatLengths(...lengths: number[]): string {
    return formatNumbers(...lengths.map((length) => (length * PDF_UNITS_PER_EM) / font.unitsPerEm));
  }

  function includeCharacter(character: string): string {
    const subsetGlyphId = subset.includeGlyph(font.glyphForCodePoint(character.charCodeAt(0)));
    const code = formatHexWord(subsetGlyphId);
    codesByCharacter.set(character, code);
    return code;
  }

  function embedFont(file: PdfFile): string {
    const name = `/${createSubsetTag([...codesByCharacter.keys()])}+${font.postscriptName}`;
    const program = subset.encode();
    const fontFile = file.addStream(program, `/Length1 ${program.length}`);
    const unicodeMap = file.addStream(createUnicodeMap(codesByCharacter));
    const widths = [...codesByCharacter].map(([character, code]) => {
      const { advanceWidth } = font.glyphForCodePoint(character.charCodeAt(0));
      return `${parseInt(code, 16)} [${formatLengths(advanceWidth)}]`;
    });
    const { minX, minY, maxX, maxY } = font.bbox;

    const descriptor = file.addObject(
      `<< /Type /FontDescriptor /FontName ${name} /FontFile2 ${fontFile} /Flags 4 /ItalicAngle 0` +
        ` /Ascent ${formatLengths(font.ascent)} /Descent ${formatLengths(font.descent)} /StemV 0` +
        ` /CapHeight ${formatLengths(font.capHeight)} /FontBBox [${formatLengths(minX, minY, maxX, maxY)}] >>`,
    );
    const glyphFont = file.addObject(
      `<< /Type /Font /Subtype /CIDFontType2 /BaseFont ${name} /FontDescriptor ${descriptor}` +
        ` /W [${widths.join(' ')}] /CIDToGIDMap /Identity` +
        ' /CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> >>',
    );
    return file.addObject(
      `<< /Type /Font /Subtype /Type0 /BaseFont ${name} /Encoding /Identity-H` +
        ` /DescendantFonts [${glyphFont}] /ToUnicode ${unicodeMap} >>`,
    );
  }

  return {
    encodeText: (characters) =>
      characters
        .map((character) => codesByCharacter.get(character) ?? includeCharacter(character))
        .join(''),
    embedFont,
  };
}
