import { deriveLineEntryId } from '@craftsman/domain/bank/line-identity';
import type { LineAction, LineProposal } from '@craftsman/domain/bank/line-proposal';
import {
  getSignedAmount,
  isIncomeLine,
  LINE_IDENTITY_FIELDS,
  type StatementLine,
} from '@craftsman/domain/bank/statement-line';
import { createManualEntryFields, type ManualEntry } from '@craftsman/domain/ledger/manual-entry';
import { negateAmount } from '@craftsman/domain/money/decimal';
import type { AccountEntry, InvoiceAccount } from '@craftsman/domain/payments/invoice-account';
import { planBankPayment } from '@craftsman/domain/payments/payment-entries';
import type { BankTransactionFields } from '@craftsman/domain/records/bank-transaction';
import { currency } from '@craftsman/domain/records/field-types';
import { pickFields } from '@craftsman/domain/records/pick-fields';
import { getEffectiveAccount } from '../payments/load-invoice-account';
import type { StoreReader } from '../store/store';
import { loadUndoCounts } from './load-line-states';

/** The records that book one statement line. */
export interface Booking {
  transaction: BankTransactionFields & { id: string };
  entries: AccountEntry[];
}

function createTransaction(line: StatementLine, undoCount: number): Booking['transaction'] {
  return {
    ...pickFields(line, LINE_IDENTITY_FIELDS),
    id: line.id,
    documentId: null,
    ledgerEntryId: deriveLineEntryId(line.id, undoCount),
    confirmedEntryId: null,
    undoCount,
    distinctEntryIds: [],
    isSuperseded: false,
  };
}

function convertLineToEntry(
  line: StatementLine,
  { category, vatRate }: LineAction & { type: 'createEntry' },
): ManualEntry {
  return {
    kind: isIncomeLine(line) ? 'income' : 'expense',
    date: line.date,
    currency: currency.assert(line.currency),
    amount: line.isReversal ? negateAmount(line.amount) : line.amount,
    vatRate,
    category,
    supplier: line.counterparty,
    note: line.message,
    projectId: null,
    receiptFileId: null,
  };
}

/** Plans each of `proposals` as if the previous ones were booked. It writes nothing. */
export async function planBookings(
  store: StoreReader,
  proposals: LineProposal[],
): Promise<Booking[]> {
  const lineIds = proposals.map((proposal) => proposal.line.id);
  const undoCounts = await loadUndoCounts(store, lineIds);
  const items = proposals.map(({ line, action, matchedEntryId }) => ({
    line,
    action,
    matchedEntryId,
    transaction: createTransaction(line, undoCounts.get(line.id) ?? 0),
  }));
  const plannedEntryIds = new Set(items.map((item) => item.transaction.ledgerEntryId));
  const accounts = new Map<string, InvoiceAccount>();

  /** Leaves out the entries that a crashed import of these lines wrote, so the plan stays the same. */
  async function loadAccount(invoiceId: string): Promise<InvoiceAccount> {
    const account = await getEffectiveAccount(store, invoiceId);
    return { ...account, entries: account.entries.filter(({ id }) => !plannedEntryIds.has(id)) };
  }

  async function planPayment(
    line: StatementLine,
    unlinkedTransaction: Booking['transaction'],
    documentId: string,
  ): Promise<Booking> {
    const account = accounts.get(documentId) ?? (await loadAccount(documentId));
    const id = unlinkedTransaction.ledgerEntryId;
    const payment = { id, date: line.date, amount: getSignedAmount(line) };
    const { entries, confirmedEntryId } = planBankPayment(account, payment);
    const transaction = { ...unlinkedTransaction, documentId, confirmedEntryId };
    account.entries.push(...entries);
    account.bankTransactions.push(transaction);
    accounts.set(documentId, account);
    return { transaction, entries };
  }

  const bookings: Booking[] = [];
  for (const { line, action, matchedEntryId, transaction } of items) {
    if (action.type === 'createEntry') {
      const fields = createManualEntryFields(convertLineToEntry(line, action));
      const distinctEntryIds = matchedEntryId ? [matchedEntryId] : [];
      const entry = { ...fields, id: transaction.ledgerEntryId };
      bookings.push({ transaction: { ...transaction, distinctEntryIds }, entries: [entry] });
    } else if (action.type === 'confirmEntry') {
      const { id: confirmedEntryId, documentId } = action.entry;
      bookings.push({ transaction: { ...transaction, documentId, confirmedEntryId }, entries: [] });
    } else if (action.type === 'payInvoice') {
      bookings.push(await planPayment(line, transaction, action.invoice.id));
    }
  }
  return bookings;
}
