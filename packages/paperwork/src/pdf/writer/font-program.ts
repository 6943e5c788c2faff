import CRC32 from 'crc-32';
import type { Font } from 'fontkit';
import { compressBytes } from './pdf-file';

const SUBSET_TAG_LENGTH = 6;

/**
 * Every subset has these, so that most documents need the same subset of a font and can reuse it:
 * ASCII, the accents and punctuation of the Swiss languages, and Arabic letters in all positions.
 */
const COMMON_CHARACTER = /[ -~\u00a0«»°²³·ÄÖÜ×àâäçèéêìîòôöùûü–’\u060c\u0621-\u0652\ufe80-\ufefc]/;

/** A TrueType file with some of the glyphs of a font. */
interface FontProgram {
  /** The glyph ids in the font, indexed by their id in the program. */
  glyphIds: number[];
  name: string;
  byteLength: number;
  compressedBytes: Uint8Array;
}

const commonGlyphIdsByFont = new WeakMap<Font, number[]>();
const lastProgramByFont = new WeakMap<Font, FontProgram>();

function getCommonGlyphIds(font: Font): number[] {
  const glyphIds =
    commonGlyphIdsByFont.get(font) ??
    font.characterSet
      .filter((codePoint) => COMMON_CHARACTER.test(String.fromCodePoint(codePoint)))
      .map((codePoint) => font.glyphForCodePoint(codePoint).id);
  commonGlyphIdsByFont.set(font, glyphIds);
  return glyphIds;
}

/** Six letters that differ between subsets, so that merging two PDFs does not confuse their fonts. */
function createSubsetTag(bytes: Uint8Array): string {
  const digits = Math.abs(CRC32.buf(bytes)).toString(26).padStart(SUBSET_TAG_LENGTH, '0');
  return digits
    .slice(-SUBSET_TAG_LENGTH)
    .replace(/./g, (digit) => String.fromCharCode(65 + parseInt(digit, 26)));
}

function encodeProgram(font: Font, glyphIds: number[]): FontProgram {
  const subset = font.createSubset();
  for (const glyphId of glyphIds) subset.includeGlyph(font.getGlyph(glyphId));
  const bytes = subset.encode();
  return {
    glyphIds,
    name: `${createSubsetTag(bytes)}+${font.postscriptName}`,
    byteLength: bytes.length,
    compressedBytes: compressBytes(bytes),
  };
}

/** Returns a program with `usedGlyphIds`. Its content does not depend on earlier calls. */
export function getFontProgram(font: Font, usedGlyphIds: number[]): FontProgram {
  const glyphIds = [...new Set([0, ...getCommonGlyphIds(font), ...usedGlyphIds])];
  glyphIds.sort((first, second) => first - second);
  const lastProgram = lastProgramByFont.get(font);
  if (lastProgram?.glyphIds.join() === glyphIds.join()) return lastProgram;

  const program = encodeProgram(font, glyphIds);
  lastProgramByFont.set(font, program);
  return program;
}
