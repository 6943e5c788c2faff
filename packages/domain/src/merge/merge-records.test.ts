import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildDocumentFields } from '../../test/document-builders';
import { buildCompanyFields, buildCustomerFields, buildRecord } from '../../test/record-builders';
import { buildReportFields, buildTimeEntry } from '../../test/site-builders';
import { createLetterhead } from '../company/create-letterhead';
import { deriveId } from '../records/derive-id';
import { updateRecord } from '../records/write-record';
import { unwrapResult } from '../result';
import { mergeRecords } from './merge-records';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };
const snapshot = createLetterhead(buildCompanyFields(), undefined, undefined);

function editRecord(collection, record, changes, timeMs) {
  return unwrapResult(updateRecord(collection, record, changes, timeMs));
}

function buildSignature(signerName) {
  return {
    signerName,
    signatureFileId: deriveId(signerName),
    signedAt: '2027-01-08T10:00:00Z',
    snapshot,
  };
}

describe('concurrent edits of an unsigned report', () => {
  const base = buildRecord('workReports', buildReportFields({ timeEntries: [] }));
  const mergeReports = (left, right) => mergeRecords('workReports', left, right).record;
  const entries = fc
    .tuple(fc.subarray([1, 2, 3]), fc.constantFrom('1', '2'))
    .map(([positions, hours]) =>
      positions.map((position) => buildTimeEntry({ id: deriveId(position), position, hours })),
    );
  const changes = fc.record(
    { description: fc.constantFrom('a', 'b'), deleted: fc.boolean(), timeEntries: entries },
    { requiredKeys: [] },
  );
  // Few distinct times, so that stamps often tie.
  const version = fc
    .array(fc.tuple(changes, fc.integer({ min: 1, max: 3 })), { maxLength: 3 })
    .map((edits) =>
      edits.reduce((report, edit) => editRecord('workReports', report, ...edit), base),
    );

  it('merge to the same values in any order', () => {
    fc.assert(
      fc.property(version, version, version, (first, second, third) => {
        const expected = [third, first, second].reduce(mergeReports);
        expect([first, second, third].reduce(mergeReports)).toEqual({
          ...expected,
          updatedAt: expect.any(String),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('merge idempotently', () => {
    fc.assert(
      fc.property(version, version, (first, second) => {
        const merged = mergeReports(first, second);
        expect([merged, first, second].reduce(mergeReports)).toBe(merged);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe.each([
  ['first', (collection, left, right) => mergeRecords(collection, left, right).record],
  ['last', (collection, left, right) => mergeRecords(collection, right, left).record],
])('a version that syncs %s', (order, mergeVersions) => {
  const customer = buildRecord('customers', buildCustomerFields());
  const quote = buildRecord('documents', buildDocumentFields({ kind: 'quote' }));

  it('wins an address as a whole', () => {
    const later = editRecord('customers', customer, { street: 'Seeweg' }, 2);
    const earlier = editRecord('customers', customer, { town: 'Spiez' }, 1);
    expect(mergeVersions('customers', later, earlier)).toMatchObject({
      street: 'Seeweg',
      town: 'Thun',
    });
  });

  it('keeps a field that the other version lacks', () => {
    const edited = editRecord('customers', customer, { notes: 'edited' }, 1);
    expect(mergeVersions('customers', { ...customer, level: 3 }, edited)).toMatchObject({
      level: 3,
      notes: 'edited',
    });
  });

  it('keeps an entry removed', () => {
    const report = buildRecord('workReports', buildReportFields());
    const emptied = editRecord('workReports', report, { timeEntries: [] }, 1);
    expect(mergeVersions('workReports', emptied, report).timeEntries).toEqual([]);
  });

  it('keeps its signature against a later edit and answer', () => {
    const signed = editRecord('documents', quote, { ...buildSignature('A'), status: 'signed' }, 1);
    const rejected = editRecord('documents', quote, { title: 'Edited', status: 'rejected' }, 2);
    expect(mergeVersions('documents', signed, rejected)).toEqual(signed);
  });

  it('stays issued against a later delete', () => {
    const sent = editRecord('documents', quote, { status: 'sent' }, 1);
    const deleted = editRecord('documents', quote, { deleted: true }, 2);
    expect(mergeVersions('documents', sent, deleted)).toEqual(sent);
  });

  it('keeps the number that a renumbering gave it', () => {
    const renumbered = editRecord(
      'documents',
      quote,
      { number: 'O-2', previousNumbers: ['O-1'] },
      1,
    );
    const stale = editRecord('documents', quote, { number: 'O-1' }, 2);
    expect(mergeVersions('documents', renumbered, stale)).toEqual(renumbered);
  });
});

it('keeps the first of two numbers of one document, and lists the other as previous', () => {
  const quote = buildRecord('documents', buildDocumentFields({ kind: 'quote' }));
  const [first, second] = ['O-1', 'O-7'].map((number, index) =>
    editRecord('documents', quote, { number }, index + 1),
  );
  expect(mergeRecords('documents', first, second).record).toMatchObject({
    number: 'O-1',
    previousNumbers: ['O-7'],
  });
});

it('keeps a second signature of the same content as a conflict copy', () => {
  const invoice = buildRecord('documents', buildDocumentFields({ status: 'sent', snapshot }));
  const [first, second] = ['A', 'B'].map((name) =>
    editRecord('documents', invoice, buildSignature(name), 1),
  );
  expect(mergeRecords('documents', first, second)).toMatchObject({
    record: first,
    conflictCopy: { signerName: 'B', conflictOfId: invoice.id },
  });
});

it('applies the cancellation that comes with a second signature of the same content', () => {
  const invoice = buildRecord('documents', buildDocumentFields({ status: 'sent', snapshot }));
  const cancellation = { status: 'cancelled', cancelledAt: '2027-01-09' };
  const first = editRecord('documents', invoice, buildSignature('A'), 1);
  const second = editRecord('documents', invoice, { ...buildSignature('B'), ...cancellation }, 2);
  expect(mergeRecords('documents', first, second).record).toMatchObject({
    signerName: 'A',
    ...cancellation,
  });
});
