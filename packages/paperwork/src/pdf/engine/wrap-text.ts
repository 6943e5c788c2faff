import type { TextDirection } from '@craftsman/i18n/languages';
import { cleanText } from '../clean-text';
import { detectDirection } from '../isolate-text';
import type { TextFont } from '../row-styles';

/** After spaces, after a hyphen between letters, and before a Chinese or Japanese letter or bracket. */
const BREAK_OPPORTUNITY =
  /(?<=[ \u200b])(?! )|(?<=\p{L}-)(?=\p{L})|(?<![\p{Ps}\p{Pi}])(?=[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}（「『【])(?![々っゃゅょァィゥェォッャュョ])/u;
const THAI_CHARACTER = /\p{sc=Thai}/u;
/** Absorbs rounding where a column is exactly as wide as its text. */
const WIDTH_TOLERANCE = 0.01;

const thaiWordSegmenter = new Intl.Segmenter('th', { granularity: 'word' });
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Returns the width of a single line in CSS pixels. */
export type MeasureText = (text: string, font: TextFont) => number;

export interface TextLine {
  text: string;
  /** That of the line's paragraph. */
  direction: TextDirection;
}

export function splitParagraphs(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/).map((paragraph) => cleanText(paragraph).trimEnd());
}

function splitText(text: string, segmenter: Intl.Segmenter): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** Thai has no spaces between its words, so it needs the segmenter's dictionary. */
function splitWords(paragraph: string): string[] {
  return paragraph
    .split(BREAK_OPPORTUNITY)
    .flatMap((part) => (THAI_CHARACTER.test(part) ? splitText(part, thaiWordSegmenter) : part));
}

function wrapParagraph(
  paragraph: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  if (measureWidth(paragraph) <= maxWidth) return [paragraph];

  const pieces = splitWords(paragraph).flatMap((word) =>
    measureWidth(word.trimEnd()) <= maxWidth ? word : splitText(word, graphemeSegmenter),
  );
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line !== '' && measureWidth((line + piece).trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line];
}

/** Breaks `text` into lines. A word that is wider than `maxWidth` is broken between characters. */
export function wrapText(
  text: string,
  maxWidth: number,
  font: TextFont,
  measureText: MeasureText,
): TextLine[] {
  const measureWidth = (line: string): number => measureText(line, font);
  return splitParagraphs(text).flatMap((paragraph) => {
    const direction = detectDirection(paragraph);
    const lines = wrapParagraph(paragraph, maxWidth + WIDTH_TOLERANCE, measureWidth);
    return lines.map((line) => ({ text: line, direction }));
  });
}
