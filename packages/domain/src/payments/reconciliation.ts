import { splitProportionally, subtractSplit, sumSplits } from '../ledger/vat-split';
import { isPositive, isZero, subtractAmount } from '../money/decimal';
import type { DocumentFields } from '../records/document';
import { allocateAmount, createAccountEntry, deriveNextEntryId } from './create-account-entry';
import {
  calculateEntryBalance,
  calculateOpenAmount,
  isPosted,
  listOriginalEntries,
  listOwnEntries,
  type AccountEntry,
  type InvoiceAccount,
} from './invoice-account';
import { calculateValidAmounts } from './valid-amounts';

export function getLatestDate(date: string, ...otherDates: (string | null)[]): string {
  return otherDates.reduce<string>((max, other) => (other && other > max ? other : max), date);
}

/** The day of the last event on the account. Unlike "today", it is equal on every device. */
function getLastEventDate({ invoice, creditNotes, entries }: InvoiceAccount): string {
  const [firstDate = invoice.date, ...otherDates] = [
    ...entries.map((entry) => entry.date),
    ...creditNotes.filter(isPosted).map((note) => note.cancelledAt ?? note.date),
  ];
  return getLatestDate(firstDate, ...otherDates, invoice.cancelledAt);
}

type OriginalEntry = Pick<AccountEntry, 'id' | 'kind' | 'documentId'>;

/**
 * Lists the entries that have corrections on this invoice but are not in its account. A sync moves
 * an entry away if another device assigned its statement line to a different invoice, or if the
 * cancellation of the replaced invoice ends up in a conflict copy.
 */
function listMovedEntries(account: InvoiceAccount): OriginalEntry[] {
  const entryIds = new Set(account.entries.map((entry) => entry.id));
  return listOwnEntries(account).flatMap(({ originalEntryId: id, kind, documentId }) =>
    id === null || entryIds.has(id) ? [] : [{ id, kind, documentId }],
  );
}

/** Plans the entry that brings the balance of `original` to `validAmount`. */
function planAmountCorrection(
  account: InvoiceAccount,
  original: OriginalEntry,
  validAmount: string,
): AccountEntry[] {
  const balance = calculateEntryBalance(account, original.id);
  if (isZero(subtractAmount(validAmount, balance.amount))) return [];

  const hasBalance = !isZero(balance.amount);
  const split = hasBalance
    ? subtractSplit(splitProportionally(validAmount, balance), balance)
    : allocateAmount(account, validAmount);
  const isTransfer = !hasBalance && original.documentId !== account.invoice.id;
  return [
    createAccountEntry(account, {
      ...split,
      id: deriveNextEntryId(account, 'correction', original.id),
      date: getLastEventDate(account),
      kind: original.kind,
      source: isTransfer ? 'transfer' : 'reversal',
      originalEntryId: original.id,
    }),
  ];
}

/**
 * A credit note or an undo can leave the entries with other VAT than the invoice has. An entry of
 * zero then corrects the split. On a partly paid invoice the next payment does that.
 */
function planVatCorrection(account: InvoiceAccount): AccountEntry[] {
  const bookedAmount = sumSplits(listOwnEntries(account)).amount;
  const isPartlyPaid = !isZero(bookedAmount) && isPositive(calculateOpenAmount(account));
  const split = allocateAmount(account, '0.00');
  if (isPartlyPaid || split.vatSplit.length === 0) return [];
  return [
    createAccountEntry(account, {
      ...split,
      id: deriveNextEntryId(account, 'vatCorrection'),
      date: getLastEventDate(account),
      source: 'vatCorrection',
    }),
  ];
}

/**
 * Plans the entries that make the ledger agree with the invoice. Each one is the difference between
 * a target and what is booked, so a correction made from incomplete data is corrected in turn.
 */
export function planCorrections(account: InvoiceAccount): AccountEntry[] {
  const validAmounts = calculateValidAmounts(account);
  const corrected = { ...account, entries: [...account.entries] };
  for (const original of [...listMovedEntries(account), ...listOriginalEntries(account)]) {
    const validAmount = validAmounts.get(original.id) ?? '0.00';
    corrected.entries.push(...planAmountCorrection(corrected, original, validAmount));
  }
  corrected.entries.push(...planVatCorrection(corrected));
  return corrected.entries.slice(account.entries.length);
}

/** An invoice that credit notes alone have settled has no payment. */
function getLastPaymentDate(account: InvoiceAccount): string {
  const payments = listOwnEntries(account).filter((entry) => isPositive(entry.amount));
  return (
    payments
      .map((entry) => entry.date)
      .sort()
      .pop() ?? getLastEventDate(account)
  );
}

/** Derives the status fields of an uncancelled invoice. It is paid when nothing is open. */
export function derivePaymentStatus(
  account: InvoiceAccount,
): Pick<DocumentFields, 'status' | 'paidAt' | 'settledAmount'> {
  const openAmount = calculateOpenAmount(account);
  const settledAmount = subtractAmount(account.invoice.total, openAmount);
  return isPositive(openAmount)
    ? { status: 'sent', paidAt: null, settledAmount }
    : { status: 'paid', paidAt: getLastPaymentDate(account), settledAmount };
}
