import { createFormats, type Formats, type RegionSettings } from './formats';
import { findLanguage } from './languages';
import { loadTranslator, type Translator } from './translator';

export interface LocaleSettings extends RegionSettings {
  language: string;
}

export interface Localization extends Translator {
  formats: Formats;
  /** Returns the formats that would apply with another `formatLocale`. */
  previewFormats: (formatLocale: string) => Formats;
}

export async function loadLocalization(settings: LocaleSettings): Promise<Localization> {
  const language = findLanguage(settings.language);
  const [translator, { formatData }] = await Promise.all([
    loadTranslator(language.code),
    language.loadBundle(),
  ]);
  return {
    ...translator,
    formats: createFormats(language, formatData, settings),
    previewFormats: (formatLocale) =>
      createFormats(language, formatData, { ...settings, formatLocale }),
  };
}
