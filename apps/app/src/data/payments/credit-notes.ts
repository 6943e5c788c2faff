import { compareDecimals } from '@craftsman/domain/money/decimal';
import {
  createCreditNoteContent,
  listCreditNoteProblems,
  listDeductedInvoiceProblems,
} from '@craftsman/domain/payments/corrections';
import { calculateDueSplit, type InvoiceAccount } from '@craftsman/domain/payments/invoice-account';
import { createAmountShare } from '@craftsman/domain/payments/share-lines';
import type { Document } from '@craftsman/domain/records/document';
import { assertNoProblems } from '@craftsman/domain/result';
import { listDerivedDocuments } from '../documents/billing';
import { createDraft } from '../documents/drafts';
import type { Store } from '../store/store';
import { getEffectiveAccount } from './load-invoice-account';
import { createShareContent } from './share-content';

/** Rejects if a final invoice deducts the invoice of `account`, or if `creditNote` exceeds it. */
export async function assertCreditNoteAllowed(
  store: Store,
  account: InvoiceAccount,
  creditNote: Pick<Document, 'currency' | 'total'>,
): Promise<void> {
  const { id, sourceQuoteId } = account.invoice;
  const quoteInvoices = await listDerivedDocuments(store, sourceQuoteId);
  assertNoProblems(listDeductedInvoiceProblems(id, quoteInvoices));
  assertNoProblems(listCreditNoteProblems(account, creditNote));
}

/** Creates a draft for `amount`, which includes VAT. The invoice's total credits all of its lines. */
export async function createCreditNote(
  store: Store,
  invoiceId: string,
  amount: string,
): Promise<Document> {
  const account = await getEffectiveAccount(store, invoiceId);
  const { invoice } = account;
  await assertCreditNoteAllowed(store, account, { currency: invoice.currency, total: amount });

  const content = createCreditNoteContent(invoice);
  if (compareDecimals(amount, invoice.total) === 0) return createDraft(store, content);
  const shareLines = createAmountShare(calculateDueSplit(account), amount);
  const share = await createShareContent(store, invoice, shareLines, (t) =>
    t('payments.creditLine', { number: invoice.number ?? '' }),
  );
  return createDraft(store, { ...content, ...share });
}
