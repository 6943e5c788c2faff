import { isUntouchedDraft } from '@craftsman/domain/documents/document-status';
import { getListedAmount } from '@craftsman/domain/documents/listed-amount';
import type { Document } from '@craftsman/domain/records/document';
import { listDocumentSearchTexts } from '../search/document-search-texts';
import { paymentDocumentIndexes } from '../payments/payment-document-indexes';
import type { IndexDefinition, SearchEntry } from '../store/index-definition';
import { invertKeyPart } from '../store/index-keys';

const SEQUENCE_KEY_LENGTH = 10;

/** Credit notes are listed with the invoices. */
export type DocumentSection = 'quotes' | 'invoices';
export type DocumentStage =
  'draft' | 'open' | 'accepted' | 'rejected' | 'paid' | 'cancelled' | 'credited';

export function getDocumentSection({ kind }: Pick<Document, 'kind'>): DocumentSection {
  return kind === 'quote' ? 'quotes' : 'invoices';
}

function getDocumentStage({ kind, status }: Document): DocumentStage {
  if (status === 'sent') return kind === 'creditNote' ? 'credited' : 'open';
  return status === 'signed' ? 'accepted' : status;
}

function getSequenceKey({ numberSequence }: Document): string {
  return String(numberSequence).padStart(SEQUENCE_KEY_LENGTH, '0');
}

function getNewestFirstKey(document: Document): string[] {
  return [invertKeyPart(document.date), invertKeyPart(document.createdAt)];
}

/** An untouched draft is in no list, so opening the editor and leaving it leaves nothing behind. */
function createListKey(document: Document, prefix: (string | null)[]): string[] | null {
  if (isUntouchedDraft(document) || !prefix.every((part) => part !== null)) return null;
  return [...prefix, ...getNewestFirstKey(document)];
}

function getSearchEntry(document: Document): SearchEntry {
  if (isUntouchedDraft(document)) return { texts: [], sortKey: [] };
  return {
    texts: listDocumentSearchTexts(document),
    parentIds: [document.customerId, document.projectId],
    tags: [getDocumentSection(document), getDocumentStage(document)],
    sortKey: getNewestFirstKey(document),
    sortValues: {
      number: document.number ?? '',
      date: Date.parse(document.date),
      title: document.title,
      dueDate: document.dueDate === null ? 0 : Date.parse(document.dueDate),
      total: Number(getListedAmount(document, 'total')),
      stage: getDocumentStage(document),
    },
  };
}

export const documentIndexes = {
  indexes: {
    ...paymentDocumentIndexes,
    bySection: (document) => createListKey(document, [getDocumentSection(document)]),
    byStage: (document) =>
      createListKey(document, [getDocumentSection(document), getDocumentStage(document)]),
    byCustomer: (document) => createListKey(document, [document.customerId, document.kind]),
    byProject: (document) => createListKey(document, [document.projectId]),
    bySeries: (document) =>
      document.number === null
        ? null
        : [document.numberPrefix, invertKeyPart(getSequenceKey(document))],
    bySource: ({ creditedInvoiceId, sourceQuoteId, date, createdAt }) => {
      const sourceId = creditedInvoiceId ?? sourceQuoteId;
      return sourceId === null ? null : [sourceId, date, createdAt];
    },
  },
  getSearchEntry,
} satisfies IndexDefinition<Document>;
