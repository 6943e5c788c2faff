import type { Document } from '@craftsman/domain/records/document';

/** Includes the frozen recipient, so that a document is also found by the name that it prints. */
export function listDocumentSearchTexts(document: Document): string[] {
  const { snapshot } = document;
  return [
    document.number,
    ...document.previousNumbers,
    document.title,
    document.reference,
    document.total,
    document.subtotal,
    snapshot?.customer?.name,
    snapshot?.customer?.company,
    snapshot?.siteAddress,
    ...document.lines.map((line) => line.description),
  ].filter((text) => typeof text === 'string');
}
