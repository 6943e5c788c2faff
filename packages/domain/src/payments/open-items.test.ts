import { expect, test } from 'vitest';
import { buildDocumentFields } from '../../test/document-builders';
import { buildRecord } from '../../test/record-builders';
import { addDays } from '../time/plain-date';
import { getAgeGroup } from './open-items';

const invoice = buildRecord('documents', buildDocumentFields({ status: 'sent' }));

test.each([
  [0, 'notDue'],
  [1, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo60'],
  [90, 'upTo90'],
  [91, 'over90'],
])('%i days after the due date the age group is %s', (dayCount, ageGroup) => {
  expect(getAgeGroup(invoice, addDays(invoice.dueDate, dayCount))).toBe(ageGroup);
});

test('an overpaid invoice has no age', () => {
  expect(getAgeGroup({ ...invoice, settledAmount: '200.00' }, '2028-01-01')).toBe('overpaid');
});
