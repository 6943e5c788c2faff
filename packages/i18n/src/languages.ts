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
  defineLanguage('fr', 'Français', () => import('./bundles/fr')),
  defineLanguage('it', 'Italiano', () => import('./bundles/it')),
  defineLanguage('rm', 'Rumantsch', () => import('./bundles/rm')),
  ENGLISH,
  defineLanguage('id', 'Bahasa Indonesia', () => import('./bundles/id')),
  defineLanguage('bs', 'Bosanski', () => import('./bundles/bs')),
  defineLanguage('cs', 'Čeština', () => import('./bundles/cs')),
  defineLanguage('da', 'Dansk', () => import('./bundles/da')),
  defineLanguage('et', 'Eesti', () => import('./bundles/et')),
  defineLanguage('es', 'Español', () => import('./bundles/es')),
  defineLanguage('hr', 'Hrvatski', () => import('./bundles/hr')),
  defineLanguage('sw', 'Kiswahili', () => import('./bundles/sw')),
  defineLanguage('ku', 'Kurdî (Kurmancî)', () => import('./bundles/ku')),
  defineLanguage('lv', 'Latviešu', () => import('./bundles/lv')),
  defineLanguage('lt', 'Lietuvių', () => import('./bundles/lt')),
  defineLanguage('hu', 'Magyar', () => import('./bundles/hu')),
  defineLanguage('nl', 'Nederlands', () => import('./bundles/nl')),
  defineLanguage('nb', 'Norsk bokmål', () => import('./bundles/nb')),
  defineLanguage('pl', 'Polski', () => import('./bundles/pl')),
  defineLanguage('pt', 'Português', () => import('./bundles/pt')),
  defineLanguage('ro', 'Română', () => import('./bundles/ro')),
  defineLanguage('sq', 'Shqip', () => import('./bundles/sq')),
  defineLanguage('sk', 'Slovenčina', () => import('./bundles/sk')),
  defineLanguage('sl', 'Slovenščina', () => import('./bundles/sl')),
  defineLanguage('so', 'Soomaali', () => import('./bundles/so')),
  defineLanguage('sr-Latn', 'Srpski', () => import('./bundles/sr-Latn')),
  defineLanguage('fi', 'Suomi', () => import('./bundles/fi')),
  defineLanguage('sv', 'Svenska', () => import('./bundles/sv')),
  defineLanguage('vi', 'Tiếng Việt', () => import('./bundles/vi')),
  defineLanguage('tr', 'Türkçe', () => import('./bundles/tr')),
  defineLanguage('el', 'Ελληνικά', () => import('./bundles/el')),
  defineLanguage('bg', 'Български', () => import('./bundles/bg')),
  defineLanguage('mk', 'Македонски', () => import('./bundles/mk')),
  defineLanguage('ru', 'Русский', () => import('./bundles/ru')),
  defineLanguage('uk', 'Українська', () => import('./bundles/uk')),
  defineLanguage('he', 'עברית', () => import('./bundles/he')),
  defineLanguage('ur', 'اردو', () => import('./bundles/ur')),
  defineLanguage('ar', 'العربية', () => import('./bundles/ar')),
  defineLanguage('fa', 'فارسی', () => import('./bundles/fa')),
  defineLanguage('ti', 'ትግርኛ', () => import('./bundles/ti')),
  defineLanguage('hi', 'हिन्दी', () => import('./bundles/hi')),
  defineLanguage('bn', 'বাংলা', () => import('./bundles/bn')),
  defineLanguage('ta', 'தமிழ்', () => import('./bundles/ta')),
  defineLanguage('th', 'ไทย', () => import('./bundles/th')),
  defineLanguage('ko', '한국어', () => import('./bundles/ko')),
  defineLanguage('zh', '中文', () => import('./bundles/zh')),
  defineLanguage('ja', '日本語', () => import('./bundles/ja')),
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
