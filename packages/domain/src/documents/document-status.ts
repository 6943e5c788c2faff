import { isPositive } from '../money/decimal';
import type { Document, DocumentFields } from '../records/document';
import { createFailure, createSuccess, type Result } from '../result';
import { isBlankLine } from './lines';

export type DisplayStatus = Document['status'] | 'overdue' | 'partPaid' | 'expired' | 'conflict';
/** `sent` takes an answer back. */
export type QuoteAnswer = 'accepted' | 'rejected' | 'sent';

/** True for a draft, and for a sent quote until it is answered. */
export function isEditable({ snapshot, status }: DocumentFields): boolean {
  return snapshot === null && (status === 'draft' || status === 'sent');
}

/** False once other documents may refer to its amounts, or if it refers to theirs. */
export function canChangeCurrency(document: DocumentFields): boolean {
  const { status, sourceQuoteId, creditedInvoiceId, replacedInvoiceId, workReportIds } = document;
  const sourceId = sourceQuoteId ?? creditedInvoiceId ?? replacedInvoiceId;
  return status === 'draft' && sourceId === null && workReportIds.length === 0;
}

/** True if the document counts in sums: it is issued, not cancelled and not a conflict copy. */
export function isEffective({ status, conflictOfId }: DocumentFields): boolean {
  return status !== 'draft' && status !== 'cancelled' && conflictOfId === null;
}

/** True for a new draft without content that was never edited. */
export function isUntouchedDraft({ status, stamps, title, lines }: Document): boolean {
  return (
    status === 'draft' && stamps.content === undefined && title === '' && lines.every(isBlankLine)
  );
}

export function getDisplayStatus(
  { kind, status, dueDate, settledAmount, conflictOfId }: DocumentFields,
  today: string,
): DisplayStatus {
  if (conflictOfId !== null && status !== 'cancelled') return 'conflict';
  const isPastDue = status === 'sent' && dueDate !== null && dueDate < today;
  if (isPastDue && kind === 'invoice') return 'overdue';
  if (isPastDue && kind === 'quote') return 'expired';
  return status === 'sent' && isPositive(settledAmount) ? 'partPaid' : status;
}

export function canBeSigned({ kind, status, signedAt, conflictOfId }: DocumentFields): boolean {
  const isClosed = status === 'rejected' || status === 'cancelled';
  return kind !== 'creditNote' && !isClosed && signedAt === null && conflictOfId === null;
}

export function canBeAnswered({ kind, status }: DocumentFields): boolean {
  return kind === 'quote' && status !== 'draft' && status !== 'signed';
}

export function canBeInvoiced(quote: DocumentFields): boolean {
  return quote.kind === 'quote' && isEffective(quote) && quote.status !== 'rejected';
}

export function applyQuoteAnswer(
  quote: DocumentFields,
  answer: QuoteAnswer,
): Result<Partial<DocumentFields>> {
  return canBeAnswered(quote) ? createSuccess({ status: answer }) : createFailure('statusForbids');
}
