import countries from 'i18n-iso-countries';
import germanNames from 'i18n-iso-countries/langs/de.json' with { type: 'json' };
import englishNames from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import frenchNames from 'i18n-iso-countries/langs/fr.json' with { type: 'json' };
import italianNames from 'i18n-iso-countries/langs/it.json' with { type: 'json' };
import { createLookup, getLookupKey } from './lookup';

/** Postal prefixes and common names that ISO 3166 lacks. */
const INFORMAL_NAMES = {
  AT: 'A, Oesterreich',
  CH: 'Svizra',
  DE: 'D, BRD',
  FR: 'F',
  GB: 'England',
  IT: 'I',
  LI: 'FL, Fürstentum Liechtenstein',
};

const CODES_BY_NAME = new Map<string, string>([
  ...[germanNames, frenchNames, italianNames, englishNames].flatMap((locale) =>
    Object.entries(locale.countries).flatMap(([code, names]) =>
      [code, countries.alpha2ToAlpha3(code) ?? code, names]
        .flat()
        .map((name) => [getLookupKey(name), code] as const),
    ),
  ),
  ...createLookup(INFORMAL_NAMES),
]);

/** Returns the ISO 3166-1 alpha-2 code for a code or a German, French, Italian or English name. */
export function findCountry(text: string): string | undefined {
  return CODES_BY_NAME.get(getLookupKey(text));
}
