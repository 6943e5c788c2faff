import type { Document } from '@craftsman/domain/records/document';
import type { WorkReport, WorkReportFields } from '@craftsman/domain/records/work-report';
import { createReportFields } from '@craftsman/domain/reports/create-report-fields';
import { isBillableReport } from '@craftsman/domain/reports/report-billing';
import { isEmptyReport } from '@craftsman/domain/reports/signing-problems';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { getCompany } from '../company/company';
import { invertKeyPart } from '../store/index-keys';
import { deleteRecord } from '../store/record-commands';
import type { Store, StoreReader } from '../store/store';
import { loadBillingInvoices } from './unbilled-reports';

const RECENT_REPORT_COUNT = 20;

type ReportKey = Pick<WorkReport, 'id' | 'projectId' | 'date'>;

export interface ReportListItem extends WorkReport {
  isBilled: boolean;
}

export async function listProjectReports(
  store: StoreReader,
  projectId: string,
  limit: number,
): Promise<ReportListItem[]> {
  const reports = await store.list('workReports', 'byProject', { prefix: [projectId], limit });
  const invoices = await loadBillingInvoices(store, reports);
  return reports.map((report) => ({ ...report, isBilled: invoices.has(report.id) }));
}

export async function findBillingInvoice(
  store: StoreReader,
  reportId: string,
): Promise<Document | null> {
  const report = await store.get('workReports', reportId);
  if (!report) return null;
  return (await loadBillingInvoices(store, [report])).get(reportId) ?? null;
}

/** Lists the project's latest reports up to `date`, newest first. */
function listRecentReports(
  store: StoreReader,
  projectId: string,
  date: string,
): Promise<WorkReport[]> {
  const range = { prefix: [projectId], from: invertKeyPart(date), limit: RECENT_REPORT_COUNT };
  return store.list('workReports', 'byProject', range);
}

/** Returns the report that "Same as last time" copies from. */
export async function findPreviousReport(
  store: StoreReader,
  { id, projectId, date }: ReportKey,
): Promise<WorkReport | null> {
  const reports = await listRecentReports(store, projectId, date);
  return reports.find((report) => report.id !== id && isBillableReport(report)) ?? null;
}

/** Reuses an empty report of `date`, so that empty reports do not accumulate. */
export function createReport(store: Store, projectId: string, date: string): Promise<WorkReport> {
  return store.runExclusive('createReport', async () => {
    const reports = await listRecentReports(store, projectId, date);
    const emptyReport = reports.find((report) => report.date === date && isEmptyReport(report));
    if (emptyReport) return emptyReport;

    const { currency } = await getCompany(store);
    const showsPrices = reports[0]?.showsPrices ?? true;
    return store.insert(
      'workReports',
      createReportFields({ projectId, date, currency, showsPrices }),
    );
  });
}

/** Returns the project's unsigned report of `date`, and creates one if there is none. */
export async function resumeOrCreateReport(
  store: Store,
  projectId: string,
  date: string,
): Promise<WorkReport> {
  const reports = await listRecentReports(store, projectId, date);
  const unsignedReport = reports.find((report) => report.date === date && !report.locked);
  return unsignedReport ?? createReport(store, projectId, date);
}

/** Clears `invoiceId`, because after the edit the quote's invoice may no longer cover the report. */
export function updateReport(
  store: Store,
  reportId: string,
  edit: (report: WorkReport) => Partial<WorkReportFields>,
): Promise<WorkReport> {
  return store.update('workReports', reportId, (report) => ({ ...edit(report), invoiceId: null }));
}

export async function deleteReport(store: Store, reportId: string): Promise<void> {
  if (await findBillingInvoice(store, reportId))
    throw new ProblemError(createProblem('billedReportNotDeletable'));
  await deleteRecord(store, 'workReports', reportId);
}
