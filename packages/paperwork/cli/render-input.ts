import { type } from '@craftsman/domain/arktype';
import { createCompanyDefaults } from '@craftsman/domain/company/company-defaults';
import { createLetterhead } from '@craftsman/domain/company/create-letterhead';
import { compactIban, isQrIban } from '@craftsman/domain/company/iban';
import { createCustomerDefaults } from '@craftsman/domain/customers/customer-form';
import { createLine } from '@craftsman/domain/documents/create-line';
import { createDraftFields } from '@craftsman/domain/documents/draft-fields';
import { companyFields, type CompanyFields } from '@craftsman/domain/records/company';
import { customerFields } from '@craftsman/domain/records/customer';
import { deriveId } from '@craftsman/domain/records/derive-id';
import { documentFields } from '@craftsman/domain/records/document';
import { recordId } from '@craftsman/domain/records/field-types';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import { getLocalDate } from '@craftsman/domain/time/plain-date';
import type { DocumentPdfData } from '../src/pdf/templates/document';

const renderInput = type({
  'slip?': "boolean | 'openAmount'",
  company: companyFields.partial(),
  'customer?': customerFields.partial().or('null'),
  document: documentFields.partial().merge({ id: recordId, lines: 'object[]' }),
});

/** `iban` may hold either kind of account. */
function completeCompany(input: Partial<CompanyFields>): CompanyFields {
  const iban = compactIban(input.iban ?? '');
  const account = isQrIban(iban) ? { iban: '', qrIban: iban } : { iban };
  return { ...createCompanyDefaults(input.country ?? 'CH', 'de'), ...input, ...account };
}

/** Fills in the fields that `json` omits. Throws an error that names each invalid field. */
export function parseRenderInput(json: unknown): { data: DocumentPdfData; letterhead: Letterhead } {
  const input = renderInput.assert(json);
  const company = completeCompany(input.company);
  const customer = input.customer
    ? { ...createCustomerDefaults(company), ...input.customer }
    : undefined;
  const { id, kind = 'invoice', number, date = getLocalDate(Date.now()) } = input.document;
  const fields = documentFields.assert({
    ...createDraftFields(company, date, { kind }),
    status: number ? 'sent' : 'draft',
    ...input.document,
    lines: input.document.lines.map((line, index) => ({
      ...createLine(deriveId(id, index), company.defaultVat),
      ...line,
    })),
  });
  const slipMode = input.slip === true ? 'withAmount' : input.slip || 'none';
  return {
    data: { document: { ...fields, id }, slipMode },
    letterhead: createLetterhead(company, customer, undefined),
  };
}
