import { createFormats, type Formats } from './formats';
import { loadTranslator, type Translator } from './translator';

export interface LocaleSettings {
  language: string;
  /** The company's country, which selects the regional formats of `language`. */
  country: string;
  formatLocale: string | null;
}

export interface Localization extends Translator {
  formats: Formats;
}

export async function loadLocalization(settings: LocaleSettings): Promise<Localization> {
  const translator = await loadTranslator(settings.language);
  const locale = settings.formatLocale ?? `${translator.language}-${settings.country}`;
  return { ...translator, formats: createFormats(locale) };
}
