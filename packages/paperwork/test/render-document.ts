import type { CompanyFields } from '@craftsman/domain/records/company';
import type { CustomerFields } from '@craftsman/domain/records/customer';
import type { DocumentFields } from '@craftsman/domain/records/document';
import { buildDocumentFields } from '@craftsman/domain/test/document-builders';
import { createDocumentLayout, type DocumentPdfData } from '../src/pdf/templates/document';
import { buildLetterhead, renderTemplate } from './render-pdf';

const DOCUMENT_ID = '5f0e2c1a-93b4-4d7e-8a61-0c2d4e6f8a9b';

interface RenderOptions extends Partial<Omit<DocumentPdfData, 'document'>> {
  company?: Partial<CompanyFields>;
  customer?: Partial<CustomerFields>;
  images?: Record<string, Uint8Array>;
}

/** Renders the sent German invoice R-2027-0017 over CHF 108.10, with its slip. */
export function renderDocument(
  overrides: Partial<DocumentFields> = {},
  { company, customer, images, ...data }: RenderOptions = {},
) {
  const fields = buildDocumentFields({ status: 'sent', number: 'R-2027-0017', ...overrides });
  const document = { ...fields, id: DOCUMENT_ID };
  return renderTemplate(
    createDocumentLayout,
    { document, slipMode: 'withAmount', ...data },
    buildLetterhead(company, customer),
    images,
  );
}
