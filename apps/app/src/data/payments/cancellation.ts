import {
  createReplacementContent,
  listCancellationProblems,
} from '@craftsman/domain/payments/corrections';
import { deriveReplacementId } from '@craftsman/domain/payments/invoice-account';
import type { Document } from '@craftsman/domain/records/document';
import { assertNoProblems } from '@craftsman/domain/result';
import { listDerivedDocuments } from '../documents/billing';
import { createDraft, getDocument } from '../documents/drafts';
import { getToday } from '../store/record-commands';
import type { Store } from '../store/store';
import { changeInvoiceAccounts, writeCancellation } from './reconcile-invoice';

/** Cancels an invoice or a credit note. An invoice's payments and credit notes are reversed too. */
export async function cancelDocument(store: Store, documentId: string): Promise<void> {
  const document = await getDocument(store, documentId);
  const invoiceId = document.creditedInvoiceId ?? document.id;
  const quoteId = (await store.get('documents', invoiceId))?.sourceQuoteId;

  await changeInvoiceAccounts(store, [invoiceId], async () => {
    const quoteInvoices = quoteId ? await listDerivedDocuments(store, quoteId) : [];
    assertNoProblems(listCancellationProblems(document, quoteInvoices));
    await writeCancellation(store, documentId, getToday(store));
  });
}

/** Returns the copy as a draft. The payments move to it when it is issued. */
export async function cancelAndCopyInvoice(store: Store, invoiceId: string): Promise<Document> {
  await cancelDocument(store, invoiceId);
  const content = createReplacementContent(await getDocument(store, invoiceId));
  const copy = await createDraft(store, content, deriveReplacementId(invoiceId));
  return store.update('documents', copy.id, { deleted: false });
}
