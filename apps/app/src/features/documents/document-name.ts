import type { Document } from '@craftsman/domain/records/document';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Translate } from '@craftsman/i18n/translator';

export function getKindLabel({ kind, invoiceType }: Document, t: Translate): string {
  if (kind === 'creditNote') return t('documents.kinds.creditNote');
  return invoiceType === 'standard' ? t(`create.${kind}`) : t(`documents.kinds.${invoiceType}`);
}

/** Such as "Invoice R-2027-0012". A draft has no number. */
export function getDocumentName(document: Document, t: Translate): string {
  const { kind, invoiceType, number } = document;
  if (number === null) return getKindLabel(document, t);
  return t(`pdf.titles.${kind === 'invoice' ? invoiceType : kind}`, { number });
}

/** The title, preceded by the kind unless that is a plain quote or invoice. */
export function getListedTitle(document: Document, t: Translate): string {
  const hasSpecialKind = document.kind === 'creditNote' || document.invoiceType !== 'standard';
  return joinNonEmpty([hasSpecialKind && getKindLabel(document, t), document.title]);
}

export function getDueDateLabel(kind: Document['kind'], t: Translate): string {
  return t(kind === 'quote' ? 'documents.validUntil' : 'documents.dueDate');
}
