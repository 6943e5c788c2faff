import type { Document } from '../records/document';
import type { WorkReportFields } from '../records/work-report';

export function isBillableReport(report: WorkReportFields): boolean {
  return report.conflictOfId === null && report.timeEntries.length + report.materials.length > 0;
}

/** A draft bills its reports too, so that they cannot be put on a second invoice. */
export function isBillingInvoice(document: Document): boolean {
  const { kind, status, deleted, conflictOfId } = document;
  return kind === 'invoice' && status !== 'cancelled' && !deleted && conflictOfId === null;
}

/** Maps the id of each report that one of `documents` bills to that invoice. */
export function mapBillingInvoices(documents: Document[]): Map<string, Document> {
  return new Map(
    documents
      .filter(isBillingInvoice)
      .flatMap((invoice) => invoice.workReportIds.map((reportId) => [reportId, invoice] as const)),
  );
}
