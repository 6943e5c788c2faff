import { groupBy } from '@craftsman/domain/ledger/group-by';
import type { Document } from '@craftsman/domain/records/document';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import {
  findReportInvoice,
  isBillableReport,
  isBillingInvoice,
} from '@craftsman/domain/reports/report-billing';
import type { Store, StoreReader } from '../store/store';

/** Bounds the company-wide query for a company that bills by quote and never invoices a report. */
const MAX_CANDIDATE_COUNT = 500;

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
  const reports = await store.list('workReports', 'withoutInvoice', { limit: MAX_CANDIDATE_COUNT });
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

/** Sets `invoiceId` on the reports of an issued invoice, and clears it after a cancellation. Idempotent. */
export async function reconcileBilledReports(store: Store, invoice: Document): Promise<void> {
  const isIssued = isBillingInvoice(invoice) && invoice.status !== 'draft';
  const reports = await store.getMany('workReports', invoice.workReportIds);
  for (const report of reports.values()) {
    if (isIssued && report.invoiceId === null) {
      await store.update('workReports', report.id, { invoiceId: invoice.id });
    } else if (!isIssued && report.invoiceId === invoice.id) {
      await store.update('workReports', report.id, { invoiceId: null });
    }
  }
}
