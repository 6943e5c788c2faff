import { randomUUID } from 'node:crypto';
import { createCompanyDefaults } from '../src/company/company-defaults';
import type { CollectionName, FieldsOf } from '../src/records/collections';
import type { DocumentLine } from '../src/records/document';
import { createRecord } from '../src/records/write-record';
import { unwrapResult } from '../src/result';

/** 2027-01-08 10:00 in Zurich. */
export const TEST_TIME_MS = Date.parse('2027-01-08T09:00:00Z');
export const QR_IBAN = 'CH4431999123000889012';
export const ORDINARY_IBAN = 'CH5800791123000889012';

export function buildRecord<Name extends CollectionName>(
  collection: Name,
  fields: FieldsOf<Name>,
  id: string = randomUUID(),
) {
  return unwrapResult(createRecord(collection, id, fields, TEST_TIME_MS));
}

export function buildCompanyFields(
  overrides: Partial<FieldsOf<'company'>> = {},
): FieldsOf<'company'> {
  return {
    ...createCompanyDefaults('CH', 'de'),
    name: 'Malerei Aebi GmbH',
    street: 'Gerbergasse',
    houseNo: '9',
    postcode: '3011',
    town: 'Bern',
    vatNo: 'CHE-106.017.086 MWST',
    qrIban: QR_IBAN,
    ...overrides,
  };
}

export function buildCustomerFields(
  overrides: Partial<FieldsOf<'customers'>> = {},
): FieldsOf<'customers'> {
  return {
    name: 'Regula Müller',
    company: '',
    street: 'Lindenweg',
    houseNo: '5b',
    postcode: '3600',
    town: 'Thun',
    country: 'CH',
    email: '',
    phone: '',
    notes: '',
    language: 'de',
    ...overrides,
  };
}

export function buildProjectFields(
  overrides: Partial<FieldsOf<'projects'>> = {},
): FieldsOf<'projects'> {
  return {
    customerId: randomUUID(),
    title: 'Wohnung streichen',
    siteAddress: 'Lindenweg 5b, 3600 Thun',
    status: 'active',
    startDate: null,
    endDate: null,
    notes: '',
    ...overrides,
  };
}

export function buildLine(overrides: Partial<DocumentLine> = {}): DocumentLine {
  return {
    id: randomUUID(),
    type: 'item',
    description: 'Wände streichen',
    qty: '1',
    unit: 'm2',
    unitPrice: '100',
    discountPct: '0',
    vatRate: '8.1',
    optional: false,
    ...overrides,
  };
}
