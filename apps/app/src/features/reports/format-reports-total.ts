import { sumAmounts } from '@craftsman/domain/money/decimal';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import { calculateReportTotals } from '@craftsman/domain/reports/report-totals';
import type { Formats } from '@craftsman/i18n/formats';

/** Formats the sum of `reports`, with one amount per currency. */
export function formatReportsTotal(reports: WorkReport[], formats: Formats): string {
  const currencies = new Set(reports.map((report) => report.currency));
  return Array.from(currencies, (currency) => {
    const totals = reports
      .filter((report) => report.currency === currency)
      .map((report) => calculateReportTotals(report).total);
    return formats.formatMoney(sumAmounts(totals), currency);
  }).join(' + ');
}
