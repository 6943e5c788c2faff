import { expect, it } from 'vitest';
import { buildDocumentFields } from '../../test/document-builders';
import { buildRecord } from '../../test/record-builders';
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
