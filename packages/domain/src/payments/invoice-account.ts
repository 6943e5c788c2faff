import { getCustomerName } from '../customers/customer-text';
import { isEffective } from '../documents/document-status';
import { negateSplit, sumSplits, ZERO_SPLIT, type SplitAmount } from '../ledger/vat-split';
import { isPositive, negateAmount, subtractAmount, sumAmounts } from '../money/decimal';
import { calculateTotals } from '../money/totals';
import type { BankTransactionFields } from '../records/bank-transaction';
import { deriveId } from '../records/derive-id';
import type { Document } from '../records/document';
import type { LedgerEntryFields } from '../records/ledger-entry';

export type AccountEntry = LedgerEntryFields & { id: string };

/** Everything that determines what is open on one invoice. */
export interface InvoiceAccount {
  invoice: Document;
  /** Includes drafts and cancelled credit notes. */
  creditNotes: Document[];
  /** The entries of `invoice` and of the cancelled invoices that it replaces, with their undo entries. */
  entries: AccountEntry[];
  /** The statement lines of the same invoices. */
  bankTransactions: BankTransactionFields[];
}

/** Whether `document` was issued and counts in sums. It may have been cancelled since. */
export function isPosted(document: Document): boolean {
  return document.status !== 'draft' && document.conflictOfId === null;
}

export function getRecipientName({ snapshot }: Document): string {
  return snapshot?.customer ? getCustomerName(snapshot.customer) : '';
}

/** The id of the invoice that "cancel and copy" creates for `invoiceId`. */
export function deriveReplacementId(invoiceId: string): string {
  return deriveId('replacementInvoice', invoiceId);
}

/**
 * Two devices can assign one statement line, and so one entry id, to different invoices. An undo
 * applies only to the assignment that its device had.
 */
export function deriveUndoId({ id, documentId }: Pick<AccountEntry, 'id' | 'documentId'>): string {
  return deriveId('undo', id, documentId ?? '');
}

/** What `document` adds to the turnover. It is negative for a credit note. */
export function calculateTurnover(document: Document): SplitAmount {
  const { total, amounts } = calculateTotals(document);
  const split = { amount: total, vatSplit: amounts };
  return document.kind === 'creditNote' ? negateSplit(split) : split;
}

/** The invoice less its credit notes. */
export function calculateDueSplit({
  invoice,
  creditNotes,
}: Pick<InvoiceAccount, 'invoice' | 'creditNotes'>): SplitAmount {
  if (!isEffective(invoice)) return ZERO_SPLIT;
  return sumSplits([invoice, ...creditNotes.filter(isEffective)].map(calculateTurnover));
}

/** Credit notes that two devices issued can together exceed the invoice. */
export function isOvercredited(account: Pick<InvoiceAccount, 'invoice' | 'creditNotes'>): boolean {
  return isPositive(negateAmount(calculateDueSplit(account).amount));
}

export function listOwnEntries({ invoice, entries }: InvoiceAccount): AccountEntry[] {
  return entries.filter((entry) => entry.documentId === invoice.id);
}

/** Lists what users booked, without corrections, in an order that is equal on every device. */
export function listOriginalEntries({ entries }: InvoiceAccount): AccountEntry[] {
  return entries
    .filter((entry) => entry.originalEntryId === null && entry.source !== 'vatCorrection')
    .sort((left, right) => (left.date + left.id < right.date + right.id ? -1 : 1));
}

/** What the entry `originalEntryId` and its corrections add up to on this invoice. */
export function calculateEntryBalance(
  account: InvoiceAccount,
  originalEntryId: string,
): SplitAmount {
  return sumSplits(
    listOwnEntries(account).filter(
      (entry) => (entry.originalEntryId ?? entry.id) === originalEntryId,
    ),
  );
}

/** Total − credit notes − write-offs − payments + refunds. Negative if the invoice is overpaid. */
export function calculateOpenAmount(account: InvoiceAccount): string {
  const bookedAmount = sumAmounts(listOwnEntries(account).map((entry) => entry.amount));
  return subtractAmount(calculateDueSplit(account).amount, bookedAmount);
}

/** What was open at the end of the day `date`. */
export function calculateOpenAmountOn(account: InvoiceAccount, date: string): string {
  const dueAmounts = [account.invoice, ...account.creditNotes]
    .filter((document) => isPosted(document) && document.date <= date)
    .filter(({ cancelledAt }) => cancelledAt === null || cancelledAt > date)
    .map((document) => calculateTurnover(document).amount);
  const bookedAmounts = listOwnEntries(account)
    .filter((entry) => entry.date <= date)
    .map((entry) => entry.amount);
  return subtractAmount(sumAmounts(dueAmounts), sumAmounts(bookedAmounts));
}
