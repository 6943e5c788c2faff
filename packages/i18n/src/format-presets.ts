import type { NumericPatterns } from './format-data';

function definePreset(
  groupSeparator: string,
  decimalMark: string,
  datePattern: string,
  timePattern = '{HH}:{mm}',
): NumericPatterns {
  return { groupSeparator, decimalMark, datePattern, timePattern, leadingGroupSize: 3 };
}

/** The number and date formats that Settings offers, by a locale that uses them. */
export const FORMAT_PRESETS = new Map([
  ['de-CH', definePreset('’', '.', '{dd}.{MM}.{y}')],
  ['fr-CH', definePreset('\u00a0', '.', '{dd}.{MM}.{y}')],
  ['de-DE', definePreset('.', ',', '{dd}.{MM}.{y}')],
  ['fr-FR', definePreset('\u00a0', ',', '{dd}/{MM}/{y}')],
  ['it-IT', definePreset('.', ',', '{dd}/{MM}/{y}')],
  ['en-GB', definePreset(',', '.', '{dd}/{MM}/{y}')],
  ['en-US', definePreset(',', '.', '{MM}/{dd}/{y}', '{h}:{mm}\u00a0{a}')],
  ['sv-SE', definePreset('\u00a0', ',', '{y}-{MM}-{dd}')],
]);
