import type { Font, Glyph, GlyphPosition } from 'fontkit';
import { sumLengths } from '../engine/geometry';
import type { FontStack } from './font-stack';

const MAX_CACHED_WORD_COUNT = 5000;
const VISIBLE_CHARACTER = /\P{Default_Ignorable_Code_Point}/gu;
/** Before a letter that no virama joins to the previous one. */
const BENGALI_SYLLABLE_BOUNDARY = /(?<!\u09cd\u200d?)(?=\p{sc=Bengali})(?=\p{L})/u;

/** Lengths are in the font's units. */
export interface ShapedGlyph extends Omit<GlyphPosition, 'yAdvance'> {
  glyph: Glyph;
  /** What a viewer copies for this glyph. */
  text: string;
}

export interface ShapedSegment {
  font: Font;
  /** From left to right. */
  glyphs: ShapedGlyph[];
  widthEm: number;
}

const wordCachesByFont = new WeakMap<Font, Map<string, ShapedGlyph[]>>();

function selectFont(codePoints: number[], stack: FontStack): Font {
  const countGlyphs = (font: Font): number =>
    codePoints.filter((codePoint) => font.hasGlyphForCodePoint(codePoint)).length;
  return (
    stack.find((font) => countGlyphs(font) === codePoints.length) ??
    stack.find((font) => countGlyphs(font) > 0) ??
    stack[0]
  );
}

/**
 * Indic shaping reorders glyphs. The characters of `segment` are assigned to the glyphs in reading
 * order regardless, so that copied text equals the typed text.
 */
function layOutGlyphs(
  segment: string,
  font: Font,
  features: Record<string, boolean>,
): ShapedGlyph[] {
  const { glyphs, positions, direction } = font.layout(segment, features);
  const shapedGlyphs = glyphs.map((glyph, index) => ({
    ...(positions[index] as GlyphPosition),
    glyph,
    text: '',
  }));
  const characters = Array.from(segment);
  const readingOrder = direction === 'rtl' ? [...shapedGlyphs].reverse() : shapedGlyphs;
  readingOrder.forEach((shapedGlyph, index) => {
    const isLast = index === readingOrder.length - 1;
    const characterCount = isLast ? characters.length : shapedGlyph.glyph.codePoints.length;
    shapedGlyph.text = characters.splice(0, characterCount).join('');
  });
  return shapedGlyphs;
}

/**
 * Given a whole Bengali word, fontkit applies the word-initial form to every syllable, and can move
 * a reph into the previous one. A word of another script is not split.
 */
function layOutWord(word: string, font: Font): ShapedGlyph[] {
  return word
    .split(BENGALI_SYLLABLE_BOUNDARY)
    .flatMap((part, index) => layOutGlyphs(part, font, index === 0 ? {} : { init: false }));
}

/** Labels recur in every document, and a live preview repeats nearly every word. */
function getWordGlyphs(word: string, font: Font): ShapedGlyph[] {
  const cache = wordCachesByFont.get(font) ?? new Map<string, ShapedGlyph[]>();
  wordCachesByFont.set(font, cache);
  if (cache.size > MAX_CACHED_WORD_COUNT) cache.clear();
  const glyphs = cache.get(word) ?? layOutWord(word, font);
  cache.set(word, glyphs);
  return glyphs;
}

function listGlyphs(segment: string, codePoints: number[], font: Font): ShapedGlyph[] {
  if (segment.length > 1 && codePoints.length > 0) return getWordGlyphs(segment, font);
  return codePoints.map((codePoint) => {
    const glyph = font.glyphForCodePoint(codePoint);
    return { glyph, text: segment, xAdvance: glyph.advanceWidth, xOffset: 0, yOffset: 0 };
  });
}

/** An invisible `segment` has no glyphs, and a character that no font of `stack` covers is a box. */
export function shapeSegment(segment: string, stack: FontStack): ShapedSegment {
  const visibleCharacters = segment.match(VISIBLE_CHARACTER) ?? [];
  const codePoints = visibleCharacters.map((character) => character.codePointAt(0) ?? 0);
  const font = selectFont(codePoints, stack);
  const glyphs = listGlyphs(segment, codePoints, font);
  const widthEm = sumLengths(glyphs.map((glyph) => glyph.xAdvance)) / font.unitsPerEm;
  return { font, glyphs, widthEm };
}
