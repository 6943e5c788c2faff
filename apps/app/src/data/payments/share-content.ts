import { createLine } from '@craftsman/domain/documents/create-line';
import type { ShareLine } from '@craftsman/domain/payments/share-lines';
import type { Document, DocumentContent } from '@craftsman/domain/records/document';
import { loadTranslator, type Translate } from '@craftsman/i18n/translator';
import { loadLetterhead } from '../company/company';
import type { Store } from '../store/store';

/** Builds lump sums for a share of `source`. `describeShare` writes in the customer's language. */
export async function createShareContent(
  store: Store,
  source: Document,
  shareLines: ShareLine[],
  describeShare: (t: Translate) => string,
): Promise<Partial<DocumentContent>> {
  const { language } = await loadLetterhead(store, source);
  const description = describeShare((await loadTranslator(language)).t);
  return {
    docDiscountPct: '0',
    deductions: [],
    lines: shareLines.map(({ vatRate, unitPrice }) =>
      createLine(store.createId(), vatRate, { type: 'lumpSum', description, unitPrice }),
    ),
  };
}
