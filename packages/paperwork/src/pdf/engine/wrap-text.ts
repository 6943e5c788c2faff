import type { TextDirection } from '@craftsman/i18n/languages';
import { cleanText } from '../clean-text';
import { detectDirection } from '../isolate-text';
import type { TextFont } from '../row-styles';
import type { Measurer } from './measurer';

/** After spaces, after a hyphen between letters, and before a Chinese or Japanese letter. */
const BREAK_OPPORTUNITY =
  /(?<=[ \u200b])(?! )|(?<=\p{L}-)(?=\p{L})|(?<!\p{Ps})(?=[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])/u;
const CHARACTER_WITH_MARKS = /.\p{M}*/gu;
/** Absorbs rounding where a column is exactly as wide as its text. */
const WIDTH_TOLERANCE = 0.01;

export interface TextLine {
  text: string;
  /** That of the line's paragraph. */
  direction: TextDirection;
}

export function splitParagraphs(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/).map((paragraph) => cleanText(paragraph).trimEnd());
}

async function wrapParagraph(
  paragraph: string,
  fitsLine: (text: string) => Promise<boolean>,
): Promise<string[]> {
  if (await fitsLine(paragraph)) return [paragraph];

  const lines: string[] = [];
  let line = '';
  for (const word of paragraph.split(BREAK_OPPORTUNITY)) {
    const pieces = (await fitsLine(word)) ? [word] : (word.match(CHARACTER_WITH_MARKS) ?? []);
    for (const piece of pieces) {
      if (line !== '' && !(await fitsLine(line + piece))) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
  }
  return [...lines, line];
}

/** Breaks `text` into lines. A word that is wider than `maxWidth` is broken between characters. */
export async function wrapText(
  text: string,
  maxWidth: number,
  font: TextFont,
  measurer: Measurer,
): Promise<TextLine[]> {
  const fitsLine = async (line: string): Promise<boolean> =>
    (await measurer.measureTextWidth(line.trimEnd(), font)) <= maxWidth + WIDTH_TOLERANCE;

  const lines: TextLine[] = [];
  for (const paragraph of splitParagraphs(text)) {
    const direction = detectDirection(paragraph);
    for (const line of await wrapParagraph(paragraph, fitsLine))
      lines.push({ text: line, direction });
  }
  return lines;
}
