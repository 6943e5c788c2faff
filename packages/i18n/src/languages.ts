import type { FormatData } from './format-data';

export type TextDirection = 'ltr' | 'rtl';

export interface Language {
  code: string;
  /** The language's name in that language. */
  name: string;
  direction: TextDirection;
  loadBundle: () => Promise<{ catalog: object; formatData: FormatData }>;
}

const ENGLISH: Language = {
  code: 'en',
  name: 'English',
  direction: 'ltr',
  loadBundle: () => import('./bundles/en'),
};

export const LANGUAGES: readonly Language[] = [
  {
    code: 'de',
    name: 'Deutsch',
    direction: 'ltr',
    loadBundle: () => import('./bundles/de'),
  },
  ENGLISH,
  {
    code: 'ar',
    name: 'العربية',
    direction: 'rtl',
    loadBundle: () => import('./bundles/ar'),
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
