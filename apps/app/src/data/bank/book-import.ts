import { createLineSet } from '@craftsman/domain/bank/line-identity';
import type { LineAction, LineProposal } from '@craftsman/domain/bank/line-proposal';
import {
  getSignedAmount,
  isIncomeLine,
  LINE_IDENTITY_FIELDS,
  type StatementLine,
} from '@craftsman/domain/bank/statement-line';
import type { ManualEntry } from '@craftsman/domain/ledger/manual-entry';
import { negateAmount } from '@craftsman/domain/money/decimal';
import { planBankPayment } from '@craftsman/domain/payments/payment-entries';
import type { BankTransactionFields } from '@craftsman/domain/records/bank-transaction';
import { deriveId } from '@craftsman/domain/records/derive-id';
import { currency } from '@craftsman/domain/records/field-types';
import { pickFields } from '@craftsman/domain/records/pick-fields';
import { createManualEntry } from '../ledger/ledger-entries';
import { getEffectiveAccount } from '../payments/load-invoice-account';
import { changeInvoiceAccount, insertEntries } from '../payments/reconcile-invoice';
import type { Store } from '../store/store';
import { listBookedTransactions } from './booked-transactions';

const LOCK_NAME = 'bankImport';

/** A stored transaction belongs to an undone booking here, so this one gets a new entry id. */
async function createTransactionFields(
  store: Store,
  line: StatementLine,
): Promise<BankTransactionFields> {
  const previous = await store.get('bankTransactions', line.id);
  const undoCount = previous ? previous.undoCount + 1 : 0;
  return {
    ...pickFields(line, LINE_IDENTITY_FIELDS),
    documentId: null,
    ledgerEntryId: deriveId('bankEntry', line.id, undoCount),
    confirmedEntryId: null,
    undoCount,
  };
}

async function saveTransaction(
  store: Store,
  id: string,
  fields: BankTransactionFields,
): Promise<void> {
  await (fields.undoCount === 0
    ? store.insert('bankTransactions', fields, id)
    : store.update('bankTransactions', id, fields));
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

/** Writes the ledger entry before the transaction, so repeating the import completes a crashed one. */
async function bookLine(store: Store, { line, action }: LineProposal): Promise<void> {
  const fields = await createTransactionFields(store, line);
  if (action.type === 'createEntry') {
    await createManualEntry(store, convertLineToEntry(line, action), fields.ledgerEntryId);
    await saveTransaction(store, line.id, fields);
  } else if (action.type === 'confirmEntry') {
    const { id: confirmedEntryId, documentId } = action.entry;
    await saveTransaction(store, line.id, { ...fields, documentId, confirmedEntryId });
  } else if (action.type === 'payInvoice') {
    const documentId = action.invoice.id;
    const payment = { id: fields.ledgerEntryId, date: line.date, amount: getSignedAmount(line) };
    await changeInvoiceAccount(store, documentId, async () => {
      const account = await getEffectiveAccount(store, documentId);
      const { entries, confirmedEntryId } = planBankPayment(account, payment);
      await insertEntries(store, entries);
      await saveTransaction(store, line.id, { ...fields, documentId, confirmedEntryId });
    });
  }
}

/** Carries out the actions of `proposals`, except on lines that were booked since the preview. */
export async function bookImport(
  store: Store,
  proposals: LineProposal[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const selected = proposals.filter(({ action, blocker }) => action.type !== 'skip' && !blocker);
  if (selected.length === 0) return;

  await store.runExclusive(LOCK_NAME, async () => {
    const lines = selected.map((proposal) => proposal.line);
    const bookedLines = createLineSet(await listBookedTransactions(store, lines));
    for (const [index, proposal] of selected.entries()) {
      if (!bookedLines.has(proposal.line)) await bookLine(store, proposal);
      onProgress?.((index + 1) / selected.length);
    }
  });
}
