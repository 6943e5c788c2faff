import { billsWholeQuote, convertQuoteContent } from '@craftsman/domain/documents/billing';
import {
  applyQuoteAnswer,
  canBeInvoiced,
  type QuoteAnswer,
} from '@craftsman/domain/documents/document-status';
import { deriveId } from '@craftsman/domain/records/derive-id';
import type { Document } from '@craftsman/domain/records/document';
import { isBillableReport } from '@craftsman/domain/reports/report-billing';
import {
  EMPTY_WORK_PERIOD,
  extendWorkPeriod,
  type WorkPeriod,
} from '@craftsman/domain/reports/work-period';
import { createProblem, ProblemError, unwrapResult } from '@craftsman/domain/result';
import type { Store, StoreReader } from '../store/store';
import { listDerivedDocuments } from './billing';
import { createDraft, getDocument } from './drafts';

export function answerQuote(store: Store, quoteId: string, answer: QuoteAnswer): Promise<Document> {
  return store.update('documents', quoteId, (quote) =>
    unwrapResult(applyQuoteAnswer(quote, answer)),
  );
}

export async function hasAcceptedQuote(store: StoreReader, projectId: string): Promise<boolean> {
  const documents = await store.list('documents', 'byProject', { prefix: [projectId] });
  return documents.some(({ status }) => status === 'signed' || status === 'accepted');
}

/** The id includes how many earlier conversions were deleted or cancelled. */
async function deriveInvoiceId(store: StoreReader, quoteId: string): Promise<string> {
  for (let undoCount = 0; ; undoCount += 1) {
    const invoiceId = deriveId('quoteInvoice', quoteId, undoCount);
    const invoice = await store.get('documents', invoiceId);
    const isUndone = invoice?.deleted || invoice?.status === 'cancelled';
    if (!isUndone) return invoiceId;
  }
}

/** Returns the uncancelled invoice that bills the whole quote, which may be a draft. */
export async function findQuoteInvoice(
  store: StoreReader,
  quoteId: string,
): Promise<Document | null> {
  const invoices = (await listDerivedDocuments(store, quoteId)).filter(billsWholeQuote);
  return (
    invoices.find(({ status, conflictOfId }) => status !== 'cancelled' && conflictOfId === null) ??
    null
  );
}

/** Returns the days of the project's reports since the quote, or `null` if there are none. */
async function findReportedPeriod(store: StoreReader, quote: Document): Promise<WorkPeriod | null> {
  if (quote.projectId === null) return null;
  const projectReports = await store.list('workReports', 'byProject', {
    prefix: [quote.projectId],
  });
  const reports = projectReports.filter(
    (report) => isBillableReport(report) && report.date >= quote.date,
  );
  return reports.length > 0 ? extendWorkPeriod(EMPTY_WORK_PERIOD, reports) : null;
}

/** Returns the quote's invoice. If there is none, it is created as a draft. */
export async function convertQuoteToInvoice(store: Store, quoteId: string): Promise<Document> {
  const quote = await getDocument(store, quoteId);
  if (!canBeInvoiced(quote)) throw new ProblemError(createProblem('statusForbids'));
  if (quote.status === 'sent') await answerQuote(store, quoteId, 'accepted');

  const existingInvoice = await findQuoteInvoice(store, quoteId);
  if (existingInvoice) return existingInvoice;
  const content = { ...convertQuoteContent(quote), ...(await findReportedPeriod(store, quote)) };
  return createDraft(store, content, await deriveInvoiceId(store, quoteId));
}
