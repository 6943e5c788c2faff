import { expect, it } from 'vitest';
import { buildDocumentFields } from '../../test/document-builders';
import { getDisplayStatus } from './document-status';

it.each([
  ['sent', { status: 'sent', dueDate: '2027-03-01' }],
  ['overdue', { status: 'sent', dueDate: '2027-02-28' }],
  ['expired', { status: 'sent', dueDate: '2027-02-28', kind: 'quote' }],
  ['partPaid', { status: 'sent', dueDate: '2027-03-01', settledAmount: '50.00' }],
  ['paid', { status: 'paid', dueDate: '2027-02-28' }],
  ['draft', { status: 'draft', dueDate: '2027-02-28' }],
])('is %s on 2027-03-01 for %j', (expectedStatus, overrides) => {
  expect(getDisplayStatus(buildDocumentFields(overrides), '2027-03-01')).toBe(expectedStatus);
});
