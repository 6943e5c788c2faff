import { negateAmount } from '@craftsman/domain/money/decimal';
import type { Document } from '@craftsman/domain/records/document';

/** A credit note stores a positive total, and is negative in a list beside invoices. */
export function getListedTotal({ kind, total }: Document): string {
  return kind === 'creditNote' ? negateAmount(total) : total;
}
