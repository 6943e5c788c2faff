/**
 * Usage: `npm run extract-formats -w @craftsman/i18n`
 * Writes `formats/<language>.json` from the Unicode CLDR data in Node's `Intl`.
 */
import { writeFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { listCountryCodes } from '@craftsman/domain/customers/country-codes';
import type { FormatData, RegionalFormatData } from '../src/format-data';
import { LANGUAGES } from '../src/languages';

/** The variant that applies in a country that has none of its own, where it is not CLDR's default. */
const BASE_LOCALES: Partial<Record<string, string>> = { de: 'de-CH', en: 'en-GB', pt: 'pt-PT' };

/** CLDR writes Tigrinya dates with the month first, which would mislead on a Swiss invoice. */
const OVERRIDES: Partial<Record<string, Partial<RegionalFormatData>>> = {
  ti: { datePattern: '{dd}/{MM}/{y}' },
};

/** The alphabetical order of these languages is that of their accent-free, lower-case letters. */
const LANGUAGES_WITHOUT_COLLATION = ['de', 'en', 'fr', 'id', 'it', 'nl', 'pt', 'rm', 'so', 'sw'];

/** More characters than this do not fit in a calendar column on a phone. */
const MAX_WEEKDAY_HEADING_LENGTH = 6;
const WIDE_LETTER = /\p{Script=Tamil}/u;

/** A Tuesday with a one-digit day and month, which reveals zero padding. */
const SAMPLE_DATE = Date.UTC(2027, 0, 5, 15, 30);
const MONTH_DATES = Array.from({ length: 12 }, (_, monthIndex) => Date.UTC(2027, monthIndex, 5));
const WEEKDAY_DATES = Array.from({ length: 7 }, (_, dayIndex) => Date.UTC(2027, 0, 4 + dayIndex));
const DAY_PERIOD_DATES = [Date.UTC(2027, 0, 5, 9), Date.UTC(2027, 0, 5, 15)];

/** Removes directional marks, and uses the one kind of no-break space that every font has. */
function normalizeText(text: string): string {
  return text
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replaceAll('\u202f', '\u00a0')
    .replaceAll("'", '’');
}

function fitsCalendarColumn(name: string): boolean {
  return name.length <= MAX_WEEKDAY_HEADING_LENGTH && !WIDE_LETTER.test(name);
}

function extractRegionalData(locale: string): RegionalFormatData {
  const intlLocale = `${locale}-u-ca-gregory-nu-latn`;
  const createDateFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(intlLocale, { ...options, timeZone: 'UTC' });

  function extractDatePattern(options: Intl.DateTimeFormatOptions, monthName = 'MM'): string {
    const tokens = createDateFormat(options)
      .formatToParts(SAMPLE_DATE)
      .map(({ type, value }) => {
        const names: Partial<Record<string, string>> = {
          year: 'y',
          month: monthName,
          day: value === '05' ? 'dd' : 'd',
          weekday: 'EEEE',
          hour: value === '15' ? 'HH' : 'h',
          minute: 'mm',
          dayPeriod: 'a',
        };
        return names[type] ? `{${names[type]}}` : value;
      });
    return normalizeText(tokens.join(''));
  }

  function extractNames(
    dates: number[],
    options: Intl.DateTimeFormatOptions,
    partType?: string,
  ): string[] {
    return dates.map((date) => {
      const parts = createDateFormat(options)
        .formatToParts(date)
        .filter((part) => partType === undefined || part.type === partType);
      return normalizeText(parts.map((part) => part.value).join(''));
    });
  }

  const moneyFormat = new Intl.NumberFormat(intlLocale, {
    style: 'currency',
    currency: 'CHF',
    currencyDisplay: 'code',
  });
  const moneyParts = moneyFormat.formatToParts(123_456_789);
  const listMoneyParts = (type: string): string[] =>
    moneyParts.filter((part) => part.type === type).map((part) => normalizeText(part.value));
  const { weekInfo } = new Intl.Locale(locale) as Intl.Locale & { weekInfo: { firstDay: number } };
  const monthAndYear = { month: 'long', year: 'numeric' } as const;
  const shortWeekdays = extractNames(WEEKDAY_DATES, { weekday: 'short' });

  return {
    decimalMark: listMoneyParts('decimal').join(),
    groupSeparator: listMoneyParts('group')[0] ?? '',
    leadingGroupSize: listMoneyParts('integer')[1]?.length ?? 3,
    moneyPattern: normalizeText(moneyFormat.format(1))
      .replace(/1.00/, '{number}')
      .replace('CHF', '{currency}'),
    percentPattern: normalizeText(
      new Intl.NumberFormat(intlLocale, { style: 'percent' }).format(1),
    ).replace('100', '{number}'),
    datePattern: extractDatePattern({ day: '2-digit', month: '2-digit', year: 'numeric' }),
    timePattern: extractDatePattern({ timeStyle: 'short' }),
    longDatePattern: extractDatePattern({ dateStyle: 'full' }, 'MMMM'),
    monthAndYearPattern: extractDatePattern(monthAndYear, 'LLLL'),
    firstDayOfWeek: weekInfo.firstDay,
    monthsInDate: extractNames(MONTH_DATES, { dateStyle: 'full' }, 'month'),
    months: extractNames(MONTH_DATES, monthAndYear, 'month'),
    shortMonths: extractNames(MONTH_DATES, { month: 'short' }),
    weekdays: extractNames(WEEKDAY_DATES, { dateStyle: 'full' }, 'weekday'),
    shortWeekdays,
    weekdayHeadings: shortWeekdays.every(fitsCalendarColumn)
      ? shortWeekdays
      : extractNames(WEEKDAY_DATES, { weekday: 'narrow' }),
    dayPeriods: extractNames(DAY_PERIOD_DATES, { hour: 'numeric', hour12: true }, 'dayPeriod'),
    ...OVERRIDES[new Intl.Locale(locale).language],
  };
}

function extractFormatData(language: string): FormatData {
  const baseLocale = BASE_LOCALES[language] ?? language;
  const base = extractRegionalData(baseLocale);
  const countryNames = new Intl.DisplayNames(baseLocale, { type: 'region' });
  const languageNames = new Intl.DisplayNames(baseLocale, { type: 'language' });
  const data: FormatData = {
    base,
    countries: {},
    countryNames: {},
    languageNames: Object.fromEntries(LANGUAGES.map(({ code }) => [code, languageNames.of(code)])),
    needsCollation: !LANGUAGES_WITHOUT_COLLATION.includes(language),
  };

  for (const country of listCountryCodes()) {
    const locale = `${language}-${country}`;
    data.countryNames[country] = countryNames.of(country);
    if (new Intl.NumberFormat(locale).resolvedOptions().locale !== locale) continue;
    const differences = Object.entries(extractRegionalData(locale)).filter(
      ([key, value]) => !isDeepStrictEqual(value, base[key as keyof RegionalFormatData]),
    );
    data.countries[country] = Object.fromEntries(differences);
  }
  return data;
}

for (const language of LANGUAGES.map(({ code }) => code)) {
  writeFileSync(
    new URL(`../formats/${language}.json`, import.meta.url),
    `${JSON.stringify(extractFormatData(language))}\n`,
  );
}
