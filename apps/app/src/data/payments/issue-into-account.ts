import type { Document } from '@craftsman/domain/records/document';
import { getDocument } from '../documents/drafts';
import type { Store } from '../store/store';
import { assertCreditNoteAllowed } from './credit-notes';
import { listAffectedInvoiceIds } from './list-affected-invoice-ids';
import { getEffectiveAccount } from './load-invoice-account';
import { changeInvoiceAccounts } from './reconcile-invoice';

/**
 * Runs `write`, which stores the issued `document`, and updates the account of its invoice.
 * Rejects a credit note that its invoice does not allow. Returns the stored document.
 */
export async function issueIntoAccount(
  store: Store,
  document: Document,
  write: () => Promise<Document>,
): Promise<Document> {
  const [invoiceId] = listAffectedInvoiceIds([document]);
  if (invoiceId === undefined) return write();

  await changeInvoiceAccounts(store, [invoiceId], async () => {
    const { kind, status } = await getDocument(store, document.id);
    if (kind === 'creditNote' && status === 'draft') {
      await assertCreditNoteAllowed(store, await getEffectiveAccount(store, invoiceId), document);
    }
    await write();
  });
  return getDocument(store, document.id);
}
