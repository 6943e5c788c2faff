import { sumByCurrency } from '@craftsman/domain/payments/open-items';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import { getReportAmount } from '@craftsman/domain/reports/report-totals';
import type { Formats } from '@craftsman/i18n/formats';

/** Formats the sum of `reports`, with one amount per currency. */
export function formatReportsTotal(reports: WorkReport[], formats: Formats): string {
  return sumByCurrency(reports.map(getReportAmount))
    .map(({ amount, currency }) => formats.formatMoney(amount, currency))
    .join(' + ');
}
