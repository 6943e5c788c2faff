import {
  finalizeContent,
  type PrintableDocument,
} from '@craftsman/domain/documents/printable-document';
import { loadLetterhead } from '../company/company';
import { findRecord } from '../store/record-commands';
import type { StoreReader } from '../store/store';
import { loadDraftContext } from './drafts';

/** Returns a frozen document as stored, and a draft as it would be issued on `today`. */
export async function loadPrintableDocument(
  store: StoreReader,
  id: string,
  today: string,
): Promise<PrintableDocument | null> {
  const document = await findRecord(store, 'documents', id);
  if (!document) return null;
  if (document.snapshot) return { document, letterhead: document.snapshot };
  return {
    document: finalizeContent(document, await loadDraftContext(store, document, today)),
    letterhead: await loadLetterhead(store, document),
  };
}
