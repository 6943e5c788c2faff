import { formatHexWord, formatNumbers, type PdfFile } from './pdf-file';
import { subsetFont } from './subset-font';
import type { TrueTypeFont } from './true-type-font';

const UNITS_PER_EM = 1000;
const SUBSET_TAG_LENGTH = 6;

/** Six letters that differ between subsets, so that merging two PDFs does not confuse their fonts. */
function createSubsetTag(glyphIds: number[]): string {
  const hash = glyphIds.reduce((value, id) => (value * 31 + id) % 26 ** SUBSET_TAG_LENGTH, 0);
  const digits = hash.toString(26).padStart(SUBSET_TAG_LENGTH, '0');
  return digits.replace(/./g, (digit) => String.fromCharCode(65 + parseInt(digit, 26)));
}

/** Lets a viewer search and copy the text. */
function createUnicodeMap(glyphs: { id: number; character: string }[]): string {
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...glyphs.map(
      ({ id, character }) =>
        `1 beginbfchar <${formatHexWord(id)}> <${formatHexWord(character.charCodeAt(0))}> endbfchar`,
    ),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Embeds the glyphs of `characters` as a composite font whose character codes are glyph ids. */
export function embedFont(file: PdfFile, font: TrueTypeFont, characters: Set<string>): string {
  const glyphs = [...characters].flatMap((character) => {
    const glyph = font.glyphs.get(character);
    return glyph ? { ...glyph, character } : [];
  });
  const glyphIds = glyphs.map((glyph) => glyph.id);
  const name = `/${createSubsetTag(glyphIds)}+${font.name}`;
  const program = subsetFont(font, glyphIds);
  const fontFile = file.addStream(program, `/Length1 ${program.length}`);
  const unicodeMap = file.addStream(createUnicodeMap(glyphs));
  const ascent = Math.round(font.ascentEm * UNITS_PER_EM);
  const descent = Math.round(font.descentEm * UNITS_PER_EM);
  const widths = glyphs.map(
    ({ id, widthEm }) => `${id} [${formatNumbers(widthEm * UNITS_PER_EM)}]`,
  );

  // The other values are required, but matter only to a viewer that has to substitute the font.
  const descriptor = file.addObject(
    `<< /Type /FontDescriptor /FontName ${name} /FontFile2 ${fontFile} /Ascent ${ascent} /Descent ${descent}` +
      ' /Flags 4 /FontBBox [-600 -400 1400 1100] /ItalicAngle 0 /CapHeight 688 /StemV 90 >>',
  );
  const glyphFont = file.addObject(
    `<< /Type /Font /Subtype /CIDFontType2 /BaseFont ${name} /FontDescriptor ${descriptor} /W [${widths.join(' ')}]` +
      ' /CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> /CIDToGIDMap /Identity >>',
  );
  return file.addObject(
    `<< /Type /Font /Subtype /Type0 /BaseFont ${name} /Encoding /Identity-H /DescendantFonts [${glyphFont}] /ToUnicode ${unicodeMap} >>`,
  );
}
