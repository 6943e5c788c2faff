import type { Document } from '@craftsman/domain/records/document';
import { getDocumentSection } from '../../data/documents/document-indexes';

export function getDocumentHref(document: Pick<Document, 'id' | 'kind'>): string {
  return `/${getDocumentSection(document)}/${document.id}`;
}
