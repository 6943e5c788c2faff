import { isEffective } from '@craftsman/domain/documents/document-status';
import type { Document } from '@craftsman/domain/records/document';
import { listOpenInvoices } from '../payments/open-items';
import type { StoreReader } from '../store/store';

/** Lists the open invoices in `currency`. A search also finds paid ones. */
export async function listPayableInvoices(
  store: StoreReader,
  { search, currency }: { search: string; currency: string },
  limit: number,
): Promise<Document[]> {
  const documents = await (search === ''
    ? listOpenInvoices(store)
    : store.search('documents', search, { tags: ['invoices'], limit }));
  return documents
    .filter(
      (document) =>
        document.kind === 'invoice' && isEffective(document) && document.currency === currency,
    )
    .slice(0, limit);
}
