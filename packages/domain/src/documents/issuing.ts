import type { DocumentNumber } from '../numbering/next-number';
import type { Document } from '../records/document';
import type { Signature } from '../records/field-types';
import { createFailure, createResult, createSuccess, type Result } from '../result';
import { listContentProblems } from './content-problems';
import { canBeSigned } from './document-status';
import type { PrintableDocument } from './printable-document';

/** Numbers a draft. An invoice or a credit note is also frozen. An issued document is unchanged. */
export function applyIssue(
  { document, letterhead }: PrintableDocument,
  number: DocumentNumber,
): Result<Document> {
  if (document.status !== 'draft') return createSuccess(document);
  const isCustomerMissing = document.customerId !== null && letterhead.customer === null;
  if (isCustomerMissing) return createFailure('documentCustomerRequired', { field: 'customerId' });
  const snapshot = document.kind === 'quote' ? null : letterhead;
  return createResult(
    { ...document, ...number, status: 'sent', snapshot },
    listContentProblems(document),
  );
}

/** Freezes an issued document. An invoice keeps its status, which tracks the payment. */
export function applySignature(
  { document, letterhead }: PrintableDocument,
  signature: Signature,
): Result<Document> {
  if (!canBeSigned(document)) return createFailure('statusForbids');
  const status = document.kind === 'quote' ? 'signed' : document.status;
  return createResult(
    { ...document, ...signature, status, snapshot: document.snapshot ?? letterhead },
    listContentProblems(document),
  );
}
