import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import { getDisplayStatus } from '@craftsman/domain/documents/document-status';
import type { Document, DocumentKind } from '@craftsman/domain/records/document';
import { requiresSearchIndex, type ListFilter } from '../store/list-filter';
import type { StoreReader } from '../store/store';
import type { DocumentSection, DocumentStage } from './document-indexes';

export interface DocumentListItem extends Document {
  customerName: string;
}

export type StageFilter = Exclude<DocumentStage, 'credited'> | 'overdue' | 'all';

interface DocumentFilter extends ListFilter {
  section: DocumentSection;
  stage: StageFilter;
  today: string;
}

async function findDocuments(
  store: StoreReader,
  filter: DocumentFilter,
  limit: number,
): Promise<Document[]> {
  const { section, stage, search, order, today } = filter;
  if (stage === 'overdue') {
    // Being overdue depends on the day, so no index can hold it. Only open invoices qualify.
    const openCount = await store.count('documents', 'byStage', { prefix: [section, 'open'] });
    const openInvoices = await findDocuments(store, { ...filter, stage: 'open' }, openCount);
    return openInvoices
      .filter((invoice) => getDisplayStatus(invoice, today) === 'overdue')
      .slice(0, limit);
  }
  const prefix = stage === 'all' ? [section] : [section, stage];
  if (requiresSearchIndex(filter)) {
    return store.search('documents', search, { tags: prefix, order, limit });
  }
  return store.list('documents', stage === 'all' ? 'bySection' : 'byStage', { prefix, limit });
}

export async function listDocuments(
  store: StoreReader,
  filter: DocumentFilter,
  limit: number,
): Promise<DocumentListItem[]> {
  const documents = await findDocuments(store, filter, limit);
  const customers = await store.getMany(
    'customers',
    documents.map((document) => document.customerId),
  );
  return documents.map((document) => {
    const customer = customers.get(document.customerId) ?? document.snapshot?.customer;
    return { ...document, customerName: customer ? getCustomerName(customer) : '' };
  });
}

export function listProjectDocuments(
  store: StoreReader,
  projectId: string,
  limit: number,
): Promise<Document[]> {
  return store.list('documents', 'byProject', { prefix: [projectId], limit });
}

export function listCustomerDocuments(
  store: StoreReader,
  { customerId, kind }: { customerId: string; kind: DocumentKind },
  limit: number,
): Promise<Document[]> {
  return store.list('documents', 'byCustomer', { prefix: [customerId, kind], limit });
}
