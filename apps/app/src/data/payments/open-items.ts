import { isZero } from '@craftsman/domain/money/decimal';
import { calculateOpenAmountOn } from '@craftsman/domain/payments/invoice-account';
import type { Document } from '@craftsman/domain/records/document';
import { MAX_DATE } from '@craftsman/domain/time/plain-date';
import type { OpenItem } from '@craftsman/paperwork/exports/bookkeeping/invoice-csvs';
import { loadPeriodRecords } from '../ledger/summary';
import type { StoreReader } from '../store/store';
import { listAffectedInvoiceIds } from './list-affected-invoice-ids';
import { loadInvoiceAccount } from './load-invoice-account';

/** Lists the underpaid and the overpaid invoices, earliest due date first. */
export function listOpenInvoices(store: StoreReader): Promise<Document[]> {
  return store.list('documents', 'byPaymentState', { prefix: ['open'] });
}

/** An invoice was open at the end of `date` only if it still is, or if it has changed since. */
export async function listOpenItemsOn(store: StoreReader, date: string): Promise<OpenItem[]> {
  const later = await loadPeriodRecords(store, { startDate: date, endDate: MAX_DATE });
  const candidates = [...(await listOpenInvoices(store)), ...later.documents, ...later.entries];
  const items: OpenItem[] = [];
  for (const invoiceId of listAffectedInvoiceIds(candidates)) {
    const account = await loadInvoiceAccount(store, invoiceId);
    if (!account) continue;
    items.push({ invoice: account.invoice, openAmount: calculateOpenAmountOn(account, date) });
  }
  return items
    .filter((item) => !isZero(item.openAmount))
    .sort((left, right) => (left.invoice.date < right.invoice.date ? -1 : 1));
}
