import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import type { TextDirection } from '@craftsman/i18n/languages';

const STRONG_CHARACTER = /[\p{L}\u200e\u200f]/u;
export const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]|\u200f/;

/** Returns the direction of the first letter. A text without letters runs left to right. */
export function detectDirection(text: string): TextDirection {
  return RIGHT_TO_LEFT_CHARACTER.test(STRONG_CHARACTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

function isolateLine(line: string, pageDirection: TextDirection): string {
  if (detectDirection(line) === 'rtl')
    return pageDirection === 'rtl' ? line : `\u2067${line}\u2069`;
  return pageDirection === 'ltr' ? line : isolateLeftToRight(line);
}

/** Gives each line of `text` the direction of its first letter. */
export function isolateText(text: string, pageDirection: TextDirection): string {
  return text.replace(/.+/g, (line) => isolateLine(line, pageDirection));
}
