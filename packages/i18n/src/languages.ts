import type { FormatData } from './format-data';

export type TextDirection = 'ltr' | 'rtl';

export interface Language {
  code: string;
  /** The language's name in that language. */
  name: string;
  direction: TextDirection;
  loadCatalog: () => Promise<{ default: object }>;
  loadFormatData: () => Promise<{ default: FormatData }>;
}

const ENGLISH: Language = {
  code: 'en',
  name: 'English',
  direction: 'ltr',
  loadCatalog: () => import('../locales/en'),
  loadFormatData: () => import('../formats/en.json'),
};

export const LANGUAGES: readonly Language[] = [
  {
    code: 'de',
    name: 'Deutsch',
    direction: 'ltr',
    loadCatalog: () => import('../locales/de'),
    loadFormatData: () => import('../formats/de.json'),
  },
  ENGLISH,
  {
    code: 'ar',
    name: 'العربية',
    direction: 'rtl',
    loadCatalog: () => import('../locales/ar'),
    loadFormatData: () => import('../formats/ar.json'),
  },
];

function getPrimarySubtag(tag: string): string {
  return tag.replace(/[-_].*/, '').toLowerCase();
}

/** Returns the language of the first supported BCP 47 tag in `tags`, or English. */
export function findLanguage(...tags: string[]): Language {
  const matches = tags.flatMap((tag) =>
    LANGUAGES.filter((language) => getPrimarySubtag(language.code) === getPrimarySubtag(tag)),
  );
  return matches[0] ?? ENGLISH;
}
