import { negateAmount } from '../money/decimal';
import type { Document } from '../records/document';

/** A credit note stores positive amounts, and is negative in a list beside invoices. */
export function getListedAmount(
  document: Document,
  field: 'subtotal' | 'vatTotal' | 'total',
): string {
  return document.kind === 'creditNote' ? negateAmount(document[field]) : document[field];
}
