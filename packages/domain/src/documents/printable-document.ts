import { createPaymentReference } from '../qr-bill/reference';
import type { Document } from '../records/document';
import type { Letterhead } from '../records/letterhead';
import { isEditable } from './document-status';
import { applyTotals, refreshDraft, type DraftContext } from './draft-fields';
import { isBlankLine } from './lines';

export interface PrintableDocument {
  document: Document;
  letterhead: Letterhead;
}

/** Returns the content that issuing `draft` now would store, so that its preview shows the same. */
export function finalizeContent(draft: Document, context: DraftContext): Document {
  if (!isEditable(draft)) return draft;
  return applyTotals({
    ...refreshDraft(draft, context),
    lines: draft.lines.filter((line) => !isBlankLine(line)),
    reference:
      draft.kind === 'invoice'
        ? createPaymentReference(draft.id, context.company, draft.currency)
        : null,
  });
}
