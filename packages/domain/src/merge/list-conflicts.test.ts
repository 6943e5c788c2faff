import { expect, it } from 'vitest';
import { buildDocumentFields } from '../../test/document-builders';
import { buildCustomerFields, buildRecord } from '../../test/record-builders';
import { listConflicts } from './list-conflicts';
import { mergeRecords } from './merge-records';

it('reports one renumbering, however many numbers the losing version had', () => {
  const existing = buildRecord(
    'documents',
    buildDocumentFields({ number: 'A-2', previousNumbers: ['A-1'] }),
  );
  const incoming = { ...existing, number: 'B-2', previousNumbers: ['B-1'] };
  const merge = mergeRecords('documents', existing, incoming);

  expect(listConflicts('documents', { existing, incoming }, merge, [])).toMatchObject([
    { type: 'renumbered', lost: { number: 'B-2' } },
  ]);
});

it('reports each of two edits with equal stamps that a delete hides', () => {
  const customer = buildRecord('customers', buildCustomerFields());
  const existing = { ...customer, deleted: true, stamps: { deleted: 1 } };
  const conflictIds = ['First', 'Second'].flatMap((notes) => {
    const incoming = { ...customer, notes, stamps: { notes: 2 } };
    const merge = mergeRecords('customers', existing, incoming);
    return listConflicts('customers', { existing, incoming }, merge, []).map(({ id }) => id);
  });

  expect(new Set(conflictIds).size).toBe(2);
});
