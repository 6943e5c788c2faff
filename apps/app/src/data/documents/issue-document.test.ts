import { isQrReference } from '@craftsman/domain/qr-bill/reference';
import { buildLine } from '@craftsman/domain/test/record-builders';
import { describe, expect, it } from 'vitest';
import { openDocumentStore } from '../../../test/open-document-store';
import { buildSignatureInput } from '../../../test/signature-builders';
import { updateCompany } from '../company/company';
import { deleteRecord } from '../store/record-commands';
import { updateDraft } from './drafts';
import { issueDocument, signDocument } from './issue-document';
import { loadPrintableDocument } from './load-printable-document';
import { answerQuote } from './quotes';

const signature = buildSignatureInput();

describe('issueDocument', () => {
  it('is idempotent', async () => {
    const { store, insertIssued } = await openDocumentStore();
    const invoice = await insertIssued();
    expect(await issueDocument(store, invoice.id)).toEqual(invoice);
  });

  it('freezes an invoice', async () => {
    const { store, insertIssued } = await openDocumentStore();
    const { id } = await insertIssued();
    await expect(updateDraft(store, id, { title: 'Neu' })).rejects.toThrow('recordLocked');
  });

  it('leaves a quote editable', async () => {
    const { store, insertIssued } = await openDocumentStore();
    const { id, number } = await insertIssued({ kind: 'quote' });
    expect(await updateDraft(store, id, { title: 'Neu' })).toMatchObject({ title: 'Neu', number });
  });

  it.each(['quote', 'invoice'])('prevents deleting the %s', async (kind) => {
    const { store, insertIssued } = await openDocumentStore();
    const { id } = await insertIssued({ kind });
    await expect(deleteRecord(store, 'documents', id)).rejects.toThrow('recordLocked');
  });

  it('makes an invoice independent of later changes to company and customer', async () => {
    const { store, customer, insertIssued } = await openDocumentStore();
    const { id } = await insertIssued();
    const expected = await loadPrintableDocument(store, id, '2027-01-08');
    await updateCompany(store, { name: 'Neu AG', qrIban: '', vatMethod: 'notRegistered' });
    await store.update('customers', customer.id, { town: 'Chur', language: 'en' });
    expect(await loadPrintableDocument(store, id, '2030-01-01')).toEqual(expected);
  });

  it('stores a QR reference for a QR-IBAN', async () => {
    const { insertIssued } = await openDocumentStore();
    expect(isQrReference((await insertIssued()).reference)).toBe(true);
  });

  it('drops blank lines', async () => {
    const { insertIssued } = await openDocumentStore();
    const lines = [buildLine(), buildLine({ description: ' ', unitPrice: '0' })];
    expect((await insertIssued({ lines })).lines).toEqual([lines[0]]);
  });

  it.each([
    ['documentCustomerRequired', { projectId: null }],
    ['documentLineRequired', { lines: [buildLine({ type: 'heading' })] }],
    ['negativeTotal', { lines: [buildLine({ unitPrice: '-5' })] }],
    ['numberOutOfRange', { docDiscountPct: '120' }],
    ['dueBeforeDate', { dueDate: '2027-01-07' }],
    ['endBeforeStart', { workStartDate: '2027-01-05', workEndDate: '2027-01-04' }],
  ])('rejects with %s', async (code, content) => {
    const { insertIssued } = await openDocumentStore();
    await expect(insertIssued(content)).rejects.toThrow(code);
  });
});

describe('signDocument', () => {
  it('issues a draft quote and stores the image, the name and the time', async () => {
    const { store, insertDraft } = await openDocumentStore();
    const quote = await signDocument(store, (await insertDraft({ kind: 'quote' })).id, signature);
    expect(quote).toMatchObject({
      status: 'signed',
      number: 'O-2027-0001',
      signerName: 'Regula Müller',
    });
    expect(quote.signedAt).toMatch(/^2027-01-08T/);
    expect(await store.blobs.read(quote.signatureFileId)).toEqual(signature.pngBytes);
  });

  it('locks the content, the signature and the status of a quote', async () => {
    const { store, insertIssued } = await openDocumentStore();
    const { id } = await insertIssued({ kind: 'quote' });
    await signDocument(store, id, signature);
    await expect(updateDraft(store, id, { lines: [] })).rejects.toThrow('recordLocked');
    await expect(signDocument(store, id, signature)).rejects.toThrow('statusForbids');
    await expect(answerQuote(store, id, 'rejected')).rejects.toThrow('statusForbids');
  });

  it('keeps the status and the snapshot of a sent invoice', async () => {
    const { store, insertIssued } = await openDocumentStore();
    const { id, snapshot } = await insertIssued();
    await updateCompany(store, { name: 'Neu AG' });
    expect(await signDocument(store, id, signature)).toMatchObject({ status: 'sent', snapshot });
  });

  it('requires a name', async () => {
    const { store, insertDraft } = await openDocumentStore();
    const { id } = await insertDraft();
    await expect(signDocument(store, id, { ...signature, signerName: ' ' })).rejects.toThrow(
      'signerNameRequired',
    );
  });

  it('leaves the draft unchanged if the image cannot be stored', async () => {
    const { store, insertDraft } = await openDocumentStore();
    const draft = await insertDraft();
    const blobs = { ...store.blobs, write: () => Promise.reject(new Error('ENOSPC')) };
    await expect(signDocument({ ...store, blobs }, draft.id, signature)).rejects.toThrow('ENOSPC');
    expect(await store.get('documents', draft.id)).toEqual(draft);
  });
});
