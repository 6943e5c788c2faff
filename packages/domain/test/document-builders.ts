import { randomUUID } from 'node:crypto';
import { createDraftFields } from '../src/documents/draft-fields';
import type { DocumentFields } from '../src/records/document';
import { buildCompanyFields, buildLine } from './record-builders';

/** A draft invoice of 2027-01-08 with one line of 100.00 at 8.1%. The totals follow `overrides`. */
export function buildDocumentFields(overrides: Partial<DocumentFields> = {}): DocumentFields {
  const draft = createDraftFields(buildCompanyFields(), '2027-01-08', {
    kind: 'invoice',
    customerId: randomUUID(),
    title: 'Malerarbeiten',
    lines: [buildLine()],
    ...overrides,
  });
  return { ...draft, ...overrides };
}
