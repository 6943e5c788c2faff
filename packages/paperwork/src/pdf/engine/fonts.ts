import japaneseRanges from '@fontsource-variable/noto-sans-jp/unicode.json' with { type: 'json' };
import koreanRanges from '@fontsource-variable/noto-sans-kr/unicode.json' with { type: 'json' };
import chineseRanges from '@fontsource-variable/noto-sans-sc/unicode.json' with { type: 'json' };
import type { CjkLanguage } from '../cjk-languages';

interface FontFile {
  family: string;
  fileName: string;
  /** A variable font has none. */
  weight?: number;
}

function listCommittedFiles(family: string): FontFile[] {
  return [
    { family, fileName: `${family}-Regular.ttf`, weight: 400 },
    { family, fileName: `${family}-Bold.ttf`, weight: 700 },
  ];
}

function listFontsourceFiles(family: string, subset: string, weights = [400, 700]): FontFile[] {
  return weights.map((weight) => ({
    family,
    fileName: `${family}-${subset}-${weight}-normal.woff2`,
    weight,
  }));
}

/** The slip's typeface. It covers Latin with Vietnamese, Greek, Cyrillic and Hebrew. */
const BASE_FONTS = listCommittedFiles('LiberationSans');

const SYMBOL_PATTERN = /[\u2011\u2023-\u2025\u2031-\u205f\u2070-\u209f\u2100-\u2bff]/;

const FALLBACK_FONTS: [pattern: RegExp, files: FontFile[]][] = [
  [/\p{scx=Arabic}/u, listCommittedFiles('NotoSansArabic')],
  [/\p{sc=Bengali}/u, listFontsourceFiles('noto-sans-bengali', 'bengali')],
  [/\p{scx=Devanagari}/u, listFontsourceFiles('noto-sans-devanagari', 'devanagari')],
  [/\p{sc=Ethiopic}/u, listFontsourceFiles('noto-sans-ethiopic', 'ethiopic')],
  [/\p{sc=Tamil}/u, listFontsourceFiles('noto-sans-tamil', 'tamil')],
  [/\p{sc=Thai}|฿/u, listFontsourceFiles('noto-sans-thai', 'thai')],
  [
    /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u,
    listFontsourceFiles('noto-emoji', 'emoji', [400]),
  ],
  [SYMBOL_PATTERN, listFontsourceFiles('noto-sans-symbols-2', 'symbols', [400])],
  [SYMBOL_PATTERN, listFontsourceFiles('noto-sans-math', 'latin', [400])],
];

/** Per language, a family that is cut into about a hundred slices, with the code points of each. */
const CJK_FAMILIES = {
  zh: { name: 'noto-sans-sc', rangesBySlice: chineseRanges },
  ja: { name: 'noto-sans-jp', rangesBySlice: japaneseRanges },
  ko: { name: 'noto-sans-kr', rangesBySlice: koreanRanges },
};
const CJK_CHARACTERS =
  /[※℃℉Ⅰ-ⅿ①-⓿\u2e80-\ud7ff\uf900-\ufaff\ufe30-\ufe6f\uff00-\uffef\p{sc=Han}\p{sc=Hangul}]/gu;

interface FontSlice extends FontFile {
  pattern: RegExp;
}

export function listCjkSlices(language: CjkLanguage): FontSlice[] {
  const { name, rangesBySlice } = CJK_FAMILIES[language];
  return Object.entries(rangesBySlice).flatMap(([key, ranges]) => {
    const sliceNumber = /\d+/.exec(key)?.[0];
    if (sliceNumber === undefined) return [];
    const family = `${name}-${sliceNumber}`;
    const characterClass = ranges.replace(/U\+|,/g, ' ').replace(/ *(\w+)/g, '\\u{$1}');
    return {
      family,
      fileName: `${family}-wght-normal.woff2`,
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

function selectCjkSlices(text: string, language: string): FontFile[] {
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
export function selectFonts(text: string, language: string): FontFile[] {
  const nonLatinText = text.replace(/[ -\u024f]+/g, '');
  return [
    ...BASE_FONTS,
    ...FALLBACK_FONTS.flatMap(([pattern, files]) => (pattern.test(nonLatinText) ? files : [])),
    ...selectCjkSlices(nonLatinText, language),
  ];
}
