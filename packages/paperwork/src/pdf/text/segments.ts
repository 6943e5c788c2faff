import type { TextDirection } from '@craftsman/i18n/languages';
import createBidi from 'bidi-js';
import { RIGHT_TO_LEFT_CHARACTER } from '../isolate-text';

/** In these scripts, the glyph of a letter depends on the other letters of its word. */
const CONTEXTUAL_WORDS = ['Arabic', 'Bengali', 'Devanagari', 'Tamil'].map((script) => {
  const letter = String.raw`(?=\p{scx=${script}})\p{L}`;
  return String.raw`(?:${letter}[\p{M}\u200c\u200d]*)+`;
});
const FLAG = String.raw`\p{Regional_Indicator}{2}`;
/** U+0E33 is a Thai vowel that puts a mark on the consonant before it. */
const CHARACTER_WITH_MODIFIERS = String.raw`.(?:[\p{Grapheme_Extend}\p{Emoji_Modifier}\u0e33]|\u200d\p{Extended_Pictographic})*`;
const SEGMENT = new RegExp([...CONTEXTUAL_WORDS, FLAG, CHARACTER_WITH_MODIFIERS].join('|'), 'gsu');
const LATIN_TEXT = /^[ -\u024f]*$/;
const ASTRAL_SYMBOL = /(?=\p{S})[\u{10000}-\u{10ffff}]/gu;

const bidi = createBidi();

export interface VisualSegment {
  text: string;
  /** Shown instead of a bracket that runs right to left. */
  mirroredText?: string;
}

/** Splits `text` into the smallest parts that can be shaped independently, in logical order. */
export function splitSegments(text: string): string[] {
  return LATIN_TEXT.test(text) ? text.split('') : (text.match(SEGMENT) ?? []);
}

/** Returns the segments of one line from left to right. */
export function listVisualSegments(line: string, direction: TextDirection): VisualSegment[] {
  if (direction === 'ltr' && !RIGHT_TO_LEFT_CHARACTER.test(line))
    return splitSegments(line).map((text) => ({ text }));

  // bidi-js classifies UTF-16 code units, and would take the surrogates of an emoji for letters.
  const bidiText = line.replace(ASTRAL_SYMBOL, '**');
  const embedding = bidi.getEmbeddingLevels(bidiText, direction);
  const mirroredCharacters = bidi.getMirroredCharactersMap(bidiText, embedding.levels);
  const segmentsByIndex = new Map<number, VisualSegment>();
  for (const { 0: text, index } of line.matchAll(SEGMENT))
    segmentsByIndex.set(index, { text, mirroredText: mirroredCharacters.get(index) });
  return bidi
    .getReorderedIndices(bidiText, embedding)
    .flatMap((index) => segmentsByIndex.get(index) ?? []);
}
