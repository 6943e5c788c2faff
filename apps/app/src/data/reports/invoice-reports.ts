import type { Document } from '@craftsman/domain/records/document';
import { MAX_LINE_COUNT } from '@craftsman/domain/records/field-types';
import { convertReportsToLines } from '@craftsman/domain/reports/convert-reports-to-lines';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { loadLocalization } from '@craftsman/i18n/localization';
import { getCompany, loadLetterhead } from '../company/company';
import { createDraft } from '../documents/drafts';
import type { Store } from '../store/store';
import { listUnbilledReports } from './unbilled-reports';

async function createInvoice(
  store: Store,
  projectId: string,
  reportIds: string[],
): Promise<Document> {
  const unbilledReports = await listUnbilledReports(store, projectId);
  const reports = unbilledReports.filter((report) => reportIds.includes(report.id)).reverse();
  const [firstReport] = reports;
  if (!firstReport || reports.length < reportIds.length)
    throw new ProblemError(createProblem('reportNotBillable'));
  if (reports.some((report) => report.currency !== firstReport.currency))
    throw new ProblemError(createProblem('mixedReportCurrencies'));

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
  if (lines.length > MAX_LINE_COUNT)
    throw new ProblemError(createProblem('tooManyReports', { params: { max: MAX_LINE_COUNT } }));

  return createDraft(store, {
    kind: 'invoice',
    projectId,
    title: projectTitle,
    currency: firstReport.currency,
    workStartDate: firstReport.date,
    workEndDate: (reports.at(-1) ?? firstReport).date,
    workReportIds: reports.map((report) => report.id),
    lines,
  });
}

/** Creates a draft invoice from the reports, oldest first and in the customer's language. */
export function invoiceReports(
  store: Store,
  projectId: string,
  reportIds: string[],
): Promise<Document> {
  return store.runExclusive('invoiceReports', () => createInvoice(store, projectId, reportIds));
}
