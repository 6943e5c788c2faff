import {
  splitProportionally,
  subtractSplit,
  sumSplits,
  type SplitAmount,
} from '../ledger/vat-split';
import { compareDecimals, sumAmounts } from '../money/decimal';
import { deriveId } from '../records/derive-id';
import {
  calculateDueSplit,
  getRecipientName,
  listOwnEntries,
  type AccountEntry,
  type InvoiceAccount,
} from './invoice-account';
import { limitAmount } from './limit-amount';

type EntryDetails = Pick<AccountEntry, 'id' | 'date' | 'source' | 'amount' | 'vatSplit'> &
  Partial<AccountEntry>;

/**
 * Derives the id of the next occurrence of `step`. Devices that know the same entries get the same
 * id, and a step that was undone gets a new one.
 */
export function deriveNextEntryId(account: InvoiceAccount, ...step: string[]): string {
  const usedIds = new Set(account.entries.map((entry) => entry.id));
  for (let index = 0; ; index += 1) {
    const id = deriveId(...step, account.invoice.id, index);
    if (!usedIds.has(id)) return id;
  }
}

/**
 * Splits a further `amount` by VAT rate, so that all entries together stay in the proportions of
 * the invoice. The entry that settles the invoice takes the exact remainder of each rate.
 */
export function allocateAmount(account: InvoiceAccount, amount: string): SplitAmount {
  const due = calculateDueSplit(account);
  const booked = sumSplits(listOwnEntries(account));
  const coveredAmount = limitAmount(sumAmounts([booked.amount, amount]), due.amount);
  const isSettled = compareDecimals(coveredAmount, due.amount) === 0;
  const covered = isSettled ? due : splitProportionally(coveredAmount, due);
  return { amount, vatSplit: subtractSplit(covered, booked).vatSplit };
}

export function createAccountEntry(
  { invoice }: InvoiceAccount,
  details: EntryDetails,
): AccountEntry {
  return {
    kind: 'income',
    currency: invoice.currency,
    documentId: invoice.id,
    originalEntryId: null,
    knownEntryIds: [],
    category: 'sales',
    supplier: getRecipientName(invoice),
    note: invoice.number ?? '',
    projectId: invoice.projectId,
    receiptFileId: null,
    ...details,
  };
}
