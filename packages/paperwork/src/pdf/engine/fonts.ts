import japaneseRanges from '@fontsource-variable/noto-sans-jp/unicode.json' with { type: 'json' };
import koreanRanges from '@fontsource-variable/noto-sans-kr/unicode.json' with { type: 'json' };
import chineseRanges from '@fontsource-variable/noto-sans-sc/unicode.json' with { type: 'json' };
import type { CjkLanguage } from '../cjk-languages';

export interface FontFamily {
  fileName: string;
  /** A variable font has none, nor has a font with only one weight. */
  boldFileName?: string;
}

function getCommittedFamily(name: string): FontFamily {
  return { fileName: `${name}-Regular.ttf`, boldFileName: `${name}-Bold.ttf` };
}

/** Static fonts are WOFF, because fontkit can subset a WOFF2 font only if it is variable. */
function getScriptFamily(script: string): FontFamily {
  const prefix = `noto-sans-${script}-${script}`;
  return { fileName: `${prefix}-400-normal.woff`, boldFileName: `${prefix}-700-normal.woff` };
}

/** The slip's typeface. It covers Latin with Vietnamese, Greek, Cyrillic and Hebrew. */
const BASE_FAMILY = getCommittedFamily('LiberationSans');

const SYMBOL_PATTERN = /[\u2011\u2023-\u2025\u2031-\u205f\u2070-\u209f\u2100-\u2bff]/;

const FALLBACK_FAMILIES: [pattern: RegExp, family: FontFamily][] = [
  [/\p{scx=Arabic}/u, getCommittedFamily('NotoSansArabic')],
  [/\p{sc=Bengali}/u, getScriptFamily('bengali')],
  [/\p{scx=Devanagari}/u, getScriptFamily('devanagari')],
  [/\p{sc=Ethiopic}/u, getScriptFamily('ethiopic')],
  [/\p{sc=Tamil}/u, getScriptFamily('tamil')],
  [/\p{sc=Thai}|฿/u, getScriptFamily('thai')],
  [
    /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u,
    { fileName: 'noto-emoji-emoji-400-normal.woff' },
  ],
  [SYMBOL_PATTERN, { fileName: 'noto-sans-symbols-2-symbols-400-normal.woff' }],
  [SYMBOL_PATTERN, { fileName: 'noto-sans-math-latin-400-normal.woff' }],
];

/** Per language, a family that is cut into about a hundred slices, with the code points of each. */
const CJK_FAMILIES = {
  zh: { name: 'noto-sans-sc', rangesBySlice: chineseRanges },
  ja: { name: 'noto-sans-jp', rangesBySlice: japaneseRanges },
  ko: { name: 'noto-sans-kr', rangesBySlice: koreanRanges },
};
const CJK_CHARACTERS =
  /[※℃℉Ⅰ-ⅿ①-⓿\u2e80-\ud7ff\uf900-\ufaff\ufe30-\ufe6f\uff00-\uffef\p{sc=Han}\p{sc=Hangul}]/gu;

interface FontSlice extends FontFamily {
  pattern: RegExp;
}

export function listCjkSlices(language: CjkLanguage): FontSlice[] {
  const { name, rangesBySlice } = CJK_FAMILIES[language];
  return Object.entries(rangesBySlice).flatMap(([key, ranges]) => {
    const sliceNumber = /\d+/.exec(key)?.[0];
    if (sliceNumber === undefined) return [];
    const characterClass = ranges.replace(/U\+|,/g, ' ').replace(/ *(\w+)/g, '\\u{$1}');
    return {
      fileName: `${name}-${sliceNumber}-wght-normal.woff2`,
      pattern: new RegExp(`[${characterClass}]`, 'u'),
    };
  });
}

/** The three languages draw many of the same characters differently. */
function rankCjkLanguages(text: string, language: string): CjkLanguage[] {
  if (language === 'zh') return ['zh', 'ja', 'ko'];
  if (language === 'ja' || /[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text))
    return ['ja', 'zh', 'ko'];
  return /\p{sc=Hangul}/u.test(text) ? ['ko', 'zh', 'ja'] : ['zh', 'ja', 'ko'];
}

function selectCjkSlices(text: string, language: string): FontFamily[] {
  const characters = [...new Set(text.match(CJK_CHARACTERS))];
  if (characters.length === 0) return [];
  const slices = rankCjkLanguages(text, language).flatMap(listCjkSlices);
  return [
    ...new Set(
      characters.flatMap(
        (character) => slices.find(({ pattern }) => pattern.test(character)) ?? [],
      ),
    ),
  ];
}

/** Returns the fonts that `text` needs, in fallback order. `language` only settles CJK glyph forms. */
export function selectFonts(text: string, language: string): FontFamily[] {
  const nonLatinText = text.replace(/[ -\u024f]+/g, '');
  return [
    BASE_FAMILY,
    ...FALLBACK_FAMILIES.flatMap(([pattern, family]) => (pattern.test(nonLatinText) ? family : [])),
    ...selectCjkSlices(nonLatinText, language),
  ];
}
