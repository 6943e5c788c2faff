import type { FormatData } from './format-data';

export type TextDirection = 'ltr' | 'rtl';

export interface Language {
  code: string;
  /** The language's name in that language. */
  name: string;
  direction: TextDirection;
  /** A bundle is a module, because Metro rejects the attribute that `import()` needs for JSON. */
  loadBundle: () => Promise<{ catalog: object; formatData: FormatData }>;
}

const RIGHT_TO_LEFT_CODES = ['ar', 'fa', 'he', 'ur'];

/** Subtags that devices report for a language that has another code here. */
const SUBTAG_ALIASES = new Map(
  Object.entries({ gsw: 'de', no: 'nb', nn: 'nb', iw: 'he', in: 'id' }),
);

function defineLanguage(code: string, name: string, loadBundle: Language['loadBundle']): Language {
  return { code, name, loadBundle, direction: RIGHT_TO_LEFT_CODES.includes(code) ? 'rtl' : 'ltr' };
}

const ENGLISH = defineLanguage('en', 'English', () => import('./bundles/en'));

/** In the picker's order: the Swiss languages and English, then the others by their own names. */
export const LANGUAGES: readonly Language[] = [
  defineLanguage('de', 'Deutsch', () => import('./bundles/de')),
  ENGLISH,
  defineLanguage('ar', 'العربية', () => import('./bundles/ar')),
];

function getPrimarySubtag(tag: string): string {
  const subtag = tag.replace(/[-_].*/, '').toLowerCase();
  return SUBTAG_ALIASES.get(subtag) ?? subtag;
}

const LANGUAGES_BY_SUBTAG = new Map(
  LANGUAGES.map((language) => [getPrimarySubtag(language.code), language]),
);

/** Returns the language of the first supported BCP 47 tag in `tags`, or English. */
export function findLanguage(...tags: string[]): Language {
  return tags.map((tag) => LANGUAGES_BY_SUBTAG.get(getPrimarySubtag(tag))).find(Boolean) ?? ENGLISH;
}
