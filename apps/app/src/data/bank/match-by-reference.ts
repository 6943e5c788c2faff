import { createProposal, type LineProposal } from '@craftsman/domain/bank/line-proposal';
import {
  getSignedAmount,
  isIncomeLine,
  type StatementLine,
} from '@craftsman/domain/bank/statement-line';
import { isEffective } from '@craftsman/domain/documents/document-status';
import { isPositive, isZero } from '@craftsman/domain/money/decimal';
import {
  calculateOpenAmount,
  isPosted,
  type InvoiceAccount,
} from '@craftsman/domain/payments/invoice-account';
import { planBankPayment } from '@craftsman/domain/payments/payment-entries';
import { getReferenceKey } from '@craftsman/domain/qr-bill/reference';
import type { Document } from '@craftsman/domain/records/document';
import { listReplacements, loadInvoiceAccount } from '../payments/load-invoice-account';
import type { StoreReader } from '../store/store';

/** The reference of a cancelled invoice finds the copy that replaced it. */
export async function findReferencedInvoice(
  store: StoreReader,
  line: StatementLine,
): Promise<Document | undefined> {
  if (line.reference === '' || !isIncomeLine(line)) return undefined;
  const prefix = [getReferenceKey(line.reference)];
  const [invoice] = await store.list('documents', 'byReference', { prefix, limit: 1 });
  if (!invoice) return undefined;
  return (await listReplacements(store, invoice)).filter(isPosted).pop() ?? invoice;
}

function describeOpenAmount(account: InvoiceAccount): LineProposal['remark'] {
  const openAmount = calculateOpenAmount(account);
  if (isZero(openAmount)) return undefined;
  return isPositive(openAmount) ? 'partPayment' : 'overpayment';
}

/** Returns a function that proposes a line for its invoice, as if the previous lines were booked. */
export function createPaymentProposer(
  store: StoreReader,
): (line: StatementLine, invoice: Document) => Promise<LineProposal> {
  const accounts = new Map<string, InvoiceAccount>();

  return async (line, invoice) => {
    if (line.currency !== invoice.currency)
      return createProposal(line, { blocker: 'currencyMismatch' });
    const account = accounts.get(invoice.id) ?? (await loadInvoiceAccount(store, invoice.id));
    if (!account || !isEffective(invoice))
      return createProposal(line, { remark: 'cancelledInvoice' });

    const { entries, confirmedEntryId } = planBankPayment(account, {
      id: line.id,
      date: line.date,
      amount: getSignedAmount(line),
    });
    const links = { documentId: invoice.id, ledgerEntryId: line.id, confirmedEntryId };
    account.entries.push(...entries);
    account.bankTransactions.push({
      ...line,
      ...links,
      undoCount: 0,
      distinctEntryIds: [],
      isSuperseded: false,
    });
    accounts.set(invoice.id, account);

    const action = { type: 'payInvoice', invoice } as const;
    if (line.isReversal) return createProposal(line, { action, remark: 'takenBack' });
    const remark = entries.length === 0 ? 'bookedByHand' : describeOpenAmount(account);
    return createProposal(line, { action, remark });
  };
}
