import { billsWholeQuote } from '@craftsman/domain/documents/billing';
import { isEffective } from '@craftsman/domain/documents/document-status';
import { groupBy } from '@craftsman/domain/lists/group-by';
import type { Document } from '@craftsman/domain/records/document';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import { findReportInvoice, isBillableReport } from '@craftsman/domain/reports/report-billing';
import type { Store, StoreReader } from '../store/store';

/** Maps the id of each of `reports` that is billed to its invoice. */
export async function loadBillingInvoices(
  store: StoreReader,
  reports: WorkReport[],
): Promise<Map<string, Document>> {
  const invoices = new Map<string, Document>();
  const reportsByProject = groupBy(reports, (report) => [report.projectId]);
  await Promise.all(
    Array.from(reportsByProject, async ([projectId, projectReports]) => {
      const documents = await store.list('documents', 'byProject', { prefix: [projectId] });
      for (const report of projectReports) {
        const invoice = findReportInvoice(report, documents);
        if (invoice) invoices.set(report.id, invoice);
      }
    }),
  );
  return invoices;
}

async function listCompanyCandidates(store: StoreReader): Promise<WorkReport[]> {
  const reports = await store.list('workReports', 'withoutInvoice');
  const projects = await store.getMany(
    'projects',
    reports.map((report) => report.projectId),
  );
  return reports.filter((report) => {
    const project = projects.get(report.projectId);
    return project !== undefined && !project.deleted && project.status !== 'archived';
  });
}

/**
 * Lists the reports that no invoice bills, newest first. A `projectId` of `null` covers all
 * projects that are not archived.
 */
export async function listUnbilledReports(
  store: StoreReader,
  projectId: string | null,
): Promise<WorkReport[]> {
  const candidates = await (projectId === null
    ? listCompanyCandidates(store)
    : store.list('workReports', 'byProject', { prefix: [projectId] }));
  const invoices = await loadBillingInvoices(store, candidates);
  return candidates.filter((report) => isBillableReport(report) && !invoices.has(report.id));
}

/** Makes `invoiceId` agree with the issued invoices, on every report that `invoice` can affect. */
export async function reconcileBilledReports(store: Store, invoice: Document): Promise<void> {
  const billsReports = invoice.workReportIds.length > 0 || billsWholeQuote(invoice);
  if (invoice.projectId === null || !billsReports) return;

  const range = { prefix: [invoice.projectId] };
  const issuedDocuments = (await store.list('documents', 'byProject', range)).filter(isEffective);
  for (const report of await store.list('workReports', 'byProject', range)) {
    const invoiceId = findReportInvoice(report, issuedDocuments)?.id ?? null;
    if (invoiceId !== report.invoiceId) await store.update('workReports', report.id, { invoiceId });
  }
}
