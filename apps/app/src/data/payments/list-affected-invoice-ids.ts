/** The fields by which a document, a ledger entry or a bank transaction belongs to an invoice. */
interface InvoiceLinks {
  id: string;
  kind?: string;
  creditedInvoiceId?: string | null;
  documentId?: string | null;
}

function getInvoiceId(record: InvoiceLinks): string | null {
  if (record.kind === 'invoice') return record.id;
  return record.creditedInvoiceId ?? record.documentId ?? null;
}

/** Lists the invoices whose accounts contain any of `records`, which may be of any collection. */
export function listAffectedInvoiceIds(records: InvoiceLinks[]): string[] {
  return [...new Set(records.map(getInvoiceId))].filter((id) => id !== null);
}
