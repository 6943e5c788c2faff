import { isPosted } from '@craftsman/domain/payments/invoice-account';
import { getDueDate, isOpenItem } from '@craftsman/domain/payments/open-items';
import { getReferenceKey } from '@craftsman/domain/qr-bill/reference';
import type { Document } from '@craftsman/domain/records/document';
import type { IndexDefinition } from '../store/index-definition';

/** These three states exclude each other, so they share an index. Most documents are in none. */
function getPaymentStateKey(document: Document): string[] | null {
  if (!isPosted(document)) return null;
  if (document.cancelledAt !== null) return ['cancelled', document.cancelledAt];
  if (isOpenItem(document)) return ['open', getDueDate(document)];
  const awaitsAnswer = document.kind === 'quote' && document.status === 'sent';
  return awaitsAnswer ? ['awaitingAnswer', document.dueDate ?? 'unlimited'] : null;
}

/** The indexes of the documents collection that bookkeeping reads. */
export const paymentDocumentIndexes = {
  byPaymentState: getPaymentStateKey,
  byReference: (document) =>
    document.kind === 'invoice' && document.reference !== null && isPosted(document)
      ? [getReferenceKey(document.reference)]
      : null,
} satisfies IndexDefinition<Document>['indexes'];
