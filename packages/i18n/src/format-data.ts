/** In a pattern, `{name}` stands for a value. The names of date values are those of Unicode LDML. */
export interface NumericPatterns {
  decimalMark: string;
  groupSeparator: string;
  /** 3, or 2 for Indian grouping. The last group always has three digits. */
  leadingGroupSize: number;
  datePattern: string;
  timePattern: string;
}

export interface RegionalFormatData extends NumericPatterns {
  moneyPattern: string;
  percentPattern: string;
  longDatePattern: string;
  monthAndYearPattern: string;
  firstDayOfWeek: number;
  /** As written after a day number. Many languages inflect the month there. */
  monthsInDate: string[];
  months: string[];
  shortMonths: string[];
  /** From Monday. */
  weekdays: string[];
  shortWeekdays: string[];
  /** The short names, or initials where those are too wide for a calendar column. */
  weekdayHeadings: string[];
  dayPeriods: string[];
}

/** The content of `formats/<language>.json`, which `scripts/extract-formats.ts` generates. */
export interface FormatData {
  base: RegionalFormatData;
  /** The differences from `base`, for each country that has a variant of the language. */
  countries: Partial<Record<string, Partial<RegionalFormatData>>>;
  countryNames: Partial<Record<string, string>>;
  languageNames: Partial<Record<string, string>>;
  /** True if the language sorts names differently from their accent-free, lower-case form. */
  needsCollation: boolean;
}
