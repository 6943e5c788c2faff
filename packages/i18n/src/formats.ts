import type { Currency } from '@craftsman/domain/records/field-types';
import Big from 'big.js';
import type { FormatData, RegionalFormatData } from './format-data';
import { FORMAT_PRESETS } from './format-presets';
import type { Language } from './languages';

const LEFT_TO_RIGHT_MARK = '\u200e';

/** Locale-dependent formatting, always with Latin digits and the Gregorian calendar. */
export interface Formats {
  locale: string;
  /** 1 is Monday and 7 is Sunday. */
  firstDayOfWeek: number;
  /** Two decimals, without the currency. */
  formatAmount: (amount: string) => string;
  formatMoney: (amount: string, currency: Currency) => string;
  /** Two to four decimals. */
  formatPrice: (price: string) => string;
  /** Up to four decimals. */
  formatQuantity: (quantity: string | number) => string;
  formatPercent: (percent: string) => string;
  /** Numeric, such as `31.01.2027`. */
  formatDate: (date: string) => string;
  /** With the weekday and the month in words. */
  formatLongDate: (date: string) => string;
  formatDateRange: (startDate: string, endDate: string) => string;
  formatMonthAndYear: (date: string) => string;
  formatShortMonth: (date: string) => string;
  formatShortWeekday: (date: string) => string;
  /** Fits in a calendar column on a phone. */
  formatWeekdayHeading: (date: string) => string;
  /** Formats the wall-clock time written in `dateTime`. An offset is ignored. */
  formatTime: (dateTime: string) => string;
  /** Formats the wall-clock date and time written in `dateTime`. An offset is ignored. */
  formatDateTime: (dateTime: string) => string;
  formatCountry: (countryCode: string) => string;
  formatLanguage: (languageCode: string) => string;
  /** Whether `compareText` can order names differently from the storage indexes. */
  needsCollation: boolean;
  compareText: (left: string, right: string) => number;
}

export interface RegionSettings {
  /** The company's country, which selects the regional variant of the language. */
  country: string;
  /** A key of `FORMAT_PRESETS`, which overrides the numeric formats. */
  formatLocale: string | null;
}

function fillPattern(pattern: string, values: Record<string, string | number | undefined>): string {
  return pattern.replace(/\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));
}

function formatCalendarValue(data: RegionalFormatData, pattern: string, dateTime: string): string {
  const [year, month, day, hour = '00', minute = '00'] = dateTime.split(/[-T:]/);
  const monthIndex = Number(month) - 1;
  const weekdayIndex = (new Date(dateTime.slice(0, 10)).getUTCDay() + 6) % 7;
  return fillPattern(pattern, {
    y: year,
    M: Number(month),
    MM: month,
    MMMM: data.monthsInDate[monthIndex],
    LLLL: data.months[monthIndex],
    LLL: data.shortMonths[monthIndex],
    d: Number(day),
    dd: day,
    EEEE: data.weekdays[weekdayIndex],
    E: data.shortWeekdays[weekdayIndex],
    EEEEE: data.weekdayHeadings[weekdayIndex],
    HH: hour,
    h: Number(hour) % 12 || 12,
    mm: minute.slice(0, 2),
    a: data.dayPeriods[Number(hour) < 12 ? 0 : 1],
  });
}

/**
 * Formats from the app's own data rather than with `Intl`. Browsers and Hermes lack several of the
 * languages and disagree on others, and a frozen document must print the same on every device.
 */
export function createFormats(
  language: Language,
  formatData: FormatData,
  { country, formatLocale }: RegionSettings,
): Formats {
  const countryData = formatData.countries[country];
  const data = { ...formatData.base, ...countryData, ...FORMAT_PRESETS.get(formatLocale ?? '') };
  const locale = countryData ? `${language.code}-${country}` : language.code;
  const minusSign = language.direction === 'rtl' ? `${LEFT_TO_RIGHT_MARK}-` : '-';
  const groupBoundary = new RegExp(`\\B(?=(\\d{${data.leadingGroupSize}})*\\d{3}$)`, 'g');
  const collator = new Intl.Collator(locale);

  function formatNumber(value: string | number, minDecimals: number, maxDecimals: number): string {
    const rounded = Big(value).round(maxDecimals);
    const [integer = '', fraction = ''] = rounded.abs().toFixed().split('.');
    const decimals = fraction.padEnd(minDecimals, '0');
    return (
      (rounded.lt(0) ? minusSign : '') +
      integer.replace(groupBoundary, data.groupSeparator) +
      (decimals && data.decimalMark + decimals)
    );
  }

  const formatDate = (date: string): string => formatCalendarValue(data, data.datePattern, date);
  const formatTime = (dateTime: string): string =>
    formatCalendarValue(data, data.timePattern, dateTime);

  return {
    locale,
    firstDayOfWeek: data.firstDayOfWeek,
    formatAmount: (amount) => formatNumber(amount, 2, 2),
    formatMoney: (amount, currency) =>
      fillPattern(data.moneyPattern, { number: formatNumber(amount, 2, 2), currency }),
    formatPrice: (price) => formatNumber(price, 2, 4),
    formatQuantity: (quantity) => formatNumber(quantity, 0, 4),
    formatPercent: (percent) =>
      fillPattern(data.percentPattern, { number: formatNumber(percent, 0, 4) }),
    formatDate,
    formatLongDate: (date) => formatCalendarValue(data, data.longDatePattern, date),
    formatDateRange: (startDate, endDate) =>
      startDate === endDate
        ? formatDate(startDate)
        : `${formatDate(startDate)} – ${formatDate(endDate)}`,
    formatMonthAndYear: (date) => formatCalendarValue(data, data.monthAndYearPattern, date),
    formatShortMonth: (date) => formatCalendarValue(data, '{LLL}', date),
    formatShortWeekday: (date) => formatCalendarValue(data, '{E}', date),
    formatWeekdayHeading: (date) => formatCalendarValue(data, '{EEEEE}', date),
    formatTime,
    formatDateTime: (dateTime) => `${formatDate(dateTime)}, ${formatTime(dateTime)}`,
    formatCountry: (countryCode) => formatData.countryNames[countryCode] ?? countryCode,
    formatLanguage: (languageCode) => formatData.languageNames[languageCode] ?? languageCode,
    needsCollation: formatData.needsCollation,
    compareText: (left, right) => collator.compare(left, right),
  };
}
