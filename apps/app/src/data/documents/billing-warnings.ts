import { listDeductionProblems } from '@craftsman/domain/documents/billing';
import { isEffective } from '@craftsman/domain/documents/document-status';
import { isOvercredited } from '@craftsman/domain/payments/invoice-account';
import { createProblem, type Problem } from '@craftsman/domain/result';
import type { StoreReader } from '../store/store';
import { findDoubleBilling, listDerivedDocuments, loadDeductions } from './billing';

/** Lists how an invoice contradicts other documents. Only the user can correct an issued document. */
export async function listBillingWarnings(
  store: StoreReader,
  invoiceId: string,
): Promise<Problem[]> {
  const invoice = await store.get('documents', invoiceId);
  const doubleBilling = await findDoubleBilling(store, invoiceId);
  if (invoice?.kind !== 'invoice' || !isEffective(invoice)) return doubleBilling;

  const [creditNotes, currentDeductions, deductedInvoices] = await Promise.all([
    listDerivedDocuments(store, invoiceId),
    loadDeductions(store, invoice),
    store.getMany(
      'documents',
      invoice.deductions.map((deduction) => deduction.invoiceId),
    ),
  ]);
  // A deducted invoice may not have reached this device yet.
  const deductions = invoice.deductions.filter(
    (deduction) => deductedInvoices.get(deduction.invoiceId)?.snapshot,
  );
  return [
    ...doubleBilling,
    ...listDeductionProblems(deductions, currentDeductions),
    ...(isOvercredited({ invoice, creditNotes }) ? [createProblem('invoiceOvercredited')] : []),
  ];
}
