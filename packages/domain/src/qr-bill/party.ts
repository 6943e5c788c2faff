import { getCustomerName } from '../customers/customer-text';
import type { Address } from '../records/field-types';
import type { Letterhead } from '../records/letterhead';
import { createProblem, createResult, type Problem, type Result } from '../result';
import { listForbiddenCharacters, normalizeSlipText } from './characters';

/** The creditor or the debtor of a QR-bill, as a structured address. */
export interface Party extends Address {
  name: string;
}

const FIELD_RULES = [
  { key: 'name', isRequired: true, maxLength: 70 },
  { key: 'street', isRequired: false, maxLength: 70 },
  { key: 'houseNo', isRequired: false, maxLength: 16 },
  { key: 'postcode', isRequired: true, maxLength: 16 },
  { key: 'town', isRequired: true, maxLength: 35 },
] as const;
const MAX_REPORTED_CHARACTER_COUNT = 5;

function checkField(text: string, rule: (typeof FIELD_RULES)[number], field: string): Problem[] {
  const problems: Problem[] = [];
  const characters = listForbiddenCharacters(text).slice(0, MAX_REPORTED_CHARACTER_COUNT).join(' ');
  if (text === '' && rule.isRequired) problems.push(createProblem('slipFieldMissing', { field }));
  if (text.length > rule.maxLength)
    problems.push(createProblem('slipFieldTooLong', { field, params: { max: rule.maxLength } }));
  if (characters !== '')
    problems.push(createProblem('slipFieldCharacters', { field, params: { characters } }));
  return problems;
}

function parseParty(input: Party, fieldPrefix: 'company' | 'customer'): Result<Party> {
  const party: Party = {
    name: normalizeSlipText(input.name),
    street: normalizeSlipText(input.street),
    houseNo: normalizeSlipText(input.houseNo),
    postcode: normalizeSlipText(input.postcode),
    town: normalizeSlipText(input.town),
    country: input.country,
  };
  const problems = FIELD_RULES.flatMap((rule) =>
    checkField(party[rule.key], rule, `${fieldPrefix}.${rule.key}`),
  );
  return createResult(party, problems);
}

export function parseCreditor(company: Letterhead['company']): Result<Party> {
  return parseParty(company, 'company');
}

/** A failure does not prevent the slip: the debtor is left out and gets the blank box. */
export function parseDebtor(customer: NonNullable<Letterhead['customer']>): Result<Party> {
  return parseParty({ ...customer, name: getCustomerName(customer) }, 'customer');
}
