import { expect, it } from 'vitest';
import { shiftClock } from '../../../dev/sample/shift-clock';
import { openDocumentStore } from '../../../test/open-document-store';
import { updateCompany } from '../company/company';
import { setDevicePrefix } from '../company/device-prefix';
import { deleteRecord } from '../store/record-commands';
import { issueDocument } from './issue-document';

it('leaves no gap for a deleted draft', async () => {
  const { store, insertDraft, insertIssued } = await openDocumentStore({
    invoicePrefix: 'R-',
    firstNumbers: { 'R-': 41 },
  });
  expect((await insertIssued()).number).toBe('R-0041');
  const draftA = await insertDraft();
  const draftB = await insertDraft();
  await deleteRecord(store, 'documents', draftA.id);
  expect((await issueDocument(store, draftB.id)).number).toBe('R-0042');
});

it('starts again at 1 in a new year, also for a draft from the old year', async () => {
  const { store, insertDraft, insertIssued } = await openDocumentStore({
    firstNumbers: { 'R-2026-': 187 },
  });
  const decemberStore = shiftClock(store, -20);
  expect((await insertIssued({}, decemberStore)).number).toBe('R-2026-0187');
  const draft = await insertDraft({}, decemberStore);
  expect(await issueDocument(shiftClock(store, -4), draft.id)).toMatchObject({
    number: 'R-2027-0001',
    date: '2027-01-04',
    dueDate: '2027-02-03',
  });
});

it('numbers a backdated invoice in the year of its date', async () => {
  const { insertIssued } = await openDocumentStore();
  expect(await insertIssued({ date: '2026-12-31' })).toMatchObject({
    number: 'R-2026-0001',
    date: '2026-12-31',
  });
});

it('counts quotes and invoices separately', async () => {
  const { insertIssued } = await openDocumentStore();
  await insertIssued();
  expect((await insertIssued({ kind: 'quote' })).number).toBe('O-2027-0001');
});

it('gives concurrently issued drafts distinct numbers', async () => {
  const { insertIssued } = await openDocumentStore();
  const invoices = await Promise.all([insertIssued(), insertIssued(), insertIssued()]);
  expect(invoices.map((invoice) => invoice.numberSequence).sort()).toEqual([1, 2, 3]);
});

it('continues past 9999', async () => {
  const { insertIssued } = await openDocumentStore({
    invoicePrefix: '',
    firstNumbers: { '': 9999 },
  });
  await insertIssued();
  await insertIssued();
  expect((await insertIssued()).number).toBe('10001');
});

it('reuses no number after the first number is lowered', async () => {
  const { store, insertIssued } = await openDocumentStore({ firstNumbers: { 'R-2027-': 50 } });
  await insertIssued();
  await updateCompany(store, { firstNumbers: {} });
  expect((await insertIssued()).number).toBe('R-2027-0051');
});

it('gives a device prefix its own series', async () => {
  const { store, insertIssued } = await openDocumentStore();
  await insertIssued();
  await setDevicePrefix(store, 'B-');
  expect((await insertIssued()).number).toBe('R-2027-B-0001');
});
