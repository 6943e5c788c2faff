import { expect, it } from 'vitest';
import { buildDocumentFields } from '../../test/document-builders';
import { buildRecord } from '../../test/record-builders';
import { createAppointmentDefaults } from '../agenda/appointment-form';
import { validateRecord } from './validate-record';

const RECORDS = {
  documents: buildRecord('documents', buildDocumentFields()),
  appointments: buildRecord('appointments', createAppointmentDefaults('2027-01-08T07:30')),
};

it.each([
  ['documents', 'date', '2027-02-29'],
  ['documents', 'dueDate', '2027-04-31'],
  ['documents', 'createdAt', '2027-01-08T25:00:00Z'],
  ['documents', 'signedAt', '2027-13-01T10:00:00+01:00'],
  ['appointments', 'start', '2027-99-99T07:30'],
])('rejects %s whose %s is the non-existent %s', (collection, field, value) => {
  expect(validateRecord(collection, { ...RECORDS[collection], [field]: value })).toEqual({
    ok: false,
    problems: [{ code: 'invalidRecord', field }],
  });
});

it('accepts a leap day', () => {
  expect(validateRecord('documents', { ...RECORDS.documents, date: '2028-02-29' }).ok).toBe(true);
});

it('reports a field once, however many of its elements are invalid', () => {
  const document = { ...RECORDS.documents, previousNumbers: Array(10_000).fill(0) };
  expect(validateRecord('documents', document).problems.length).toBe(1);
});
