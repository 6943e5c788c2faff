import type { Document, DocumentLine } from '@craftsman/domain/records/document';
import { MAX_LINE_COUNT } from '@craftsman/domain/records/field-types';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import { convertReportsToLines } from '@craftsman/domain/reports/convert-reports-to-lines';
import {
  EMPTY_WORK_PERIOD,
  extendWorkPeriod,
  type WorkPeriod,
} from '@craftsman/domain/reports/work-period';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { loadLocalization } from '@craftsman/i18n/localization';
import { getCompany, loadLetterhead } from '../company/company';
import { createDraft, updateDraft } from '../documents/drafts';
import type { Store } from '../store/store';
import { listUnbilledReports } from './unbilled-reports';

const BILLING_LOCK = 'reportBilling';

interface ReportSelection {
  /** Oldest first. */
  reports: [WorkReport, ...WorkReport[]];
  /** In the customer's language. */
  lines: DocumentLine[];
  projectTitle: string;
}

/** Rejects unless each of `reportIds` is an unbilled report of the project. */
async function loadSelection(
  store: Store,
  projectId: string,
  reportIds: string[],
): Promise<ReportSelection> {
  const unbilledReports = await listUnbilledReports(store, projectId);
  const reports = unbilledReports.filter((report) => reportIds.includes(report.id)).reverse();
  const [firstReport, ...laterReports] = reports;
  if (!firstReport || reports.length < reportIds.length)
    throw new ProblemError(createProblem('reportNotBillable'));

  const { defaultVat, country, formatLocale } = await getCompany(store);
  const { language, projectTitle } = await loadLetterhead(store, { projectId });
  const { t, formats } = await loadLocalization({ language, country, formatLocale });
  const lines = convertReportsToLines(reports, {
    vatRate: defaultVat,
    createId: store.createId,
    formatHeading: ({ date, isExtraWork }) =>
      joinNonEmpty([
        t('reports.title', { date: formats.formatDate(date) }),
        isExtraWork && t('reports.extraWork'),
      ]),
    formatTimeEntry: ({ worker }) => t('reports.laborOf', { name: worker }),
  });
  return { reports: [firstReport, ...laterReports], lines, projectTitle };
}

type BilledContent = Pick<Document, 'currency' | 'lines' | 'workReportIds'> & WorkPeriod;

function appendSelection(
  content: BilledContent,
  { reports, lines }: ReportSelection,
): BilledContent {
  if (reports.some((report) => report.currency !== content.currency))
    throw new ProblemError(createProblem('mixedReportCurrencies'));
  if (content.lines.length + lines.length > MAX_LINE_COUNT)
    throw new ProblemError(createProblem('tooManyReports', { params: { max: MAX_LINE_COUNT } }));
  return {
    ...extendWorkPeriod(content, reports),
    currency: content.currency,
    lines: [...content.lines, ...lines],
    workReportIds: [...content.workReportIds, ...reports.map((report) => report.id)],
  };
}

/** Creates a draft invoice that bills the reports. */
export function invoiceReports(
  store: Store,
  projectId: string,
  reportIds: string[],
): Promise<Document> {
  return store.runExclusive(BILLING_LOCK, async () => {
    const selection = await loadSelection(store, projectId, reportIds);
    const [firstReport] = selection.reports;
    const emptyContent = {
      ...EMPTY_WORK_PERIOD,
      currency: firstReport.currency,
      lines: [],
      workReportIds: [],
    };
    return createDraft(store, {
      ...appendSelection(emptyContent, selection),
      kind: 'invoice',
      projectId,
      title: selection.projectTitle,
    });
  });
}

/** Appends the reports to the project's draft invoice `invoiceId`. */
export function addReportsToInvoice(
  store: Store,
  projectId: string,
  reportIds: string[],
  invoiceId: string,
): Promise<Document> {
  return store.runExclusive(BILLING_LOCK, async () => {
    const selection = await loadSelection(store, projectId, reportIds);
    return updateDraft(store, invoiceId, (draft) => appendSelection(draft, selection));
  });
}
