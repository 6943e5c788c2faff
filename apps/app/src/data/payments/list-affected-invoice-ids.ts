import { deriveReplacementId } from '@craftsman/domain/payments/invoice-account';

/** The fields by which a document, a ledger entry or a bank transaction belongs to an invoice. */
interface InvoiceLinks {
  id: string;
  kind?: string;
  status?: string;
  creditedInvoiceId?: string | null;
  documentId?: string | null;
}

function listInvoiceIds({
  id,
  kind,
  status,
  creditedInvoiceId,
  documentId,
}: InvoiceLinks): string[] {
  if (kind === 'invoice') return status === 'cancelled' ? [id, deriveReplacementId(id)] : [id];
  const invoiceId = creditedInvoiceId ?? documentId;
  return invoiceId ? [invoiceId] : [];
}

/** Lists the invoices whose accounts contain any of `records`, which may be of any collection. */
export function listAffectedInvoiceIds(records: InvoiceLinks[]): string[] {
  return [...new Set(records.flatMap(listInvoiceIds))];
}
