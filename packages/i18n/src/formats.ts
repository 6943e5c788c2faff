import type { Currency } from '@craftsman/domain/records/field-types';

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
  /** Formats the wall-clock time written in `dateTime`. An offset is ignored. */
  formatTime: (dateTime: string) => string;
  /** Formats the wall-clock date and time written in `dateTime`. An offset is ignored. */
  formatDateTime: (dateTime: string) => string;
  formatCountry: (countryCode: string) => string;
  compareText: (left: string, right: string) => number;
}

export function createFormats(locale: string): Formats {
  const intlLocale = `${locale}-u-ca-gregory-nu-latn`;

  function createNumberFormat(
    options: Intl.NumberFormatOptions,
  ): (value: string | number) => string {
    const format = new Intl.NumberFormat(intlLocale, options);
    return (value) => format.format(Number(value));
  }

  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: string) => string {
    const format = new Intl.DateTimeFormat(intlLocale, { ...options, timeZone: 'UTC' });
    return (date) =>
      format.format(new Date(`${date.slice(0, 10)}T${date.slice(11, 16) || '00:00'}Z`));
  }

  const formatAmount = createNumberFormat({ minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const formatQuantity = createNumberFormat({ maximumFractionDigits: 4 });
  const formatDate = createDateFormat({ day: '2-digit', month: '2-digit', year: 'numeric' });
  const formatTime = createDateFormat({ timeStyle: 'short' });
  const countryNames = new Intl.DisplayNames(locale, { type: 'region' });
  const collator = new Intl.Collator(locale);

  return {
    locale,
    firstDayOfWeek: 1,
    formatAmount,
    formatMoney: (amount, currency) => `${currency}\u00a0${formatAmount(amount)}`,
    formatPrice: createNumberFormat({ minimumFractionDigits: 2, maximumFractionDigits: 4 }),
    formatQuantity,
    formatPercent: (percent) => `${formatQuantity(percent)}%`,
    formatDate,
    formatLongDate: createDateFormat({ dateStyle: 'full' }),
    formatDateRange: (startDate, endDate) =>
      startDate === endDate
        ? formatDate(startDate)
        : `${formatDate(startDate)} – ${formatDate(endDate)}`,
    formatMonthAndYear: createDateFormat({ month: 'long', year: 'numeric' }),
    formatShortMonth: createDateFormat({ month: 'short' }),
    formatShortWeekday: createDateFormat({ weekday: 'short' }),
    formatTime,
    formatDateTime: (dateTime) => `${formatDate(dateTime)}, ${formatTime(dateTime)}`,
    formatCountry: (countryCode) => countryNames.of(countryCode) ?? countryCode,
    compareText: (left, right) => collator.compare(left, right),
  };
}
