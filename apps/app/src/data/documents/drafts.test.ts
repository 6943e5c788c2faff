import { buildCustomerFields, buildLine } from '@craftsman/domain/test/record-builders';
import { expect, it } from 'vitest';
import { openDocumentStore } from '../../../test/open-document-store';
import { updateCompany } from '../company/company';
import { duplicateDocument, updateDraft } from './drafts';
import { issueDocument } from './issue-document';
import { createCustomerEdit } from './standard-texts';

it("dates a draft with the device's day, not the UTC day", async () => {
  const { insertIssued } = await openDocumentStore(
    {},
    { getTime: () => Date.parse('2027-01-01T00:20+01:00') },
  );
  expect((await insertIssued()).date).toBe('2027-01-01');
});

it('counts the payment term in calendar days across the clock change', async () => {
  const { insertDraft } = await openDocumentStore();
  expect((await insertDraft({ date: '2027-10-15' })).dueDate).toBe('2027-11-14');
});

it('recalculates the totals on an edit', async () => {
  const { store, insertDraft } = await openDocumentStore();
  const { id } = await insertDraft();
  const draft = await updateDraft(store, id, { lines: [buildLine({ unitPrice: '123' })] });
  expect(draft).toMatchObject({ subtotal: '123.00', vatTotal: '9.96', total: '132.95' });
});

it("follows the company's VAT registration until the draft is issued", async () => {
  const { store, insertDraft } = await openDocumentStore();
  const { id } = await insertDraft();
  await updateCompany(store, { vatMethod: 'notRegistered' });
  expect(await issueDocument(store, id)).toMatchObject({ chargesVat: false, total: '100.00' });
});

it("uses the company's text, and the catalog's where that is empty", async () => {
  const { insertDraft } = await openDocumentStore({ invoiceOpeningText: 'Grüessech' });
  const draft = await insertDraft();
  expect(draft.openingText).toBe('Grüessech');
  expect(draft.closingText).toContain('Vertrauen');
});

it("translates only unedited texts into a new customer's language", async () => {
  const { store, insertDraft } = await openDocumentStore();
  const customer = await store.insert('customers', buildCustomerFields({ language: 'en' }));
  const draft = await insertDraft({ openingText: 'Wie besprochen' });
  const edit = await createCustomerEdit(store, draft, customer.id);
  expect(edit(draft)).toMatchObject({
    openingText: 'Wie besprochen',
    closingText: 'Thank you for your business.',
  });
});

it('duplicates an invoice as a draft of today that bills nothing else', async () => {
  const { store, insertIssued } = await openDocumentStore();
  const invoice = await insertIssued({
    date: '2026-06-01',
    sourceQuoteId: store.createId(),
    workReportIds: [store.createId()],
  });
  expect(await duplicateDocument(store, invoice.id)).toMatchObject({
    status: 'draft',
    number: null,
    reference: null,
    date: '2027-01-08',
    lines: invoice.lines,
    sourceQuoteId: null,
    workReportIds: [],
  });
});
