import { billsWholeQuote } from '../documents/billing';
import type { Document } from '../records/document';
import type { WorkReport, WorkReportFields } from '../records/work-report';

export function isBillableReport(report: WorkReportFields): boolean {
  return report.conflictOfId === null && report.timeEntries.length + report.materials.length > 0;
}

/** A draft bills its reports too, so that they cannot be put on a second invoice. */
function isBillingInvoice(document: Document): boolean {
  const { kind, status, deleted, conflictOfId } = document;
  return kind === 'invoice' && status !== 'cancelled' && !deleted && conflictOfId === null;
}

/**
 * An issued invoice for a whole quote pays for the quoted work that was reported before it, though
 * it lists none of those reports.
 */
function coversQuotedWork(invoice: Document, report: WorkReport): boolean {
  if (!billsWholeQuote(invoice) || invoice.status === 'draft') return false;
  if (report.isExtraWork || !isBillableReport(report)) return false;
  return report.date < invoice.date || Date.parse(report.createdAt) < Date.parse(invoice.createdAt);
}

/** Returns the invoice that lists `report`, or else the one that covers it as quoted work. */
export function findReportInvoice(
  report: WorkReport,
  projectDocuments: Document[],
): Document | undefined {
  const invoices = projectDocuments.filter(isBillingInvoice);
  return (
    invoices.find((invoice) => invoice.workReportIds.includes(report.id)) ??
    invoices.find((invoice) => coversQuotedWork(invoice, report))
  );
}
