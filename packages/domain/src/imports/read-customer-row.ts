import { parseEmail } from '../input/form-types';
import type { CustomerFields } from '../records/customer';
import {
  ADDRESS_FIELDS,
  languageTag,
  MAX_SHORT_TEXT_LENGTH,
  type Address,
} from '../records/field-types';
import { createFailure, createProblem, createResult, type Problem, type Result } from '../result';
import { joinNonEmpty } from '../text/join-non-empty';
import { getAddressGroup } from './customer-columns';
import { findCountry } from './find-country';
import { listCellProblems, listTexts, omitEmptyValues, type MappedCell } from './import-definition';
import { createLookup, getLookupKey } from './lookup';
import { splitAddress } from './split-address';

/** Google writes several values of one kind into one cell. */
const VALUE_SEPARATOR = ':::';
/** What a spreadsheet leaves of a long number, such as `4.17912E+10`. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

/** Their postcodes may start with a zero, which a spreadsheet drops. */
const FIVE_DIGIT_COUNTRIES = new Set<string | undefined>(['DE', 'FR', 'IT']);

const LANGUAGES_BY_NAME = createLookup({
  de: 'd, de, Deutsch, allemand, tedesco, German',
  fr: 'f, fr, Französisch, français, francese, French',
  it: 'i, it, Italienisch, italien, italiano, Italian',
  en: 'e, en, Englisch, anglais, inglese, English',
});

/** A "Name" column holds the full name, or whichever of first and last name has no column. */
function readPersonName(cells: MappedCell[]): string {
  const name = listTexts(cells, 'name').join(' ');
  const firstName = listTexts(cells, 'firstName').join(' ');
  const lastName = listTexts(cells, 'lastName').join(' ');
  const isPartOfName = (part: string): boolean =>
    name !== part && ` ${name} `.includes(` ${part} `);
  const hasLastNameColumn = cells.some((cell) => cell.field === 'lastName');
  const parts = hasLastNameColumn ? [name, firstName, lastName] : [firstName, name];
  if (hasLastNameColumn && name === joinNonEmpty([firstName, lastName], ' ')) return name;
  return joinNonEmpty(
    parts.filter((part) => !isPartOfName(part)),
    ' ',
  );
}

/** Undoes a spreadsheet's number format: `8'000` and `8000.0` are 8000. */
function normalizePostcode(text: string): string {
  return text.replace(/^(\d{1,2})['’\s.,]?(\d{3})([.,]00?)?$/, '$1$2');
}

/** Of a business and a home address, the first that has more than a country is used. */
function readAddress(cells: MappedCell[]): Address {
  const addressCells = cells
    .filter((cell) => ADDRESS_FIELDS.some((field) => field === cell.field))
    .map((cell) => ({ ...cell, text: cell.text.split(VALUE_SEPARATOR)[0]?.trim() ?? '' }));
  const firstFilledCell = addressCells.find((cell) => cell.text !== '' && cell.field !== 'country');
  const groups = ['', getAddressGroup(firstFilledCell?.heading ?? '')];
  const groupCells = addressCells.filter((cell) => groups.includes(getAddressGroup(cell.heading)));
  const getText = (field: keyof Address): string => listTexts(groupCells, field)[0] ?? '';

  const address = {
    street: listTexts(groupCells, 'street').join(', '),
    houseNo: getText('houseNo'),
    postcode: normalizePostcode(getText('postcode')),
    town: getText('town'),
    country: getText('country'),
  };
  // An export has a column for every part and a country in every row, and must import unchanged.
  const isStructured =
    address.country !== '' &&
    ADDRESS_FIELDS.every((field) => groupCells.some((cell) => cell.field === field));
  return isStructured || address.street.length > MAX_SHORT_TEXT_LENGTH
    ? address
    : splitAddress(address);
}

function listValues(
  cells: MappedCell[],
  field: 'email' | 'phone',
  separator: RegExp | string,
): string[] {
  const values = listTexts(cells, field).flatMap((text) => text.split(separator));
  return [...new Set(values.map((value) => value.trim()))].filter((value) => value !== '');
}

function findLanguageTag(text: string): string | undefined {
  return LANGUAGES_BY_NAME.get(getLookupKey(text)) ?? (languageTag.allows(text) ? text : undefined);
}

/** Further e-mail addresses and phone numbers are kept in the notes. */
export function readCustomerRow(cells: MappedCell[]): Result<Partial<CustomerFields>> {
  const name = readPersonName(cells);
  const company = listTexts(cells, 'company').join(' ');
  if (!/[\p{L}\p{N}\p{So}]/u.test(name + company)) return createFailure('customerNameRequired');

  const address = readAddress(cells);
  const country = findCountry(address.country);
  const hasLostZero = FIVE_DIGIT_COUNTRIES.has(country) && /^\d{4}$/.test(address.postcode);
  const postcode = hasLostZero ? `0${address.postcode}` : address.postcode;
  const emails = listValues(cells, 'email', /:::|[;,]/);
  const email = emails.find((candidate) => parseEmail(candidate).ok);
  const [phone = '', ...otherPhones] = listValues(cells, 'phone', VALUE_SEPARATOR);
  const [languageText = ''] = listTexts(cells, 'language');
  const language = findLanguageTag(languageText);
  const notes = [
    ...listTexts(cells, 'notes'),
    ...otherPhones,
    ...emails.filter((other) => other !== email),
  ].join('\n');

  const checks: [text: string, isValid: boolean, problem: Problem][] = [
    [address.country, country !== undefined, createProblem('unknownCountry')],
    [emails[0] ?? '', email !== undefined, createProblem('invalidEmail')],
    [postcode, !SCIENTIFIC_NOTATION.test(postcode), createProblem('truncatedNumber')],
    [phone, !SCIENTIFIC_NOTATION.test(phone), createProblem('truncatedNumber')],
    [languageText, language !== undefined, createProblem('unknownLanguage')],
  ];
  return createResult(
    omitEmptyValues({
      name,
      company,
      ...address,
      postcode,
      country,
      email,
      phone,
      notes,
      language,
    }),
    checks.flatMap(([text, isValid, problem]) =>
      text === '' || isValid ? [] : listCellProblems(text, [problem]),
    ),
  );
}
