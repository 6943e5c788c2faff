import type { PrintableDocument } from '@craftsman/domain/documents/printable-document';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { applyTemplate } from '@craftsman/paperwork/pdf/layout';
import { createDocumentLayout, type SlipMode } from '@craftsman/paperwork/pdf/templates/document';
import type { OutgoingFile } from '../../platform/outgoing-file';
import { loadPrintableDocument } from '../documents/load-printable-document';
import { getToday } from '../store/record-commands';
import type { Store, StoreReader } from '../store/store';
import { createPdf } from './create-pdf';

export interface DocumentPdfSource extends PrintableDocument {
  creditedInvoiceNumber: string | null;
}

export async function loadDocumentPdfSource(
  store: StoreReader,
  documentId: string,
  today: string,
): Promise<DocumentPdfSource | null> {
  const printable = await loadPrintableDocument(store, documentId, today);
  if (!printable) return null;
  const creditedInvoice = await store.get('documents', printable.document.creditedInvoiceId);
  return { ...printable, creditedInvoiceNumber: creditedInvoice?.number ?? null };
}

/** Renders a stored document. It does not issue a draft, whose PDF is marked as one. */
export async function createDocumentPdf(
  store: Store,
  documentId: string,
  slipMode: SlipMode = 'withAmount',
): Promise<OutgoingFile> {
  const source = await loadDocumentPdfSource(store, documentId, getToday(store));
  if (!source) throw new ProblemError(createProblem('recordNotFound'));
  const layout = await applyTemplate(
    createDocumentLayout,
    { ...source, slipMode },
    source.letterhead,
  );
  return createPdf(store, layout);
}
